import { connect } from '@fleet/server/db/connect';
import { migrate } from '@fleet/server/db/migrate';
import type { Services } from '@fleet/server/services';
import { readSettings } from '@fleet/server/settings';
import { pino } from 'pino';

export const developmentSettings = {
  TOKEN_SECRET: 'for development only, never for a real server',
  MAIL_DOMAIN: 'fleet.example',
  LOG_LEVEL: 'warn',
};

/** Services that need no setting but the database's address. */
export async function developmentServices(environment: Record<string, string | undefined>): Promise<Services> {
  const settings = readSettings({ ...developmentSettings, ...environment });
  const log = pino({ level: settings.LOG_LEVEL });
  const database = await connect(settings.DATABASE_URL, log);
  await migrate(database);
  return { settings, database, log, now: () => new Date().toISOString() };
}
