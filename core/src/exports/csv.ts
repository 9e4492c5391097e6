import { toDecimal } from '../money/cents';
import type { Cell, Printout, Table } from './printout';

/** Without it, Excel reads the file in a legacy code page and garbles accents. */
const BYTE_ORDER_MARK = '\ufeff';
/** A spreadsheet runs text that starts so, even in quotes. */
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
const NEEDS_QUOTES = /[",\r\n\ufeff]|^ | $/;

// Papa.unparse appends each cell to one string, which makes a year's rows slow to garbage-collect.
function formatCell(cell: Cell): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return String(cell);
  if (typeof cell === 'object') return toDecimal(cell.amount);
  const text = FORMULA.test(cell) ? `'${cell}` : cell;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Opens in Excel and Sheets with accents intact, amounts as numbers, and text as text. */
export function toCsv(rows: Cell[][]): string {
  const lines = rows.map((row) => row.map(formatCell).join(','));
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}

function tableRows({ title, columns, rows, total, note }: Table): Cell[][] {
  return [[], [title], columns, ...rows, ...(total ? [total] : []), ...(note ? [[note]] : [])];
}

/** One table under another, each after a blank row. */
export function printoutCsv({ title, facts, tables, notes }: Printout): string {
  const noteRows = notes.length > 0 ? [[], ['Notes'], ...notes.map((note) => [note])] : [];
  return toCsv([[title], ...facts, ...tables.flatMap(tableRows), ...noteRows]);
}
