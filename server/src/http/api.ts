import { randomUUID } from 'node:crypto';
import { Refusal } from '@fleet/core/refusal';
import type { MiddlewareHandler } from 'hono';
import { except } from 'hono/combine';
import { compress } from 'hono/compress';
import { routePath } from 'hono/route';
import { sql } from 'kysely';
import { z } from 'zod';
import { accountRoutes } from '../account/routes';
import { requireSession, signInRoutes, signOutRoutes } from '../auth/routes';
import { changesRoutes } from '../changes/routes';
import { financesRoutes } from '../finances/routes';
import { recordRoutes } from '../records/routes';
import type { Services } from '../services';
import { tripRoutes } from '../trips/routes';
import { uploadRoutes } from '../uploads/routes';
import { careHostRoutes, careOpenRoutes } from '../wiring/care';
import { costsHostRoutes, costsOpenRoutes } from '../wiring/costs';
import { mailHostRoutes, mailOpenRoutes } from '../wiring/mail';
import { offlineHostRoutes, offlineOpenRoutes } from '../wiring/offline';
import { reportsHostRoutes, reportsOpenRoutes } from '../wiring/reports';
import { scheduleHostRoutes, scheduleOpenRoutes } from '../wiring/schedule';
import { statementsHostRoutes, statementsOpenRoutes } from '../wiring/statements';
import { supportHostRoutes, supportOpenRoutes } from '../wiring/support';
import { replyToError } from './errors';
import { sizeLimit } from './limits';
import { createRoutes, describe, type Env, type Routes } from './routes';

/** These take files, and set a limit of their own. */
const filePaths = ['/uploads', '/receipts/:id/image'];

export function createApi(services: Services): Routes {
  const api = createRoutes();
  api.onError(replyToError);
  api.notFound((c) => replyToError(new Refusal('not_found', 'There is no such route'), c));
  api.use(beginRequest(services), compress());
  api.use(except(filePaths, sizeLimit(1024 * 1024, 'The body is larger than 1 MB')));

  describe(api, 'get', '/health', {
    summary: 'Check the server and its database',
    reply: z.object({ status: z.literal('ok') }),
    needsToken: false,
  });
  api.get('/health', async (c) => {
    await sql`select 1`.execute(services.database.kysely).catch(() => {
      throw new Refusal('busy', 'The database does not answer');
    });
    return c.json({ status: 'ok' });
  });
  api.openAPIRegistry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  api.doc31('/openapi.json', { openapi: '3.1.0', info: { title: 'Rental Fleet Manager', version: '1' } });
  api.route('/', signInRoutes(services));
  for (const of of [
    scheduleOpenRoutes,
    careOpenRoutes,
    mailOpenRoutes,
    offlineOpenRoutes,
    reportsOpenRoutes,
    supportOpenRoutes,
    costsOpenRoutes,
    statementsOpenRoutes,
  ])
    for (const routes of of(services)) api.route('/', routes);

  // Every route below needs a host's token.
  api.use(requireSession);
  api.route('/', signOutRoutes);
  api.route('/', accountRoutes);
  api.route('/', changesRoutes);
  api.route('/', financesRoutes);
  api.route('/', uploadRoutes);
  api.route('/', tripRoutes);
  api.route('/', recordRoutes('vehicles'));
  api.route('/', recordRoutes('guests'));
  api.route('/', recordRoutes('adjustments'));
  api.route('/', recordRoutes('expenses'));
  for (const of of [
    scheduleHostRoutes,
    careHostRoutes,
    mailHostRoutes,
    offlineHostRoutes,
    reportsHostRoutes,
    supportHostRoutes,
    costsHostRoutes,
    statementsHostRoutes,
  ])
    for (const routes of of(services)) api.route('/', routes);
  return api;
}

/** The log names the route, never the address as requested, which can hold a host's data. */
function beginRequest(services: Services): MiddlewareHandler<Env> {
  return async (c, next) => {
    const requestId = randomUUID();
    const start = performance.now();
    c.set('services', services);
    c.set('requestId', requestId);
    c.header('X-Request-Id', requestId);
    c.header('Cache-Control', 'no-store');
    await next();
    const ms = Math.round(performance.now() - start);
    services.log.info(
      { requestId, method: c.req.method, route: routePath(c, -1), status: c.res.status, ms },
      'request',
    );
  };
}
