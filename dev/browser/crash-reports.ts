import type { CrashReports } from '../../app/src/device/crash-reports';

let account: string | undefined;

/** Reports to the browser's console. */
export const crashReports: CrashReports = {
  report: (error) => console.error(`Crash report for account ${account}:`, error),
  setAccount(accountId) {
    account = accountId;
  },
};
