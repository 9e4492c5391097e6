import { expect, test } from 'vitest';
import { purchaseBehind, sellerOf } from './refunds';

const buildSale = (description) => ({ seller: sellerOf(description), amount: 3000, date: '2026-12-05' });

test.each([
  ['AUTOTEILE24 REFUND', 'AUTOTEILE24'],
  ['AUTOTEILE24 REFUND', 'POS 0412 AUTOTEILE24 BERLIN'],
  ['AUTOZONE REFUND', 'CARD XXXX1234 AUTOZONE'],
  ['REFUND CAR2GO', 'CAR2GO 8841'],
  ['SHELL0977 REFUND', 'SHELL0142'],
  ['OCOTILLO X7K2P9 REFUND', 'CARD1234 OCOTILLO AB12CD'],
])('%s refunds %s', (refundDescription, purchaseDescription) => {
  const purchase = buildSale(purchaseDescription);
  expect(purchaseBehind(buildSale(refundDescription), [purchase])).toBe(purchase);
});

test('merchants with digits in their names are not confused by their town', () => {
  expect(purchaseBehind(buildSale('AUTOTEILE24 BERLIN REFUND'), [buildSale('REIFEN24 BERLIN')])).toBeUndefined();
});
