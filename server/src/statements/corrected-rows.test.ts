import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { csv, uploader } from '../../../test/statements';

const createHost = uploader(testServer());
const buildTripSheet = (...rows) => csv('Car,Guest,From,To,Price', ...rows);
const buildExpenseSheet = (...rows) => csv('Date,Car,Category,Notes,Cost', ...rows);
const TRIP = 'Golf,Ann,2026-12-01,2026-12-05,350';
const WASH = '2026-12-05,Golf,Cleaning,Car wash,14.50';
const CORRECTED_WASH = '2026-12-05,Golf,Cleaning,Car wash,15.40';
const FUEL = '2026-12-01,Golf,Fuel,Shell,60.00';

async function createHostWithImports(...files) {
  const host = await createHost();
  for (const name of ['Golf', 'Van']) await host.post('/vehicles', { name });
  for (const file of files) await host.import(file);
  return host;
}

const TICK_FIRST_ROW = { rows: { 2: { ticked: true } } };
const tripCorrections = [
  ['price', 'Golf,Ann,2026-12-01,2026-12-05,380'],
  ['return', 'Golf,Ann,2026-12-01,2026-12-07,380'],
  ['pickup', 'Golf,Ann,2026-11-30,2026-12-05,380'],
];

test.each(tripCorrections)('a row with a corrected %s changes nothing by default', async (_, row) => {
  const host = await createHostWithImports(buildTripSheet(TRIP));
  expect((await host.preview(buildTripSheet(row))).rows).toMatchObject([
    { standing: 'changed', ticked: false, match: { amount: '350.00' } },
  ]);
});

test.each(tripCorrections)('a ticked row with a corrected %s updates its trip', async (_, row) => {
  const host = await createHostWithImports(buildTripSheet(TRIP));
  await host.import(buildTripSheet(row), TICK_FIRST_ROW);
  expect(await host.list('/trips')).toMatchObject([{ grossAmount: '380.00' }]);
});

test('an extended trip is unchanged by a repeated import', async () => {
  const file = buildTripSheet('Golf,Ann,2026-12-01,2026-12-07,380');
  const host = await createHostWithImports(buildTripSheet(TRIP));
  await host.import(file, TICK_FIRST_ROW);
  expect(await host.import(file)).toMatchObject({ created: 0, updated: 0, unchanged: 1 });
});

test.each([
  ['the guest’s next trip', 'Golf,Ann,2026-12-05,2026-12-07,100'],
  ['another guest’s trip from the same day', 'Golf,Bo,2026-12-01,2026-12-01,100'],
  ['the guest’s trip in a second car', 'Van,Ann,2026-12-01,2026-12-08,600'],
])('%s is new', async (_, row) => {
  const host = await createHostWithImports(buildTripSheet(TRIP));
  expect((await host.preview(buildTripSheet(row))).rows).toMatchObject([{ standing: 'new', ticked: true }]);
});

test('a deleted car is not added again when none of its rows is ticked', async () => {
  const host = await createHost();
  await host.import(buildTripSheet(TRIP));
  const [car] = await host.list('/vehicles');
  await host.delete(`/vehicles/${car.id}`);
  const report = await host.import(buildTripSheet(TRIP));
  expect(await host.list('/vehicles')).toEqual([]);
  expect(report.cars).toMatchObject([{ choice: 'unassigned' }]);
});

test.each([
  ['a corrected amount', 'match', [FUEL, CORRECTED_WASH]],
  ['a corrected date', 'match', [FUEL, '2026-12-15,Golf,Cleaning,Car wash,14.50']],
  ['a second amount beside the first', 'new', [WASH, CORRECTED_WASH]],
  ['a second amount in another sheet', 'new', [CORRECTED_WASH]],
  ['another car', 'new', [FUEL, '2026-12-05,Van,Cleaning,Car wash,15.40']],
  ['another category', 'new', [FUEL, '2026-12-05,Golf,Fuel,Car wash,15.40']],
])('an expense row with %s has the standing %s', async (_, standing, rows) => {
  const host = await createHostWithImports(buildExpenseSheet(FUEL, WASH));
  expect((await host.preview(buildExpenseSheet(...rows))).rows.at(-1)).toMatchObject({ standing });
});

test.each([
  ['a raised premium', ['2026-12-02,ACME INSURANCE,-84.00'], ['match']],
  ['a second premium', ['2026-12-01,GEICO,-84.00', '2026-12-02,ACME INSURANCE,-78.50'], ['new', 'match']],
  ['two raised premiums', ['2026-12-01,GEICO,-95.00', '2026-12-02,ACME INSURANCE,-84.00'], ['new', 'match']],
  ['a far larger premium', ['2026-12-02,GEICO,-125.00'], ['new']],
  ['another category’s cost', ['2026-12-02,SHELL,-84.00'], ['new']],
])('beside insurance that recurs at 78.50, a statement with %s is matched by amount', async (_, lines, expected) => {
  const host = await createHostWithImports();
  await host.post('/recurring-expenses', {
    category: 'insurance',
    amount: '78.50',
    startDate: '2026-10-01',
    every: 'month',
  });
  const { rows } = await host.preview(csv('Date,Description,Amount', ...lines));
  expect(rows.map(({ standing }) => standing)).toEqual(expected);
});
