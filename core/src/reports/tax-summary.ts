import { sumOf } from '../collections';
import type { Cents } from '../money/cents';
import type { Books } from '../records/books';
import type { Day } from '../time/days';
import { type LineKey, lines } from './lines';
import { includes } from './periods';
import { carLabel, carsIn, type Report } from './report';
import { type TripDistances, tripDistances } from './trip-distances';

export interface TaxItem {
  /** The line whose entries lie behind it, or the car that it is about. */
  source: { line: LineKey } | { vehicleId: string };
  name: string;
  detail: string;
  /** Of a purchase or a sale. */
  day?: Day;
  amount: Cents;
}

export interface ScheduleC {
  items: (TaxItem & { number: string })[];
  /** Receipts less the other lines. Less the loan payments and other expenses to decide, it is the report's net. */
  remainder: Cents;
}

export interface TaxSummary extends Report {
  /** Only for an account in US dollars. */
  scheduleC: ScheduleC | undefined;
  toDecide: TaxItem[];
  distances: TripDistances;
}

export const REMAINDER_NAME = 'Line 1 less the other lines';

const deductions: [number: string, line: LineKey, holds: string][] = [
  ['9', 'carExpenses', 'Fuel, tolls and cleaning'],
  ['10', 'commissions', 'Fees, and platform fees entered on trips'],
  ['15', 'insurance', 'Insurance expenses'],
  ['16b', 'interest', 'The interest in loan payments'],
  ['21', 'upkeep', 'Repair and maintenance expenses'],
  ['23', 'licences', 'Registration'],
];

const questions: [line: LineKey, why: string][] = [
  ['unsplitLoans', 'The interest in them is not known. The lender’s statement has it.'],
  ['principal', 'In the expenses here, but usually not deductible.'],
  ['otherExpenses', 'They have no tax category. The itemised CSV lists each one.'],
  ['salesTax', 'In the income here. It may be owed to a tax office.'],
];

export function taxSummaryOf(books: Books, report: Report): TaxSummary {
  function itemOf(line: LineKey, detail: string): TaxItem {
    return { source: { line }, name: lines[line].name, detail, amount: sumOf(report.sums, lines[line].amountOf) };
  }

  function scheduleC(): ScheduleC {
    const receipts = { number: '1', ...itemOf('receipts', 'Income, before platform fees entered on trips') };
    const others = deductions.map(([number, line, holds]) => ({ number, ...itemOf(line, holds) }));
    return { items: [receipts, ...others], remainder: receipts.amount - sumOf(others, ({ amount }) => amount) };
  }

  return {
    ...report,
    scheduleC: report.account.currency === 'USD' ? scheduleC() : undefined,
    toDecide: [
      ...questions.map(([line, why]) => itemOf(line, why)).filter(({ amount }) => amount !== 0),
      ...purchasesAndSales(books, report),
    ],
    distances: tripDistances(books, report),
  };
}

function purchasesAndSales(books: Books, report: Report): TaxItem[] {
  return carsIn(books, report).flatMap((car) => {
    const deals = [
      { verb: 'Bought', day: car.purchaseDate, amount: car.purchasePrice, why: 'Not in the expenses here.' },
      { verb: 'Sold', day: car.saleDate, amount: car.salePrice, why: 'Not in the income here.' },
    ];
    return deals.flatMap(({ verb, day, amount, why }) =>
      day && amount !== null && includes(report.period, day)
        ? [{ source: { vehicleId: car.id }, name: `${verb} ${carLabel(car)}`, detail: why, day, amount }]
        : [],
    );
  });
}
