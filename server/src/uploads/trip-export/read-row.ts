import { sumOf } from '@fleet/core/collections';
import type { CarReference } from '@fleet/core/imports/car-reference';
import type { TripFacts } from '@fleet/core/imports/trip-event';
import type { DateOrder } from '@fleet/core/imports/upload';
import type { Cents } from '@fleet/core/money/cents';
import { SPAN_LIMIT_DAYS } from '@fleet/core/time/days';
import type { LocalTime } from '@fleet/core/time/zones';
import type { Breakdown } from '@fleet/core/trips/trip';
import { nightsOf } from '@fleet/core/trips/trip-days';
import { quoted, readCellAmount, tidy, UnreadableRow } from '../cells';
import type { Row } from '../table';
import { checkShape, plainId, withoutBlanks } from '../turo-cells';
import { readWrittenTime } from '../written-time';
import { type Column, type Layout, titleOf } from './columns';

export interface ExportRow {
  number: number;
  externalRef: string;
  cancelled: boolean;
  completed: boolean;
  facts: TripFacts & Required<Pick<TripFacts, 'car' | 'pickupLocal' | 'returnLocal' | 'earnings' | 'breakdown'>>;
}

export interface RowFormat {
  layout: Layout;
  dateOrder: DateOrder;
  currency: string;
  /** What has been read so far, by its text. A fleet's file names each car and time in many rows. */
  seen: { cars: Map<string, CarReference>; times: Map<string, LocalTime | undefined> };
}

const carColumns: Column[] = ['label', 'carName', 'carId', 'vin'];

export function cellOf({ cells }: Row, layout: Layout, column: Column): string {
  return cells[layout.positions[column]]?.trim() ?? '';
}

/** Reads one reservation, or throws `UnreadableRow` with the cause. */
export function readRow(row: Row, { layout, dateOrder, currency, seen }: RowFormat): ExportRow {
  const cell = (column: Column): string => cellOf(row, layout, column);
  const text = (column: Column): string | undefined => tidy(cell(column));

  function filled(column: Column): string {
    if (!cell(column)) throw new UnreadableRow(`${titleOf(column)} is empty.`);
    return cell(column);
  }

  function time(column: Column): LocalTime {
    const local = readOnce(seen.times, filled(column), (written) => readWrittenTime(written, dateOrder));
    if (!local)
      throw new UnreadableRow(`${titleOf(column)} ${quoted(cell(column))} is not a date and time from 1990 to 2100.`);
    return local;
  }

  function car(): CarReference {
    const platformId = tidy(plainId(cell('carId')));
    return carOf(text('label'), { name: text('carName'), platformId, vin: text('vin')?.toUpperCase() });
  }

  checkShape(row, layout.width);
  const externalRef = plainId(filled('reservation'));
  if (!/^[\w-]{1,60}$/.test(externalRef))
    throw new UnreadableRow(`${quoted(externalRef)} is not a reservation number.`);
  const status = filled('status');
  const cancelled = /cancel/i.test(status);
  if (!cancelled && !/^(booked|in.?progress|completed)$/i.test(status)) {
    throw new UnreadableRow(`Trip status ${quoted(status)} is not one that Turo uses.`);
  }
  const pickupLocal = time('start');
  const returnLocal = time('end');
  if (returnLocal <= pickupLocal) throw new UnreadableRow('The trip does not end after it starts.');
  if (nightsOf({ pickupLocal, returnLocal }) > SPAN_LIMIT_DAYS)
    throw new UnreadableRow('The trip lasts more than 10 years.');

  const earnings = readCellAmount(filled('total'), titleOf('total'), currency);
  const facts = {
    pickupLocal,
    returnLocal,
    earnings,
    breakdown: readBreakdown(row, layout, earnings, currency),
    car: readOnce(seen.cars, carColumns.map(cell).join('\0'), car),
    guestName: text('guest'),
    startOdometer: readOdometer(cell('startOdometer')),
    endOdometer: readOdometer(cell('endOdometer')),
  };
  return {
    number: row.number,
    externalRef,
    cancelled,
    completed: /completed/i.test(status),
    facts: withoutBlanks(facts),
  };
}

function readOnce<Value>(seen: Map<string, Value>, text: string, read: (text: string) => Value): Value {
  const known = seen.get(text);
  if (known) return known;
  const value = read(text);
  seen.set(text, value);
  return value;
}

function readBreakdown({ cells }: Row, layout: Layout, total: Cents, currency: string): Breakdown {
  const lines: Breakdown = [];
  const unfamiliar: Breakdown = [];
  for (const { label, position, known } of layout.amounts) {
    const cell = cells[position] ?? '';
    if (cell === '$0.00') continue; // Most cells are, and this halves the time.
    try {
      const amount = readCellAmount(cell, label, currency);
      if (amount !== 0) (known ? lines : unfamiliar).push({ label, amount });
    } catch (error) {
      if (known) throw error;
    }
  }
  const all = lines.concat(unfamiliar);
  return sumOf(all, ({ amount }) => amount) === total ? all : lines;
}

/** The label is the host's own words, then the plate: `Dana's Mazda (AZ #ZZC3K03)`. */
function carOf(label: string | undefined, reference: CarReference): CarReference {
  const [, words, plate] = /^(.*?) ?\([^#()]*#([^()]+)\)$/.exec(label ?? '') ?? [];
  return withoutBlanks({ ...reference, name: reference.name ?? (words || label), plate: plate?.trim().toUpperCase() });
}

const ODOMETER_DIGITS = /^\d{1,7}$/;

function readOdometer(cell: string): number | undefined {
  if (ODOMETER_DIGITS.test(cell)) return Number(cell);
  const digits = cell
    .replace(/\s*(mi|km)\w*$/i, '')
    .replace(/[.,]\d\d?$/, '')
    .replace(/[\s.,'’]/g, '');
  return ODOMETER_DIGITS.test(digits) ? Number(digits) : undefined;
}
