import { type Span, spansOf } from '@fleet/core/availability/spans';
import { groupBy, memoized } from '@fleet/core/collections';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { useMemo } from 'react';
import { useRecords, useToday } from '../../data/hooks';
import { tripsByCar } from '../trips/use-clashes';
import { useCars } from '../vehicles/car-options';

export interface CalendarRow {
  key: string;
  /** Absent in a row of Unassigned trips. */
  car?: Vehicle;
  /** Worked out when the row first comes into sight. */
  spans(): Span[];
}

export function useCalendarRows(): CalendarRow[] {
  const cars = useCars();
  const trips = tripsByCar(useRecords('trips'));
  const blocks = useRecords('blocks');
  const today = useToday();
  return useMemo(() => {
    const blocksByCar = groupBy(blocks.values(), ({ vehicleId }) => vehicleId);
    const spansOfCar = memoized(({ id }: Vehicle) => spansOf(trips.get(id) ?? [], blocksByCar.get(id) ?? []));
    const isInUse = ({ id, status }: Vehicle): boolean =>
      status !== 'inactive' || (trips.get(id) ?? []).some((trip) => !trip.cancelledAt && trip.returnLocal > today);
    // Unassigned trips that overlap are in different cars, so they get a row each.
    const unassigned = groupBy(spansOf(trips.get(null) ?? [], []), ({ lane }) => lane);
    return [
      ...cars.filter(isInUse).map((car) => ({ key: car.id, car, spans: () => spansOfCar(car) })),
      ...[...unassigned].map(([lane, ofLane]) => {
        const spans = ofLane.map((span) => ({ ...span, lane: 0, lanes: 1 }));
        return { key: `unassigned ${lane}`, spans: () => spans };
      }),
    ];
  }, [cars, trips, blocks, today]);
}
