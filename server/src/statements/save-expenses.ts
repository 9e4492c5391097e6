import { randomUUID } from 'node:crypto';
import { type Expense, expenses } from '@fleet/core/expenses/expense';
import { put } from '@fleet/core/records/books';
import { canBeAdded } from '@fleet/core/statements/choices';
import type { StatementKind } from '@fleet/core/statements/layout';
import { inTurns } from '../in-turns';
import { findRecords, saveChanges } from '../records/store';
import { applyEdit, type Write } from '../records/write';
import type { PlannedRow } from './plan';
import { takeOff } from './refunds';

const unmanaged = expenses.managed.parse({});

export async function saveExpenses(write: Write, ticked: PlannedRow[], kind: StatementKind): Promise<void> {
  const added = new Map(await inTurns(ticked.filter(canBeAdded), (row) => [row.row, expenseOf(row, kind)] as const));
  const newCars = new Map(
    ticked.flatMap(({ standing, recordId, vehicleId }) =>
      standing === 'changed' && recordId ? [[recordId, vehicleId]] : [],
    ),
  );
  const moved = (await findRecords(write, 'expenses', { id: { oneOf: [...newCars.keys()] } })).map((expense) => ({
    ...expense,
    vehicleId: newCars.get(expense.id) ?? null,
  }));
  await saveChanges(
    write,
    [...added.values(), ...moved].map((expense) => put('expenses', expense)),
  );
  for (const row of ticked) {
    const id = row.refundOf ? added.get(row.refundOf)?.id : row.recordId;
    if (id && row.standing === 'refund') await takeOff(write, row, id);
    if (id && row.standing === 'counted_top_up') await applyEdit(write, { action: 'delete', kind: 'expenses', id });
  }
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
