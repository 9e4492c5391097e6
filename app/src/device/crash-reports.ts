/** Tells the operator of faults, with the account's id and nothing else about the host. */
export interface CrashReports {
  report(error: unknown): void;
  /** Tags every report from now on. */
  setAccount(accountId: string | undefined): void;
}
