import fc from 'fast-check';
import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';
import { put, withChanges } from '../records/books';
import { tollsOfTrip, tollsToClaim } from './trip-tolls';
import { findTripsWithChangedTolls } from './zone-change';

function store(host, kind, record) {
  host.books = withChanges(host.books, [put(kind, record)]);
}

function addToll(host, tollAt, amount) {
  const expense = host.create('expenses', {
    vehicleId: host.car.id,
    category: 'tolls',
    amount,
    startDate: tollAt.slice(0, 10),
  });
  store(host, 'expenses', { ...expense, tollAt });
}

test('a toll at the minute of a handover belongs to the trip that starts', () => {
  const host = someBooks();
  const trips = [
    host.addTrip('2026-12-01 10:00', '2026-12-03 10:00'),
    host.addTrip('2026-12-03 10:00', '2026-12-05 10:00'),
  ];
  addToll(host, '2026-12-03T10:00', '5');
  expect(trips.map((trip) => tollsOfTrip(trip, host.books).paid)).toEqual([0, 500]);
});

test('a claim follows its trip as that is extended, repaid in part and cancelled', () => {
  const host = someBooks();
  const trip = host.addTrip('2026-12-01 10:00', '2026-12-03 10:00');
  addToll(host, '2026-12-04T08:00', '5');
  expect(tollsToClaim(host.books).total).toBe(0);
  host.update('trips', trip, { returnAt: host.at('2026-12-05 10:00') });
  expect(tollsToClaim(host.books).total).toBe(500);
  host.create('adjustments', {
    tripId: trip.id,
    vehicleId: host.car.id,
    date: '2026-12-06',
    amount: '2',
    note: 'Venmo from Rosa',
    repaysTolls: true,
  });
  host.create('adjustments', { tripId: trip.id, date: '2026-12-06', amount: '1', note: 'Lost toll tag' });
  expect(tollsToClaim(host.books).total).toBe(300);
  expect([host.byMonth('income'), host.byMonth('expenses')]).toEqual([{ '2026-12': '103.00' }, { '2026-12': '5.00' }]);
  host.update('trips', trip, { cancelledAt: host.now });
  expect(tollsToClaim(host.books).claims).toEqual([]);
});

test('every toll within a trip is claimed once, however trips overlap', () => {
  const day = fc.integer({ min: 10, max: 20 });
  const spans = fc.array(fc.tuple(day, fc.integer({ min: 1, max: 5 })), { maxLength: 5 });
  fc.assert(
    fc.property(spans, fc.array(day), (trips, tollDays) => {
      const host = someBooks();
      const model = host.addTrip('2020-01-01 10:00', '2020-01-02 10:00');
      for (const [at, [from, nights]] of trips.entries())
        store(host, 'trips', {
          ...model,
          id: `${at}`,
          pickupLocal: `2026-12-${from}T10:00`,
          returnLocal: `2026-12-${from + nights}T10:00`,
        });
      for (const each of tollDays) addToll(host, `2026-12-${each}T12:00`, '1');
      const within = tollDays.filter((each) => trips.some(([from, nights]) => each >= from && each < from + nights));
      expect(tollsToClaim(host.books).total).toBe(within.length * 100);
    }),
  );
});

/** The change from Phoenix to Honolulu moves the trip's local times from 10:00 to 07:00. */
function changeZoneWithToll(tollAt) {
  const host = someBooks({ timezone: 'America/Phoenix' });
  const trip = host.addTrip('2026-12-30 10:00', '2027-01-02 10:00');
  addToll(host, tollAt, '5');
  const previousTrips = host.books.trips;
  host.update('accounts', host.account, { timezone: 'Pacific/Honolulu' });
  return { host, trip, previousTrips };
}

test.each([
  ['loses', '2027-01-02T09:30'],
  ['gains', '2026-12-30T09:30'],
])('a trip that %s a toll in a zone change is reported with its previous times', (_, tollAt) => {
  const { host, trip, previousTrips } = changeZoneWithToll(tollAt);
  expect(findTripsWithChangedTolls(previousTrips, host.books)).toEqual([trip]);
});

test('a trip that keeps its tolls in a zone change is not reported', () => {
  const { host, previousTrips } = changeZoneWithToll('2027-01-01T12:00');
  expect(findTripsWithChangedTolls(previousTrips, host.books)).toEqual([]);
});

test('a trip is no longer reported once its local return time is restored', () => {
  const { host, trip, previousTrips } = changeZoneWithToll('2027-01-02T09:30');
  host.update('trips', trip, { returnAt: '2027-01-02T20:00:00.000Z' });
  expect(findTripsWithChangedTolls(previousTrips, host.books)).toEqual([]);
});
