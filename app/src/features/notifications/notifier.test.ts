import { remindersOf } from '@fleet/core/reminders/reminders';
import { inAccount } from '@fleet/server/db/scope';
import { notify } from '@fleet/server/notifications/notify';
import { writeAccount } from '@fleet/server/records/write';
import { findReminders } from '@fleet/server/reminders/reminders';
import { expect, test } from 'vitest';
import { someBooks } from '../../../../test/books';
import { memoryDevice } from '../../../../test/memory-device';
import { testServer } from '../../../../test/server';
import { createClient } from '../../data/client';
import { checkInBackground, notifierOf } from './notifier';
import { pushesAhead } from './pushes-ahead';

const server = testServer();

async function signedInPhone() {
  const host = await server.newHost();
  const log = { isAllowed: true, shown: [], scheduled: [] };
  const push = {
    isAllowed: async () => log.isAllowed,
    show: async ({ title }) => log.shown.push(title),
    schedule: async (pushes) => Object.assign(log, { scheduled: pushes.map(({ title, at }) => `${title} ${at}`) }),
    clear: async () => Object.assign(log, { shown: [], scheduled: [] }),
  };
  const device = { ...memoryDevice(server.now), name: 'Pixel', push };
  const client = createClient(device, server.url);
  const notifier = notifierOf(client);
  const announce = (...titles) =>
    writeAccount(server.services, host.id, async (write) => {
      for (const title of titles) await notify(write, { key: title, title, body: '', screen: 'Payouts' });
    });
  async function plan() {
    const reminders = await inAccount(server.services.database, host.id, (scope) => findReminders(scope, server.now()));
    await notifier.plan(pushesAhead(reminders, host, server.now()));
  }

  await announce('From before this phone');
  await client.sessions.signIn({ email: host.email, password: host.password });
  await notifier.check();
  const wakeUp = () => checkInBackground(createClient(device, server.url));
  return { host, log, client, notifier, announce, plan, wakeUp };
}

test('each item is shown once, whether the app is open or woken in the background', async () => {
  const { log, notifier, announce, wakeUp } = await signedInPhone();
  await announce('Booking', 'Booking');
  await Promise.all([notifier.check(), notifier.check()]);
  await announce('Payout');
  await wakeUp();
  await notifier.check();
  expect(log.shown).toEqual(['Booking', 'Payout']);
});

test.each(['2027-01-08T08:00:00Z', '2027-01-09T08:00:00Z'])(
  'a date scheduled on the phone is not shown again by a feed read at %s',
  async (later) => {
    const { host, log, plan, wakeUp } = await signedInPhone();
    await host.post('/vehicles', { name: 'Corolla', registrationDue: '2027-02-07' });
    await plan();
    server.setNow(later);
    await wakeUp();
    await host.refresh();
    expect(await host.list('/reminders')).toMatchObject([{ notifiedAt: expect.any(String) }]);
    expect(log).toMatchObject({
      shown: [],
      scheduled: ['Registration due 2027-01-08T16:00:00.000Z', 'Registration overdue 2027-02-08T16:00:00.000Z'],
    });
  },
);

test('when the distance comes first, the push is shown now and not again on its date', async () => {
  const { host, log, plan, wakeUp } = await signedInPhone();
  const { id: vehicleId } = await host.post('/vehicles', { name: 'Corolla' });
  await host.post('/own-reminders', { vehicleId, title: 'Tyres', everyDistance: 6000, everyMonths: 6 });
  await plan();
  await host.patch(`/vehicles/${vehicleId}`, { mileage: 5500 });
  await wakeUp();
  expect(log).toMatchObject({ shown: ['Tyres due'], scheduled: ['Tyres overdue 2027-07-08T16:00:00.000Z'] });
});

test('nothing is shown with push off or permission denied, and nothing is saved up', async () => {
  const { log, notifier, announce } = await signedInPhone();
  for (const [isOn, isAllowed] of [
    [false, true],
    [true, false],
    [true, true],
  ]) {
    await notifier.choose({ isOn });
    log.isAllowed = isAllowed;
    await notifier.check();
    await announce(`on ${isOn}, allowed ${isAllowed}`);
    await notifier.check();
  }
  expect(log.shown).toEqual(['on true, allowed true']);
});

test('a flood of news is cut to twenty pushes, one of which counts the rest', async () => {
  const { log, notifier, announce } = await signedInPhone();
  await announce(...Array.from({ length: 120 }, (_, count) => `Booking ${count}`));
  await notifier.check();
  expect([log.shown.length, log.shown[0]]).toEqual([20, '101 earlier updates']);
});

test('the feed goes on after the server has lost the item last read', async () => {
  const { host, log, notifier, announce } = await signedInPhone();
  await inAccount(server.services.database, host.id, ({ tx }) => tx.deleteFrom('notifications').execute());
  await notifier.check();
  await announce('Booking');
  await notifier.check();
  expect(log.shown).toEqual(['Booking']);
});

test('signing out clears what is scheduled', async () => {
  const { host, log, client, plan } = await signedInPhone();
  await host.post('/vehicles', { name: 'Corolla', registrationDue: '2027-06-30' });
  await plan();
  expect(log.scheduled).toHaveLength(2);
  await client.sessions.signOut();
  await expect.poll(() => log.scheduled).toEqual([]);
});

test('only the soonest 64 are scheduled', () => {
  const host = someBooks();
  for (let year = 2080; year > 2030; year--) host.create('vehicles', { name: 'Van', registrationDue: `${year}-06-30` });
  const pushes = pushesAhead(remindersOf(host.books, host.account, '2027-01-07'), host.account, host.now);
  expect([pushes.length, pushes.at(-1).at]).toEqual([64, '2062-07-01T16:00:00.000Z']);
});
