import { memoized, sortBy } from '../collections';
import type { Books } from '../records/books';
import { ofCar } from '../records/indexes';
import type { Maintenance } from './maintenance';

const inOrder = memoized((services: Maintenance[]) =>
  sortBy(services, ({ date, mileage }) => date + String(mileage).padStart(7, '0')),
);

/** A car's maintenance, oldest first. Within a day, the odometer tells the order. */
export function servicesOf({ maintenance }: Pick<Books, 'maintenance'>, vehicleId: string): Maintenance[] {
  return inOrder(ofCar(maintenance, vehicleId));
}
