import type { Adjustment } from '@fleet/core/adjustments/adjustment';
import { groupBy, memoized } from '@fleet/core/collections';
import type { Cents } from '@fleet/core/money/cents';
import type { Books } from '@fleet/core/records/books';
import type { Trip } from '@fleet/core/trips/trip';
import { tripEarnings } from '@fleet/core/trips/trip-days';
import { useRecords } from '../../data/hooks';

const adjustmentsByTrip = memoized((adjustments: Books['adjustments']) =>
  groupBy(adjustments.values(), ({ tripId }) => tripId),
);

export function useTripEarnings(trip: Trip): { total: Cents; adjustments: Adjustment[] } {
  const adjustments = adjustmentsByTrip(useRecords('adjustments')).get(trip.id) ?? [];
  return { total: tripEarnings(trip, adjustments), adjustments };
}
