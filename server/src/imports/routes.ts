import { historyOf, tripHistory } from '@fleet/core/imports/history';
import { fieldRefusal, Refusal } from '@fleet/core/refusal';
import { timingSafeEqual } from 'hono/utils/buffer';
import { z } from 'zod';
import { bodyOf, createRoutes, describe, reading, writing } from '../http/routes';
import { idParam } from '../records/routes';
import { accountOf, findRecords } from '../records/store';
import type { Write } from '../records/write';
import { eventBody, reportOf } from './event-body';
import { type Received, receive } from './receive';
import { eventsOf } from './stored-events';

export const importRoutes = createRoutes();

describe(importRoutes, 'post', '/imports', {
  summary: 'Apply one event from a platform. Its bearer token is IMPORT_TOKEN, never a host’s',
  body: eventBody,
  reply: z.object({ result: z.enum(['created', 'updated', 'unchanged']), tripId: z.guid().nullable() }),
});
importRoutes.post('/imports', async (c) => {
  const { IMPORT_TOKEN } = c.var.services.settings;
  if (!IMPORT_TOKEN || !(await timingSafeEqual(c.req.header('Authorization') ?? '', `Bearer ${IMPORT_TOKEN}`)))
    throw new Refusal('unauthorized', 'This route takes the server’s IMPORT_TOKEN');

  const event = await bodyOf(c, eventBody);
  function apply(write: Write): Promise<Received> {
    const { currency } = write.account;
    if ((event.payload.currency?.toUpperCase() ?? currency) !== currency)
      throw fieldRefusal('payload.currency', `The account’s currency is ${currency}`);
    return receive(write, reportOf(event));
  }
  return c.json(await writing(c, apply, event.accountId));
});

export const historyRoutes = createRoutes();

describe(historyRoutes, 'get', '/trips/{id}/history', {
  summary: 'List what its platform changed in an imported trip',
  reply: tripHistory,
});
historyRoutes.get('/trips/:id/history', async (c) => {
  const steps = await reading(c, async (scope) => {
    const [trip] = await findRecords(scope, 'trips', { id: idParam(c) });
    if (!trip) throw new Refusal('not_found', 'There is no trip with this id');
    const events = await eventsOf(scope, trip.platformName ?? '', [trip.externalRef ?? '']);
    return historyOf(events, (await accountOf(scope)).timezone);
  });
  return c.json(tripHistory.encode({ steps }));
});
