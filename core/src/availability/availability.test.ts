import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyBooks, anyPeriod } from '../../../test/any-books';
import { someBooks } from '../../../test/books';
import { dayNumber } from '../time/days';
import { freeAndTaken, holdsByCar, isSoldBefore, nextFriday } from './free-cars';
import { completedTimes, openingOn, positionOf, spansOf } from './spans';

const spansIn = (host) => spansOf(host.all('trips'), host.all('blocks'));

test('a same-day turnaround shows as two spans in one lane, with the hours between them', () => {
  const host = someBooks();
  host.addTrip('2027-02-03 18:00', '2027-02-05 10:00');
  host.addTrip('2027-02-01 10:00', '2027-02-03 06:00');
  host.addTrip('2027-02-02 10:00', '2027-02-04 10:00', '0', { cancelledAt: host.now });
  const [first, second, ...rest] = spansIn(host);
  expect([first.end, second.start].map((time) => positionOf(time) - dayNumber('2027-02-03'))).toEqual([0.25, 0.75]);
  expect([first.lanes, second.lanes, rest]).toEqual([1, 1, []]);
});

test('no span ever hides another', () => {
  fc.assert(
    fc.property(fc.array(anyPeriod, { maxLength: 8 }), (periods) => {
      const spans = spansOf(
        [],
        periods.map(({ from, to }) => ({ startDate: from, endDate: to })),
      );
      for (const a of spans) {
        const overlapping = spans.filter((b) => a !== b && a.start < b.end && b.start < a.end);
        expect(overlapping.filter((b) => b.lane === a.lane || b.lanes !== a.lanes)).toEqual([]);
        expect(a.lane).toBeLessThan(a.lanes);
      }
    }),
  );
});

test('a new trip is offered between the return before it and the pickup after it', () => {
  const host = someBooks();
  host.addTrip('2027-02-01 10:00', '2027-02-03 15:30');
  host.addTrip('2027-02-05 09:00', '2027-02-07 10:00');
  expect(openingOn('2027-02-03', spansIn(host))).toEqual({ pickup: '2027-02-03T15:30', back: '2027-02-05T09:00' });
  expect(openingOn('2027-02-08', spansIn(host))).toEqual({ pickup: '2027-02-08T10:00', back: '2027-02-11T10:00' });
});

test('a car is called free exactly when a private trip in it would be accepted', () => {
  fc.assert(
    fc.property(anyBooks, anyPeriod, anyPeriod, (host, blocked, { from }) => {
      host.create('blocks', { vehicleId: host.car.id, startDate: blocked.from, endDate: blocked.to });
      const times = { pickupAt: host.at(`${from} 00:00`), returnAt: host.at(`${from} 18:00`) };
      const { free } = freeAndTaken(host.all('vehicles'), holdsByCar(host.books, times, host.account.timezone), from);
      for (const car of host.all('vehicles')) {
        const book = () => host.create('trips', { vehicleId: car.id, grossAmount: '1', ...times });
        if (free.includes(car)) expect(book).not.toThrow();
        else expect(book).toThrow(/booked|blocked/);
      }
    }),
  );
});

test('archived and sold cars are not offered, and one in maintenance is not free', () => {
  const host = someBooks();
  const repaired = host.create('vehicles', { name: 'Van', status: 'in_maintenance' });
  host.create('vehicles', { name: 'Old', status: 'inactive' });
  host.create('vehicles', { name: 'Sold', saleDate: '2027-01-02', salePrice: '9000' });
  expect(freeAndTaken(host.all('vehicles'), new Map(), '2027-01-11')).toEqual({ free: [host.car], taken: [repaired] });
});

test.each([
  [null, false],
  ['2027-01-10', true],
  ['2027-01-11', false],
  ['2027-01-12', false],
])('a car with saleDate %s is sold before 11 January: %s', (saleDate, expected) => {
  expect(isSoldBefore({ saleDate }, '2027-01-11')).toBe(expected);
});

test('the next Friday is never today', () => {
  expect(['2027-01-07', '2027-01-08', '2027-01-09'].map(nextFriday)).toEqual([
    '2027-01-08',
    '2027-01-15',
    '2027-01-15',
  ]);
});

test.each([
  [{}, '2027-01-07T10:00', '2027-01-10T10:00'],
  [{ pickupLocal: '2027-01-30T15:00' }, '2027-01-30T15:00', '2027-02-02T15:00'],
  [{ returnLocal: '2027-01-02T09:00' }, '2026-12-30T09:00', '2027-01-02T09:00'],
])('a trip known only as %o is offered three nights', (known, pickup, back) => {
  expect(completedTimes(known, '2027-01-07')).toEqual({ pickup, back });
});
