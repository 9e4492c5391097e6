import { earlierOf, laterOf } from '@fleet/core/time/days';
import { inTurns } from '../in-turns';
import { columnKey } from '../uploads/table';
import type { KnownExpense } from './known-expenses';
import type { PlannedRow } from './plan';
import { parseGermanCategory } from './sheet-categories';

/** An imported expense's `note` starts with its row's description. In Other, the row's category cell follows. */
const splitNote = (note: string): string[] => note.split(' · ');
const getTextKey = (text: string): string => columnKey(splitNote(text)[0] ?? '');

/**
 * Pairs the `rows` of a sheet with imported `expenses` that have their car, category and text, and either their day or
 * their amount. Only an expense within the period of `fileRows` can be an earlier version of one of them.
 */
export async function pairCorrectedRows(
  rows: PlannedRow[],
  expenses: KnownExpense[],
  fileRows: PlannedRow[],
): Promise<Map<PlannedRow, KnownExpense>> {
  const dates = fileRows.map(({ date }) => date);
  const [firstDate, lastDate] = [dates.reduce(earlierOf), dates.reduce(laterOf)];
  const expensesByKey = new Map<string, KnownExpense>();
  await inTurns(expenses, (expense) => {
    const { statementKey, vehicleId, category, note, startDate, amount } = expense;
    if (!statementKey?.startsWith('expense_sheet') || startDate < firstDate || startDate > lastDate) return;
    // An older import stored a row with a German category as Other.
    const currentCategory = (category === 'other' && parseGermanCategory(splitNote(note)[1] ?? '')) || category;
    for (const value of [startDate, amount])
      expensesByKey.set(`${vehicleId} ${currentCategory} ${getTextKey(note)} ${value}`, expense);
  });

  const pairs = new Map<PlannedRow, KnownExpense>();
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
