import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { csv, uploader } from '../../../test/statements';
import { writeAccount } from '../records/write';

const server = testServer();
const createHost = uploader(server);
const buildStatement = (...rows) => csv('Transaction Date,Post Date,Description,Amount', ...rows);
const BY_POSTING_DATE = { layout: { columns: { date: 1, description: 2, amount: 3 } } };
const FUEL = '2026-12-01,2026-12-07,SHELL,-60.00';
const FIRST_WASH = '2026-12-01,2026-12-03,CAR WASH,-10.00';
const SECOND_WASH = '2026-12-03,2026-12-05,CAR WASH,-10.00';
const getExpenseTotal = async (host) => (await host.finances()).total.expenses;

test('a purchase read with another date column matches its expense', async () => {
  const host = await createHost();
  await host.import(buildStatement(FUEL));
  expect((await host.preview(buildStatement(FUEL), BY_POSTING_DATE)).rows).toMatchObject([
    { standing: 'match', ticked: false, match: { date: '2026-12-01' } },
  ]);
});

test.each([
  ['both', [FIRST_WASH, SECOND_WASH]],
  ['the first', [FIRST_WASH]],
  ['the second', [SECOND_WASH]],
])('two equal charges count as two after %s came with another date column', async (_, rows) => {
  const host = await createHost();
  await host.import(buildStatement(...rows));
  await host.import(buildStatement(FIRST_WASH, SECOND_WASH), BY_POSTING_DATE);
  expect(await getExpenseTotal(host)).toBe('20.00');
});

test.each([
  ['transaction', {}, SECOND_WASH, FIRST_WASH],
  ['posting', BY_POSTING_DATE, FIRST_WASH, SECOND_WASH],
])('equal charges in two files that are both read by %s date stay two', async (_, choices, firstRow, secondRow) => {
  const host = await createHost();
  await host.import(buildStatement(firstRow), choices);
  await host.import(buildStatement(secondRow), choices);
  expect(await getExpenseTotal(host)).toBe('20.00');
});

test('a refund counts once in a longer file with another date column', async () => {
  const refund = '2026-12-10,2026-12-11,SHELL REFUND,15.00';
  const host = await createHost();
  await host.import(buildStatement(FUEL, refund));
  await host.import(buildStatement(FIRST_WASH, FUEL, refund), BY_POSTING_DATE);
  expect(await getExpenseTotal(host)).toBe('55.00');
});

test('a row that was left out stays out with another date column', async () => {
  const file = buildStatement(FUEL, '2026-12-08,2026-12-09,SHELL,-20.00');
  const host = await createHost();
  await host.import(file, { rows: { 3: { ticked: false } } });
  expect((await host.preview(file, BY_POSTING_DATE)).rows[1]).toMatchObject({ standing: 'left_out' });
});

test('a toll read with another date column counts once', async () => {
  const file = csv('Date,Time,Posted Date,Plate,Plaza,Amount', '2026-12-01,09:30,2026-12-03,KDW4821,Mesa,-6.50');
  const host = await createHost();
  const { layout } = await host.import(file);
  await host.import(file, { layout: { ...layout, columns: { ...layout.columns, date: 2 } } });
  expect(await getExpenseTotal(host)).toBe('6.50');
});

test('an equal charge is new beside a row that was stored without its date column', async () => {
  const host = await createHost();
  await host.import(buildStatement(FIRST_WASH), BY_POSTING_DATE);
  await writeAccount(server.services, host.id, ({ tx }) =>
    tx.updateTable('statementMemory').set({ value: 'true' }).where('topic', '=', 'row').execute(),
  );
  expect((await host.preview(buildStatement(SECOND_WASH), BY_POSTING_DATE)).rows).toMatchObject([{ standing: 'new' }]);
});
