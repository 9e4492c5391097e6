import { z } from 'zod';
import { groupBy, memoized, sortBy } from '../collections';
import type { Expense } from '../expenses/expense';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';
import type { RecordMap } from '../records/record-map';

/** Says that a receipt exists, and for what. Its image stays on the server, outside the phone's copy. */
export const receipts = defineKind({
  noun: 'receipt',
  path: '/receipts',
  fields: { expenseId: field.optionalId, maintenanceId: field.optionalId },
  managed: {
    /** In bytes, once the image has reached the server. */
    size: z.int().nullable().default(null),
  },
  derived: { createdAt: field.instant },
});

export type Receipt = z.output<typeof receipts.record>;
type Receipts = RecordMap<Receipt>;

const byOwner = memoized((all: Receipts) =>
  groupBy(
    sortBy(all.values(), ({ createdAt, id }) => createdAt + id),
    ({ expenseId, maintenanceId }) => expenseId ?? maintenanceId,
  ),
);

/** Those of an expense or a maintenance record, oldest first. */
export const receiptsOf = (all: Receipts, ownerId: string): Receipt[] => byOwner(all).get(ownerId) ?? [];

/** A maintenance record's receipts also stand for its expense. */
export function receiptsBehind(all: Receipts, { id, maintenanceId }: Pick<Expense, 'id' | 'maintenanceId'>): Receipt[] {
  return receiptsOf(all, maintenanceId ?? id);
}
