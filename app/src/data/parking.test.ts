import { expect, test } from 'vitest';
import { startDataLayer } from '../../../test/data-layer';
import { testServer } from '../../../test/server';
import { discard } from './parking';

const server = testServer();
const start = (host) => startDataLayer(server, host);

const slot = (day) => ({ pickupAt: `2027-02-${day}T17:00:00.000Z`, returnAt: `2027-02-${day + 1}T17:00:00.000Z` });
const summary = (phone) => phone.unsent().map(({ edit, refusal }) => [edit.kind, refusal]);

/** The phone is offline, and does not know that 10 February has just been booked. */
async function behindTheTimes() {
  const host = await server.newHost();
  const { id: vehicleId } = await host.post('/vehicles', { name: 'Corolla' });
  const { id } = await host.post('/trips', { vehicleId, ...slot(20), grossAmount: '100' });
  const phone = await start(host);
  phone.device.setOnline(false);
  await host.post('/trips', { vehicleId, ...slot(10), grossAmount: '90' });
  return { host, phone, vehicleId, id };
}

async function withRefusedTrip() {
  const { host, phone, vehicleId } = await behindTheTimes();
  const tripId = await phone.create('trips', { vehicleId, ...slot(10), grossAmount: 10_000 });
  await phone.update('trips', tripId, { notes: 'Child seat' });
  await phone.create('adjustments', { tripId, date: '2027-02-03', amount: 500 });
  await phone.create('guests', { name: 'Noor' });
  await phone.reconnect();
  return { host, phone, vehicleId, tripId };
}

async function withRefusedMove(fields) {
  const { host, phone, id } = await behindTheTimes();
  await phone.update('trips', id, { ...slot(10), ...fields });
  await phone.reconnect();
  expect(summary(phone)).toEqual([['trips', 'Car already booked']]);
  return { host, phone, id };
}

test('a refused record is parked with the edits that depend on it, and the rest go on', async () => {
  const { host, phone } = await withRefusedTrip();
  expect(summary(phone)).toEqual([
    ['trips', 'Car already booked'],
    ['trips', undefined],
    ['adjustments', undefined],
  ]);
  expect(await host.list('/guests')).toHaveLength(1);
});

test('once a refused record is fixed, the edits that waited for it follow', async () => {
  const { host, phone, vehicleId, tripId } = await withRefusedTrip();
  await phone.create('trips', { vehicleId, ...slot(14), grossAmount: 10_000 }, tripId);
  await phone.sync();
  expect(await host.get(`/trips/${tripId}`)).toMatchObject({ ...slot(14), notes: 'Child seat' });
  expect([await host.list('/adjustments'), phone.unsent()]).toMatchObject([[{ tripId }], []]);
});

test('discarding a refused record leaves the host to decide about those that refer to it', async () => {
  const { phone } = await withRefusedTrip();
  await discard(phone.outbox, phone.unsent()[0]);
  await phone.sync();
  expect(summary(phone)).toEqual([['adjustments', 'That trip no longer exists']]);
});

test('the edits that waited for a refused record do not overwrite its correction', async () => {
  const { host, phone, vehicleId, tripId } = await withRefusedTrip();
  await phone.create('trips', { vehicleId, ...slot(14), grossAmount: 10_000, notes: 'Two seats' }, tripId);
  await phone.sync();
  expect(await host.get(`/trips/${tripId}`)).toMatchObject({ notes: 'Two seats' });
});

test('a cancellation that waited for a refused trip still clears its fee after the correction', async () => {
  const { host, phone, vehicleId } = await behindTheTimes();
  const trip = { vehicleId, grossAmount: 10_000, platformFee: 2000, cancelledAt: null };
  const tripId = await phone.create('trips', { ...trip, ...slot(10) });
  await phone.update('trips', tripId, { cancelledAt: server.now() });
  await phone.reconnect();
  await phone.create('trips', { ...trip, ...slot(14) }, tripId);
  await phone.sync();
  expect(await host.get(`/trips/${tripId}`)).toMatchObject({ state: 'cancelled', platformFee: '0.00' });
});

test('discarding a refused record also discards an update that only links to it', async () => {
  const { host, phone, vehicleId } = await behindTheTimes();
  const adjustmentId = await phone.create('adjustments', { vehicleId, date: '2027-02-03', amount: 500 });
  const tripId = await phone.create('trips', { vehicleId, ...slot(10), grossAmount: 10_000 });
  await phone.update('adjustments', adjustmentId, { tripId });
  await phone.reconnect();
  await discard(phone.outbox, phone.unsent()[0]);
  await phone.sync();
  expect([await host.list('/adjustments'), phone.unsent()]).toMatchObject([[{ tripId: null }], []]);
});

test('a refused change does not hold up the record’s other fields', async () => {
  const { host, phone, id } = await withRefusedMove();
  await phone.update('trips', id, { notes: 'Child seat' });
  expect(phone.view.getState().books.trips.get(id).notes).toBe('Child seat');
  await phone.sync();
  expect(await host.get(`/trips/${id}`)).toMatchObject({ ...slot(20), notes: 'Child seat' });
  expect(summary(phone)).toEqual([['trips', 'Car already booked']]);
});

test('a new edit of the same fields supersedes a refused one', async () => {
  const { host, phone, id } = await withRefusedMove();
  await phone.update('trips', id, slot(14));
  await phone.sync();
  expect([await host.get(`/trips/${id}`), phone.unsent()]).toMatchObject([slot(14), []]);
});

test('a new edit of some of the fields leaves the others parked', async () => {
  const { host, phone, id } = await withRefusedMove({ notes: 'First' });
  await phone.update('trips', id, { notes: 'Second' });
  await phone.sync();
  expect(await host.get(`/trips/${id}`)).toMatchObject({ notes: 'Second' });
  expect(phone.unsent().map(({ edit }) => edit.fields)).toEqual([slot(10)]);
});

test('deleting the record supersedes its refused edits', async () => {
  const { host, phone, id } = await withRefusedMove();
  await phone.delete('trips', id);
  await phone.sync();
  expect([await host.list('/trips'), phone.unsent()]).toMatchObject([[slot(10)], []]);
});

test('an edit made on top of one that is then refused waits with it', async () => {
  const { host, phone, id } = await behindTheTimes();
  await phone.update('trips', id, { ...slot(10), grossAmount: 20_000 });
  await phone.update('trips', id, { grossAmount: 21_000 });
  await phone.reconnect();
  expect(summary(phone)).toEqual([
    ['trips', 'Car already booked'],
    ['trips', undefined],
  ]);
  expect(await host.get(`/trips/${id}`)).toMatchObject({ grossAmount: '100.00' });
});
