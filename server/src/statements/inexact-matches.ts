import { groupBy, sortBy } from '@fleet/core/collections';
import { POSTING_DAYS } from '@fleet/core/expenses/same-charge';
import { guessCategory } from '@fleet/core/statements/descriptions';
import { dayNumber, earlierOf, laterOf } from '@fleet/core/time/days';
import { inTurns } from '../in-turns';
import { columnKey } from '../uploads/table';
import type { KnownExpense } from './known-expenses';
import { getRowDigest, type PlannedRow, type Planning } from './plan';
import type { Line } from './read-line';
import { getCarKey } from './toll-rows';

type Pairs = Map<PlannedRow, KnownExpense>;

/** The largest ratio between two amounts that can be one cost before and after a price change. */
const MAX_PRICE_RATIO = 2;
const POSTING_OFFSETS = Array.from({ length: 2 * POSTING_DAYS + 1 }, (_, index) => index - POSTING_DAYS);

/** Returns the values from which an expense row's key derives. */
export function identifyExpenseLine({ start, amount, description, car }: Line): (string | number)[] {
  return [start, amount, columnKey(description), getCarKey(car)];
}

/** An imported expense's `note` starts with its row's description. */
const getTextKey = (text: string): string => columnKey(text.split(' · ')[0] ?? '');
const isFromSheet = ({ statementKey }: KnownExpense): boolean => Boolean(statementKey?.startsWith('expense_sheet'));

/** Pairs each of `rows` with the first of its candidates that no earlier row has. */
async function pairWithFirst(
  rows: PlannedRow[],
  listCandidates: (row: PlannedRow) => KnownExpense[] | undefined,
): Promise<Pairs> {
  const pairs: Pairs = new Map();
  const pairedExpenses = new Set<KnownExpense>();
  await inTurns(rows, (row) => {
    const expense = listCandidates(row)?.find((candidate) => !pairedExpenses.has(candidate));
    if (!expense) return;
    pairs.set(row, expense);
    pairedExpenses.add(expense);
  });
  return pairs;
}

/** Pairs a sheet's `rows` with the `expenses` that were imported from the same rows with other amounts. */
export function pairCorrectedAmounts(rows: PlannedRow[], expenses: KnownExpense[], planning: Planning): Promise<Pairs> {
  const expensesByDay = groupBy(expenses.filter(isFromSheet), ({ startDate }) => startDate);

  function isSameRow({ line, description, category, vehicleId }: PlannedRow, expense: KnownExpense): boolean {
    const hasSameText = description
      ? getTextKey(description) === getTextKey(expense.note)
      : category === expense.category;
    if (!hasSameText) return false;
    if (description && vehicleId && vehicleId === expense.vehicleId) return true;
    const formerDigest = getRowDigest(identifyExpenseLine({ ...line, amount: expense.amount }), planning);
    return Boolean(expense.statementKey?.includes(formerDigest));
  }

  return pairWithFirst(rows, (row) => expensesByDay.get(row.date)?.filter((expense) => isSameRow(row, expense)));
}

/** Pairs a sheet's `rows` with imported `expenses` that differ only in date, within the period of `fileRows`. */
export function pairCorrectedDates(
  rows: PlannedRow[],
  expenses: KnownExpense[],
  fileRows: PlannedRow[],
): Promise<Pairs> {
  const dates = fileRows.map(({ date }) => date);
  const lastDate = dates.reduce(laterOf, '');
  const firstDate = dates.reduce(earlierOf, lastDate);
  const expensesByContent = groupBy(
    expenses.filter(isFromSheet).filter(({ startDate }) => startDate >= firstDate && startDate <= lastDate),
    ({ vehicleId, amount, note }) => `${vehicleId} ${amount} ${getTextKey(note)}`,
  );
  return pairWithFirst(rows, ({ vehicleId, amount, description }) =>
    expensesByContent.get(`${vehicleId} ${amount} ${getTextKey(description)}`),
  );
}

/** Pairs each recurring expense or loan payment among `expenses` with the nearest in amount of the ticked `rows`. */
export async function pairChangedPrices(rows: PlannedRow[], expenses: KnownExpense[]): Promise<Pairs> {
  const pairs: Pairs = new Map();
  const occurrences = expenses.filter(
    ({ recurringId, loanId, statementKey }) => (recurringId || loanId) && !statementKey,
  );
  if (occurrences.length === 0) return pairs;
  const rowsByDay = groupBy(
    rows.filter(({ ticked }) => ticked),
    ({ date }) => dayNumber(date),
  );
  await inTurns(occurrences, (occurrence) => {
    const nearbyRows = POSTING_OFFSETS.flatMap(
      (offset) => rowsByDay.get(dayNumber(occurrence.startDate) + offset) ?? [],
    );
    const candidates = nearbyRows.filter((row) => !pairs.has(row) && mayBeOccurrence(row, occurrence));
    const [nearestRow] = sortBy(candidates, ({ amount }) => Math.abs(amount - occurrence.amount));
    if (nearestRow) pairs.set(nearestRow, occurrence);
  });
  return pairs;
}

function mayBeOccurrence(row: PlannedRow, { vehicleId, category, amount, note }: KnownExpense): boolean {
  if (row.vehicleId && vehicleId && row.vehicleId !== vehicleId) return false;
  if (Math.max(row.amount, amount) > Math.min(row.amount, amount) * MAX_PRICE_RATIO) return false;
  return row.category === category || row.category === 'other' || row.category === guessCategory(note);
}
