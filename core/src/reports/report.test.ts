import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';
import { printoutCsv } from '../exports/csv';
import { put, withChanges } from '../records/books';
import { derivedId } from '../records/derived-id';
import { monthPeriod } from '../time/days';
import { cashCalendar } from './cash-calendar';
import { caveatsOf } from './caveats';
import { itemReference } from './item-reference';
import { itemisedPrintout } from './itemised-printout';
import { yearPeriod } from './periods';
import { buildReport } from './report';
import { taxSummaryOf } from './tax-summary';

function reportOf(host, when, basis = 'earned', vehicleIds = []) {
  const period = typeof when === 'number' ? yearPeriod(when) : monthPeriod(when);
  return buildReport(host.books, { period, basis, vehicleIds }, host.account, '2028-01-15');
}

/** Sets fields that only an import writes. */
function asImported(host, kind, record, fields) {
  host.books = withChanges(host.books, [put(kind, { ...record, ...fields })]);
}

const amounts = (lines) => Object.fromEntries(lines.map(({ number, name, amount }) => [number ?? name, amount]));
const incomes = (host, basis) => ['2027-01', '2027-02', '2027-03'].map((m) => reportOf(host, m, basis).total.income);
const addTrip = (host, gross, fields) => host.addTrip('2027-01-30 10:00', '2027-02-03 10:00', gross, fields);
const spend = (host, category, amount, fields) =>
  host.create('expenses', { vehicleId: host.car.id, category, amount, startDate: '2027-02-02', ...fields });
const breakdown = Object.entries({
  'Trip price': 440_00,
  '3-day discount': -40_00,
  Delivery: 20_00,
  'Tolls & tickets': 14_00,
  'Post-trip EV charging': 6_00,
}).map(([label, amount]) => ({ label, amount }));

test('by day earned, rent, reimbursements and other income are each split by night', () => {
  const host = someBooks();
  asImported(host, 'trips', addTrip(host, '440'), { breakdown });
  host.create('adjustments', { vehicleId: host.car.id, date: '2027-02-10', amount: '75' });
  const { income, before } = reportOf(host, '2027-02');
  expect(amounts(income)).toEqual({ Rent: 200_00, Reimbursements: 10_00, 'Other income': 85_00 });
  expect(before).toMatchObject({ period: monthPeriod('2027-01'), income: 220_00 });
});

test('by day paid, a trip counts on its paid date, else on its return date, and not while pending', () => {
  const host = someBooks();
  const trip = addTrip(host, '400');
  expect(incomes(host, 'paid')).toEqual([0, 0, 0]);
  expect(reportOf(host, '2027-02', 'paid').unpaid).toEqual({ trips: 1, amount: 400_00 });

  host.update('trips', trip, { payoutState: 'paid', paidAt: null });
  expect(incomes(host, 'paid')).toEqual([0, 400_00, 0]);
  expect(caveatsOf(reportOf(host, 2027, 'paid'), String)).toEqual([
    'The paid date of 1 trip is not known, so the return date is used.',
  ]);

  host.update('trips', trip, { paidAt: host.at('2027-03-31 23:00') });
  expect(incomes(host, 'paid')).toEqual([0, 0, 400_00]);
  expect(caveatsOf(reportOf(host, 2027, 'paid'), String)).toEqual([]);
  expect(incomes(host, 'earned')).toEqual([200_00, 200_00, 0]);
});

test('a ledger’s payments are cash on their own dates, and the last one holds the reimbursements', () => {
  const host = someBooks();
  const payments = [
    { date: '2027-03-02', amount: 20_00 },
    { date: '2027-02-04', amount: 420_00 },
  ];
  asImported(host, 'trips', addTrip(host, '440'), { breakdown, payments, payoutState: 'paid', paidOn: '2027-01-05' });
  expect(incomes(host, 'paid')).toEqual([0, 420_00, 20_00]);
  expect(Object.values(amounts(reportOf(host, '2027-02', 'paid').income))).toEqual([400_00, 0, 20_00]);
  expect(Object.values(amounts(reportOf(host, '2027-03', 'paid').income))).toEqual([0, 20_00, 0]);
});

test('pay for a cancelled trip is cash once, on the day the ledger shows', () => {
  const host = someBooks();
  const trip = addTrip(host, '0', { cancelledAt: host.at('2027-01-29 20:00') });
  const pay = { id: derivedId(trip.id, 'cancellation'), tripId: trip.id, vehicleId: host.car.id, imported: true };
  asImported(host, 'adjustments', pay, { date: '2027-01-30', amount: 45_00, note: '' });
  expect(incomes(host, 'paid')).toEqual([0, 0, 0]);
  asImported(host, 'trips', trip, { payoutState: 'paid', payments: [{ date: '2027-02-01', amount: 45_00 }] });
  expect(incomes(host, 'earned')).toEqual([45_00, 0, 0]);
  expect(incomes(host, 'paid')).toEqual([0, 45_00, 0]);
  expect(amounts(reportOf(host, 2027, 'paid').income)['Other income']).toBe(45_00);
});

test('an expense over a span is split by day earned, and whole on its first day by day paid', () => {
  const host = someBooks();
  spend(host, 'insurance', '310', { startDate: '2027-01-15', endDate: '2027-02-14' });
  expect(reportOf(host, '2027-02').expenses).toMatchObject([{ name: 'Insurance', amount: 140_00, before: 170_00 }]);
  expect(reportOf(host, '2027-02', 'paid').expenses).toMatchObject([{ amount: 0, before: 310_00 }]);
});

test('a report on chosen cars says what it leaves out', () => {
  const host = someBooks();
  spend(host, 'fuel', '30', { vehicleId: host.create('vehicles', { name: 'Van' }).id });
  spend(host, 'fees', '12', { vehicleId: null });
  host.create('adjustments', { date: '2027-02-10', amount: '75' });
  expect(caveatsOf(reportOf(host, 2027, 'earned', [host.car.id]), String)).toEqual([
    'Leaves out 1 other car (net -3000); 7500 of Unassigned income; 1200 of Fleet-wide expenses.',
  ]);
  expect(reportOf(host, 2027).cars.map(({ name }) => name)).toEqual(['Corolla', 'Van', 'Unassigned', 'Fleet-wide']);
});

test.each([
  ['2028-01-15', []],
  ['2028-01-16', ['Includes amounts on days that are still to come.']],
])('a report prepared on 2028-01-15 for an expense that ends on %s has the caveats %j', (endDate, expected) => {
  const host = someBooks();
  spend(host, 'insurance', '100', { startDate: '2027-12-20', endDate });
  expect(caveatsOf(reportOf(host, '2028-01'), String)).toEqual(expected);
});

test('a report for a past period has no future-amounts caveat for an expense that is still running', () => {
  const host = someBooks();
  spend(host, 'insurance', '100', { startDate: '2027-12-20', endDate: '2028-02-20' });
  expect(caveatsOf(reportOf(host, '2027-12'), String)).toEqual([]);
});

test('an itemised row has its record’s reference and its share, and a formula in a note stays text', () => {
  const host = someBooks();
  const trip = addTrip(host, '440', { platformFee: '40', notes: '=1+1' });
  expect(itemReference('trips', trip.id)).toMatch(/^T-[0-9A-F]{10}$/);
  expect(printoutCsv(itemisedPrintout(reportOf(host, '2027-02'), host.books))).toContain(
    `${itemReference('trips', trip.id)},2027-02-01,Corolla,Trip,Private,,,'=1+1,2 of 4 nights,200.00,,,,200.00,20.00,\r\n`,
  );
});

test('the tax summary puts each amount on a Schedule C line, or before the accountant', () => {
  const host = someBooks();
  host.update('vehicles', host.car, { purchaseDate: '2027-01-02', purchasePrice: '18000' });
  asImported(host, 'trips', addTrip(host, '1000', { platformFee: '100' }), {
    breakdown: [{ label: 'Sales tax', amount: 70_00 }],
  });
  const costs = { fuel: 1, tolls: 2, cleaning: 4, fees: 8, insurance: 16, repair: 32, maintenance: 64, other: 5 };
  for (const [category, amount] of Object.entries(costs)) spend(host, category, String(amount));
  spend(host, 'registration', '128');
  spend(host, 'loan', '300', { interest: '45' });
  spend(host, 'loan', '200', { interest: '0' });
  spend(host, 'loan', '410');

  const partnerId = host.create('partners', { name: 'Otis', role: 'investor' }).id;
  for (const date of ['2026-12-31', '2027-01-01', '2027-12-31'])
    host.create('partnerPayments', { partnerId, date, amount: '250' });

  const { scheduleC, toDecide, profit } = taxSummaryOf(host.books, reportOf(host, 2027));
  expect(amounts(scheduleC)).toEqual({
    1: 1000_00,
    9: 7_00,
    10: 108_00,
    15: 16_00,
    '16b': 45_00,
    21: 96_00,
    23: 128_00,
  });
  expect(profit).toBe(600_00);
  expect(amounts(toDecide)).toEqual({
    'Loan payments not split': 410_00,
    'Loan principal': 455_00,
    'Other expenses': 5_00,
    'Sales tax passed to you': 70_00,
    'Paid to Otis': 500_00,
    'Bought Corolla': 18000_00,
  });
});

test('an account in euros gets distances but no Schedule C, and a mistyped reading adds no distance', () => {
  const host = someBooks({ currency: 'EUR' });
  const readings = { '03': [41_000, 41_420], '04': [41_500, 4_190], '05': [42_000, null], '06': [42_500, 425_800] };
  for (const [month, [startOdometer, endOdometer]] of Object.entries(readings)) {
    const trip = host.addTrip(`2027-${month}-01 10:00`, `2027-${month}-03 10:00`);
    asImported(host, 'trips', trip, { startOdometer, endOdometer });
  }
  const { scheduleC, distances } = taxSummaryOf(host.books, reportOf(host, 2027));
  expect(scheduleC).toEqual([]);
  expect(distances.cars).toMatchObject([{ trips: 4, nights: 8, distance: 420, unmeasured: 3 }]);
});

test('the cash calendar has twelve months, with a loss below zero and the empty ones marked', () => {
  const host = someBooks();
  addTrip(host, '400');
  spend(host, 'repair', '650');
  const { months, total } = cashCalendar(host.books, 2027, 'USD');
  expect(months.map(({ net, isEmpty }) => (isEmpty ? null : net))).toEqual([200_00, -450_00, ...Array(10).fill(null)]);
  expect(total).toEqual({ income: 400_00, expenses: 650_00, net: -250_00 });
});
