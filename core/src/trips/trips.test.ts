import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';
import { tripState } from './trip';
import { nightsOf } from './trip-days';

test.each([
  ['across a month end', '2027-01-30 10:00', '2027-02-03 10:00', '400', { '2027-01': '200.00', '2027-02': '200.00' }],
  [
    'that starts after midnight in UTC',
    '2027-01-31 18:00',
    '2027-02-02 18:00',
    '200',
    { '2027-01': '100.00', '2027-02': '100.00' },
  ],
  ['within one day', '2027-01-31 09:00', '2027-01-31 17:00', '80', { '2027-01': '80.00' }],
])('a trip %s is counted in the account’s days', (_, pickup, back, gross, income) => {
  const host = someBooks();
  host.addTrip(pickup, back, gross);
  expect(host.byMonth('income')).toEqual(income);
});

test('a clock change neither adds nor drops a night', () => {
  expect(nightsOf(someBooks({ timezone: 'Europe/Paris' }).addTrip('2027-03-27 10:00', '2027-03-29 10:00'))).toBe(2);
});

test('changing the account’s zone recounts the days', () => {
  const host = someBooks();
  host.addTrip('2027-01-31 18:00', '2027-02-02 18:00', '200');
  host.update('accounts', host.account, { timezone: 'UTC' });
  expect(host.byMonth('income')).toEqual({ '2027-02': '200.00' });
});

test('the state follows from the clock', () => {
  const host = someBooks();
  const trip = host.addTrip('2027-01-30 10:00', '2027-02-03 10:00');
  const states = ['2027-01-30 09:59', '2027-01-30 10:00', '2027-02-03 10:00'].map((time) =>
    tripState(trip, host.at(time)),
  );
  expect(states).toEqual(['booked', 'in_progress', 'completed']);
});

test.each([
  ['overlaps', '2027-01-08 10:00', '2027-01-11 10:00'],
  ['encloses', '2027-01-08 10:00', '2027-01-20 10:00'],
  ['lies inside', '2027-01-11 10:00', '2027-01-12 10:00'],
])('a private trip that %s another is refused, on create and on edit', (_, pickup, back) => {
  const host = someBooks();
  host.addTrip('2027-01-10 10:00', '2027-01-14 10:00');
  const next = host.addTrip('2027-01-14 10:00', '2027-01-15 10:00');
  expect(() => host.addTrip(pickup, back)).toThrow('Car already booked');
  expect(() => host.update('trips', next, { pickupAt: host.at(pickup), returnAt: host.at(back) })).toThrow(
    'Car already booked',
  );
});

test('a cancelled trip frees its car, and cannot be restored over another', () => {
  const host = someBooks();
  const trip = host.update('trips', host.addTrip('2027-02-10 10:00', '2027-02-14 10:00'), { cancelledAt: host.now });
  host.addTrip('2027-02-11 10:00', '2027-02-12 10:00');
  expect(() => host.update('trips', trip, { cancelledAt: null })).toThrow('Car already booked');
});

test('cancelling drops the fee unless one is stated, which falls on the earlier of the two days', () => {
  const host = someBooks();
  const cancel = (month, fields) =>
    host.update('trips', host.addTrip(`${month}-10 10:00`, `${month}-14 10:00`, '400', { platformFee: '60' }), {
      cancelledAt: host.now,
      ...fields,
    });
  cancel('2027-03', {});
  cancel('2027-02', { platformFee: '25' });
  cancel('2026-12', { platformFee: '10' });
  expect(host.byMonth('income')).toEqual({ '2026-12': '-10.00', '2027-01': '-25.00' });
});

test('a trip needs a car, a return after its pickup and amounts of zero or more', () => {
  const host = someBooks();
  expect(() => host.addTrip('2027-01-10 10:00', '2027-01-11 10:00', '1', { vehicleId: null })).toThrow('Choose a car');
  expect(() => host.addTrip('2027-01-10 10:00', '2027-01-10 10:00')).toThrow('after the pickup');
  expect(() => host.addTrip('2027-01-10 10:00', '2038-01-10 10:00')).toThrow('10 years');
  expect(() => host.addTrip('2027-01-10 10:00', '2027-01-11 10:00', '-1')).toThrow('zero or more');
});

test('a trip’s adjustments follow it to another car, and go when that car is deleted', () => {
  const host = someBooks();
  const van = host.create('vehicles', { name: 'Van' });
  const trip = host.addTrip('2027-01-10 10:00', '2027-01-11 10:00');
  host.create('adjustments', { tripId: trip.id, date: '2027-01-12', amount: '35' });
  host.update('trips', trip, { vehicleId: van.id });
  expect(host.all('adjustments')).toMatchObject([{ vehicleId: van.id }]);
  host.delete('vehicles', van);
  expect([...host.all('trips'), ...host.all('adjustments')]).toEqual([]);
});

test('a restored trip has its fee again', () => {
  const host = someBooks();
  const trip = host.addTrip('2027-01-10 10:00', '2027-01-11 10:00', '400', { platformFee: '60' });
  for (const cancelledAt of [host.now, null]) host.update('trips', trip, { cancelledAt });
  expect(host.byMonth('income')).toEqual({ '2027-01': '340.00' });
});
