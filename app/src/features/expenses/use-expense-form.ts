import type { Expense } from '@fleet/core/expenses/expense';
import { occurrenceId } from '@fleet/core/expenses/occurrences';
import type { FieldsOf } from '@fleet/core/records/kinds';
import type { Interval } from '@fleet/core/recurring-expenses/intervals';
import { scheduleOf } from '@fleet/core/recurring-expenses/repeating';
import { Refusal } from '@fleet/core/refusal';
import { useRef } from 'react';
import { useEditor, useRecord, useToday } from '../../data/hooks';
import type { FormParams } from '../../shell/routes';
import { useUiState } from '../../shell/ui-state';
import { changedValues, type SavingForm, startingValues, useSavingForm } from '../../ui/form/use-saving-form';
import type { ReceiptDraft } from '../receipts/use-receipt-draft';
import { useDeletionCheck } from '../recurring-expenses/use-deletion-check';
import { useOnlyCar } from '../vehicles/car-options';

export interface ExpenseValues extends FieldsOf<'expenses'> {
  every: Interval | null;
  until: string | null;
  replacesImported: boolean;
  /** For an occurrence of a recurring expense. */
  appliesTo: 'one' | 'later';
}

const NOTHING_TO_ATTACH_TO = 'A repeating expense is added on its first day. Add the receipt then, or start it today.';

/** Saves one expense, a new recurring one, or an occurrence together with all later ones. */
export function useExpenseForm(
  record: Expense | undefined,
  given: FormParams<'expenses'>['defaults'],
  receipts: ReceiptDraft,
): SavingForm<ExpenseValues> {
  const editor = useEditor();
  const today = useToday();
  const series = useRecord('recurringExpenses', record?.recurringId);
  const [category, setLastCategory] = useUiState('lastCategory');
  const defaults = { category, startDate: today, vehicleId: useOnlyCar(), ...given };
  const saved = useRef<{ id: string | undefined; values: ExpenseValues }>({
    id: record?.id,
    values: {
      ...startingValues('expenses', record ?? defaults),
      every: series?.every ?? null,
      until: series?.until ?? null,
      replacesImported: series?.replacesImported ?? true,
      appliesTo: 'one',
    },
  });

  function startSeries(values: ExpenseValues, every: Interval, firstExpenseId: string | null = null): Promise<string> {
    return editor.create('recurringExpenses', { ...values, ...scheduleOf(values, every), firstExpenseId });
  }

  async function create(values: ExpenseValues): Promise<string> {
    if (!values.every) return editor.create('expenses', values);
    if (receipts.hasChanges && values.startDate > today) throw new Refusal('invalid', NOTHING_TO_ATTACH_TO);
    return occurrenceId(await startSeries(values, values.every), 1);
  }

  const getChanges = (values: ExpenseValues): Partial<ExpenseValues> =>
    changedValues(saved.current.values, values, ['startDate', 'endDate']);

  function getSeriesUpdate(values: ExpenseValues): Partial<FieldsOf<'recurringExpenses'>> {
    if (!values.every || values.appliesTo === 'one') return {};
    const { appliesTo, every, ...changed } = getChanges(values);
    const schedule = changed.startDate || every ? scheduleOf(values, values.every) : {};
    return { ...changed, ...schedule, fromOccurrence: record?.occurrence };
  }

  async function update(id: string, values: ExpenseValues): Promise<string> {
    if (series && values.appliesTo === 'later') {
      await editor.update('recurringExpenses', series.id, getSeriesUpdate(values));
      return id;
    }
    const { appliesTo, every, until, replacesImported, ...fields } = getChanges(values);
    if (Object.keys(fields).length > 0) await editor.update('expenses', id, fields);
    if (every && !series) await startSeries(values, every, id);
    return id;
  }

  /** Only an expense with the same `id` replaces a refused one, and lets the receipts that wait for it follow. */
  async function replaceRefused(id: string, values: ExpenseValues): Promise<void> {
    await editor.create('expenses', values, id);
    // With `every` unsaved, `update` starts any series from this expense.
    saved.current = { id, values: { ...values, every: null } };
  }

  const form = useSavingForm(saved.current.values, async (values) => {
    if (given?.id && !saved.current.id) await replaceRefused(given.id, values);
    const id = await (saved.current.id ? update(saved.current.id, values) : create(values));
    // If a receipt then fails, the next try must not add the expense again.
    saved.current = { id, values };
    setLastCategory(values.category);
    await receipts.save(id);
  });
  return useDeletionCheck(form, series && { kind: 'recurringExpenses', record: series }, getSeriesUpdate);
}
