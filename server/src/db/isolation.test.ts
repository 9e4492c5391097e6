import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { inAccount } from './scope';

const server = testServer();

async function twoHosts() {
  const [me, other] = [await server.newHost(), await server.newHost()];
  await me.post('/vehicles', { name: 'Mine' });
  return { me, other, theirs: await other.post('/vehicles', { name: 'Theirs' }) };
}

test('a query that leaves out the account filter still sees and changes no other account’s rows', async () => {
  const { me, other } = await twoHosts();
  const { database } = server.services;
  const asMe = (query) => inAccount(database, me.id, ({ tx }) => query(tx).execute());

  expect(await asMe((tx) => tx.selectFrom('vehicles').select('name'))).toEqual([{ name: 'Mine' }]);
  await asMe((tx) => tx.updateTable('vehicles').set({ name: 'Renamed' }));
  expect(await other.list('/vehicles')).toMatchObject([{ name: 'Theirs' }]);
  const planted = { accountId: other.id, id: randomUUID(), version: 1, name: 'Planted', notes: '' };
  await expect(asMe((tx) => tx.insertInto('guests').values(planted))).rejects.toThrow('row-level security');
  expect(await database.kysely.selectFrom('accounts').selectAll().execute()).toEqual([]);
});

test('another account’s id is not found, and cannot be referred to', async () => {
  const { me, theirs } = await twoHosts();
  for (const [method, body] of [['GET'], ['PATCH', { name: 'x' }], ['DELETE']]) {
    expect((await me.send(method, `/vehicles/${theirs.id}`, body)).status).toBe(404);
  }
  const expense = { vehicleId: theirs.id, category: 'fuel', amount: '1.00', startDate: '2027-01-01' };
  expect(await me.send('POST', '/expenses', expense)).toMatchObject({
    status: 422,
    body: { error: { code: 'unknown_reference' } },
  });
});
