import type { Cents } from '@fleet/core/money/cents';
import { readAmount, symbolFits } from '@fleet/core/money/read-amount';

/** Why one row of a file cannot be read. It is no `Error`, as a file can throw thousands and a stack is costly. */
export class UnreadableRow {
  constructor(readonly message: string) {}
}

export const quoted = (cell: string): string => `“${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}”`;

/** An empty cell is zero, and so is the lone dash of a spreadsheet's accounting format. */
export function readCellAmount(cell: string, title: string, currency: string): Cents {
  const text = cell.trim();
  if (/^([$€£]?\s*-\s*€?)?$/.test(text)) return 0;
  const reading = readAmount(text, '.');
  if ('problem' in reading) throw new UnreadableRow(`${title} ${quoted(text)} is not an amount.`);
  if (!symbolFits(reading.symbol, currency)) {
    throw new UnreadableRow(`${title} ${quoted(text)} is not in ${currency}, the account’s currency.`);
  }
  return reading.amount;
}
