import type { Problem } from '@fleet/core/imports/upload';
import { Refusal } from '@fleet/core/refusal';
import { type Layout, missingRoles, roleNames } from '@fleet/core/statements/layout';
import { inTurns } from '../in-turns';
import { isTotalsLabel, problemOf, UnreadableRow } from '../uploads/cells';
import { dateOrderClues } from '../uploads/date-order';
import type { Upload } from '../uploads/file-kind';
import type { Row, Table } from '../uploads/table';
import { type Line, readLine } from './read-line';
import { type RowFormat, splitOffset } from './row-cells';

/** A preview lists every row on a phone. */
const ROW_LIMIT = 50_000;
const BALANCE = /^(beginning|opening|ending|closing) balance/i;
const HAS_TIME = /\d:\d\d|^\d{5}[.,]\d/;
const MIDNIGHT = /[ T](0?0:00(:00(\.0+)?)?|12:00(:00)? ?AM)$/i;

export async function rowsOf(table: Table): Promise<Row[]> {
  const rows: Row[] = [];
  await table.eachRow((row) => {
    if (rows.push(row) > ROW_LIMIT)
      throw new Refusal('too_large', 'A statement can have 50,000 rows. Export a shorter period.');
  });
  return rows;
}

/** Every row ends up as a line or as a problem. */
export async function readLines(
  table: Table,
  rows: Row[],
  layout: Layout,
  upload: Upload,
): Promise<{ lines: Line[]; problems: Problem[] }> {
  const lines: Line[] = [];
  const problems = missingRoles(layout).map((role): Problem => {
    const message = `No column is set for “${roleNames[layout.kind][role]}”.`;
    return { row: rows[0]?.number ?? 1, message, unreadable: true };
  });
  if (problems.length > 0) return { lines, problems };

  const format = formatOf(rows, layout, upload);
  const cutRow = stopsShort(table, rows, layout) ? rows.at(-1) : undefined;
  await inTurns(rows, (row) => {
    try {
      if (row.brokenQuotes) throw new UnreadableRow('A quotation mark is out of place or never closed.');
      if (row === cutRow) throw new UnreadableRow('It stops short, so the file may be cut off.');
      if (row.cells.slice(table.header.length).some((cell) => cell.trim()))
        throw new UnreadableRow(`It has more than the header’s ${table.header.length} columns.`);
      lines.push(readLine(row, format));
    } catch (error) {
      const problem = problemOf(error, row.number);
      const cutOff = row === cutRow || (row.brokenQuotes && row === rows.at(-1));
      problems.push(
        holdsTotal(row, layout) && !cutOff
          ? { row: row.number, message: 'It holds a total, and is not counted.', unreadable: false }
          : { ...problem, cutOff },
      );
    }
  });
  if (lines[0] && layout.kind === 'toll_statement' && layout.columns.time === undefined && !format.datesHaveTimes) {
    const message = 'The tolls have no time of day, so each goes to the trip under way at noon.';
    problems.push({ row: lines[0].row, message, unreadable: false });
  }
  return { lines, problems };
}

function holdsTotal({ cells }: Row, { columns }: Layout): boolean {
  // With a date, “Total” is more likely the filling station.
  const isDated = /\d/.test(cells[columns.date ?? -1] ?? '');
  return cells.some((cell) => BALANCE.test(cell.trim()) || (!isDated && isTotalsLabel(cell)));
}

function formatOf(rows: Row[], layout: Layout, { account, options }: Upload): RowFormat {
  const clues = dateOrderClues();
  const noticed = new Set<string>();
  for (const { number, cells } of rows) {
    for (const position of [layout.columns.date, layout.columns.endDate]) {
      const [written] = splitOffset(cells[position ?? -1]?.trim() ?? '');
      if (!noticed.has(written)) clues.notice(number, written);
      noticed.add(written);
    }
  }
  const datesHaveTimes = [...noticed].some((written) => HAS_TIME.test(written) && !MIDNIGHT.test(written));
  return { layout, account, datesHaveTimes, dateOrder: options.dateOrder ?? clues.decide() };
}

/** Whether the last row lacks cells, or cents, that all the others have. */
function stopsShort({ endsCleanly }: Table, rows: Row[], { columns }: Layout): boolean {
  const last = rows.at(-1)?.cells;
  if (endsCleanly || !last || rows.length < 2) return false;
  const others = rows.slice(0, -1).map(({ cells }) => cells);
  const endsInCents = (cells: string[]): boolean => /[.,]\d\d\D*$/.test(cells.at(-1) ?? '');
  const lacksCents = columns.amount === last.length - 1 && !endsInCents(last) && others.every(endsInCents);
  return lacksCents || others.every((cells) => cells.length > last.length);
}
