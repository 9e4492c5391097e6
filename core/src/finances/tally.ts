import { joined } from '../collections';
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

/** One row for each car and month that has any money, with the cars in the order that they are first named. */
export function tally(cars: CarSpreads[], period: Period, currency: string): CarMonth[] {
  const coin = smallestCoin(currency);
  const [periodStart, periodEnd] = [dayNumber(period.from), dayNumber(period.to) + 1];
  const months = monthsOf(monthOf(period.from), monthOf(period.to));
  const monthEnds = months.map((month) => Math.min(monthStart(monthNumber(month) + 1), periodEnd));
  // For each day of the period, the place of its month.
  const places = new Uint16Array(Math.max(periodEnd - periodStart, 0));
  for (const [place, end] of monthEnds.entries())
    places.fill(place, (monthEnds[place - 1] ?? periodStart) - periodStart, end - periodStart);

  const rowsByCar = new Map<string | null, (CarMonth | undefined)[]>();
  for (const { vehicleId, isIncome, spreads } of cars) {
    const rows = rowsByCar.get(vehicleId) ?? new Array(months.length);
    rowsByCar.set(vehicleId, rows);
    for (let at = 0; at < spreads.length; at += 3) {
      const first = spreads[at] as number;
      const spread = { days: spreads[at + 1] as number, amount: spreads[at + 2] as number };
      const end = Math.min(first + spread.days, periodEnd);
      for (let from = Math.max(first, periodStart); from < end;) {
        const place = places[from - periodStart] as number;
        const until = monthEnds[place] as number;
        const share = amountOfFirstDays(spread, until - first, coin) - amountOfFirstDays(spread, from - first, coin);
        rows[place] ??= { vehicleId, month: months[place] as Month, income: 0, expenses: 0, net: 0 };
        add(rows[place], share, isIncome);
        from = until;
      }
    }
  }
  return joined([...rowsByCar.values()].map((rows) => rows.filter((row) => row !== undefined)));
}

function add(row: CarMonth, share: Cents, isIncome: boolean): void {
  if (isIncome) row.income += share;
  else row.expenses += share;
  row.net = row.income - row.expenses;
}
