import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { inAccount } from './scope';
import { upsert } from './upsert';

const server = testServer();

/** Upserts `rows` into a new account and reads them back in the order of `key`. */
async function roundTripRows(table, key, rows) {
  const host = await server.newHost();
  return inAccount(server.services.database, host.id, async (scope) => {
    await upsert(scope, table, key, rows);
    return scope.tx.selectFrom(table).select(Object.keys(rows[0])).orderBy(key.at(-1)).execute();
  });
}

test('text and JSON values keep their quotes, backslashes and line breaks', async () => {
  const texts = ['a "quoted" {list, item}', 'b\\n', 'c\nsecond line', 'null'];
  const rows = texts.map((text) => ({ topic: 'merchant', key: text, value: { text } }));
  expect(await roundTripRows('statementMemory', ['topic', 'key'], rows)).toEqual(rows);
});

test('a value that all rows share is stored in each row', async () => {
  const rows = ['a', 'b', 'c'].map((key) => ({ topic: 'car', key, value: { vehicleId: 'shared' } }));
  expect(await roundTripRows('statementMemory', ['topic', 'key'], rows)).toEqual(rows);
});

test('null among JSON values is sent as SQL null', async () => {
  const rows = [
    { topic: 'car', key: 'a', value: {} },
    { topic: 'car', key: 'b', value: null },
  ];
  await expect(roundTripRows('statementMemory', ['topic', 'key'], rows)).rejects.toMatchObject({ column: 'value' });
});
