import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyDay } from '../../../test/any-books';
import { someBooks } from '../../../test/books';
import { sortBy } from '../collections';
import { toDecimal } from '../money/cents';
import { addDays } from '../time/days';
import { intervals } from './intervals';
import { costPerMonth, recurringCosts } from './recurring-costs';
import { endingBefore, scheduleOf } from './repeating';

/** Today is 7 January 2027. */
function aSeries(fields) {
  const host = someBooks();
  const terms = { category: 'insurance', amount: '100', every: 'month', startDate: '2026-10-05', ...fields };
  const series = host.create('recurringExpenses', terms);
  const expenses = () => sortBy(host.all('expenses'), ({ occurrence }) => occurrence);
  const edit = (changed) => host.update('recurringExpenses', series, changed);
  return {
    host,
    series,
    expenses,
    edit,
    days: () => expenses().map(({ startDate }) => startDate),
    amounts: () => expenses().map(({ amount }) => toDecimal(amount)),
    catchUpOn(day) {
      host.now = host.at(`${day} 12:00`);
      return edit({});
    },
  };
}

test('the 31st falls on a short month’s last day, and then returns to the 31st', () => {
  const { days, catchUpOn } = aSeries({ startDate: '2027-01-31' });
  expect(days()).toEqual([]);
  expect(catchUpOn('2027-05-01').nextDate).toBe('2027-05-31');
  expect(days()).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

test('29 February comes back in the next leap year', () => {
  const { days, catchUpOn } = aSeries({ startDate: '2024-02-29', every: 'year' });
  catchUpOn('2028-03-01');
  expect(days()).toEqual(['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']);
});

test('it runs up to and including its last day', () => {
  const { days, series } = aSeries({ startDate: '2026-12-01', every: 'week', until: '2026-12-15' });
  expect(days()).toEqual(['2026-12-01', '2026-12-08', '2026-12-15']);
  expect(series.nextDate).toBeNull();
});

test('an end before the start is refused', () => {
  expect(() => aSeries({ until: '2026-10-04' })).toThrow('cannot end before it starts');
  expect(() => aSeries().edit({ until: '2025-12-31' })).toThrow('cannot end before it starts');
});

test('an occurrence is due by the account’s day, not by UTC’s', () => {
  const { host, days, edit } = aSeries({ startDate: '2027-01-08' });
  host.now = host.at('2027-01-07 23:30');
  edit({});
  expect(days()).toEqual([]);
});

test('a spread occurrence is shared by the months it covers', () => {
  const { host, catchUpOn } = aSeries({ amount: '310', startDate: '2027-01-15', spread: true });
  catchUpOn('2027-01-15');
  expect(host.byMonth('expenses')).toEqual({ '2027-01': '170.00', '2027-02': '140.00' });
});

test('a span repeats only if it is a whole interval', () => {
  expect(scheduleOf({ startDate: '2027-01-15', endDate: '2027-02-14' }, 'month').spread).toBe(true);
  expect(() => scheduleOf({ startDate: '2027-01-15', endDate: '2027-01-20' }, 'month')).toThrow('one whole month');
});

test('a deleted occurrence stays deleted, whatever happens to the rest', () => {
  const { host, expenses, edit, days, catchUpOn } = aSeries();
  host.delete('expenses', expenses()[1]);
  edit({ amount: '120', startDate: '2026-10-03', fromOccurrence: 1 });
  catchUpOn('2027-02-03');
  expect(days()).toEqual(['2026-10-03', '2026-12-03', '2027-01-03', '2027-02-03']);
});

test('moving the day past today neither revives a deleted occurrence nor loses a receipt', () => {
  const [first, second] = [aSeries(), aSeries()];
  first.host.delete('expenses', first.expenses()[3]);
  second.host.create('receipts', { expenseId: second.expenses()[3].id });
  for (const { edit, catchUpOn } of [first, second]) {
    edit({ startDate: '2026-12-20', fromOccurrence: 3 });
    catchUpOn('2027-02-20');
  }
  expect(first.days().slice(2)).toEqual(['2026-12-20', '2027-02-20']);
  expect(second.days().slice(2)).toEqual(['2026-12-20', '2027-01-20', '2027-02-20']);
  expect(second.host.all('receipts')).toHaveLength(1);
});

test('a change from one occurrence on leaves earlier ones, and what else the host wrote', () => {
  const { host, expenses, edit, amounts, catchUpOn } = aSeries();
  host.update('expenses', expenses()[3], { note: 'Paid late', startDate: '2027-01-06' });
  edit({ amount: '120', fromOccurrence: 3 });
  catchUpOn('2027-02-05');
  expect(amounts()).toEqual(['100.00', '100.00', '120.00', '120.00', '120.00']);
  expect(expenses()[3]).toMatchObject({ note: 'Paid late', startDate: '2027-01-06' });
});

test('an edit that names no occurrence changes only what is yet to come', () => {
  const { edit, days, amounts, catchUpOn } = aSeries({ startDate: '2026-11-15' });
  edit({ amount: '120', startDate: '2026-11-20' });
  catchUpOn('2027-01-31');
  expect(days()).toEqual(['2026-11-15', '2026-12-15', '2027-01-20']);
  expect(amounts()).toEqual(['100.00', '100.00', '120.00']);
});

test.each([
  ['later', '2026-12-05', '2026-12-20', ['2026-12-05', '2027-01-05', '2027-02-20']],
  ['earlier', '2026-12-20', '2026-12-05', ['2026-12-20', '2027-01-05', '2027-02-05']],
])('moving it to a day %s in the month charges each month once', (_way, before, after, expected) => {
  const { edit, days, catchUpOn } = aSeries({ startDate: before });
  edit({ startDate: after });
  catchUpOn('2027-02-28');
  expect(days()).toEqual(expected);
});

test('going from monthly to yearly takes back the months that the year covers', () => {
  const { edit, days, catchUpOn } = aSeries();
  edit({ every: 'year', amount: '1100', fromOccurrence: 2 });
  catchUpOn('2027-11-05');
  expect(days()).toEqual(['2026-10-05', '2026-11-05', '2027-11-05']);
});

test('spreading from a short month on keeps the 31st', () => {
  const { edit, expenses } = aSeries({ startDate: '2026-10-31' });
  edit({ startDate: '2026-11-30', every: 'month', spread: true, fromOccurrence: 2 });
  expect(expenses().map(({ endDate }) => endDate)).toEqual(['2026-10-31', '2026-12-30', '2027-01-30']);
});

test('deleting this and all later ones takes their receipts, and ends the series', () => {
  const { host, series, expenses, edit, days, catchUpOn } = aSeries();
  host.create('receipts', { expenseId: expenses()[3].id });
  edit(endingBefore(series, host.update('expenses', expenses()[2], { startDate: '2026-10-01' })));
  catchUpOn('2028-01-01');
  expect(days()).toEqual(['2026-10-05', '2026-11-05']);
  expect(host.all('receipts')).toEqual([]);
});

test('deleting a recurring expense keeps what was paid, and deleting its car does not', () => {
  const { host, series, expenses } = aSeries();
  host.delete('recurringExpenses', series);
  expect(expenses().map(({ recurringId }) => recurringId)).toEqual([null, null, null, null]);

  const other = aSeries();
  other.edit({ vehicleId: other.host.car.id, fromOccurrence: 1 });
  other.host.delete('vehicles', other.host.car);
  expect([...other.expenses(), ...other.host.all('recurringExpenses')]).toEqual([]);
});

test('an expense already there can start repeating, once', () => {
  const host = someBooks();
  const terms = { category: 'fees', amount: '15', startDate: '2026-12-01' };
  const repeating = { ...terms, every: 'month', firstExpenseId: host.create('expenses', terms).id };
  host.create('recurringExpenses', repeating);
  expect(host.byMonth('expenses')).toEqual({ '2026-12': '15.00', '2027-01': '15.00' });
  expect(() => host.create('recurringExpenses', repeating)).toThrow('already repeats');
});

test('the cost of an average month counts weeks, years and loans, but nothing that has ended', () => {
  const { host } = aSeries({ until: '2026-12-31' });
  host.create('recurringExpenses', { category: 'cleaning', amount: '30', every: 'week', startDate: '2027-01-01' });
  host.create('recurringExpenses', { category: 'fees', amount: '240', every: 'year', startDate: '2027-01-01' });
  host.create('loans', { vehicleId: host.car.id, principal: '1200', rate: '0', months: 12, startDate: '2027-01-01' });
  expect(toDecimal(costPerMonth(recurringCosts(host.books), 1))).toBe('250.00');
});

test('however often it catches up, spread occurrences cover each day exactly once', () => {
  const anyGaps = fc.array(fc.nat(200), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(anyDay, fc.constantFrom(...intervals), anyGaps, (startDate, every, gaps) => {
      const { expenses, catchUpOn } = aSeries({ startDate, every, spread: true });
      let today = '2027-04-30';
      for (const gap of gaps) {
        today = addDays(today, gap);
        catchUpOn(today);
      }
      const dayAfterEach = expenses().map(({ endDate }) => addDays(endDate, 1));
      expect(expenses().map((expense) => expense.startDate)).toEqual([startDate, ...dayAfterEach.slice(0, -1)]);
      expect(expenses().at(-1).startDate <= today && today < dayAfterEach.at(-1)).toBe(true);
    }),
  );
});
