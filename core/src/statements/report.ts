import { z } from 'zod';
import { categories } from '../expenses/expense';
import { fileCar, reportCounts } from '../imports/upload';
import * as field from '../records/fields';
import { layout, statementKind } from './layout';

const standing = z.enum([
  'new',
  /** Like an expense or trip that is already there. */
  'match',
  /** An earlier file had it, and the host left it out or has deleted it since. */
  'left_out',
  /** A payment to a toll account whose tolls are counted one by one. */
  'toll_payment',
  /** A top-up that was counted as an expense. Ticking it removes that expense. */
  'counted_top_up',
  /** Imported before, and the file now knows better. */
  'changed',
  /** Money back for a purchase. Ticking it takes it off that expense. */
  'refund',
  'imported',
  'money_in',
  'transfer',
  'top_up',
  'unsettled',
]);
export type Standing = z.output<typeof standing>;

const rowChoice = z.object({
  ticked: z.boolean(),
  category: z.enum(categories),
  vehicleId: field.id.nullable(),
});
export type RowChoice = z.output<typeof rowChoice>;

const statementRow = rowChoice.extend({
  row: z.int(),
  date: field.day,
  endDate: field.day,
  description: z.string(),
  merchant: z.string().describe('The same for all rows of one merchant.'),
  amount: field.sum.describe('Without its sign.'),
  standing,
  match: z.object({ date: field.day, label: z.string(), amount: field.sum.optional() }).optional(),
  refundOf: z.int().optional().describe('The row of a refund’s purchase, without which it does nothing.'),
  isFromEarlierFile: z.boolean().optional().describe('A refund that was imported before its purchase.'),
});
export type StatementRow = z.output<typeof statementRow>;

export const statementReport = reportCounts.extend({
  kind: statementKind,
  layout,
  layoutIsRemembered: z.boolean(),
  header: z.array(z.object({ title: z.string(), example: z.string() })),
  total: field.sum.describe('Of the records created.'),
  refunded: field.sum.describe('Taken off expenses, new or old.'),
  leftOut: z.int(),
  removed: z.int().describe('Top-ups that are no longer expenses.'),
  lastDay: field.day.nullable(),
  cars: z.array(fileCar),
  rows: z.array(statementRow).describe('Only a preview lists them.'),
});
export type StatementReport = z.output<typeof statementReport>;

/** What a host chose for a statement. It can name every row, so it travels in the body, beside the file. */
export const statementChoices = z.object({
  layout: layout.partial().optional().describe('What is left out is guessed.'),
  rows: z.record(z.string().regex(/^\d+$/), rowChoice.partial()).optional().describe('By row number.'),
});
export type StatementChoices = z.output<typeof statementChoices>;
export type RowChoices = NonNullable<StatementChoices['rows']>;
