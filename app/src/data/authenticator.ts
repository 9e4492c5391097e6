import { type Credentials, type Tokens, tokens } from '@fleet/core/account/sign-in';
import type { Send } from './http';

/** Whoever vouches for a host. Each call rejects with an `unauthorized` refusal when the answer is no. */
export interface Authenticator {
  signIn(credentials: Credentials): Promise<Tokens>;
  refresh(refreshToken: string): Promise<Tokens>;
  signOut(accessToken: string): Promise<void>;
}

export const bearer = (token: string): Record<string, string> => ({ Authorization: `Bearer ${token}` });

export function serverAuthenticator(send: Send, deviceName: string): Authenticator {
  const askForTokens = async (path: string, json: object): Promise<Tokens> =>
    tokens.parse((await send({ method: 'POST', path, json })).json);
  return {
    signIn: (credentials) => askForTokens('/auth/login', { ...credentials, deviceName }),
    refresh: (refreshToken) => askForTokens('/auth/refresh', { refresh_token: refreshToken }),
    async signOut(accessToken) {
      await send({ method: 'POST', path: '/auth/logout', headers: bearer(accessToken) });
    },
  };
}
