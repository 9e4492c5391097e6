import { toDecimal } from '@fleet/core/money/cents';
import { addMonths, type Day, type Month, monthOf, monthsOf } from '@fleet/core/time/days';
import { toInstant } from '@fleet/core/time/zones';
import { findRecords } from '@fleet/server/records/store';
import type { Write } from '@fleet/server/records/write';
import { create } from './create';

export async function addDemoPartners(write: Write, car: (name: string) => string, today: Day): Promise<void> {
  await create(write, 'partners', { name: 'Desert Shine', role: 'cleaner', phone: '(602) 555-0163' });
  await create(write, 'partners', { name: 'Ruben’s Garage', role: 'mechanic', phone: '(602) 555-0188' });

  const thisMonth = monthOf(today);
  const stated = monthsOf(addMonths(thisMonth, -5), addMonths(thisMonth, -2));
  await addInvestor(write, [car('CX-5'), car('Model 3')], stated);
  // A bill that came late, so that the next statement has a correction.
  const lateBill = { category: 'repair', amount: '85.00', startDate: `${stated.at(-1)}-20`, note: 'Windscreen chip' };
  await create(write, 'expenses', { vehicleId: car('CX-5'), ...lateBill });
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
