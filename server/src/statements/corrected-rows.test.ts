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

test.each([
  ['overlaps its trip', 'Golf,Ann,2026-12-02,2026-12-06,350', 'changed'],
  ['lies apart from its trip', 'Golf,Ann,2026-12-06,2026-12-09,350', 'match'],
])('a row with both days corrected that %s waits unticked', async (_, row, standing) => {
  const host = await createHostWithImports(buildTripSheet(TRIP, OTHER_TRIP));
  expect((await host.preview(buildTripSheet(row, OTHER_TRIP))).rows[0]).toMatchObject({ standing, ticked: false });
});

test.each([
  ['beside the earlier trip', [TRIP, OTHER_TRIP]],
  ['in a sheet that has dropped its oldest rows', [OTHER_TRIP]],
])('a guest’s second trip %s is new', async (_, rows) => {
  const host = await createHostWithImports(buildTripSheet(TRIP, OTHER_TRIP));
  const standings = await listStandings(host, buildTripSheet(...rows, 'Golf,Ann,2026-12-20,2026-12-24,350'));
  expect(standings.at(-1)).toBe('new');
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

test.each([
  ['its day and amount', [FUEL, '2026-12-06,Golf,Cleaning,Car wash,15.40'], ['imported', 'match']],
  ['the last day, to an earlier one', [FUEL, '2026-12-04,Golf,Cleaning,Car wash,14.50'], ['imported', 'match']],
  ['the first day, to a later one', ['2026-12-02,Golf,Fuel,Shell,60.00', WASH], ['match', 'imported']],
])('an expense row with a correction of %s is a match', async (_, rows, expected) => {
  const host = await createHostWithImports(buildExpenseSheet(FUEL, WASH));
  expect(await listStandings(host, buildExpenseSheet(...rows))).toEqual(expected);
});

test('a later purchase is new in a sheet that has dropped its oldest rows', async () => {
  const host = await createHostWithImports(buildExpenseSheet(FUEL, WASH));
  const file = buildExpenseSheet(WASH, '2026-12-09,Golf,Fuel,Shell,60.00');
  expect(await listStandings(host, file)).toEqual(['imported', 'new']);
});

test('a purchase is new beside a similar one from another sheet', async () => {
  const otherSheet = buildExpenseSheet('2026-12-03,Golf,Fuel,Shell,41.00');
  const host = await createHostWithImports(buildExpenseSheet(FUEL, WASH), otherSheet);
  const file = buildExpenseSheet(FUEL, WASH, '2026-12-09,Golf,Fuel,Shell,52.00');
  expect(await listStandings(host, file)).toEqual(['imported', 'imported', 'new']);
});

test('two equal expenses whose days were both corrected are both matches', async () => {
  const buildWash = (day) => `2026-12-${day},Golf,Cleaning,Car wash,14.50`;
  const host = await createHostWithImports(buildExpenseSheet(FUEL, buildWash(10), buildWash(20)));
  const file = buildExpenseSheet(FUEL, buildWash(11), buildWash(21));
  expect(await listStandings(host, file)).toEqual(['imported', 'match', 'match']);
});

test.each([
  ['has no notes and an unknown category', {}],
  ['got its category in the preview', { rows: { 3: { category: 'fees' } } }],
])('a corrected amount is a match for an expense that %s', async (_, choices) => {
  const host = await createHostWithImports();
  await host.import(buildExpenseSheet(FUEL, '2026-12-05,Golf,Gifts,,5.00'), choices);
  const file = buildExpenseSheet(FUEL, '2026-12-05,Golf,Gifts,,6.00');
  expect(await listStandings(host, file)).toEqual(['imported', 'match']);
});

test.each([
  ['overlaps a trip that left the sheet', 'Golf,,2026-12-02,2026-12-06,350', 'match'],
  ['follows a trip that left the sheet', 'Golf,,2026-12-05,2026-12-08,350', 'new'],
])('a row with no guest that %s is classified by that overlap', async (_, row, expected) => {
  const host = await createHostWithImports(buildTripSheet('Golf,,2026-12-01,2026-12-05,350', OTHER_TRIP));
  expect(await listStandings(host, buildTripSheet(row, OTHER_TRIP))).toEqual([expected, 'imported']);
});
