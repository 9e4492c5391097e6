import { getClaimRecordIds } from '@fleet/core/tolls/trip-tolls';
import type { Trip } from '@fleet/core/trips/trip';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountData, useBooks, useIsWaiting } from '../../data/hooks';
import { Badge } from '../../ui/badge';
import { waitingBadge } from '../offline/waiting-mark';

/** Marks a claim whose trip, tolls or repayments have an edit that has not reached the server. */
export function ClaimWaitingMark({ trip }: { trip: Trip }): ReactNode {
  const books = useBooks();
  // A toll or repayment that an unsent edit removed from the claim is found only in `syncedBooks`.
  const syncedBooks = useStore(useAccountData().view, ({ madeFrom }) => madeFrom.copy);
  const isWaiting = useIsWaiting(...getClaimRecordIds(trip, books), ...getClaimRecordIds(trip, syncedBooks));
  return isWaiting ? <Badge {...waitingBadge} /> : null;
}
