import { signedInPhones, signInRequest, tokens } from '@fleet/core/account/sign-in';
import { Refusal } from '@fleet/core/refusal';
import type { MiddlewareHandler } from 'hono';
import { z } from 'zod';
import { bearerToken, bodyOf, createRoutes, describe, type Env, idParam, type Routes } from '../http/routes';
import type { Services } from '../services';
import { checkCredentials } from './passwords';
import { endSession, listSessions, refreshSession, sessionOf, startSession } from './sessions';
import { limitedSignIn, wrongCredentials } from './sign-in-limit';

const refreshRequest = z.object({ refresh_token: z.string() });

export const requireSession: MiddlewareHandler<Env> = async (c, next) => {
  const session = await sessionOf(c.var.services, bearerToken(c));
  if (!session) throw new Refusal('unauthorized', 'Sign in again');
  c.set('session', session);
  await next();
};

export function signInRoutes(services: Services): Routes {
  const routes = createRoutes();
  const attempt = limitedSignIn(services, 'sign-in');

  describe(routes, 'post', '/auth/login', {
    summary: 'Sign in',
    body: signInRequest,
    reply: tokens,
    needsToken: false,
  });
  routes.post('/auth/login', async (c) => {
    const given = await bodyOf(c, signInRequest);
    const password = await attempt(c, given.email, () => checkCredentials(services.database, given));
    const started = await startSession(services, password, given.deviceName);
    if (!started) throw wrongCredentials();
    return c.json(started);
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

export const sessionRoutes = createRoutes();

describe(sessionRoutes, 'post', '/auth/logout', { summary: 'End this session' });
sessionRoutes.post('/auth/logout', async (c) => {
  await endSession(c.var.services, c.var.session);
  return c.body(null, 204);
});

describe(sessionRoutes, 'get', '/sessions', { summary: 'List the signed-in phones', reply: signedInPhones });
sessionRoutes.get('/sessions', async (c) =>
  c.json({ items: await listSessions(c.var.services, c.var.session), nextCursor: null }),
);

describe(sessionRoutes, 'delete', '/sessions/{id}', { summary: 'Sign one phone out' });
sessionRoutes.delete('/sessions/:id', async (c) => {
  const hasEnded = await endSession(c.var.services, { ...c.var.session, id: idParam(c) });
  if (!hasEnded) throw new Refusal('not_found', 'That phone is already signed out');
  return c.body(null, 204);
});
