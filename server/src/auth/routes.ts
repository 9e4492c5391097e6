import { signedInPhones, signInRequest, tokens } from '@fleet/core/account/sign-in';
import { Refusal } from '@fleet/core/refusal';
import type { MiddlewareHandler } from 'hono';
import { z } from 'zod';
import { clientAddress, tryLimit } from '../http/limits';
import { bodyOf, createRoutes, describe, type Env, type RequestContext, type Routes } from '../http/routes';
import { idParam } from '../records/routes';
import type { Services } from '../services';
import { checkCredentials } from './passwords';
import { endSession, listSessions, refreshSession, sessionOf, startSession } from './sessions';

const refreshRequest = z.object({ refresh_token: z.string() });

export function bearerToken(c: RequestContext): string {
  return /^Bearer (.+)$/i.exec(c.req.header('Authorization') ?? '')?.[1] ?? '';
}

export const requireSession: MiddlewareHandler<Env> = async (c, next) => {
  const session = await sessionOf(c.var.services, bearerToken(c));
  if (!session) throw new Refusal('unauthorized', 'Sign in again');
  c.set('session', session);
  await next();
};

export function signInRoutes(services: Services): Routes {
  const routes = createRoutes();
  const failures = tryLimit(services, 'sign-in', 10, 15);

  describe(routes, 'post', '/auth/login', {
    summary: 'Sign in',
    body: signInRequest,
    reply: tokens,
    needsToken: false,
  });
  routes.post('/auth/login', async (c) => {
    const given = await bodyOf(c, signInRequest);
    const subject = `${given.email} ${clientAddress(c)}`;
    await failures.check(c, subject);
    const password = await checkCredentials(services.database, given);
    // Guesses sent together all pass the first check.
    await failures.check(c, subject);
    const started = password && (await startSession(services, password, given.deviceName));
    if (started) return c.json(started);
    await failures.spend(c, subject);
    throw new Refusal('unauthorized', 'Wrong email or password');
  });

  describe(routes, 'post', '/auth/refresh', {
    summary: 'Get a new access token',
    body: refreshRequest,
    reply: tokens,
    needsToken: false,
  });
  routes.post('/auth/refresh', async (c) => {
    const refreshed = await refreshSession(services, (await bodyOf(c, refreshRequest)).refresh_token);
    if (!refreshed) throw new Refusal('unauthorized', 'Sign in again');
    return c.json(refreshed);
  });
  return routes;
}

export const signOutRoutes = createRoutes();

describe(signOutRoutes, 'post', '/auth/logout', { summary: 'End this session' });
signOutRoutes.post('/auth/logout', async (c) => {
  await endSession(c.var.services, c.var.session);
  return c.body(null, 204);
});

describe(signOutRoutes, 'get', '/sessions', { summary: 'List the signed-in phones', reply: signedInPhones });
signOutRoutes.get('/sessions', async (c) =>
  c.json({ items: await listSessions(c.var.services, c.var.session), nextCursor: null }),
);

describe(signOutRoutes, 'delete', '/sessions/{id}', { summary: 'Sign one phone out' });
signOutRoutes.delete('/sessions/:id', async (c) => {
  const hasEnded = await endSession(c.var.services, { ...c.var.session, id: idParam(c) });
  if (!hasEnded) throw new Refusal('not_found', 'That phone is already signed out');
  return c.body(null, 204);
});
