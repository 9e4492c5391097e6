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

const listStandings = async (host, file) => (await host.preview(file)).rows.map(({ standing }) => standing);
const OTHER_TRIP = 'Van,Bo,2026-12-10,2026-12-12,200';

test('a row with both days corrected that shares a night with its trip waits unticked', async () => {
  const host = await createHostWithImports(buildTripSheet(TRIP));
  const { rows } = await host.preview(buildTripSheet('Golf,Ann,2026-12-02,2026-12-06,350'));
  expect(rows).toMatchObject([{ standing: 'changed', ticked: false }]);
});

test('a renewal that overlaps the guest’s trip by hours is new', async () => {
  const host = await createHostWithImports(buildTripSheet('Golf,Ann,2026-12-01 10:00,2026-12-08 18:00,350'));
  const file = buildTripSheet('Golf,Ann,2026-12-08 10:00,2026-12-15 18:00,350');
  expect(await listStandings(host, file)).toEqual(['new']);
});

test('a guest’s second trip is new in a sheet that no longer lists the first', async () => {
  const longRental = 'Van,Bo,2026-11-01,2026-12-31,1000';
  const host = await createHostWithImports(buildTripSheet(longRental, TRIP));
  const file = buildTripSheet(longRental, 'Golf,Ann,2026-12-08,2026-12-12,350');
  expect(await listStandings(host, file)).toEqual(['imported', 'new']);
});

test('a row with the times of the guest’s cancelled trip from another sheet is new', async () => {
  const host = await createHostWithImports();
  const [golf] = (await host.list('/vehicles')).filter(({ name }) => name === 'Golf');
  const cancellation = csv('Guest,From,To,Price,Status', 'Ann,2026-12-01,2026-12-05,350,Cancelled');
  await host.import(cancellation, { rows: { 2: { vehicleId: golf.id } } });
  expect(await listStandings(host, buildTripSheet(TRIP))).toEqual(['new']);
});

test('an extended trip can be cancelled by its row', async () => {
  const buildSheet = (row) => csv('Car,Guest,From,To,Price,Status', row);
  const cancellation = buildSheet('Golf,Ann,2026-12-01,2026-12-07,380,Cancelled');
  const host = await createHostWithImports(buildSheet(`${TRIP},Paid`));
  await host.import(buildSheet('Golf,Ann,2026-12-01,2026-12-07,380,Paid'), TICK_FIRST_ROW);
  await host.import(cancellation, TICK_FIRST_ROW);
  await host.import(cancellation);
  expect(await host.list('/trips')).toMatchObject([{ grossAmount: '0.00' }]);
});

test('another guest’s row on the same days does not take an imported trip by coming first', async () => {
  const buildSheet = (...rows) => csv('Guest,From,To,Price', ...rows);
  const [annRow, boRow] = ['Ann,2026-12-01,2026-12-05,350', 'Bo,2026-12-01,2026-12-05,200'];
  const host = await createHostWithImports(buildSheet(annRow), buildSheet(boRow, annRow), buildSheet(boRow, annRow));
  expect((await host.finances()).total.income).toBe('550.00');
});

test('a purchase is new after a similar row was deleted from the sheet', async () => {
  const host = await createHostWithImports(buildExpenseSheet(FUEL, '2026-12-08,Golf,Fuel,Shell,41.00'));
  const file = buildExpenseSheet(FUEL, '2026-12-15,Golf,Fuel,Shell,52.00');
  expect(await listStandings(host, file)).toEqual(['imported', 'new']);
});

test('a later purchase is new in a sheet that has dropped its oldest rows', async () => {
  const host = await createHostWithImports(buildExpenseSheet(FUEL, WASH));
  const file = buildExpenseSheet(WASH, '2026-12-09,Golf,Fuel,Shell,60.00');
  expect(await listStandings(host, file)).toEqual(['imported', 'new']);
});

test('a purchase in a sheet with no car column is new beside an equal one of another car', async () => {
  const buildSheet = (...rows) => csv('Date,Item,Cost', ...rows);
  const host = await createHostWithImports(buildSheet('2026-12-01,Fuel,50.00'));
  const [car] = await host.list('/vehicles');
  await host.import(buildSheet('2026-12-05,Wash,10.00'), { rows: { 2: { vehicleId: car.id } } });
  const file = buildSheet('2026-12-01,Fuel,50.00', '2026-12-12,Wash,10.00');
  expect(await listStandings(host, file)).toEqual(['imported', 'new']);
});

test('a corrected amount is a match for an expense whose German category was stored as Other', async () => {
  const host = await createHostWithImports();
  await host.import(buildExpenseSheet(FUEL, '2026-12-05,Golf,Wartung,Huber,20.00'), {
    rows: { 3: { category: 'other' } },
  });
  const file = buildExpenseSheet(FUEL, '2026-12-05,Golf,Wartung,Huber,21.00');
  expect(await listStandings(host, file)).toEqual(['imported', 'match']);
});

test.each([
  ['overlaps a trip that left the sheet', 'Golf,,2026-12-02,2026-12-06,350', 'match'],
  ['follows a trip that left the sheet', 'Golf,,2026-12-05,2026-12-08,350', 'new'],
])('a row with no guest that %s is classified by that overlap', async (_, row, expected) => {
  const host = await createHostWithImports(buildTripSheet('Golf,,2026-12-01,2026-12-05,350', OTHER_TRIP));
  expect(await listStandings(host, buildTripSheet(row, OTHER_TRIP))).toEqual([expected, 'imported']);
});
