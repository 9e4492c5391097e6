import { accounts } from '@fleet/core/account/account';
import { reviewItems } from '@fleet/core/mail/review-item';
import { type Change, put, remove } from '@fleet/core/records/books';
import { encodeRecord, kinds } from '@fleet/core/records/kinds';
import { sql } from 'kysely';
import { newForwardingAddress } from '../account/create-account';
import { createRoutes, describe, queryOf, reading, writing } from '../http/routes';
import { importEvents } from '../imports/events';
import { idParam, listOf, listQuery, pageOf, saveRecord } from '../records/routes';
import { findEncoded, findRecords, saveChanges } from '../records/store';
import type { Write } from '../records/write';

export const mailRoutes = createRoutes();

describe(mailRoutes, 'get', '/review', {
  summary: 'List the mail that waits under Needs review',
  query: listQuery,
  reply: listOf(reviewItems.record),
});
mailRoutes.get('/review', async (c) => {
  const { cursor, limit } = queryOf(c, listQuery);
  const filter = { dismissed: false, ...(cursor && { id: { after: cursor } }) };
  const rows = await reading(c, (scope) =>
    findEncoded(scope, 'reviewItems', filter, sql`order by id limit ${limit + 1}`),
  );
  return c.json(pageOf(rows, limit));
});

// Only mail makes these records, so a host can neither add nor delete one.
for (const kind of ['reviewItems', 'mailboxes'] as const) {
  const { path, noun, update, record } = kinds[kind];
  describe(mailRoutes, 'patch', `${path}/{id}`, { summary: `Change one ${noun}`, body: update, reply: record });
  mailRoutes.patch(`${path}/:id`, async (c) =>
    c.json(await saveRecord(c, { action: 'update', kind, id: idParam(c) }, { afterwards: foldTiedTrips })),
  );
}

/** A trip that has just got its reservation number takes in what is known of it, or ledger rows would count twice. */
async function foldTiedTrips(write: Write, changes: Change[]): Promise<void> {
  for (const { id } of changes.filter(({ kind }) => kind === 'trips')) {
    const [trip] = await findRecords(write, 'trips', { id });
    if (trip?.platformName && trip.externalRef)
      await importEvents(write, { platformName: trip.platformName, events: [], affected: [trip.externalRef] }, write);
  }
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
