import { z } from 'zod';
import { sumOf } from '../collections';
import type { Cents } from '../money/cents';
import * as field from '../records/fields';

const ROW_LIMIT = 5000;
const text = z.string().max(2000);

/** Text, a count, an amount of money, or nothing. Each format writes them in its own way. */
const cell = z.union([z.string(), z.number(), z.object({ amount: field.sum }), z.null()]);
const row = z.array(cell).max(12);

const table = z.object({
  title: text,
  columns: z.array(z.string().max(60)).min(1).max(12),
  rows: z.array(row),
  total: row.optional(),
  /** Stands under the table. */
  note: text.optional(),
});

/** What an exported file says, whatever its format. */
export const printout = z.object({
  title: text,
  /** What it covers, such as `['Period', '2027-01-01 to 2027-03-31']`. */
  facts: z.array(z.tuple([z.string().max(60), text])).max(20),
  tables: z
    .array(table)
    .max(500)
    .refine((tables) => sumOf(tables, ({ rows }) => rows.length) <= ROW_LIMIT, 'A PDF holds at most 5,000 rows'),
  notes: z.array(text).max(50),
});

export type Cell = z.output<typeof cell>;
export type Table = z.output<typeof table>;
export type Printout = z.output<typeof printout>;

export const money = (amount: Cents): Cell => ({ amount });
