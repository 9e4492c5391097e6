import { type News, notificationId } from '@fleet/core/notifications/notification';
import type { Write } from '../records/write';

/** Adds to the feed that the account's phones read, once for each key. */
export async function notify({ tx, accountId, version, now }: Write, news: News): Promise<void> {
  const { key, title, body, screen, recordId = null } = news;
  await tx
    .insertInto('notifications')
    .values({ accountId, id: notificationId(accountId, key), version, title, body, screen, recordId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
