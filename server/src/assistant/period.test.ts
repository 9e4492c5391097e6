import { expect, test } from 'vitest';
import { findPeriod } from './period';

test.each([
  ['this month', '2027-03-01', '2027-03-31'],
  ['last month', '2027-02-01', '2027-02-28'],
  ['in march', '2027-03-01', '2027-03-31'],
  ['in may', '2026-05-01', '2026-05-31'],
  ['feb 2024', '2024-02-01', '2024-02-29'],
  ['january last year', '2026-01-01', '2026-01-31'],
  ['last year', '2026-01-01', '2026-12-31'],
  ['in 2025', '2025-01-01', '2025-12-31'],
  ['from march to june 2025', '2025-03-01', '2025-06-30'],
  ['from november to february 2026', '2025-11-01', '2026-02-28'],
  ['the last 2 months', '2027-01-01', '2027-03-31'],
])('on 31 March 2027, “%s” runs from %s to %s', (words, from, to) => {
  expect(findPeriod(`profit ${words}`, '2027-03-31').period).toEqual({ from, to });
});

test.each(['may i see my profit', 'profit in 9000 years', 'profit 1900 years ago'])('“%s” names no period', (words) => {
  expect(findPeriod(words, '2027-03-31').period).toBeUndefined();
});
