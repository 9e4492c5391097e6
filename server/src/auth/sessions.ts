import { randomUUID } from 'node:crypto';
import { SESSION_MS, type SignedInPhone, type Tokens } from '@fleet/core/account/sign-in';
import * as field from '@fleet/core/records/fields';
import { instantOf } from '@fleet/core/time/zones';
import { jwtVerify, SignJWT } from 'jose';
import { sql } from 'kysely';
import { inAccount } from '../db/scope';
import type { Services } from '../services';
import type { StoredPassword } from './passwords';
import { randomToken, tokenHash } from './tokens';

export interface Session {
  accountId: string;
  id: string;
}

const ACCESS_SECONDS = 3600;

const keyOf = ({ settings }: Services): Uint8Array => Buffer.from(settings.TOKEN_SECRET);

/** Resolves to nothing if the password has changed since it was checked. */
export function startSession(
  services: Services,
  { accountId, hash }: StoredPassword,
  deviceName: string,
): Promise<Tokens | undefined> {
  const session = { accountId, id: randomUUID() };
  // The token names its account, so that it is looked up inside that account like everything else.
  const refreshToken = `${accountId}.${randomToken()}`;
  const createdAt = services.now();
  const times = { createdAt, lastSeenAt: createdAt, expiresAt: instantOf(Date.parse(createdAt) + SESSION_MS) };
  return inAccount(services.database, accountId, async ({ tx }) => {
    const password = tx.selectFrom('passwords').select('hash').where('accountId', '=', accountId).forShare();
    if ((await password.executeTakeFirst())?.hash !== hash) return undefined;
    await tx.deleteFrom('sessions').where('accountId', '=', accountId).where('expiresAt', '<=', createdAt).execute();
    await tx
      .insertInto('sessions')
      .values({ ...session, ...times, deviceName, refreshHash: tokenHash(refreshToken) })
      .execute();
    return tokensFor(services, session, refreshToken);
  });
}

/** The refresh token stays the same, so a lost reply costs nothing. */
export async function refreshSession(services: Services, refreshToken: string): Promise<Tokens | undefined> {
  const accountId = field.id.safeParse(refreshToken.split('.')[0]).data;
  if (!accountId) return undefined;
  const now = services.now();
  const session = await inAccount(services.database, accountId, ({ tx }) =>
    tx
      .updateTable('sessions')
      .set({ lastSeenAt: now })
      .where('accountId', '=', accountId)
      .where('refreshHash', '=', tokenHash(refreshToken))
      .where('expiresAt', '>', now)
      .returning(['accountId', 'id'])
      .executeTakeFirst(),
  );
  return session && tokensFor(services, session, refreshToken);
}

export async function listSessions({ database, now }: Services, { accountId, id }: Session): Promise<SignedInPhone[]> {
  const sessions = await inAccount(database, accountId, ({ tx }) =>
    tx
      .selectFrom('sessions')
      .select(['id', 'deviceName', 'createdAt', 'lastSeenAt'])
      .where('accountId', '=', accountId)
      .where('expiresAt', '>', now())
      .orderBy('lastSeenAt', 'desc')
      .execute(),
  );
  return sessions.map((session) => ({ ...session, current: session.id === id }));
}

export async function sessionOf(services: Services, accessToken: string): Promise<Session | undefined> {
  const options = { algorithms: ['HS256'], currentDate: new Date(services.now()) };
  const claims = await jwtVerify<{ sub: string; sid: string }>(accessToken, keyOf(services), options).catch(
    () => undefined,
  );
  return claims && liveSession(services, claims.payload.sub, claims.payload.sid);
}

/** Resolves to whether there was such a session. */
export async function endSession({ database }: Services, { accountId, id }: Session): Promise<boolean> {
  const { numDeletedRows } = await inAccount(database, accountId, ({ tx }) =>
    tx.deleteFrom('sessions').where('accountId', '=', accountId).where('id', '=', id).executeTakeFirstOrThrow(),
  );
  return numDeletedRows > 0;
}

async function liveSession({ database, now }: Services, accountId: string, id: string): Promise<Session | undefined> {
  const query = sql<{ isLive: boolean }>`select is_live_session(${accountId}, ${id}, ${now()}) as is_live`;
  return (await query.execute(database.kysely)).rows[0]?.isLive ? { accountId, id } : undefined;
}

async function tokensFor(services: Services, session: Session, refreshToken: string): Promise<Tokens> {
  const accessToken = await new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.accountId)
    .setExpirationTime(new Date(Date.parse(services.now()) + ACCESS_SECONDS * 1000))
    .sign(keyOf(services));
  return {
    access_token: accessToken,
    refresh_token: refreshToken,
    expires_in: ACCESS_SECONDS,
    account_id: session.accountId,
  };
}
