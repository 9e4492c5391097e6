import { expect, test } from 'vitest';
import { toPlainMaps } from '../../../test/books';
import { startDataLayer } from '../../../test/data-layer';
import { memoryDevice } from '../../../test/memory-device';
import { testServer } from '../../../test/server';

const server = testServer();
const start = (host, device) => startDataLayer(server, host, device);
const getRecords = ({ view }) => toPlainMaps(view.getState().books);

test('no stored value nears 2 MB, and an edit rewrites few of them', async () => {
  const host = await server.newHost();
  for (let count = 0; count < 250; count++)
    await host.post('/guests', { name: `Guest ${count}`, notes: '車'.repeat(10_000) });
  const phone = await start(host);
  const before = new Set(phone.device.disk.keys());
  await phone.update('guests', phone.all('guests')[0].id, { name: 'Renamed' });
  await phone.sync();

  expect([...phone.device.disk.keys()].filter((key) => !before.has(key)).length).toBeLessThan(3);
  expect(Math.max(...[...phone.device.disk.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(1_700_000);
  phone.close();
  phone.device.setOnline(false);
  expect(getRecords(await start(host, phone.device))).toEqual(getRecords(phone));
});

const keyWith = ({ disk }, text) => [...disk].find(([, value]) => value.includes(text))[0];

async function offlineWithUnsentGuest() {
  const host = await server.newHost();
  await host.post('/vehicles', { name: 'Corolla', status: 'in_maintenance' });
  await host.post('/expenses', { category: 'fuel', amount: '40', startDate: '2027-01-07' });
  const phone = await start(host);
  phone.device.setOnline(false);
  await phone.create('guests', { name: 'Noor' });
  return { host, phone, device: phone.device };
}

test('a copy that an older release stored opens offline, and is then fetched again', async () => {
  const { phone, device } = await offlineWithUnsentGuest();
  const [indexKey, carsKey] = [keyWith(device, 'fingerprint'), keyWith(device, 'in_maintenance')];
  const { current } = JSON.parse(device.disk.get(indexKey));
  const pages = current.pages.filter(({ kind }) => kind !== 'expenses');
  device.disk.set(indexKey, JSON.stringify({ current: { ...current, pages, fingerprint: 'no expenses, no status' } }));
  device.disk.set(carsKey, device.disk.get(carsKey).replace('"status":"in_maintenance",', ''));

  const updated = await phone.restart();
  expect([updated.all('vehicles'), updated.all('expenses')]).toMatchObject([[{ status: 'active' }], []]);
  await updated.reconnect();
  expect(updated.all('vehicles')).toMatchObject([{ status: 'in_maintenance' }]);
  expect(updated.all('expenses')).toHaveLength(1);
});

test.each([
  ['page', 'in_maintenance', '[{"id":'],
  ['page that is still JSON', 'in_maintenance', '{}'],
  ['index', 'fingerprint', '{"cur'],
])('a damaged %s counts as no copy, and the outbox is kept', async (_, text, damaged) => {
  const { host, phone, device } = await offlineWithUnsentGuest();
  device.disk.set(keyWith(device, text), damaged);
  const restarted = await phone.restart();
  expect([restarted.all('vehicles').length, restarted.unsent().length]).toEqual([0, 1]);
  await restarted.reconnect();
  expect([restarted.all('vehicles'), await host.list('/guests')]).toMatchObject([
    [{ name: 'Corolla' }],
    [{ name: 'Noor' }],
  ]);
});

test('a damaged outbox entry is reported, and holds up no other', async () => {
  const { host, phone, device } = await offlineWithUnsentGuest();
  await phone.create('guests', { name: 'Ansel' });
  device.disk.set(keyWith(device, 'Noor'), '{"form');
  const restarted = await phone.restart();
  await restarted.reconnect();
  expect(await host.list('/guests')).toMatchObject([{ name: 'Ansel' }]);
  expect(restarted.outbox.store.getState().damaged).toHaveLength(1);
});

test('a first fetch goes on from where it broke off, even after a restart', async () => {
  const host = await server.newHost();
  await host.upload('trip_earnings_export_20270107.csv');
  const device = memoryDevice(server.now);
  const answered = [];
  let pagesLeft = 3;
  device.network.fetch = (url, init) => {
    if (!url.includes('/changes')) return fetch(url, init);
    if (pagesLeft-- <= 0) return Promise.reject(new TypeError());
    answered.push(url);
    return fetch(`${url}${url.includes('?') ? '&' : '?'}limit=5`, init);
  };
  const phone = await start(host, device);
  expect(phone.all('accounts')).toEqual([]);

  const before = answered.splice(0);
  pagesLeft = Infinity;
  const restarted = await phone.restart();
  expect(answered.filter((url) => before.includes(url))).toEqual([]);
  expect(getRecords(restarted)).toEqual(getRecords(await start(host)));
});
