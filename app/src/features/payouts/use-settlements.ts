import { memoized } from '@fleet/core/collections';
import { type Settlement, settlementsOf } from '@fleet/core/payouts/settlements';
import type { Books } from '@fleet/core/records/books';
import { useBooks } from '../../data/hooks';

const sharedSettlements = memoized(
  (payouts: Books['payouts'], trips: Books['trips'], adjustments: Books['adjustments']) =>
    settlementsOf({ payouts, trips, adjustments }),
);

export const settlementsIn = ({ payouts, trips, adjustments }: Books): Settlement[] =>
  sharedSettlements(payouts, trips, adjustments);

export const useSettlements = (): Settlement[] => settlementsIn(useBooks());
