import { expect, test } from 'vitest';
import { guessCategory, isOwnTransfer, merchantOf } from './descriptions';

test.each([
  'CARD PAYMENT 0077',
  'PAYMENT - THANK YOU',
  'CHASE CREDIT CRD AUTOPAY PPD ID: 4760039224',
  'AMEX EPAYMENT ACH PMT',
  'CAPITAL ONE CRCARDPMT',
  'DISCOVER E-PAYMENT 4411',
  'Payment to Chase card ending in 0077',
  'WF Credit Card AUTO PAY 261216',
  'BK OF AMER VISA ONLINE PMT',
  'SYNCHRONY BANK CC PYMT',
  'WELLS FARGO CARD CCPYMT',
  'BARCLAYCARD US CREDITCARD 1234',
  'SHELL CARD ONLINE PMT 261216',
  'Online Transfer to SAV ...1234',
])('%s is money between the host’s own accounts', (description) => expect(isOwnTransfer(description)).toBe(true));

test.each([
  'CARD PAYMENT TO SHELL 4411',
  'CAPITAL ONE AUTO FINANCE PMT',
  'ZELLE TRANSFER TO JOE MECHANIC',
  'GEICO AUTOPAY',
  'GEICO CC PYMT',
  'GEICO CHECK CARD ONLINE PMT',
  'WELLS FARGO AUTO PAY',
  'CHASE AUTO PAY',
])('%s can be an expense', (description) => expect(isOwnTransfer(description)).toBe(false));

test('a merchant is known without its branch, date or the bank’s own words', () => {
  expect(merchantOf('POS DEBIT COPPER FUEL #0142 01/03')).toBe(merchantOf('Copper Fuel #0977'));
  expect(merchantOf('SQ *SUDSY WASH')).not.toBe(merchantOf('SQ *CORNER CAFE'));
  expect(merchantOf('CHECK 1041')).toBe('');
});

test.each(['PALO VERDE GROCER', 'ACME HEALTH INSURANCE', 'STUDENT LOAN PMT', 'WASHINGTON POST', 'SHELLFISH SHACK'])(
  '%s is not taken for a car’s cost',
  (description) => expect(guessCategory(description)).toBeUndefined(),
);
