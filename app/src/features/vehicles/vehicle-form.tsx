import { otherCarWithPlate } from '@fleet/core/vehicles/same-plate';
import { usualOilInterval } from '@fleet/core/vehicles/vehicle';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAccount, useRecord } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { ChipsField, optionsOf } from '../../ui/form/choice-fields';
import { DayField } from '../../ui/form/date-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { AmountField, NumberField, TextField } from '../../ui/form/typed-fields';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { Rows, SectionTitle, Stack } from '../../ui/layout';
import { OutOfSight } from '../../ui/out-of-sight';
import { Text } from '../../ui/text';
import { useMileageCheck } from '../mileage/use-mileage-check';
import { useOfferToEndCosts } from '../recurring-expenses/use-offer-to-end-costs';
import { statusBadges, useCars } from './car-options';
import { DeleteVehicle } from './delete-vehicle';
import { SaleNotice } from './sale-notice';
import { UndatedPriceNotice } from './undated-price-notice';

export function VehicleForm({ route: { params } }: ScreenProps<'VehicleForm'>): ReactNode {
  const record = useRecord('vehicles', params.id);
  const unit = useAccount().distanceUnit;
  const offerToEndCosts = useOfferToEndCosts(record);
  const unchecked = useRecordForm('vehicles', {
    record,
    defaults: { oilInterval: usualOilInterval[unit], ...params.defaults },
    async onSaved(_id, { status, saleDate }) {
      const isNewlyArchived = status === 'inactive' && record?.status !== 'inactive';
      const hasNewSaleDate = saleDate !== null && saleDate !== record?.saleDate;
      if (isNewlyArchived || hasNewSaleDate) await offerToEndCosts(saleDate);
    },
  });
  const form = useMileageCheck(unchecked, record);
  const { control } = form;
  // As they were on opening, or a new car would meet its own plate while the form closes.
  const [cars] = useState(useCars());
  const plate = useWatch({ control, name: 'plate' });
  const twin = otherCarWithPlate(cars, plate, params.id);
  const code = { control, placeholder: 'Optional', autoCapitalize: 'characters', autoCorrect: false } as const;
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
        <Stack gap={0}>
          <TextField {...code} name="plate" label="Plate" />
          {twin && (
            <Text role="status" variant="caption" color="warning" style={styles.warning}>
              {twin.name} has this plate too, so imports may not tell the two apart.
            </Text>
          )}
        </Stack>
        <TextField {...code} name="vin" label="VIN" />
        <TextField {...code} name="tollTag" label="Toll tag" />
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
      <OutOfSight>
        <SectionTitle title="Purchase and sale" />
        <Rows>
          <AmountField
            control={control}
            name="purchasePrice"
            label="Purchase price"
            placeholder="Optional"
            whenEmpty={null}
          />
          <DayField control={control} name="purchaseDate" label="Purchase date" optional />
          <AmountField control={control} name="salePrice" label="Sale price" placeholder="Optional" whenEmpty={null} />
          <DayField control={control} name="saleDate" label="Sale date" optional />
        </Rows>
        <UndatedPriceNotice control={control} />
        {record && <SaleNotice control={control} vehicleId={record.id} />}
        {record && <DeleteVehicle car={record} />}
      </OutOfSight>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ warning: { paddingBottom: 10 } });
