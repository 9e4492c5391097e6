import { z } from 'zod';
import { sortBy } from '../collections';
import { categoryNames, type Expense } from '../expenses/expense';
import { toDecimal } from '../money/cents';
import type { Books } from '../records/books';
import * as field from '../records/fields';
import { itemReference } from '../reports/item-reference';
import { type Receipt, receiptsBehind } from './receipt';

export const archiveRequest = z.object({ expenseIds: z.array(field.id) });

export interface ArchiveEntry {
  expenseId: string;
  receipt: Receipt;
  /** With no extension: `E-3F9A01C27B 2027-01-15 Insurance 310.00` */
  name: string;
}

/** These expenses' receipts. Each name starts with the reference of its row in the itemised report. */
export function archiveEntries(expenses: readonly Expense[], receipts: Books['receipts']): ArchiveEntry[] {
  const withReceipts = expenses.filter((expense) => receiptsBehind(receipts, expense).length > 0);
  return sortBy(withReceipts, ({ startDate, id }) => startDate + id).flatMap((expense) => {
    const { id, startDate, category, amount } = expense;
    const name = [itemReference('expenses', id), startDate, categoryNames[category], toDecimal(amount)].join(' ');
    return receiptsBehind(receipts, expense).map((receipt, at) => ({
      expenseId: id,
      receipt,
      name: at === 0 ? name : `${name} (${at + 1})`,
    }));
  });
}
