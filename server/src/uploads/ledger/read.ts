import { cached } from '@fleet/core/collections';
import type { LedgerRow } from '@fleet/core/imports/trip-event';
import type { DateOrder, Problem } from '@fleet/core/imports/upload';
import type { Cents } from '@fleet/core/money/cents';
import { dayOf, type LocalTime } from '@fleet/core/time/zones';
import { isTotalsLabel, problemOf, quoted, readCellAmount, tidy, UnreadableRow } from '../cells';
import { dateOrderClues } from '../date-order';
import { columnKey, type Row, type Table, unreadable } from '../table';
import { checkShape, plainId, withoutBlanks } from '../turo-cells';
import { readWrittenTime } from '../written-time';

/** Earnings for a reservation, or a payout. `externalRef` is empty where a row names no reservation. */
export interface LedgerLine {
  isPayout: boolean;
  externalRef: string;
  row: LedgerRow;
}

export interface Ledger {
  lines: LedgerLine[];
  problems: Problem[];
}

const TRIP_TYPE = /\Ws? trip( ?with |$)/i;
const OTHER_TYPE = /\b(adjustment|fee)$/i;
const required = ['Type', 'Reservation URL', 'Date', 'Earnings', 'Payment'] as const;
type Title = (typeof required)[number] | 'Vehicle' | 'Vehicle ID' | 'Failed payment';
type Cells = (title: Title) => string;

export function isLedgerHeader(keys: string[]): boolean {
  const has = (title: Title): boolean => keys.includes(columnKey(title));
  return required.filter(has).length >= 3 && (has('Reservation URL') || has('Failed payment'));
}

/** Every row of the file ends up as a line or as a problem, unless it moves no money. */
export async function readLedger(table: Table, currency: string, dateOrder?: DateOrder): Promise<Ledger> {
  const cellsOf = columnsOf(table.header);
  const width = table.header.findLastIndex(Boolean) + 1;
  // A spreadsheet may omit a row's trailing empty cells, but it ends each row with a line break.
  const minWidth = table.endsCleanly ? table.header.map(columnKey).indexOf(columnKey('Earnings')) + 1 : width;
  const order = dateOrder ?? (await detectDateOrder(table, (row) => cellsOf(row)('Date')));
  // Many rows share a date.
  const parseDate = cached((text: string) => readWrittenTime(text, order));

  const ledger: Ledger = { lines: [], problems: [] };
  await table.eachRow((row) => {
    const cell = cellsOf(row);
    const remark = (message: string): void =>
      void ledger.problems.push({ row: row.number, message, unreadable: false });
    if (!cell('Date') && row.cells.some(isTotalsLabel)) return remark('It holds totals, and is not counted.');
    try {
      checkShape(row, width, minWidth);
      ledger.lines.push(...readLines(cell, parseDate, currency));
      if (/[1-9]/.test(cell('Failed payment'))) remark('It shows a payment that failed, which is not counted.');
    } catch (error) {
      ledger.problems.push(problemOf(error, row.number));
    }
  });
  return ledger;
}

async function detectDateOrder(table: Table, getDateText: (row: Row) => string): Promise<DateOrder> {
  const detector = dateOrderClues();
  const seenTexts = new Set<string>();
  await table.eachRow((row) => {
    const text = getDateText(row);
    if (!seenTexts.has(text)) detector.notice(row.number, text);
    seenTexts.add(text);
  });
  return detector.decide();
}

function columnsOf(header: string[]): (row: Row) => Cells {
  const keys = header.map(columnKey);
  const titles: Title[] = [...required, 'Vehicle', 'Vehicle ID', 'Failed payment'];
  const positions = new Map(titles.map((title) => [title, keys.indexOf(columnKey(title))]));
  for (const title of required) {
    if (positions.get(title) === -1)
      throw unreadable(`The column “${title}” is missing. Download the export from Turo again.`);
    if (positions.get(title) !== keys.lastIndexOf(columnKey(title)))
      throw unreadable(`The column “${title}” appears twice.`);
  }
  return (row) => (title) => row.cells[positions.get(title) ?? -1]?.trim() ?? '';
}

function readLines(cell: Cells, parseDate: (text: string) => LocalTime | undefined, currency: string): LedgerLine[] {
  const localTime = parseDate(cell('Date'));
  if (!localTime) throw new UnreadableRow(`Date ${quoted(cell('Date'))} is not a date from 1990 to 2100.`);
  if (!tidy(cell('Earnings')) && !tidy(cell('Payment')) && !tidy(cell('Failed payment')))
    throw new UnreadableRow('It has no amount.');
  const date = dayOf(localTime);
  const amountIn = (title: Title): Cents => readCellAmount(tidy(cell(title)) ?? '', title, currency);

  const link = tidy(cell('Reservation URL'));
  const externalRef = /reservation\/([\w-]{1,60})/i.exec(link ?? '')?.[1] ?? '';
  if (link && !externalRef) throw new UnreadableRow(`${quoted(link)} is not a link to a reservation.`);
  const type = tidy(cell('Type')) ?? '';
  const car = withoutBlanks({ name: tidy(cell('Vehicle')), platformId: tidy(plainId(cell('Vehicle ID'))) });
  const namesCar = Boolean(car.name || car.platformId);
  // Only a trip's rows name a car. Taken for an adjustment, as in another language, one would count twice.
  const isForTrip = TRIP_TYPE.test(type) || Boolean(namesCar && externalRef && !OTHER_TYPE.test(type));
  if (isForTrip && !externalRef) throw new UnreadableRow('It is for a trip, but names no reservation.');

  const details = withoutBlanks({
    label: isForTrip ? undefined : type || 'Adjustment',
    car: namesCar ? car : undefined,
  });
  return [
    { isPayout: false, externalRef, row: { date, amount: amountIn('Earnings'), ...details } },
    { isPayout: true, externalRef: '', row: { date, amount: Math.abs(amountIn('Payment')) } },
  ].filter(({ row }) => row.amount !== 0);
}
