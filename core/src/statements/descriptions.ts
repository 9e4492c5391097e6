import { type Category, categories } from '../expenses/expense';

// What the words of a statement's row give away.

const wordsOf = (text: string): string[] => text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
const hasNoDigit = (word: string): boolean => !/\d/.test(word);

const BANKS_WORD =
  /^(pos|debit|dbt|card|crd|checkcard|visa|purchase|authorized|recurring|contactless|online|ach|payment|pmt|transfer|zelle|venmo|paypal|sq|tst|to|on|at|the|ref|check)$/;

/** `POS DEBIT COPPER FUEL #0142 01/03` and `Copper Fuel #0977` are one merchant. Empty if the row names none. */
export function merchantOf(description: string): string {
  const own = wordsOf(description).filter((word) => hasNoDigit(word) && !BANKS_WORD.test(word));
  return own.slice(0, 3).join(' ');
}

/** Matches `autoteile24`, `7eleven` and `car2go`, but not a reference (`ab12cd`) or a masked card (`xxxx1234`). */
const NAME_WITH_DIGITS = /^(?!xx)(\d*\p{L}{4,}\d*|\p{L}+\d\p{L}*)$/u;

/** Returns the merchant's words in `description`. Unlike in the stored `merchantOf` key, the first can have digits. */
export function listMerchantWords(description: string): string[] {
  return wordsOf(description)
    .filter((word) => hasNoDigit(word) || NAME_WITH_DIGITS.test(word))
    .map((word) => word.replace(/\d{3,}/g, ''))
    .filter((word) => !BANKS_WORD.test(word.replace(/\d/g, '')))
    .filter((word, index) => index === 0 || hasNoDigit(word));
}

const ISSUER = '(amex|american express|discover|capital one|citi|chase|barclaycard|applecard|mastercard|cardmember)';
/** These banks also issue car loans, so only a payment that names a card is a repayment. */
const LENDER = '(wells fargo|wf|(bank|bk) of amer(ica)?|synchrony( bank)?|us bank|pnc|td( bank)?)';
const FUEL_CARD_BRAND = '(shell|chevron|texaco|exxon|exxonmobil|mobil|bp|sunoco|valero|citgo|marathon|fuel|gas)';
const PAYMENT = '(e ?payment|payment|pa?ymt|pmt|autopay|epay|repayment)';
const OWN_MONEY = new RegExp(
  [
    `${PAYMENT} (received )?thank you`,
    `credit (card|crd) (bill )?(${PAYMENT}|auto pay)`,
    `${PAYMENT} to (credit card|crd|${ISSUER} card)`,
    `${ISSUER}( card| crd| gsbank| serv| online| mobile| ach)* (crcardpmt|${PAYMENT})`,
    `${LENDER} (card|crd|cc|visa|mc)( online| mobile)? (cc)?${PAYMENT}`,
    `^${ISSUER}( us)? creditcard`,
    `${FUEL_CARD_BRAND} card (online|mobile|ach) ${PAYMENT}`,
    // With a name after it, “card payment” is how British banks write a purchase.
    `^((card|cc|automatic) ${PAYMENT}|autopay payment)$`,
    '(transfer|xfer|trnsfr) (to|from) (\\w+ )?(savings|sav|checking|chk|share)',
    'internal transfer',
  ]
    .map((pattern) => `\\b${pattern}\\b`)
    .join('|'),
);

/** A card repayment, or other money moving between the host's own accounts. */
export function isOwnTransfer(description: string): boolean {
  return OWN_MONEY.test(wordsOf(description).filter(hasNoDigit).join(' '));
}

const NOT_FOR_A_CAR = /\b(health|life|dental|home|renters|pet|student|mortgage|electric|utility|utilities)\b/;

/** The first that fits wins: a toll agency's fee is a toll. */
const clues: [Category, RegExp][] = [
  ['tolls', /\b(tolls?|tollway|turnpike|e ?z ?pass|sunpass|fastrak|txtag|ipass|ntta|peach pass)\b/],
  ['insurance', /\b(insurance|geico|progressive|allstate|state farm)\b/],
  ['loan', /\b(loan|auto financ\w*|motor credit|car payment|auto lease)\b/],
  ['registration', /\b(registration|dmv|mvd|dvla|smog|emissions)\b/],
  ['cleaning', /\b(car ?wash|wash|detail(ing|ers?)?|cleaning)\b/],
  ['repair', /\b(repairs?|body shop|collision|auto ?glass|windshield|towing|mechanic)\b/],
  ['maintenance', /\b(maintenance|lube|oil change|t[iy]res?|brakes?|auto parts|autozone|valvoline)\b/],
  ['fuel', /\b(fuel|gas|petrol|diesel|shell|chevron|exxon\w*|texaco|arco|bp|supercharger|chargepoint|charging)\b/],
  ['fees', /\b(fees?|parking)\b/],
];

/** Nothing unless the words point to a cost of running cars. */
export function guessCategory(text: string): Category | undefined {
  const words = wordsOf(text).join(' ');
  if (NOT_FOR_A_CAR.test(words)) return undefined;
  return categories.find((category) => category === words) ?? clues.find(([, clue]) => clue.test(words))?.[0];
}
