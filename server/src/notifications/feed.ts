import type { Notification } from '@fleet/core/notifications/notification';
import { Refusal } from '@fleet/core/refusal';
import { sql } from 'kysely';
import type { Scope } from '../db/scope';

const feedOf = ({ tx, accountId }: Scope) => tx.selectFrom('notifications').where('accountId', '=', accountId);

/** Oldest first. Writes commit in the order of their versions, so nothing ever appears behind a cursor. */
export async function feedAfter(scope: Scope, cursor: string | undefined, count: number): Promise<Notification[]> {
  let items = feedOf(scope).select(['id', 'title', 'body', 'screen', 'recordId', 'createdAt']);
  if (cursor) {
    const last = await feedOf(scope).select('version').where('id', '=', cursor).executeTakeFirst();
    if (!last) throw new Refusal('cursor_unknown', 'The feed has no such item. Register the phone again.');
    items = items.where(sql<boolean>`(version, id) > (${last.version}, ${cursor})`);
  }
  return items.orderBy('version').orderBy('id').limit(count).execute();
}

export async function endOfFeed(scope: Scope): Promise<string | null> {
  const newestFirst = feedOf(scope).select('id').orderBy('version', 'desc').orderBy('id', 'desc');
  return (await newestFirst.limit(1).executeTakeFirst())?.id ?? null;
}
