import { randomUUID } from 'node:crypto';
import { Refusal } from '@fleet/core/refusal';
import type { MiddlewareHandler } from 'hono';
import { except } from 'hono/combine';
import { routePath } from 'hono/route';
import { sql } from 'kysely';
import { z } from 'zod';
import { accountRoutes, archiveRoutes } from '../account/routes';
import { passwordChangeRoutes, passwordResetRoutes } from '../auth/password-routes';
import { requireSession, signInRoutes, signOutRoutes } from '../auth/routes';
import { backOfficeRoutes } from '../back-office/routes';
import { changesRoutes } from '../changes/routes';
import { financesRoutes } from '../finances/routes';
import { historyRoutes, importRoutes } from '../imports/routes';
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
import { sizeLimit } from './limits';
import { createRoutes, describe, type Env, type Routes } from './routes';

/** These take files, and set a limit of their own. */
const filePaths = ['/uploads', '/receipts/:id/image'];

export function createApi(services: Services): Routes {
  const api = createRoutes();
  api.onError(replyToError);
  api.notFound((c) => replyToError(new Refusal('not_found', 'There is no such route'), c));
  api.use(beginRequest(services), compression);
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
  api.route('/', importRoutes);
  api.route('/', passwordResetRoutes(services));
  api.route('/', backOfficeRoutes(services));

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
  api.route('/', recordRoutes('blocks'));
  api.route('/', recordRoutes('tasks'));
  api.route('/', recordRoutes('partners'));
  api.route('/', recordRoutes('partnerShares'));
  api.route('/', recordRoutes('partnerPayments'));
  api.route('/', recordRoutes('partnerStatements'));
  api.route('/', recordRoutes('maintenance'));
  api.route('/', recordRoutes('ownReminders'));
  api.route('/', readOnlyRoutes('readings'));
  api.route('/', reminderRoutes);
  api.route('/', notificationRoutes);
  api.route('/', historyRoutes);
  api.route('/', mailRoutes);
  api.route('/', readOnlyRoutes('payouts'));
  api.route('/', passwordChangeRoutes(services));
  api.route('/', archiveRoutes(services));
  api.route('/', pdfRoutes(services));
  api.route('/', messageRoutes);
  api.route('/', recordRoutes('recurringExpenses'));
  api.route('/', recordRoutes('loans'));
  api.route('/', receiptRoutes);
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
