import { expect, test } from 'vitest';
import { TEST_NOW, testServer } from '../../../test/server';

const server = testServer();
const signIn = (email, password) => server.request('POST', '/auth/login', { email, password });
const hoursLater = (hours) => server.setNow(new Date(Date.parse(TEST_NOW) + hours * 3_600_000).toISOString());

test('an unknown email and a wrong password look the same', async () => {
  const host = await server.newHost();
  const [unknown, wrong] = [await signIn('nobody@example.com', host.password), await signIn(host.email, 'wrong')];
  expect(unknown).toMatchObject({ status: 401, body: wrong.body });
});

test('after ten failed sign-ins, that email must wait', async () => {
  const [host, other] = [await server.newHost(), await server.newHost()];
  for (let tries = 0; tries < 10; tries++) expect((await signIn(host.email, 'wrong')).status).toBe(401);
  const refused = await signIn(host.email, host.password);
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect((await signIn(other.email, other.password)).status).toBe(200);
});

test('a session ends 720 hours after sign-in, however it was refreshed', async () => {
  const host = await server.newHost();
  hoursLater(719.9);
  expect((await host.send('GET', '/account')).status).toBe(401);
  await host.refresh();
  expect((await host.send('GET', '/account')).status).toBe(200);
  hoursLater(720.1);
  expect((await host.send('GET', '/account')).status).toBe(401);
  expect((await server.request('POST', '/auth/refresh', host.tokens)).status).toBe(401);
});

test('signing out ends both tokens at once', async () => {
  const host = await server.newHost();
  await host.post('/auth/logout');
  expect((await host.send('GET', '/account')).status).toBe(401);
  expect((await server.request('POST', '/auth/refresh', host.tokens)).status).toBe(401);
});

test('a host sees and signs out their own phones, and nobody else’s', async () => {
  const [host, stranger] = [await server.newHost(), await server.newHost()];
  const { body: tokens } = await server.request('POST', '/auth/login', { ...host, deviceName: 'Pixel 9' });
  const [pixel, own] = await host.list('/sessions');
  expect([pixel, own]).toMatchObject([{ deviceName: 'Pixel 9', current: false }, { current: true }]);
  expect((await stranger.send('DELETE', `/sessions/${pixel.id}`)).status).toBe(404);
  await host.delete(`/sessions/${pixel.id}`);
  expect((await server.request('POST', '/auth/refresh', tokens)).status).toBe(401);
});
