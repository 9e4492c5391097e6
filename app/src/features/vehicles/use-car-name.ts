import { cached, memoized } from '@fleet/core/collections';
import type { Books } from '@fleet/core/records/books';
import { getDistinctName } from '@fleet/core/vehicles/car-names';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { useRecords } from '../../data/hooks';

// `getDistinctName` scans the fleet, and a list calls it for every row.
const getNameLookup = memoized((vehicles: Books['vehicles']) =>
  cached((car: Vehicle) => getDistinctName(car, vehicles.values())),
);

/** The name of the car with `vehicleId`, with its plate if another car has the same name. */
export function findCarName(vehicles: Books['vehicles'], vehicleId: string | null | undefined): string | undefined {
  const car = vehicles.get(vehicleId ?? '');
  return car && getNameLookup(vehicles)(car);
}

export function useCarName(vehicleId: string | null | undefined): string | undefined {
  return findCarName(useRecords('vehicles'), vehicleId);
}
