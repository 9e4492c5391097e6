import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { csv, uploader } from '../../../test/statements';

const newHost = uploader(testServer());
const card = (...rows) => csv('Date,Description,Amount', ...rows);
const PURCHASE = '2026-11-28,OCOTILLO AUTO PARTS #12,46.88';
const REFUND = '2026-12-03,OCOTILLO AUTO PARTS REFUND,-18.49';
const spent = async (host) => (await host.finances()).total.expenses;

test.each([
  ['one file, twice', [card(REFUND, PURCHASE), card(REFUND, PURCHASE)]],
  ['files that overlap', [card(PURCHASE), card(REFUND), card(PURCHASE, REFUND)]],
  ['the later file first', [card(REFUND), card(PURCHASE, REFUND), card(REFUND)]],
])('a refund comes off its purchase once, from %s', async (_, files) => {
  const host = await newHost();
  for (const file of files) await host.import(file);
  expect(await host.list('/expenses')).toMatchObject([
    { amount: '28.39', note: 'OCOTILLO AUTO PARTS #12 · 18.49 refunded' },
  ]);
});

test('refunds never take more than the purchase, nor come off another merchant’s', async () => {
  const host = await newHost();
  await host.import(card(PURCHASE, '2026-12-01,OCOTILLO CAR WASH,20.00', REFUND, REFUND, REFUND));
  expect(await spent(host)).toBe('29.90');
});

test('the refund of a purchase that is left out changes nothing', async () => {
  const host = await newHost();
  const file = card(PURCHASE, REFUND, '2026-11-20,OCOTILLO AUTO PARTS #12,30.00');
  expect(await host.import(file, { rows: { 2: { ticked: false } } })).toMatchObject({ refunded: '0.00' });
  await host.import(file);
  expect(await spent(host)).toBe('30.00');
});

test('a refund that the host unticks stays unticked', async () => {
  const host = await newHost();
  await host.import(card(PURCHASE, REFUND), { rows: { 3: { ticked: false } } });
  expect((await host.preview(card(REFUND))).rows).toMatchObject([{ standing: 'refund', ticked: false }]);
});

test('a maintenance record’s cost is lowered only if the host ticks the refund', async () => {
  const host = await newHost();
  const car = await host.post('/vehicles', { name: 'Corolla' });
  await host.post('/maintenance', { vehicleId: car.id, type: 'repair', date: '2026-11-27', cost: '46.88' });
  await host.import(card(PURCHASE, REFUND));
  expect(await spent(host)).toBe('46.88');
  await host.import(card(PURCHASE, REFUND), { rows: { 3: { ticked: true } } });
  await host.import(card(PURCHASE, REFUND));
  expect(await host.list('/maintenance')).toMatchObject([{ cost: '28.39' }]);
  expect(await spent(host)).toBe('28.39');
});
