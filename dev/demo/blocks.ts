import { holdsByCar } from '@fleet/core/availability/free-cars';
import { addDays, type Day } from '@fleet/core/time/days';
import { toInstant } from '@fleet/core/time/zones';
import { findRecords } from '@fleet/server/records/store';
import type { Write } from '@fleet/server/records/write';
import { create } from './create';

export async function blockFirstFreeDays(write: Write, vehicleId: string, today: Day): Promise<void> {
  const { timezone } = write.account;
  const trips = new Map((await findRecords(write, 'trips', { vehicleId })).map((trip) => [trip.id, trip]));
  const midnight = (day: Day): string => toInstant(`${day}T00:00`, timezone);
  const isTaken = (day: Day): boolean =>
    holdsByCar({ trips, blocks: new Map() }, { pickupAt: midnight(day), returnAt: midnight(addDays(day, 3)) }, timezone)
      .size > 0;
  let startDate = today;
  while (isTaken(startDate)) startDate = addDays(startDate, 1);
  await create(write, 'blocks', { vehicleId, startDate, endDate: addDays(startDate, 2), note: 'Bumper repair' });
}
