import { createHash, randomBytes } from 'node:crypto';
import { instantOf } from '@fleet/core/time/zones';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import type { RequestContext } from '../http/routes';
import type { Agent } from './agents';

const COOKIE = 'agent_session';
const SESSION_SECONDS = 12 * 3600;

const digestOf = (token = ''): string => createHash('sha256').update(token).digest('hex');

export async function startAgentSession(c: RequestContext, agentId: string): Promise<void> {
  const { database, now } = c.var.services;
  const token = randomBytes(32).toString('base64url');
  const expiresAt = instantOf(Date.parse(now()) + SESSION_SECONDS * 1000);
  await database.kysely.deleteFrom('agentSessions').where('expiresAt', '<=', now()).execute();
  await database.kysely
    .insertInto('agentSessions')
    .values({ tokenHash: digestOf(token), agentId, expiresAt })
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
    .where('tokenHash', '=', digestOf(getCookie(c, COOKIE)))
    .where('expiresAt', '>', now())
    .executeTakeFirst();
}

export async function endAgentSession(c: RequestContext): Promise<void> {
  const token = deleteCookie(c, COOKIE, { path: '/support' });
  await c.var.services.database.kysely.deleteFrom('agentSessions').where('tokenHash', '=', digestOf(token)).execute();
}
