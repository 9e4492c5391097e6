import { money, type Printout, type Table } from '../exports/printout';
import { type DateStyle, isoDates } from '../exports/written-dates';
import { carLabel } from '../vehicles/car-names';
import { reportPrintout, summaryTables } from './summary-printout';
import { profitName, type TaxSummary } from './tax-summary';
import type { Driving } from './trip-distances';

/** Two tables, so that each sums to its footer while every line stays positive, as on the form. */
function buildScheduleCTables(summary: TaxSummary): Table[] {
  const columns = ['Line', 'Item', 'What it includes', 'Amount'];
  const rows = summary.scheduleC.map(({ number, name, detail, amount }) => [number, name, detail, money(amount)]);
  const [receiptsRow = [], ...deductionRows] = rows;
  return [
    {
      title: 'Schedule C profit',
      columns,
      rows: [receiptsRow, [null, 'Less deductions', 'The lines in the next table', money(-summary.deducted)]],
      total: [null, profitName(summary), null, money(summary.profit)],
    },
    {
      title: 'Schedule C deductions',
      columns,
      rows: deductionRows,
      total: [null, 'Total deductions', null, money(summary.deducted)],
      note: 'Actual expenses, with nothing taken off for personal use, and no depreciation.',
    },
  ];
}

function profitTable(summary: TaxSummary): Table {
  return {
    title: 'Result',
    columns: ['Figure', 'Amount'],
    rows: [
      ['Receipts', money(summary.receipts)],
      ['Less deductions', money(-summary.deducted)],
    ],
    total: [profitName(summary), money(summary.profit)],
  };
}

function decisionsTable({ toDecide }: TaxSummary, dates: DateStyle): Table {
  return {
    title: 'For an accountant to decide',
    columns: ['Item', 'Why', 'Amount'],
    rows: toDecide.map(({ name, day, detail, amount }) => [
      day ? `${name} on ${dates.day(day)}` : name,
      detail,
      money(amount),
    ]),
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
export function taxPrintout(summary: TaxSummary, dates: DateStyle = isoDates): Printout {
  const tables = [
    ...(summary.scheduleC.length > 0 ? buildScheduleCTables(summary) : [profitTable(summary)]),
    decisionsTable(summary, dates),
    ...summaryTables(summary, dates),
    distanceTable(summary),
  ];
  return reportPrintout(
    'Tax summary',
    summary,
    tables.filter(({ rows }) => rows.length > 0),
    dates,
  );
}
