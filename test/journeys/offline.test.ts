import { join } from 'node:path';
import { writeAccount } from '@fleet/server/records/write';
import { expect, inject, test } from 'vitest';
import { fillDemoFleet } from '../../dev/demo/fleet';
import { receiptPicture } from '../../dev/invented/receipt-picture';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

/** Chromium can let a request through while an offline page reloads, so the API is barred as well. */
async function setOffline({ page }, isOffline) {
  await (isOffline ? page.route('**/api/**', (route) => route.abort()) : page.unroute('**/api/**'));
  await page.context().setOffline(isOffline);
}

/** A phone has the app itself on its disk, so only that is served while the network stays cut. */
async function restartOffline({ page }) {
  await page.route(
    ({ pathname }) => !pathname.startsWith('/api/'),
    (route) =>
      route
        .fulfill({ path: join(inject('pageFolder'), new URL(route.request().url()).pathname.slice(1) || 'index.html') })
        .catch(() => route.abort()),
  );
  // A request from an unloading document can bypass `page.route`, so that document loses `fetch` first.
  await page.evaluate(() => {
    window.fetch = () => Promise.reject(new TypeError('fetch is disabled in the unloading document'));
  });
  await page.reload();
}

async function fillExpense(phone, amount) {
  await phone.tap(/^Add$/);
  await phone.tap('Expense');
  await phone.type('Amount', amount);
}

async function offlinePhone() {
  const host = await server.newHost();
  const car = await host.post('/vehicles', { name: 'White Corolla' });
  const phone = await openPhone(host);
  await setOffline(phone, true);
  return { host, car, phone };
}

test.each([
  ['', async () => {}],
  [', across a restart', restartOffline],
])('acceptance 10: an expense added offline counts at once, and reaches the server later%s', async (_, meanwhile) => {
  const { host, phone } = await offlinePhone();
  await phone.sees('Changes are kept on this phone');
  await fillExpense(phone, '42.50');
  await phone.save();
  await meanwhile(phone);

  await phone.sees(/^Offline$/);
  await phone.sees('1 change is saved on this phone');
  await phone.tab('Finances');
  await phone.seesFigure('Fleet net', '−$42.50');
  await phone.tap('Fleet net');
  await phone.sees('Waiting to send');
  expect(await host.list('/expenses')).toEqual([]);

  await setOffline(phone, false);
  await phone.seesNo('Waiting to send');
  await phone.seesNo(/^Offline$/);
  expect(await host.list('/expenses')).toMatchObject([{ amount: '42.50' }]);
});

test('after a cold start with no connection, tabs that were never opened are filled', async () => {
  const host = await server.newHost();
  await writeAccount(server.services, host.id, fillDemoFleet);
  const [car] = (await host.list('/vehicles')).filter(({ status }) => status === 'active');
  const phone = await openPhone(host);
  await setOffline(phone, true);
  await restartOffline(phone);
  for (const [tab, text] of Object.entries({
    Trips: /· Turo/,
    Fleet: car.name,
    Finances: car.name,
    More: host.email,
  })) {
    await phone.tab(tab);
    await phone.sees(tab, 'heading');
    await phone.sees(text);
  }
});

/** Opens Fix it on a refused maintenance record with `mileage`, and selects a car that is at 300 mi. */
async function reassignRefusedMaintenance(mileage) {
  const { host, car, phone } = await offlinePhone();
  await phone.tap(/^Add$/);
  await phone.tap('Maintenance');
  await phone.type('Mileage', mileage);
  await phone.save();
  await host.post('/vehicles', { name: 'Sienna', mileage: 300 });
  await host.delete(`/vehicles/${car.id}`);

  await setOffline(phone, false);
  await phone.tap(/1 change needs you/);
  await phone.tap('Fix it');
  await phone.choose(/^Car/, 'Sienna');
  return { host, phone };
}

test('fixing a refused maintenance record keeps its mileage', async () => {
  const { host, phone } = await reassignRefusedMaintenance('450');
  await phone.save();
  await phone.sees('Everything is sent');
  expect(await host.list('/maintenance')).toMatchObject([{ mileage: 450 }]);
});

test('fixing a refused maintenance record asks about a mileage far above its new car’s', async () => {
  const { phone } = await reassignRefusedMaintenance('45000');
  await phone.tap('Save');
  await phone.sees('Sienna is at 300 mi. That would be 44,700 mi more.');
});

test('refused edits are listed with their reasons, to fix or discard', async () => {
  const { host, car, phone } = await offlinePhone();
  await phone.tab('Trips');
  await phone.tap('Add trip');
  await phone.type('Gross amount', '400');
  await phone.save();
  await phone.tab('Fleet');
  await phone.tap(/White Corolla/);
  await phone.tap('Edit');
  await phone.tap('Delete car');
  await phone.tap('Delete with 1 record');
  await phone.sees('2 changes are saved on this phone');
  const slot = { pickupAt: '2027-01-01T10:00Z', returnAt: '2027-01-20T10:00Z' };
  await host.post('/trips', { vehicleId: car.id, ...slot, grossAmount: '90' });
  await host.post('/expenses', { vehicleId: car.id, category: 'fuel', amount: '40', startDate: '2027-01-07' });
  const free = await host.post('/vehicles', { name: 'Sienna' });

  await setOffline(phone, false);
  await phone.tap(/2 changes need you/);
  await phone.sees('Car already booked');
  await phone.sees('would now also delete 1 trip and 1 expense');
  await phone.tap('Fix it');
  await phone.choose(/^Car/, 'Sienna');
  await phone.save();
  await phone.seesNo('Car already booked');
  await phone.tap('Discard');
  await phone.tap('Discard change');
  await phone.sees('Everything is sent');
  expect(await host.list('/trips')).toContainEqual(
    expect.objectContaining({ vehicleId: free.id, grossAmount: '400.00' }),
  );
  expect(await host.list('/vehicles')).toHaveLength(2);
});

test('Fix it opens a refused trip with its later edits, and saves what the host then types', async () => {
  const { host, car, phone } = await offlinePhone();
  await phone.tab('Trips');
  await phone.tap('Add trip');
  await phone.type('Gross amount', '200');
  await phone.save();
  await phone.tap(/\$200/);
  await phone.tap('Edit');
  await phone.type('Gross amount', '260');
  await phone.type('Notes', 'Child seat');
  await phone.save();
  await host.post('/vehicles', { name: 'Sienna' });
  await host.delete(`/vehicles/${car.id}`);

  await setOffline(phone, false);
  await phone.tap(/1 change needs you/);
  await phone.tap('Fix it');
  await phone.choose(/^Car/, 'Sienna');
  await phone.type('Notes', 'Two seats');
  await phone.save();
  await phone.sees('Everything is sent');
  expect(await host.list('/trips')).toMatchObject([{ grossAmount: '260.00', notes: 'Two seats' }]);
});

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
  const { phone } = await offlinePhone();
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

test('a session that expires offline returns to Sign in, and signing in sends what was waiting', async () => {
  const { host, phone } = await offlinePhone();
  await fillExpense(phone, '42.50');
  await phone.save();
  await phone.tab('More');
  await phone.tap('Profile');
  await phone.tap('Sign out');
  await phone.sees('1 change has not reached the server');
  await phone.tap('Cancel');

  await phone.page.clock.setSystemTime('2027-02-07T00:00:00Z');
  await phone.page.clock.fastForward(60_000);
  await phone.sees('Your session has ended');
  await setOffline(phone, false);
  await phone.signIn(host);
  await expect.poll(() => host.list('/expenses')).toMatchObject([{ amount: '42.50' }]);
});

test('an unsent reminder shows the waiting mark', async () => {
  const { phone } = await offlinePhone();
  await phone.tab('Fleet');
  await phone.tap('White Corolla');
  await phone.tab('Reminders');
  await phone.tap('Add your own reminder');
  await phone.type('Title', 'Tyres');
  await phone.type('Distance between', '10000');
  await phone.save();
  await phone.sees(/^Tyres.*Waiting to send/, 'button');
});

test('an unsent mileage reading shows the waiting mark', async () => {
  const { phone } = await offlinePhone();
  await phone.tab('Fleet');
  await phone.tap('White Corolla');
  await phone.tap('Mileage:');
  await phone.tap('Update mileage');
  await phone.type('Mileage', '500');
  await phone.save();
  await phone.sees(/Entered by you\s*Waiting to send/);
});

test('an unsent guest shows the waiting mark on their contact card', async () => {
  const { phone } = await offlinePhone();
  await phone.tab('More');
  await phone.tap('Guests');
  await phone.tap('Add guest');
  await phone.type('Name', 'Noor');
  await phone.save();
  await phone.tap(/Noor/);
  await phone.sees(/No phone or email yet\s*Waiting to send/);
});

async function addOfflineTrip() {
  const { phone } = await offlinePhone();
  await phone.tab('Trips');
  await phone.tap('Add trip');
  await phone.type('Gross amount', '120');
  await phone.save();
  return phone;
}

test('an unsent trip shows the waiting mark on its Dashboard pickup row', async () => {
  const phone = await addOfflineTrip();
  await phone.tab('Dashboard');
  await phone.sees(/^Pickup.*Waiting to send/, 'button');
});

test('an unsent trip shows the waiting mark on its calendar bar', async () => {
  const phone = await addOfflineTrip();
  await phone.tab('Calendar');
  await phone.sees(/White Corolla.*Booked, Waiting to send$/, 'button');
});
