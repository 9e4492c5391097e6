import { fromDecimal } from '@fleet/core/money/cents';
import { expect, test } from 'vitest';
import { sample } from '../server';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();
const exports = Object.entries(JSON.parse(sample('turo/expected.json'))).filter(
  ([, { format }]) => format === 'trip_export',
);
const NEWER = 'trip_earnings_export_20270107.csv';
const dollars = (decimal) => Number(decimal).toLocaleString('en-US', { style: 'currency', currency: 'USD' });

test.each(exports)('%s gives its totals for each car and overall', async (name, expected) => {
  const host = await server.newHost();
  const phone = await openPhone(host);
  await phone.tap('Import');
  await phone.pickFile('Choose file', name, sample(`turo/${name}`));
  await phone.seesFigure('Total earnings, the same as in your file', dollars(expected.totalEarnings));
  await phone.tap(`Import ${expected.rows} trips`);
  await phone.sees(`Together they earn ${dollars(expected.totalEarnings)}.`);
  await phone.sees(`${expected.perCar.length} cars added`);
  await phone.sees('Connect your bookings', 'button');
  await phone.sees('Add Turo’s ledger', 'button');
  await phone.tap('See profit per car');

  // Add up what the Finances screen shows, month by month.
  const { rows, total } = await host.finances();
  const cars = await host.list('/vehicles');
  const shown = Object.fromEntries(cars.map(({ plate }) => [plate, 0]));
  for (const month of new Set(rows.map((row) => row.month))) {
    await phone.tap(/choose another month/);
    await phone.pickMonth(month);
    for (const car of cars) {
      const [, income] = /\$([\d,.]+) in/.exec(await phone.find(car.name, 'button').textContent());
      shown[car.plate] += fromDecimal(income.replace(',', ''));
    }
  }
  expect(shown).toEqual(Object.fromEntries(expected.perCar.map((car) => [car.plate, fromDecimal(car.totalEarnings)])));
  expect(total.income).toBe(expected.totalEarnings);
});

test('the same file again, or an older one, changes nothing', async () => {
  const host = await server.newHost();
  await host.upload(NEWER);
  const { cursor } = await host.get('/changes');
  const phone = await openPhone(host);
  await phone.tab('More');
  await phone.tap('Import');
  for (const [name, rows] of [
    [NEWER, '28'],
    ['trip_earnings_export_20261220.csv', '25'],
  ]) {
    await phone.pickFile(/^Choose (another )?file/, name, sample(`turo/${name}`));
    await phone.seesFigure('Already here', rows);
    await phone.tap('Finish');
    await phone.sees('Already up to date');
  }
  const { records, deleted } = await host.get(`/changes?since=${cursor}`);
  expect({ records, deleted }).toEqual({ records: {}, deleted: [] });
});

test('the host can link a car in the file to one of their own', async () => {
  const host = await server.newHost();
  const van = await host.post('/vehicles', { name: 'The van' });
  const phone = await openPhone(host);
  await phone.tab('More');
  await phone.tap('Import');
  await phone.pickFile('Choose file', NEWER, sample(`turo/${NEWER}`));
  await phone.sees('The odometer reads 2,324');
  await phone.choose('Change ZZD4K04', 'The van');
  await phone.sees('is your The van');
  await phone.tap('Import 28 trips');
  await phone.sees('28 new trips');
  expect(await host.list('/vehicles')).toHaveLength(4);
  expect(await host.get(`/vehicles/${van.id}`)).toMatchObject({ name: 'The van', platformVehicleRef: '9100304' });
});

test('a wrong or cut-off file is explained, and a part is imported only if the host agrees', async () => {
  const host = await server.newHost();
  const phone = await openPhone(host);
  await phone.tap('Import');
  await phone.pickFile('Choose file', 'notes.txt', 'Buy floor mats\n');
  await phone.sees('Nothing was imported from notes.txt');
  await phone.sees('a bank, card or toll statement');

  await phone.pickFile('Choose another file', NEWER, sample(`turo/${NEWER}`).subarray(0, -100));
  await phone.sees(/Row 29:.*cut off.*Everything from this row on may be missing/);
  await phone.tap('Import only 27 trips');
  await phone.sees('Everything from row 29 on may be missing');
  expect(await host.list('/trips')).toEqual([]);
  await phone.tap('Import this part');
  await phone.sees('27 new trips');
});

const exportText = sample(`turo/${NEWER}`).toString();
const euroExport = exportText.replaceAll('$', '€');

test('an export in another currency goes to Needs review and adds no trips', async () => {
  const host = await server.newHost();
  const phone = await openPhone(host);
  await phone.tap('Import');
  await phone.pickFile('Choose file', NEWER, euroExport);
  await phone.sees('This file is not in USD');
  await phone.tap('Open Needs review');
  await phone.sees(/28 rows were left out.*not in USD/, 'button');
  expect(await host.list('/review')).toMatchObject([{ subject: NEWER }]);
  expect(await host.list('/trips')).toEqual([]);
});

test('a statement in another currency goes to Needs review from its preview', async () => {
  const host = await server.newHost();
  const phone = await openPhone(host);
  await phone.tap('Import');
  await phone.pickFile('Choose file', 'card.csv', 'Date,Description,Amount,Currency\n2026-12-21,FUEL,-40.00,EUR\n');
  await phone.tap('Send to Needs review');
  await phone.tap('Open Needs review');
  await phone.sees('card.csv', 'button');
  expect(await host.list('/expenses')).toEqual([]);
});

test('the result of an import links to its rows in another currency', async () => {
  const phone = await openPhone(await server.newHost());
  await phone.tap('Import');
  await phone.pickFile('Choose file', NEWER, exportText.replace('$120.55', '€120.55'));
  await phone.tap('Import 27 trips');
  await phone.tap('Import the rest');
  await phone.tap('1 row in another currency went to Needs review');
  await phone.sees(/One row was left out.*€120\.55/, 'button');
});

test('Needs review labels an uploaded file as a file, not as mail', async () => {
  const host = await server.newHost();
  await host.send('POST', `/uploads?name=${NEWER}`, euroExport);
  const phone = await openPhone(host);
  await phone.tab('More');
  await phone.tap(/^Needs review.*1 file/);
  await phone.tap(NEWER);
  await phone.sees('File', 'heading');
  await phone.sees('Dismiss', 'button');
  await phone.seesNo('Make a trip', 'button');
});
