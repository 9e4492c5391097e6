import { groupBy, sortBy, sumOf } from '../collections';
import type { Cents } from '../money/cents';
import type { Books } from '../records/books';
import type { Day } from '../time/days';
import { carLabel } from '../vehicles/car-names';
import { type LineKey, lines } from './lines';
import { includes } from './periods';
import { carsIn, type Report } from './report';
import { type TripDistances, tripDistances } from './trip-distances';

export interface TaxItem {
  /** The line whose entries lie behind it, or the car or partner that it is about. */
  source: { line: LineKey } | { vehicleId: string } | { partnerId: string };
  name: string;
  detail: string;
  /** Of a purchase or a sale. */
  day?: Day;
  amount: Cents;
}

export interface TaxSummary extends Report {
  receipts: Cents;
  deducted: Cents;
  profit: Cents;
  /** The loan payments and other expenses that are not deducted. The profit less these is the report's net. */
  undecided: Cents;
  /** Empty unless the account is in US dollars. */
  scheduleC: (TaxItem & { number: string })[];
  toDecide: TaxItem[];
  distances: TripDistances;
}

export const profitName = ({ scheduleC }: TaxSummary): string =>
  `${scheduleC.length > 0 ? 'Schedule C profit' : 'Profit for tax'}, before depreciation`;

const scheduleLines: [number: string, line: LineKey, holds: string][] = [
  ['1', 'receipts', 'Income, before platform fees entered on trips'],
  ['9', 'carExpenses', 'Fuel, tolls and cleaning'],
  ['10', 'commissions', 'Fees, and platform fees entered on trips'],
  ['15', 'insurance', 'Insurance expenses'],
  ['16b', 'interest', 'The interest in loan payments'],
  ['21', 'upkeep', 'Repair and maintenance expenses'],
  ['23', 'licences', 'Registration'],
];

const questions: [line: LineKey, why: string][] = [
  ['unsplitLoans', 'The interest in them is not known. The lender’s statement has it.'],
  ['principal', 'An expense in your books, but usually not deductible.'],
  ['otherExpenses', 'They have no tax category. The itemised CSV lists each one.'],
  ['salesTax', 'In the income here. It may be owed to a tax office.'],
];

export function taxSummaryOf(books: Books, report: Report): TaxSummary {
  const totalOf = (line: LineKey): Cents => sumOf(report.sums, lines[line].amountOf);

  function itemOf(line: LineKey, detail: string): TaxItem {
    return { source: { line }, name: lines[line].name, detail, amount: totalOf(line) };
  }

  const [receipts, deducted] = [totalOf('receipts'), totalOf('deductions')];
  const numbered = report.account.currency === 'USD' ? scheduleLines : [];
  return {
    ...report,
    receipts,
    deducted,
    profit: receipts - deducted,
    undecided: totalOf('unsplitLoans') + totalOf('principal') + totalOf('otherExpenses'),
    scheduleC: numbered.map(([number, line, holds]) => ({ number, ...itemOf(line, holds) })),
    toDecide: [
      ...questions.map(([line, why]) => itemOf(line, why)).filter(({ amount }) => amount !== 0),
      ...paidToPartners(books, report),
      ...purchasesAndSales(books, report),
    ],
    distances: tripDistances(books, report),
  };
}

/** A payment is for no one car, so a report on chosen cars lists all that went to those cars' partners. */
function paidToPartners(
  { partners, partnerPayments, partnerShares }: Books,
  { period, vehicleIds }: Report,
): TaxItem[] {
  const isWholeFleet = vehicleIds.length === 0;
  const shares = partnerShares.values().filter(({ vehicleId }) => vehicleIds.includes(vehicleId));
  const made = partnerPayments
    .values()
    .filter(
      ({ date, partnerId }) =>
        includes(period, date) && (isWholeFleet || shares.some((each) => each.partnerId === partnerId)),
    );
  const items = [...groupBy(made, ({ partnerId }) => partnerId)].map(([partnerId, payments]) => ({
    source: { partnerId },
    name: `Paid to ${partners.get(partnerId)?.name}`,
    detail: `${isWholeFleet ? '' : 'For all their cars. '}Not in the expenses here. It may be deductible, and need a tax form.`,
    amount: sumOf(payments, ({ amount }) => amount),
  }));
  return sortBy(items, ({ name }) => name);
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
