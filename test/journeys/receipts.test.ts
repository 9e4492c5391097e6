import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { receiptPicture } from '../../dev/invented/receipt-picture';
import { createHostWithCar, openCar, pollServer } from './cost-steps';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

async function addReceipt(phone, picture = receiptPicture()) {
  await phone.tap('Add a receipt');
  await phone.pickFile('Take a photo', 'receipt.png', picture);
  await phone.sees('View photo', 'button');
}

test('a receipt taken offline survives a restart, and reaches a second phone scaled down', async () => {
  const { host } = await createHostWithCar(server);
  const phone = await openPhone(host);
  await phone.page.route(/\/(expenses|receipts|changes)/, (route) => route.abort());
  await openCar(phone, 'Expenses');
  await phone.tap('Add an expense');
  await phone.type('Amount', '42.50');
  await phone.tap('Add a receipt');
  await phone.pickFile('Choose a photo', 'notes.txt', 'not a picture');
  await phone.sees('That picture could not be read');
  await phone.tap('Close');
  await addReceipt(phone, receiptPicture(2250, 4000));
  await phone.save();

  await phone.page.reload();
  await phone.sees('Dashboard', 'heading');
  expect(await host.list('/receipts')).toEqual([]);
  await phone.page.unrouteAll();
  await phone.page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await pollServer(() => host.list('/receipts')).toMatchObject([{ size: expect.any(Number) }]);

  const second = await openPhone(host);
  await openCar(second, 'Expenses');
  await second.tap(/Has a receipt/);
  await second.tap('View photo');
  const picture = second.page.getByAltText('Photo of the receipt');
  expect(await picture.evaluate((image) => image.decode().then(() => image.naturalHeight))).toBe(2000);
  await second.tap('Remove receipt');
  await second.save();
  await pollServer(() => host.list('/receipts')).toEqual([]);
});

test('a maintenance record’s receipt is in the report’s archive, named for its itemised row', async () => {
  const { host } = await createHostWithCar(server);
  const phone = await openPhone(host);
  await openCar(phone);
  await phone.tap('Maintenance');
  await phone.type('Mileage', '47300');
  await phone.type('Cost', '60');
  await addReceipt(phone);
  await phone.save();

  async function exported(button) {
    const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
    return readFile(await download.path());
  }
  await phone.goHome();
  await phone.tab('Finances');
  await phone.tab('Reports');
  await phone.tap('Export');
  const names = Object.keys(unzipSync(await exported('Receipts')));
  expect(names).toEqual([expect.stringMatching(/^E-\w+ 2027-01-07 Maintenance 60\.00\.jpg$/)]);
  expect(String(await exported(/^Itemised/))).toContain(names[0].split(' ')[0]);
});
