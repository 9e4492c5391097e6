import type { Books, Change } from '@fleet/core/records/books';
import type { RecurringCost } from '@fleet/core/recurring-expenses/recurring-costs';
import type { Instant } from '@fleet/core/time/zones';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { encodeFields } from '../../data/editor';
import { useAccountData, useClient } from '../../data/hooks';
import { ignoreRefusal, tryEdit } from '../../data/view';
import { changedValues, type SavingForm } from '../../ui/form/use-saving-form';
import { useFormat } from '../../ui/format';
import { useConfirm } from '../../ui/sheet';

/** The changes that updating `cost` would make. An invalid update makes none: saving it reports the `Refusal`. */
function previewUpdate(books: Books, { kind, record }: RecurringCost, getFields: () => object, now: Instant): Change[] {
  return ignoreRefusal(() =>
    tryEdit(books, { action: 'update', kind, id: record.id, fields: encodeFields(kind, getFields()) }, now),
  );
}

/** The returned function resolves to true if the update deletes none of `cost`'s expenses, or the host confirms. */
export function useConfirmDeletions(): (cost: RecurringCost, getFields: () => object) => Promise<boolean> {
  const { view } = useAccountData();
  const { device } = useClient();
  const confirm = useConfirm();
  const format = useFormat();

  return async (cost, getFields) => {
    const { books } = view.getState();
    const deletions = previewUpdate(books, cost, getFields, device.now()).filter(({ record }) => !record);
    // An imported expense that the update replaces has no `occurrence`, and its receipts are moved.
    const expenseCount = deletions.filter(({ id }) => books.expenses.get(id)?.occurrence).length;
    if (expenseCount === 0) return true;
    const receiptCount = deletions.filter(({ kind }) => kind === 'receipts').length;
    const expensesText = format.count(expenseCount, cost.kind === 'loans' ? 'payment' : 'expense');
    const receiptsText = receiptCount > 0 ? ` and ${format.count(receiptCount, 'receipt')}` : '';
    return confirm({
      title: `Delete ${expensesText}${receiptsText}?`,
      text: `This change takes ${expensesText} out of your totals. Deleted notes and receipts cannot be brought back.`,
      yes: 'Save and delete',
    });
  };
}

/** Wraps `form.submit` in `useConfirmDeletions`. `getFields` builds the update, by default from the changed values. */
export function useDeletionCheck<Values extends FieldValues>(
  form: SavingForm<Values>,
  cost: RecurringCost | undefined,
  getFields?: (values: Values) => object,
): SavingForm<Values> {
  const confirmDeletions = useConfirmDeletions();
  const [initialValues] = useState(() => form.getValues());
  if (!cost) return form;
  const getUpdate = (): object => getFields?.(form.getValues()) ?? changedValues(initialValues, form.getValues());
  return { ...form, submit: async () => (await confirmDeletions(cost, getUpdate)) && form.submit() };
}
