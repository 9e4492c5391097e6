import { randomUUID } from 'node:crypto';
import { Refusal } from '@fleet/core/refusal';
import type { MiddlewareHandler } from 'hono';
import { except } from 'hono/combine';
import { routePath } from 'hono/route';
import { sql } from 'kysely';
import { z } from 'zod';
import { accountRoutes, archiveRoutes } from '../account/routes';
import { passwordChangeRoutes, passwordResetRoutes } from '../auth/password-routes';
import { requireSession, sessionRoutes, signInRoutes } from '../auth/routes';
import { backOfficeRoutes } from '../back-office/routes';
import { changesRoutes } from '../changes/routes';
import { financesRoutes } from '../finances/routes';
import { importRoutes } from '../imports/routes';
import { assignWaitingTrips } from '../imports/waiting-trips';
import { mailRoutes } from '../mail/routes';
import { messageRoutes } from '../messages/routes';
import { notificationRoutes } from '../notifications/routes';
import { pdfRoutes } from '../pdf/routes';
import { receiptRoutes } from '../receipts/routes';
import { readOnlyRoutes, recordRoutes } from '../records/routes';
import { reminderRoutes } from '../reminders/routes';
import type { Services } from '../services';
import { tripRoutes } from '../trips/routes';
import { uploadRoutes } from '../uploads/routes';
import { compression } from './compression';
import { replyToError } from './errors';
import { createRoutes, describe, type Env, type Routes } from './routes';
import { sizeLimit } from './size-limit';

/** These take files, and set a limit of their own. */
const filePaths = ['/uploads', '/receipts/:id/image'];

/** These send a phone megabytes of JSON. */
const compressedPaths = ['/changes', '/uploads'];

export function createApi(services: Services): Routes {
  const api = createRoutes();
  api.onError(replyToError);
  api.notFound((c) => replyToError(new Refusal('not_found', 'There is no such route'), c));
  api.use(beginRequest(services));
  for (const path of compressedPaths) api.use(path, compression);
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
  for (const routes of openRoutes(services)) api.route('/', routes);
  api.use(requireSession);
  for (const routes of hostRoutes(services)) api.route('/', routes);
  return api;
}

/** These need no host's token. */
function openRoutes(services: Services): Routes[] {
  return [signInRoutes(services), passwordResetRoutes(services), importRoutes, backOfficeRoutes(services)];
}

function hostRoutes(services: Services): Routes[] {
  return [
    sessionRoutes,
    passwordChangeRoutes(services),
    accountRoutes,
    archiveRoutes(services),
    changesRoutes,

    recordRoutes('vehicles', { afterwards: assignWaitingTrips }),
    readOnlyRoutes('readings'),
    recordRoutes('maintenance'),
    recordRoutes('ownReminders'),
    reminderRoutes,
    recordRoutes('tasks'),

    tripRoutes,
    recordRoutes('guests'),
    recordRoutes('blocks'),
    uploadRoutes,
    mailRoutes,

    recordRoutes('adjustments'),
    readOnlyRoutes('payouts'),
    recordRoutes('expenses'),
    recordRoutes('recurringExpenses'),
    recordRoutes('loans'),
    receiptRoutes,
    financesRoutes,
    pdfRoutes(services),

    recordRoutes('partners'),
    recordRoutes('partnerShares'),
    recordRoutes('partnerPayments'),
    recordRoutes('partnerStatements'),

    messageRoutes,
    notificationRoutes,
  ];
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
