import { adjustmentName } from '@fleet/core/adjustments/adjustment';
import { TURO } from '@fleet/core/imports/trip-event';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useRecord, useToday } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { SwitchRow } from '../../ui/form/choice-fields';
import { DayField } from '../../ui/form/date-fields';
import { DeleteButton } from '../../ui/form/delete-button';
import { FormScreen } from '../../ui/form/form-screen';
import { AmountField, TextField } from '../../ui/form/typed-fields';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { CarField, useOnlyCar } from '../vehicles/car-options';

// A phone's number pad has no minus sign.
const directions = ['Paid to you', 'Taken from you'] as const;

export function AdjustmentForm({ route: { params } }: ScreenProps<'AdjustmentForm'>): ReactNode {
  const record = useRecord('adjustments', params.id);
  const form = useRecordForm('adjustments', {
    record,
    defaults: { date: useToday(), vehicleId: useOnlyCar(), ...params.defaults },
  });
  const [isTaken, setTaken] = useState((record?.amount ?? 0) < 0);
  const { control } = form;
  const [tripId, repaysTolls] = useWatch({ control, name: ['tripId', 'repaysTolls'] });
  const trip = useRecord('trips', tripId);
  const title = `${params.id ? 'Edit' : 'New'} ${adjustmentName({ repaysTolls }).toLowerCase()}`;

  function turn(direction: (typeof directions)[number]): void {
    if ((direction === 'Taken from you') === isTaken) return;
    setTaken(!isTaken);
    const amount = form.getValues('amount');
    if (amount) form.setValue('amount', -amount, { shouldDirty: true });
  }

  return (
    <FormScreen title={title} form={form}>
      <AmountField hero negated={isTaken} autoFocus={!params.id} control={control} name="amount" label="Amount" />
      <Segmented options={directions} value={isTaken ? 'Taken from you' : 'Paid to you'} onChange={turn} />
      <Rows>
        {tripId ? (
          <SwitchRow
            label="Repays tolls"
            value={repaysTolls}
            onChange={(value) => form.setValue('repaysTolls', value, { shouldDirty: true })}
          />
        ) : (
          <CarField control={control} name="vehicleId" label="Car" noCar="Unassigned" />
        )}
        <DayField control={control} name="date" label="Date" />
        <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      </Rows>
      <Text variant="caption">
        {repaysTolls
          ? 'It lowers what is left to claim on this trip, and counts as a reimbursement.'
          : 'For income that is not rent by the night, such as a damage payment or a platform’s fine. It counts on one day.'}
      </Text>
      {trip?.source === 'platform' && trip.platformName === TURO && (
        <Notice tone="info">
          Turo’s exports bring in what it pays or takes for a trip. If you import them, adding that here counts it
          twice.
        </Notice>
      )}
      {record && <DeleteButton kind="adjustments" id={record.id} />}
    </FormScreen>
  );
}
