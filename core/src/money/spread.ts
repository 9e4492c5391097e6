import { addDays, type Day, dayNumber, type Month, monthOf, monthPeriod, monthsOf, type Period } from '../time/days';
import type { Cents } from './cents';

/** An amount shared evenly by consecutive days. Every trip, expense and adjustment is one. */
export interface Spread {
  firstDay: Day;
  days: number;
  amount: Cents;
}

/** What the first `count` days receive. The last day takes the rest, so adjoining periods always add up. */
export function amountOfFirstDays({ amount, days }: Omit<Spread, 'firstDay'>, count: number, coin: Cents): Cents {
  if (count <= 0) return 0;
  if (count >= days) return amount;
  const perDay = (amount - (amount % (days * coin))) / days;
  return perDay * count;
}

/** What a spread contributes to a period, without visiting each day. */
export function amountWithin(spread: Spread, period: Period, coin: Cents): Cents {
  const first = dayNumber(spread.firstDay);
  const untilEnd = amountOfFirstDays(spread, dayNumber(period.to) + 1 - first, coin);
  return untilEnd - amountOfFirstDays(spread, dayNumber(period.from) - first, coin);
}

export function daysWithin(spread: Spread, period: Period): number {
  const first = dayNumber(spread.firstDay);
  return Math.max(0, Math.min(first + spread.days, dayNumber(period.to) + 1) - Math.max(first, dayNumber(period.from)));
}

function lastDayOf(spread: Spread): Day {
  return addDays(spread.firstDay, spread.days - 1);
}

export function sharesByMonth(spread: Spread, coin: Cents): { month: Month; amount: Cents }[] {
  return monthsOf(monthOf(spread.firstDay), monthOf(lastDayOf(spread))).map((month) => ({
    month,
    amount: amountWithin(spread, monthPeriod(month), coin),
  }));
}
