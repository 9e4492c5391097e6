import { crashReports } from './crash-reports';

export const supportDevice = { crashReports };
