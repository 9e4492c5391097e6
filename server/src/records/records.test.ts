import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { writeAccount } from './write';

const server = testServer();
const fuel = { category: 'fuel', amount: '40.00', startDate: '2027-01-05' };
let anyHost;

beforeAll(async () => {
  anyHost = await server.newHost();
});

test('a record keeps the client’s id, and an update changes only the fields it names', async () => {
  const host = await server.newHost();
  const id = randomUUID();
  await host.post('/vehicles', { id, name: 'Corolla', plate: 'KDW 4821', mileage: 42_000 });
  expect(await host.patch(`/vehicles/${id}`, { name: 'White Corolla' })).toMatchObject({
    id,
    accountId: host.id,
    plate: 'KDW 4821',
    mileage: 42_000,
    oilInterval: 5000,
  });
});

test.each(['NULL', '{"a", b}', 'C:\\new\\"x"', 'one\n\ttwo\u0001', '🚗 \u2028 é'])(
  'the text %j is stored as written',
  async (notes) => {
    expect(await anyHost.post('/guests', { name: 'Noor', notes })).toMatchObject({ notes });
  },
);

test('a list comes in pages', async () => {
  const host = await server.newHost();
  for (const name of ['A', 'B', 'C']) await host.post('/guests', { name });
  const first = await host.get('/guests?limit=2');
  const second = await host.get(`/guests?limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ name }) => name).sort()).toEqual(['A', 'B', 'C']);
  expect(second.nextCursor).toBeNull();
});

test('a repeated write has no second effect, and succeeds as the first did', async () => {
  const host = await server.newHost();
  const twice = (...request) => Promise.all([1, 2].map(() => host.send(...request, { 'Idempotency-Key': request[0] })));
  const [first, second] = await twice('POST', '/expenses', fuel);
  expect(second).toMatchObject({ status: 201, body: first.body });
  expect(await host.list('/expenses')).toHaveLength(1);
  expect(await twice('DELETE', `/expenses/${first.body.id}`, undefined)).toMatchObject([
    { status: 204 },
    { status: 204 },
  ]);
});

test('of bookings that race for one car, one wins', async () => {
  const host = await server.newHost();
  const { id: vehicleId } = await host.post('/vehicles', { name: 'Corolla' });
  const trip = { vehicleId, pickupAt: '2027-01-30T10:00Z', returnAt: '2027-02-03T10:00:00+00:00', grossAmount: '400' };
  const replies = await Promise.all([1, 2, 3].map(() => host.send('POST', '/trips', trip)));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);

  const [booked] = await host.list('/trips');
  expect(booked).toMatchObject({ state: 'booked', source: 'private', grossAmount: '400.00' });
  expect(await host.patch(`/trips/${booked.id}`, { ...booked, state: 'cancelled' })).toMatchObject({
    state: 'cancelled',
  });
});

test('a write that cannot get the account’s lock answers 503', async () => {
  const host = await server.newHost();
  const { reply } = await writeAccount(server.services, host.id, () =>
    server.request('POST', '/expenses', fuel, { Authorization: `Bearer ${host.tokens.access_token}` }),
  );
  expect(reply).toMatchObject({ status: 503, body: { error: { code: 'busy' } } });
});

test.each([
  ['amount', 12.5],
  ['amount', '1.234'],
  ['amount', '1000000000'],
  ['startDate', '2027-02-30'],
  ['startDate', '1989-12-31'],
  ['endDate', '2027-01-04'],
  ['endDate', '2038-01-01'],
  ['category', 'snacks'],
  ['note', 'x'.repeat(10_001)],
  ['note', 'a\0b'],
  ['note', '\ud800'],
  ['vehicleId', 'one'],
])('a bad %s is refused by name', async (field, value) => {
  const { status, body } = await anyHost.send('POST', '/expenses', { ...fuel, [field]: value });
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
});

test('a body that is not a JSON object is refused', async () => {
  expect((await anyHost.send('POST', '/guests', '{')).status).toBe(400);
  expect((await anyHost.send('POST', '/guests', 'null')).status).toBe(422);
});

test('health and the API’s description need no token', async () => {
  expect((await server.request('GET', '/health')).body).toEqual({ status: 'ok' });
  const { paths } = (await server.request('GET', '/openapi.json')).body;
  expect(paths['/trips'].post.requestBody.content['application/json'].schema.properties.grossAmount.type).toBe(
    'string',
  );
});
