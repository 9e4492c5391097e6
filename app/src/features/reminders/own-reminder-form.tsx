import type { ReactNode } from 'react';
import { useAccount, useRecord, useRecords } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { DayField } from '../../ui/form/date-fields';
import { DeleteButton } from '../../ui/form/delete-button';
import { FormScreen } from '../../ui/form/form-screen';
import { NumberField, TextField } from '../../ui/form/typed-fields';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { Rows, SectionTitle } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CarField } from '../vehicles/car-options';

export function OwnReminderForm({ route: { params } }: ScreenProps<'OwnReminderForm'>): ReactNode {
  const record = useRecord('ownReminders', params.id);
  const unit = useAccount().distanceUnit;
  const form = useRecordForm('ownReminders', { record, defaults: params.defaults });
  const wasLogged = useRecords('maintenance')
    .values()
    .some(({ ownReminderId }) => ownReminderId === params.id);
  const { control } = form;
  const optional = { control, placeholder: 'Optional', whenEmpty: null };
  return (
    <FormScreen title={params.id ? 'Edit reminder' : 'New reminder'} form={form}>
      <Rows>
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="Tyres, inspection…"
          autoFocus={!params.id}
        />
        {!params.id && <CarField control={control} name="vehicleId" label="Car" />}
      </Rows>
      <SectionTitle title="By distance" />
      <Rows>
        <NumberField {...optional} name="everyDistance" label="Distance between" unit={unit} />
        {!wasLogged && <NumberField {...optional} name="dueMileage" label="Next due at" unit={unit} />}
      </Rows>
      <SectionTitle title="By time" />
      <Rows>
        <NumberField {...optional} name="everyMonths" label="Months between" />
        {!wasLogged && <DayField control={control} name="dueDate" label="Next due on" optional />}
      </Rows>
      <Text variant="caption">
        With both, whichever comes first counts.{' '}
        {wasLogged
          ? 'It counts from the last time you logged this work.'
          : 'Leave “Next due” empty to count from today and the car’s mileage.'}
      </Text>
      {record && <DeleteButton kind="ownReminders" id={record.id} warning="The work you logged for it stays." />}
    </FormScreen>
  );
}
