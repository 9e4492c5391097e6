import { accounts } from '@fleet/core/account/account';
import type { Edit } from '@fleet/core/edits/edit';
import { put, remove } from '@fleet/core/records/books';
import { encodeRecord } from '@fleet/core/records/kinds';
import { newForwardingAddress } from '../account/create-account';
import { createRoutes, describe, writing } from '../http/routes';
import { foldAgain } from '../imports/events';
import { listRoute, updateRoute } from '../records/routes';
import { findRecords, saveChanges } from '../records/store';
import type { Write } from '../records/write';

export const mailRoutes = createRoutes();

// Only the server makes these records, so a host can neither add nor delete one.
mailRoutes.route('/', listRoute('reviewItems', 'List what waits under Needs review', { dismissed: false }));
mailRoutes.route('/', updateRoute('reviewItems', { afterwards: foldTiedTrip }));
mailRoutes.route('/', updateRoute('mailboxes'));

/** A trip that has just got its reservation number takes in what is known of it, or ledger rows would count twice. */
async function foldTiedTrip(write: Write, { fields }: Edit): Promise<void> {
  if (typeof fields?.tripId !== 'string') return;
  const [trip] = await findRecords(write, 'trips', { id: fields.tripId });
  if (trip?.platformName && trip.externalRef) await foldAgain(write, trip.platformName, [trip.externalRef]);
}

describe(mailRoutes, 'post', '/account/forwarding-address', {
  summary: 'Replace the forwarding address. The old one closes at once',
  reply: accounts.record,
});
mailRoutes.post('/account/forwarding-address', async (c) => {
  const account = await writing(c, async (write) => {
    const changed = { ...write.account, forwardingAddress: newForwardingAddress(c.var.services) };
    await saveChanges(write, [put('accounts', changed), remove('mailboxes', write.accountId)]);
    return encodeRecord('accounts', changed);
  });
  return c.json(account);
});
