import { credentials, newPassword } from '@fleet/core/account/sign-in';
import { Refusal, validOrRefused } from '@fleet/core/refusal';
import type { Services } from '../services';
import { inAccountOfEmail, setPassword } from './passwords';

const newCredentials = credentials.extend({ password: newPassword });

/** How an operator lets a host back in, on a server that sends no mail. */
export async function setPasswordOfEmail({ database }: Services, email: string, password: string): Promise<void> {
  const given = validOrRefused(newCredentials.safeParse({ email, password }));
  await inAccountOfEmail(database, given.email, (scope, exists) => {
    if (!exists) throw new Refusal('not_found', `${given.email} has no account`);
    return setPassword(scope, given.password);
  });
}
