import { deletionOf } from '../edits/deletion';
import type { Rule } from '../edits/edit';
import { find, type Lookup } from '../edits/lookup';
import { countedOnce } from '../expenses/count-once';
import type { Expense } from '../expenses/expense';
import { blankOccurrence, dueBy, type Plan } from '../expenses/occurrences';
import { AMOUNT_LIMIT, type Cents, smallestCoin } from '../money/cents';
import { type Change, put } from '../records/books';
import { fieldRefusal } from '../refusal';
import { ALL_TIME } from '../time/days';
import { dayIn } from '../time/zones';
import { type Payment, paymentsOf, paymentsUntilEnd } from './amortization';
import type { Loan } from './loan';

/** An edit corrects the whole loan, past payments included. Every save also adds the payments that are due. */
export const loanRule: Rule<'loans'> = {
  *save(loan, { previous, account, now }) {
    const coin = smallestCoin(account.currency);
    checkLimits(paymentsOf(loan, coin));
    const { due, progress } = dueBy(dayIn(now, account.timezone), planOf(loan, coin), 1);
    const added = due.slice(loan.nextOccurrence - 1).map((payment) => put('expenses', payment));
    const corrections = previous ? yield* corrected(loan.id, planOf(previous, coin), due) : [];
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

/** Fields that change as one. A payment keeps what the host wrote in those that a correction leaves alone. */
const fieldSets = [['vehicleId'], ['note'], ['amount', 'interest', 'category'], ['startDate', 'endDate']] as const;

function* corrected(loanId: string, oldPlan: Plan, due: Expense[]): Lookup<Change[]> {
  const changes: Change[] = [];
  const dropped: string[] = [];
  for (const expense of yield* find('expenses', { loanId })) {
    const occurrence = expense.occurrence ?? 0;
    const [before, after] = [oldPlan(occurrence), due[occurrence - 1]];
    if (!after) {
      dropped.push(expense.id);
      continue;
    }
    const fields = fieldSets.filter((set) => set.some((field) => before?.[field] !== after[field])).flat();
    const correction = Object.fromEntries(fields.map((field) => [field, after[field]]));
    if (fields.length > 0) changes.push(put('expenses', { ...expense, ...correction }));
  }
  return [...changes, ...(yield* deletionOf('expenses', dropped))];
}
