import { freeAndTaken, isSoldBefore } from '@fleet/core/availability/free-cars';
import { addDays, type Day, earlierOf } from '@fleet/core/time/days';
import { dayIn, toInstant } from '@fleet/core/time/zones';
import { holdsCarOn } from '@fleet/core/trips/schedule';
import { localDaysOf, tripSpread } from '@fleet/core/trips/trip-days';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useAccount, useRecord, useRecords, useToday } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { SwitchRow } from '../../ui/form/choice-fields';
import { DayRow } from '../../ui/form/date-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { AmountField, TextField } from '../../ui/form/typed-fields';
import { useFormValues } from '../../ui/form/use-form-values';
import { type SavingForm, useRecordForm } from '../../ui/form/use-saving-form';
import { endSentence, useFormat } from '../../ui/format';
import { Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ValueRow } from '../../ui/row';
import { HoldNotices } from '../availability/hold-notices';
import { useHoldsByCar, useHoldText, usualTimesFrom } from '../availability/use-holds';
import { SplitNotice } from '../finances/split-notice';
import { GuestField } from '../guests/guest-field';
import { CarField, useCars, useOnlyCar } from '../vehicles/car-options';
import { type TripFields, TripTimes } from './trip-times';
import { useTripsOfCar } from './use-clashes';

export function TripForm({ route: { params } }: ScreenProps<'TripForm'>): ReactNode {
  const record = useRecord('trips', params.id);
  const onlyCar = useOnlyCar();
  const { timezone } = useAccount();
  const defaults = {
    ...usualTimesFrom(addDays(useToday(), 1), timezone),
    ...params.defaults,
    vehicleId: params.defaults?.vehicleId ?? onlyCar,
  };
  const form = useRecordForm('trips', { record, defaults });
  const { control } = form;
  const [vehicleId, pickupAt, returnAt] = useWatch({ control, name: ['vehicleId', 'pickupAt', 'returnAt'] });
  const wanted = { pickupAt, returnAt, tripId: params.id };
  const holds = useHoldsByCar(wanted);
  const textOf = useHoldText(wanted);
  const isTaken = useTakenDays(vehicleId, params.id);
  const format = useFormat();
  const cars = useCars();
  const returnDay = dayIn(returnAt, timezone);
  const freeIds = new Set(freeAndTaken(cars, holds, returnDay).free.map(({ id }) => id));
  const soldCars = cars.filter((car) => isSoldBefore(car, returnDay));
  const findSoldCar = (carId: string | null): Vehicle | undefined => soldCars.find(({ id }) => id === carId);
  const soldCar = findSoldCar(vehicleId);

  function availabilityOf(carId: string): string | undefined {
    if (freeIds.has(carId)) return 'Free';
    const saleDate = findSoldCar(carId)?.saleDate;
    if (saleDate) return `Sold on ${format.day(saleDate)}`;
    const hold = holds.get(carId)?.[0];
    return hold && `Busy: ${textOf(hold)}`;
  }

  return (
    <FormScreen title={params.id ? 'Edit trip' : 'New private trip'} form={form}>
      <Rows>
        <CarField control={control} name="vehicleId" label="Car" offerFirst={freeIds} noteOn={availabilityOf} />
        <GuestField control={control} name="guestId" label="Guest" trip={record} />
      </Rows>
      {record?.source === 'platform' ? (
        <Notice tone="info" icon={Lock}>
          The times and amounts come from {record.platformName}, and change only with the next import.
        </Notice>
      ) : (
        <TripTimes form={form} isReturnKnown={Boolean(record ?? params.defaults?.id)} isBooked={isTaken} />
      )}
      {soldCar?.saleDate && !record?.cancelledAt && (
        <Notice tone="warning">
          {endSentence(`This trip ends after the sale of ${soldCar.name} on ${format.day(soldCar.saleDate)}`)} It still
          counts as that car’s income.
        </Notice>
      )}
      {vehicleId && !record?.cancelledAt && <HoldNotices holds={holds.get(vehicleId)} wanted={wanted} />}
      {record?.source === 'platform' ? <PaidFields form={form} /> : <MoneyFields form={form} />}
      <Rows>
        <TextField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
      </Rows>
    </FormScreen>
  );
}

function useTakenDays(vehicleId: string | null, tripId: string | undefined): ((day: Day) => boolean) | undefined {
  const trips = useTripsOfCar(vehicleId);
  const blocks = useRecords('blocks')
    .values()
    .filter((block) => block.vehicleId === vehicleId);
  if (!vehicleId) return undefined;
  return (day) =>
    trips.some((trip) => trip.id !== tripId && holdsCarOn(trip, day)) ||
    blocks.some(({ startDate, endDate }) => startDate <= day && day <= endDate);
}

function MoneyFields({ form }: { form: SavingForm<TripFields> }): ReactNode {
  const { control } = form;
  const { timezone } = useAccount();
  const format = useFormat();
  const values = useFormValues(control);
  const spread = tripSpread({ ...values, ...localDaysOf(values, timezone) });
  const showsEarnings = values.platformFee > 0 && !Number.isNaN(spread.amount);
  return (
    <>
      <Rows>
        <AmountField control={control} name="grossAmount" label="Gross amount" />
        <AmountField control={control} name="platformFee" label="Fee" whenEmpty={0} />
        {showsEarnings && <ValueRow label="You earn" value={format.money(spread.amount)} />}
      </Rows>
      {showsEarnings && spread.amount < 0 && !values.cancelledAt && (
        <Notice tone="warning">The fee is more than the gross amount, so this trip loses money.</Notice>
      )}
      <PaidFields form={form} />
      <SplitNotice spread={spread} by="night" />
    </>
  );
}

function PaidFields({ form }: { form: SavingForm<TripFields> }): ReactNode {
  const { control, setValue } = form;
  const { timezone } = useAccount();
  const today = useToday();
  const { payoutState, paidAt, returnAt } = useFormValues(control);
  const setPaidOn = (day: string): void =>
    setValue('paidAt', toInstant(`${day}T12:00`, timezone), { shouldDirty: true });

  function setPaid(isPaid: boolean): void {
    const returnDay = dayIn(returnAt, timezone);
    setValue('payoutState', isPaid ? 'paid' : 'pending', { shouldDirty: true });
    if (isPaid && !paidAt) setPaidOn(earlierOf(returnDay, today));
  }

  return (
    <Rows>
      <SwitchRow label="Paid" value={payoutState === 'paid'} onChange={setPaid} />
      {payoutState === 'paid' && (
        <DayRow label="Paid on" value={paidAt && dayIn(paidAt, timezone)} onChange={setPaidOn} />
      )}
    </Rows>
  );
}
