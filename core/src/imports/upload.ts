import { z } from 'zod';
import * as field from '../records/fields';

export const FILE_LIMIT_BYTES = 50 * 1024 * 1024;
export const FILE_TOO_LARGE = 'The file is larger than 50 MB';

/** A car's id, or what to do instead of linking to one. */
const carChoice = z.union([z.enum(['add', 'unassigned']), field.id]);
export type CarChoice = z.output<typeof carChoice>;

const carChoices = z.codec(z.string(), z.record(z.string(), carChoice), {
  decode: (text) =>
    Object.fromEntries(
      text
        .split(' ')
        .filter(Boolean)
        .map((pair) => [pair.slice(0, pair.lastIndexOf(':')), pair.slice(pair.lastIndexOf(':') + 1)]),
    ),
  encode: (choices) =>
    Object.entries(choices)
      .map(([key, choice]) => `${key}:${choice}`)
      .join(' '),
});

/** The query of `POST /uploads`: the file's name, and what the host chose in the preview. */
export const uploadOptions = z.object({
  name: field.longText.optional(),
  dryRun: z.stringbool().optional(),
  paidBefore: field.day.optional().describe('Trips that ended before this day are already paid.'),
  cars: carChoices.optional().describe('Space-separated `key:choice`; a choice is a car’s id, `add` or `unassigned`.'),
  dateOrder: z.enum(['day-first', 'month-first']).optional().describe('Needed only when the dates could be either.'),
  skipUnreadable: z.stringbool().optional().describe('Leave out the rows that cannot be read.'),
});
export type UploadOptions = z.output<typeof uploadOptions>;
export type DateOrder = NonNullable<UploadOptions['dateOrder']>;

const problem = z.object({
  row: z.int().describe('As a spreadsheet numbers it.'),
  message: z.string(),
  unreadable: z.boolean().describe('The row is left out. Otherwise it is imported, with this remark.'),
  otherCurrency: z.boolean().optional().describe('It is not in the account’s currency, and goes to Needs review.'),
  cutOff: z.boolean().optional().describe('The file stops in the middle of this row, so later rows may be missing.'),
});
export type Problem = z.output<typeof problem>;

/** What the report on every kind of file holds. */
export const reportCounts = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  problems: z.array(problem),
});

/** A car as a file names it, and what becomes of its rows. */
export const fileCar = z.object({
  key: z.string(),
  name: z.string().nullable(),
  plate: z.string().nullable(),
  choice: carChoice,
  rows: z.int(),
  total: field.sum,
});
export type FileCar = z.output<typeof fileCar>;

export const tripExportReport = reportCounts.extend({
  kind: z.literal('trip_export'),
  total: field.sum,
  period: z.object({ from: field.day, to: field.day }),
  paidBefore: field.day,
  cars: z.array(fileCar.omit({ rows: true }).extend({ trips: z.int() })),
});
export type TripExportReport = z.output<typeof tripExportReport>;
