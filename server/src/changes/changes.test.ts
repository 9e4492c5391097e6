import { emptyBooks, withChanges } from '@fleet/core/records/books';
import { changesOf } from '@fleet/core/records/changes-page';
import { expect, test } from 'vitest';
import { toPlainMaps } from '../../../test/books';
import { testServer } from '../../../test/server';

const server = testServer();

test('paging misses nothing, even when records change and go between pages', async () => {
  const host = await server.newHost();
  await host.upload('trip_earnings_export_20270107.csv');
  const [trips, [car]] = [await host.list('/trips'), await host.list('/vehicles')];
  const meanwhile = [
    ...trips.slice(-3).map(
      ({ id }) =>
        () =>
          host.patch(`/trips/${id}`, { notes: 'Edited' }),
    ),
    () => host.delete(`/vehicles/${car.id}`),
  ];

  let books = emptyBooks;
  for (let page = { more: true, cursor: '' }; page.more; await meanwhile.shift()?.()) {
    page = await host.get(`/changes?limit=5&since=${page.cursor}`);
    books = withChanges(books, changesOf(page));
  }
  expect(books.vehicles.size).toBe(3);
  expect(toPlainMaps(books)).toEqual(toPlainMaps(withChanges(emptyBooks, changesOf(await host.get('/changes')))));
});

test('a cursor from another history is answered with 410', async () => {
  const [host, other] = [await server.newHost(), await server.newHost()];
  for (const cursor of [(await other.get('/changes')).cursor, 'nonsense']) {
    expect((await host.send('GET', `/changes?since=${cursor}`)).status).toBe(410);
  }
});
