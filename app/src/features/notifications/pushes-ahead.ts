import type { Account } from '@fleet/core/account/account';
import { cached, memoized } from '@fleet/core/collections';
import { notificationId } from '@fleet/core/notifications/notification';
import { reminderNews, turnsAhead } from '@fleet/core/reminders/reminder-news';
import type { Reminder } from '@fleet/core/reminders/reminders';
import { type Instant, toInstant, toLocal } from '@fleet/core/time/zones';
import type { ScheduledPush } from '../../device/push-sender';

/** iOS keeps no more than this. The rest move up each time the app is opened. */
const MOST_SCHEDULED = 64;

/** `notificationId` computes a hash, and every change to the reminders needs the same ids again. */
function createIdLookup(account: Account): (key: string) => string {
  return cached((key) => notificationId(account.id, key));
}

const getIdLookup = memoized(createIdLookup);

export function pushesAhead(reminders: Reminder[], account: Account, now: Instant): ScheduledPush[] {
  const getNotificationId = getIdLookup(account);
  return turnsAhead(reminders, toLocal(now, account.timezone))
    .slice(0, MOST_SCHEDULED)
    .map(({ reminder, state, at }) => {
      const { key, recordId = null, ...words } = reminderNews(reminder, state, account);
      return { ...words, id: getNotificationId(key), recordId, at: toInstant(at, account.timezone) };
    });
}
