import { type Kysely, Migrator, sql } from 'kysely';
import type { Database } from './connect';
import { migrations } from './migrations/index';

/** Brings the database up to date. Servers that start together take turns. */
export async function migrate({ kysely }: Database): Promise<void> {
  const steps = Object.entries(migrations).map(([name, statements]) => [
    name,
    // Without this policy, an update in a migration would silently touch no rows.
    { up: (db: Kysely<unknown>) => sql.raw(`set local fleet.all_accounts = 'on'; ${statements}`).execute(db) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(steps) };
  const { error } = await new Migrator({ db: kysely, provider }).migrateToLatest();
  if (error) throw error;
}
