import { randomUUID } from 'node:crypto';
import type { Account } from '@fleet/core/account/account';
import type { Edit, EditContext } from '@fleet/core/edits/edit';
import { effectsOf } from '@fleet/core/edits/effects';
import type { Change } from '@fleet/core/records/books';
import { Refusal } from '@fleet/core/refusal';
import { sql } from 'kysely';
import { inAccount, type Scope } from '../db/scope';
import { refillSpreads } from '../finances/car-spreads';
import type { Services } from '../services';
import { accountOf, answer, saveChanges } from './store';

/** A transaction that holds the account's lock. What it saves carries its version. */
export interface Write extends Scope, EditContext {
  version: number;
}

export interface Written<Reply> {
  reply: Reply;
  version: number;
}

export interface Idempotency {
  key: string;
  /** The method and path, so that a key used again for something else is refused, not swallowed. */
  request: string;
}

export async function latestWrite({ tx, accountId }: Scope): Promise<{ version: number; id: string }> {
  return tx
    .selectFrom('writes')
    .select(['version', 'id'])
    .where('accountId', '=', accountId)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
}

const LOCK_NOT_AVAILABLE = '55P03';

export const isLockTimeout = ({ code }: NodeJS.ErrnoException): boolean => code === LOCK_NOT_AVAILABLE;

export async function lockAccount(scope: Scope): Promise<Account> {
  // Waiting longer behind an import would let one account drain the pool.
  await sql`set local lock_timeout = '1500ms'`.execute(scope.tx);
  return accountOf(scope, sql`for no key update`);
}

/** The only way in which an account's records change: one write at a time, each with the next version. */
export function writeAccount<Reply>(
  { database, now }: Services,
  accountId: string,
  work: (write: Write) => Promise<Reply>,
  idempotency?: Idempotency,
): Promise<Written<Reply>> {
  return inAccount(database, accountId, async (scope) => {
    const account = await lockAccount(scope);
    const earlier = idempotency && (await earlierWrite<Reply>(scope, idempotency));
    if (earlier) return earlier;

    const write = { ...scope, account, now: now(), version: (await latestWrite(scope)).version + 1 };
    const reply = await work(write);
    await refillSpreads(write);
    await logWrite(write, idempotency && { ...idempotency, reply });
    return { reply, version: write.version };
  });
}

export async function logWrite(
  { tx, accountId, version, now }: Write,
  repeatable?: Idempotency & { reply: unknown },
): Promise<void> {
  const { key, request, reply } = repeatable ?? {};
  await tx
    .insertInto('writes')
    .values({
      accountId,
      version,
      id: randomUUID(),
      at: now,
      idempotencyKey: key,
      request,
      reply: JSON.stringify(reply),
    })
    .execute();
}

async function earlierWrite<Reply>(
  { tx, accountId }: Scope,
  { key, request }: Idempotency,
): Promise<Written<Reply> | undefined> {
  const earlier = await tx
    .selectFrom('writes')
    .select(['version', 'request', 'reply'])
    .where('accountId', '=', accountId)
    .where('idempotencyKey', '=', key)
    .executeTakeFirst();
  if (earlier && earlier.request !== request)
    throw new Refusal('invalid', 'This Idempotency-Key was used for another request');
  return earlier && { reply: earlier.reply as Reply, version: earlier.version };
}

export async function applyEdit(write: Write, edit: Edit): Promise<Change[]> {
  const changes = await answer(write, effectsOf(edit, write));
  await saveChanges(write, changes);
  return changes;
}
