import { dueBy } from '@fleet/core/expenses/occurrences';
import { POSTING_DAYS, pairUp } from '@fleet/core/expenses/same-charge';
import { paymentsUntilEnd } from '@fleet/core/loans/amortization';
import { smallestCoin } from '@fleet/core/money/cents';
import { planOfSeries } from '@fleet/core/recurring-expenses/recurring-expense';
import { listMerchantWords } from '@fleet/core/statements/descriptions';
import { addDays, type Day, laterOf } from '@fleet/core/time/days';
import { findRecords } from '../records/store';
import { type Occurrence, pairChangedPrices } from './changed-prices';
import type { KnownExpense } from './known-expenses';
import type { PlannedRow, Planning } from './plan';

/** Pairs bank `rows` with the occurrences still to come that they may pay at a changed price. */
export async function pairUpcomingOccurrences(
  rows: PlannedRow[],
  known: KnownExpense[],
  planning: Planning,
): Promise<Map<PlannedRow, Occurrence>> {
  return pairChangedPrices(rows, await findUpcomingOccurrences(rows, known, planning), isPayeeNamed);
}

/** Whether the first word of the row's merchant is in the occurrence's `note`, which for a loan is its lender. */
function isPayeeNamed({ description }: PlannedRow, { note }: Occurrence): boolean {
  const [payee] = listMerchantWords(description);
  return payee !== undefined && (note.match(/[\p{L}\d]+/gu) ?? []).some((word) => word.toLowerCase() === payee);
}

/**
 * Returns the occurrences that have not been added yet and may be the charge of one of `rows`.
 * Omits those with a charge of their exact amount among `rows` or `known`, which they will replace.
 */
async function findUpcomingOccurrences(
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
