import { cached } from '../collections';

/** Hundredths of the account's currency, always whole. */
export type Cents = number;

/** Every single amount is below this. */
export const AMOUNT_LIMIT: Cents = 1_000_000_000_00;

export const DECIMAL = /^-?\d{1,12}(\.\d{1,2})?$/;

/** Reads text that matches `DECIMAL`, digit by digit, so no fraction is ever held. */
export function fromDecimal(decimal: string): Cents {
  const point = decimal.indexOf('.');
  const places = point < 0 ? 0 : decimal.length - point - 1;
  let digits = 0;
  for (let at = 0; at < decimal.length; at++) {
    const digit = decimal.charCodeAt(at) - 48;
    if (digit >= 0) digits = digits * 10 + digit;
  }
  const cents = places === 2 ? digits : digits * 10 ** (2 - places);
  return decimal.startsWith('-') ? 0 - cents : cents;
}

export function toDecimal(amount: Cents): string {
  const cents = Math.abs(amount) % 100;
  return `${amount < 0 ? '-' : ''}${(Math.abs(amount) - cents) / 100}${cents < 10 ? '.0' : '.'}${cents}`;
}

/** The smallest amount a currency can pay: a cent for dollars, a whole unit for yen. */
export const smallestCoin = cached((currency: string): Cents => {
  const { maximumFractionDigits } = new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions();
  return maximumFractionDigits === 0 ? 100 : 1;
});

export const isInWholeCoins = (amount: Cents, currency: string): boolean => amount % smallestCoin(currency) === 0;
