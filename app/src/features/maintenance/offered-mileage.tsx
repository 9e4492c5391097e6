import type { FieldsOf } from '@fleet/core/records/kinds';
import { readingNearest } from '@fleet/core/vehicles/mileage-history';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import Gauge from 'lucide-react-native/icons/gauge';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useAccount, useToday } from '../../data/hooks';
import type { SavingForm } from '../../ui/form/use-saving-form';
import { endSentence, useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { useMileageBooks } from '../mileage/use-mileage-books';

interface Props {
  form: SavingForm<FieldsOf<'maintenance'>>;
  car: Vehicle;
}

/** Sets the `mileage` field from `car` and the date until the host edits it. A past date also gets a notice. */
export function OfferedMileage({ form, car }: Props): ReactNode {
  const { control, getFieldState, getValues, resetField } = form;
  const books = useMileageBooks();
  const format = useFormat();
  const today = useToday();
  const { timezone } = useAccount();
  const [date, mileage] = useWatch({ control, name: ['date', 'mileage'] });
  const reading = date < today ? readingNearest(date, car, books, timezone) : undefined;
  const offeredMileage = (reading ?? car).mileage || null;

  useEffect(() => {
    if (getValues('mileage') !== offeredMileage && !getFieldState('mileage').isDirty)
      resetField('mileage', { defaultValue: offeredMileage });
  }, [offeredMileage, getFieldState, getValues, resetField]);

  if (reading?.mileage !== mileage) return null;
  return (
    <Notice tone="info" icon={Gauge}>
      That mileage is the nearest reading, from {endSentence(format.day(reading.at))} Change it if you know the figure
      of the day.
    </Notice>
  );
}
