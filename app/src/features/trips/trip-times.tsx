import type { FieldsOf } from '@fleet/core/records/kinds';
import { addDays, type Day, daysBetween } from '@fleet/core/time/days';
import { type LocalTime, toInstant, toLocal } from '@fleet/core/time/zones';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useAccount } from '../../data/hooks';
import { InstantField } from '../../ui/form/date-fields';
import { Rows } from '../../ui/layout';

export type TripFields = FieldsOf<'trips'>;

interface Props {
  form: UseFormReturn<TripFields>;
  isBooked?(day: Day): boolean;
}

export function TripTimes({ form: { control, getValues, setValue }, isBooked }: Props): ReactNode {
  const { timezone } = useAccount();

  /** A pickup moved past the return takes the return along, keeping the trip's length. */
  function keepReturnAfter(from: LocalTime, to: LocalTime): void {
    const back = toLocal(getValues('returnAt'), timezone);
    if (to >= back) setValue('returnAt', toInstant(addDays(back, daysBetween(from, to)) + back.slice(10), timezone));
  }

  return (
    <Rows>
      <InstantField control={control} name="pickupAt" label="Pickup" isBooked={isBooked} onMove={keepReturnAfter} />
      <InstantField control={control} name="returnAt" label="Return" isBooked={isBooked} />
    </Rows>
  );
}
