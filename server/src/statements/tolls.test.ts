import { sumOf } from '@fleet/core/collections';
import { fromDecimal, toDecimal } from '@fleet/core/money/cents';
import { emptyBooks, withChanges } from '@fleet/core/records/books';
import { changesOf } from '@fleet/core/records/changes-page';
import { tollsOfTrip, tollsToClaim } from '@fleet/core/tolls/trip-tolls';
import { expect, test } from 'vitest';
import { sample, testServer } from '../../../test/server';
import { csv, uploader } from '../../../test/statements';

const newHost = uploader(testServer());
const TOLLS = sample('tolls/toll_statement_20270107.csv');
const CARD = sample('bank/card_purchases_positive.csv');
const [expected] = Object.values(JSON.parse(sample('tolls/expected.json')));
const tollExpenses = async (host) => (await host.list('/expenses')).filter(({ category }) => category === 'tolls');

test('each toll of the sample goes to its car, by tag, plate or former plate, and to its trip', async () => {
  const host = await newHost();
  await host.upload('trip_earnings_export_20261220.csv');
  await host.upload('trip_earnings_export_20270107.csv');
  const cars = await host.list('/vehicles');
  for (const { listingId, tollTag } of JSON.parse(sample('account.json')).vehicles)
    await host.patch(`/vehicles/${cars.find((car) => car.platformVehicleRef === listingId).id}`, { tollTag });

  expect(await host.upload('tolls.csv', TOLLS)).toMatchObject({
    kind: 'toll_statement',
    created: expected.tollRows,
    leftOut: expected.topUpRows,
    total: expected.totalTolls,
    problems: [],
  });
  const books = withChanges(emptyBooks, changesOf(await host.get('/changes')));
  const trips = [...books.trips.values()].map((trip) => tollsOfTrip(trip, books)).filter(({ paid }) => paid > 0);
  const tolls = [...books.expenses.values()].map(({ id, vehicleId, tollAt, amount }) => ({
    listingId: books.vehicles.get(vehicleId).platformVehicleRef,
    atLocal: tollAt,
    amount: toDecimal(amount),
    externalRef: trips.find((each) => each.tolls.some((toll) => toll.id === id))?.trip.externalRef ?? null,
  }));
  expect(expected.tolls).toMatchObject(tolls.sort((a, b) => b.atLocal.localeCompare(a.atLocal)));
  expect(
    Object.fromEntries(
      trips.map(({ trip, paid, reimbursed }) => [
        trip.externalRef,
        { tolls: toDecimal(paid), reimbursedInLatestExport: toDecimal(reimbursed) },
      ]),
    ),
  ).toEqual(expected.perTrip);
  expect(tollsToClaim(books)).toMatchObject({ total: 1300, claims: [{ trip: { externalRef: '90020417' } }] });
  const { rows, total } = await host.finances();
  const costOf = (listingId) =>
    sumOf(rows, (row) =>
      books.vehicles.get(row.vehicleId)?.platformVehicleRef === listingId ? fromDecimal(row.expenses) : 0,
    );
  expect(expected.perCar).toMatchObject(
    expected.perCar.map(({ listingId }) => ({ total: toDecimal(costOf(listingId)) })),
  );
  expect(total.expenses).toBe(expected.totalTolls);
  expect(await host.upload('tolls.csv', TOLLS)).toMatchObject({ created: 0, updated: 0, unchanged: 15 });
});

test('tolls of an unknown tag are fleet-wide until the host names the car, which is remembered', async () => {
  const host = await newHost();
  const van = await host.post('/vehicles', { name: 'Van' });
  await host.import(TOLLS);
  expect((await host.finances()).rows.every(({ vehicleId }) => vehicleId === null)).toBe(true);
  expect(await host.import(TOLLS, {}, `cars=7700000304:${van.id}`)).toMatchObject({ created: 0, updated: 3 });
  expect((await tollExpenses(host)).filter(({ vehicleId }) => vehicleId === van.id)).toHaveLength(3);
  const { rows } = await host.preview(csv('Transponder,Date,Location,Toll', '7700000304,2027-01-05 08:15,Bridge,3.00'));
  expect(rows).toMatchObject([{ vehicleId: van.id, amount: '3.00', category: 'tolls', ticked: true }]);
});

test.each([
  ['the card statement', CARD, TOLLS],
  ['the toll statement', TOLLS, CARD],
])('a top-up is no second expense when %s comes first', async (_, first, second) => {
  const host = await newHost();
  for (const file of [first, second, first]) await host.import(file);
  expect((await tollExpenses(host)).map(({ tollAt }) => Boolean(tollAt))).toEqual(Array(15).fill(true));
});

test('a top-up that the host typed is flagged, and goes only if ticked', async () => {
  const host = await newHost();
  await host.post('/expenses', { category: 'tolls', amount: '50.00', startDate: '2026-12-02' });
  expect((await host.preview(TOLLS)).rows[8]).toMatchObject({ row: 10, standing: 'counted_top_up', ticked: false });
  expect(await host.import(TOLLS)).toMatchObject({ removed: 0 });
  expect(await host.import(TOLLS, { rows: { 10: { ticked: true } } })).toMatchObject({ removed: 1 });
  expect((await host.finances()).total.expenses).toBe(expected.totalTolls);
});

test('a ledger payment beyond a trip’s total repays its tolls only when it is their exact sum', async () => {
  const host = await newHost();
  await host.import(
    csv(
      'Reservation ID,Vehicle name,Trip start,Trip end,Trip status,Total earnings',
      '1,Van,2026-12-01 10:00,2026-12-03 10:00,Completed,100',
      '2,Van,2026-12-05 10:00,2026-12-07 10:00,Completed,100',
    ),
  );
  await host.import(csv('Date,Plaza,Toll', '2026-12-02 08:15,Bridge,14.50', '2026-12-06 08:15,Bridge,14.50'));
  const claimed = async () =>
    tollsToClaim(withChanges(emptyBooks, changesOf(await host.get('/changes')))).claims.map(
      ({ trip }) => trip.externalRef,
    );
  expect(await claimed()).toEqual(['1', '2']);

  const row = (reservation, amount) => `Sam’s trip,https://turo.com/reservation/${reservation},2026-12-09,${amount},`;
  const header = 'Type,Reservation URL,Date,Earnings,Payment';
  await host.import(csv(header, row(1, 100), row(1, '14.50'), row(2, 100), row(2, 30)));
  expect(await claimed()).toEqual(['2']);
  expect((await host.finances()).total).toMatchObject({ income: '244.50', expenses: '29.00' });
});
