import { groupBy, sortBy } from '@fleet/core/collections';
import { POSTING_DAYS } from '@fleet/core/expenses/same-charge';
import { guessCategory } from '@fleet/core/statements/descriptions';
import { dayNumber, earlierOf, laterOf } from '@fleet/core/time/days';
import { inTurns } from '../in-turns';
import { columnKey } from '../uploads/table';
import type { KnownExpense } from './known-expenses';
import type { PlannedRow } from './plan';

export type Pairs = Map<PlannedRow, KnownExpense>;

/** The largest ratio between two amounts that can be one cost before and after a price change. */
const MAX_PRICE_RATIO = 1.25;
const POSTING_OFFSETS = Array.from({ length: 2 * POSTING_DAYS + 1 }, (_, index) => index - POSTING_DAYS);

/** An imported expense's `note` starts with its row's description. */
const getTextKey = (text: string): string => columnKey(text.split(' · ')[0] ?? '');

/**
 * Pairs the `rows` of a sheet with imported `expenses` that have their car, category and text, and either their day or
 * their amount. Only an expense within the period of `fileRows` can be an earlier version of one of them.
 */
export async function pairCorrectedRows(
  rows: PlannedRow[],
  expenses: KnownExpense[],
  fileRows: PlannedRow[],
): Promise<Pairs> {
  const dates = fileRows.map(({ date }) => date);
  const [firstDate, lastDate] = [dates.reduce(earlierOf), dates.reduce(laterOf)];
  const expensesByKey = new Map<string, KnownExpense>();
  await inTurns(expenses, (expense) => {
    const { statementKey, vehicleId, category, note, startDate, amount } = expense;
    if (!statementKey?.startsWith('expense_sheet') || startDate < firstDate || startDate > lastDate) return;
    for (const value of [startDate, amount])
      expensesByKey.set(`${vehicleId} ${category} ${getTextKey(note)} ${value}`, expense);
  });

  const pairs: Pairs = new Map();
  const pairedExpenses = new Set<KnownExpense>();
  await inTurns(rows, (row) => {
    const { vehicleId, category, description, date, amount } = row;
    const expense = [date, amount]
      .flatMap((value) => expensesByKey.get(`${vehicleId} ${category} ${getTextKey(description)} ${value}`) ?? [])
      .find((candidate) => !pairedExpenses.has(candidate));
    if (!expense) return;
    pairs.set(row, expense);
    pairedExpenses.add(expense);
  });
  return pairs;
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
