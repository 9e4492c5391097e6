import type { Hold } from '@fleet/core/availability/spans';
import { reasonNames } from '@fleet/core/blocks/block';
import { isInTheWay } from '@fleet/core/blocks/blocked-days';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRecord, useToday } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { ChipsField, optionsOf } from '../../ui/form/choice-fields';
import { PeriodField } from '../../ui/form/date-fields';
import { DeleteButton } from '../../ui/form/delete-button';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/typed-fields';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { Rows } from '../../ui/layout';
import { Text } from '../../ui/text';
import { HoldNotices } from '../availability/hold-notices';
import { useTripsOfCar } from '../trips/use-clashes';
import { CarField, useOnlyCar } from '../vehicles/car-options';

const reasons = optionsOf(reasonNames);

export function BlockForm({ route: { params } }: ScreenProps<'BlockForm'>): ReactNode {
  const record = useRecord('blocks', params.id);
  const today = useToday();
  const form = useRecordForm('blocks', {
    record,
    defaults: { startDate: today, endDate: today, vehicleId: useOnlyCar(), ...params.defaults },
    together: ['startDate', 'endDate'],
  });
  const { control } = form;
  const [vehicleId, startDate, endDate] = useWatch({ control, name: ['vehicleId', 'startDate', 'endDate'] });
  const covered = useTripsOfCar(vehicleId)
    .filter((trip) => trip.vehicleId && !trip.cancelledAt && isInTheWay({ startDate, endDate }, trip))
    .map((trip): Hold => ({ kind: 'trip', record: trip }));
  return (
    <FormScreen title={params.id ? 'Blocked days' : 'Block days'} form={form}>
      <ChipsField control={control} name="reason" label="Reason" options={reasons} />
      <Rows>
        <CarField control={control} name="vehicleId" label="Car" />
        <PeriodField control={control} name="startDate" endName="endDate" label="Days" />
        <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      </Rows>
      <HoldNotices holds={covered} />
      <Text variant="caption">
        This stops new private trips. It cancels none, and Turo does not see it, so block the days there too.
      </Text>
      {record && <DeleteButton kind="blocks" id={record.id} warning="The car can be booked on those days again." />}
    </FormScreen>
  );
}
