import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { csv, uploader } from '../../../test/statements';
import { migrations } from '../db/migrations/index';
import { inAccount } from '../db/scope';

const server = testServer();
const createHost = uploader(server);
const HEADER = 'Date,Tag/Plate,Activity,Exit Plaza,Amount';
const TOLL = '2026-12-02 08:15,77,TOLL,North,6.50';
const STATEMENT = csv(HEADER, TOLL, '2026-12-20 06:00,77,Toll Reversal,North,2.00');
const COLUMNS_WITHOUT_ACTIVITY = { date: 0, car: 1, description: 3, amount: 4 };

/** Creates a host whose layout for `HEADER` was stored before migration 016, and then migrated. */
async function createHostWithMigratedLayout(columns, kind = 'toll_statement') {
  const host = await createHost();
  const layout = { kind, columns, spending: 'positive', platformName: null };
  await host.import(csv(HEADER, TOLL), { layout });
  await inAccount(server.services.database, host.id, async ({ tx }) => {
    await sql`update statement_memory set value = ${JSON.stringify(layout)} where topic = 'layout'`.execute(tx);
    await sql.raw(migrations['016-toll-activity']).execute(tx);
  });
  return host;
}

test('a toll layout saved before the Activity column existed subtracts an unsigned reversal', async () => {
  const host = await createHostWithMigratedLayout(COLUMNS_WITHOUT_ACTIVITY);
  await host.import(STATEMENT);
  expect((await host.finances()).total.expenses).toBe('4.50');
});

test('a layout that gains a column is not reported as remembered', async () => {
  const host = await createHostWithMigratedLayout(COLUMNS_WITHOUT_ACTIVITY);
  expect((await host.preview(STATEMENT)).layoutIsRemembered).toBe(false);
});

test.each([
  ['toll_statement', { date: 0, description: 2, amount: 4 }],
  ['expense_sheet', { date: 0, amount: 4 }],
])('a migrated %s layout keeps the columns that the host set or left out', async (kind, columns) => {
  const host = await createHostWithMigratedLayout(columns, kind);
  expect((await host.preview(STATEMENT)).layout.columns).toEqual(columns);
});

test('the choice of no Activity column is remembered', async () => {
  const host = await createHostWithMigratedLayout(COLUMNS_WITHOUT_ACTIVITY);
  await host.import(csv(HEADER, TOLL), { layout: { columns: COLUMNS_WITHOUT_ACTIVITY } });
  expect((await host.preview(STATEMENT)).layout.columns).toEqual(COLUMNS_WITHOUT_ACTIVITY);
});
