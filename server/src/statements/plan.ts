import type { EditContext } from '@fleet/core/edits/edit';
import type { UploadOptions } from '@fleet/core/imports/upload';
import type { Layout } from '@fleet/core/statements/layout';
import type { StatementRow } from '@fleet/core/statements/report';
import { dayOf } from '@fleet/core/time/zones';
import type { Scope } from '../db/scope';
import { digestOf } from '../digest';
import { inTurns } from '../in-turns';
import type { Write } from '../records/write';
import type { LinkedCars } from './cars';
import type { DateColumns } from './date-columns';
import type { Line } from './read-line';

export interface PlannedRow extends StatementRow {
  /** The same in every file that holds this row. */
  key: string;
  /** The row's key in an earlier import that used another date column. */
  formerKey?: string;
  line: Line;
  /** The record that the row changes or removes. */
  recordId?: string;
}

/** What a file's rows would do if the host changed nothing, and how to do it for those that end up ticked. */
export interface Plan {
  rows: PlannedRow[];
  save(write: Write, ticked: PlannedRow[]): Promise<void>;
}

export interface Planning {
  scope: Scope & EditContext;
  layout: Layout;
  options: UploadOptions;
  cars: LinkedCars;
  dateColumns: DateColumns;
}

/** Each line as a new, ticked row. Identical lines are numbered, so two in one file stay two. */
export function newRows(
  lines: Line[],
  { layout, cars, options }: Planning,
  identify: (line: Line) => (string | number)[],
): Promise<PlannedRow[]> {
  // Hosts keep a sheet for each car, and then only the file's name tells two cars' rows apart.
  const mayBeOneCars = layout.kind.endsWith('_sheet') && layout.columns.car === undefined;
  const sheet = mayBeOneCars ? [options.name ?? ''] : [];
  const counts = new Map<string, number>();
  return inTurns(lines, (line) => {
    const identity = digestOf([...sheet, ...identify(line)].join('\n'));
    const count = (counts.get(identity) ?? 0) + 1;
    counts.set(identity, count);
    return createRow(`${layout.kind} ${identity} ${count}`, line, cars.carOf(line));
  });
}

export function createRow(key: string, line: Line, vehicleId: string | null): PlannedRow {
  return {
    key,
    line,
    row: line.row,
    date: dayOf(line.start),
    endDate: dayOf(line.end),
    description: line.description,
    merchant: '',
    amount: Math.abs(line.amount) - line.fee,
    standing: 'new',
    ticked: true,
    category: 'other',
    vehicleId,
  };
}
