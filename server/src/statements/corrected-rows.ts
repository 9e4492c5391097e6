import { type Day, daysBetween, earlierOf, laterOf } from '@fleet/core/time/days';
import { groupInTurns, inTurns } from '../in-turns';
import { columnKey } from '../uploads/table';
import type { KnownExpense } from './known-expenses';
import { type RowOrigin, recall } from './memory';
import type { PlannedRow, Planning } from './plan';

/** How far a correction can move a row that keeps neither its day nor its amount. It covers a mistyped month. */
const MAX_CORRECTION_DAYS = 31;
/** The `sheetId` of the rows that were stored without one. */
const LEGACY_SHEET_ID = 'legacy';

export const isWithinCorrection = (rowDate: Day, recordDate: Day): boolean =>
  Math.abs(daysBetween(rowDate, recordDate)) <= MAX_CORRECTION_DAYS;

/**
 * Creates the test of whether a row may replace a record that its sheet no longer lists. `importedRows` is not empty.
 * A sheet that drops its oldest rows and appends newer ones has corrected nothing.
 */
export function createReplacementTest(importedRows: PlannedRow[]): (rowDate: Day, recordDate: Day) => boolean {
  const dates = importedRows.map(({ date }) => date);
  const [firstDate, lastDate] = [dates.reduce(earlierOf), dates.reduce(laterOf)];
  return (rowDate, recordDate) => recordDate >= firstDate || rowDate <= lastDate;
}

export function getSheetId(origin: RowOrigin | undefined): string | undefined {
  return origin === true ? LEGACY_SHEET_ID : origin?.sheetId;
}

/** An imported expense's `note` starts with its row's description or, if that is empty, its category or car. */
const getTextKey = (text: string): string => columnKey(text.split(' · ')[0] ?? '');

function listTextKeys({ line: { description, category, car } }: PlannedRow): string[] {
  return (description ? [description] : ['', category, car]).map(getTextKey);
}

/** Where the file gives no car or category, the host may have chosen one in the preview. */
function hasSameSubject(row: PlannedRow, { vehicleId, category }: KnownExpense): boolean {
  return (!row.vehicleId || row.vehicleId === vehicleId) && (row.category === 'other' || row.category === category);
}

/** Pairs the `rows` of a sheet with the imported `expenses` that have their car, category and text. */
export async function pairCorrectedRows(
  rows: PlannedRow[],
  expenses: KnownExpense[],
  { fileRows, importedRows }: { fileRows: PlannedRow[]; importedRows: PlannedRow[] },
  { scope }: Planning,
): Promise<Map<PlannedRow, KnownExpense>> {
  const pairs = new Map<PlannedRow, KnownExpense>();
  const sheetExpenses = expenses.filter(({ statementKey }) => statementKey?.startsWith('expense_sheet'));
  if (rows.length === 0 || importedRows.length === 0 || sheetExpenses.length === 0) return pairs;

  const keys = [...importedRows.map(({ key }) => key), ...sheetExpenses.map(({ statementKey }) => statementKey ?? '')];
  const origins = await recall(scope, 'row', keys);
  const sheetIds = new Set(importedRows.map(({ key }) => getSheetId(origins.get(key))));
  const mayReplace = createReplacementTest(importedRows);
  const wasInSheet = (row: PlannedRow, { statementKey, startDate }: KnownExpense): boolean =>
    sheetIds.has(getSheetId(origins.get(statementKey ?? ''))) && mayReplace(row.date, startDate);
  const dates = fileRows.map(({ date }) => date);
  const [firstDate, lastDate] = [dates.reduce(earlierOf), dates.reduce(laterOf)];
  const isInPeriod = ({ startDate }: KnownExpense): boolean => startDate >= firstDate && startDate <= lastDate;

  const pairedExpenses = new Set<KnownExpense>();
  async function pairBy(
    getValue: (charge: { date: Day; amount: number }) => string | number,
    fits: (row: PlannedRow, expense: KnownExpense) => boolean,
  ): Promise<void> {
    const expensesByKey = await groupInTurns(
      sheetExpenses.filter((expense) => !pairedExpenses.has(expense)),
      ({ note, startDate, amount }) => `${getTextKey(note)} ${getValue({ date: startDate, amount })}`,
    );
    await inTurns(rows, (row) => {
      if (pairs.has(row)) return;
      const expense = listTextKeys(row)
        .map((textKey) => expensesByKey.get(`${textKey} ${getValue(row)}`))
        .map((group) => group?.find((candidate) => hasSameSubject(row, candidate) && fits(row, candidate)))
        .find(Boolean);
      if (!expense) return;
      pairs.set(row, expense);
      pairedExpenses.add(expense);
    });
  }

  const isUnpairedCandidate = (row: PlannedRow, expense: KnownExpense): boolean =>
    !pairedExpenses.has(expense) && (isInPeriod(expense) || wasInSheet(row, expense));
  await pairBy(({ date }) => date, isUnpairedCandidate);
  await pairBy(({ amount }) => amount, isUnpairedCandidate);
  // Nothing tells which of several such rows is the correction, so all of them are paired with the expense.
  await pairBy(
    () => '',
    (row, expense) => wasInSheet(row, expense) && isWithinCorrection(row.date, expense.startDate),
  );
  return pairs;
}
