import type { FieldsOf } from '@fleet/core/records/kinds';
import { addDays, daysBetween, earlierOf } from '@fleet/core/time/days';
import { dayIn, type LocalTime, toInstant, toLocal } from '@fleet/core/time/zones';
import { holdsCarOn } from '@fleet/core/trips/schedule';
import { localDaysOf, tripSpread } from '@fleet/core/trips/trip-days';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useAccount, useRecord, useToday } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { SwitchRow } from '../../ui/form/choice-fields';
import { DayRow, InstantField } from '../../ui/form/date-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { AmountField, TextField } from '../../ui/form/typed-fields';
import { type SavingForm, useRecordForm } from '../../ui/form/use-saving-form';
import { Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { SplitNotice } from '../finances/split-notice';
import { GuestField } from '../guests/guest-field';
import { CarField, useOnlyCar } from '../vehicles/car-options';
import { useTripsOfCar } from './use-clashes';

export function TripForm({ route: { params } }: ScreenProps<'TripForm'>): ReactNode {
  const record = useRecord('trips', params.id);
  const { timezone } = useAccount();
  const today = useToday();
  const onlyCar = useOnlyCar();
  const morningIn = (days: number): string => toInstant(`${addDays(today, days)}T10:00`, timezone);
  const defaults = {
    pickupAt: morningIn(1),
    returnAt: morningIn(4),
    ...params.defaults,
    vehicleId: params.defaults?.vehicleId ?? onlyCar,
  };
  const form = useRecordForm('trips', { record, defaults, together: ['pickupAt', 'returnAt'] });
  const { control } = form;
  return (
    <FormScreen title={params.id ? 'Edit trip' : 'New private trip'} form={form}>
      <Rows>
        <CarField control={control} name="vehicleId" label="Car" />
        <GuestField control={control} name="guestId" label="Guest" />
      </Rows>
      {record?.source === 'platform' ? (
        <Notice tone="info" icon={Lock}>
          The times and amounts come from {record.platformName}, and change only with the next import.
        </Notice>
      ) : (
        <RentalFields form={form} tripId={params.id} />
      )}
      <Rows>
        <TextField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
      </Rows>
    </FormScreen>
  );
}

function RentalFields({
  form,
  tripId,
}: {
  form: SavingForm<FieldsOf<'trips'>>;
  tripId: string | undefined;
}): ReactNode {
  const { control, setValue } = form;
  const { timezone } = useAccount();
  const today = useToday();
  const values = form.watch();
  const others = useTripsOfCar(values.vehicleId).filter(({ id }) => id !== tripId);
  const isBooked = values.vehicleId ? (day: string) => others.some((trip) => holdsCarOn(trip, day)) : undefined;
  const setPaidOn = (day: string): void =>
    setValue('paidAt', toInstant(`${day}T12:00`, timezone), { shouldDirty: true });

  /** A pickup moved past the return takes the return along, keeping the trip's length. */
  function keepReturnAfter(from: LocalTime, to: LocalTime): void {
    const back = toLocal(values.returnAt, timezone);
    if (to >= back) setValue('returnAt', toInstant(addDays(back, daysBetween(from, to)) + back.slice(10), timezone));
  }

  function setPaid(isPaid: boolean): void {
    const returnDay = dayIn(values.returnAt, timezone);
    setValue('payoutState', isPaid ? 'paid' : 'pending', { shouldDirty: true });
    if (isPaid && !values.paidAt) setPaidOn(earlierOf(returnDay, today));
  }

  return (
    <>
      <Rows>
        <InstantField control={control} name="pickupAt" label="Pickup" isBooked={isBooked} onMove={keepReturnAfter} />
        <InstantField control={control} name="returnAt" label="Return" isBooked={isBooked} />
      </Rows>
      <Rows>
        <AmountField control={control} name="grossAmount" label="Gross amount" />
        <AmountField control={control} name="platformFee" label="Fee" whenEmpty={0} />
        <SwitchRow label="Paid" value={values.payoutState === 'paid'} onChange={setPaid} />
        {values.payoutState === 'paid' && (
          <DayRow label="Paid on" value={values.paidAt && dayIn(values.paidAt, timezone)} onChange={setPaidOn} />
        )}
      </Rows>
      <SplitNotice spread={tripSpread({ ...values, ...localDaysOf(values, timezone) })} by="night" />
    </>
  );
}
