import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { csv, uploader } from '../../../test/statements';

const newHost = uploader(testServer());
const inOrder = (records, field) => records.sort((a, b) => a[field].localeCompare(b[field]));

test('a list of expenses keeps its cars, categories and spans', async () => {
  const host = await newHost();
  const { id } = await host.post('/vehicles', { name: 'White Corolla', plate: 'KDW4821' });
  const file = csv(
    'Date,Until,Car,Category,Notes,Cost',
    '2027-01-15,2027-02-14,white corolla,Insurance,,$310',
    '2026-12-03,,KDW 4821,Gas,Before handover,40',
    '2026-12-04,,Old Civic,Gifts,Mints,5',
  );
  expect(await host.upload('mine.csv', file)).toMatchObject({ kind: 'expense_sheet', created: 3, total: '355.00' });
  expect(inOrder(await host.list('/expenses'), 'startDate')).toMatchObject([
    { vehicleId: id, category: 'fuel', note: 'Before handover' },
    { vehicleId: null, category: 'other', note: 'Mints · Gifts · Old Civic' },
    { vehicleId: id, category: 'insurance' },
  ]);
  expect((await host.finances('2027-01-01', '2027-01-31')).total.expenses).toBe('170.00');
  expect(await host.upload('mine.csv', file)).toMatchObject({ created: 0, unchanged: 3 });

  const { rows } = await host.preview(csv('Date,Description,Amount', '2026-12-05,SHELL,-40.00'));
  expect(rows).toMatchObject([{ standing: 'match' }]);
});

test('a list of trips adds its cars, splits by night, and flags a trip that is already there', async () => {
  const host = await newHost();
  const car = await host.post('/vehicles', { name: 'Corolla' });
  await host.post('/trips', {
    vehicleId: car.id,
    pickupAt: '2026-10-01T20:00Z',
    returnAt: '2026-10-03T20:00Z',
    grossAmount: '90',
  });
  const file = csv(
    'Car,Guest,From,To,Price',
    'Corolla,Ann,2026-10-01,2026-10-03,90',
    'Jeep,Bo,2026-11-05,2026-11-05,60',
    'Corolla,Cy,2027-01-30,2027-02-03,400',
  );
  expect((await host.preview(file)).rows.map(({ standing }) => standing)).toEqual(['match', 'new', 'new']);
  expect(await host.upload('trips.csv', file)).toMatchObject({ kind: 'trip_sheet', created: 2, total: '460.00' });
  expect(await host.upload('trips.csv', file)).toMatchObject({ created: 0, unchanged: 2 });
  expect(inOrder(await host.list('/trips'), 'pickupAt').slice(1)).toMatchObject([
    { guestName: 'Bo', source: 'private', payoutState: 'paid' },
    { guestName: 'Cy', vehicleId: car.id, pickupAt: '2027-01-30T17:00:00.000Z', payoutState: 'pending' },
  ]);
  expect((await host.finances('2027-02-01', '2027-02-28')).total.income).toBe('200.00');
  expect(await host.list('/vehicles')).toHaveLength(2);
});

test('another platform’s later export updates its bookings, and keeps the host’s notes', async () => {
  const host = await newHost();
  const header = 'Rental ID,Vehicle,Driver,Starts at,Ends at,Status,Price,Commission';
  await host.import(
    csv(
      header,
      'G1,Clio,Ann,2026-12-01 09:00,2026-12-03 18:00,Booked,100,-25',
      'G2,Clio,Bo,2026-12-10 09:00,2026-12-11 09:00,Booked,40,-10',
    ),
    {
      layout: { platformName: 'Getaround' },
    },
  );
  const [first] = inOrder(await host.list('/trips'), 'externalRef');
  await host.patch(`/trips/${first.id}`, { notes: 'Left a scarf' });
  const later = csv(
    header,
    'G1,Clio,Ann,2026-12-01 09:00,2026-12-05 18:00,Ended,200,-50',
    'G3,Clio,Cy,2026-12-10 09:00,2026-12-11 09:00,Ended,44,-11',
    'G2,Clio,Bo,2026-12-10 09:00,2026-12-11 09:00,Cancelled,40,-10',
  );
  expect(await host.import(later)).toMatchObject({ created: 1, updated: 2 });
  expect(await host.import(later)).toMatchObject({ created: 0, updated: 0, unchanged: 3 });
  expect(await host.get(`/trips/${first.id}`)).toMatchObject({
    platformName: 'Getaround',
    grossAmount: '200.00',
    platformFee: '50.00',
    notes: 'Left a scarf',
  });
  expect((await host.finances()).total.income).toBe('183.00');
});

test('a file with a column still to set gets a preview, but no import', async () => {
  const host = await newHost();
  const file = csv('Date,Amount', '2026-12-01,5.00');
  const choices = { layout: { kind: 'trip_sheet' } };
  expect(await host.import(file, choices, 'dryRun=true&skipUnreadable=true')).toMatchObject({
    rows: [],
    header: [{ title: 'Date' }, { example: '5.00' }],
  });
  expect((await host.refusal(file, choices)).message).toContain('No column is set for “Return”');
});

test.each([
  ['expenses', csv('Date,Item,Cost', '2026-12-01,Insurance,120')],
  ['trips', csv('Pickup,Return,Price', '2026-12-01,2026-12-03,120')],
])('with a sheet of %s for each car, an equal row in the next sheet is flagged, not dropped', async (path, file) => {
  const host = await newHost();
  const jeep = await host.post('/vehicles', { name: 'Jeep' });
  await host.import(file, {}, 'name=jeep.csv');
  const van = await host.post('/vehicles', { name: 'Van' });
  expect(await host.import(file, {}, 'name=jeep.csv')).toMatchObject({ created: 0, unchanged: 1 });
  expect(await host.import(file, {}, 'name=van.csv')).toMatchObject({ created: 0, leftOut: 1 });
  await host.import(file, { rows: { 2: { ticked: true, vehicleId: van.id } } }, 'name=van.csv');
  expect((await host.list(`/${path}`)).map(({ vehicleId }) => vehicleId).sort()).toEqual([jeep.id, van.id].sort());
});
