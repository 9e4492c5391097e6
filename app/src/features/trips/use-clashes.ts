import { groupBy, memoized } from '@fleet/core/collections';
import type { Books } from '@fleet/core/records/books';
import { type Booking, clashes } from '@fleet/core/trips/overlap';
import type { Trip } from '@fleet/core/trips/trip';
import { useRecords } from '../../data/hooks';

/** Built once for each version of the trips, however many rows ask. */
export const tripsByCar = memoized((trips: Books['trips']) => groupBy(trips.values(), ({ vehicleId }) => vehicleId));

const none: Trip[] = [];

export function useTripsOfCar(vehicleId: string | null): Trip[] {
  return tripsByCar(useRecords('trips')).get(vehicleId) ?? none;
}

export function useClashes(trip: Booking): Trip[] {
  return useTripsOfCar(trip.vehicleId).filter((other) => clashes(trip, other));
}
