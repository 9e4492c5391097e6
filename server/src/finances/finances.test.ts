import { sortBy } from '@fleet/core/collections';
import { totalsByCarAndMonth } from '@fleet/core/finances/totals';
import { fromDecimal } from '@fleet/core/money/cents';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyBooks, anyPeriod } from '../../../test/any-books';
import { testServer } from '../../../test/server';
import { inAccount } from '../db/scope';

const server = testServer();

test('invariant 3: the API gives the same rows as the phone works out', async () => {
  const agrees = fc.asyncProperty(
    anyBooks,
    fc.array(anyPeriod, { minLength: 4 }),
    async ({ books, account }, periods) => {
      const host = await server.hostWithBooks(books);
      for (const period of periods) {
        const { rows } = await host.finances(period.from, period.to);
        const inCents = rows.map((row) => ({
          ...row,
          income: fromDecimal(row.income),
          expenses: fromDecimal(row.expenses),
          net: fromDecimal(row.net),
        }));
        expect(inCents).toEqual(
          sortBy(totalsByCarAndMonth(books, period, account.currency), (row) => row.vehicleId ?? ''),
        );
      }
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

test('the totals follow a record that moves to another car, changes and goes', async () => {
  const host = await server.newHost();
  const [white, grey] = [
    await host.post('/vehicles', { name: 'White' }),
    await host.post('/vehicles', { name: 'Grey' }),
  ];
  const fuel = { vehicleId: white.id, category: 'fuel', amount: '40.00', startDate: '2027-01-05' };
  const path = `/expenses/${(await host.post('/expenses', fuel)).id}`;
  for (const change of [{ vehicleId: grey.id }, { amount: '45.00' }, { vehicleId: null }]) {
    const { vehicleId, amount } = await host.patch(path, change);
    expect((await host.finances()).rows).toMatchObject([{ vehicleId, expenses: amount }]);
  }

  await inAccount(server.services.database, host.id, ({ tx }) =>
    tx.updateTable('expenses').set({ amount: '50.00' }).execute(),
  );
  expect((await host.finances()).total.expenses).toBe('50.00');
  await host.delete(path);
  expect((await host.finances()).rows).toEqual([]);
});
