import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

async function atProfile() {
  const host = await server.newHost();
  await host.post('/vehicles', { name: 'Sienna', registrationDue: '2027-06-30' });
  const phone = await openPhone();
  await phone.page.evaluate(() => localStorage.setItem('push-permission', 'granted'));
  await phone.signIn(host);
  await phone.tab('More');
  await phone.tap('Profile');
  return { host, phone };
}

test('acceptance 12: deleting the account returns to Sign in, and leaves nothing to sign in to', async () => {
  const { host, phone } = await atProfile();
  const context = phone.page.context();
  const onPhone = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
  expect(await onPhone()).toContain(host.id);
  await expect.poll(() => phone.page.evaluate(() => localStorage.getItem('push-scheduled'))).toContain('Sienna');
  await phone.tap('Delete Account');
  expect(await phone.find('Delete Account', 'button').isDisabled()).toBe(true);
  await phone.type('Type DELETE to confirm', 'DELETE');
  await context.setOffline(true);
  await phone.sees('Deleting your account needs a connection');
  await context.setOffline(false);
  await phone.tap('Delete Account');

  await phone.signIn(host);
  await phone.sees('Wrong email or password');
  expect(await onPhone()).not.toMatch(new RegExp(`Sienna|${host.id}`));
});

test('the signed-in phones, opened offline, load when the connection returns', async () => {
  const { phone } = await atProfile();
  await phone.page.context().setOffline(true);
  await phone.tap('Signed-in phones');
  await phone.sees('Only the server knows which phones are signed in');
  await phone.page.context().setOffline(false);
  await phone.sees(/^This phone$/);
});

test('a host downloads their data, signs another phone out and changes their password', async () => {
  const { host, phone } = await atProfile();
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Download your data')]);
  expect(strFromU8(unzipSync(readFileSync(await download.path()))['vehicles.json'])).toContain('Sienna');

  const { body: tokens } = await server.request('POST', '/auth/login', { ...host, deviceName: 'Pixel 9' });
  await phone.tap('Signed-in phones');
  await phone.sees('This phone');
  await phone.tap('Sign out Pixel 9');
  await phone.tap('Sign it out');
  await phone.seesNo('Pixel 9');
  expect((await server.request('POST', '/auth/refresh', tokens)).status).toBe(401);

  await phone.tap('Back');
  await phone.tap('Change password');
  await phone.type('Current password', 'a guess');
  for (const label of ['New password', 'Repeat it']) await phone.type(label, 'a new password');
  await phone.tap('Save');
  await phone.sees('This is not your current password');
  await phone.type('Current password', host.password);
  await phone.save();
  expect((await server.request('POST', '/auth/login', { ...host, password: 'a new password' })).status).toBe(200);
});

test('a host who forgot their password gets in with a mailed code', async () => {
  const host = await server.newHost();
  const mail = new Promise((resolve) => {
    server.services.mailer = { send: async (sent) => resolve(sent) };
  });
  const phone = await openPhone();
  await phone.type('Email', host.email);
  await phone.tap('Forgot password?');
  await phone.tap('Email me a code');
  await phone.type('Code', /\d{8}/.exec((await mail).text)[0]);
  await phone.type('New password', 'a new password');
  await phone.tap('Set password and sign in');
  await phone.sees('Dashboard', 'heading');
  expect((await host.send('GET', '/account')).status).toBe(401);
});

test('push shows as off until the phone allows it, and switching it on asks', async () => {
  const phone = await openPhone(await server.newHost());
  await phone.tab('More');
  await phone.tap('Settings');
  const push = phone.find('Push on this phone', 'switch');
  expect(await push.isChecked()).toBe(false);
  await push.click();
  await expect.poll(() => push.isChecked()).toBe(true);
});
