import { sortBy } from '../collections';
import { occurrenceId } from '../expenses/occurrences';
import type { Cents } from '../money/cents';
import type { Books } from '../records/books';
import { type Payment, paymentsUntilEnd } from './amortization';
import type { Loan } from './loan';

export interface PaymentHistory {
  /** Newest first, with the dates and amounts of their expenses. Only `balance` is from the schedule. */
  recorded: Payment[];
  /** The scheduled payments that have not been added as expenses yet. */
  pending: Payment[];
  /** Whether an expense was deleted, or repays another principal than scheduled. */
  differsFromSchedule: boolean;
}

export function getPaymentHistory(loan: Loan, expenses: Books['expenses'], coin: Cents): PaymentHistory {
  const schedule = paymentsUntilEnd(loan, coin);
  const addedCount = loan.nextOccurrence - 1;
  const recorded = schedule.slice(0, addedCount).flatMap((payment) => {
    const expense = expenses.get(occurrenceId(loan.id, payment.occurrence));
    if (!expense) return [];
    const interest = expense.interest ?? 0;
    return {
      ...payment,
      date: expense.startDate,
      amount: expense.amount,
      interest,
      principal: expense.amount - interest,
    };
  });
  const hasOverride = recorded.some(({ occurrence, principal }) => principal !== schedule[occurrence - 1]?.principal);
  return {
    recorded: sortBy(recorded, ({ date }) => date).reverse(),
    pending: schedule.slice(addedCount),
    differsFromSchedule: hasOverride || recorded.length < addedCount,
  };
}
