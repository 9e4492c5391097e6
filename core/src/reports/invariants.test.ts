import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyBooks, anyDay, anyPeriod, dayByDay } from '../../../test/any-books';
import { tableIn } from '../../../test/exported-csv';
import { sumOf } from '../collections';
import { printoutCsv } from '../exports/csv';
import { sumShares } from '../finances/shares';
import { fromDecimal } from '../money/cents';
import { put, withChanges } from '../records/books';
import { ALL_TIME, addDays } from '../time/days';
import { entriesBehind } from './entries-behind';
import { itemisedPrintout } from './itemised-printout';
import { lines } from './lines';
import { buildReport } from './report';
import { summaryPrintout } from './summary-printout';
import { totalsOf } from './sums';
import { taxSummaryOf } from './tax-summary';

const anyBasis = fc.constantFrom('earned', 'paid');
const anyCents = fc.integer({ min: -2000, max: 20_000 });
const anyLabel = fc.constantFrom('Trip price', 'Tolls & tickets', 'Delivery', 'Sales tax');
const anyImport = fc.record({
  breakdown: fc.array(fc.record({ label: anyLabel, amount: anyCents }), { maxLength: 4 }),
  paidDays: fc.array(anyDay, { maxLength: 3 }),
});

/** Some trips also have a breakdown and part payments, and some loan payments their interest. */
const anyDetailedBooks = fc.tuple(anyBooks, fc.array(anyImport)).map(([{ books, account }, imports]) => {
  const trips = [...books.trips.values()].slice(0, imports.length).map((trip, at) => {
    const amount = Math.trunc(Math.max(0, (trip.cancelledAt ? 0 : trip.grossAmount) - trip.platformFee) / 3);
    const payments = amount > 0 ? imports[at].paidDays.map((date) => ({ date, amount })) : [];
    return put('trips', { ...trip, breakdown: imports[at].breakdown, payments });
  });
  const loans = [...books.expenses.values()]
    .filter(({ category, amount }) => category === 'loan' && amount % 2 === 0)
    .map((loan) => put('expenses', { ...loan, interest: Math.trunc(loan.amount / 7) }));
  return { account, books: withChanges(books, [...trips, ...loans]) };
});

/** Each movement of money as the rules word it, sharing no code with core. */
function paymentByPayment({ trips, adjustments, expenses }) {
  const ofTrips = [...trips.values()].flatMap((trip) => {
    const earnings = (trip.cancelledAt ? 0 : trip.grossAmount) - trip.platformFee;
    const rest = trip.payments.reduce((left, { amount }) => left - amount, earnings);
    const last = { date: trip.paidOn ?? trip.returnLocal.slice(0, 10), amount: trip.payoutState === 'paid' ? rest : 0 };
    return [...trip.payments, last].map((payment) => ({ ...payment, vehicleId: trip.vehicleId }));
  });
  return [
    ...[...ofTrips, ...adjustments.values()].map((each) => ({ ...each, day: each.date, side: 'income' })),
    ...[...expenses.values()].map((each) => ({ ...each, day: each.startDate, side: 'expenses' })),
  ];
}

const anyReport = fc
  .tuple(anyDetailedBooks, anyPeriod, anyBasis, fc.subarray([0, 1, 2]))
  .map(([{ books, account }, period, basis, cars]) => {
    const vehicleIds = cars.map((at) => [...books.vehicles.keys()][at]);
    return { books, report: buildReport(books, { period, basis, vehicleIds }, account, '2027-01-07') };
  });

test('invariant 3: on either basis and for any cars, the rows add up to the total, also in every export', () => {
  fc.assert(
    fc.property(anyReport, ({ books, report }) => {
      const { period, basis, vehicleIds, total } = report;
      const days = (basis === 'paid' ? paymentByPayment(books) : dayByDay(books))
        .filter(({ day }) => day >= period.from && day <= period.to)
        .filter(({ vehicleId }) => vehicleIds.length === 0 || vehicleIds.includes(vehicleId));
      for (const side of ['income', 'expenses']) {
        const expected = sumShares(days.filter((day) => day.side === side));
        expect([total[side], sumOf(report.cars, (car) => car[side]), sumShares(report[side])]).toEqual(
          Array(3).fill(expected),
        );
      }

      const summary = tableIn(printoutCsv(summaryPrintout(report)), 'By car');
      for (const rows of [summary, tableIn(printoutCsv(itemisedPrintout(report, books)), 'Items')]) {
        expect(fromDecimal(rows.pop().Net)).toBe(total.net);
        expect(sumOf(rows, ({ Net }) => fromDecimal(Net))).toBe(total.net);
      }
    }),
  );
});

test('the records behind any figure add up to it, and the tax lines leave nothing out', () => {
  fc.assert(
    fc.property(anyReport, ({ books, report }) => {
      const { period, basis, vehicleIds, account, total } = report;
      const behind = (part) => entriesBehind(books, { period, basis, vehicleIds, ...part }, account.currency);
      for (const car of report.cars) expect(car).toMatchObject(totalsOf(behind(car)));
      for (const { key, amount } of [...report.income, ...report.expenses])
        expect(sumShares(behind({ line: key }))).toBe(amount);

      const tax = taxSummaryOf(books, { ...report, account: { ...account, currency: 'USD' } });
      expect(sumShares(tax.scheduleC.slice(1))).toBe(tax.deducted);
      expect(sumShares(tax.toDecide.filter(({ source }) => source.line !== 'salesTax'))).toBe(tax.undecided);
      expect(tax.profit - tax.undecided).toBe(total.net);
    }),
  );
});

test('invariant 1: every line of two adjoining periods adds up to that of their union', () => {
  fc.assert(
    fc.property(anyDetailedBooks, anyBasis, anyDay, ({ books, account }, basis, day) => {
      for (const line of Object.keys(lines)) {
        const sumIn = (ends) =>
          sumShares(entriesBehind(books, { period: { ...ALL_TIME, ...ends }, basis, line }, account.currency));
        expect(sumIn({ to: day }) + sumIn({ from: addDays(day, 1) })).toBe(sumIn({}));
      }
    }),
  );
});

test('over all time, the two bases differ only by what is not yet paid', () => {
  fc.assert(
    fc.property(anyDetailedBooks, ({ books, account }) => {
      const [earned, paid] = ['earned', 'paid'].map((basis) =>
        buildReport(books, { period: ALL_TIME, basis, vehicleIds: [] }, account, ALL_TIME.to),
      );
      expect(paid.total.net + paid.unpaid.amount).toBe(earned.total.net);
    }),
  );
});
