import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';
import { forecastOf } from './forecast';
import { remindersOf } from './reminders';

/** 1,000 miles in 10 rented days out of 20, with 300 to go until the oil change. */
function busyCar() {
  const host = someBooks();
  host.create('maintenance', { vehicleId: host.car.id, type: 'tyres', date: '2026-12-18', mileage: 43_700 });
  const past = host.addTrip('2026-12-20 10:00', '2026-12-30 10:00');
  host.update('vehicles', host.car, { mileage: 44_700, lastOilChangeMileage: 40_000 });
  const forecast = (now = '2027-01-07T12:00', kind = 'oil_change') => {
    const reminder = remindersOf(host.books, host.account, now.slice(0, 10)).find(
      ({ routine }) => routine.kind === kind,
    );
    return forecastOf(reminder, host.books, now);
  };
  return { host, past, forecast };
}

test('at the recent distance per rented day, a service falls in the booked trip that uses up what is left', () => {
  const { host, forecast } = busyCar();
  host.addTrip('2027-01-08 10:00', '2027-01-09 10:00');
  const long = host.addTrip('2027-01-11 10:00', '2027-01-16 10:00');
  expect(forecast()).toEqual({ day: '2027-01-13', trip: long, isEstimate: true });
  expect(forecast('2027-01-20T12:00')).toEqual({ day: '2027-01-13', isEstimate: true });
});

test('beyond its bookings a car is taken to be as busy as before, and cancelled trips drive nowhere', () => {
  const { host, forecast } = busyCar();
  host.addTrip('2027-01-08 10:00', '2027-01-16 10:00', '100', { cancelledAt: host.now });
  expect(forecast()).toEqual({ day: '2027-01-13', isEstimate: true });
});

test('with no rented days between its readings, nothing is guessed', () => {
  const { host, past, forecast } = busyCar();
  host.delete('trips', past);
  expect(forecast()).toBeUndefined();
});

test('a date that falls in a booked trip is pointed out', () => {
  const { host, forecast } = busyCar();
  host.update('vehicles', host.car, { registrationDue: '2027-03-02' });
  expect(forecast(undefined, 'registration')).toBeUndefined();
  const trip = host.addTrip('2027-03-01 10:00', '2027-03-05 10:00');
  expect(forecast(undefined, 'registration')).toEqual({ day: '2027-03-02', trip, isEstimate: false });
});
