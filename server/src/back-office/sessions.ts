import { instantOf } from '@fleet/core/time/zones';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { randomToken, tokenHash } from '../auth/tokens';
import type { RequestContext } from '../http/routes';
import type { Agent } from './agents';

const COOKIE = 'agent_session';
const SESSION_SECONDS = 12 * 3600;

export async function startAgentSession(c: RequestContext, agentId: string): Promise<void> {
  const { database, now } = c.var.services;
  const token = randomToken();
  const expiresAt = instantOf(Date.parse(now()) + SESSION_SECONDS * 1000);
  await database.kysely.deleteFrom('agentSessions').where('expiresAt', '<=', now()).execute();
  await database.kysely
    .insertInto('agentSessions')
    .values({ tokenHash: tokenHash(token), agentId, expiresAt })
    .execute();
  // Behind a proxy, only the browser knows whether the page came over TLS.
  const secure = !c.req.header('Origin')?.startsWith('http://');
  setCookie(c, COOKIE, token, {
    path: '/support',
    httpOnly: true,
    sameSite: 'Strict',
    secure,
    maxAge: SESSION_SECONDS,
  });
}

export function signedInAgent(c: RequestContext): Promise<Agent | undefined> {
  const { database, now } = c.var.services;
  return database.kysely
    .selectFrom('agentSessions')
    .innerJoin('agents', 'agents.id', 'agentId')
    .select(['id', 'email', 'name'])
    .where('tokenHash', '=', tokenHash(getCookie(c, COOKIE)))
    .where('expiresAt', '>', now())
    .executeTakeFirst();
}

export async function endAgentSession(c: RequestContext): Promise<void> {
  const token = deleteCookie(c, COOKIE, { path: '/support' });
  await c.var.services.database.kysely.deleteFrom('agentSessions').where('tokenHash', '=', tokenHash(token)).execute();
}
