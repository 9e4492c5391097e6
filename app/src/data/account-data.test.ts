import { expect, onTestFinished, test } from 'vitest';
import { memoryDevice } from '../../../test/memory-device';
import { testServer } from '../../../test/server';
import { openAccountData } from './account-data';
import { createClient } from './client';
import { createEditor } from './editor';

const server = testServer();

async function start(host, device = memoryDevice(server.now)) {
  const client = createClient(device, server.url);
  await client.sessions.resume();
  if (!client.sessions.store.getState().session) await client.sessions.signIn(host);
  const data = await openAccountData(client, host.id);
  onTestFinished(data.close);
  await data.sync();
  const all = (kind) => [...data.view.getState().books[kind].values()];
  return {
    ...data,
    ...createEditor(data, device.randomId),
    device,
    all,
    unsent: () => data.outbox.store.getState().entries,
  };
}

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

test('a refused edit is parked with those that depend on it, and the rest go on', async () => {
  const host = await server.newHost();
  const car = await host.post('/vehicles', { name: 'Corolla' });
  const slot = { vehicleId: car.id, pickupAt: '2027-02-01T17:00:00.000Z', returnAt: '2027-02-03T17:00:00.000Z' };
  const phone = await start(host);
  phone.device.setOnline(false);
  const tripId = await phone.create('trips', { ...slot, grossAmount: 10_000 });
  await phone.create('adjustments', { tripId, date: '2027-02-03', amount: 500 });
  await phone.create('guests', { name: 'Noor' });
  await host.post('/trips', { ...slot, grossAmount: '90' });

  phone.device.setOnline(true);
  await phone.sync();
  expect(phone.unsent().map(({ edit, refusal }) => [edit.kind, refusal])).toEqual([
    ['trips', 'Car already booked'],
    ['adjustments', undefined],
  ]);
  expect(await host.list('/guests')).toHaveLength(1);
});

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
  expect((await start(host, phone.device)).view.getState()).toEqual(phone.view.getState());
});
