import { holdsByCar } from '@fleet/core/availability/free-cars';
import { toDecimal } from '@fleet/core/money/cents';
import { addDays, addMonths, type Day, type Month, monthOf, monthsOf } from '@fleet/core/time/days';
import { dayIn, toInstant } from '@fleet/core/time/zones';
import { findRecords } from '@fleet/server/records/store';
import type { Write } from '@fleet/server/records/write';
import { create } from './fleet';

export async function addDemoSchedule(write: Write): Promise<void> {
  const today = dayIn(write.now, write.account.timezone);
  const cars = new Map((await findRecords(write, 'vehicles')).map(({ name, id }) => [name, id]));
  const car = (name: string): string => cars.get(name) as string;

  for (const task of [
    { title: 'Replace the spare key’s battery', vehicleId: car('Wrangler'), dueDate: addDays(today, -1) },
    { title: 'Order floor mats', vehicleId: car('Sienna'), dueDate: addDays(today, 2) },
    { title: 'Renew the airport parking pass', dueDate: addDays(today, 12) },
    { title: 'Take new listing photos', vehicleId: car('Grey Corolla') },
    { title: 'Buy a second charging cable', vehicleId: car('Model 3'), dueDate: addDays(today, -9), done: true },
  ]) {
    await create(write, 'tasks', task);
  }
  await create(write, 'guests', { name: 'Renée Calloway', phone: '(480) 555-0117', notes: 'Asks for a child seat.' });
  await create(write, 'partners', { name: 'Desert Shine', role: 'cleaner', phone: '(602) 555-0163' });
  await create(write, 'partners', { name: 'Ruben’s Garage', role: 'mechanic', phone: '(602) 555-0188' });
  await blockFirstFreeDays(write, car('Grey Corolla'), today);

  const thisMonth = monthOf(today);
  const stated = monthsOf(addMonths(thisMonth, -5), addMonths(thisMonth, -2));
  await addInvestor(write, [car('CX-5'), car('Model 3')], stated);
  // A bill that came late, so that the next statement has a correction.
  const lateBill = { category: 'repair', amount: '85.00', startDate: `${stated.at(-1)}-20`, note: 'Windscreen chip' };
  await create(write, 'expenses', { vehicleId: car('CX-5'), ...lateBill });
}

async function blockFirstFreeDays(write: Write, vehicleId: string, today: Day): Promise<void> {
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

/** An investor whose statement for each month was issued on the 2nd of the next, and paid. */
export async function addInvestor(write: Write, vehicleIds: string[], months: Month[]): Promise<string> {
  const contact = { name: 'Marta Ilves', phone: '(623) 555-0126', email: 'marta@example.com' };
  const partnerId = await create(write, 'partners', { ...contact, role: 'investor' });
  for (const vehicleId of vehicleIds) {
    await create(write, 'partnerShares', { partnerId, vehicleId, percent: '40', startDate: `${months[0]}-01` });
  }
  for (const month of months) {
    const date = `${addMonths(month, 1)}-02`;
    const then = { ...write, now: toInstant(`${date}T09:00`, write.account.timezone) };
    const id = await create(then, 'partnerStatements', { partnerId, month });
    const [{ balance = 0 } = {}] = await findRecords(write, 'partnerStatements', { id });
    if (balance > 0) await create(write, 'partnerPayments', { partnerId, date, amount: toDecimal(balance) });
  }
  return partnerId;
}
