import type { Charge } from '@fleet/core/expenses/same-charge';
import { toDecimal } from '@fleet/core/money/cents';
import { NOTE_LIMIT } from '@fleet/core/records/fields';
import { purchaseBehind, type Sale, saysRefund, sellerOf } from '@fleet/core/statements/refunds';
import { groupInTurns, inTurns } from '../in-turns';
import { findRecords } from '../records/store';
import { applyEdit, type Write } from '../records/write';
import { expenseLabel, type KnownExpense } from './known-expenses';
import { recall, remember } from './memory';
import { listPendingRows, type StoredCredit } from './pending-credits';
import type { PlannedRow, Planning } from './plan';
import { createTollMatcher } from './toll-rows';

/** An expense that a refund can reduce. */
export interface Refundable extends Charge, Pick<KnownExpense, 'category'> {
  /** An expense that is already there, or the row of this file that adds it. */
  target: Pick<PlannedRow, 'recordId' | 'refundOf'>;
  isManuallyEntered: boolean;
}

/** Returns the purchase that `row` refunds, if any. Only a confident match is ticked by default. */
export type RefundMatcher = (row: PlannedRow) => { purchase: Refundable; isConfident: boolean } | undefined;

type Purchase = Refundable & Sale;

const isCredit = ({ standing }: PlannedRow): boolean => standing === 'money_in' || standing === 'top_up';

/**
 * Marks each credit in `rows` that refunds a purchase or a toll, in `rows` or in the `known` expenses.
 * Appends the `storedCredits` that refund one of `rows`.
 */
export async function withRefunds(
  rows: PlannedRow[],
  known: KnownExpense[],
  storedCredits: StoredCredit[],
  planning: Planning,
): Promise<PlannedRow[]> {
  const { scope, layout } = planning;
  const allRows = [...rows, ...listPendingRows(rows, storedCredits, planning)];
  const keys = allRows.filter(isCredit).map(({ key }) => key);
  if (keys.length === 0) return rows;
  const formerKeys = rows.filter(isCredit).flatMap(({ formerKey }) => formerKey ?? []);
  const taken = await recall(scope, 'refund', [...keys, ...formerKeys, ...storedCredits.map(({ key }) => key)]);
  for (const { key, newKey } of storedCredits) if (newKey && taken.has(key)) taken.set(newKey, true);
  const offered = await recall(scope, 'row', keys);
  const createMatcher = layout.kind === 'toll_statement' ? createTollMatcher : createPurchaseMatcher;
  const matchRefund = await createMatcher(rows, known);

  const matchedRows = await inTurns(allRows, (row): PlannedRow => {
    if (!isCredit(row)) return row;
    if (taken.has(row.key) || taken.has(row.formerKey ?? '')) return { ...row, standing: 'imported' };
    const refundMatch = matchRefund(row);
    if (!refundMatch) return row;
    const { purchase, isConfident } = refundMatch;
    // A second refund can only take what this one leaves.
    purchase.amount -= row.amount;
    const ticked = isConfident && !purchase.isManuallyEntered && !offered.has(row.key);
    const match = { date: purchase.date, label: expenseLabel(purchase) };
    return { ...row, ...purchase.target, standing: 'refund', ticked, match };
  });
  return matchedRows.filter(({ isFromEarlierFile, refundOf }) => !isFromEarlierFile || refundOf);
}

async function createPurchaseMatcher(rows: PlannedRow[], expenses: KnownExpense[]): Promise<RefundMatcher> {
  const purchases = await groupInTurns(await purchasesAmong(rows, expenses), ({ seller }) => seller[0]);
  return (row) => {
    const seller = sellerOf(row.description);
    const purchase = purchaseBehind({ ...row, seller }, purchases.get(seller[0]) ?? []);
    return purchase && { purchase, isConfident: saysRefund(row.description) };
  };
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
    isManuallyEntered: !statementKey,
  }));
  const addable = rows.filter(({ standing }) => standing === 'new' || standing === 'left_out');
  const inFile = await inTurns(addable, ({ row, description, amount, date, category }) => ({
    seller: sellerOf(description),
    amount,
    date,
    category,
    target: { refundOf: row },
    isManuallyEntered: false,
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
