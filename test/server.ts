import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { put } from '@fleet/core/records/books';
import { createAccount } from '@fleet/server/account/create-account';
import { saveChanges } from '@fleet/server/records/store';
import { writeAccount } from '@fleet/server/records/write';
import { startServer } from '@fleet/server/server';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { administer, dropDatabase, ensureDatabase } from '../dev/postgres';
import { developmentServices } from '../dev/services';

/** Noon in Phoenix on the day of the newest samples. */
export const TEST_NOW = '2027-01-07T19:00:00.000Z';
export const PASSWORD = 'correct horse battery';

export const sample = (path) => readFileSync(new URL(`samples/${path}`, import.meta.url));

/** Gives a test file the real server on a database of its own, with a clock that runs on from `TEST_NOW`. */
export function testServer(settings = {}) {
  const name = `rental_fleet_test_${randomUUID().slice(0, 8)}`;
  let clockOffset = 0;
  const server = {
    now: () => new Date(Date.now() + clockOffset).toISOString(),
    /** Holds until the end of the test. */
    setNow(instant) {
      clockOffset = Date.parse(instant) - Date.now();
    },
    request: (method, path, body, headers) => request(server.url + path, method, body, headers),
    newHost: (details) => newHost(server, details),
    /** A new account that holds a copy of books made in memory. */
    async hostWithBooks({ accounts, ...books }) {
      const [{ currency, timezone }] = accounts.values();
      const host = await newHost(server, { currency, timezone });
      const changes = Object.entries(books).flatMap(([kind, records]) =>
        [...records.values()].map((record) => put(kind, record)),
      );
      await writeAccount(server.services, host.id, (write) => saveChanges(write, changes));
      return host;
    },
  };

  beforeAll(async () => {
    server.setNow(TEST_NOW);
    const DATABASE_URL = await ensureDatabase(name, inject('templateDatabase'));
    await administer(`alter database ${name} set synchronous_commit = off`);
    server.services = {
      ...(await developmentServices({ DATABASE_URL, PORT: '0', SMTP_PORT: '0', ...settings })),
      now: server.now,
    };
    Object.assign(server, await startServer(server.services));
  });
  afterEach(() => server.setNow(TEST_NOW));
  afterAll(async () => {
    await server.stop();
    await server.services.database.close();
    await dropDatabase(name);
  });
  return server;
}

export async function request(url, method, body, headers) {
  const isBytes = typeof body === 'string' || body instanceof Uint8Array || body instanceof ReadableStream;
  const response = await fetch(url, { method, headers, body: isBytes ? body : JSON.stringify(body), duplex: 'half' });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
}

/** A new account, signed in to the API. */
async function newHost(server, details) {
  const credentials = { email: `${randomUUID().slice(0, 8)}@example.com`, password: PASSWORD };
  const account = await createAccount(server.services, {
    currency: 'USD',
    timezone: 'America/Phoenix',
    ...credentials,
    ...details,
  });
  const { body: tokens } = await server.request('POST', '/auth/login', { ...credentials, email: account.email });

  /** On a busy machine one of two racing writes can outwait the lock, and is then sent again, as a phone would. */
  async function send(method, path, body, headers) {
    const reply = await server.request(method, path, body, {
      Authorization: `Bearer ${tokens.access_token}`,
      ...headers,
    });
    return reply.body?.error?.code === 'busy' ? send(method, path, body, headers) : reply;
  }

  async function succeed(method, path, body) {
    const reply = await send(method, path, body);
    if (reply.status >= 300) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  return {
    ...account,
    password: PASSWORD,
    tokens,
    /** Resolves to the whole reply. The other verbs resolve to the body, and reject on a refusal. */
    send,
    get: (path) => succeed('GET', path),
    list: async (path) => (await succeed('GET', `${path}?limit=1000`)).items,
    post: (path, body) => succeed('POST', path, body),
    patch: (path, body) => succeed('PATCH', path, body),
    delete: (path) => succeed('DELETE', path),
    upload: (name, bytes = sample(`turo/${name}`), query = '') =>
      succeed('POST', `/uploads?name=${name}${query}`, bytes),
    finances: (from = '1990-01-01', to = '2100-12-31') => succeed('GET', `/finances?from=${from}&to=${to}`),
    /** Needed after moving the clock by more than an hour. */
    refresh: async () => Object.assign(tokens, (await server.request('POST', '/auth/refresh', tokens)).body),
  };
}
