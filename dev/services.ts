import { connect } from '@fleet/server/db/connect';
import { migrate } from '@fleet/server/db/migrate';
import { type Mailer, smtpMailer } from '@fleet/server/mailer';
import { createErrorReporter } from '@fleet/server/monitoring/error-reporter';
import type { Services } from '@fleet/server/services';
import { readSettings } from '@fleet/server/settings';
import { pino } from 'pino';

export const developmentSettings = {
  TOKEN_SECRET: 'for development only, never for a real server',
  MAIL_DOMAIN: 'fleet.example',
  LOG_LEVEL: 'warn',
};

const printingMailer: Mailer = {
  send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`),
};

/** Services that need no setting but the database's address. */
export async function developmentServices(environment: Record<string, string | undefined>): Promise<Services> {
  const settings = readSettings({ ...developmentSettings, ...environment });
  const log = pino({ level: settings.LOG_LEVEL });
  const database = await connect(settings.DATABASE_URL, log);
  await migrate(database);
  const mailer = smtpMailer(settings) ?? printingMailer;
  const reportError = await createErrorReporter(settings, log);
  return { settings, database, log, reportError, mailer, now: () => new Date().toISOString() };
}
