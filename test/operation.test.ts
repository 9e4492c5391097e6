import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { createAccount } from '@fleet/server/account/create-account';
import { readAccount, withPolicy } from '@fleet/server/db/scope';
import { applyEdit, writeAccount } from '@fleet/server/records/write';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { administer, databaseUrl, dropDatabase } from '../dev/postgres';
import { startProductionServer } from '../dev/production-server';
import { sendMail } from '../dev/send-mail';
import { developmentServices, developmentSettings } from '../dev/services';
import { PASSWORD, request, sample } from './server';

// Two built servers behind a proxy, on a database whose owner is no superuser, as on managed hosting.
const owner = `rental_fleet_test_${randomUUID().slice(0, 8)}`;
const databases = [owner, `${owner}_restored`];
const [liveUrl, restoredUrl] = databases.map((name) => {
  const url = new URL(databaseUrl(name));
  url.searchParams.set('user', owner);
  url.searchParams.set('password', owner);
  return url.href;
});
const fuel = { category: 'fuel', amount: '40.00', startDate: '2027-01-05', note: 'Maya’s refill' };
const started = [];
let services;
let pair;

async function start() {
  const server = await startProductionServer({
    DATABASE_URL: liveUrl,
    PROXY_HOPS: '1',
    NODE_OPTIONS: '--max-old-space-size=512',
  });
  started.push(server);
  return server;
}

async function newHost() {
  const account = await createAccount(services, {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    currency: 'USD',
    timezone: 'America/Phoenix',
  });
  const { body } = await request(`${pair[0].url}/auth/login`, 'POST', { email: account.email, password: PASSWORD });
  const headers = { Authorization: `Bearer ${body.access_token}` };
  const send = (server, method, path, content) => request(server.url + path, method, content, headers);
  return {
    ...account,
    headers,
    send,
    list: async (server, path) => (await send(server, 'GET', `${path}?limit=1000`)).body.items,
  };
}

/** Writes from several connections at once, with a mishap part-way. Resolves to the ids that were acknowledged. */
async function writeThrough(host, server, mishap) {
  const acknowledged = [];
  async function keepWriting() {
    for (let count = 0; count < 10; count++) {
      const reply = await host.send(server, 'POST', '/expenses', fuel).catch(() => undefined);
      if (reply?.status === 201 && acknowledged.push(reply.body.id) === 10) await mishap();
    }
  }
  await Promise.all([keepWriting(), keepWriting(), keepWriting()]);
  expect(acknowledged.length).toBeGreaterThanOrEqual(10);
  return acknowledged;
}

beforeAll(async () => {
  await administer(`create role ${owner} login password '${owner}'`);
  for (const name of databases)
    await administer(`create database ${name} owner ${owner} encoding 'UTF8' template template0`);
  pair = await Promise.all([start(), start()]);
  services = await developmentServices({ DATABASE_URL: liveUrl, LOG_LEVEL: 'silent' });
});

afterAll(async () => {
  await Promise.all([...started.map((server) => server.stop()), services.database.close()]);
  for (const name of databases) await dropDatabase(name);
  await administer(`drop role ${owner}`);
});

test('two servers share the sign-in limit, which counts by the address that the proxy reports', async () => {
  const { email } = await newHost();
  const signIn = async (server, password, from) =>
    (await request(`${server.url}/auth/login`, 'POST', { email, password }, { 'X-Forwarded-For': from })).status;
  for (let tries = 0; tries < 10; tries++) await signIn(pair[tries % 2], 'wrong', `198.51.100.${tries}, 203.0.113.1`);
  expect(await signIn(pair[0], PASSWORD, '203.0.113.1')).toBe(429);
  expect(await signIn(pair[1], PASSWORD, '203.0.113.2')).toBe(200);
});

test('a mail delivered to both servers makes one trip and one notification', async () => {
  const host = await newHost();
  // A sender tries again when the other delivery holds the account for too long.
  const deliver = (server) =>
    sendMail(server.smtpPort, host.forwardingAddress, sample('mail/01-booked.eml')).catch((error) =>
      error.responseCode === 451 ? deliver(server) : Promise.reject(error),
    );
  await Promise.all(pair.map(deliver));
  expect(await host.list(pair[1], '/trips')).toHaveLength(1);
  expect(await host.list(pair[0], '/notifications')).toHaveLength(1);
});

test('work that two servers find due at the same time is done once', async () => {
  const { id } = await newHost();
  const create = (write, kind, fields) => applyEdit(write, { action: 'create', kind, id: randomUUID(), fields });
  await writeAccount({ ...services, now: () => '2020-01-15T12:00:00.000Z' }, id, async (write) => {
    await create(write, 'vehicles', { name: 'Corolla', registrationDue: '2020-06-30' });
    await create(write, 'recurringExpenses', { ...fuel, startDate: '2020-01-05', every: 'month', until: '2020-03-31' });
  });
  // Not through the API, where asking for notifications would itself do the work.
  const done = () =>
    readAccount(services.database, id, async ({ tx }) => [
      ...(await tx.selectFrom('notifications').select('title').execute()),
      ...(await tx.selectFrom('expenses').select('startDate').orderBy('startDate').execute()),
    ]);
  const expected = [
    { title: 'Registration overdue' },
    ...[1, 2, 3].map((month) => ({ startDate: `2020-0${month}-05` })),
  ];

  // A server's first round begins as it starts.
  const servers = await Promise.all([start(), start()]);
  await expect.poll(done).toEqual(expected);
  await Promise.all(servers.map((server) => server.stop()));
  expect(await done()).toEqual(expected);
  expect(servers.flatMap(({ log }) => log).join()).not.toContain('unexpected error');
});

test('on SIGTERM the server finishes the request that it holds, even if the signal is repeated', async () => {
  const [host, server] = await Promise.all([newHost(), start()]);
  const sending = httpRequest(`${server.url}/expenses`, {
    method: 'POST',
    agent: false,
    headers: { ...host.headers, Expect: '100-continue' },
  });
  await once(sending, 'continue');
  const stopping = server.stop('SIGTERM');
  await expect
    .poll(() =>
      fetch(`${server.url}/health`).then(
        () => 'open',
        () => 'closed',
      ),
    )
    .toBe('closed');
  server.process.kill('SIGTERM');
  const [reply] = await once(sending.end(JSON.stringify(fuel)), 'response');
  reply.resume();
  await stopping;
  expect([reply.statusCode, server.process.exitCode]).toEqual([201, 0]);
});

test('a client that disconnects during an upload is not logged as an error', async () => {
  const [host, server] = await Promise.all([newHost(), start()]);
  // This exceeds the socket buffers, so the write ends only once the server is reading the body.
  const firstHalf = Buffer.alloc(16 * 2 ** 20, 'a');
  const headers = { ...host.headers, 'Content-Length': 2 * firstHalf.length };
  const upload = httpRequest(`${server.url}/uploads`, { method: 'POST', headers }).on('error', () => {});
  upload.write(firstHalf, () => upload.destroy());

  await expect.poll(() => server.log.join()).toContain('/uploads');
  expect(server.log.join()).not.toContain('unexpected error');
});

test('SIGTERM to `npm start` stops the server', async () => {
  const env = {
    ...process.env,
    ...developmentSettings,
    DATABASE_URL: liveUrl,
    PORT: '0',
    SMTP_PORT: '0',
    LOG_LEVEL: 'info',
  };
  const npm = spawn('npm', ['start', '--silent'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const [firstLine] = await once(createInterface(npm.stdout), 'line');
  const serverPid = JSON.parse(firstLine).pid;

  npm.kill('SIGTERM');
  await once(npm, 'exit');

  // An orphaned server is stopped by this call, and fails the test.
  expect(() => process.kill(serverPid)).toThrow('ESRCH');
});

test('killed outright, the server has lost nothing that it acknowledged', async () => {
  const [host, server] = await Promise.all([newHost(), start()]);
  const acknowledged = await writeThrough(host, server, () => server.stop('SIGKILL'));
  expect((await host.list(pair[0], '/expenses')).map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
});

test('with its database connections cut, the server loses nothing and recovers by itself', async () => {
  const host = await newHost();
  // It waits until each connection has ended, or one could end under a later test.
  const cut = () =>
    administer(`select pg_terminate_backend(pid, 60000) from pg_stat_activity where usename = '${owner}'`);
  const acknowledged = await writeThrough(host, pair[0], cut);
  for (const server of pair)
    await expect.poll(() => host.send(server, 'POST', '/expenses', fuel)).toMatchObject({ status: 201 });
  expect((await host.list(pair[0], '/expenses')).map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
});

test('the log is JSON with a request id, and holds no personal data', async () => {
  const host = await newHost();
  const { headers } = await host.send(pair[0], 'POST', '/expenses?guest=Maya', fuel);
  const line = { requestId: headers.get('X-Request-Id'), method: 'POST', route: '/expenses', status: 201 };
  await expect.poll(() => pair[0].log.map((text) => JSON.parse(text))).toContainEqual(expect.objectContaining(line));
  expect(pair[0].log.join('\n')).not.toMatch(/Maya|Priya|example\.com|fleet\.example|eyJ|203\.0\.113/);
});

test('the documented backup and restore keep every row', async () => {
  const host = await newHost();
  await host.send(pair[0], 'POST', '/uploads', sample('turo/trip_earnings_export_20270107.csv'));
  const cwd = mkdtempSync(join(tmpdir(), 'rental-fleet-backup-'));
  const env = { ...process.env, DATABASE_URL: liveUrl, EMPTY_DATABASE_URL: restoredUrl };
  for (const [, commands] of readFileSync('docs/backup.md', 'utf8').matchAll(/```sh\n([^`]+)```/g)) {
    await promisify(execFile)('sh', ['-ec', commands], { cwd, env });
  }
  rmSync(cwd, { recursive: true });

  const rowCounts = ({ database }) =>
    withPolicy(database, 'all_accounts', 'on', async (tx) => {
      const counts = {};
      for (const { name } of await tx.introspection.getTables())
        counts[name] = (await sql`select count(*) from ${sql.table(name)}`.execute(tx)).rows[0].count;
      return counts;
    });
  const restored = await developmentServices({ DATABASE_URL: restoredUrl });
  const [before, after] = [await rowCounts(services), await rowCounts(restored)];
  const withNoAccountSet = await restored.database.kysely.selectFrom('trips').select('id').execute();
  await restored.database.close();
  expect(after).toEqual(before);
  expect(after.trips).toBeGreaterThanOrEqual(28);
  expect(withNoAccountSet).toEqual([]);
});
