import { expect, test } from 'vitest';
import { fillExpense, openOfflinePhone } from './offline-steps';
import { testProduct } from './phone';

const product = testProduct();
const { server, openPhone } = product;

test('an edit that the server keeps failing on can be discarded', async () => {
  const host = await server.newHost();
  await host.post('/vehicles', { name: 'White Corolla' });
  const phone = await openPhone(host);
  await phone.page.route('**/api/expenses', (route) => route.fulfill({ status: 500 }));
  await fillExpense(phone, '42.50');
  await phone.save();
  await phone.tap(/1 change is saved on this phone/);
  await phone.sees('The server could not save this change');
  await phone.tap('Discard');
  await phone.sees('The server may have saved it already');
  await phone.tap('Discard change');
  await phone.sees('Everything is sent');
});

test('a request that takes 10 seconds offers a retry', async () => {
  const host = await server.newHost();
  await host.post('/vehicles', { name: 'Sienna' });
  const phone = await openPhone(host);
  let isStuck = true;
  await phone.page.route('**/api/expenses', (route) => isStuck || route.continue());
  await fillExpense(phone, '9');
  await Promise.all([phone.page.waitForRequest('**/api/expenses'), phone.save()]);
  await phone.page.clock.fastForward(10_000);
  await phone.sees('The server is taking too long');
  isStuck = false;
  await phone.tap('Retry');
  await phone.seesNo('Slow connection');
  expect(await host.list('/expenses')).toHaveLength(1);
});

test('a full disk fails the save, and the form stays filled in', async () => {
  const { phone } = await openOfflinePhone(product);
  await fillExpense(phone, '42.50');
  await phone.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => Object.assign(IDBObjectStore.prototype, { put });
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await phone.tap(/^Save$/);
  await phone.sees('Not saved. This phone’s storage may be full.');
  await phone.page.evaluate(() => void window.freeSpace());
  await phone.save();
  await phone.tap(/1 change is saved/);
  await phone.sees(/^\$42\.50$/);
});
