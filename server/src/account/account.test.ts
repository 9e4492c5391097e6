import { kindNames } from '@fleet/core/records/kinds';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { fillDemoFleet } from '../../../dev/demo/fleet';
import { receiptPicture } from '../../../dev/invented/receipt-picture';
import { hostWithMail, sampleMail } from '../../../test/sample-mail';
import { testServer } from '../../../test/server';
import { mailResetCode } from '../auth/reset-codes';
import { withPolicy } from '../db/scope';
import { writeAccount } from '../records/write';
import { runScheduledWork } from '../scheduler';

const server = testServer();

/** Any other table, one added later included, must belong to accounts. */
const sharedTables = /^(kysely_migration(_lock)?|rate_limits|agents|agent_sessions|help_\w+)$/;

async function accountTables() {
  const { rows } = await sql`
    select relname as name, relrowsecurity and relforcerowsecurity as is_isolated,
      exists (select from pg_attribute where attrelid = tables.oid and attname = 'account_id' and attnotnull) as is_owned,
      relname = 'accounts' or exists (
        select from pg_constraint where conrelid = tables.oid and confrelid = 'accounts'::regclass and confdeltype = 'c'
      ) or exists (
        select from pg_trigger where tgrelid = 'accounts'::regclass and tgname = 'delete_' || relname
      ) as goes_with_account
    from pg_class tables where relkind in ('r', 'p', 'm') and relnamespace = current_schema()::regnamespace
  `.execute(server.services.database.kysely);
  return rows.filter(({ name }) => !sharedTables.test(name));
}

/** How many of the account's rows each table holds, for the tables that hold any. */
async function rowCounts({ id }) {
  const tables = await accountTables();
  return withPolicy(server.services.database, 'all_accounts', 'on', async (tx) => {
    const counts = {};
    for (const { name } of tables) {
      const { rows } = await sql`select count(*) from ${sql.table(name)} where account_id = ${id}`.execute(tx);
      if (rows[0].count > 0) counts[name] = rows[0].count;
    }
    return counts;
  });
}

async function busyHost() {
  const host = await hostWithMail(server, { cars: [] });
  await writeAccount(server.services, host.id, fillDemoFleet);
  await host.mail(1);
  await host.delete(`/guests/${(await host.post('/guests', { name: 'Noor' })).id}`);
  await mailResetCode(server.services, { send: async () => {} }, host.email);
  return host;
}

test('every account table has forced row-level security, and goes with its account', async () => {
  const tables = await accountTables();
  expect(tables.length).toBeGreaterThan(kindNames.length);
  expect(tables).toEqual(tables.map(({ name }) => ({ name, isIsolated: true, isOwned: true, goesWithAccount: true })));
});

test('deleting an account leaves none of its rows in any table, and all of another’s', async () => {
  const [leaving, staying] = [await busyHost(), await busyHost()];
  await runScheduledWork(server.services);
  const kept = await rowCounts(staying);
  expect(Object.keys(await rowCounts(leaving))).toEqual(expect.arrayContaining(['trips', 'mails', 'receipt_images']));

  await leaving.delete('/account');
  expect([await rowCounts(leaving), await rowCounts(staying)]).toEqual([{}, kept]);
  expect((await leaving.send('GET', '/account')).status).toBe(401);
  expect((await server.request('POST', '/auth/refresh', leaving.tokens)).status).toBe(401);
  expect((await server.request('POST', '/auth/login', leaving)).status).toBe(401);
  await expect(leaving.mail(2)).rejects.toThrow('550');
});

async function archiveOf({ tokens }) {
  const headers = { Authorization: `Bearer ${tokens.access_token}` };
  const reply = await fetch(`${server.url}/account/archive`, { headers });
  return unzipSync(new Uint8Array(await reply.arrayBuffer()));
}

test('the archive holds every row of the account but its secrets, and nothing of another’s', async () => {
  const [host, other] = [await busyHost(), await server.newHost()];
  await other.post('/vehicles', { name: 'Not theirs' });
  const { passwords, reset_codes, sessions, devices, writes, deletions, car_spreads, ...expected } =
    await rowCounts(host);
  const files = await archiveOf(host);
  const rowsOf = (name) => JSON.parse(strFromU8(files[name]));

  const tables = Object.keys(files).filter((name) => name.endsWith('.json') && rowsOf(name).length > 0);
  expect(Object.fromEntries(tables.map((name) => [name.replace('.json', ''), rowsOf(name).length]))).toEqual(expected);
  expect(rowsOf('vehicles.json')).toEqual(expect.arrayContaining(await host.list('/vehicles')));
  const contentsOf = (path) => Buffer.from(files[path]).toString('base64');
  expect(contentsOf(rowsOf('receipt_images.json')[0].bytes)).toBe(Buffer.from(receiptPicture()).toString('base64'));
  expect(rowsOf('mails.json').map(({ raw }) => contentsOf(raw))).toContain(sampleMail(1).toString('base64'));
});
