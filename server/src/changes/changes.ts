import type { ChangesPage } from '@fleet/core/records/changes-page';
import { type Kind, kindNames } from '@fleet/core/records/kinds';
import { sql } from 'kysely';
import { avoidSorting } from '../db/plans';
import type { Scope } from '../db/scope';
import { fieldsOf, selectFields } from '../records/store';
import { latestWrite } from '../records/write';
import { readCursor, unknownCursor, writeCursor } from './cursor';

type Table = Kind | 'deletions';
type Row = { version: number; id: string };
type Marker = Row & { kind: Kind; recordId: string };

/** Deletions go first: a record that exists is later than any marker with its id. */
const tables: Table[] = ['deletions', ...kindNames];
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/**
 * Pages go table by table through the versions up to one write. A row that changes meanwhile gets a later
 * version, so the round after picks it up.
 */
export async function changesSince(scope: Scope, cursorText: string | undefined, limit: number): Promise<ChangesPage> {
  const cursor = cursorText ? await readCursor(scope, cursorText) : undefined;
  const latest = await latestWrite(scope);
  const position = cursor?.position;
  const write = position ? cursor.write : latest;
  const since = position?.since ?? cursor?.write.version ?? 0;
  const page: ChangesPage = {
    deleted: [],
    records: {},
    cursor: writeCursor({ write }),
    more: write.version < latest.version,
    version: write.version,
  };
  if (since === write.version) return page;

  const firstTable = position ? tables.indexOf(position.table as Table) : 0;
  if (firstTable < 0) throw unknownCursor();
  let room = limit;
  await avoidSorting(scope);
  for (const table of await changedSince(scope, tables.slice(firstTable), since)) {
    if (table === 'deletions' && since === 0) continue;
    const after = table === position?.table ? position : { version: since, id: LAST_ID };
    const rows = await rowsAfter(scope, table, after, write.version, room);
    const last = rows.at(-1);
    if (!last) continue;
    if (table === 'deletions') page.deleted = (rows as Marker[]).map(({ kind, recordId }) => ({ kind, id: recordId }));
    else page.records[table] = rows;

    room -= rows.length;
    if (room === 0) {
      const next = writeCursor({ write, position: { since, table, version: last.version, id: last.id } });
      return { ...page, cursor: next, more: true, version: since };
    }
  }
  return page;
}

/** Most writes touch a table or two, so one query saves twenty. */
async function changedSince({ tx, accountId }: Scope, candidates: Table[], since: number): Promise<Table[]> {
  const latest = candidates.map(
    (table) =>
      sql`(select version from ${sql.table(table)} where account_id = ${accountId} order by version desc limit 1) as ${sql.id(table)}`,
  );
  const [versions] = (await sql<Record<Table, number | null>>`select ${sql.join(latest)}`.execute(tx)).rows;
  return candidates.filter((table) => (versions?.[table] ?? 0) > since);
}

function rowsAfter({ tx, accountId }: Scope, table: Table, after: Row, upTo: number, limit: number): Promise<Row[]> {
  const fields = table === 'deletions' ? ['id', 'kind', 'recordId'] : fieldsOf(table);
  const page = sql`${sql.table(table)}
    where account_id = ${accountId} and (version, id) > (${after.version}, ${after.id}) and version <= ${upTo}
    order by version, id limit ${limit}`;
  return selectFields(tx, [...fields, 'version'], page);
}
