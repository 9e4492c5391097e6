import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { csv, uploader } from '../../../test/statements';

const createHost = uploader(testServer());
const buildTollStatement = (...rows) => csv('Date,Tag/Plate,Activity,Exit Plaza,Amount', ...rows);
const buildCardStatement = (...rows) => csv('Date,Description,Amount', ...rows);
const getExpenseTotal = async (host) => (await host.finances()).total.expenses;
const TOLL = '2026-12-02 08:15,77,TOLL,North,-6.50';
const LATER_TOLL = '2026-12-21 09:00,77,TOLL,South,-10.00';
const PURCHASE = '2026-11-28,OCOTILLO AUTO PARTS #12,46.88';
const REFUND = '2026-12-03,OCOTILLO AUTO PARTS REFUND,-18.49';

async function createHostWithPendingRefund() {
  const host = await createHost();
  await host.import(buildCardStatement(REFUND));
  return host;
}

test.each([
  ['a signed reversal', ['2026-12-20 06:00,77,,North,6.50', LATER_TOLL], [TOLL], '10.00'],
  [
    'an unsigned reversal',
    ['2026-12-20 06:00,77,Reversal,North,2.00'],
    ['2026-12-02 08:15,77,TOLL,North,6.50'],
    '4.50',
  ],
  ['a reversal that names the plate', ['2026-12-20 06:00,AZ ZZA1K01,Dispute,,6.50', LATER_TOLL], [TOLL], '10.00'],
  [
    'a reversal in files that name no car',
    ['2026-12-02 08:15,,,North,-2.00', '2026-12-21 09:00,,,South,10.00', '2026-12-22 09:00,,,South,10.00'],
    ['2026-12-02 08:15,,,North,6.50'],
    '24.50',
  ],
])('%s is subtracted when its toll is imported later', async (_, firstRows, secondRows, expectedTotal) => {
  const host = await createHost();
  await host.post('/vehicles', { name: 'Corolla', tollTag: '77', plate: 'ZZA1K01' });
  await host.import(buildTollStatement(...firstRows));
  await host.import(buildTollStatement(...secondRows));
  expect(await getExpenseTotal(host)).toBe(expectedTotal);
});

test('tolls first imported with the wrong sign do not reverse themselves', async () => {
  const host = await createHost();
  await host.import(buildTollStatement(TOLL, LATER_TOLL), { layout: { spending: 'positive' } });
  await host.import(buildTollStatement(TOLL, LATER_TOLL), { layout: { spending: 'negative' } });
  expect(await getExpenseTotal(host)).toBe('16.50');
});

test('a bank refund is subtracted when its purchase is imported later', async () => {
  const host = await createHostWithPendingRefund();
  await host.import(buildCardStatement(PURCHASE));
  expect(await getExpenseTotal(host)).toBe('28.39');
});

test('a pending refund is subtracted only once', async () => {
  const host = await createHostWithPendingRefund();
  for (const row of [PURCHASE, '2026-11-20,OCOTILLO AUTO PARTS #12,30.00', REFUND, PURCHASE])
    await host.import(buildCardStatement(row));
  expect(await getExpenseTotal(host)).toBe('58.39');
});

test('the preview lists a pending refund after the file’s own rows', async () => {
  const host = await createHostWithPendingRefund();
  expect((await host.preview(buildCardStatement(PURCHASE))).rows).toMatchObject([
    { row: 2, standing: 'new' },
    { row: 3, standing: 'refund', ticked: true, refundOf: 2, isFromEarlierFile: true },
  ]);
});

test('a pending refund is not listed beside another merchant’s purchase', async () => {
  const host = await createHostWithPendingRefund();
  expect((await host.preview(buildCardStatement('2026-11-28,COPPER FUEL,46.88'))).rows).toHaveLength(1);
});

test('a pending refund that the host unticks is not subtracted', async () => {
  const host = await createHostWithPendingRefund();
  await host.import(buildCardStatement(PURCHASE), { rows: { 3: { ticked: false } } });
  expect(await getExpenseTotal(host)).toBe('46.88');
});

test('a pending refund is not counted in the result when its purchase is left out', async () => {
  const host = await createHostWithPendingRefund();
  const report = await host.import(buildCardStatement(PURCHASE), { rows: { 2: { ticked: false } } });
  expect(report).toMatchObject({ leftOut: 1, refunded: '0.00' });
});
