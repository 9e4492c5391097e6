import { sumOf } from '@fleet/core/collections';
import {
  FILE_LIMIT_BYTES,
  FILE_TOO_LARGE,
  type Problem,
  type UploadOptions,
  uploadOptions,
} from '@fleet/core/imports/upload';
import { type UploadReport, uploadReport } from '@fleet/core/imports/upload-report';
import { oneAtATime } from '@fleet/core/one-at-a-time';
import { put } from '@fleet/core/records/books';
import { Refusal } from '@fleet/core/refusal';
import { createRoutes, describe, queryOf, type RequestContext, reading, writing } from '../http/routes';
import { sizeLimit } from '../http/size-limit';
import { accountOf, saveChanges } from '../records/store';
import { type Write, writeAccount } from '../records/write';
import { cutOffRow } from './cut-off';
import { recognise } from './file-kinds';
import { reviewItemFor } from './other-currency';
import { type Uploaded, uploadedIn } from './request';
import { unreadable } from './table';
import { textOf } from './text';

const LONG_FILE_BYTES = 1024 * 1024;
/** A file's rows take several times its size in memory, so a few long ones at once would exhaust the heap. */
const longFiles = oneAtATime();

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
  const uploaded = await uploadedIn(c);
  const isLong = sumOf(uploaded.chunks, ({ length }) => length) > LONG_FILE_BYTES;
  const take = (): Promise<UploadReport> => takeFile(c, uploaded, options);
  return c.json(uploadReport.encode(await (isLong ? longFiles(take) : take())));
});

async function takeFile(
  c: RequestContext,
  { chunks, choices }: Uploaded,
  options: UploadOptions,
): Promise<UploadReport> {
  const { services } = c.var;
  const { kind, table } = recognise(await textOf(chunks));
  const account = await reading(c, accountOf);
  const file = await kind.read(table, { account, options, choices, lookUp: (work) => reading(c, work) });

  const reviewItem = await reviewItemFor(table, file.problems, options.name, services.now());
  const keepForReview = (write: Write): Promise<void> =>
    saveChanges(write, reviewItem ? [put('reviewItems', reviewItem)] : []);

  const isEmpty = file.rowCount === 0 && !(options.dryRun && file.canBeRemapped);
  const refusal = !options.skipUnreadable || isEmpty ? refusalOfRows(file.problems) : undefined;
  if (refusal && reviewItem && !options.dryRun) {
    await writeAccount(services, account.id, keepForReview);
    refusal.message += ' The file waits under Needs review.';
  }
  if (refusal || isEmpty) throw refusal ?? unreadable(kind.whenEmpty);

  const cutRow = await cutOffRow(table, file.problems);
  const report = options.dryRun
    ? await reading(c, (scope) => file.apply({ ...scope, account, now: services.now() }))
    : await writing(c, (write) => keepForReview(write).then(() => file.apply(write, write)));
  const problems = report.problems.map((each) =>
    each.unreadable && each.row === cutRow ? { cutOff: true, ...each } : each,
  );
  return { ...report, problems };
}

function refusalOfRows(problems: Problem[]): Refusal | undefined {
  const rows = problems.filter((problem) => problem.unreadable);
  const [first] = rows;
  if (!first) return undefined;
  const others = rows.length > 1 ? ` In all, ${rows.length} rows cannot be read.` : '';
  const fields = Object.fromEntries(rows.slice(0, 100).map(({ row, message }) => [`row ${row}`, message]));
  const foreign = rows.find(({ otherCurrency }) => otherCurrency);
  if (foreign) fields.currency = foreign.message;
  return new Refusal('unreadable_file', `Row ${first.row}: ${first.message}${others}`, fields);
}
