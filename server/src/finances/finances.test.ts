import { sortBy } from '@fleet/core/collections';
import { totalsByCarAndMonth } from '@fleet/core/finances/totals';
import { fromDecimal } from '@fleet/core/money/cents';
import { emptyBooks, withChanges } from '@fleet/core/records/books';
import { changesOf } from '@fleet/core/records/changes-page';
import { ALL_TIME } from '@fleet/core/time/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyBooks, anyPeriod } from '../../../test/any-books';
import { testServer } from '../../../test/server';
import { inAccount } from '../db/scope';

const server = testServer();

const rowsOnPhone = (...given) => sortBy(totalsByCarAndMonth(...given), (row) => row.vehicleId ?? '');

async function rowsFromApi(host, { from, to }) {
  return (await host.finances(from, to)).rows.map((row) => ({
    ...row,
    income: fromDecimal(row.income),
    expenses: fromDecimal(row.expenses),
    net: fromDecimal(row.net),
  }));
}

test('invariant 3: the API gives the same rows as the phone works out', async () => {
  const agrees = fc.asyncProperty(
    anyBooks,
    fc.array(anyPeriod, { minLength: 4 }),
    async ({ books, account }, periods) => {
      const host = await server.hostWithBooks(books);
      for (const period of periods)
        expect(await rowsFromApi(host, period)).toEqual(rowsOnPhone(books, period, account.currency));
    },
  );
  await fc.assert(agrees, { numRuns: 20 });
});

test.each(['', 'from=2027-02-30&to=2027-03-01', 'from=2027-02-01&to=2027-01-01'])(
  'the period “%s” is refused',
  async (query) => {
    expect(await (await server.newHost()).send('GET', `/finances?${query}`)).toMatchObject({ status: 422 });
  },
);

test('the totals follow a change to any field that they depend on, and a deletion', async () => {
  const host = await server.newHost();
  const [white, grey] = [
    await host.post('/vehicles', { name: 'White' }),
    await host.post('/vehicles', { name: 'Grey' }),
  ];
  async function expectTotalsOfRecords() {
    const books = withChanges(emptyBooks, changesOf(await host.get('/changes')));
    expect(await rowsFromApi(host, ALL_TIME)).toEqual(rowsOnPhone(books, ALL_TIME, host.currency));
  }

  for (const [path, record, changes] of [
    [
      '/trips',
      { pickupAt: '2027-01-30T10:00Z', returnAt: '2027-02-03T10:00Z', grossAmount: '400' },
      { pickupAt: '2027-01-29T10:00Z', returnAt: '2027-02-05T10:00Z', grossAmount: '500', platformFee: '50' },
    ],
    [
      '/trips',
      { pickupAt: '2027-03-01T10:00Z', returnAt: '2027-03-03T10:00Z', grossAmount: '90' },
      { state: 'cancelled' },
    ],
    ['/adjustments', { date: '2027-01-05', amount: '20' }, { date: '2027-02-05', amount: '-5' }],
    [
      '/expenses',
      { category: 'fuel', amount: '40', startDate: '2027-01-05' },
      { endDate: '2027-02-05', startDate: '2027-01-20', amount: '45' },
    ],
  ]) {
    const { id } = await host.post(path, { vehicleId: white.id, ...record });
    for (const [field, value] of Object.entries({ vehicleId: grey.id, ...changes })) {
      await host.patch(`${path}/${id}`, { [field]: value });
      await expectTotalsOfRecords();
    }
    await host.delete(`${path}/${id}`);
  }
  expect((await host.finances()).rows).toEqual([]);
});

test('the totals follow a change that an operator makes in the database', async () => {
  const host = await server.newHost();
  await host.post('/expenses', { category: 'fuel', amount: '40', startDate: '2027-01-05' });
  await inAccount(server.services.database, host.id, ({ tx }) =>
    tx.updateTable('expenses').set({ amount: '50.00' }).execute(),
  );
  expect((await host.finances()).total.expenses).toBe('50.00');
});

test('an amount that exceeds 32 bits in cents is totalled exactly', async () => {
  const host = await server.newHost();
  await host.post('/expenses', { category: 'other', amount: '999999999.99', startDate: '2027-01-05' });
  expect((await host.finances()).total.expenses).toBe('999999999.99');
});
