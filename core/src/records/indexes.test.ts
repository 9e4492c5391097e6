import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyBooks } from '../../../test/any-books';
import { someBooks } from '../../../test/books';
import { instantOf } from '../time/zones';
import { ofCar, tripsEndingAfter } from './indexes';

test('a trip is due back until the moment of its return, in any zone', () => {
  fc.assert(
    fc.property(anyBooks, ({ books }) => {
      const trips = books.trips.values();
      for (const moment of trips.flatMap(({ returnAt }) => [instantOf(Date.parse(returnAt) - 1), returnAt]))
        expect(new Set(tripsEndingAfter(books.trips, moment))).toEqual(
          new Set(trips.filter(({ returnAt }) => returnAt > moment)),
        );
    }),
  );
});

test('an edit gives its own car a new list, and leaves the others theirs', () => {
  const host = someBooks();
  const van = host.create('vehicles', { name: 'Van' });
  const spend = ({ id }) =>
    host.create('expenses', { vehicleId: id, category: 'fuel', amount: '40', startDate: '2027-01-02' });
  const [first, second] = [spend(host.car), spend(host.car), spend(van)];
  const lists = () => [host.car, van].map(({ id }) => ofCar(host.books.expenses, id));
  const before = lists();

  host.update('expenses', second, { amount: '45' });
  expect(lists()[0]).toEqual([first, { ...second, amount: 4500 }]);
  expect(lists()[1]).toBe(before[1]);
});
