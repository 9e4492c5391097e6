import type { Adjustment } from '@fleet/core/adjustments/adjustment';
import type { Cents } from '@fleet/core/money/cents';
import { ofTrip } from '@fleet/core/records/indexes';
import type { Trip } from '@fleet/core/trips/trip';
import { tripEarnings } from '@fleet/core/trips/trip-days';
import { useRecords } from '../../data/hooks';

export function useTripEarnings(trip: Trip): { total: Cents; adjustments: Adjustment[] } {
  const adjustments = ofTrip(useRecords('adjustments'), trip.id);
  return { total: tripEarnings(trip, adjustments), adjustments };
}
