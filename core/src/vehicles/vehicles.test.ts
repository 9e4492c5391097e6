import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';
import { put, withChanges } from '../records/books';
import { mileageHistory } from './mileage-history';
import { otherCarWithPlate } from './same-plate';

test('a sale cannot come before the purchase', () => {
  const host = someBooks();
  host.update('vehicles', host.car, { purchaseDate: '2025-03-01', saleDate: '2025-03-01' });
  expect(() => host.update('vehicles', host.car, { saleDate: '2025-02-28' })).toThrow('before the purchase');
  expect(() => host.update('vehicles', host.car, { purchaseDate: '2025-03-02' })).toThrow('before the purchase');
});

test('a plate is another car’s however it is written', () => {
  const cars = [
    { id: 'a', plate: 'KDW 4821' },
    { id: 'b', plate: null },
  ];
  expect(otherCarWithPlate(cars, 'kdw-4821', 'b')).toBe(cars[0]);
  expect(otherCarWithPlate(cars, 'kdw-4821', 'a')).toBeUndefined();
  expect(otherCarWithPlate(cars, ' ', 'a')).toBeUndefined();
});

test('a lower mileage that arrives after a later day’s only adds to the history', () => {
  const host = someBooks();
  host.now = host.at('2027-01-20 09:00');
  host.update('vehicles', host.car, { mileage: 44_600 });
  host.now = host.at('2027-01-12 09:00');
  const car = host.update('vehicles', host.car, { mileage: 42_500 });

  expect(car).toMatchObject({ mileage: 44_600, mileageOn: '2027-01-20' });
  expect(mileageHistory(car, host.books).slice(-2)).toMatchObject([{ mileage: 42_500 }, { mileage: 44_600 }]);
});

test('a lower mileage replaces an unseen higher one from an earlier day', () => {
  const host = someBooks();
  host.update('vehicles', host.car, { mileage: 446_000 });
  host.now = host.at('2027-01-08 09:00');
  expect(host.update('vehicles', host.car, { mileage: 44_700, previousMileage: 0 }).mileage).toBe(44_700);
});

test('previousMileage is not stored', () => {
  const host = someBooks();
  expect(host.update('vehicles', host.car, { mileage: 100, previousMileage: 0 })).not.toHaveProperty('previousMileage');
});

test('the history holds every reading with its date, and no typos', () => {
  const host = someBooks();
  const van = host.create('vehicles', { name: 'Van', mileage: 40_000 });
  const driven = (pickup, back, startOdometer, endOdometer) =>
    put('trips', { ...host.addTrip(pickup, back, '100', { vehicleId: van.id }), startOdometer, endOdometer });
  const trips = [
    driven('2027-01-10 10:00', '2027-01-12 10:00', 40_010, 40_300),
    driven('2027-01-14 10:00', '2027-01-15 10:00', 40_310, 404_000),
  ];
  host.books = withChanges(host.books, trips);
  host.now = host.at('2027-01-20 09:00');
  host.update('vehicles', van, { mileage: 405_000 });
  host.update('vehicles', van, { mileage: 40_500 });
  host.create('maintenance', { vehicleId: van.id, type: 'tyres', date: '2027-01-18', mileage: 40_450 });

  const history = mileageHistory(host.books.vehicles.get(van.id), host.books);
  expect(history.map(({ at, source, mileage }) => `${at.slice(8, 10)} ${source} ${mileage}`)).toEqual([
    '07 host 40000',
    '10 pickup 40010',
    '12 return 40300',
    '14 pickup 40310',
    '18 maintenance 40450',
    '20 host 40500',
  ]);
});
