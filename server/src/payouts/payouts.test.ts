import { sortBy, sumOf } from '@fleet/core/collections';
import { fromDecimal, toDecimal } from '@fleet/core/money/cents';
import { settlementsOf } from '@fleet/core/payouts/settlements';
import { emptyBooks, withChanges } from '@fleet/core/records/books';
import { changesOf } from '@fleet/core/records/changes-page';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMail } from '../../../dev/demo/mail';
import { inventPayoutMail } from '../../../dev/invented/mail';
import { expectedMails, hostWithMail, sampleMail } from '../../../test/sample-mail';
import { sample, testServer } from '../../../test/server';
import { writeAccount } from '../records/write';

const server = testServer();
const LEDGER = 'earnings_export_20270107.csv';
const [OLDER, NEWER] = ['20261220', '20270107'].map((day) => `trip_earnings_export_${day}.csv`);
const expected = JSON.parse(sample('turo/expected.json'))[LEDGER];
const text = sample(`turo/${LEDGER}`).toString();

test('the ledger alone gives its payouts, and income for the cars it names', async () => {
  const host = await hostWithMail(server);
  const preview = await host.upload(LEDGER, text, '&dryRun=true');
  expect(preview).toMatchObject({
    created: expected.rows,
    total: expected.totalEarnings,
    paidOut: expected.totalPayments,
  });
  expect(await host.list('/payouts')).toEqual([]);
  expect(await host.upload(LEDGER)).toEqual(preview);
  expect(await host.upload('copy.csv', text)).toMatchObject({ created: 0, unchanged: expected.rows });

  expect(sortBy(await host.list('/payouts'), ({ date }) => date, 'descending')).toMatchObject(expected.payments);
  const { rows, total } = await host.finances();
  const mazda = (await host.list('/vehicles')).find(({ make }) => make === 'Mazda');
  expect(total.income).toBe(expected.totalEarnings);
  expect(sumOf(rows, ({ vehicleId, income }) => (vehicleId === mazda.id ? fromDecimal(income) : 0))).toBe(1343_87);
});

test('a car that the host adds after the ledger takes its rows', async () => {
  const host = await server.newHost();
  await host.upload(LEDGER);
  const { listingId } = JSON.parse(sample('account.json')).vehicles.find(({ make }) => make === 'Mazda');
  await host.post('/vehicles', { name: 'Red', platformVehicleRef: listingId });
  expect(sumOf((await host.finances()).rows, ({ vehicleId, income }) => (vehicleId ? fromDecimal(income) : 0))).toBe(
    1343_87,
  );
});

test('with the trips, only the ledger’s other rows add income, and every payout adds up', async () => {
  const host = await hostWithMail(server, { cars: [] });
  await host.mail(inventPayoutMail(712_07, '2027-01-06T19:00:00Z'));
  for (const file of [LEDGER, NEWER]) await host.upload(file);
  expect((await host.finances()).total.income).toBe(toDecimal(7716_03 - 128_14));
  const settlements = settlementsOf(withChanges(emptyBooks, changesOf(await host.get('/changes'))));
  expect(settlements.map(({ payout, explained }) => ({ date: payout.date, amount: toDecimal(explained) }))).toEqual(
    expected.payments,
  );
});

test('a payout mail marks earlier trips paid, unless the host says otherwise, and is no income', async () => {
  const host = await hostWithMail(server, { cars: [] });
  await host.upload(NEWER, undefined, '&paidBefore=2026-12-25');
  await host.mail(14);
  const anselm = await host.trip('90020417');
  expect([anselm, await host.trip('90025902')]).toMatchObject([{ paidOn: '2027-01-05' }, { payoutState: 'pending' }]);
  expect((await host.finances()).total.income).toBe('7716.03');
  await host.patch(`/trips/${anselm.id}`, { payoutState: 'pending' });
  await host.upload(LEDGER);
  expect(await host.trip('90020417')).toMatchObject({ payoutState: 'pending', paidOn: null });
});

test.each([
  ['another currency', text.replace('US$167.58', 'CA$167.58'), /Row 2.*not in USD/],
  ['an impossible date', text.replace('2027-01-05', '2027-02-30'), /Row 3: Date/],
  ['its end cut off', text.slice(0, -8), /Row 50.*cut off/],
])('a ledger with %s saves nothing', async (_, bytes, message) => {
  const host = await server.newHost();
  await expect(host.upload(LEDGER, bytes)).rejects.toThrow(message);
  expect(await host.list('/payouts')).toEqual([]);
});

async function booksAfter(deliveries) {
  const host = await server.newHost();
  for (const each of deliveries) {
    if (typeof each === 'string') await host.upload(each);
    else await writeAccount(server.services, host.id, (write) => addMail(write, sampleMail(each)));
  }
  const lists = await Promise.all(
    ['/vehicles', '/guests', '/trips', '/adjustments', '/payouts', '/review'].map(host.list),
  );
  const names = new Map(
    lists.flat().map((record) => [record.id, record.vin ?? record.platformRef ?? record.externalRef]),
  );
  const comparable = ({ id, accountId, createdAt, updatedAt, vehicleId, guestId, tripId, ...fields }) =>
    JSON.stringify([[vehicleId, guestId, tripId].map((target) => names.get(target)), fields]);
  return lists.map((records) => records.map(comparable).sort());
}

test('the mails, both trip exports and the ledger give the same books in any order, and repeated', async () => {
  server.setNow('2027-01-09T19:00:00Z');
  const everything = [...expectedMails.map((_, at) => at + 1), OLDER, NEWER, LEDGER];
  const inOrder = await booksAfter(everything);
  const anyOrder = fc
    .subarray(everything, { maxLength: 6 })
    .chain((again) => fc.shuffledSubarray([...everything, ...again], { minLength: everything.length + again.length }));
  await fc.assert(
    fc.asyncProperty(anyOrder, async (deliveries) => {
      expect(await booksAfter(deliveries)).toEqual(inOrder);
    }),
    { numRuns: 5, examples: [[everything.toReversed()]], endOnFailure: true },
  );
}, 120_000);
