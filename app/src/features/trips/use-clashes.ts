import { ofCar } from '@fleet/core/records/indexes';
import { type Booking, clashes } from '@fleet/core/trips/overlap';
import type { Trip } from '@fleet/core/trips/trip';
import { useRecords } from '../../data/hooks';

export function useTripsOfCar(vehicleId: string | null): Trip[] {
  return ofCar(useRecords('trips'), vehicleId);
}

export function useClashes(trip: Booking): Trip[] {
  return useTripsOfCar(trip.vehicleId).filter((other) => clashes(trip, other));
}
