import { groupBy, memoized, sortBy } from '../collections';
import type { Books } from '../records/books';

/** Each car's maintenance, oldest first. Within a day, the odometer tells the order. */
export const servicesByCar = memoized((records: Books['maintenance']) =>
  groupBy(
    sortBy(records.values(), ({ date, mileage }) => date + String(mileage).padStart(7, '0')),
    ({ vehicleId }) => vehicleId,
  ),
);
