import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sortBy } from '@fleet/core/collections';
import { Refusal } from '@fleet/core/refusal';
import Papa from 'papaparse';

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** A quotation mark in it is never closed, or is out of place. */
  brokenQuotes: boolean;
}

export interface Table {
  header: string[];
  /** False if the file stops without a line break, as one that was cut off does. */
  endsCleanly: boolean;
  /** Visits each row below the header that is not empty, letting other requests run in between. */
  eachRow(visit: (row: Row) => void): Promise<void>;
}

const SEPARATORS = [',', ';', '\t', '|'];
const TITLE_ROWS_LIMIT = 50;
const ROW_LIMIT = 200_000;
const ROW_LENGTH_LIMIT = 64 * 1024;
/** Other requests get a turn after each slice. */
const SLICE_LENGTH = 8 * 1024;

export const unreadable = (message: string): Refusal => new Refusal('unreadable_file', message);

/** `Trip start`, `TRIP_START` and ` trip start ` name one column. */
export const columnKey = (title: string): string => title.toLowerCase().replace(/[^\p{L}\d]/gu, '');

/** Finds the header that `isHeader` accepts, whatever the separator and below any titles. */
export function findTable(text: string, isHeader: (columnKeys: string[]) => boolean): Table | undefined {
  const candidates = openingsOf(text).map(({ delimiter, rows }) => {
    const header = rows.find((cells) => isHeader(cells.map(columnKey)));
    return header && tableOf(text, delimiter, header, rows.indexOf(header) + 1);
  });
  return widest(candidates);
}

/** Finds a table whose titles are unfamiliar, or that has none, by its first record. */
export function findTableByRows(text: string, isRecord: (cells: string[]) => boolean): Table | undefined {
  const candidates = openingsOf(text).map(({ delimiter, rows }) => {
    const first = rows.find(isRecord);
    if (!first) return undefined;
    const above = rows.slice(0, rows.indexOf(first));
    const header = above.findLast((cells) => cells.filter((cell) => /^\D+$/.test(cell)).length > first.length * 0.7);
    // With no header, whatever is above may be a damaged record, which must not go unmentioned.
    return tableOf(text, delimiter, header ?? first.map(() => ''), header ? rows.indexOf(header) + 1 : 0);
  });
  return widest(candidates);
}

/** The wrong separator can give a plausible table too, but one with fewer columns. */
function widest(tables: (Table | undefined)[]): Table | undefined {
  return sortBy(tables, (table) => table?.header.length ?? 0, 'descending')[0];
}

const openingOf = (text: string): string => withoutPadding(text.slice(0, ROW_LENGTH_LIMIT));

/** A file's first rows, as each separator would part them. */
function openingsOf(text: string): { delimiter: string; rows: string[][] }[] {
  const opening = openingOf(text);
  return SEPARATORS.map((delimiter) => ({
    delimiter,
    rows: Papa.parse<string[]>(opening, { delimiter, preview: TITLE_ROWS_LIMIT }).data,
  }));
}

function tableOf(text: string, delimiter: string, header: string[], headerNumber: number): Table {
  const isRepeatedHeader = (cells: string[]): boolean => cells.every((cell, at) => cell === header[at]);
  return {
    header: header.map((title) => title.trim()),
    endsCleanly: /[\r\n]$/.test(text),
    eachRow: (visit) =>
      parseRows(text.startsWith(openingOf(text)) ? text : withoutPadding(text), delimiter, (row) => {
        if (row.number > headerNumber && row.cells.some((cell) => cell.trim()) && !isRepeatedHeader(row.cells))
          visit(row);
      }),
  };
}

/** Some exports put spaces outside their quotes, which a CSV parser takes for part of the value. */
function withoutPadding(text: string): string {
  return text.replace(/(?<=^|[,;\t|]) {0,200}((?:"[^"]*")+) {0,200}/gm, '$1');
}

function parseRows(text: string, delimiter: string, visit: (row: Row) => void): Promise<void> {
  let number = 0;
  let parsedUpTo = 0;

  async function* slices(): AsyncGenerator<string> {
    for (let at = 0; at < text.length; at += SLICE_LENGTH) {
      if (at - parsedUpTo > ROW_LENGTH_LIMIT + 4 * SLICE_LENGTH) throw tooLong(number + 1);
      yield text.slice(at, at + SLICE_LENGTH);
      await nextTurn();
    }
  }

  const source = Readable.from(slices(), { highWaterMark: 1 });
  return new Promise<void>((resolve, reject) => {
    Papa.parse<string[]>(source, {
      delimiter,
      // Files edited on two systems mix their line endings; the stray return is trimmed with the last cell.
      newline: /\r\n?|\n/.exec(text)?.[0] === '\r' ? '\r' : '\n',
      step({ data, errors, meta }) {
        number += 1;
        if (number > ROW_LIMIT) throw new Refusal('too_large', 'The file has more than 200,000 rows.');
        if (meta.cursor - parsedUpTo > ROW_LENGTH_LIMIT) throw tooLong(number);
        parsedUpTo = meta.cursor;
        data.push((data.pop() ?? '').trimEnd());
        visit({ number, cells: data, brokenQuotes: errors.length > 0 });
      },
      complete: () => resolve(),
      error: reject,
    });
  }).finally(() => source.destroy());
}

function tooLong(rowNumber: number): Refusal {
  return unreadable(`Row ${rowNumber} is longer than 64 KB, or has a quotation mark that is never closed.`);
}
