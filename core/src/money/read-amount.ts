import { AMOUNT_LIMIT, type Cents, fromDecimal, isInWholeCoins } from './cents';

export type DecimalMark = '.' | ',';
export type AmountReading = { amount: Cents; symbol: string } | { problem: string };

const SYMBOL = '[A-Z]{0,3}[$€£¥￥₹]|[A-Z]{3}';
const WRITTEN = new RegExp(`^([-+]?)(${SYMBOL})?([-+]?)([\\d.,]*\\d[.,]?)(${SYMBOL})?(-?)$`);
const GROUPED = /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3}|[1-9]\d{0,2}(\.\d{3})+)$/;
/** Most amounts in an export or a ledger, which skip the general parser: `$38.43`, `- $38.43`, `US$38.43`. */
const PLAIN_DOLLARS = /^(- ?)?([A-Z]{0,2}\$)(\d{1,3}\.\d\d)$/;
const NOT_AN_AMOUNT = { problem: 'Enter an amount, such as 12.50' };

/**
 * Reads money as people and spreadsheets write it: `1,234.50`, `1 234,50 €`, `- $38.43`, `($5)`.
 * `usualMark` decides only the case that could go either way, such as `1,234`.
 */
export function readAmount(text: string, usualMark: DecimalMark): AmountReading {
  const plainAmount = parsePlainDollars(text);
  if (plainAmount) return plainAmount;
  if (text.length > 40) return NOT_AN_AMOUNT;
  const compact = text
    .toUpperCase()
    .replace(/[\s'’]/g, '')
    .replace(/[−–]/g, '-')
    .replace(/^([^\d(]*)\((.*)\)$/, '-$1$2');
  const [, before, prefix, between, digits, suffix, after] = WRITTEN.exec(compact) ?? [];
  const sign = `${before}${between}${after}`;
  if (!digits || sign.length > 1) return NOT_AN_AMOUNT;

  const [whole, fraction] = splitAtDecimalMark(digits, usualMark);
  if (!GROUPED.test(whole)) return NOT_AN_AMOUNT;
  if (fraction.length > 2) return { problem: 'Use at most two decimals' };
  const amount = fromDecimal(`${sign}0${whole.replace(/\D/g, '')}.${fraction}`);
  if (Math.abs(amount) >= AMOUNT_LIMIT) return { problem: 'Enter less than 1,000,000,000' };
  return { amount, symbol: prefix ?? suffix ?? '' };
}

function parsePlainDollars(text: string): AmountReading | undefined {
  const [, minusSign, symbol, digits] = PLAIN_DOLLARS.exec(text) ?? [];
  if (!symbol || !digits) return undefined;
  return { amount: fromDecimal(minusSign ? `-${digits}` : digits), symbol };
}

function splitAtDecimalMark(digits: string, usualMark: DecimalMark): [whole: string, fraction: string] {
  const at = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (at < 0) return [digits, ''];
  const [head, mark, tail] = [digits.slice(0, at), digits.charAt(at), digits.slice(at + 1)];
  const groupsThousands =
    head.includes(mark) || (tail.length === 3 && mark !== usualMark && /^[1-9]\d{0,2}$/.test(head));
  return groupsThousands ? [digits, ''] : [head, tail];
}

const currenciesBySymbol: Record<string, string[]> = {
  $: ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD'],
  US$: ['USD'],
  CA$: ['CAD'],
  C$: ['CAD'],
  A$: ['AUD'],
  AU$: ['AUD'],
  NZ$: ['NZD'],
  MX$: ['MXN'],
  R$: ['BRL'],
  '€': ['EUR'],
  '£': ['GBP'],
  '¥': ['JPY', 'CNY'],
  '￥': ['JPY', 'CNY'],
  '₹': ['INR'],
};

/** Whether an amount written with this symbol, or with none, can be in the currency. */
export function symbolFits(symbol: string, currency: string): boolean {
  return symbol === '' || symbol.startsWith(currency) || (currenciesBySymbol[symbol]?.includes(currency) ?? false);
}

/** Reads an amount from a file or a mail. A `doubt` ends a sentence that begins with the text. */
export function readAmountIn(
  text: string,
  currency: string,
  usualMark: DecimalMark = '.',
): { amount: Cents } | { doubt: string; otherCurrency?: boolean } {
  const reading = readAmount(text, usualMark);
  if ('problem' in reading) return { doubt: 'is not an amount' };
  if (!symbolFits(reading.symbol, currency))
    return { doubt: `is not in ${currency}, the account’s currency`, otherCurrency: true };
  return isInWholeCoins(reading.amount, currency) ? reading : { doubt: `has decimals, which ${currency} does not` };
}
