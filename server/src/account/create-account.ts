import { randomBytes, randomUUID } from 'node:crypto';
import { type Account, accounts, usualDistanceUnit } from '@fleet/core/account/account';
import { newPassword } from '@fleet/core/account/sign-in';
import { put } from '@fleet/core/records/books';
import { Refusal, validOrRefused } from '@fleet/core/refusal';
import type { DatabaseError } from 'pg';
import { setPassword } from '../auth/passwords';
import { inAccount } from '../db/scope';
import { saveChanges } from '../records/store';
import { logWrite } from '../records/write';
import type { Services } from '../services';

const newAccount = accounts.record
  .pick({ email: true, currency: true, timezone: true })
  .extend({ password: newPassword, unit: accounts.record.shape.distanceUnit.optional() });

export interface NewAccount {
  email: string;
  password: string;
  currency: string;
  timezone: string;
  unit?: string;
}

export function newForwardingAddress({ settings }: Services): string {
  return `in-${randomBytes(10).toString('hex')}@${settings.MAIL_DOMAIN}`;
}

export async function createAccount(services: Services, details: NewAccount): Promise<Account> {
  const { password, unit, ...given } = validOrRefused(newAccount.safeParse(details));
  if (!Intl.supportedValuesOf('currency').includes(given.currency)) {
    throw new Refusal('invalid', `${given.currency} is not a currency code`);
  }
  const account = accounts.record.parse({
    ...given,
    id: randomUUID(),
    distanceUnit: unit ?? usualDistanceUnit(given.currency),
    forwardingAddress: newForwardingAddress(services),
    createdAt: services.now(),
  });

  await inAccount(services.database, account.id, async (scope) => {
    const write = { ...scope, account, now: account.createdAt, version: 1 };
    await saveChanges(write, [put('accounts', account)]);
    await logWrite(write);
    await setPassword(scope, password);
  }).catch((error: DatabaseError) => {
    throw error.constraint === 'accounts_email_key'
      ? new Refusal('already_exists', `${account.email} already has an account`)
      : error;
  });
  return account;
}
