import { toDecimal } from '@fleet/core/money/cents';
import { NOTE_LIMIT } from '@fleet/core/records/fields';
import { purchaseBehind, type Sale, saysRefund, sellerOf } from '@fleet/core/statements/refunds';
import { groupInTurns, inTurns } from '../in-turns';
import { findRecords } from '../records/store';
import { applyEdit, type Write } from '../records/write';
import { expenseLabel, type KnownExpense } from './known-expenses';
import { recall, remember } from './memory';
import type { PlannedRow, Planning } from './plan';

interface Purchase extends Sale, Pick<KnownExpense, 'category'> {
  /** An expense that is already there, or the row of this file that adds it. */
  target: Pick<PlannedRow, 'recordId' | 'refundOf'>;
  isTyped: boolean;
}

/** Marks the money in that pays back a purchase, among these rows or the expenses already there. */
export async function withRefunds(
  rows: PlannedRow[],
  known: KnownExpense[],
  { scope }: Planning,
): Promise<PlannedRow[]> {
  const keys = rows.flatMap(({ standing, key }) => (standing === 'money_in' ? key : []));
  if (keys.length === 0) return rows;
  const taken = await recall(scope, 'refund', keys);
  const offered = await recall(scope, 'row', keys);
  const purchases = await groupInTurns(await purchasesAmong(rows, known), ({ seller }) => seller[0]);

  return inTurns(rows, (row): PlannedRow => {
    if (row.standing !== 'money_in') return row;
    if (taken.has(row.key)) return { ...row, standing: 'imported' };
    const seller = sellerOf(row.description);
    const purchase = purchaseBehind({ ...row, seller }, purchases.get(seller[0]) ?? []);
    if (!purchase) return row;
    // A second refund can only take what this one leaves.
    purchase.amount -= row.amount;
    const ticked = saysRefund(row.description) && !purchase.isTyped && !offered.has(row.key);
    const match = { date: purchase.date, label: expenseLabel(purchase) };
    return { ...row, ...purchase.target, standing: 'refund', ticked, match };
  });
}

async function purchasesAmong(rows: PlannedRow[], known: KnownExpense[]): Promise<Purchase[]> {
  // The file names the merchant better than the host's own note does.
  const described = new Map(rows.map(({ recordId, description }) => [recordId, description]));
  const stored = await inTurns(known, ({ id, note, amount, startDate, category, statementKey }) => ({
    seller: sellerOf(described.get(id) ?? note),
    amount,
    date: startDate,
    category,
    target: { recordId: id },
    isTyped: !statementKey,
  }));
  const addable = rows.filter(({ standing }) => standing === 'new' || standing === 'left_out');
  const inFile = await inTurns(addable, ({ row, description, amount, date, category }) => ({
    seller: sellerOf(description),
    amount,
    date,
    category,
    target: { refundOf: row },
    isTyped: false,
  }));
  // A loan's payments follow its schedule.
  return [...stored, ...inFile].filter(({ category }) => category !== 'loan');
}

export async function takeOff(write: Write, { key, amount }: PlannedRow, expenseId: string): Promise<void> {
  for (const { id, note, maintenanceId, ...expense } of await findRecords(write, 'expenses', { id: expenseId })) {
    const left = toDecimal(expense.amount - amount);
    const noted = [note, `${toDecimal(amount)} refunded`].filter(Boolean).join(' · ');
    const change = maintenanceId
      ? ({ kind: 'maintenance', id: maintenanceId, fields: { cost: left } } as const)
      : ({ kind: 'expenses', id, fields: { amount: left, note: noted.length > NOTE_LIMIT ? note : noted } } as const);
    await applyEdit(write, { action: 'update', ...change });
    await remember(write, 'refund', [[key, true]]);
  }
}
