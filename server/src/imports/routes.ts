import { refusePartCoins } from '@fleet/core/money/whole-coins';
import { fieldRefusal, Refusal } from '@fleet/core/refusal';
import { timingSafeEqual } from 'hono/utils/buffer';
import { z } from 'zod';
import { bearerToken, bodyOf, createRoutes, describe, writing } from '../http/routes';
import type { Write } from '../records/write';
import { eventBody, reportOf } from './event-body';
import { type Received, receive } from './receive';

export const importRoutes = createRoutes();

describe(importRoutes, 'post', '/imports', {
  summary: 'Apply one event from a platform. Its bearer token is IMPORT_TOKEN, never a host’s',
  body: eventBody,
  reply: z.object({ result: z.enum(['created', 'updated', 'unchanged']), tripId: z.guid().nullable() }),
});
importRoutes.post('/imports', async (c) => {
  const { IMPORT_TOKEN } = c.var.services.settings;
  if (!IMPORT_TOKEN || !(await timingSafeEqual(bearerToken(c), IMPORT_TOKEN)))
    throw new Refusal('unauthorized', 'This route takes the server’s IMPORT_TOKEN');

  const event = await bodyOf(c, eventBody);
  function apply(write: Write): Promise<Received> {
    const { currency } = write.account;
    const { gross, fee, amount, currency: stated = currency } = event.payload;
    if (stated.toUpperCase() !== currency)
      throw fieldRefusal('payload.currency', `The account’s currency is ${currency}`);
    refusePartCoins({ 'payload.gross': gross, 'payload.fee': fee, 'payload.amount': amount }, currency);
    return receive(write, reportOf(event));
  }
  return c.json(await writing(c, apply, event.accountId));
});
