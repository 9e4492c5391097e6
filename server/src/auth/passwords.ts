import { randomUUID } from 'node:crypto';
import type { Credentials } from '@fleet/core/account/sign-in';
import { hash, verify } from '@node-rs/argon2';
import type { Database } from '../db/connect';
import { openPolicy, type Scope, withPolicy } from '../db/scope';
import { upsert } from '../db/upsert';

/** Checked in place of a missing account's, so that an unknown email takes as long as a wrong password. */
const decoyHash = hash(randomUUID());

export async function setPassword(scope: Scope, password: string): Promise<void> {
  await upsert(scope, 'passwords', [], [{ hash: await hash(password) }]);
}

/** The id of the account that these credentials open. */
export async function checkCredentials(
  database: Database,
  { email, password }: Credentials,
): Promise<string | undefined> {
  const stored = await withPolicy(database, 'sign_in_email', email, async (tx) => {
    const account = await tx.selectFrom('accounts').select('id').where('email', '=', email).executeTakeFirst();
    if (!account) return undefined;
    await openPolicy(tx, 'account_id', account.id);
    return tx.selectFrom('passwords').selectAll().where('accountId', '=', account.id).executeTakeFirst();
  });
  const matches = await verify(stored?.hash ?? (await decoyHash), password);
  return matches ? stored?.accountId : undefined;
}
