import { usualOilInterval } from '@fleet/core/vehicles/vehicle';
import type { ReactNode } from 'react';
import { useAccount, useRecord } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { ChipsField, optionsOf } from '../../ui/form/choice-fields';
import { DayField } from '../../ui/form/date-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { NumberField, TextField } from '../../ui/form/typed-fields';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { Rows } from '../../ui/layout';
import { statusBadges } from './car-options';
import { DeleteVehicle } from './delete-vehicle';

export function VehicleForm({ route: { params } }: ScreenProps<'VehicleForm'>): ReactNode {
  const record = useRecord('vehicles', params.id);
  const unit = useAccount().distanceUnit;
  const form = useRecordForm('vehicles', { record, defaults: { oilInterval: usualOilInterval[unit] } });
  const { control } = form;
  return (
    <FormScreen title={params.id ? 'Edit car' : 'New car'} form={form}>
      {record && <ChipsField control={control} name="status" label="Status" options={optionsOf(statusBadges)} />}
      <Rows>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="What you call it"
          autoCapitalize="words"
          autoFocus={!params.id}
        />
        <TextField control={control} name="make" label="Make" placeholder="Optional" autoCapitalize="words" />
        <TextField control={control} name="model" label="Model" placeholder="Optional" autoCapitalize="words" />
        <NumberField control={control} name="year" label="Year" placeholder="Optional" whenEmpty={null} />
        <TextField
          control={control}
          name="plate"
          label="Plate"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="vin"
          label="VIN"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Rows>
      <Rows>
        <NumberField control={control} name="mileage" label="Mileage" unit={unit} placeholder="0" whenEmpty={0} />
        <NumberField
          control={control}
          name="lastOilChangeMileage"
          label="Last oil change at"
          unit={unit}
          placeholder="Optional"
          whenEmpty={null}
        />
        <NumberField control={control} name="oilInterval" label="Change oil every" unit={unit} whenEmpty={null} />
        <DayField control={control} name="registrationDue" label="Registration due" optional />
      </Rows>
      {record && <DeleteVehicle car={record} />}
    </FormScreen>
  );
}
