import { type Cents, smallestCoin, toDecimal } from '../money/cents';

/** An export's words are English, so its amounts are written the English way, whatever the phone's locale. */
export function writtenMoney(currency: string): (amount: Cents) => string {
  const amounts = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    maximumFractionDigits: 2,
    minimumFractionDigits: smallestCoin(currency) === 1 ? 2 : 0,
  });
  // Intl takes decimal text as it is, which its ES2022 types do not know.
  return (amount) => amounts.format(toDecimal(amount) as unknown as number).replace('-', '−');
}
