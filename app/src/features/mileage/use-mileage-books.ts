import type { MileageBooks } from '@fleet/core/vehicles/mileage-history';
import { useMemo } from 'react';
import { useRecords } from '../../data/hooks';

export function useMileageBooks(): MileageBooks {
  const readings = useRecords('readings');
  const maintenance = useRecords('maintenance');
  const trips = useRecords('trips');
  return useMemo(() => ({ readings, maintenance, trips }), [readings, maintenance, trips]);
}
