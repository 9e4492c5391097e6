import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';
import { monthPeriod } from '../time/days';
import { carBooks } from './car-books';
import { isOnLosingStreak } from './losing-streak';
import { occupancyOf } from './occupancy';
import { paybackOf } from './payback';
import { runningCostOf } from './running-cost';

function aCar(fields) {
  const host = someBooks();
  host.update('vehicles', host.car, fields);
  const vehicleId = host.car.id;
  return {
    host,
    spend: (startDate, amount, more) =>
      host.create('expenses', { vehicleId, category: 'repair', startDate, amount, ...more }),
    books: () => carBooks(host.books, host.books.vehicles.get(vehicleId)),
  };
}

test('bought on the 5th, sold on the 29th and blocked for 4 days: 6 of 20 nights, at 70.00 each', () => {
  const { host, books } = aCar({ purchaseDate: '2026-11-05', saleDate: '2026-11-29' });
  host.addTrip('2026-11-06 10:00', '2026-11-10 10:00', '300');
  host.addTrip('2026-11-10 10:00', '2026-11-12 10:00', '120');
  host.addTrip('2026-11-20 10:00', '2026-11-22 10:00', '500', { cancelledAt: host.now });
  host.create('blocks', { vehicleId: host.car.id, startDate: '2026-11-14', endDate: '2026-11-17' });
  expect(occupancyOf(books(), monthPeriod('2026-11'), 'USD')).toEqual({
    booked: 6,
    available: 20,
    income: 42_000,
    perNight: 7000,
  });
  expect(occupancyOf(books(), monthPeriod('2026-12'), 'USD')).toMatchObject({ available: 0, perNight: undefined });
});

test('450.00 spent between readings 1,500 apart is 0.30 a mile, and close readings are too little to tell', () => {
  const { spend, books } = aCar({});
  spend('2026-11-15', '450');
  spend('2026-11-29', '999');
  const readings = [
    { at: '2026-11-02T10:00', mileage: 40_000 },
    { at: '2026-11-09T10:00', mileage: 40_400 },
    { at: '2026-11-28T10:00', mileage: 41_500 },
  ];
  expect(runningCostOf(books(), readings, monthPeriod('2026-11'), 'USD')).toMatchObject({
    distance: 1500,
    perUnit: 30,
  });
  expect(runningCostOf(books(), readings.slice(0, 2), monthPeriod('2026-11'), 'USD')).toBeUndefined();
});

test('payback counts a loan’s interest but not its principal: 2,000 of 10,000 in 100 days leaves 400 days', () => {
  const { host, spend, books } = aCar({ purchasePrice: '10000', purchaseDate: '2026-09-30' });
  host.addTrip('2026-10-01 10:00', '2026-11-20 10:00', '2400');
  spend('2026-10-15', '300');
  spend('2026-11-01', '386.66', { category: 'loan', interest: '100' });
  spend('2026-12-01', '386.66', { category: 'loan' });
  expect(paybackOf(books(), '2027-01-07', 'USD')).toMatchObject({
    earned: 200_000,
    percent: 20,
    unsplitPayments: 1,
    outlook: { on: '2028-02-11', days: 100 },
  });
  expect(paybackOf(books(), '2026-10-20', 'USD').outlook.kind).toBe('too-new');
  expect(paybackOf(books(), '2027-12-01', 'USD').outlook.kind).toBe('not-at-this-pace');

  host.update('vehicles', host.car, { salePrice: '8500', saleDate: '2027-01-05' });
  expect(paybackOf(books(), '2027-01-07', 'USD')).toMatchObject({ percent: 105, outlook: { kind: 'paid-back' } });
});

test('a car is pointed out after three whole months of losses, not two', () => {
  const { books, spend } = aCar({});
  const isLosing = () => isOnLosingStreak(books(), '2027-01', '2027-01-07', 'USD');
  for (const day of ['2026-11-03', '2026-12-03', '2027-01-03']) spend(day, '50');
  expect(isLosing()).toBe(false);
  spend('2026-10-03', '50');
  expect(isLosing()).toBe(true);
});
