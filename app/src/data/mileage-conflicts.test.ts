import { expect, test } from 'vitest';
import { startDataLayer } from '../../../test/data-layer';
import { testServer } from '../../../test/server';

const server = testServer();

/** An offline phone that last saw its car at 44,000. */
async function createOfflinePhone() {
  const host = await server.newHost();
  const { id } = await host.post('/vehicles', { name: 'Corolla', mileage: 44_000 });
  const phone = await startDataLayer(server, host);
  phone.device.setOnline(false);
  return { host, phone, id, path: `/vehicles/${id}` };
}

test.each([
  ['a lower mileage does not replace it', [44_500], 44_600],
  ['a corrected lower mileage does not replace it', [44_500, 44_400], 44_600],
  ['a higher mileage replaces it', [44_700], 44_700],
])('after another phone’s reading of the same day, %s', async (_, mileages, expected) => {
  const { host, phone, id, path } = await createOfflinePhone();
  for (const mileage of mileages) await phone.update('vehicles', id, { mileage });
  await host.patch(path, { mileage: 44_600 });
  await phone.reconnect();
  expect([await host.get(path), await host.list('/readings'), phone.unsent()]).toMatchObject([
    { mileage: expected },
    [{ mileage: expected }],
    [],
  ]);
});

test('an edit whose mileage is outdated still sets its other fields', async () => {
  const { host, phone, id, path } = await createOfflinePhone();
  await phone.update('vehicles', id, { mileage: 44_500, name: 'White Corolla' });
  await host.patch(path, { mileage: 44_600 });
  await phone.reconnect();
  expect(await host.get(path)).toMatchObject({ mileage: 44_600, name: 'White Corolla' });
});

test('a host corrects their own unsent typo downward', async () => {
  const { host, phone, id, path } = await createOfflinePhone();
  for (const mileage of [445_000, 44_500]) await phone.update('vehicles', id, { mileage });
  await phone.reconnect();
  expect(await host.get(path)).toMatchObject({ mileage: 44_500 });
});

test('a host corrects another phone’s typo downward after seeing it', async () => {
  const { host, phone, id, path } = await createOfflinePhone();
  await host.patch(path, { mileage: 446_000 });
  await phone.reconnect();
  await phone.update('vehicles', id, { mileage: 44_600 });
  await phone.sync();
  expect(await host.get(path)).toMatchObject({ mileage: 44_600 });
});

test('a request without previousMileage lowers the mileage', async () => {
  const { host, path } = await createOfflinePhone();
  for (const mileage of [446_000, 44_600]) await host.patch(path, { mileage });
  expect(await host.get(path)).toMatchObject({ mileage: 44_600 });
});

test('a mileage edit that waited for a refused car does not overwrite its correction', async () => {
  const { host, phone } = await createOfflinePhone();
  const id = await phone.create('vehicles', { name: 'Van', mileage: 100 });
  await phone.update('vehicles', id, { mileage: 900 });
  await phone.outbox.amend(phone.unsent()[0], { refusal: 'Refused' });
  await phone.create('vehicles', { name: 'Van', mileage: 200 }, id);
  await phone.reconnect();
  expect(await host.get(`/vehicles/${id}`)).toMatchObject({ mileage: 200 });
});
