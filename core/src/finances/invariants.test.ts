import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyBooks, anyDay, anyPeriod, dayByDay } from '../../../test/any-books';
import { sumOf } from '../collections';
import { entriesBehind } from '../reports/entries-behind';
import { ALL_TIME, addDays } from '../time/days';
import { incomeBuckets } from './buckets';
import { fleetTotals } from './fleet-totals';
import { incomeShares, sumShares } from './shares';
import { totalsByCarAndMonth } from './totals';

const sum = (days, keep) => sumOf(days.filter(keep), ({ amount }) => amount);
const within =
  ({ from, to }) =>
  ({ day }) =>
    day >= from && day <= to;

function totalsOf(days) {
  const [income, expenses] = ['income', 'expenses'].map((side) => sum(days, (each) => each.side === side));
  return { income, expenses, net: income - expenses };
}

test('invariant 1: day amounts sum to their record, and adjoining periods to their union', () => {
  fc.assert(
    fc.property(anyBooks, anyDay, ({ books, account }, day) => {
      const periods = [
        { ...ALL_TIME, to: day },
        { ...ALL_TIME, from: addDays(day, 1) },
      ];
      const [before, after] = periods.map((period) => fleetTotals(books, period, account.currency).total);
      expect([before, after]).toEqual(periods.map((period) => totalsOf(dayByDay(books).filter(within(period)))));

      const rent = sumOf(books.trips.values(), (trip) => (trip.cancelledAt ? 0 : trip.grossAmount) - trip.platformFee);
      expect(before.income + after.income).toBe(rent + sumOf(books.adjustments.values(), ({ amount }) => amount));
      expect(before.expenses + after.expenses).toBe(sumOf(books.expenses.values(), ({ amount }) => amount));
    }),
  );
});

test('invariant 2: earned, pending and booked add up to the month’s income', () => {
  fc.assert(
    fc.property(anyBooks, anyDay, ({ books, account }, today) => {
      const month = dayByDay(books).filter(({ day, side }) => side === 'income' && day.startsWith(today.slice(0, 7)));
      const isAhead = ({ day, trip }) => day > today && !trip?.cancelledAt;
      const [earned, pending, booked] = Object.values(incomeBuckets(books, today, account.currency)).map(sumShares);
      expect(booked).toBe(sum(month, isAhead));
      expect(pending).toBe(sum(month, (each) => !isAhead(each) && each.trip?.payoutState === 'pending'));
      expect(earned + pending + booked).toBe(totalsOf(month).income);
    }),
  );
});

test('invariant 3: cars, Unassigned and Fleet-wide add up to the total, however it is listed', () => {
  fc.assert(
    fc.property(anyBooks, anyPeriod, ({ books, account: { currency } }, period) => {
      const days = dayByDay(books).filter(within(period));
      const { cars, unassigned, fleetWide, total } = fleetTotals(books, period, currency);
      expect(total).toEqual(totalsOf(days));
      expect(sumOf(cars, ({ net }) => net) + unassigned - fleetWide).toBe(total.net);
      expect(sumShares(incomeShares(books, period, currency))).toBe(total.income);
      expect(sumShares(entriesBehind(books, { period, only: 'expenses' }, currency))).toBe(total.expenses);
      for (const { vehicleId, month, ...totals } of totalsByCarAndMonth(books, period, currency)) {
        expect(totals).toEqual(
          totalsOf(days.filter((each) => each.vehicleId === vehicleId && each.day.startsWith(month))),
        );
      }
    }),
  );
});
