import { money, type Printout, type Table } from '../exports/printout';
import { type DateStyle, isoDates } from '../exports/written-dates';
import { writtenMoney } from '../exports/written-money';
import type { Period } from '../time/days';
import { carLabel } from '../vehicles/car-names';
import { caveatsOf, counted, hasTuroTrips, TURO_GROSS } from './caveats';
import { calendarName } from './periods';
import type { Report } from './report';
import { bases } from './scope';

const NAMED_CARS = 4;

const formatPeriod = ({ from, to }: Period, dates: DateStyle): string => `${dates.day(from)} to ${dates.day(to)}`;
const getPeriodName = (period: Period, dates: DateStyle): string => calendarName(period) ?? formatPeriod(period, dates);

/** Such as `summary-q1-2027-by-day-earned`. */
export function exportName(kind: string, { period, basis, vehicleIds }: Report): string {
  const cars = vehicleIds.length > 0 ? ` ${counted(vehicleIds.length, 'car')}` : '';
  return `${kind} ${getPeriodName(period, isoDates)} ${bases[basis].name}${cars}`.toLowerCase().replaceAll(' ', '-');
}

function carsCovered({ vehicleIds, cars }: Report): string {
  if (vehicleIds.length === 0) return 'All cars';
  return cars.length > NAMED_CARS ? counted(cars.length, 'chosen car') : cars.map(carLabel).join(', ');
}

/** Tables under a heading that says what the report covers, and above its notes. */
export function reportPrintout(title: string, report: Report, tables: Table[], dates: DateStyle = isoDates): Printout {
  const { period, basis, account } = report;
  const caveats = caveatsOf(report, writtenMoney(account.currency));
  const turoNotes = [
    TURO_GROSS,
    'Reimbursements are the tolls, tickets, fuel and charging that Turo’s trip export names, and toll repayments entered by hand. They are not netted against expenses. A trip with no such detail counts as rent.',
  ];
  return {
    title: `${title}, ${getPeriodName(period, dates)}`,
    facts: [
      ['Period', formatPeriod(period, dates)],
      ['Basis', `${bases[basis].name}. ${bases[basis].meaning}.`],
      ['Cars', carsCovered(report)],
      ['Currency', account.currency],
      ['Prepared', `${dates.day(report.preparedOn)} for ${account.email}`],
      ...caveats.map((caveat): [string, string] => ['Note', caveat]),
    ],
    tables,
    notes: hasTuroTrips(report) ? turoNotes : [],
  };
}

export function summaryTables(report: Report, dates: DateStyle): Table[] {
  const tables = comparedTables(report, dates);
  return report.before.isEmpty ? tables.map(withoutComparison) : tables;
}

function withoutComparison({ title, columns, rows, total }: Table): Table {
  return {
    title,
    columns: columns.slice(0, -1),
    rows: rows.map((row) => row.slice(0, -1)),
    total: total?.slice(0, -1),
  };
}

/** The last column of each is the period before. */
function comparedTables(report: Report, dates: DateStyle): Table[] {
  const { total, before, cars } = report;
  const periods = [calendarName(report.period) ?? 'This period', calendarName(before.period) ?? 'Period before'];
  const linesOf = (side: 'income' | 'expenses', title: string, column: string): Table => ({
    title,
    columns: [column, ...periods],
    rows: report[side].map((line) => [line.name, money(line.amount), money(line.before)]),
    total: [`Total ${side}`, money(total[side]), money(before[side])],
  });
  return [
    {
      title: 'Totals',
      columns: ['Figure', ...periods],
      rows: [
        ['Income', money(total.income), money(before.income)],
        ['Expenses', money(total.expenses), money(before.expenses)],
      ],
      total: ['Net', money(total.net), money(before.net)],
      note: `The period before is ${formatPeriod(before.period, dates)}.`,
    },
    linesOf('income', 'Income by kind', 'Kind'),
    linesOf('expenses', 'Expenses by category', 'Category'),
    {
      title: 'By car',
      columns: ['Car', 'Income', 'Expenses', 'Net', 'Net before'],
      rows: cars.map((car) => [carLabel(car), ...[car.income, car.expenses, car.net, car.netBefore].map(money)]),
      total: ['Total', ...[total.income, total.expenses, total.net, before.net].map(money)],
    },
  ];
}

export function summaryPrintout(report: Report, dates: DateStyle = isoDates): Printout {
  return reportPrintout('Income and expenses', report, summaryTables(report, dates), dates);
}
