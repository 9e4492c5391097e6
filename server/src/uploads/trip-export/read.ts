import { isSame, sumOf } from '@fleet/core/collections';
import type { DateOrder, Problem } from '@fleet/core/imports/upload';
import { toDecimal } from '@fleet/core/money/cents';
import { daysBetween } from '@fleet/core/time/days';
import { isTotalsLabel, problemOf } from '../cells';
import { dateOrderClues } from '../date-order';
import type { Row, Table } from '../table';
import { readWrittenTime } from '../written-time';
import { type Layout, layoutOf } from './columns';
import { cellOf, type ExportRow, readRow } from './read-row';

export interface TripExport {
  rows: ExportRow[];
  problems: Problem[];
}

const YEAR_LAST = /^\d\d?\D/;

/** Every row of the file ends up as a reservation or as a problem. */
export async function readTripExport(table: Table, currency: string, dateOrder?: DateOrder): Promise<TripExport> {
  const layout = layoutOf(table.header);
  const seen = { cars: new Map(), times: new Map() };
  const format = { layout, currency, dateOrder: dateOrder ?? 'month-first', seen };
  const rows = new Map<string, ExportRow>();
  const problems: Problem[] = [];
  let orderMatters = false;
  let lastRowMismatch: Problem | undefined;

  function report(row: Row, message: string, unreadable: boolean): Problem {
    const problem = { row: row.number, message, unreadable };
    problems.push(problem);
    return problem;
  }

  function take(row: Row): void {
    const read = readRow(row, format);
    const earlier = rows.get(read.externalRef);
    if (earlier) {
      const agrees = isSame({ ...read, number: earlier.number }, earlier);
      report(
        row,
        `It repeats the reservation of row ${earlier.number}${agrees ? ', which counts once' : ' with other values'}.`,
        !agrees,
      );
      return;
    }
    rows.set(read.externalRef, read);
    const sum = sumOf(read.facts.breakdown, ({ amount }) => amount);
    if (sum !== read.facts.earnings && layout.amounts.some(({ known }) => known)) {
      lastRowMismatch = report(
        row,
        `Its amounts add up to ${toDecimal(sum)}, but Total earnings says ${toDecimal(read.facts.earnings)}.`,
        false,
      );
    }
  }

  await table.eachRow((row) => {
    lastRowMismatch = undefined;
    orderMatters ||= YEAR_LAST.test(cellOf(row, layout, 'start')) || YEAR_LAST.test(cellOf(row, layout, 'end'));
    try {
      if (isTotalsRow(row, layout)) report(row, 'It holds totals, not a trip, and is not counted.', false);
      else take(row);
    } catch (error) {
      problems.push(problemOf(error, row.number));
    }
  });
  // Turo writes the year first, so only a file that a spreadsheet saved is read again.
  if (orderMatters && !dateOrder) return readTripExport(table, currency, await dateOrderOf(table, layout));

  if (lastRowMismatch && !table.endsCleanly && layout.positions.total === layout.width - 1) {
    Object.assign(lastRowMismatch, {
      unreadable: true,
      message: `${lastRowMismatch.message} The file may be cut off.`,
    });
    return { rows: [...rows.values()].slice(0, -1), problems };
  }
  return { rows: [...rows.values()], problems };
}

function isTotalsRow(row: Row, layout: Layout): boolean {
  return !cellOf(row, layout, 'start') && row.cells.some(isTotalsLabel);
}

async function dateOrderOf(table: Table, layout: Layout): Promise<DateOrder> {
  const clues = dateOrderClues();
  await table.eachRow((row) => {
    const written = [cellOf(row, layout, 'start'), cellOf(row, layout, 'end')];
    const matchesTripDays = (order: DateOrder): boolean => {
      const [start, end] = written.map((text) => readWrittenTime(text, order));
      const days = cellOf(row, layout, 'days');
      return !days || Boolean(start && end && Math.abs(daysBetween(start, end) - Number(days)) <= 1);
    };
    for (const text of written) clues.notice(row.number, text, matchesTripDays);
  });
  return clues.decide();
}
