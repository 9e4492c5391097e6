import { randomUUID } from 'node:crypto';
import { type Expense, expenses } from '@fleet/core/expenses/expense';
import { put } from '@fleet/core/records/books';
import { canBeAdded } from '@fleet/core/statements/choices';
import type { StatementKind } from '@fleet/core/statements/layout';
import { findRecords, saveChanges } from '../records/store';
import { applyEdit, type Write } from '../records/write';
import type { PlannedRow } from './plan';
import { takeOff } from './refunds';

const unmanaged = expenses.managed.parse({});

export async function saveExpenses(write: Write, ticked: PlannedRow[], kind: StatementKind): Promise<void> {
  const added = new Map(ticked.filter(canBeAdded).map((row) => [row.row, expenseOf(row, kind)]));
  const changedRows = new Map(
    ticked.flatMap((row) => (row.standing === 'changed' && row.recordId ? [[row.recordId, row]] : [])),
  );
  const stored = await findRecords(write, 'expenses', { id: { oneOf: [...changedRows.keys()] } });
  const updated = stored.map((expense) => applyChangedRow(expense, changedRows.get(expense.id) as PlannedRow, kind));
  await saveChanges(
    write,
    [...added.values(), ...updated].map((expense) => put('expenses', expense)),
  );
  for (const row of ticked) {
    const id = row.refundOf ? added.get(row.refundOf)?.id : row.recordId;
    if (id && row.standing === 'refund') await takeOff(write, row, id);
    if (id && row.standing === 'counted_top_up') await applyEdit(write, { action: 'delete', kind: 'expenses', id });
  }
}

function applyChangedRow(expense: Expense, { key, amount, vehicleId }: PlannedRow, kind: StatementKind): Expense {
  if (kind === 'toll_statement') return { ...expense, vehicleId };
  return { ...expense, amount, interest: expense.interest && Math.min(expense.interest, amount), statementKey: key };
}

function expenseOf(
  { key, line, date, endDate, amount, category, vehicleId }: PlannedRow,
  kind: StatementKind,
): Expense {
  // The note keeps what the file said and the expense has no other place for.
  const said = [line.description, category === 'other' && line.category, !vehicleId && line.car];
  return {
    ...unmanaged,
    id: randomUUID(),
    vehicleId,
    category,
    amount,
    startDate: date,
    endDate,
    note: said.filter(Boolean).join(' · '),
    interest: null,
    statementKey: key,
    tollAt: kind === 'toll_statement' ? line.start : null,
  };
}
