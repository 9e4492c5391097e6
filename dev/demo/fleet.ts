import type { Expense } from '@fleet/core/expenses/expense';
import { put } from '@fleet/core/records/books';
import { isRefusal } from '@fleet/core/refusal';
import { addDays, addMonths, type Day, monthOf } from '@fleet/core/time/days';
import { dayIn, toInstant } from '@fleet/core/time/zones';
import { saveChanges } from '@fleet/server/records/store';
import type { Write } from '@fleet/server/records/write';
import { findTable, type Table } from '@fleet/server/uploads/table';
import { isTripExportHeader } from '@fleet/server/uploads/trip-export/columns';
import { importTripExport } from '@fleet/server/uploads/trip-export/import';
import { readTripExport } from '@fleet/server/uploads/trip-export/read';
import { inventExpenses } from '../invented/expenses';
import { seededRandom } from '../invented/random';
import { inventTripExport } from '../invented/trips';
import { blockFirstFreeDays } from './blocks';
import { create } from './create';
import { addDemoMail } from './mail';
import { addDemoMaintenance } from './maintenance';
import { addDemoMessages } from './messages';
import { addDemoPartners } from './partners';
import { addDemoRecurringCosts } from './recurring-costs';
import { addDemoTasks } from './tasks';
import { addDemoTolls } from './tolls';

// The Grey Corolla is rented least and carries a loan, so it loses money.
const cars = [
  {
    name: 'White Corolla',
    model: 'Toyota Corolla 2021',
    plate: 'KDW4821',
    nightly: 4700,
    idleDays: 4,
    mileage: 21_000,
  },
  {
    name: 'Grey Corolla',
    model: 'Toyota Corolla 2021',
    plate: 'LPM7730',
    nightly: 4100,
    idleDays: 16,
    mileage: 39_000,
  },
  { name: 'Model 3', model: 'Tesla Model 3 2023', plate: 'EVX1093', nightly: 8200, idleDays: 2, mileage: 4000 },
  { name: 'Wrangler', model: 'Jeep Wrangler 2020', plate: 'TRL5568', nightly: 8800, idleDays: 10, mileage: 45_000 },
  { name: 'Sienna', model: 'Toyota Sienna 2022', plate: 'FAM2047', nightly: 7900, idleDays: 5, mileage: 17_000 },
  { name: 'CX-5', model: 'Mazda CX-5 2023', plate: 'MZD3310', nightly: 5800, idleDays: 3, mileage: 9000 },
].map((car, index) => ({ ...car, listingId: 71_001 + index }));

/** Six cars with 18 months behind them and a few weeks booked ahead. */
export async function fillDemoFleet(write: Write): Promise<void> {
  const random = seededRandom(2027);
  const today = dayIn(write.now, write.account.timezone);
  const from = `${addMonths(monthOf(today), -17)}-01`;
  const costs: Expense[] = [];
  const ids = new Map<string, string>();

  for (const { name, model: title, plate, mileage, nightly } of cars) {
    const [, make, model, year] = /^(\S+) (.+) (\d+)$/.exec(title) ?? [];
    const purchase = { purchasePrice: String(9000 + nightly * 3), purchaseDate: from };
    const registrationDue = addDays(today, 20 + 55 * ids.size);
    const id = await create(write, 'vehicles', {
      name,
      make,
      model,
      year: Number(year),
      plate,
      mileage,
      registrationDue,
      ...purchase,
    });
    ids.set(name, id);
    costs.push(...inventExpenses(id, { from, to: today }, random));
  }
  await saveChanges(
    write,
    costs.map((cost) => put('expenses', cost)),
  );

  const table = findTable(
    inventTripExport(cars, { from, to: addDays(today, 24) }, today, random),
    isTripExportHeader,
  ) as Table;
  await importTripExport(write, await readTripExport(table, 'USD'), { paidBefore: addDays(today, -2) }, write);
  const car = (name: string): string => ids.get(name) as string;
  await addPrivateTrips(write, car('Wrangler'), today);
  await addDemoMaintenance(write);
  await addDemoMail(write);
  await addDemoMessages(write);
  await addDemoRecurringCosts(write);
  await addDemoTolls(write);
  await addDemoTasks(write, car, today);
  await addDemoPartners(write, car, today);
  await blockFirstFreeDays(write, car('Grey Corolla'), today);
  await create(write, 'guests', { name: 'Renée Calloway', phone: '(480) 555-0117', notes: 'Asks for a child seat.' });
}

/** A regular borrows a car for two nights whenever it is free. */
async function addPrivateTrips(write: Write, vehicleId: string, today: Day): Promise<void> {
  const guestId = await create(write, 'guests', {
    name: 'Jonah Pike',
    phone: '(602) 555-0142',
    email: 'jonah@example.com',
  });
  for (let offset = -298; offset < 20; offset += 6) {
    const [pickupAt, returnAt] = [offset, offset + 2].map((days) =>
      toInstant(`${addDays(today, days)}T09:30`, write.account.timezone),
    );
    const payout = offset < -7 ? { payoutState: 'paid', paidAt: returnAt } : {};
    await create(write, 'trips', { vehicleId, guestId, pickupAt, returnAt, grossAmount: '210.00', ...payout }).catch(
      (error) => {
        if (!isRefusal(error, 'car_already_booked')) throw error;
      },
    );
  }
}
