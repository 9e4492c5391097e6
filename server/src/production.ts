import { Refusal } from '@fleet/core/refusal';
import { connect } from './db/connect';
import { migrate } from './db/migrate';
import { createLog } from './log';
import { smtpMailer } from './mailer';
import { createErrorReporter } from './monitoring/error-reporter';
import type { Services } from './services';
import { readSettings, SettingsError } from './settings';

/** The real services, from the environment, on a migrated database. */
export async function productionServices(): Promise<Services> {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const mailer = smtpMailer(settings);
  const database = await connect(settings.DATABASE_URL, log).catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(`PostgreSQL cannot be used at DATABASE_URL: ${error.message || error.code}`);
  });
  await migrate(database);
  const reportError = await createErrorReporter(settings, log);
  return { settings, database, log, reportError, mailer, now: () => new Date().toISOString() };
}

/** An operator's mistake gets a sentence; anything else keeps its stack. */
export function exitWith(error: unknown): never {
  console.error(error instanceof SettingsError || error instanceof Refusal ? error.message : error);
  process.exit(1);
}
