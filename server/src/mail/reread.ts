import { Refusal } from '@fleet/core/refusal';
import { allAccounts } from '../account/all-accounts';
import { readAccount, type Scope } from '../db/scope';
import { findRecords } from '../records/store';
import { writeAccount } from '../records/write';
import type { Services } from '../services';
import { applyMail, readMail } from './deliver';

/** Reads stored mail again with today's readers: every account's, or that of the one with this email. */
export async function rereadMail(services: Services, email?: string): Promise<{ read: number; waiting: number }> {
  const { database } = services;
  const everyAccount = await allAccounts(database);
  const accounts = everyAccount.filter((account) => !email || account.email === email.trim().toLowerCase());
  if (email && accounts.length === 0) throw new Refusal('not_found', `${email} has no account`);

  const counts = { read: 0, waiting: 0 };
  for (const account of accounts) {
    const mailsIn = ({ tx }: Scope) => tx.selectFrom('mails').where('accountId', '=', account.id);
    const mails = await readAccount(database, account.id, (scope) =>
      mailsIn(scope).select(['id', 'receivedAt']).orderBy('receivedAt').execute(),
    );
    // One at a time, so that neither the memory nor the account's lock is held for long.
    for (const { id, receivedAt } of mails) {
      const { raw } = await readAccount(database, account.id, (scope) =>
        mailsIn(scope).select('raw').where('id', '=', id).executeTakeFirstOrThrow(),
      );
      const mail = await readMail(raw, account);
      await writeAccount(services, account.id, (write) => applyMail(write, mail, receivedAt));
    }
    const waiting = await readAccount(database, account.id, (scope) =>
      findRecords(scope, 'reviewItems', { dismissed: false }),
    );
    counts.read += mails.length;
    counts.waiting += waiting.length;
  }
  return counts;
}
