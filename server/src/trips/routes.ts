import { tripState, tripStates } from '@fleet/core/trips/trip';
import { z } from 'zod';
import { recordRoutes } from '../records/routes';

/** A trip's `state` follows from the clock. Writing it only cancels or restores the trip. */
export const tripRoutes = recordRoutes('trips', {
  shape: { state: z.enum(tripStates) },
  show: (trip, now) => ({ state: tripState(trip, now) }),
  accept: ({ state, ...fields }, now) =>
    state ? { ...fields, cancelledAt: state === 'cancelled' ? (fields.cancelledAt ?? now) : null } : fields,
});
