import { getDistinctName } from '@fleet/core/vehicles/car-names';
import { useRecords } from '../../data/hooks';

/** The name of the car with `vehicleId`, with its plate if another car has the same name. */
export function useCarName(vehicleId: string | null | undefined): string | undefined {
  const vehicles = useRecords('vehicles');
  const car = vehicles.get(vehicleId ?? '');
  return car && getDistinctName(car, vehicles.values());
}
