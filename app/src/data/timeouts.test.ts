import { expect, test } from 'vitest';
import { startDataLayer } from '../../../test/data-layer';
import { testServer } from '../../../test/server';
import { NoAnswer } from './http';
import { EntryFailure } from './send-batch';
import { troubleOf } from './sync-status';

const server = testServer();

const SLOW_NAME = 'Causes a timeout';
const hasSlowName = (init) => String(init.body).includes(SLOW_NAME);
/** Rejects as `Send` does after its timeout, without the 10 s delay. */
const timeOut = () => Promise.reject(new NoAnswer('timeout'));
const timeOutSlowEdits = (url, init) => (hasSlowName(init) ? timeOut() : fetch(url, init));
const listNames = async (host) => (await host.list('/guests')).map(({ name }) => name).sort();

/** An offline phone whose outbox creates a guest for each of `names`. */
async function createPhoneWithGuests(...names) {
  const host = await server.newHost();
  const phone = await startDataLayer(server, host);
  phone.device.setOnline(false);
  for (const name of names) await phone.create('guests', { name });
  return { host, phone };
}

function syncThrough(phone, fetchImplementation) {
  phone.device.network.fetch = fetchImplementation;
  return phone.reconnect();
}

test('an edit that always times out does not block an unrelated one', async () => {
  const { host, phone } = await createPhoneWithGuests(SLOW_NAME, 'Noor');
  await syncThrough(phone, timeOutSlowEdits);
  expect(await listNames(host)).toEqual(['Noor']);
});

test('an edit that always times out does not block fetching', async () => {
  const { host, phone } = await createPhoneWithGuests(SLOW_NAME);
  await host.post('/tasks', { title: 'Order mats' });
  await syncThrough(phone, timeOutSlowEdits);
  expect(phone.all('tasks')).toHaveLength(1);
});

test('the status names the entry that timed out', async () => {
  const { phone } = await createPhoneWithGuests(SLOW_NAME);
  await syncThrough(phone, timeOutSlowEdits);
  expect(phone.status.getState().failure).toMatchObject({ reason: 'timeout', entryNumber: phone.unsent()[0].number });
});

test('a timeout is reported before the next request ends', async () => {
  const { phone } = await createPhoneWithGuests();
  await phone.reconnect();
  const troubles = [];
  phone.device.network.fetch = (url, init) => {
    const { failure } = phone.status.getState();
    if (init.method === 'GET') troubles.push(failure && troubleOf(failure));
    return timeOutSlowEdits(url, init);
  };
  await phone.create('guests', { name: SLOW_NAME });
  await phone.sync();
  expect(troubles[0]).toBe('timeout');
});

test('a later edit of the same record stays behind the one that times out', async () => {
  const { host, phone } = await createPhoneWithGuests('Noor');
  const [{ id }] = phone.all('guests');
  await phone.update('guests', id, { name: SLOW_NAME });
  await phone.update('guests', id, { name: 'Latest' });
  await syncThrough(phone, timeOutSlowEdits);
  await syncThrough(phone, fetch);
  expect(await listNames(host)).toEqual(['Latest']);
});

test('an edit that the server saved before the timeout takes effect once', async () => {
  const { host, phone } = await createPhoneWithGuests(SLOW_NAME, 'Noor');
  await syncThrough(phone, (url, init) => (hasSlowName(init) ? fetch(url, init).then(timeOut) : fetch(url, init)));
  await syncThrough(phone, fetch);
  expect([await listNames(host), phone.unsent()]).toEqual([[SLOW_NAME, 'Noor'], []]);
});

test('when every request times out, no later edit is tried', async () => {
  const { phone } = await createPhoneWithGuests('First', 'Second');
  const sentNames = new Set();
  await syncThrough(phone, (_url, init) => {
    if (init.body) sentNames.add(JSON.parse(init.body).name);
    return timeOut();
  });
  expect([...sentNames]).toEqual(['First']);
});

test('when every request times out, the status names no entry', async () => {
  const { phone } = await createPhoneWithGuests('Noor');
  await syncThrough(phone, timeOut);
  expect(phone.status.getState().failure).not.toBeInstanceOf(EntryFailure);
});

test('a lost connection ends the exchange at its edit', async () => {
  const { host, phone } = await createPhoneWithGuests(SLOW_NAME, 'Noor');
  await syncThrough(phone, (url, init) => (hasSlowName(init) ? Promise.reject(new TypeError()) : fetch(url, init)));
  expect(await listNames(host)).toEqual([]);
});
