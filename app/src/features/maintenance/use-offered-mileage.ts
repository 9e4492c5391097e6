import type { FieldsOf } from '@fleet/core/records/kinds';
import { readingNearest } from '@fleet/core/vehicles/mileage-history';
import type { OdometerReading } from '@fleet/core/vehicles/odometer';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useAccount, useToday } from '../../data/hooks';
import type { SavingForm } from '../../ui/form/use-saving-form';
import { useMileageBooks } from '../mileage/use-mileage-books';

/** The mileage follows the car and the date until the host types one. Returns the reading offered for a past day. */
export function useOfferedMileage(
  { control, getFieldState, resetField }: SavingForm<FieldsOf<'maintenance'>>,
  car: Vehicle | undefined,
): OdometerReading | undefined {
  const books = useMileageBooks();
  const today = useToday();
  const { timezone } = useAccount();
  const [date, mileage] = useWatch({ control, name: ['date', 'mileage'] });
  const reading = car && date < today ? readingNearest(date, car, books, timezone) : undefined;
  const offered = (reading ?? car)?.mileage;

  useEffect(() => {
    if (offered !== undefined && !getFieldState('mileage').isDirty)
      resetField('mileage', { defaultValue: offered || null });
  }, [offered, getFieldState, resetField]);

  return reading?.mileage === mileage ? reading : undefined;
}
