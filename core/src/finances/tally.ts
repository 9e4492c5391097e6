import { groupBy } from '../collections';
import { type Cents, smallestCoin } from '../money/cents';
import { amountOfFirstDays, type Spread } from '../money/spread';
import { dayNumber, type Month, monthNumber, monthOf, monthStart, monthsOf, type Period } from '../time/days';
import type { CarMonth } from './totals';

/** Each record's first day, days and amount in turn: all that totals need, at a fraction of the cost to visit. */
export type PackedSpreads = number[];

/** One car's records of one kind. */
export interface CarSpreads {
  vehicleId: string | null;
  isIncome: boolean;
  spreads: PackedSpreads;
}

export function pack(spreads: PackedSpreads, { firstDay, days, amount }: Spread): void {
  if (amount !== 0) spreads.push(dayNumber(firstDay), days, amount);
}

/** The months of a period, with day numbers as `dayNumber` gives them. Ends are exclusive. */
interface MonthIndex {
  startDay: number;
  endDay: number;
  months: Month[];
  monthEndDays: number[];
  /** For each day from `startDay`, the index of its month in `months`. */
  indexByDay: Uint16Array;
}

/** The sum for each month of a period, or undefined for a month that no spread touches. */
type MonthlySums = (Cents | undefined)[];

/** One row for each car and month that has any money, with the cars in order of first appearance. */
export function tallySpreads(carSpreads: CarSpreads[], period: Period, currency: string): CarMonth[] {
  const minorUnit = smallestCoin(currency);
  const monthIndex = buildMonthIndex(period);
  const rows: CarMonth[] = [];
  for (const [vehicleId, groups] of groupBy(carSpreads, (group) => group.vehicleId)) {
    const incomeSums: MonthlySums = new Array(monthIndex.months.length);
    const expenseSums: MonthlySums = new Array(monthIndex.months.length);
    for (const { isIncome, spreads } of groups)
      addSpreads(isIncome ? incomeSums : expenseSums, spreads, monthIndex, minorUnit);
    monthIndex.months.forEach((month, index) => {
      if (incomeSums[index] === undefined && expenseSums[index] === undefined) return;
      const income = incomeSums[index] ?? 0;
      const expenses = expenseSums[index] ?? 0;
      rows.push({ vehicleId, month, income, expenses, net: income - expenses });
    });
  }
  return rows;
}

function buildMonthIndex(period: Period): MonthIndex {
  const startDay = dayNumber(period.from);
  const endDay = dayNumber(period.to) + 1;
  const months = monthsOf(monthOf(period.from), monthOf(period.to));
  const monthEndDays = months.map((month) => Math.min(monthStart(monthNumber(month) + 1), endDay));
  const indexByDay = new Uint16Array(Math.max(endDay - startDay, 0));
  for (const [index, monthEndDay] of monthEndDays.entries())
    indexByDay.fill(index, (monthEndDays[index - 1] ?? startDay) - startDay, monthEndDay - startDay);
  return { startDay, endDay, months, monthEndDays, indexByDay };
}

function addSpreads(sums: MonthlySums, spreads: PackedSpreads, monthIndex: MonthIndex, minorUnit: Cents): void {
  const { startDay, endDay, monthEndDays, indexByDay } = monthIndex;
  for (let offset = 0; offset < spreads.length; offset += 3) {
    const firstDay = spreads[offset] as number;
    const days = spreads[offset + 1] as number;
    const amount = spreads[offset + 2] as number;
    let day = firstDay < startDay ? startDay : firstDay;
    while (day < firstDay + days && day < endDay) {
      const index = indexByDay[day - startDay] as number;
      const monthEndDay = monthEndDays[index] as number;
      const isWithinMonth = day === firstDay && firstDay + days <= monthEndDay;
      const share = isWithinMonth
        ? amount
        : amountOfFirstDays({ days, amount }, monthEndDay - firstDay, minorUnit) -
          amountOfFirstDays({ days, amount }, day - firstDay, minorUnit);
      sums[index] = (sums[index] ?? 0) + share;
      day = monthEndDay;
    }
  }
}
