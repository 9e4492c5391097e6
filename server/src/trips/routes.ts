import { historyOf, tripHistory } from '@fleet/core/imports/history';
import { Refusal } from '@fleet/core/refusal';
import { tripState, tripStates } from '@fleet/core/trips/trip';
import { z } from 'zod';
import { describe, idParam, reading } from '../http/routes';
import { eventsOf } from '../imports/stored-events';
import { recordRoutes } from '../records/routes';
import { accountOf, findRecords } from '../records/store';
import type { View } from '../records/view';

/** A trip's `state` follows from the clock. Writing it only cancels or restores the trip. */
const view: View<'trips'> = {
  shape: { state: z.enum(tripStates) },
  show: (trip, now) => ({ state: tripState(trip, now) }),
  accept: ({ state, ...fields }, now) =>
    state ? { ...fields, cancelledAt: state === 'cancelled' ? (fields.cancelledAt ?? now) : null } : fields,
};

export const tripRoutes = recordRoutes('trips', { view });

describe(tripRoutes, 'get', '/trips/{id}/history', {
  summary: 'List what its platform changed in an imported trip',
  reply: tripHistory,
});
tripRoutes.get('/trips/:id/history', async (c) => {
  const steps = await reading(c, async (scope) => {
    const [trip] = await findRecords(scope, 'trips', { id: idParam(c) });
    if (!trip) throw new Refusal('not_found', 'There is no trip with this id');
    const events = await eventsOf(scope, trip.platformName ?? '', [trip.externalRef ?? '']);
    return historyOf(events, (await accountOf(scope)).timezone);
  });
  return c.json(tripHistory.encode({ steps }));
});
