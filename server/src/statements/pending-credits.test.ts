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

const REFUND_WITH_TWO_DATES = csv(
  'Date,Posted,Description,Amount',
  '2026-12-03,2026-12-04,OCOTILLO AUTO PARTS REFUND,-18.49',
);

function importRefundByDateColumn(host, date) {
  const layout = { kind: 'bank_statement', spending: 'positive', columns: { date, description: 2, amount: 3 } };
  return host.import(REFUND_WITH_TWO_DATES, { layout });
}

test('a pending refund that is imported with two layouts is subtracted once', async () => {
  const host = await createHost();
  await importRefundByDateColumn(host, 0);
  await importRefundByDateColumn(host, 1);
  await host.import(buildCardStatement(PURCHASE));
  expect(await getExpenseTotal(host)).toBe('28.39');
});

test('a subtracted refund is not subtracted again with another layout', async () => {
  const host = await createHost();
  await importRefundByDateColumn(host, 0);
  await host.import(buildCardStatement(PURCHASE));
  await importRefundByDateColumn(host, 1);
  expect(await getExpenseTotal(host)).toBe('28.39');
});

test('tolls whose sign was corrected do not reverse the tolls of another file', async () => {
  const host = await createHost();
  await host.import(buildTollStatement(TOLL, LATER_TOLL), { layout: { spending: 'positive' } });
  await host.import(buildTollStatement(TOLL, LATER_TOLL), { layout: { spending: 'negative' } });
  await host.import(csv('Date,Transponder,Plaza,Amount', '2026-12-01 08:15,77,North,6.50'));
  expect(await getExpenseTotal(host)).toBe('23.00');
});

test('a toll credit marked CR is subtracted when its toll is imported later', async () => {
  const host = await createHost();
  const header = 'Date,Transponder,Plaza,Amount';
  await host.import(csv(header, '2026-12-20 06:00,77,North,6.50 CR', '2026-12-21 09:00,77,South,10.00 DR'));
  await host.import(csv(header, '2026-12-02 08:15,77,North,6.50 DR'));
  expect(await getExpenseTotal(host)).toBe('10.00');
});

test('a pending credit of a deleted car follows its tag', async () => {
  const host = await createHost();
  const car = await host.post('/vehicles', { name: 'Corolla', tollTag: '77' });
  await host.import(buildTollStatement('2026-12-20 06:00,77,Reversal,North,2.00'));
  await host.delete(`/vehicles/${car.id}`);
  await host.post('/vehicles', { name: 'Civic', tollTag: '77' });
  await host.import(buildTollStatement(TOLL));
  expect(await getExpenseTotal(host)).toBe('4.50');
});

test('the last day of an import ignores a pending refund', async () => {
  const host = await createHostWithPendingRefund();
  expect((await host.import(buildCardStatement(PURCHASE))).lastDay).toBe('2026-11-28');
});

test('a refund that follows its purchase is subtracted once under two layouts', async () => {
  const host = await createHost();
  await host.import(buildCardStatement(PURCHASE));
  await importRefundByDateColumn(host, 0);
  await importRefundByDateColumn(host, 1);
  expect(await getExpenseTotal(host)).toBe('28.39');
});
