import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { csv, uploader } from '../../../test/statements';

const createHost = uploader(testServer());
const buildTripSheet = (...rows) => csv('Car,Guest,From,To,Price', ...rows);
const buildExpenseSheet = (...rows) => csv('Date,Car,Category,Notes,Cost', ...rows);
const getTotals = async (host) => (await host.finances()).total;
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

const tripCorrections = [
  ['price', 'Golf,Ann,2026-12-01,2026-12-05,380'],
  ['return', 'Golf,Ann,2026-12-01,2026-12-07,380'],
  ['pickup and return', 'Golf,Ann,2026-12-02,2026-12-07,380'],
];

test.each(tripCorrections)('a row with a corrected %s updates its trip', async (_, row) => {
  const host = await createHostWithImports(buildTripSheet(TRIP), buildTripSheet(row));
  expect(await host.list('/trips')).toMatchObject([{ grossAmount: '380.00' }]);
});

test('an extended trip is unchanged by a repeated import', async () => {
  const file = buildTripSheet('Golf,Ann,2026-12-01,2026-12-07,380');
  const host = await createHostWithImports(buildTripSheet(TRIP), file);
  expect(await host.import(file)).toMatchObject({ created: 0, updated: 0, unchanged: 1 });
});

test.each(tripCorrections)('the older sheet does not undo a corrected %s', async (_, row) => {
  const host = await createHostWithImports(buildTripSheet(TRIP), buildTripSheet(row), buildTripSheet(TRIP));
  expect((await getTotals(host)).income).toBe('380.00');
});

test('an unchanged row does not undo an edit made in the app', async () => {
  const host = await createHostWithImports(buildTripSheet(TRIP));
  const [trip] = await host.list('/trips');
  await host.patch(`/trips/${trip.id}`, { grossAmount: '400' });
  expect((await host.preview(buildTripSheet(TRIP))).rows).toMatchObject([{ standing: 'changed', ticked: false }]);
});

test('another guest’s row for the same times does not update a trip by default', async () => {
  const host = await createHostWithImports(buildTripSheet(TRIP), buildTripSheet('Golf,Bo,2026-12-01,2026-12-05,90'));
  expect((await getTotals(host)).income).toBe('350.00');
});

test('a trip that is split into two rows counts each row once', async () => {
  const file = buildTripSheet('Golf,Ann,2026-12-01,2026-12-03,200', 'Golf,Ann,2026-12-03,2026-12-05,160');
  const host = await createHostWithImports(buildTripSheet(TRIP), file, file);
  expect((await getTotals(host)).income).toBe('360.00');
});

test.each([
  ['the guest’s next trip', 'new', 'Golf,Ann,2026-12-05,2026-12-07,100'],
  ['another guest’s trip from the same day', 'match', 'Golf,Bo,2026-12-01,2026-12-07,100'],
  ['the same trip in another car', 'match', 'Van,Ann,2026-12-01,2026-12-05,350'],
])('%s has the standing %s', async (_, standing, row) => {
  const host = await createHostWithImports(buildTripSheet(TRIP));
  expect((await host.preview(buildTripSheet(row))).rows).toMatchObject([{ standing }]);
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

test('a row with a corrected amount updates its expense', async () => {
  const file = buildExpenseSheet(CORRECTED_WASH);
  const host = await createHostWithImports(buildExpenseSheet(WASH), file, file);
  expect(await host.list('/expenses')).toMatchObject([{ amount: '15.40' }]);
});

test('the older sheet does not undo a corrected amount', async () => {
  const host = await createHostWithImports(...[WASH, CORRECTED_WASH, WASH].map((row) => buildExpenseSheet(row)));
  expect((await getTotals(host)).expenses).toBe('15.40');
});

test.each([
  ['a second amount beside the first', 'new', [WASH, CORRECTED_WASH]],
  ['another car’s amount', 'new', ['2026-12-05,Van,Cleaning,Car wash,15.40']],
  ['the same cost in the next month’s sheet', 'new', ['2027-01-05,Golf,Cleaning,Car wash,14.50']],
  ['a corrected date', 'match', [FUEL, '2026-12-15,Golf,Cleaning,Car wash,14.50']],
])('an expense row with %s has the standing %s', async (_, standing, rows) => {
  const host = await createHostWithImports(buildExpenseSheet(FUEL, WASH));
  expect((await host.preview(buildExpenseSheet(...rows))).rows.at(-1)).toMatchObject({ standing });
});

test.each([
  ['golf.csv', '130.00'],
  ['van.csv', '250.00'],
])('after golf.csv with no car column, another amount in %s gives a total of %s', async (name, expectedTotal) => {
  const host = await createHostWithImports();
  await host.import(csv('Date,Item,Cost', '2026-12-01,Insurance,120'), {}, 'name=golf.csv');
  await host.import(csv('Date,Item,Cost', '2026-12-01,Insurance,130'), {}, `name=${name}`);
  expect((await getTotals(host)).expenses).toBe(expectedTotal);
});

test.each([
  ['a raised premium', ['2026-12-02,ACME INSURANCE,-84.00'], ['match']],
  ['a second premium', ['2026-12-01,GEICO,-84.00', '2026-12-02,ACME INSURANCE,-78.50'], ['new', 'match']],
  ['two raised premiums', ['2026-12-01,GEICO,-99.00', '2026-12-02,ACME INSURANCE,-84.00'], ['new', 'match']],
  ['a far larger premium', ['2026-12-02,GEICO,-900.00'], ['new']],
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
