import { expect, test } from 'vitest';
import { receiptPicture } from '../../dev/invented/receipt-picture';
import { setOffline } from './offline-steps';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

/** An offline phone with the form of an expense open. */
async function openOfflineExpense() {
  const host = await server.newHost();
  const { id: vehicleId } = await host.post('/vehicles', { name: 'Sienna' });
  const expense = await host.post('/expenses', { vehicleId, category: 'fuel', amount: '40', startDate: '2027-01-07' });
  const phone = await openPhone(host);
  await setOffline(phone, true);
  await phone.tab('Fleet');
  await phone.tap('Sienna');
  await phone.tab('Expenses');
  await phone.tap(/Fuel/);
  return { host, phone, expense };
}

async function saveReceipt(phone) {
  await phone.tap('Add a receipt');
  await phone.pickFile('Take a photo', 'receipt.png', receiptPicture());
  await phone.sees('View photo', 'button');
  await phone.save();
}

test('the photo of a refused receipt can be shared', async () => {
  const { host, phone, expense } = await openOfflineExpense();
  await saveReceipt(phone);
  await host.delete(`/expenses/${expense.id}`);
  await setOffline(phone, false);
  await phone.tap(/1 change needs you/);
  await phone.tap('View photo');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
  expect(download.suggestedFilename()).toMatch(/^receipt\./);
});

test('an unsent receipt counts as one change', async () => {
  const { phone } = await openOfflineExpense();
  await saveReceipt(phone);
  await phone.goHome();
  await phone.tab('More');
  await phone.tap('Profile');
  await phone.tap('Sign out');
  await phone.sees('1 change has not reached the server');
});

test('a delete that is refused over a new receipt can be confirmed', async () => {
  const { host, phone, expense } = await openOfflineExpense();
  await phone.tap('Delete expense');
  await phone.sees('Cancel', 'button');
  await phone.tap('Delete');
  await phone.sees('1 change is saved on this phone');
  await host.post('/receipts', { expenseId: expense.id });
  await setOffline(phone, false);
  await phone.tap(/1 change needs you/);
  await phone.tap('Delete anyway');
  await phone.sees('This change also deletes 1 receipt.');
  await phone.tap('Delete for good');
  await phone.sees('Everything is sent');
  expect(await host.list('/expenses')).toEqual([]);
});
