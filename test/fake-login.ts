import { Refusal } from '@fleet/core/refusal';
import { NoAnswer } from '../app/src/data/http';

/** An `Authenticator` for one account, which counts its refreshes and can be cut off or revoked. */
export function fakeLogin({ email, password }) {
  const login = {
    reachable: true,
    revoked: false,
    refreshes: 0,
    signIn: (given) => answer(given.email === email && given.password === password),
    refresh() {
      login.refreshes += 1;
      return answer(!login.revoked);
    },
    async signOut() {
      await answer(true);
      login.revoked = true;
    },
  };

  async function answer(isAllowed) {
    if (!login.reachable) throw new NoAnswer('network');
    if (!isAllowed) throw new Refusal('unauthorized', 'Wrong email or password');
    return {
      access_token: `access-${login.refreshes}`,
      refresh_token: 'refresh',
      expires_in: 3600,
      account_id: 'account',
    };
  }
  return login;
}
