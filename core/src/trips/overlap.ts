import { find, type Lookup } from '../edits/lookup';
import type { Trip } from './trip';

export type Booking = Pick<Trip, 'id' | 'vehicleId' | 'pickupAt' | 'returnAt' | 'cancelledAt'>;

/** Whether two trips want one car at once. A trip is `[pickup, return)`, so back-to-back trips do not. */
export function clashes(a: Booking, b: Booking): boolean {
  const wantSameCar = a.vehicleId !== null && a.vehicleId === b.vehicleId && !a.cancelledAt && !b.cancelledAt;
  return a.pickupAt < b.returnAt && b.pickupAt < a.returnAt && a.id !== b.id && wantSameCar;
}

export function* clashesWith(trip: Booking): Lookup<Trip[]> {
  const nearby = yield* find('trips', {
    vehicleId: trip.vehicleId,
    pickupAt: { before: trip.returnAt },
    returnAt: { after: trip.pickupAt },
  });
  return nearby.filter((other) => clashes(trip, other));
}
