import type { CarMoney } from '../records/indexes';
import { addMonths, type Day, earlierOf, type Month, monthOf, monthPeriod, monthsOf } from '../time/days';
import { totalsWithin } from './car-books';

const MONTHS = 3;

/** Whether a car lost money in each of the three months up to this one. A month still under way is not judged. */
export function isOnLosingStreak(money: CarMoney, month: Month, today: Day, currency: string): boolean {
  const last = earlierOf(month, addMonths(monthOf(today), -1));
  return monthsOf(addMonths(last, 1 - MONTHS), last).every(
    (each) => totalsWithin(money, monthPeriod(each), currency).net < 0,
  );
}
