import { categoryNames, expenseSpread } from '@fleet/core/expenses/expense';
import type { ReactNode } from 'react';
import { useRecord, useToday } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { useUiState } from '../../shell/ui-state';
import { ChipsField, optionsOf } from '../../ui/form/choice-fields';
import { PeriodField } from '../../ui/form/date-fields';
import { DeleteButton } from '../../ui/form/delete-button';
import { FormScreen } from '../../ui/form/form-screen';
import { AmountField, TextField } from '../../ui/form/typed-fields';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { Rows } from '../../ui/layout';
import { SplitNotice } from '../finances/split-notice';
import { CarField, useOnlyCar } from '../vehicles/car-options';

const categories = optionsOf(categoryNames);

export function ExpenseForm({ route: { params } }: ScreenProps<'ExpenseForm'>): ReactNode {
  const record = useRecord('expenses', params.id);
  const [category, setLastCategory] = useUiState('lastCategory');
  const form = useRecordForm('expenses', {
    record,
    defaults: { category, startDate: useToday(), vehicleId: useOnlyCar(), ...params.defaults },
    together: ['startDate', 'endDate'],
    onSaved: (_id, values) => setLastCategory(values.category),
  });
  const { control } = form;
  const [amount, startDate, endDate] = form.watch(['amount', 'startDate', 'endDate']);
  return (
    <FormScreen title={params.id ? 'Edit expense' : 'New expense'} form={form}>
      <AmountField hero autoFocus={!params.id} control={control} name="amount" label="Amount" />
      <ChipsField control={control} name="category" label="Category" options={categories} />
      <Rows>
        <CarField control={control} name="vehicleId" label="Car" noCar="Fleet-wide" />
        <PeriodField control={control} name="startDate" endName="endDate" label="Dates" />
        <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      </Rows>
      <SplitNotice spread={expenseSpread({ amount, startDate, endDate: endDate ?? startDate })} by="day" />
      {record && <DeleteButton kind="expenses" id={record.id} />}
    </FormScreen>
  );
}
