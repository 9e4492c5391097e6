import { expect, test } from 'vitest';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

test('sign-in tells a wrong password, a missing server and a missing connection apart', async () => {
  const host = await server.newHost();
  const phone = await openPhone();
  await phone.signIn({ ...host, password: 'not the password' });
  await phone.sees('Wrong email or password');

  await phone.page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await phone.signIn(host);
  await phone.sees('Sign-in unavailable, try again');

  await phone.page.context().setOffline(true);
  await phone.signIn(host);
  await phone.sees('No connection');

  await phone.page.context().setOffline(false);
  await phone.signIn({ ...host, email: ` ${host.email.toUpperCase()} ` });
  await phone.sees('Add your first car');
});

test('the session survives a restart, and signing out leaves nothing for the next account', async () => {
  const [first, second] = [await server.newHost(), await server.newHost()];
  await first.post('/vehicles', { name: 'Sienna' });
  const phone = await openPhone(first);
  await phone.page.reload();
  await phone.tab('More');
  await phone.tap('Profile');
  await phone.sees('USD');
  const [reply] = await Promise.all([phone.page.waitForResponse('**/auth/logout'), phone.tap('Sign out')]);
  expect(reply.status()).toBe(204);

  await phone.signIn(second);
  await phone.sees('Add your first car');
});
