import { type Credentials, SESSION_MS } from '@fleet/core/account/sign-in';
import { isRefusal, Refusal } from '@fleet/core/refusal';
import { type Instant, instantOf } from '@fleet/core/time/zones';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/device';
import type { Authenticator } from './authenticator';

export interface Session {
  accountId: string;
  accessToken: string;
  refreshToken: string;
  expiresAt: Instant;
}

/** `locked`: the keychain would not open, which is not the same as holding nothing. */
export type SessionState =
  | { status: 'opening' | 'locked' | 'signed-out' | 'expired'; session?: undefined }
  | { status: 'signed-in'; session: Session };

export interface Sessions {
  store: StoreApi<SessionState>;
  /** Reads the keychain if that is still to do, and ends a session whose time is up. */
  resume(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  signOut(): Promise<void>;
  /** Runs `work` with the account's access token, and once more with a fresh one after a 401. */
  withToken<Result>(accountId: string, work: (accessToken: string) => Promise<Result>): Promise<Result>;
}

export function createSessions(
  { keychain, now }: Pick<Device, 'keychain' | 'now'>,
  authenticator: Authenticator,
): Sessions {
  const store = createStore<SessionState>(() => ({ status: 'opening' }));
  const become = (state: SessionState): void => store.setState(state, true);
  const isCurrent = (session: Session): boolean => store.getState().session?.refreshToken === session.refreshToken;
  /** By the token that was refused, so that many 401s at once cause one refresh. */
  const refreshes = new WeakMap<Session, Promise<Session>>();

  async function end(status: 'signed-out' | 'expired'): Promise<void> {
    become({ status });
    await keychain.clear();
  }

  async function refresh(stale: Session): Promise<Session> {
    try {
      const session = { ...stale, accessToken: (await authenticator.refresh(stale.refreshToken)).access_token };
      if (isCurrent(stale)) {
        become({ status: 'signed-in', session });
        // A locked keychain keeps the old access token, which only costs another refresh.
        await keychain.write(JSON.stringify(session)).catch(() => {});
      }
      return session;
    } catch (error) {
      refreshes.delete(stale);
      if (isRefusal(error, 'unauthorized') && isCurrent(stale)) await end('expired');
      throw error;
    }
  }

  async function using<Result>(session: Session, work: (accessToken: string) => Promise<Result>): Promise<Result> {
    try {
      return await work(session.accessToken);
    } catch (error) {
      if (!isRefusal(error, 'unauthorized')) throw error;
      const refreshing = refreshes.get(session) ?? refresh(session);
      refreshes.set(session, refreshing);
      return work((await refreshing).accessToken);
    }
  }

  return {
    store,
    async resume() {
      let { status, session } = store.getState();
      if (status === 'opening' || status === 'locked') {
        const secret = await keychain.read().catch(() => undefined);
        if (!secret) return become({ status: secret === undefined ? 'locked' : 'signed-out' });
        session = JSON.parse(secret);
      }
      if (session && session.expiresAt <= now()) await end('expired');
      else if (session && status !== 'signed-in') become({ status: 'signed-in', session });
    },
    async signIn(credentials) {
      const tokens = await authenticator.signIn(credentials);
      const session = {
        accountId: tokens.account_id,
        accessToken: tokens.access_token,
        refreshToken: tokens.refresh_token,
        expiresAt: instantOf(Date.parse(now()) + SESSION_MS),
      };
      await keychain.write(JSON.stringify(session));
      become({ status: 'signed-in', session });
    },
    async signOut() {
      const { session } = store.getState();
      // Signing out works offline too: the phone forgets the tokens, and the server's side lapses.
      if (session) using(session, authenticator.signOut).catch(() => {});
      await end('signed-out');
    },
    async withToken(accountId, work) {
      const { session } = store.getState();
      if (session?.accountId !== accountId) throw new Refusal('unauthorized', 'Sign in again');
      return using(session, work);
    },
  };
}
