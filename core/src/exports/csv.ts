import Papa from 'papaparse';
import { toDecimal } from '../money/cents';
import type { Cell, Printout, Table } from './printout';

/** Without it, Excel reads the file in a legacy code page and garbles accents. */
const BYTE_ORDER_MARK = '\ufeff';
/** A spreadsheet runs text that starts so, even in quotes. */
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;

function written(cell: Cell): string | number | null {
  if (typeof cell === 'string') return FORMULA.test(cell) ? `'${cell}` : cell;
  return cell === null || typeof cell === 'number' ? cell : toDecimal(cell.amount);
}

/** Opens in Excel and Sheets with accents intact, amounts as numbers, and text as text. */
export function toCsv(rows: Cell[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows.map((row) => row.map(written)))}\r\n`;
}

function tableRows({ title, columns, rows, total, note }: Table): Cell[][] {
  return [[], [title], columns, ...rows, ...(total ? [total] : []), ...(note ? [[note]] : [])];
}

/** One table under another, each after a blank row. */
export function printoutCsv({ title, facts, tables, notes }: Printout): string {
  const noteRows = notes.length > 0 ? [[], ['Notes'], ...notes.map((note) => [note])] : [];
  return toCsv([[title], ...facts, ...tables.flatMap(tableRows), ...noteRows]);
}
