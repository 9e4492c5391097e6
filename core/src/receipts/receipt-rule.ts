import type { Rule } from '../edits/edit';
import { findById } from '../edits/lookup';
import { put } from '../records/books';
import { fieldRefusal } from '../refusal';

export const receiptRule: Rule<'receipts'> = {
  *save(draft, { previous, now }) {
    if (!draft.expenseId === !draft.maintenanceId) {
      throw fieldRefusal('expenseId', 'A receipt belongs to one expense or one maintenance record');
    }
    // A maintenance record's expense goes when its cost is cleared, and must not take the receipt along.
    const expense = draft.expenseId ? yield* findById('expenses', draft.expenseId) : undefined;
    const owner = expense?.maintenanceId ? { expenseId: null, maintenanceId: expense.maintenanceId } : {};
    return [put('receipts', { ...draft, ...owner, createdAt: previous?.createdAt ?? now })];
  },
};
