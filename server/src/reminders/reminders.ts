import { notificationId } from '@fleet/core/notifications/notification';
import { RecordMap } from '@fleet/core/records/record-map';
import { reminderNews, reminderNewsKey } from '@fleet/core/reminders/reminder-news';
import { needsAction, type Reminder, type ReminderState, remindersOf } from '@fleet/core/reminders/reminders';
import { dayIn, type Instant } from '@fleet/core/time/zones';
import { sql } from 'kysely';
import { readAccount, type Scope } from '../db/scope';
import { notify } from '../notifications/notify';
import { accountOf, findRecords } from '../records/store';
import { writeAccount } from '../records/write';
import type { Services } from '../services';

export async function findReminders(scope: Scope, now: Instant): Promise<Reminder[]> {
  const account = await accountOf(scope);
  const books = {
    vehicles: RecordMap.from(await findRecords(scope, 'vehicles')),
    ownReminders: RecordMap.from(await findRecords(scope, 'ownReminders')),
    maintenance: RecordMap.from(await findRecords(scope, 'maintenance')),
  };
  return remindersOf(books, account, dayIn(now, account.timezone));
}

/** Tells when the feed said that one of these reminders became due or overdue. */
export async function whenNotified(
  { tx, accountId }: Scope,
  reminders: Reminder[],
): Promise<(reminder: Reminder, state: ReminderState) => Instant | undefined> {
  const idOf = (reminder: Reminder, state: ReminderState): string =>
    notificationId(accountId, reminderNewsKey(reminder, state));
  const ids = reminders.flatMap((reminder) => [idOf(reminder, 'due'), idOf(reminder, 'overdue')]);
  const notifications = await tx
    .selectFrom('notifications')
    .select(['id', 'createdAt'])
    .where('accountId', '=', accountId)
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
  const createdAtById = new Map(notifications.map(({ id, createdAt }) => [id, createdAt]));
  return (reminder, state) => createdAtById.get(idOf(reminder, state));
}

async function unannounced(scope: Scope, now: Instant): Promise<Reminder[]> {
  const pressing = (await findReminders(scope, now)).filter(needsAction);
  const notifiedAt = await whenNotified(scope, pressing);
  return pressing.filter((reminder) => !notifiedAt(reminder, reminder.state));
}

/** Puts the reminders that have become due or overdue on the feed. */
export async function announceReminders(services: Services, accountId: string): Promise<void> {
  // Nearly always there is nothing to say, and finding that out needs no lock.
  const waiting = await readAccount(services.database, accountId, (scope) => unannounced(scope, services.now()));
  if (waiting.length === 0) return;
  await writeAccount(services, accountId, async (write) => {
    for (const reminder of await unannounced(write, write.now))
      await notify(write, reminderNews(reminder, reminder.state, write.account));
  });
}
