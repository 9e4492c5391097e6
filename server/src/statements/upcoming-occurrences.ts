import { dueBy } from '@fleet/core/expenses/occurrences';
import { POSTING_DAYS, pairUp } from '@fleet/core/expenses/same-charge';
import { paymentsUntilEnd } from '@fleet/core/loans/amortization';
import { smallestCoin } from '@fleet/core/money/cents';
import { planOfSeries } from '@fleet/core/recurring-expenses/recurring-expense';
import { addDays, type Day, laterOf } from '@fleet/core/time/days';
import { findRecords } from '../records/store';
import type { KnownExpense } from './known-expenses';
import type { PlannedRow, Planning } from './plan';

/** An occurrence of a recurring expense or a loan, which may not be an expense yet. */
export type Occurrence = Pick<KnownExpense, 'vehicleId' | 'category' | 'amount' | 'startDate' | 'note'>;

/**
 * Returns the occurrences that have not been added yet and may be the charge of one of `rows`.
 * Omits those with a charge of their exact amount among `rows` or `known`, which they will replace.
 */
export async function findUpcomingOccurrences(
  rows: PlannedRow[],
  known: KnownExpense[],
  { scope }: Planning,
): Promise<Occurrence[]> {
  if (rows.length === 0) return [];
  const lastDay = addDays(rows.map(({ date }) => date).reduce(laterOf), POSTING_DAYS);
  const occurrences = await findOccurrencesUntil(lastDay, scope);
  if (occurrences.length === 0) return [];
  const importedCharges = known
    .filter(({ statementKey, tollAt }) => statementKey && !tollAt)
    .map(({ amount, startDate }) => ({ amount, date: startDate }));
  const charged = new Set(pairUp([...importedCharges, ...rows], occurrences, () => true).values());
  return occurrences.filter((occurrence) => !charged.has(occurrence));
}

async function findOccurrencesUntil(lastDay: Day, scope: Planning['scope']): Promise<Occurrence[]> {
  const filter = { nextDate: { before: addDays(lastDay, 1) } };
  const recurringExpenses = await findRecords(scope, 'recurringExpenses', filter);
  const loans = await findRecords(scope, 'loans', filter);
  const payments = loans.flatMap((loan) =>
    paymentsUntilEnd(loan, smallestCoin(scope.account.currency))
      .slice(loan.nextOccurrence - 1)
      .filter(({ date }) => date <= lastDay)
      .map(
        ({ date, amount }): Occurrence => ({
          vehicleId: loan.vehicleId,
          category: 'loan',
          amount,
          startDate: date,
          note: loan.lender ?? '',
        }),
      ),
  );
  const expenses = recurringExpenses.flatMap(
    (series) => dueBy(lastDay, planOfSeries(series), series.nextOccurrence).due,
  );
  return [...expenses, ...payments];
}
