import { sumOf } from '../collections';
import { monthlyPayment } from '../loans/amortization';
import type { Loan } from '../loans/loan';
import type { Cents } from '../money/cents';
import type { Books } from '../records/books';
import { type Interval, timesAYear } from './intervals';
import type { RecurringExpense } from './recurring-expense';

/** Something that adds expenses by itself. */
export type RecurringCost = { kind: 'recurringExpenses'; record: RecurringExpense } | { kind: 'loans'; record: Loan };

export function recurringCosts(books: Pick<Books, 'recurringExpenses' | 'loans'>, vehicleId?: string): RecurringCost[] {
  return [
    ...books.recurringExpenses.values().map((record) => ({ kind: 'recurringExpenses' as const, record })),
    ...books.loans.values().map((record) => ({ kind: 'loans' as const, record })),
  ].filter(({ record }) => !vehicleId || record.vehicleId === vehicleId);
}

export const isRunning = ({ record }: RecurringCost): boolean => record.nextDate !== null;

export const intervalOf = ({ kind, record }: RecurringCost): Interval => (kind === 'loans' ? 'month' : record.every);

export function subjectOf({ kind, record }: RecurringCost): Pick<RecurringExpense, 'category' | 'note'> {
  return kind === 'loans' ? { category: 'loan', note: record.lender ?? '' } : record;
}

export function amountEachTime({ kind, record }: RecurringCost, coin: Cents): Cents {
  return kind === 'loans' ? monthlyPayment(record, coin) : record.amount;
}

/** What those still running cost in an average month. */
export function costPerMonth(costs: RecurringCost[], coin: Cents): Cents {
  const perYear = sumOf(costs.filter(isRunning), (cost) => amountEachTime(cost, coin) * timesAYear[intervalOf(cost)]);
  return Math.round(perYear / (12 * coin)) * coin;
}
