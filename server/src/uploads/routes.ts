import {
  FILE_LIMIT_BYTES,
  FILE_TOO_LARGE,
  type Problem,
  tripExportReport,
  uploadOptions,
} from '@fleet/core/imports/upload';
import { Refusal } from '@fleet/core/refusal';
import { sizeLimit } from '../http/limits';
import { createRoutes, describe, queryOf, reading, writing } from '../http/routes';
import { accountOf } from '../records/store';
import { findTable, textOf, unreadable } from './table';
import { isTripExportHeader } from './trip-export/columns';
import { importTripExport } from './trip-export/import';
import { readTripExport } from './trip-export/read';

const NOT_AN_EXPORT =
  'This is not a trip earnings export from Turo: it has no “Reservation ID”, “Trip start” and “Total earnings” columns.';

export const uploadRoutes = createRoutes();

describe(uploadRoutes, 'post', '/uploads', {
  summary: 'Preview or import a file, all of it or nothing',
  query: uploadOptions,
  body: 'text/csv',
  reply: tripExportReport,
});
uploadRoutes.post('/uploads', sizeLimit(FILE_LIMIT_BYTES, FILE_TOO_LARGE), async (c) => {
  const options = queryOf(c, uploadOptions);
  const table = findTable(textOf(new Uint8Array(await c.req.arrayBuffer())), isTripExportHeader);
  if (!table) throw unreadable(NOT_AN_EXPORT);

  const account = await reading(c, accountOf);
  const file = await readTripExport(table, account.currency, options.dateOrder);
  if (!options.skipUnreadable || file.rows.length === 0) refuseUnreadable(file.problems);
  if (file.rows.length === 0) throw unreadable('The export has no trips in it.');

  const report = options.dryRun
    ? await reading(c, (scope) => importTripExport({ ...scope, account, now: c.var.services.now() }, file, options))
    : await writing(c, (write) => importTripExport(write, file, options, write));
  return c.json(tripExportReport.encode(report));
});

function refuseUnreadable(problems: Problem[]): void {
  const rows = problems.filter((problem) => problem.unreadable);
  const [first] = rows;
  if (!first) return;
  const others = rows.length > 1 ? ` In all, ${rows.length} rows cannot be read.` : '';
  const byRow = Object.fromEntries(rows.slice(0, 100).map(({ row, message }) => [`row ${row}`, message]));
  throw new Refusal('unreadable_file', `Row ${first.row}: ${first.message}${others}`, byRow);
}
