import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { csv, uploader } from '../../../test/statements';

const createHost = uploader(testServer());

test('a spreadsheet finds a car whose name it spells without accents', async () => {
  const host = await createHost();
  const { id } = await host.post('/vehicles', { name: 'Škoda Octavia' });
  const { rows } = await host.preview(csv('Date,Car,Item,Cost', '2026-11-28,Skoda Octavia,Parking,12'));
  expect(rows).toMatchObject([{ vehicleId: id }]);
});

test('a new car that is spelled with and without accents is added once', async () => {
  const host = await createHost();
  const lines = ['Škoda,Ann,2026-10-01,2026-10-03,90', 'Skoda,Bo,2026-11-01,2026-11-03,90'];
  await host.import(csv('Car,Guest,From,To,Price', ...lines));
  expect(await host.list('/vehicles')).toHaveLength(1);
});
