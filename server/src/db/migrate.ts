import { type Kysely, Migrator, sql } from 'kysely';
import type { Database } from './connect';
import { migrations } from './migrations/index';

/** Brings the database up to date, or up to a named migration. Servers that start together take turns. */
export async function migrate({ kysely }: Database, upTo?: string): Promise<void> {
  const steps = Object.entries(migrations).map(([name, statements]) => [
    name,
    // Without this policy, an update in a migration would silently touch no rows.
    { up: (db: Kysely<unknown>) => sql.raw(`set local fleet.all_accounts = 'on'; ${statements}`).execute(db) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(steps) };
  const migrator = new Migrator({ db: kysely, provider });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}
