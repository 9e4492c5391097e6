import { randomUUID } from 'node:crypto';
import type { Credentials } from '@fleet/core/account/sign-in';
import { hash, verify } from '@node-rs/argon2';
import type { Database } from '../db/connect';
import { openPolicy, type Scope, withPolicy } from '../db/scope';
import type { Tables } from '../db/tables';
import { upsert } from '../db/upsert';

export type StoredPassword = Tables['passwords'];

const decoyHash = hash(randomUUID());

/** With no hash it checks a decoy, so that an unknown email takes as long as a wrong password. */
export async function matchesHash(password: string, stored: string | undefined): Promise<boolean> {
  return verify(stored ?? (await decoyHash), password);
}

/** Whoever knew the old password loses what it gave them: every session but `keptSessionId`, and any reset code. */
export async function setPassword(scope: Scope, password: string, keptSessionId?: string): Promise<void> {
  const { tx, accountId } = scope;
  await tx.deleteFrom('resetCodes').where('accountId', '=', accountId).execute();
  await upsert(scope, 'passwords', [], [{ hash: await hash(password) }]);
  await tx
    .deleteFrom('sessions')
    .where('accountId', '=', accountId)
    .where('id', 'is distinct from', keptSessionId ?? null)
    .execute();
}

/** An unknown email gets an account with no rows, so that it takes the same steps, and as long, as a known one. */
export function inAccountOfEmail<Result>(
  database: Database,
  email: string,
  work: (scope: Scope, exists: boolean) => Promise<Result>,
): Promise<Result> {
  return withPolicy(database, 'sign_in_email', email, async (tx) => {
    const account = await tx.selectFrom('accounts').select('id').where('email', '=', email).executeTakeFirst();
    const accountId = account?.id ?? randomUUID();
    await openPolicy(tx, 'account_id', accountId);
    return work({ tx, accountId }, Boolean(account));
  });
}

/** The stored password that these credentials match. */
export async function checkCredentials(
  database: Database,
  { email, password }: Credentials,
): Promise<StoredPassword | undefined> {
  const stored = await inAccountOfEmail(database, email, ({ tx, accountId }) =>
    tx.selectFrom('passwords').selectAll().where('accountId', '=', accountId).executeTakeFirst(),
  );
  return (await matchesHash(password, stored?.hash)) ? stored : undefined;
}
