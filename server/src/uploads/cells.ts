import type { Problem } from '@fleet/core/imports/upload';
import type { Cents } from '@fleet/core/money/cents';
import { type DecimalMark, readAmountIn } from '@fleet/core/money/read-amount';
import { NAME_LIMIT } from '@fleet/core/records/fields';
import { storable } from '../db/storable';

/** Why one row of a file cannot be read. It is no `Error`, as a file can throw thousands and a stack is costly. */
export class UnreadableRow {
  constructor(
    readonly message: string,
    readonly otherCurrency?: boolean,
  ) {}
}

/** The problem that an `UnreadableRow` stands for. Any other error is thrown on. */
export function problemOf(error: unknown, row: number): Problem {
  if (!(error instanceof UnreadableRow)) throw error;
  return { row, message: error.message, unreadable: true, otherCurrency: error.otherCurrency };
}

export const quoted = (cell: string): string => `“${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}”`;

/** A cell as one line that fits a name, unless it stands for nothing. */
export function tidy(cell: string): string | undefined {
  if (!cell) return undefined;
  const line = storable(cell.normalize().replace(/\s+/g, ' ').trim(), NAME_LIMIT).trim();
  return /^(n\/a|null|-*)$/i.test(line) ? undefined : line;
}

export const isTotalsLabel = (cell: string): boolean =>
  /^((grand |sub|gesamt)?(total|sum|summe)s?|gesamt):?$/i.test(cell.trim());

/** Rewrites `12,-` as `12,00`, so that its dash is not read as a trailing minus. */
export const expandDashCents = (cell: string): string => cell.replace(/(?<=\d[.,])[-–—]{1,2}/, '00');

/** An empty cell is zero, and so is the lone dash of a spreadsheet's accounting format. */
export function readCellAmount(cell: string, title: string, currency: string, decimalMark?: DecimalMark): Cents {
  const text = cell.trim();
  if (/^([$€£]?\s*-\s*€?)?$/.test(text)) return 0;
  const reading = readAmountIn(expandDashCents(text), currency, decimalMark);
  if ('doubt' in reading) throw new UnreadableRow(`${title} ${quoted(text)} ${reading.doubt}.`, reading.otherCurrency);
  return reading.amount;
}
