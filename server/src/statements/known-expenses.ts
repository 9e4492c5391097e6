import { groupBy } from '@fleet/core/collections';
import { toDecimal } from '@fleet/core/money/cents';
import type { EncodedOf } from '@fleet/core/records/kinds';
import { addDays, dayNumber, earlierOf, laterOf } from '@fleet/core/time/days';
import { sql } from 'kysely';
import type { Scope } from '../db/scope';
import type { PlannedRow } from './plan';

const fields = ['id', 'vehicleId', 'category', 'amount', 'startDate', 'note', 'statementKey', 'tollAt'] as const;
export type KnownExpense = Pick<EncodedOf<'expenses'>, (typeof fields)[number]>;

/** A bank can take a long weekend to post a purchase. */
const DAYS_APART = [0, -1, 1, -2, 2, -3, 3, -4, 4];
/** Reaches into the months before and after a file's. */
const MARGIN_DAYS = 62;

/** The expenses that came from these rows, wherever the host has moved them, and all others of that time. */
export async function expensesAround({ tx, accountId }: Scope, rows: PlannedRow[]): Promise<KnownExpense[]> {
  if (rows.length === 0) return [];
  const days = rows.map(({ date }) => date);
  const [from, to] = [addDays(days.reduce(earlierOf), -MARGIN_DAYS), addDays(days.reduce(laterOf), MARGIN_DAYS)];
  return tx
    .selectFrom('expenses')
    .select(fields)
    .where('accountId', '=', accountId)
    .where(sql<boolean>`(start_date between ${from} and ${to} or statement_key = any(${rows.map(({ key }) => key)}))`)
    .execute();
}

/** Pairs rows with expenses of the same amount, nearest days first. An expense accounts for one row at most. */
export function pairUp(
  rows: PlannedRow[],
  expenses: KnownExpense[],
  fits: (row: PlannedRow, expense: KnownExpense) => boolean,
): Map<PlannedRow, KnownExpense> {
  const free = groupBy(expenses, ({ amount, startDate }) => `${amount} ${dayNumber(startDate)}`);
  const amounts = new Set(expenses.map(({ amount }) => amount));
  const candidates = rows.filter(({ amount }) => amounts.has(toDecimal(amount)));
  const pairs = new Map<PlannedRow, KnownExpense>();
  for (const offset of DAYS_APART) {
    for (const row of candidates) {
      const ofDay = pairs.has(row) ? undefined : free.get(`${toDecimal(row.amount)} ${dayNumber(row.date) + offset}`);
      const expense = ofDay?.find((each) => fits(row, each));
      if (!ofDay || !expense) continue;
      ofDay.splice(ofDay.indexOf(expense), 1);
      pairs.set(row, expense);
    }
  }
  return pairs;
}
