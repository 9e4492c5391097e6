import { emptyBooks, withChanges } from '@fleet/core/records/books';
import { changesOf } from '@fleet/core/records/changes-page';
import { tollsToClaim } from '@fleet/core/tolls/trip-tolls';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { csv, uploader } from '../../../test/statements';

const createHost = uploader(testServer());
const buildStatement = (...rows) => csv('Date,Transponder,Plaza,Amount,Balance', ...rows.map((row) => `${row},`));
const TOLL = '2026-12-02 08:15,77,North,-6.50';
const REVERSAL = '2026-12-02 08:15,77,North,6.50';
const LATER_TOLL = '2026-12-03 09:00,77,South,-10.00';

async function createHostWithCars() {
  const host = await createHost();
  const car = await host.post('/vehicles', { name: 'Corolla', tollTag: '77', plate: 'ZZA1K01' });
  await host.post('/vehicles', { name: 'Van', tollTag: '88' });
  return { ...host, car };
}

async function getAmountsByTime(host) {
  return Object.fromEntries((await host.list('/expenses')).map(({ tollAt, amount }) => [tollAt, amount]));
}

const getExpenseTotal = async (host) => (await host.finances()).total.expenses;

test.each([
  [
    'one file, uploaded twice',
    [buildStatement(REVERSAL, TOLL, LATER_TOLL), buildStatement(REVERSAL, TOLL, LATER_TOLL)],
  ],
  ['overlapping files', [buildStatement(TOLL), buildStatement(REVERSAL, LATER_TOLL), buildStatement(TOLL, REVERSAL)]],
  [
    'a file with no other row',
    [buildStatement(TOLL, LATER_TOLL), buildStatement('2026-12-20 06:00,77,Toll refund,6.50')],
  ],
])('a reversal in %s is subtracted once', async (_, files) => {
  const host = await createHostWithCars();
  for (const file of files) await host.import(file);
  expect(await getExpenseTotal(host)).toBe('10.00');
});

test('a reversed toll is removed from the tolls to claim', async () => {
  const host = await createHostWithCars();
  const times = { pickupAt: '2026-12-01T17:00Z', returnAt: '2026-12-04T17:00Z' };
  await host.post('/trips', { vehicleId: host.car.id, ...times, grossAmount: '100' });
  await host.import(buildStatement(TOLL, LATER_TOLL, REVERSAL));

  const books = withChanges(emptyBooks, changesOf(await host.get('/changes')));
  expect(tollsToClaim(books)).toMatchObject({ total: 1000, claims: [{ tolls: [{ at: '2026-12-03T09:00' }] }] });
});

test.each([
  ['its time and plaza', '2026-12-02 08:15,77,North,2.00', '4.50'],
  ['its plaza and amount', '2026-12-20 06:00,77,North,6.50', '0.00'],
  ['its amount and a description', '2026-12-20 06:00,77,TOLL REVERSAL,6.50', '0.00'],
  ['its plaza and a description', '2026-12-20 06:00,77,North adjustment,2.00', '4.50'],
  ['the plate of its car', '2026-12-20 06:00,AZ ZZA1K01,Disputed toll,6.50', '0.00'],
  ['its amount and a description, with no car', '2026-12-20 06:00,,Toll refund,6.50', '0.00'],
])('a credit is matched to a toll by %s', async (_, credit, expectedAmount) => {
  const host = await createHostWithCars();
  await host.import(buildStatement(TOLL, LATER_TOLL, credit));
  expect(await getAmountsByTime(host)).toEqual({ '2026-12-02T08:15': expectedAmount, '2026-12-03T09:00': '10.00' });
});

test.each([
  '2026-12-20 06:00,,PAYMENT,10.00',
  '2026-12-20 06:00,,,10.00',
  '2026-12-20 06:00,,South,10.00',
  '2026-12-20 06:00,77,Credit card payment,10.00',
  '2026-12-20 06:00,77,Auto replenishment,10.00',
  '2026-12-20 06:00,77,Auto replenishment,-10.00',
  '2026-12-20 06:00,,Payment reversal,-10.00',
  '2026-12-20 06:00,77,Payment reversal,-10.00',
  '2026-12-20 06:00,77,Tag deposit refund,10.00',
])('the top-up row %s does not change the expenses, even when ticked', async (topUp) => {
  const host = await createHostWithCars();
  await host.import(buildStatement(TOLL, LATER_TOLL, topUp), { rows: { 4: { ticked: true } } });
  expect(await getExpenseTotal(host)).toBe('16.50');
});

test('a reversal is not subtracted from another car’s toll', async () => {
  const host = await createHostWithCars();
  await host.import(buildStatement(TOLL, LATER_TOLL, '2026-12-02 08:15,88,North reversal,6.50'));
  expect(await getExpenseTotal(host)).toBe('16.50');
});

test('two reversals do not subtract more than the toll', async () => {
  const host = await createHostWithCars();
  await host.import(buildStatement(TOLL, LATER_TOLL, REVERSAL, REVERSAL));
  expect(await getExpenseTotal(host)).toBe('10.00');
});

test('a credit that shares only its amount with a toll is offered unticked', async () => {
  const host = await createHostWithCars();
  const { rows } = await host.preview(buildStatement(TOLL, LATER_TOLL, '2026-12-20 06:00,77,,6.50'));
  expect(rows[2]).toMatchObject({ standing: 'refund', ticked: false, match: { date: '2026-12-02' } });
});

test('a reversal for an unknown tag is subtracted from that tag’s stored toll', async () => {
  const host = await createHost();
  await host.import(buildStatement(TOLL, '2026-12-05 08:15,88,North,-6.50'));
  await host.import(buildStatement('2026-12-20 06:00,77,Toll refund,6.50'));
  expect(await getAmountsByTime(host)).toEqual({ '2026-12-02T08:15': '0.00', '2026-12-05T08:15': '6.50' });
});

test.each([
  ['a reversal', '2026-12-02 08:15,North,-6.50', '20.00'],
  ['a top-up', '2026-12-20 06:00,South,-10.00', '26.50'],
])('with no car column, %s in the row %s gives a total of %s', async (_, credit, expectedTotal) => {
  const host = await createHost();
  const tolls = ['2026-12-02 08:15,North,6.50', '2026-12-03 09:00,South,10.00', '2026-12-04 09:00,South,10.00'];
  await host.import(csv('Date,Plaza,Toll', ...tolls, credit));
  expect(await getExpenseTotal(host)).toBe(expectedTotal);
});

test('a refund that shares no time, plaza or amount with a toll is not subtracted', async () => {
  const host = await createHostWithCars();
  await host.import(buildStatement(TOLL, LATER_TOLL, '2026-12-20 06:00,77,West refund,3.00'));
  expect(await getExpenseTotal(host)).toBe('16.50');
});

test.each(['-6.50', '6.50'])(
  'with tolls of %s, a reversal imported alone and again with the tolls is subtracted once',
  async (tollAmount) => {
    const host = await createHostWithCars();
    const header = 'Date,Tag/Plate,Activity,Exit Plaza,Amount';
    const tolls = ['02', '03', '04'].map((day) => `2026-12-${day} 08:15,77,TOLL,North,${tollAmount}`);
    const reversal = '2026-12-20 06:00,77,Toll Reversal,North,6.50';
    await host.import(csv(header, ...tolls));
    await host.import(csv(header, reversal));
    await host.import(csv(header, ...tolls, reversal));
    expect(await getExpenseTotal(host)).toBe('13.00');
  },
);

test('an Activity column is the description when the file has no plaza column', async () => {
  const host = await createHostWithCars();
  await host.import(csv('Date,Transponder,Activity,Amount', TOLL));
  expect(await host.list('/expenses')).toMatchObject([{ note: 'North' }]);
});

test.each([
  [',Prepaid Payment,,25.00', '16.50'],
  ['77,Replenishment,-,25.00', '16.50'],
  [',Credit,,10.00', '16.50'],
  [',Account balance refund,,10.00', '16.50'],
  ['77,Toll Reversal,North,6.50', '10.00'],
  ['77,Toll refunded,North,6.50', '10.00'],
  ['77,Toll credit,North,6.50', '10.00'],
  ['77,Credit,North,6.50', '10.00'],
  ['77,Toll payment,North,6.50', '23.00'],
  ['77,Toll adjustment,North,1.00', '17.50'],
])('with unsigned amounts, the activity of the row %s gives a total of %s', async (row, expectedTotal) => {
  const host = await createHostWithCars();
  await host.import(
    csv(
      'Date,Tag/Plate,Activity,Exit Plaza,Amount',
      '2026-12-02 08:15,77,TOLL,North,6.50',
      '2026-12-03 09:00,77,TOLL,South,10.00',
      `2026-12-20 06:00,${row}`,
    ),
  );
  expect(await getExpenseTotal(host)).toBe(expectedTotal);
});
