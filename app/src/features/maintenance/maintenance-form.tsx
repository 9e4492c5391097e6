import type { Cost } from '@fleet/core/expenses/count-once';
import { categoryOfWork, maintenanceTypeNames } from '@fleet/core/maintenance/maintenance';
import type { FieldsOf } from '@fleet/core/records/kinds';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useAccount, useRecord, useRecords, useToday } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { ChipsField, optionsOf, PickerField } from '../../ui/form/choice-fields';
import { DayField } from '../../ui/form/date-fields';
import { DeleteButton } from '../../ui/form/delete-button';
import { FormScreen } from '../../ui/form/form-screen';
import { AmountField, NumberField, TextField } from '../../ui/form/typed-fields';
import { useFormValues } from '../../ui/form/use-form-values';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { useFormat } from '../../ui/format';
import { Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { AlreadyImported } from '../expenses/already-imported';
import { useMileageCheck } from '../mileage/use-mileage-check';
import { ReceiptRow } from '../receipts/receipt-row';
import { useReceiptDraft } from '../receipts/use-receipt-draft';
import { CarField, useOnlyCar } from '../vehicles/car-options';
import { OfferedMileage } from './offered-mileage';

const types = optionsOf(maintenanceTypeNames);

function costsOf({ vehicleId, type, cost, date }: FieldsOf<'maintenance'>): Cost[] {
  return [{ vehicleId, category: categoryOfWork(type), amount: cost, date }];
}

export function MaintenanceForm({ route: { params } }: ScreenProps<'MaintenanceForm'>): ReactNode {
  const record = useRecord('maintenance', params.id);
  const format = useFormat();
  const receipts = useReceiptDraft('maintenanceId', params.id);
  const onlyCarId = useOnlyCar();
  const initialCar = useRecord('vehicles', params.defaults?.vehicleId ?? onlyCarId);
  const unchecked = useRecordForm('maintenance', {
    record,
    defaults: {
      type: 'oil_change',
      date: useToday(),
      vehicleId: initialCar?.id,
      mileage: initialCar?.mileage || null,
      ...params.defaults,
    },
    onSaved: receipts.save,
  });
  const values = useFormValues(unchecked.control);
  const { vehicleId, mileage } = values;
  const car = useRecord('vehicles', vehicleId);
  const carMileage = car?.mileage;
  const isCarChanged = vehicleId !== (record ?? params.defaults)?.vehicleId;
  const isNewReading = isCarChanged || mileage !== record?.mileage;
  const form = useMileageCheck(unchecked, car, { mayBeOld: true, isCarChanged });
  const { control } = form;
  // A record that the server refused arrives as `defaults` with an `id`, and keeps the mileage that the host entered.
  const isNewRecord = !params.id && !params.defaults?.id;
  const reminders = [...useRecords('ownReminders').values()]
    .filter((reminder) => reminder.vehicleId === vehicleId)
    .map(({ id, title }) => ({ value: id, label: title }));

  return (
    <FormScreen title={params.id ? 'Edit maintenance' : 'Log maintenance'} form={form} unsaved={receipts.hasChanges}>
      <ChipsField control={control} name="type" label="Type" options={types} />
      <Rows>
        <CarField control={control} name="vehicleId" label="Car" />
        <DayField control={control} name="date" label="Date" />
        <NumberField control={control} name="mileage" label="Mileage" unit={useAccount().distanceUnit} />
        <AmountField control={control} name="cost" label="Cost" whenEmpty={0} />
        {reminders.length > 0 && (
          <PickerField
            control={control}
            name="ownReminderId"
            label="Finishes your reminder"
            options={[{ value: null, label: 'None' }, ...reminders]}
          />
        )}
        <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
        <ReceiptRow draft={receipts} />
      </Rows>
      {car && isNewRecord && <OfferedMileage form={form} car={car} />}
      <AlreadyImported control={control} costs={costsOf(values)} before={record && costsOf(record)} />
      <Text variant="caption">A cost goes into the car’s expenses, so there is no need to add it twice.</Text>
      {carMileage !== undefined && mileage !== null && mileage > carMileage && isNewReading && (
        <Notice tone="accent" icon={Gauge}>
          This raises the car’s mileage from {format.distance(carMileage)} to {format.distance(mileage)}.
        </Notice>
      )}
      {record && record.mileage === carMileage && mileage !== null && mileage < record.mileage && (
        <Notice tone="warning" icon={Gauge}>
          The car stays at {format.distance(record.mileage)}. If that is wrong too, use Update mileage on the car.
        </Notice>
      )}
      {record && (
        <DeleteButton
          kind="maintenance"
          id={record.id}
          warning={record.cost > 0 ? `Its ${format.money(record.cost)} expense goes with it.` : undefined}
        />
      )}
    </FormScreen>
  );
}
