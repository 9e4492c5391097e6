import { addDays, type Day } from '@fleet/core/time/days';
import type { Write } from '@fleet/server/records/write';
import { create } from './create';

export async function addDemoTasks(write: Write, car: (name: string) => string, today: Day): Promise<void> {
  for (const task of [
    { title: 'Replace the spare key’s battery', vehicleId: car('Wrangler'), dueDate: addDays(today, -1) },
    { title: 'Order floor mats', vehicleId: car('Sienna'), dueDate: addDays(today, 2) },
    { title: 'Renew the airport parking pass', dueDate: addDays(today, 12) },
    { title: 'Take new listing photos', vehicleId: car('Grey Corolla') },
    { title: 'Buy a second charging cable', vehicleId: car('Model 3'), dueDate: addDays(today, -9), done: true },
  ]) {
    await create(write, 'tasks', task);
  }
}
