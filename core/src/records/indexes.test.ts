import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyBooks } from '../../../test/any-books';
import { someBooks } from '../../../test/books';
import { instantOf } from '../time/zones';
import { expensesTouching, ofCar, tripsEndingAfter } from './indexes';

test('a trip is due back until the moment of its return, in any zone', () => {
  fc.assert(
    fc.property(anyBooks, ({ books }) => {
      const trips = [...books.trips.values()];
      for (const moment of trips.flatMap(({ returnAt }) => [instantOf(Date.parse(returnAt) - 1), returnAt]))
        expect(tripsEndingAfter(books.trips, moment)).toEqual(trips.filter(({ returnAt }) => returnAt > moment));
    }),
  );
});

test('an index follows a change to the records', () => {
  const host = someBooks();
  const lastDay = { from: '2027-02-01', to: '2027-02-01' };
  const found = () => [ofCar(host.books.expenses, host.car.id), expensesTouching(host.books.expenses, lastDay)];
  expect(found()).toEqual([[], []]);

  const days = { startDate: '2027-01-02', endDate: '2027-02-01' };
  const cover = host.create('expenses', { vehicleId: host.car.id, category: 'insurance', amount: '310', ...days });
  expect(found()).toEqual([[cover], [cover]]);
});
