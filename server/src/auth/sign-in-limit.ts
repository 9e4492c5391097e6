import { Refusal } from '@fleet/core/refusal';
import type { RequestContext } from '../http/routes';
import { clientAddress, tryLimit } from '../http/try-limit';
import type { Services } from '../services';

/** Resolves to what `check` finds for the right password, and refuses otherwise. */
export type SignInAttempt = <Found>(
  c: RequestContext,
  email: string,
  check: () => Promise<Found | undefined>,
) => Promise<Found>;

export const wrongCredentials = (): Refusal => new Refusal('unauthorized', 'Wrong email or password');

/** Allows ten failures in 15 minutes for one email from one address. */
export function limitedSignIn(services: Services, name: string): SignInAttempt {
  const failures = tryLimit(services, name, 10, 15);
  return async (c, email, check) => {
    const subject = `${email} ${clientAddress(c)}`;
    await failures.check(c, subject);
    const found = await check();
    if (!found) {
      await failures.spend(c, subject);
      throw wrongCredentials();
    }
    // Guesses sent together all pass the first check.
    await failures.check(c, subject);
    return found;
  };
}
