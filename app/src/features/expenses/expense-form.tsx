import { categoryNames, expenseSpread } from '@fleet/core/expenses/expense';
import { costsDue } from '@fleet/core/recurring-expenses/repeating';
import type { ReactNode } from 'react';
import { useRecord, useToday } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { ChipsField, optionsOf } from '../../ui/form/choice-fields';
import { DayField, PeriodField } from '../../ui/form/date-fields';
import { DeleteButton } from '../../ui/form/delete-button';
import { FormScreen } from '../../ui/form/form-screen';
import { AmountField, TextField } from '../../ui/form/typed-fields';
import { useFormValues } from '../../ui/form/use-form-values';
import { Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { SplitNotice } from '../finances/split-notice';
import { LoanNotice } from '../loans/loan-notice';
import { ReceiptRow } from '../receipts/receipt-row';
import { useReceiptDraft } from '../receipts/use-receipt-draft';
import { DeleteOccurrence } from '../recurring-expenses/delete-occurrence';
import { AppliesToField, RepeatField, SpreadField } from '../recurring-expenses/repeat-fields';
import { EndNotice, StartNotice } from '../recurring-expenses/repeat-notices';
import { CarField } from '../vehicles/car-options';
import { AlreadyImported } from './already-imported';
import { useExpenseForm } from './use-expense-form';

const categories = optionsOf(categoryNames);

export function ExpenseForm({ route: { params } }: ScreenProps<'ExpenseForm'>): ReactNode {
  const record = useRecord('expenses', params.id);
  const series = useRecord('recurringExpenses', record?.recurringId);
  const receipts = useReceiptDraft('expenseId', params.id);
  const form = useExpenseForm(record, params.defaults, receipts);
  const today = useToday();
  const { control } = form;
  const { amount, category, vehicleId, startDate, endDate, every, until, appliesTo } = useFormValues(control);
  const setsRepeat = series ? appliesTo === 'later' : !record?.loanId;
  const interval = setsRepeat ? every : null;
  // A refused expense is saved by itself before its series, so it replaces no imported one.
  const firstExpense = record ?? (params.defaults?.id ? { amount, category, vehicleId, startDate } : undefined);
  return (
    <FormScreen title={params.id ? 'Edit expense' : 'New expense'} form={form} unsaved={receipts.hasChanges}>
      <AmountField hero autoFocus={!params.id} control={control} name="amount" label="Amount" />
      {series && <AppliesToField form={form} every={series.every} />}
      <ChipsField control={control} name="category" label="Category" options={categories} />
      <Rows>
        <CarField control={control} name="vehicleId" label="Car" noCar="Fleet-wide" />
        {category === 'loan' && (
          <AmountField
            control={control}
            name="interest"
            label="Of which interest"
            placeholder="Optional"
            whenEmpty={null}
          />
        )}
        <PeriodField control={control} name="startDate" endName="endDate" label="Dates" />
        {setsRepeat && <RepeatField form={form} optional={!series} />}
        {interval && <SpreadField form={form} every={interval} />}
        {interval && <DayField control={control} name="until" label="Ends" optional />}
        <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
        <ReceiptRow draft={receipts} />
      </Rows>
      {interval && (
        <AlreadyImported
          control={control}
          costs={costsDue({ amount, category, vehicleId, startDate, until, every: interval }, today)}
          before={
            firstExpense &&
            costsDue({ ...firstExpense, every: interval, until: series ? until : firstExpense.startDate }, today)
          }
        />
      )}
      <SplitNotice spread={expenseSpread({ amount, startDate, endDate: endDate ?? startDate })} by="day" />
      {interval && !series && <StartNotice schedule={{ startDate, every: interval, until }} />}
      {interval && series && <EndNotice series={series} until={until} />}
      {interval && series && interval !== series.every && (
        <Notice tone="warning">
          Later ones get new dates. Any that are left over are deleted, with their receipts.
        </Notice>
      )}
      {category === 'loan' && <LoanNotice expense={record} vehicleId={vehicleId} />}
      {record &&
        (series ? (
          <DeleteOccurrence expense={record} series={series} />
        ) : (
          <DeleteButton kind="expenses" id={record.id} />
        ))}
    </FormScreen>
  );
}
