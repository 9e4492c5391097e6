import type { FieldsOf } from '@fleet/core/records/kinds';
import { dayOf } from '@fleet/core/time/zones';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { useTripsOfCar } from '../trips/use-clashes';

interface SaleNoticeProps {
  control: Control<FieldsOf<'vehicles'>>;
  vehicleId: string;
}

/** Warns of the car's trips that end after the form's `saleDate`. */
export function SaleNotice({ control, vehicleId }: SaleNoticeProps): ReactNode {
  const format = useFormat();
  const saleDate = useWatch({ control, name: 'saleDate' });
  const trips = useTripsOfCar(vehicleId);
  if (!saleDate) return null;
  const tripCount = trips.filter((trip) => !trip.cancelledAt && dayOf(trip.returnLocal) > saleDate).length;
  if (tripCount === 0) return null;
  return (
    <Notice tone="warning">
      {format.count(tripCount, 'trip ends', 'trips end')} after the sale. A trip counts as this car’s income until you
      cancel it or change its car.
    </Notice>
  );
}
