import Papa from 'papaparse';
import { chunks } from '../collections';
import { toDecimal } from '../money/cents';
import { escapeText } from './escape-text';
import type { Cell, Printout, Table } from './printout';

/** Without it, Excel reads the file in a legacy code page and garbles accents. */
const BYTE_ORDER_MARK = '\ufeff';
/** Bounds the temporary strings that are alive at once. */
const ROWS_PER_BATCH = 200;

function written(cell: Cell): string | number | null {
  if (typeof cell === 'string') return escapeText(cell);
  return cell === null || typeof cell === 'number' ? cell : toDecimal(cell.amount);
}

function formatRows(rows: Cell[][]): string {
  const text = Papa.unparse(rows.map((row) => row.map(written)));
  // Unlike `+`, `join` copies `text` into a flat string, so the strings of its cells can be freed.
  return [text, '\r\n'].join('');
}

/** Opens in Excel and Sheets with accents intact, amounts as numbers, and text as text. */
export function toCsv(rows: Cell[][]): string {
  return BYTE_ORDER_MARK + chunks(rows, ROWS_PER_BATCH).map(formatRows).join('');
}

function tableRows({ title, columns, rows, total, note }: Table): Cell[][] {
  return [[], [title], columns, ...rows, ...(total ? [total] : []), ...(note ? [[note]] : [])];
}

/** One table under another, each after a blank row. */
export function printoutCsv({ title, facts, tables, notes }: Printout): string {
  const noteRows = notes.length > 0 ? [[], ['Notes'], ...notes.map((note) => [note])] : [];
  return toCsv([[title], ...facts, ...tables.flatMap(tableRows), ...noteRows]);
}
