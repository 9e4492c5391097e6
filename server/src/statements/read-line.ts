import type { Cents } from '@fleet/core/money/cents';
import { daysBetween, SPAN_LIMIT_DAYS } from '@fleet/core/time/days';
import { dayOf, type LocalTime } from '@fleet/core/time/zones';
import { quoted, UnreadableRow } from '../uploads/cells';
import type { Row } from '../uploads/table';
import { directionOf, type RowCells, type RowFormat, rowCells, splitDirectionMarker } from './row-cells';
import { parseTripStatus } from './trip-status';

/** What one row of a statement says. */
export interface Line {
  row: number;
  start: LocalTime;
  end: LocalTime;
  /** What was spent, so money coming in is negative. For a trip, what it earned before the fee. */
  amount: Cents;
  fee: Cents;
  description: string;
  car: string;
  category: string;
  reference: string;
  status: string;
}

export const isCancelled = ({ status }: Pick<Line, 'status'>): boolean => parseTripStatus(status) === 'cancelled';

type Figures = Pick<Line, 'start' | 'end' | 'amount' | 'fee'>;

/** Throws `UnreadableRow` with the cause. */
export function readLine(row: Row, format: RowFormat): Line {
  const cells = rowCells(row, format);
  const { text } = cells;
  const figures = format.layout.kind === 'trip_sheet' ? tripFigures(cells) : costFigures(cells, format);
  if (daysBetween(figures.start, figures.end) >= SPAN_LIMIT_DAYS)
    throw new UnreadableRow('It spans more than 10 years.');
  return {
    row: row.number,
    ...figures,
    description: text('description'),
    car: text('car') || text('plate'),
    category: text('category'),
    reference: text('reference'),
    status: text('status'),
  };
}

function costFigures({ text, amount, time }: RowCells, { layout: { spending }, amountsHaveSigns }: RowFormat): Figures {
  const start = time('date', 'time', '12:00');
  const end = text('endDate') ? time('endDate', 'endTime', '12:00') : start;
  if (dayOf(end) < dayOf(start)) throw new UnreadableRow('Its last day comes before its first.');
  if (!text('amount') && !text('moneyIn')) throw new UnreadableRow('Amount is empty.');

  const written = amount('amount');
  const direction = splitDirectionMarker(text('amount')).direction ?? directionOf(text('direction'));
  if (!direction && text('direction') && !amountsHaveSigns)
    throw new UnreadableRow(
      `${quoted(text('direction'))} is not understood as money out or in. Write Debit or Credit in the file.`,
    );
  const isOut = direction ? direction === 'out' : written < 0 === (spending === 'negative');
  const moneyIn = splitDirectionMarker(text('moneyIn')).direction ? amount('moneyIn') : Math.abs(amount('moneyIn'));
  return { start, end, amount: Math.abs(written) * (isOut ? 1 : -1) - moneyIn, fee: 0 };
}

function tripFigures({ text, amount, time }: RowCells): Figures {
  const start = time('date', 'time', '10:00');
  // With no time given, a car comes back at the hour it left, or at the end of the same day.
  const atSameHour = time('endDate', 'endTime', start.slice(11));
  const end = atSameHour > start ? atSameHour : time('endDate', 'endTime', '23:59');
  if (end <= start) throw new UnreadableRow('The trip does not end after it starts.');
  if (!text('amount') && !isCancelled({ status: text('status') })) throw new UnreadableRow('Amount is empty.');

  const earned = amount('amount');
  return { start, end, amount: Math.max(earned, 0), fee: Math.abs(amount('fee')) + Math.max(0 - earned, 0) };
}
