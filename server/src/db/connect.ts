import type { Instant } from '@fleet/core/time/zones';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables';

export interface Database {
  kysely: Kysely<Tables>;
  pool: pg.Pool;
  close(): Promise<void>;
}

/** Row-level security does not bind a superuser, so such a connection works as this ordinary role instead. */
const ORDINARY_ROLE = 'rental_fleet_server';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, instantIn);

/** A sync reads several for each trip, so one that is in UTC already is rewritten without making a `Date`. */
function instantIn(text: string): Instant {
  if (!text.endsWith('+00')) return new Date(text).toISOString();
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
}

export async function connect(url: string, log: Logger): Promise<Database> {
  const role = await roleToTake(url);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: 20,
    connectionTimeoutMillis: 5000,
    onConnect: async (client) => {
      // A cut connection also fails its query. Unheard, this event would end the process.
      client.on('error', () => {});
      await client.query(`set timezone = 'UTC'`);
      if (role) await client.query(`set role ${pg.escapeIdentifier(role)}`);
    },
  });
  pool.on('error', (err) => {
    if (!pool.ending) log.warn({ err }, 'an idle database connection was lost');
  });
  const kysely = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { kysely, pool, close: () => pool.end() };
}

async function roleToTake(url: string): Promise<string | undefined> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    const { rows } = await client.query(`
      select me.rolsuper or me.rolbypassrls as bypasses, datname as database,
             case when not (owner.rolsuper or owner.rolbypassrls) then owner.rolname end as ordinary_owner
      from pg_database join pg_roles owner on owner.oid = datdba, pg_roles me
      where datname = current_database() and me.rolname = current_user`);
    const [{ bypasses, database, ordinary_owner }] = rows;
    if (!bypasses) return undefined;
    if (ordinary_owner) return ordinary_owner;
    await client.query(`
      select pg_advisory_xact_lock(hashtext('${ORDINARY_ROLE}'));
      do $$ begin create role ${ORDINARY_ROLE} role current_user;
      exception when duplicate_object or unique_violation then null; end $$;
      grant create on database ${pg.escapeIdentifier(database)} to ${ORDINARY_ROLE};
      grant all on schema public to ${ORDINARY_ROLE}`);
    return ORDINARY_ROLE;
  } finally {
    await client.end();
  }
}
