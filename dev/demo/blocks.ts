import { holdsByCar } from '@fleet/core/availability/free-cars';
import { emptyBooks } from '@fleet/core/records/books';
import { RecordMap } from '@fleet/core/records/record-map';
import { addDays, type Day } from '@fleet/core/time/days';
import { toInstant } from '@fleet/core/time/zones';
import { findRecords } from '@fleet/server/records/store';
import type { Write } from '@fleet/server/records/write';
import { create } from './create';

export async function blockFirstFreeDays(write: Write, vehicleId: string, today: Day): Promise<void> {
  const { timezone } = write.account;
  const books = { ...emptyBooks, trips: RecordMap.from(await findRecords(write, 'trips', { vehicleId })) };
  const midnight = (day: Day): string => toInstant(`${day}T00:00`, timezone);
  const isTaken = (day: Day): boolean =>
    holdsByCar(books, { pickupAt: midnight(day), returnAt: midnight(addDays(day, 3)) }, timezone).size > 0;
  let startDate = today;
  while (isTaken(startDate)) startDate = addDays(startDate, 1);
  await create(write, 'blocks', { vehicleId, startDate, endDate: addDays(startDate, 2), note: 'Bumper repair' });
}
