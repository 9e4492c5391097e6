import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';

test('an expense’s span includes both ends', () => {
  const host = someBooks();
  host.create('expenses', { category: 'insurance', amount: '310', startDate: '2027-01-15', endDate: '2027-02-14' });
  expect(host.byMonth('expenses')).toEqual({ '2027-01': '170.00', '2027-02': '140.00' });
});

test('moving a one-day expense keeps it to one day', () => {
  const host = someBooks();
  const expense = host.create('expenses', { category: 'fuel', amount: '40', startDate: '2027-01-15' });
  expect(host.update('expenses', expense, { startDate: '2026-12-20' })).toMatchObject({
    endDate: '2026-12-20',
    amount: 4000,
  });
});

test('only a loan payment states interest, and never more than its amount', () => {
  const host = someBooks();
  const payment = host.create('expenses', { category: 'loan', amount: '400', interest: '90', startDate: '2027-01-01' });
  expect(payment.interest).toBe(90_00);
  expect(() => host.update('expenses', payment, { amount: '80' })).toThrow('cannot be more than the payment');
  expect(host.update('expenses', payment, { category: 'fees' }).interest).toBeNull();
});

test('a maintenance record’s expense changes only through that record, which also holds its receipts', () => {
  const host = someBooks();
  const record = host.create('maintenance', {
    vehicleId: host.car.id,
    type: 'brakes',
    date: '2027-01-05',
    mileage: 100,
    cost: '300',
  });
  const [expense] = host.all('expenses');
  expect(() => host.update('expenses', expense, { amount: '1' })).toThrow('belongs to a maintenance record');
  expect(() => host.delete('expenses', expense)).toThrow('belongs to a maintenance record');

  host.create('receipts', { expenseId: expense.id });
  host.update('maintenance', record, { cost: '0' });
  expect(host.all('receipts')).toMatchObject([{ maintenanceId: record.id, expenseId: null }]);
  host.delete('maintenance', record);
  expect(host.all('receipts')).toEqual([]);
});
