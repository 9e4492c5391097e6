import { expect, test } from 'vitest';
import { startDataLayer } from '../../../test/data-layer';
import { testServer } from '../../../test/server';

const server = testServer();

const FAILING_TEXT = 'Causes a server error';
const createSlot = (day) => ({
  pickupAt: `2027-02-${day}T17:00:00.000Z`,
  returnAt: `2027-02-${day + 1}T17:00:00.000Z`,
});

/** An offline phone whose account has a car, with a trip on 10 February. */
async function createOfflinePhone() {
  const host = await server.newHost();
  const { id: vehicleId } = await host.post('/vehicles', { name: 'Corolla' });
  const { id: tripId } = await host.post('/trips', { vehicleId, ...createSlot(10), grossAmount: '100' });
  const phone = await startDataLayer(server, host);
  phone.device.setOnline(false);
  const expense = { vehicleId, category: 'fuel', amount: 4000, startDate: '2027-01-07' };
  return { host, phone, vehicleId, tripId, expense };
}

/** Reconnects `phone` to a server that answers `status` to each request whose body has `FAILING_TEXT`. */
function reconnectWithFailure(phone, status = 500) {
  phone.device.network.fetch = async (url, init) =>
    String(init.body).includes(FAILING_TEXT) ? new Response('', { status }) : fetch(url, init);
  return phone.reconnect();
}

/** Reconnects `phone` to a server that answers 503 to the first edit only, and sends the whole outbox. */
async function syncWithOneFailure(phone) {
  let editCount = 0;
  phone.device.network.fetch = async (url, init) =>
    init.method !== 'GET' && ++editCount === 1 ? new Response('', { status: 503 }) : fetch(url, init);
  await phone.reconnect();
  await phone.sync();
}

function syncWithoutFailure(phone) {
  phone.device.network.fetch = fetch;
  return phone.sync();
}

test.each([500, 502, 503, 504])('an edit that always gets a %i does not block an unrelated one', async (status) => {
  const { host, phone, expense } = await createOfflinePhone();
  await phone.create('expenses', { ...expense, note: FAILING_TEXT });
  await phone.create('expenses', { ...expense, note: 'Unrelated' });
  await reconnectWithFailure(phone, status);
  expect(await host.list('/expenses')).toMatchObject([{ note: 'Unrelated' }]);
});

test('several failing edits do not block an unrelated one', async () => {
  const { host, phone } = await createOfflinePhone();
  for (const name of [FAILING_TEXT, FAILING_TEXT, FAILING_TEXT, 'Noor']) await phone.create('guests', { name });
  await reconnectWithFailure(phone);
  await phone.sync();
  await phone.sync();
  expect(await host.list('/guests')).toMatchObject([{ name: 'Noor' }]);
});

test('a failing edit does not block fetching', async () => {
  const { host, phone } = await createOfflinePhone();
  await phone.create('guests', { name: FAILING_TEXT });
  await host.post('/tasks', { title: 'Order mats' });
  await reconnectWithFailure(phone);
  expect(phone.all('tasks')).toMatchObject([{ title: 'Order mats' }]);
});

test('a failing edit does not block another record’s receipt image', async () => {
  const { host, phone, expense } = await createOfflinePhone();
  await phone.create('guests', { name: FAILING_TEXT });
  const expenseId = await phone.create('expenses', expense);
  const receiptId = phone.device.randomId();
  const jpeg = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
  await phone.images.add(receiptId, jpeg, () => phone.create('receipts', { expenseId }, receiptId));
  await reconnectWithFailure(phone);
  await expect.poll(() => host.list('/receipts')).toMatchObject([{ size: jpeg.length }]);
});

test('a failing edit is retried until the server accepts it', async () => {
  const { host, phone } = await createOfflinePhone();
  await phone.create('guests', { name: FAILING_TEXT });
  await reconnectWithFailure(phone);
  await syncWithoutFailure(phone);
  expect([await host.list('/guests'), phone.unsent()]).toMatchObject([[{ name: FAILING_TEXT }], []]);
});

test('a later edit of the same record stays behind the failing one', async () => {
  const { host, phone, tripId } = await createOfflinePhone();
  await phone.update('trips', tripId, { notes: FAILING_TEXT });
  await phone.update('trips', tripId, { notes: 'Latest' });
  await reconnectWithFailure(phone);
  await syncWithoutFailure(phone);
  expect(await host.get(`/trips/${tripId}`)).toMatchObject({ notes: 'Latest' });
});

test('a trip stays behind the failing edit that frees its days', async () => {
  const { host, phone, vehicleId, tripId } = await createOfflinePhone();
  await phone.update('trips', tripId, { ...createSlot(20), notes: FAILING_TEXT });
  await phone.create('trips', { vehicleId, ...createSlot(10), grossAmount: 5000 });
  await reconnectWithFailure(phone);
  await syncWithoutFailure(phone);
  expect(await host.list('/trips')).toHaveLength(2);
});

test('deleting a car stays behind the failing edit that refers to it', async () => {
  const { host, phone, vehicleId, expense } = await createOfflinePhone();
  await phone.create('expenses', { ...expense, note: FAILING_TEXT });
  await phone.delete('vehicles', vehicleId);
  await reconnectWithFailure(phone);
  await syncWithoutFailure(phone);
  expect([await host.list('/vehicles'), phone.unsent()]).toEqual([[], []]);
});

test('deleting an occurrence stays behind the failing creation of its recurring expense', async () => {
  const { host, phone, expense } = await createOfflinePhone();
  await phone.create('recurringExpenses', { ...expense, every: 'year', note: FAILING_TEXT });
  await phone.delete('expenses', phone.all('expenses')[0].id);
  await reconnectWithFailure(phone);
  await syncWithoutFailure(phone);
  expect([await host.list('/expenses'), phone.unsent()]).toEqual([[], []]);
});

test('an expense stays behind the failing statement that would include it', async () => {
  const { host, phone, vehicleId, expense } = await createOfflinePhone();
  const december = { pickupAt: '2026-12-10T17:00:00.000Z', returnAt: '2026-12-12T17:00:00.000Z' };
  await host.post('/trips', { vehicleId, ...december, grossAmount: '1000' });
  const { id: partnerId } = await host.post('/partners', { name: 'Pat', role: 'investor' });
  await host.post('/partner-shares', { partnerId, vehicleId, percent: '50', startDate: '2026-12-01' });
  await phone.reconnect();
  phone.device.setOnline(false);
  await phone.create('partnerStatements', { partnerId, month: '2026-12' });
  await phone.create('expenses', { ...expense, amount: 40_000, startDate: '2026-12-20' });
  await syncWithOneFailure(phone);
  expect(await host.list('/partner-statements')).toMatchObject([{ balance: '500.00' }]);
});

test('a trip stays behind a failing trip that held its days before being moved', async () => {
  const { host, phone, vehicleId } = await createOfflinePhone();
  const movedId = await phone.create('trips', { vehicleId, ...createSlot(20), grossAmount: 5000 });
  await phone.update('trips', movedId, createSlot(25));
  await phone.create('trips', { vehicleId, ...createSlot(20), grossAmount: 7000 });
  await syncWithOneFailure(phone);
  expect(await host.list('/trips')).toHaveLength(3);
});

test('a mileage correction stays behind the failing maintenance record that would undo it', async () => {
  const { host, phone, vehicleId } = await createOfflinePhone();
  await phone.update('vehicles', vehicleId, { mileage: 50_000 });
  await phone.reconnect();
  phone.device.setOnline(false);
  await phone.create('maintenance', { vehicleId, type: 'oil_change', date: '2027-01-05', mileage: 50_000 });
  await phone.update('vehicles', vehicleId, { mileage: 40_000 });
  await syncWithOneFailure(phone);
  expect(await host.get(`/vehicles/${vehicleId}`)).toMatchObject({ mileage: 40_000 });
});

test.each([
  ['is down', 1, 502, ['GET', 'POST']],
  ['is too busy to write', 2, 503, ['POST']],
])('a server that %s gets %i of 10 edits in an exchange', async (_, expectedCount, status, failingMethods) => {
  const { phone } = await createOfflinePhone();
  for (let index = 0; index < 10; index++) await phone.create('guests', { name: `Guest ${index}` });
  let postCount = 0;
  phone.device.network.fetch = async (url, init) => {
    if (init.method === 'POST') postCount++;
    return failingMethods.includes(init.method) ? new Response('', { status }) : fetch(url, init);
  };
  await phone.reconnect();
  postCount = 0;
  await phone.sync();
  expect(postCount).toBe(expectedCount);
});
