import { categoryNames, type Expense } from '@fleet/core/expenses/expense';
import { fromDecimal } from '@fleet/core/money/cents';
import { addDays, earlierOf, laterOf } from '@fleet/core/time/days';
import { sql } from 'kysely';
import type { Scope } from '../db/scope';
import { inTurns } from '../in-turns';
import type { PlannedRow } from './plan';

const fields = [
  'id',
  'vehicleId',
  'category',
  'amount',
  'startDate',
  'note',
  'statementKey',
  'tollAt',
  'recurringId',
  'loanId',
] as const;
export type KnownExpense = Pick<Expense, (typeof fields)[number]>;

/** Reaches into the months before and after a file's. */
const MARGIN_DAYS = 62;

/** The expenses that came from these rows, wherever the host has moved them, and all others of that time. */
export async function expensesAround({ tx, accountId }: Scope, rows: PlannedRow[]): Promise<KnownExpense[]> {
  if (rows.length === 0) return [];
  const days = rows.map(({ date }) => date);
  const [from, to] = [addDays(days.reduce(earlierOf), -MARGIN_DAYS), addDays(days.reduce(laterOf), MARGIN_DAYS)];
  const found = await tx
    .selectFrom('expenses')
    .select(fields)
    .where('accountId', '=', accountId)
    .where(sql<boolean>`(start_date between ${from} and ${to} or statement_key = any(${rows.map(({ key }) => key)}))`)
    .execute();
  return inTurns(found, (expense) => ({ ...expense, amount: fromDecimal(expense.amount) }));
}

export const expenseLabel = ({ category }: Pick<Expense, 'category'>): string => `${categoryNames[category]} expense`;
