import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { SESSION_MS, type Tokens } from '@fleet/core/account/sign-in';
import * as field from '@fleet/core/records/fields';
import { instantOf } from '@fleet/core/time/zones';
import { jwtVerify, SignJWT } from 'jose';
import { inAccount } from '../db/scope';
import type { Services } from '../services';

export interface Session {
  accountId: string;
  id: string;
}

const ACCESS_SECONDS = 3600;

const digestOf = (token: string): string => createHash('sha256').update(token).digest('hex');
const keyOf = ({ settings }: Services): Uint8Array => Buffer.from(settings.TOKEN_SECRET);

export async function startSession(services: Services, accountId: string): Promise<Tokens> {
  const session = { accountId, id: randomUUID() };
  // The token names its account, so that it is looked up inside that account like everything else.
  const refreshToken = `${accountId}.${randomBytes(32).toString('base64url')}`;
  const createdAt = services.now();
  const expiresAt = instantOf(Date.parse(createdAt) + SESSION_MS);
  await inAccount(services.database, accountId, async ({ tx }) => {
    await tx.deleteFrom('sessions').where('accountId', '=', accountId).where('expiresAt', '<=', createdAt).execute();
    await tx
      .insertInto('sessions')
      .values({ ...session, refreshHash: digestOf(refreshToken), createdAt, expiresAt })
      .execute();
  });
  return tokensFor(services, session, refreshToken);
}

/** The refresh token stays the same, so a lost reply costs nothing. */
export async function refreshSession(services: Services, refreshToken: string): Promise<Tokens | undefined> {
  const accountId = field.id.safeParse(refreshToken.split('.')[0]).data;
  const session = accountId && (await liveSession(services, accountId, 'refreshHash', digestOf(refreshToken)));
  return session ? tokensFor(services, session, refreshToken) : undefined;
}

export async function sessionOf(services: Services, accessToken: string): Promise<Session | undefined> {
  const options = { algorithms: ['HS256'], currentDate: new Date(services.now()) };
  const claims = await jwtVerify<{ sub: string; sid: string }>(accessToken, keyOf(services), options).catch(
    () => undefined,
  );
  return claims && liveSession(services, claims.payload.sub, 'id', claims.payload.sid);
}

export async function endSession({ database }: Services, { accountId, id }: Session): Promise<void> {
  await inAccount(database, accountId, ({ tx }) =>
    tx.deleteFrom('sessions').where('accountId', '=', accountId).where('id', '=', id).execute(),
  );
}

function liveSession(
  { database, now }: Services,
  accountId: string,
  column: 'id' | 'refreshHash',
  value: string,
): Promise<Session | undefined> {
  return inAccount(database, accountId, ({ tx }) =>
    tx
      .selectFrom('sessions')
      .select(['accountId', 'id'])
      .where('accountId', '=', accountId)
      .where(column, '=', value)
      .where('expiresAt', '>', now())
      .executeTakeFirst(),
  );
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
