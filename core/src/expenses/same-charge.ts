import { groupBy } from '../collections';
import type { Cents } from '../money/cents';
import { type Day, dayNumber } from '../time/days';

export interface Charge {
  amount: Cents;
  date: Day;
}

/** A bank can take a long weekend to post a purchase. */
export const POSTING_DAYS = 4;

/** Pairs charges with expenses of the same amount, nearest days first. An expense accounts for one charge at most. */
export function pairUp<Item extends Charge, Known extends { amount: Cents; startDate: Day }>(
  charges: Item[],
  expenses: Known[],
  fits: (charge: Item, expense: Known) => boolean,
): Map<Item, Known> {
  const wanted = new Set(charges.map(({ amount }) => amount));
  const alike = expenses.filter(({ amount }) => wanted.has(amount));
  const amounts = new Set(alike.map(({ amount }) => amount));
  const candidates = charges.filter(({ amount }) => amounts.has(amount));
  const free = groupBy(alike, ({ amount, startDate }) => `${amount} ${dayNumber(startDate)}`);
  const pairs = new Map<Item, Known>();

  function pairAt(offset: number): void {
    for (const charge of candidates) {
      const ofDay = pairs.has(charge) ? undefined : free.get(`${charge.amount} ${dayNumber(charge.date) + offset}`);
      const expense = ofDay?.find((each) => fits(charge, each));
      if (!ofDay || !expense) continue;
      ofDay.splice(ofDay.indexOf(expense), 1);
      pairs.set(charge, expense);
    }
  }

  pairAt(0);
  for (let days = 1; days <= POSTING_DAYS; days++) {
    pairAt(-days);
    pairAt(days);
  }
  return pairs;
}
