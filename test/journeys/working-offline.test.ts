import { join } from 'node:path';
import { writeAccount } from '@fleet/server/records/write';
import { expect, inject, test } from 'vitest';
import { fillDemoFleet } from '../../dev/demo/fleet';
import { fillExpense, openOfflinePhone, setOffline } from './offline-steps';
import { testProduct } from './phone';

const product = testProduct();
const { server, openPhone } = product;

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

test.each([
  ['', async () => {}],
  [', across a restart', restartOffline],
])('acceptance 10: an expense added offline counts at once, and reaches the server later%s', async (_, meanwhile) => {
  const { host, phone } = await openOfflinePhone(product);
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

test('a session that expires offline returns to Sign in, and signing in sends what was waiting', async () => {
  const { host, phone } = await openOfflinePhone(product);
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
