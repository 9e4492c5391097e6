import type { Rule } from '../edits/edit';
import { put } from '../records/books';
import { fieldRefusal } from '../refusal';
import { daysBetween, SPAN_LIMIT_DAYS } from '../time/days';

export const expenseRule: Rule<'expenses'> = {
  save(draft, { previous, stated }) {
    // Moving a one-day expense to another day must not stretch it into a span.
    const staysOneDay = stated.endDate === undefined && previous?.startDate === previous?.endDate;
    const endDate = (staysOneDay ? null : draft.endDate) ?? draft.startDate;
    if (endDate < draft.startDate) throw fieldRefusal('endDate', 'The last day cannot come before the first');
    if (daysBetween(draft.startDate, endDate) >= SPAN_LIMIT_DAYS) {
      throw fieldRefusal('endDate', 'An expense can span 10 years at most');
    }
    return [put('expenses', { ...draft, endDate })];
  },
};
