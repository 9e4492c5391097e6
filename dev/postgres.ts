import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** A database on the PostgreSQL that `DATABASE_URL` names, or else on the one that `psql` would find. */
export function databaseUrl(name: string): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER } = process.env;
  if (DATABASE_URL) return DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  const socketFolder = ['/var/run/postgresql', '/tmp'].find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const where = new URLSearchParams({
    host: PGHOST ?? socketFolder ?? 'localhost',
    user: PGUSER ?? userInfo().username,
  });
  return `postgresql:///${name}?${where}`;
}

export async function administer(statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: process.env.DATABASE_URL || databaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    console.error(
      `PostgreSQL does not answer (${error.message || error.code}): start it, or set DATABASE_URL to its address.`,
    );
    process.exit(1);
  });
  await client.query(statement).finally(() => client.end());
}

const ALREADY_EXISTS = '42P04';

/** Resolves to its address. */
export async function ensureDatabase(name: string, template = 'template0'): Promise<string> {
  await administer(
    `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template ${pg.escapeIdentifier(template)}`,
  ).catch((error: pg.DatabaseError) => {
    if (error.code !== ALREADY_EXISTS) throw error;
  });
  return databaseUrl(name);
}

export function dropDatabase(name: string): Promise<void> {
  return administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

/** The database that `DATABASE_URL` names, or else one of our own. */
export async function developmentDatabase(): Promise<string> {
  await administer('select');
  return process.env.DATABASE_URL || ensureDatabase('rental_fleet_dev');
}
