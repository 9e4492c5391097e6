import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';
import { put, withChanges } from '../records/books';

function imported(host, category, amount, startDate, vehicleId) {
  const expense = host.create('expenses', { category, amount, startDate, vehicleId });
  host.books = withChanges(host.books, [put('expenses', { ...expense, statementKey: `bank ${expense.id}` })]);
  return expense;
}

const insure = (host, vehicleId, fields) =>
  host.create('recurringExpenses', {
    vehicleId,
    category: 'insurance',
    amount: '214.50',
    startDate: '2026-12-01',
    every: 'month',
    ...fields,
  });
const changeOil = (host, fields) =>
  host.create('maintenance', { vehicleId: host.car.id, type: 'oil_change', date: '2026-10-20', cost: '50', ...fields });

test('a loan replaces the payments that a statement brought in, once its terms are right', () => {
  const host = someBooks();
  for (const day of ['2026-11-02', '2026-12-04']) imported(host, 'loan', '386.66', day);
  const terms = { vehicleId: host.car.id, principal: '20000', rate: '7', months: 60, startDate: '2026-11-01' };
  host.update('loans', host.create('loans', terms), { rate: '6' });
  expect(host.byMonth('expenses')).toEqual({ '2026-11': '386.66', '2026-12': '386.66', '2027-01': '386.66' });
  expect(host.all('expenses')[0]).toMatchObject({ vehicleId: host.car.id, interest: 100_00 });
});

test('of two equal premiums each car replaces one, and an edit takes no second', () => {
  const host = someBooks();
  imported(host, 'insurance', '214.50', '2026-12-04');
  imported(host, 'insurance', '214.50', '2026-12-04');
  host.update('recurringExpenses', insure(host, host.car.id), { fromOccurrence: 1, startDate: '2026-12-04' });
  expect(host.byMonth('expenses')['2026-12']).toBe('429.00');
  insure(host, host.create('vehicles', { name: 'Van' }).id);
  expect(host.byMonth('expenses')['2026-12']).toBe('429.00');
  expect(host.all('expenses').every(({ vehicleId }) => vehicleId)).toBe(true);
});

test('a car replaces its own premium before a nearer Fleet-wide one, and never another car’s', () => {
  const host = someBooks();
  const kept = [
    imported(host, 'insurance', '214.50', '2026-12-01'),
    imported(host, 'insurance', '214.50', '2027-01-01', host.create('vehicles', { name: 'Van' }).id),
  ];
  imported(host, 'insurance', '214.50', '2026-12-04', host.car.id);
  insure(host, host.car.id);
  expect(host.all('expenses').flatMap(({ id, statementKey }) => (statementKey ? id : []))).toEqual(
    kept.map(({ id }) => id),
  );
});

test('an imported expense made to repeat replaces the later ones, also one charged ahead of its day', () => {
  const host = someBooks();
  const [first] = ['11-08', '12-08'].map((day) => imported(host, 'insurance', '214.50', `2026-${day}`));
  imported(host, 'insurance', '214.50', '2027-01-06');
  const series = insure(host, null, { startDate: '2026-11-08', firstExpenseId: first.id });
  host.now = host.at('2027-01-08 09:00');
  host.update('recurringExpenses', series, {});
  expect(host.byMonth('expenses')).toEqual({ '2026-11': '214.50', '2026-12': '214.50', '2027-01': '214.50' });
});

test('maintenance keeps the receipts of the expense that it replaces', () => {
  const host = someBooks();
  host.create('receipts', { expenseId: imported(host, 'repair', '50', '2026-10-24').id });
  const { id } = changeOil(host);
  expect(host.byMonth('expenses')).toEqual({ '2026-10': '50.00' });
  expect(host.all('receipts')).toMatchObject([{ expenseId: null, maintenanceId: id }]);
});

test('both count if the host says that they differ', () => {
  const host = someBooks();
  imported(host, 'insurance', '214.50', '2026-12-04');
  insure(host, host.car.id, { replacesImported: false });
  expect(host.byMonth('expenses')['2026-12']).toBe('429.00');
});

test('the same amount is another cost if it is fuel, five days off, or typed by the host', () => {
  const host = someBooks();
  imported(host, 'fuel', '50', '2026-10-20');
  imported(host, 'maintenance', '50', '2026-10-25');
  host.create('expenses', { category: 'maintenance', amount: '50', startDate: '2026-10-20' });
  changeOil(host);
  expect(host.byMonth('expenses')).toEqual({ '2026-10': '200.00' });
});
