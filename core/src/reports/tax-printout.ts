import { money, type Printout, type Table } from '../exports/printout';
import { carLabel } from './report';
import { reportPrintout, summaryTables } from './summary-printout';
import { REMAINDER_NAME, type ScheduleC, type TaxSummary } from './tax-summary';
import type { Driving } from './trip-distances';

function scheduleCTable({ items, remainder }: ScheduleC): Table {
  return {
    title: 'By Schedule C line',
    columns: ['Line', 'Item', 'Holds', 'Amount'],
    rows: items.map(({ number, name, detail, amount }) => [number, name, detail, money(amount)]),
    total: [null, REMAINDER_NAME, null, money(remainder)],
    note: 'Actual expenses, with nothing taken off for personal use, and no depreciation.',
  };
}

function decisionsTable({ toDecide }: TaxSummary): Table {
  return {
    title: 'For an accountant to decide',
    columns: ['Item', 'Why', 'Amount'],
    rows: toDecide.map(({ name, day, detail, amount }) => [day ? `${name} on ${day}` : name, detail, money(amount)]),
  };
}

function distanceTable({ distances, account }: TaxSummary): Table {
  const figures = (of: Driving): number[] => [of.trips, of.nights, of.unmeasured, of.distance];
  return {
    title: 'Distance driven on trips',
    columns: ['Car', 'Trips', 'Nights', 'Unmeasured', account.distanceUnit === 'mi' ? 'Miles' : 'Kilometres'],
    rows: distances.cars.map((row) => [carLabel(row.car), ...figures(row)]),
    total: ['Total', ...figures(distances.total)],
    note: 'From the odometer, on trips that ended in the period. An unmeasured trip has a missing or mistyped reading, and adds no distance.',
  };
}

/** Holds the year's whole report too, so that one file is enough. */
export function taxPrintout(summary: TaxSummary): Printout {
  const [totals, ...details] = summaryTables(summary);
  const tables = [
    totals,
    ...(summary.scheduleC ? [scheduleCTable(summary.scheduleC)] : []),
    decisionsTable(summary),
    ...details,
    distanceTable(summary),
  ];
  return reportPrintout(
    'Tax summary',
    summary,
    tables.filter(({ rows }) => rows.length > 0),
  );
}
