import { isSame } from '../collections';
import { deletionOf } from '../edits/deletion';
import type { Rule } from '../edits/edit';
import { find, type Lookup } from '../edits/lookup';
import { countedOnce } from '../expenses/count-once';
import type { Expense } from '../expenses/expense';
import { blankOccurrence, dueBy, type Plan } from '../expenses/occurrences';
import { AMOUNT_LIMIT, type Cents, smallestCoin } from '../money/cents';
import { type Change, put } from '../records/books';
import { fieldRefusal } from '../refusal';
import { ALL_TIME, laterOf } from '../time/days';
import { dayIn } from '../time/zones';
import { type Payment, paymentsOf, paymentsUntilEnd } from './amortization';
import type { Loan } from './loan';

/** An edit corrects the whole loan, past payments included. Every save also adds the payments that are due. */
export const loanRule: Rule<'loans'> = {
  *save(loan, { previous, account, now }) {
    const coin = smallestCoin(account.currency);
    checkLimits(paymentsOf(loan, coin));
    const oldPlan = previous && planOf(previous, coin);
    // `now` of an offline edit can precede payments that the server has added since, so the cutoff covers their dates.
    const editDate = dayIn(now, account.timezone);
    const lastAddedDate = oldPlan?.(loan.nextOccurrence - 1)?.startDate ?? editDate;
    const { due, progress } = dueBy(laterOf(editDate, lastAddedDate), planOf(loan, coin), 1);
    const added = due.slice(loan.nextOccurrence - 1).map((payment) => put('expenses', payment));
    const corrections = oldPlan ? yield* correctPayments(loan.id, oldPlan, due) : [];
    return yield* countedOnce(loan, [put('loans', { ...loan, ...progress }), ...corrections, ...added]);
  },
};

function checkLimits(payments: Payment[]): void {
  if (payments.some(({ amount }) => amount >= AMOUNT_LIMIT))
    throw fieldRefusal('principal', 'Each payment must be below 1,000,000,000');
  if (payments.some(({ date }) => date > ALL_TIME.to)) throw fieldRefusal('months', 'The loan must end by 2100');
}

function planOf(loan: Omit<Loan, 'nextDate'>, coin: Cents): Plan {
  const { id, vehicleId, lender } = loan;
  const payments = paymentsUntilEnd(loan, coin);
  return (occurrence) => {
    const payment = payments[occurrence - 1];
    if (!payment) return undefined;
    const { date, amount, interest } = payment;
    const terms = { vehicleId, amount, interest, startDate: date, endDate: date, note: lender ?? '' };
    return { ...blankOccurrence(id, occurrence), ...terms, category: 'loan', loanId: id };
  };
}

function* correctPayments(loanId: string, oldPlan: Plan, due: Expense[]): Lookup<Change[]> {
  const changes: Change[] = [];
  const deletedIds: string[] = [];
  for (const expense of yield* find('expenses', { loanId })) {
    const occurrence = expense.occurrence ?? 0;
    const after = due[occurrence - 1];
    if (!after) {
      deletedIds.push(expense.id);
      continue;
    }
    const corrected = correctPayment(expense, oldPlan(occurrence) ?? expense, after);
    if (!isSame(corrected, expense)) changes.push(put('expenses', corrected));
  }
  return [...changes, ...(yield* deletionOf('expenses', deletedIds))];
}

/** The fields that a plan sets. Those in one set change together. */
const fieldSets = [['vehicleId'], ['note'], ['amount'], ['interest'], ['startDate', 'endDate']] as const;

/** `before` and `after` are the planned values. A field that differs from `before` is an override, and is kept. */
function correctPayment(expense: Expense, before: Expense, after: Expense): Expense {
  const expected = { ...before, interest: capInterest(before.interest, expense.amount) };
  const fields = fieldSets.filter((set) => set.every((field) => expense[field] === expected[field])).flat();
  const corrected = { ...expense, ...Object.fromEntries(fields.map((field) => [field, after[field]])) };
  return { ...corrected, interest: capInterest(corrected.interest, corrected.amount) };
}

const capInterest = (interest: Cents | null, amount: Cents): Cents | null => interest && Math.min(interest, amount);
