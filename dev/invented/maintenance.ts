import { sortBy } from '@fleet/core/collections';
import { toDecimal } from '@fleet/core/money/cents';
import { dayOf } from '@fleet/core/time/zones';
import type { Trip } from '@fleet/core/trips/trip';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import type { Random } from './random';

const MOST_CHANGES = 15;

/** A car's oil changes, as the API takes them: one each interval, the last of which leaves up to `left` to go. */
export function inventOilChanges(car: Vehicle, trips: Trip[], left: number, random: Random): Record<string, unknown>[] {
  const inOrder = sortBy(trips, ({ returnAt }) => returnAt);
  return Array.from({ length: MOST_CHANGES }, (_, count) => car.mileage + left - (count + 1) * car.oilInterval).flatMap(
    (mileage) => {
      const before = inOrder.findLast(({ startOdometer }) => startOdometer && startOdometer <= mileage);
      if (!before) return [];
      const cost = toDecimal(random.between(55, 85) * 100);
      return {
        vehicleId: car.id,
        type: 'oil_change',
        date: dayOf(before.pickupLocal),
        mileage: before.startOdometer,
        cost,
      };
    },
  );
}
