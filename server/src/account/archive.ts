import { setImmediate as nextTurn } from 'node:timers/promises';
import { Zip, ZipDeflate } from 'fflate';
import { sql } from 'kysely';
import { readAccount, type Scope } from '../db/scope';
import type { Services } from '../services';

type Row = Record<string, unknown>;
type AddFile = (name: string, parts: Uint8Array[]) => Promise<void>;

/** Secrets, and the server's own bookkeeping. Any other table with an account's rows is the host's to have. */
const WITHHELD = ['passwords', 'reset_codes', 'sessions', 'devices', 'writes', 'deletions', 'car_spreads'];
const STALL_MS = 120_000;

const extensions: [start: RegExp, extension: string][] = [
  [/^\xff\xd8/, 'jpg'],
  [/^\x89PNG/, 'png'],
  [/^RIFF.{4}WEBP/s, 'webp'],
  [/^%PDF/, 'pdf'],
  [/^[\w-]+:/, 'eml'],
];

/** A ZIP of all that the server holds for an account: a JSON file for each table, and its stored files. */
export function archiveOf({ database, reportError }: Services, accountId: string): ReadableStream<Uint8Array> {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const writer = writable.getWriter();
  // A failed write shows at the next `writer.ready`.
  const zip = new Zip((error, bytes) => void (error ? writer.abort(error) : writer.write(bytes)).catch(() => {}));

  const addFile: AddFile = async (name, parts) => {
    const file = new ZipDeflate(name, { level: 1 });
    zip.add(file);
    for (const [at, part] of parts.entries()) {
      file.push(part, at === parts.length - 1);
      await Promise.all([unlessStalled(writer.ready), nextTurn()]);
    }
  };

  readAccount(database, accountId, async (scope) => {
    for (const table of await tablesOf(scope)) await addTable(scope, table, addFile);
    zip.end();
  })
    .then(() => writer.close())
    .catch((error) => {
      // With no room left, it was the reader that gave up.
      if (writer.desiredSize) reportError(error, { during: 'account archive', accountId });
      return writer.abort(error);
    });
  return readable;
}

/** A download that nobody is reading must give its database connection back. */
function unlessStalled(ready: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The download stalled')), STALL_MS);
    ready.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function tablesOf({ tx }: Scope): Promise<{ name: string; holdsFiles: boolean }[]> {
  const query = sql<{ name: string; holdsFiles: boolean }>`
    select table_name as name, bool_or(data_type = 'bytea') as holds_files from information_schema.columns
    where table_schema = current_schema() and table_name <> all(${WITHHELD})
    group by table_name having bool_or(column_name = 'account_id') order by table_name`;
  return (await query.execute(tx)).rows;
}

async function addTable(
  { tx, accountId }: Scope,
  { name, holdsFiles }: { name: string; holdsFiles: boolean },
  addFile: AddFile,
): Promise<void> {
  await sql`declare archived cursor for select * from ${sql.table(name)} where account_id = ${accountId}`.execute(tx);
  const nextRows = async (): Promise<Row[]> =>
    (await sql<Row>`fetch ${sql.lit(holdsFiles ? 4 : 500)} from archived`.execute(tx)).rows;
  const parts = [Buffer.from('[')];
  let files = 0;

  for (let rows = await nextRows(); rows.length > 0; rows = await nextRows()) {
    const lines: string[] = [];
    for (const { version: _, ...row } of rows) {
      for (const [column, value] of Object.entries(row)) {
        if (!Buffer.isBuffer(value)) continue;
        const extension = extensions.find(([start]) => start.test(value.toString('latin1', 0, 80)))?.[1] ?? 'bin';
        const path = `${name}/${++files}.${extension}`;
        await addFile(path, [value]);
        row[column] = path;
      }
      lines.push(`\n${JSON.stringify(row)}`);
    }
    parts.push(Buffer.from((parts.length > 1 ? ',' : '') + lines.join()));
  }
  await sql`close archived`.execute(tx);
  await addFile(`${name}.json`, [...parts, Buffer.from('\n]\n')]);
}
