import fc from 'fast-check';
import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';
import { sumOf } from '../collections';
import { buildReport } from '../reports/report';
import { taxSummaryOf } from '../reports/tax-summary';
import { monthlyPayment, paymentsOf, standingOn } from './amortization';
import { getPaymentHistory } from './payment-history';

function aLoan(fields) {
  const host = someBooks();
  const terms = { principal: '20000', rate: '6', months: 60, startDate: '2026-11-01', ...fields };
  return { host, loan: host.create('loans', { vehicleId: host.car.id, ...terms }) };
}

test('20,000 at 6% over 60 months is 386.66 a month, of which 100.00 is interest at first', () => {
  const { host, loan } = aLoan();
  expect(host.all('expenses')).toMatchObject([
    { category: 'loan', vehicleId: host.car.id, startDate: '2026-11-01', amount: 386_66, interest: 100_00 },
    { startDate: '2026-12-01', amount: 386_66, interest: 98_57 },
    { startDate: '2027-01-01', amount: 386_66, interest: 97_13 },
  ]);
  expect(standingOn('2027-01-07', loan, 1).owed).toBe(19_135_72);
});

test('the tax summary counts only a loan’s interest', () => {
  const { books, account } = aLoan().host;
  const scope = { period: { from: '2026-01-01', to: '2026-12-31' }, basis: 'paid', vehicleIds: [] };
  const { total, scheduleC } = taxSummaryOf(books, buildReport(books, scope, account, '2027-01-07'));
  expect(total.expenses).toBe(773_32);
  expect(sumOf(scheduleC, ({ amount }) => amount)).toBe(198_57);
});

test('after the last payment nothing is owed, and nothing more is added', () => {
  const { host, loan } = aLoan({ startDate: '2020-01-31' });
  expect(host.all('expenses')).toHaveLength(60);
  expect(sumOf(host.all('expenses'), ({ amount, interest }) => amount - interest)).toBe(20_000_00);
  expect(loan.nextDate).toBeNull();
  expect(standingOn('2027-01-07', loan, 1)).toMatchObject({ owed: 0, toCome: [] });
});

test('correcting the rate corrects past payments, but revives none and keeps the host’s notes', () => {
  const { host, loan } = aLoan({ rate: '9' });
  const [first, second] = host.all('expenses');
  host.update('expenses', first, { note: 'By cheque' });
  host.delete('expenses', second);
  host.update('loans', loan, { rate: '6' });
  expect(host.all('expenses')).toMatchObject([
    { amount: 386_66, interest: 100_00, note: 'By cheque' },
    { amount: 386_66, interest: 97_13 },
  ]);
});

test.each([
  ['note', { note: 'incl. late fee' }, { lender: 'Desert FCU' }, { note: 'incl. late fee' }],
  ['amount', { amount: '1386.66' }, { rate: '5' }, { amount: 1386_66, interest: 83_33 }],
  ['interest', { interest: '101.50' }, { rate: '5' }, { amount: 377_42, interest: 101_50 }],
  ['category', { category: 'fees' }, { rate: '5' }, { category: 'fees', amount: 377_42, interest: null }],
  [
    'date range',
    { endDate: '2026-11-03' },
    { startDate: '2026-11-05' },
    { startDate: '2026-11-01', endDate: '2026-11-03' },
  ],
])('a loan edit keeps a payment’s overridden %s', (_field, paymentFields, loanFields, expected) => {
  const { host, loan } = aLoan();
  const { id } = host.update('expenses', host.all('expenses')[0], paymentFields);
  host.update('loans', loan, loanFields);
  expect(host.books.expenses.get(id)).toMatchObject(expected);
});

test('a loan edit never raises the interest above an overridden amount', () => {
  const { host, loan } = aLoan();
  const { id } = host.update('expenses', host.all('expenses')[0], { amount: '110' });
  host.update('loans', loan, { rate: '9' });
  expect(host.books.expenses.get(id)).toMatchObject({ amount: 110_00, interest: 110_00 });
});

test('interest that was capped at an overridden amount follows the next loan edit', () => {
  const { host, loan } = aLoan();
  const { id } = host.update('expenses', host.all('expenses')[0], { amount: '110' });
  host.update('loans', loan, { rate: '9' });
  host.update('loans', loan, { rate: '5' });
  expect(host.books.expenses.get(id)).toMatchObject({ amount: 110_00, interest: 83_33 });
});

test('a loan edit made offline keeps a payment that the server added before it arrived', () => {
  const { host, loan } = aLoan();
  host.now = host.at('2026-12-28 12:00');
  host.update('loans', loan, { lender: 'Desert FCU' });
  expect(host.all('expenses').map(({ note }) => note)).toEqual(['Desert FCU', 'Desert FCU', 'Desert FCU']);
});

test('a loan paid off early owes nothing, and has no later payments until that is undone', () => {
  const { host, loan } = aLoan();
  expect(standingOn('2027-01-07', host.update('loans', loan, { until: '2026-12-15' }), 1).owed).toBe(0);
  expect(host.all('expenses')).toHaveLength(2);
  host.update('loans', loan, { until: null });
  expect(host.all('expenses')).toHaveLength(3);
});

test.each([
  [{}, null, null],
  [{ until: '2026-12-15' }, '2026-12-15', { date: '2026-12-15', amount: 19_425_25 }],
  [{ until: '2026-10-15' }, '2026-10-15', { date: '2026-10-15', amount: 20_000_00 }],
  [{ until: '2027-01-15' }, null, { date: '2027-01-15', amount: 19_135_72 }],
  [{ until: '2026-12-15', months: 2 }, '2026-12-01', null],
])('a loan with %o has the paid-off date %s and the payoff %o', (fields, paidOffOn, payoff) => {
  expect(standingOn('2027-01-07', aLoan(fields).loan, 1)).toMatchObject({ paidOffOn, payoff });
});

test('the payment history of an unedited loan matches its schedule', () => {
  const { host, loan } = aLoan();
  const schedule = paymentsOf(loan, 1);
  const expected = { recorded: schedule.slice(0, 3).reverse(), pending: schedule.slice(3), differsFromSchedule: false };
  expect(getPaymentHistory(loan, host.books.expenses, 1)).toEqual(expected);
});

test('the payment history has the date and amounts of an edited expense', () => {
  const { host, loan } = aLoan();
  host.update('expenses', host.all('expenses')[0], { amount: '1386.66', startDate: '2027-01-03' });
  const { recorded, differsFromSchedule } = getPaymentHistory(loan, host.books.expenses, 1);
  expect(recorded[0]).toMatchObject({ date: '2027-01-03', amount: 1386_66, principal: 1286_66 });
  expect(differsFromSchedule).toBe(true);
});

test('the payment history omits a deleted expense', () => {
  const { host, loan } = aLoan();
  host.delete('expenses', host.all('expenses')[1]);
  const expected = { recorded: [{ occurrence: 3 }, { occurrence: 1 }], differsFromSchedule: true };
  expect(getPaymentHistory(loan, host.books.expenses, 1)).toMatchObject(expected);
});

test.each([
  { principal: '0' },
  { rate: '100' },
  { rate: '-1' },
  { rate: '5.1234' },
  { months: 0 },
  { months: 361 },
  { principal: '999999999', months: 1 },
  { startDate: '2099-01-01' },
])('a loan with %o is refused', (fields) =>
  expect(() => aLoan(fields)).toThrow(expect.objectContaining({ code: 'invalid' })),
);

test('any loan’s payments repay exactly what was borrowed, in whole coins', () => {
  const anyRate = fc.nat(36_000).map((thousandths) => (thousandths / 1000).toFixed(3));
  const anyMonths = fc.integer({ min: 1, max: 360 });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 50_000_000 }),
      anyRate,
      anyMonths,
      fc.constantFrom(1, 100),
      (coins, rate, months, coin) => {
        const terms = { principal: coins * coin, rate, months, startDate: '2027-01-31' };
        const payments = paymentsOf(terms, coin);
        expect(sumOf(payments, ({ amount, interest }) => amount - interest)).toBe(terms.principal);
        expect(payments.length).toBeLessThanOrEqual(months);
        expect(payments.filter(({ amount, principal }) => principal < 0 || amount % coin !== 0)).toEqual([]);

        const monthly = Number(rate) / 1200;
        const byFormula = terms.principal * (monthly ? monthly / (1 - (1 + monthly) ** -months) : 1 / months);
        expect(Math.abs(monthlyPayment(terms, coin) - byFormula)).toBeLessThan(0.51 * coin);
      },
    ),
  );
});
