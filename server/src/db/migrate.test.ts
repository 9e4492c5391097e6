import { randomUUID } from 'node:crypto';
import { ALL_TIME } from '@fleet/core/time/days';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../../dev/postgres';
import { deleteAccount } from '../account/delete-account';
import { findTotals } from '../finances/car-spreads';
import { applyEdit, writeAccount } from '../records/write';
import { connect } from './connect';
import { migrate } from './migrate';
import { inAccount } from './scope';

const [accountId, carId] = [randomUUID(), randomUUID()];

const STORED_UNDER_009 = `
  insert into accounts (account_id, id, version, email, currency, timezone, distance_unit, forwarding_address, created_at)
    values ('${accountId}', '${accountId}', 1, 'dana@example.com', 'USD', 'UTC', 'mi', 'in-1@fleet.example', now());
  insert into writes (account_id, version, id, at) values ('${accountId}', 1, gen_random_uuid(), now());
  insert into vehicles (account_id, id, version, name, make, model, status, mileage, oil_interval, created_at)
    values ('${accountId}', '${carId}', 1, 'Corolla', '', '', 'active', 0, 5000, now());
  insert into trips (account_id, id, version, vehicle_id, pickup_local, return_local, pickup_at, return_at, gross_amount,
      platform_fee, payout_state, notes, source, breakdown, fee_before_cancelling, payments, zoneless, host_chose_car,
      host_marked_payout, updated_at)
    values ('${accountId}', gen_random_uuid(), 1, '${carId}', '2027-01-30T10:00', '2027-02-03T10:00', '2027-01-30T10:00Z',
      '2027-02-03T10:00Z', 460, 60, 'pending', '', 'private', '[]', 0, '[]', false, false, false, now());
  insert into import_events values ('${accountId}', '1', 'Turo', 'a mail', 'payout', now(), now(), '{}', 'mail', false);
  insert into adjustments (account_id, id, version, vehicle_id, trip_id, date, amount, note, imported)
    values ('${accountId}', gen_random_uuid(), 1, '${carId}', null, '2027-02-10', -30, '', false),
      ('${accountId}', gen_random_uuid(), 1, '${carId}', (select id from trips), '2027-02-10', 5, 'Tolls repaid', false);
  insert into expenses (account_id, id, version, start_date, end_date, amount, category, note)
    values ('${accountId}', gen_random_uuid(), 1, '2027-01-15', '2027-02-14', 310, 'insurance', '')`;

test('an account stored under migration 009 keeps its totals, takes writes and can be deleted', async () => {
  const name = `rental_fleet_test_${accountId.slice(0, 8)}`;
  const database = await connect(await ensureDatabase(name), pino({ level: 'silent' }));
  onTestFinished(() => database.close().then(() => dropDatabase(name)));
  const services = { database, now: () => new Date().toISOString() };
  const run = (query) => inAccount(database, accountId, ({ tx }) => sql.raw(query).execute(tx));
  const totals = () => inAccount(database, accountId, (scope) => findTotals(scope, ALL_TIME, 'USD'));

  await migrate(database, '009-statements');
  await run(STORED_UNDER_009);
  await migrate(database);
  expect(await totals()).toMatchObject([
    { vehicleId: null, month: '2027-01', expenses: 170_00 },
    { vehicleId: null, month: '2027-02', expenses: 140_00 },
    { vehicleId: carId, month: '2027-01', income: 200_00 },
    { vehicleId: carId, month: '2027-02', income: 175_00 },
  ]);
  expect((await run('select note from adjustments where repays_tolls')).rows).toEqual([{ note: 'Tolls repaid' }]);

  const fields = { vehicleId: carId, category: 'fuel', amount: '40.00', startDate: '2027-02-01' };
  await writeAccount(services, accountId, (write) =>
    applyEdit(write, { action: 'create', kind: 'expenses', id: randomUUID(), fields }),
  );
  expect((await totals()).map(({ net }) => net)).toEqual([-170_00, -140_00, 200_00, 135_00]);

  await deleteAccount(services, accountId);
  expect((await run('select from trips union all select from import_events')).rows).toEqual([]);
});
