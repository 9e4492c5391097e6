import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/days';
import { fromDecimal, smallestCoin, toDecimal } from './cents';
import { readAmount } from './read-amount';
import { amountWithin } from './spread';

function dayAmounts(amount, days, currency = 'USD') {
  const spread = { firstDay: '2027-01-01', days, amount: fromDecimal(amount) };
  const eachDay = Array.from({ length: days }, (_, at) => addDays(spread.firstDay, at));
  return eachDay.map((day) => toDecimal(amountWithin(spread, { from: day, to: day }, smallestCoin(currency))));
}

test('a split truncates toward zero, and the last day takes the rest', () => {
  expect(dayAmounts('200', 3)).toEqual(['66.66', '66.66', '66.68']);
  expect(dayAmounts('-200', 3)).toEqual(['-66.66', '-66.66', '-66.68']);
  expect(dayAmounts('50', 365).slice(-2)).toEqual(['0.13', '2.68']);
});

test('a currency without cents splits in whole units', () => {
  expect(dayAmounts('200', 3, 'JPY')).toEqual(['66.00', '66.00', '68.00']);
});

test('cents survive being written as a decimal', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1e11, max: 1e11 }),
      (cents) => void expect(fromDecimal(toDecimal(cents))).toBe(cents),
    ),
  );
});

test.each([
  ['1234.5', 123450],
  ['1,234.50', 123450],
  ['1 234,50', 123450],
  ['1.234,50 €', 123450],
  ['1,234,567', 123456700],
  ['$12', 1200],
  ['12.', 1200],
  ['.5', 50],
  ['- $38.43', -3843],
  ['($38.43)', -3843],
  ['-US$50.00', -5000],
  ['-0.00', 0],
])('%s reads the same in every locale', (text, amount) => {
  expect([readAmount(text, '.'), readAmount(text, ',')]).toMatchObject([{ amount }, { amount }]);
});

test.each(['$5.00', '- $38.43', '-$0.00', 'US$999.99', '-CA$0.05'])(
  'the fast path for %s gives the same result as the general parser',
  (text) => {
    // Only the general parser accepts a leading space.
    expect(readAmount(text, '.')).toEqual(readAmount(` ${text}`, '.'));
  },
);

test('1,234 follows the locale, and three decimals are never rounded', () => {
  expect(readAmount('1,234', '.')).toMatchObject({ amount: 123400 });
  for (const [text, mark] of [
    ['1,234', ','],
    ['1.234', '.'],
    ['0,125', '.'],
  ]) {
    expect(readAmount(text, mark)).toEqual({ problem: 'Use at most two decimals' });
  }
});

test.each(['', 'ten', '1e5', '1.2.3', '12,34,5', '--5', '1000000000'])('“%s” is not an amount', (text) => {
  expect(readAmount(text, '.')).toHaveProperty('problem');
});
