import { sql, type Transaction } from 'kysely';
import type { Database } from './connect';
import type { Tables } from './tables';

export type Tx = Transaction<Tables>;

/** A transaction in which PostgreSQL shows and accepts only one account's rows. */
export interface Scope {
  tx: Tx;
  accountId: string;
}

/** The settings that row-level policies read. Each opens its rows until the transaction ends. */
export type PolicyKey = 'account_id' | 'sign_in_email' | 'mail_recipient' | 'scheduler' | 'agent_id' | 'all_accounts';

export async function openPolicy(tx: Tx, key: PolicyKey, value: string): Promise<void> {
  await sql`select set_config(${`fleet.${key}`}, ${value}, true)`.execute(tx);
}

export function withPolicy<Result>(
  database: Database,
  key: PolicyKey,
  value: string,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return database.kysely.transaction().execute(async (tx) => {
    await openPolicy(tx, key, value);
    return work(tx);
  });
}

/** For the server's own tables. Records change only through `writeAccount`. */
export function inAccount<Result>(
  database: Database,
  accountId: string,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return withPolicy(database, 'account_id', accountId, (tx) => work({ tx, accountId }));
}

/** Every query in `work` sees the account as it was at one moment. */
export function readAccount<Result>(
  database: Database,
  accountId: string,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return database.kysely
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (tx) => {
      await openPolicy(tx, 'account_id', accountId);
      return work({ tx, accountId });
    });
}
