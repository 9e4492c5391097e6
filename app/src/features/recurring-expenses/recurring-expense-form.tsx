import { categoryNames } from '@fleet/core/expenses/expense';
import { costsDue } from '@fleet/core/recurring-expenses/repeating';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useRecord, useToday } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { ChipsField, optionsOf, PickerField, SwitchRow } from '../../ui/form/choice-fields';
import { DayField } from '../../ui/form/date-fields';
import { DeleteButton } from '../../ui/form/delete-button';
import { FormScreen } from '../../ui/form/form-screen';
import { AmountField, TextField } from '../../ui/form/typed-fields';
import { useFormValues } from '../../ui/form/use-form-values';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { AlreadyImported } from '../expenses/already-imported';
import { CarField, useOnlyCar } from '../vehicles/car-options';
import { intervalOptions } from './repeat-fields';
import { EndNotice, StartNotice } from './repeat-notices';
import { useDeletionCheck } from './use-deletion-check';

/** Sets what is yet to come. The expense form changes what has been added already. */
export function RecurringExpenseForm({ route: { params } }: ScreenProps<'RecurringExpenseForm'>): ReactNode {
  const record = useRecord('recurringExpenses', params.id);
  const today = useToday();
  const uncheckedForm = useRecordForm('recurringExpenses', {
    record,
    defaults: {
      category: 'insurance',
      every: 'month',
      startDate: today,
      vehicleId: useOnlyCar(),
      ...params.defaults,
    },
  });
  const form = useDeletionCheck(uncheckedForm, record && { kind: 'recurringExpenses', record });
  const { control } = form;
  const values = useFormValues(control);
  return (
    <FormScreen title={params.id ? 'Edit recurring expense' : 'New recurring expense'} form={form}>
      <AmountField hero autoFocus={!params.id} control={control} name="amount" label="Amount" />
      <ChipsField control={control} name="category" label="Category" options={optionsOf(categoryNames)} />
      <Rows>
        <CarField control={control} name="vehicleId" label="Car" noCar="Fleet-wide" />
        <DayField control={control} name="startDate" label="Starts" />
        <PickerField control={control} name="every" label="Repeat" options={intervalOptions} />
        <SwitchRow
          label={`Spread over the ${values.every}`}
          value={values.spread}
          onChange={(spread) => form.setValue('spread', spread, { shouldDirty: true })}
        />
        <DayField control={control} name="until" label="Ends" optional />
        <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      </Rows>
      {!record && <AlreadyImported control={control} costs={costsDue(values, today)} />}
      {record ? <EndNotice series={record} until={values.until} /> : <StartNotice schedule={values} />}
      {record && record.nextOccurrence > 1 && (
        <Notice tone="info" icon={CalendarClock}>
          This changes the ones yet to come. To start from an earlier one, open that expense.
        </Notice>
      )}
      {record && (
        <DeleteButton
          kind="recurringExpenses"
          id={record.id}
          warning="It stops repeating. The expenses it has added stay."
        />
      )}
    </FormScreen>
  );
}
