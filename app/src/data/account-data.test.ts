import { inAccount } from '@fleet/server/db/scope';
import { expect, test } from 'vitest';
import { startDataLayer } from '../../../test/data-layer';
import { memoryDevice } from '../../../test/memory-device';
import { testServer } from '../../../test/server';
import { troubleOf } from './sync-status';

const server = testServer();
const start = (host, device) => startDataLayer(server, host, device);

test('an edit made offline shows at once, survives a restart and is sent later', async () => {
  const host = await server.newHost();
  const phone = await start(host);
  phone.device.setOnline(false);
  const vehicleId = await phone.create('vehicles', { name: 'Corolla' });
  await phone.create('expenses', { vehicleId, category: 'fuel', amount: 4050, startDate: '2027-01-07' });
  phone.close();

  const restarted = await start(host, phone.device);
  expect(restarted.all('expenses')).toMatchObject([{ amount: 4050 }]);
  phone.device.setOnline(true);
  await restarted.sync();
  expect(await host.list('/expenses')).toMatchObject([{ vehicleId, amount: '40.50' }]);
  expect(restarted.unsent()).toEqual([]);
});

async function phoneWithCar(device) {
  const host = await server.newHost();
  const car = await host.post('/vehicles', { name: 'Corolla', mileage: 40_000 });
  return { host, car, phone: await start(host, device) };
}

test.each([
  ['is dated when it was made, not when it was sent', '2026-12-15T19:00:00.000Z', '2026-12-15'],
  ['from a clock that runs ahead gets the server’s date', '2027-03-01T19:00:00.000Z', '2027-01-07'],
])('an edit %s', async (_, phoneTime, mileageOn) => {
  const { host, car, phone } = await phoneWithCar(memoryDevice(() => phoneTime));
  await phone.update('vehicles', car.id, { mileage: 41_000 });
  await phone.sync();
  expect(await host.get(`/vehicles/${car.id}`)).toMatchObject({ mileage: 41_000, mileageOn });
});

test('deleting a car is refused if it would take records that the host has not seen', async () => {
  const { host, car, phone } = await phoneWithCar();
  phone.device.setOnline(false);
  await phone.delete('vehicles', car.id);
  await host.post('/expenses', { vehicleId: car.id, category: 'fuel', amount: '40', startDate: '2027-01-07' });
  await phone.reconnect();
  expect(phone.unsent()).toMatchObject([
    { refusal: 'Something was added meanwhile. This change would now also delete 1 expense.' },
  ]);
  expect(await host.list('/expenses')).toHaveLength(1);

  await phone.delete('vehicles', car.id);
  await phone.sync();
  expect([await host.list('/vehicles'), phone.unsent()]).toEqual([[], []]);
});

test('a save counts as delayed when offline, but not on its usual way to the server', async () => {
  const { car, phone } = await phoneWithCar();
  await phone.update('vehicles', car.id, { name: 'White Corolla' });
  expect([phone.unsent().length, phone.status.getState().isDelayed]).toEqual([1, false]);
  phone.device.setOnline(false);
  await phone.sync();
  expect(phone.status.getState().isDelayed).toBe(true);
});

test('a reply that cannot be decoded and a full disk are told apart from a lost network', async () => {
  const { host, phone } = await phoneWithCar();
  async function troubleWith(fetch) {
    phone.device.network.fetch = fetch;
    await phone.sync();
    return troubleOf(phone.status.getState().failure);
  }
  const page = { deleted: [], records: { vehicles: [{ status: 'flying' }] }, cursor: 'x', more: false, version: 9 };
  expect(await troubleWith(async () => Response.json(page))).toBe('unreadable');
  expect(await troubleWith(async () => new Response('', { status: 502 }))).toBe('server');
  expect(await troubleWith(() => Promise.reject(new TypeError()))).toBe('network');
  await host.post('/guests', { name: 'Noor' });
  phone.device.storage.setItem = () => Promise.reject(new Error('disk full'));
  expect(await troubleWith(fetch)).toBe('storage');
});

test('a long outbox gets through a connection that keeps breaking', async () => {
  const { host, phone } = await phoneWithCar();
  let requestsLeft = 0;
  phone.device.network.fetch = (url, init) => (requestsLeft-- > 0 ? fetch(url, init) : Promise.reject(new TypeError()));
  for (let count = 0; count < 30; count++) await phone.create('guests', { name: `Guest ${count}` });
  for (const _spellOfSignal of [1, 2]) {
    requestsLeft = 25;
    await phone.sync();
  }
  expect([(await host.list('/guests')).length, phone.unsent()]).toEqual([30, []]);
});

/** Takes the account back to an earlier write, as long as only guests were added since. */
function restoreBackup(host, version) {
  return inAccount(server.services.database, host.id, async ({ tx }) => {
    for (const table of ['guests', 'writes']) await tx.deleteFrom(table).where('version', '>', version).execute();
  });
}

const namesOf = (guests) => guests.map(({ name }) => name).sort();

test('an accepted edit that a restore from backup lost is sent again', async () => {
  const { host, phone } = await phoneWithCar();
  const backup = await host.get('/changes');
  phone.device.network.fetch = (url, init) =>
    init.method === 'GET' ? Promise.reject(new TypeError()) : fetch(url, init);
  await phone.create('guests', { name: 'Noor' });
  await phone.sync();
  expect(await host.list('/guests')).toHaveLength(1);

  await restoreBackup(host, backup.version);
  await host.post('/guests', { name: 'Took the same version' });
  phone.device.network.fetch = fetch;
  await phone.sync();
  expect(namesOf(await host.list('/guests'))).toEqual(['Noor', 'Took the same version']);
  expect(phone.unsent()).toEqual([]);
});

test('a phone whose cursor the server does not know fetches everything, and keeps its unsent edits', async () => {
  const { host, phone } = await phoneWithCar();
  const backup = await host.get('/changes');
  await host.post('/guests', { name: 'After the backup' });
  await phone.sync();
  phone.device.setOnline(false);
  await phone.create('guests', { name: 'Unsent' });

  await restoreBackup(host, backup.version);
  await phone.reconnect();
  expect([namesOf(phone.all('guests')), namesOf(await host.list('/guests'))]).toEqual([['Unsent'], ['Unsent']]);
  expect(phone.unsent()).toEqual([]);
});

test('a phone signed out from afar keeps only its unsent edits, and sends them to no other account', async () => {
  const { host, phone } = await phoneWithCar();
  phone.device.setOnline(false);
  await phone.create('guests', { name: 'Noor' });
  await host.delete(`/sessions/${(await host.list('/sessions')).find(({ current }) => !current).id}`);
  await phone.reconnect();
  expect([...phone.device.disk.keys()]).toEqual([expect.stringContaining('/outbox/')]);

  const other = await server.newHost();
  const borrowed = await start(other, phone.device);
  expect([borrowed.all('guests'), await other.list('/guests')]).toEqual([[], []]);
  await borrowed.erase();
  await borrowed.sessions.signOut();
  await phone.restart();
  expect(await host.list('/guests')).toMatchObject([{ name: 'Noor' }]);
});

test('tokens are kept nowhere but in the keychain', async () => {
  const { phone } = await phoneWithCar();
  const { accessToken, refreshToken } = JSON.parse(await phone.device.keychain.read());
  for (const token of [accessToken, refreshToken]) expect([...phone.device.disk].join()).not.toContain(token);
});
