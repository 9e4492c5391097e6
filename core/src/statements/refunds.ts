import { sortBy } from '../collections';
import type { Charge } from '../expenses/same-charge';
import { daysBetween } from '../time/days';
import { listMerchantWords } from './descriptions';

const REFUND_WORDS = /\b(refund|return|reversal)\b/gi;
export const REFUND_DAYS = 60;

export const saysRefund = (description: string): boolean => description.search(REFUND_WORDS) >= 0;

/** The first words of a merchant's name, which a purchase and its refund share. */
export function sellerOf(description: string): string[] {
  return listMerchantWords(description.replace(REFUND_WORDS, ' ')).slice(0, 2);
}

export interface Sale extends Charge {
  seller: string[];
}

/** The purchase that a refund is likeliest for: one of its very amount, or else the latest that covers it. */
export function purchaseBehind<Purchase extends Sale>(refund: Sale, purchases: Purchase[]): Purchase | undefined {
  const fitting = purchases.filter(
    ({ amount, date, seller }) =>
      amount >= refund.amount &&
      date <= refund.date &&
      daysBetween(date, refund.date) <= REFUND_DAYS &&
      isOneSeller(seller, refund.seller),
  );
  const latestFirst = sortBy(fitting, ({ date }) => date, 'descending');
  return latestFirst.find(({ amount }) => amount === refund.amount) ?? latestFirst[0];
}

function isOneSeller([first, second]: string[], other: string[]): boolean {
  return first !== undefined && first === other[0] && (!second || !other[1] || second === other[1]);
}
