import { randomUUID } from 'node:crypto';
import { effectsOf } from '@fleet/core/edits/effects';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { answer, findRecords } from '../records/store';
import { writeAccount } from '../records/write';
import { inAccount } from './scope';

const server = testServer();

async function createHostWithTrips(tripCount) {
  const host = await server.newHost();
  const header = 'Reservation ID,Trip start,Trip end,Trip status,Total earnings';
  const rows = Array.from({ length: tripCount }, (_, index) => `${index},2026-03-01,2026-03-02,Completed,$10.00`);
  await host.upload('trips.csv', [header, ...rows, ''].join('\n'));
  return host;
}

async function countRowsRead({ tx }, table) {
  const { rows } = await sql`
    select seq_tup_read + idx_tup_fetch as row_count from pg_stat_xact_user_tables where relname = ${table}`.execute(
    tx,
  );
  return rows[0].rowCount;
}

test('a lookup reads only the matching trips of an account that is newer than the table statistics', async () => {
  const { database } = server.services;
  await createHostWithTrips(200);
  await sql`alter table trips set (autovacuum_enabled = false); analyze trips`.execute(database.kysely);
  const host = await createHostWithTrips(2000);

  await inAccount(database, host.id, async (scope) => {
    const countBefore = await countRowsRead(scope, 'trips');
    await findRecords(scope, 'trips', { platformName: 'Turo', externalRef: { oneOf: ['7', '1500'] } });
    expect((await countRowsRead(scope, 'trips')) - countBefore).toBe(2);
  });
});

test('checking a maintenance cost for an imported duplicate reads no tolls', async () => {
  const host = await server.newHost();
  const car = await host.post('/vehicles', { name: 'Corolla', tollTag: '77' });
  const rows = Array.from({ length: 2000 }, (_, index) => `2026-12-02 08:15,77,Plaza ${index},-6.50`);
  await host.upload('tolls.csv', ['Date,Transponder,Plaza,Amount', ...rows, ''].join('\n'));
  const fields = { vehicleId: car.id, type: 'brakes', date: '2026-12-02', cost: '240.00' };

  await writeAccount(server.services, host.id, async (write) => {
    const countBefore = await countRowsRead(write, 'expenses');
    await answer(write, effectsOf({ action: 'create', kind: 'maintenance', id: randomUUID(), fields }, write));
    expect((await countRowsRead(write, 'expenses')) - countBefore).toBe(0);
  });
});
