import { expect, test } from 'vitest';
import { createFormat, endSentence } from './format';

const format = createFormat({ currency: 'EUR', distanceUnit: 'km' }, '2027-01-07');

test.each([
  ['2026-11-01', '2027-10-31', ['2026', '2027']],
  ['2027-11-01', '2028-10-31', ['2027', '2028']],
  ['2026-03-01', '2026-10-31', ['2026']],
  ['2027-03-01', '2027-10-31', []],
])('the period from %s to %s names the years %j', (from, to, expectedYears) => {
  expect(format.period({ from, to }).match(/\d{4}/g) ?? []).toEqual(expectedYears);
});

test.each([
  ['Sent on Feb 10', 'Sent on Feb 10.'],
  ['Sent on 10. Feb.', 'Sent on 10. Feb.'],
])('“%s” ends in one full stop', (text, expected) => {
  expect(endSentence(text)).toBe(expected);
});
