import type { CrashReports } from './crash-reports';

export interface SupportDevice {
  crashReports: CrashReports;
}
