import { sortBy } from '@fleet/core/collections';
import type { Mailbox } from '@fleet/core/mail/mailbox';
import { getReviewSource, type ReviewItem } from '@fleet/core/mail/review-item';
import { type Instant, toLocal } from '@fleet/core/time/zones';
import { useMemo } from 'react';
import { useAccount, useRecord, useRecords } from '../../data/hooks';
import { useFormat } from '../../ui/format';

export const useMailbox = (): Mailbox | undefined => useRecord('mailboxes', useAccount().id);

/** The mail under Needs review, newest first. */
export function useWaitingMail(): ReviewItem[] {
  const items = useRecords('reviewItems');
  return useMemo(
    () => sortBy(items.values(), ({ receivedAt }) => receivedAt, 'descending').filter(({ dismissed }) => !dismissed),
    [items],
  );
}

/** The noun with which to count `items`: `item` if they include both mails and files. */
export function getReviewNoun(items: ReviewItem[]): string {
  const sources = items.map(getReviewSource);
  if (!sources.includes('file')) return 'mail';
  return sources.includes('mail') ? 'item' : 'file';
}

/** `Today, 9:12 AM` */
export function useArrivalText(): (instant: Instant) => string {
  const { timezone } = useAccount();
  const format = useFormat();
  return (instant) => {
    const local = toLocal(instant, timezone);
    return `${format.nearDay(local)}, ${format.time(local)}`;
  };
}
