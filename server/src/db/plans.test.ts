import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { findRecords } from '../records/store';
import { inAccount } from './scope';

const server = testServer();

async function createHostWithTrips(tripCount) {
  const host = await server.newHost();
  const header = 'Reservation ID,Trip start,Trip end,Trip status,Total earnings';
  const rows = Array.from({ length: tripCount }, (_, index) => `${index},2026-03-01,2026-03-02,Completed,$10.00`);
  await host.upload('trips.csv', [header, ...rows, ''].join('\n'));
  return host;
}

async function countTripsRead({ tx }) {
  const { rows } = await sql`
    select seq_tup_read + idx_tup_fetch as row_count from pg_stat_xact_user_tables where relname = 'trips'`.execute(tx);
  return rows[0].rowCount;
}

test('a lookup reads only the matching trips of an account that is newer than the table statistics', async () => {
  const { database } = server.services;
  await createHostWithTrips(200);
  await sql`alter table trips set (autovacuum_enabled = false); analyze trips`.execute(database.kysely);
  const host = await createHostWithTrips(2000);

  await inAccount(database, host.id, async (scope) => {
    const countBefore = await countTripsRead(scope);
    await findRecords(scope, 'trips', { platformName: 'Turo', externalRef: { oneOf: ['7', '1500'] } });
    expect((await countTripsRead(scope)) - countBefore).toBe(2);
  });
});
