import { daysLater } from '@fleet/core/availability/spans';
import type { FieldsOf } from '@fleet/core/records/kinds';
import { type Day, daysBetween } from '@fleet/core/time/days';
import { type LocalTime, toInstant, toLocal } from '@fleet/core/time/zones';
import { type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useAccount } from '../../data/hooks';
import { InstantField } from '../../ui/form/date-fields';
import { Rows } from '../../ui/layout';

export type TripFields = FieldsOf<'trips'>;

interface Props {
  form: Pick<UseFormReturn<TripFields>, 'control' | 'getValues' | 'setValue'>;
  /** The return that the form opened with is a fact, not a suggestion. */
  isReturnKnown?: boolean;
  isBooked?(day: Day): boolean;
}

export function TripTimes({ form: { control, getValues, setValue }, isReturnKnown, isBooked }: Props): ReactNode {
  const { timezone } = useAccount();
  const [isReturnChosen, setReturnChosen] = useState(isReturnKnown);

  /** The pickup takes the return along, keeping the trip's length. A chosen return stays until the pickup passes it. */
  function takeReturnAlong(from: LocalTime, to: LocalTime): void {
    const back = toLocal(getValues('returnAt'), timezone);
    if (isReturnChosen && to < back) return;
    setValue('returnAt', toInstant(daysLater(back, daysBetween(from, to)), timezone));
  }

  return (
    <Rows>
      <InstantField control={control} name="pickupAt" label="Pickup" isBooked={isBooked} onMove={takeReturnAlong} />
      <InstantField
        control={control}
        name="returnAt"
        label="Return"
        isBooked={isBooked}
        onMove={() => setReturnChosen(true)}
      />
    </Rows>
  );
}
