import { addDays } from '@fleet/core/time/days';
import { dayIn } from '@fleet/core/time/zones';
import { findRecords } from '@fleet/server/records/store';
import type { Write } from '@fleet/server/records/write';
import { inventOilChanges } from '../invented/maintenance';
import { seededRandom } from '../invented/random';
import { create } from './create';

/** Every car has a service history, and the White Corolla's oil is due. */
export async function addDemoMaintenance(write: Write): Promise<void> {
  const random = seededRandom(7);
  const today = dayIn(write.now, write.account.timezone);
  const cars = (await findRecords(write, 'vehicles')).toSorted((a, b) => a.name.localeCompare(b.name));
  for (const car of cars) {
    const vehicleId = car.id;
    const left = car.name === 'White Corolla' ? 800 : random.between(2500, 4500);
    const visits = inventOilChanges(car, await findRecords(write, 'trips', { vehicleId }), left, random);
    if (car.make !== 'Tesla') for (const visit of visits) await create(write, 'maintenance', visit);

    const title = 'Rotate tyres';
    const ownReminderId = await create(write, 'ownReminders', { vehicleId, title, everyDistance: 7500 });
    await create(write, 'maintenance', { ...visits[0], type: 'tyres', note: title, cost: '35.00', ownReminderId });
    const dueDate = addDays(today, random.between(45, 170));
    await create(write, 'ownReminders', { vehicleId, title: 'Insurance', everyMonths: 6, dueDate });
  }
}
