import { addDays, addMonths, monthOf } from '@fleet/core/time/days';
import { dayIn } from '@fleet/core/time/zones';
import { storeImage } from '@fleet/server/receipts/images';
import { findRecords } from '@fleet/server/records/store';
import type { Write } from '@fleet/server/records/write';
import { receiptPicture } from '../invented/receipt-picture';
import { create } from './create';

const loans = {
  'Grey Corolla': { principal: '20500.00', rate: '7.65', months: 60, lender: 'Saguaro Credit Union' },
  'Model 3': { principal: '28000.00', rate: '5.99', months: 72, lender: 'Copper State Bank' },
  Sienna: { principal: '20000.00', rate: '6', months: 60, lender: 'Saguaro Credit Union' },
};

export async function addDemoRecurringCosts(write: Write): Promise<void> {
  const today = dayIn(write.now, write.account.timezone);
  const startDate = `${addMonths(monthOf(today), -17)}-01`;
  const fees = { category: 'fees', startDate };
  await create(write, 'recurringExpenses', { ...fees, amount: '120.00', every: 'month', note: 'Airport parking' });
  await create(write, 'recurringExpenses', {
    ...fees,
    amount: '360.00',
    every: 'year',
    spread: true,
    note: 'GPS trackers',
  });

  for (const [name, terms] of Object.entries(loans)) {
    const [car] = await findRecords(write, 'vehicles', { name });
    await create(write, 'loans', { ...terms, vehicleId: car?.id, startDate });
  }

  const fuel = await findRecords(write, 'expenses', { category: 'fuel', startDate: { after: addDays(today, -60) } });
  for (const { id } of fuel)
    await storeImage(write, await create(write, 'receipts', { expenseId: id }), receiptPicture());
}
