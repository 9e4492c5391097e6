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
