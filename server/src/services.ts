import type { Instant } from '@fleet/core/time/zones';
import type { Logger } from 'pino';
import type { Database } from './db/connect';
import type { Mailer } from './mailer';
import type { ErrorReporter } from './monitoring/error-reporter';
import type { Settings } from './settings';

/** What an entry point hands to the server. */
export interface Services {
  settings: Settings;
  database: Database;
  now(): Instant;
  log: Logger;
  reportError: ErrorReporter;
  /** Absent when the server sends no mail. */
  mailer: Mailer | undefined;
}
