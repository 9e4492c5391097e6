import { isSoldBefore } from '@fleet/core/availability/free-cars';
import { type Span, spansOf } from '@fleet/core/availability/spans';
import { groupBy, memoized } from '@fleet/core/collections';
import type { Books } from '@fleet/core/records/books';
import { ofCar } from '@fleet/core/records/indexes';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { useMemo } from 'react';
import { useRecords, useToday } from '../../data/hooks';
import { useCars } from '../vehicles/car-options';

export interface CalendarRow {
  key: string;
  /** Absent in a row of Unassigned trips. */
  car?: Vehicle;
  /** Worked out when the row first comes into sight. */
  spans(): Span[];
}

const sharedSpans = memoized(spansOf);

export function spansOfCar({ trips, blocks }: Pick<Books, 'trips' | 'blocks'>, { id }: Vehicle): Span[] {
  return sharedSpans(ofCar(trips, id), ofCar(blocks, id));
}

export function useCalendarRows(): CalendarRow[] {
  const cars = useCars();
  const trips = useRecords('trips');
  const blocks = useRecords('blocks');
  const today = useToday();
  return useMemo(() => {
    const isInUse = (car: Vehicle): boolean =>
      (car.status !== 'inactive' && !isSoldBefore(car, today)) ||
      ofCar(trips, car.id).some((trip) => !trip.cancelledAt && trip.returnLocal > today);
    // Unassigned trips that overlap are in different cars, so they get a row each.
    const unassigned = groupBy(spansOf(ofCar(trips, null), []), ({ lane }) => lane);
    return [
      ...cars.filter(isInUse).map((car) => ({ key: car.id, car, spans: () => spansOfCar({ trips, blocks }, car) })),
      ...[...unassigned].map(([lane, ofLane]) => {
        const spans = ofLane.map((span) => ({ ...span, lane: 0, lanes: 1 }));
        return { key: `unassigned ${lane}`, spans: () => spans };
      }),
    ];
  }, [cars, trips, blocks, today]);
}
