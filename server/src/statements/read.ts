import type { Problem } from '@fleet/core/imports/upload';
import type { Cents } from '@fleet/core/money/cents';
import type { DecimalMark } from '@fleet/core/money/read-amount';
import { Refusal } from '@fleet/core/refusal';
import { type Layout, missingRoles, type Role, roleNames } from '@fleet/core/statements/layout';
import { inTurns } from '../in-turns';
import { isTotalsLabel, problemOf, UnreadableRow } from '../uploads/cells';
import { dateOrderClues } from '../uploads/date-order';
import type { Upload } from '../uploads/file-kind';
import type { Row, Table } from '../uploads/table';
import { listIgnoredCurrencies } from './currency-columns';
import { getSign, parseAmount } from './guess-layout';
import { type Line, readLine } from './read-line';
import { type RowFormat, splitOffset } from './row-cells';
import { listUnknownCategories } from './sheet-categories';
import { listUnknownStatuses } from './trip-status';

/** A preview lists every row on a phone. */
const ROW_LIMIT = 50_000;
const BALANCE = /^(beginning|opening|ending|closing) balance/i;
const BALANCE_LABEL = /^(balance|saldo|kontostand)\b/i;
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
): Promise<{ lines: Line[]; problems: Problem[]; dateOrder?: RowFormat['dateOrder'] }> {
  const lines: Line[] = [];
  const problems = missingRoles(layout).map((role): Problem => {
    const message = `No column is set for “${roleNames[layout.kind][role]}”.`;
    return { row: rows[0]?.number ?? 1, message, unreadable: true };
  });
  if (problems.length > 0) return { lines, problems };

  const format = await inferFormat(rows, layout, upload);
  const cutRow = stopsShort(table, rows, layout) ? rows.at(-1) : undefined;
  let runningTotal = 0;
  await inTurns(rows, (row) => {
    try {
      if (row.brokenQuotes) throw new UnreadableRow('A quotation mark is out of place or never closed.');
      if (row === cutRow) throw new UnreadableRow('It stops short, so the file may be cut off.');
      if (row.cells.slice(table.header.length).some((cell) => cell.trim()))
        throw new UnreadableRow(`It has more than the header’s ${table.header.length} columns.`);
      const line = readLine(row, format);
      lines.push(line);
      runningTotal += line.amount;
    } catch (error) {
      const problem = problemOf(error, row.number);
      const cutOff = row === cutRow || (row.brokenQuotes && row === rows.at(-1));
      problems.push(
        (holdsTotal(row, layout) || isLabelledSum(row, format, runningTotal)) && !cutOff
          ? { row: row.number, message: 'It holds a total, and is not counted.', unreadable: false }
          : { ...problem, cutOff },
      );
    }
  });
  if (lines[0] && layout.kind === 'toll_statement' && layout.columns.time === undefined && !format.datesHaveTimes) {
    const message = 'The tolls have no time of day, so each goes to the trip under way at noon.';
    problems.push({ row: lines[0].row, message, unreadable: false });
  }
  const statusRemarks = layout.kind === 'trip_sheet' ? listUnknownStatuses(lines) : [];
  const categoryRemarks = layout.kind === 'expense_sheet' ? await listUnknownCategories(lines) : [];
  const currencyRemarks = listIgnoredCurrencies(table.header, rows, layout, upload.account.currency);
  return {
    lines,
    problems: [...problems, ...statusRemarks, ...categoryRemarks, ...currencyRemarks],
    dateOrder: format.dateOrder,
  };
}

function holdsTotal({ cells }: Row, { columns }: Layout): boolean {
  // With a date, “Total” is more likely the filling station.
  const dateCell = cells[columns.date ?? -1] ?? '';
  const isDated = /\d/.test(dateCell);
  if (BALANCE_LABEL.test(dateCell)) return true;
  return cells.some((cell) => BALANCE.test(cell.trim()) || (!isDated && isTotalsLabel(cell)));
}

/** Whether a row holds only a label in its date column and an amount equal to `runningTotal`, in any language. */
function isLabelledSum({ cells }: Row, { layout: { columns }, decimalMark }: RowFormat, runningTotal: Cents): boolean {
  const amount = parseAmount(cells[columns.amount ?? -1], decimalMark);
  const hasOnlyLabel =
    /^\D+$/.test(cells[columns.date ?? -1]?.trim() ?? '') && cells.filter((cell) => cell.trim()).length === 2;
  return hasOnlyLabel && amount !== undefined && Math.abs(amount) === Math.abs(runningTotal);
}

/** Returns a comma only if some of `amountCells` have a decimal comma and none has a decimal point. */
function inferDecimalMark(amountCells: string[]): DecimalMark {
  const marks = new Set(amountCells.map((cell) => /\d([.,])(?:\d\d?(?!\d)|[-–—])/.exec(cell)?.[1]));
  return marks.has(',') && !marks.has('.') ? ',' : '.';
}

async function inferFormat(rows: Row[], layout: Layout, { account, options }: Upload): Promise<RowFormat> {
  const clues = dateOrderClues();
  const noticed = new Set<string>();
  await inTurns(rows, ({ number, cells }) => {
    for (const position of [layout.columns.date, layout.columns.endDate]) {
      const [written] = splitOffset(cells[position ?? -1]?.trim() ?? '');
      if (!noticed.has(written)) clues.notice(number, written);
      noticed.add(written);
    }
  });
  const datesHaveTimes = [...noticed].some((written) => HAS_TIME.test(written) && !MIDNIGHT.test(written));
  const getColumnCells = (role: Role): string[] => rows.map(({ cells }) => cells[layout.columns[role] ?? -1] ?? '');
  const amountsHaveSigns = getColumnCells('amount').some((cell) => getSign(cell) < 0);
  const decimalMark = inferDecimalMark((['amount', 'moneyIn', 'fee'] as const).flatMap(getColumnCells));
  return {
    layout,
    account,
    datesHaveTimes,
    amountsHaveSigns,
    decimalMark,
    dateOrder: options.dateOrder ?? clues.decide(),
  };
}

/** Whether the last row lacks cells, or cents, that all the others have. */
function stopsShort({ endsCleanly }: Table, rows: Row[], { columns }: Layout): boolean {
  const last = rows.at(-1)?.cells;
  if (endsCleanly || !last || rows.length < 2) return false;
  // Banks end a file with a balance row that has fewer cells.
  if (BALANCE_LABEL.test(last[columns.date ?? -1] ?? '')) return false;
  const others = rows.slice(0, -1).map(({ cells }) => cells);
  const endsInCents = (cells: string[]): boolean => /[.,]\d\d\D*$/.test(cells.at(-1) ?? '');
  const lacksCents = columns.amount === last.length - 1 && !endsInCents(last) && others.every(endsInCents);
  return lacksCents || others.every((cells) => cells.length > last.length);
}
