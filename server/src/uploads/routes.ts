import { FILE_LIMIT_BYTES, FILE_TOO_LARGE, type Problem, uploadOptions } from '@fleet/core/imports/upload';
import { uploadReport } from '@fleet/core/imports/upload-report';
import { Refusal } from '@fleet/core/refusal';
import { sizeLimit } from '../http/limits';
import { createRoutes, describe, queryOf, reading, writing } from '../http/routes';
import { accountOf } from '../records/store';
import { cutOffRow } from './cut-off';
import { recognise } from './file-kinds';
import { uploadedIn } from './request';
import { unreadable } from './table';

export const uploadRoutes = createRoutes();

describe(uploadRoutes, 'post', '/uploads', {
  summary:
    'Preview or import a file, all of it or nothing. To add choices, send a form of `file` and `choices` (JSON).',
  query: uploadOptions,
  body: 'text/csv',
  reply: uploadReport,
});
uploadRoutes.post('/uploads', sizeLimit(FILE_LIMIT_BYTES, FILE_TOO_LARGE), async (c) => {
  const options = queryOf(c, uploadOptions);
  const { text, choices } = await uploadedIn(c);
  const { kind, table } = recognise(text);
  const account = await reading(c, accountOf);
  const file = await kind.read(table, { account, options, choices, lookUp: (work) => reading(c, work) });
  const isEmpty = file.rowCount === 0 && !(options.dryRun && file.canBeRemapped);
  if (!options.skipUnreadable || isEmpty) refuseUnreadable(file.problems);
  if (isEmpty) throw unreadable(kind.whenEmpty);
  const cutRow = await cutOffRow(table, file.problems);

  const report = options.dryRun
    ? await reading(c, (scope) => file.apply({ ...scope, account, now: c.var.services.now() }))
    : await writing(c, (write) => file.apply(write, write));
  const problems = report.problems.map((each) =>
    each.unreadable && each.row === cutRow ? { cutOff: true, ...each } : each,
  );
  return c.json(uploadReport.encode({ ...report, problems }));
});

function refuseUnreadable(problems: Problem[]): void {
  const rows = problems.filter((problem) => problem.unreadable);
  const [first] = rows;
  if (!first) return;
  const others = rows.length > 1 ? ` In all, ${rows.length} rows cannot be read.` : '';
  const byRow = Object.fromEntries(rows.slice(0, 100).map(({ row, message }) => [`row ${row}`, message]));
  throw new Refusal('unreadable_file', `Row ${first.row}: ${first.message}${others}`, byRow);
}
