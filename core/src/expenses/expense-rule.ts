import type { Rule } from '../edits/edit';
import type { Cents } from '../money/cents';
import { put } from '../records/books';
import { fieldRefusal, Refusal } from '../refusal';
import { daysBetween, SPAN_LIMIT_DAYS } from '../time/days';
import type { Expense } from './expense';

export const expenseRule: Rule<'expenses'> = {
  save(draft, { previous, stated }) {
    refuseIfOwned(draft);
    // Moving a one-day expense to another day must not stretch it into a span.
    const staysOneDay = stated.endDate === undefined && previous?.startDate === previous?.endDate;
    const endDate = (staysOneDay ? null : draft.endDate) ?? draft.startDate;
    if (endDate < draft.startDate) throw fieldRefusal('endDate', 'The last day cannot come before the first');
    if (daysBetween(draft.startDate, endDate) >= SPAN_LIMIT_DAYS) {
      throw fieldRefusal('endDate', 'An expense can span 10 years at most');
    }
    return [put('expenses', { ...draft, endDate, interest: checkedInterest(draft) })];
  },
  delete(expense) {
    refuseIfOwned(expense);
    return [];
  },
};

function refuseIfOwned({ maintenanceId }: Pick<Expense, 'maintenanceId'>): void {
  if (maintenanceId)
    throw new Refusal('read_only', 'This expense belongs to a maintenance record. Change that record.');
}

/** Only a loan payment has interest, and never more than the payment itself. */
export function checkedInterest({
  category,
  amount,
  interest,
}: Pick<Expense, 'category' | 'amount' | 'interest'>): Cents | null {
  if (category !== 'loan' || interest === null) return null;
  if (interest > amount) throw fieldRefusal('interest', 'The interest cannot be more than the payment');
  return interest;
}
