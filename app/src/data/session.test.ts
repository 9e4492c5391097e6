import { Refusal } from '@fleet/core/refusal';
import { expect, test } from 'vitest';
import { fakeLogin } from '../../../test/fake-login';
import { memoryDevice } from '../../../test/memory-device';
import { createSessions } from './session';

async function signedIn() {
  const credentials = { email: 'host@example.com', password: 'secret' };
  const clock = { now: '2027-01-01T00:00:00.000Z' };
  const device = memoryDevice(() => clock.now);
  const login = fakeLogin(credentials);
  const sessions = createSessions(device, login);
  await sessions.signIn(credentials);
  const request = () =>
    sessions.withToken('account', (token) =>
      token === 'access-0' ? Promise.reject(new Refusal('unauthorized', 'Stale')) : Promise.resolve(token),
    );
  return { clock, device, login, sessions, request, status: () => sessions.store.getState().status };
}

test('many 401s at once cause one refresh', async () => {
  const { request, login } = await signedIn();
  expect(await Promise.all([request(), request(), request()])).toEqual(['access-1', 'access-1', 'access-1']);
  expect(login.refreshes).toBe(1);
});

test('a lost network signs nobody out, but a revoked session does', async () => {
  const { request, login, status } = await signedIn();
  login.reachable = false;
  await expect(request()).rejects.toThrow('No connection');
  expect(status()).toBe('signed-in');
  Object.assign(login, { reachable: true, revoked: true });
  await expect(request()).rejects.toThrow(Refusal);
  expect(status()).toBe('expired');
});

test('a locked keychain signs nobody out', async () => {
  const { device, login } = await signedIn();
  const keychain = { ...device.keychain, read: () => Promise.reject(new Error('locked')) };
  const restarted = createSessions({ ...device, keychain }, login);
  await restarted.resume();
  expect(restarted.store.getState().status).toBe('locked');
  keychain.read = device.keychain.read;
  await restarted.resume();
  expect(restarted.store.getState().status).toBe('signed-in');
});

test('the session ends after 30 days without asking the server', async () => {
  const { clock, sessions, device, status } = await signedIn();
  clock.now = '2027-01-31T00:00:00.000Z';
  await sessions.resume();
  expect([status(), await device.keychain.read()]).toEqual(['expired', null]);
});
