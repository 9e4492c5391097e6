import { randomUUID } from 'node:crypto';
import { createAccount } from '@fleet/server/account/create-account';
import { afterAll, afterEach, beforeAll, expect, inject, test } from 'vitest';
import { dropDatabase, ensureDatabase } from '../dev/postgres';
import { startProductionServer } from '../dev/production-server';
import { sendMail } from '../dev/send-mail';
import { developmentServices } from '../dev/services';
import { PASSWORD, request } from './server';

// The limits of docs/api.md, on the built server under a 512 MB heap.
const MB = 2 ** 20;
const name = `rental_fleet_test_${randomUUID().slice(0, 8)}`;
const credentials = { email: 'dana@example.com', password: PASSWORD };
const vehicleId = randomUUID();
const headers = {};
let server;
let account;

const post = (path, body) => request(server.url + path, 'POST', body, headers);

beforeAll(async () => {
  const DATABASE_URL = await ensureDatabase(name, inject('templateDatabase'));
  const services = await developmentServices({ DATABASE_URL });
  account = await createAccount(services, { ...credentials, currency: 'USD', timezone: 'UTC' });
  await services.database.close();
  server = await startProductionServer({ DATABASE_URL, NODE_OPTIONS: '--max-old-space-size=512' });
  headers.Authorization = `Bearer ${(await post('/auth/login', credentials)).body.access_token}`;
  await post('/vehicles', { id: vehicleId, name: 'Corolla' });
});

afterEach(async () => {
  expect((await request(`${server.url}/health`, 'GET')).status).toBe(200);
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(name);
});

const guest = { name: 'Noor' };
const fuel = { category: 'fuel', amount: '40.00', startDate: '2020-01-01' };
const trip = { vehicleId, pickupAt: '2020-01-01T10:00Z', grossAmount: '400' };

test.each([
  ['/guests', 'name', guest, 'x'.repeat(200), 'x'.repeat(201), /200 characters/],
  ['/guests', 'notes', guest, 'x'.repeat(10_000), 'x'.repeat(10_001), /10,?000 characters/],
  ['/messages', 'body', {}, 'x '.repeat(5000), 'x'.repeat(10_001), /10,?000 characters/],
  ['/expenses', 'amount', fuel, '999999999.99', '1000000000', /less than 1,000,000,000/],
  ['/expenses', 'startDate', fuel, '1990-01-01', '1989-12-31', /1990 to 2100/],
  ['/tasks', 'dueDate', { title: 'Wash' }, '2100-12-31', '2101-01-01', /1990 to 2100/],
  ['/expenses', 'endDate', fuel, '2029-12-31', '2030-01-02', /10 years/],
  ['/trips', 'returnAt', trip, '2030-01-01T10:00Z', '2030-01-02T10:00Z', /10 years/],
])('%s takes %s at its limit, and names the limit past it', async (path, field, record, atLimit, past, message) => {
  const { status, body } = await post(path, { ...record, [field]: past });
  expect([status, body.error.fields]).toEqual([422, { [field]: expect.stringMatching(message) }]);
  expect((await post(path, { ...record, [field]: atLimit })).status).toBe(201);
});

const EXPORT = 'Reservation ID,Vehicle id,Trip start,Trip end,Trip status,Total earnings\n';
const tripOnOwnCar = (_, at) => `${at},${at},2026-11-01,2026-11-03,Completed,10\n`;

test.each([
  ['JSON over 1 MB', '/guests', () => ({ name: 'x'.repeat(MB) }), 413, /larger than 1 MB/],
  ['1 MB of nested JSON', '/guests', () => `{"name":${'['.repeat(MB / 2 - 8)}${']'.repeat(MB / 2 - 8)}}`, 422, /name/],
  ['a file over 50 MB', '/uploads', () => Buffer.alloc(50 * MB + 1, 'x'), 413, /larger than 50 MB/],
  [
    'a file over 50 MB that states no length',
    '/uploads',
    () => new Blob([Buffer.alloc(51 * MB)]).stream(),
    413,
    /50 MB/,
  ],
  ['a file of one 49 MB row', '/uploads', () => EXPORT + ','.repeat(49 * MB), 422, /Row 2 is longer/],
  ['a file of 49 MB of empty rows', '/uploads', () => EXPORT + '\n'.repeat(49 * MB), 413, /200,000 rows/],
  [
    'a file of 1,001 cars',
    '/uploads',
    () => EXPORT + Array.from({ length: 1001 }, tripOnOwnCar).join(''),
    413,
    /1,000 cars/,
  ],
  [
    'a statement of 50,001 rows',
    '/uploads',
    () => `Date,Amount\n${'2027-01-05,-4\n'.repeat(50_001)}`,
    413,
    /50,000 rows/,
  ],
])('%s is refused, with the reason', async (_, path, bodyOf, status, message) => {
  expect(await post(path, bodyOf())).toMatchObject({
    status,
    body: { error: { message: expect.stringMatching(message) } },
  });
});

test('a mail just under 25 MB is taken, and one over it is refused', async () => {
  const mailOf = (lines) =>
    sendMail(
      server.smtpPort,
      account.forwardingAddress,
      `Subject: Hi\r\n\r\n${`${'x'.repeat(998)}\r\n`.repeat(lines)}`,
    );
  await expect(mailOf(26_300)).rejects.toThrow(/552.*larger than 25 MB/);
  await mailOf(26_200);
});

test('after ten failed sign-ins the next must wait, and is told how long', async () => {
  const wrong = { ...credentials, password: 'wrong' };
  for (let tries = 0; tries < 10; tries++) expect((await post('/auth/login', wrong)).status).toBe(401);
  const reply = await post('/auth/login', credentials);
  expect(reply).toMatchObject({ status: 429, body: { error: { message: expect.stringMatching(/again in \d+ min/) } } });
  expect(Number(reply.headers.get('Retry-After'))).toBeGreaterThan(0);
});
