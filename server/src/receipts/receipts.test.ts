import { randomBytes } from 'node:crypto';
import { itemReference } from '@fleet/core/reports/item-reference';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { receiptPicture } from '../../../dev/invented/receipt-picture';
import { testServer } from '../../../test/server';
import { inAccount } from '../db/scope';

const server = testServer();
const picture = receiptPicture();

async function hostWithReceipt() {
  const host = await server.newHost();
  const expense = await host.post('/expenses', { category: 'fuel', amount: '42.50', startDate: '2027-01-05' });
  const receipt = await host.post('/receipts', { expenseId: expense.id });
  return { host, expense, path: `/receipts/${receipt.id}/image` };
}

async function download(host, path, json) {
  const headers = { Authorization: `Bearer ${host.tokens.access_token}` };
  const response = await fetch(server.url + path, {
    method: json ? 'POST' : 'GET',
    headers,
    body: JSON.stringify(json),
  });
  return { type: response.headers.get('Content-Type'), bytes: Buffer.from(await response.arrayBuffer()) };
}

const archiveOf = async (host, { id }) =>
  unzipSync((await download(host, '/receipts/archive', { expenseIds: [id] })).bytes);
const storedImages = ({ id }) =>
  inAccount(server.services.database, id, ({ tx }) => tx.selectFrom('receiptImages').select('id').execute());

test('an image comes back byte for byte, and stays out of the phone’s copy', async () => {
  const { host, path } = await hostWithReceipt();
  const large = Buffer.concat([picture, randomBytes(2_000_000)]);
  expect((await host.send('PUT', path, large)).status).toBe(204);
  const { type, bytes } = await download(host, path);
  expect([type, bytes.equals(large)]).toEqual(['image/png', true]);

  const changes = await host.get('/changes');
  expect(changes.records.receipts).toMatchObject([{ size: large.length }]);
  expect(JSON.stringify(changes).length).toBeLessThan(10_000);
});

test('what is not a picture, or is too large, is refused and replaces nothing', async () => {
  const { host, path } = await hostWithReceipt();
  await host.send('PUT', path, picture);
  expect((await host.send('PUT', path, 'Date,Amount')).status).toBe(422);
  expect((await host.send('PUT', path, '')).status).toBe(422);
  expect((await host.send('PUT', path, Buffer.concat([picture, Buffer.alloc(5 * 1024 * 1024)]))).status).toBe(413);
  expect((await host.send('POST', '/receipts', {})).status).toBe(422);
  expect((await download(host, path)).bytes).toEqual(picture);
});

test('a receipt is private to its account', async () => {
  const { host, expense, path } = await hostWithReceipt();
  await host.send('PUT', path, picture);
  const other = await server.newHost();
  expect((await server.request('GET', path)).status).toBe(401);
  expect((await other.send('GET', path)).status).toBe(404);
  expect((await other.send('PUT', path, picture)).status).toBe(404);
  expect((await other.send('POST', '/receipts', { expenseId: expense.id })).status).toBe(422);
  expect(await archiveOf(other, expense)).toEqual({});
});

test.each(['expense', 'account'])('deleting the %s removes the image', async (what) => {
  const { host, expense, path } = await hostWithReceipt();
  await host.send('PUT', path, picture);
  expect(await storedImages(host)).toHaveLength(1);
  await host.delete(what === 'account' ? '/account' : `/expenses/${expense.id}`);
  expect(await storedImages(host)).toEqual([]);
});

test('an archive names each file for its itemised row, and lists what has not arrived', async () => {
  const { host, expense, path } = await hostWithReceipt();
  await host.send('PUT', path, picture);
  await host.post('/receipts', { expenseId: expense.id });
  const name = `${itemReference('expenses', expense.id)} 2027-01-05 Fuel 42.50`;
  const files = await archiveOf(host, expense);
  expect(Object.keys(files)).toEqual([`${name}.png`, 'Missing.txt']);
  expect(Buffer.from(files[`${name}.png`])).toEqual(picture);
  expect(Buffer.from(files['Missing.txt']).toString()).toContain(`${name} (2)`);
});

test('receipts that come to more than 100 MB make no archive', async () => {
  const { host, expense } = await hostWithReceipt();
  await host.post('/receipts', { expenseId: expense.id });
  const size = 50 * 2 ** 20 + 1;
  await inAccount(server.services.database, host.id, ({ tx }) => tx.updateTable('receipts').set({ size }).execute());
  expect(await host.send('POST', '/receipts/archive', { expenseIds: [expense.id] })).toMatchObject({
    status: 413,
    body: { error: { message: expect.stringMatching(/more than 100 MB. Choose a shorter period/) } },
  });
});
