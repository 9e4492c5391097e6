import { expect, test } from 'vitest';
import { calendarName, periodBefore, quarterPresets, recentPresets, taxYearFor } from './periods';

test.each([
  ['2027-03-01', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['2027-01-01', '2027-03-31', '2026-10-01', '2026-12-31'],
  ['2029-01-01', '2029-12-31', '2028-01-01', '2028-12-31'],
  ['2027-03-01', '2027-03-10', '2027-02-19', '2027-02-28'],
  ['2027-01-01', '2027-01-01', '2026-12-31', '2026-12-31'],
])('%s to %s is compared with %s to %s', (from, to, earlierFrom, earlierTo) => {
  expect(periodBefore({ from, to })).toEqual({ from: earlierFrom, to: earlierTo });
});

test('in January, the presets reach back into last year', () => {
  const presets = [...recentPresets('2027-01-07'), ...quarterPresets('2027-01-07')];
  expect(Object.fromEntries(presets.map(({ name, period }) => [name, `${period.from} ${period.to}`]))).toMatchObject({
    'This month': '2027-01-01 2027-01-31',
    'Last month': '2026-12-01 2026-12-31',
    'This year': '2027-01-01 2027-12-31',
    'Last year': '2026-01-01 2026-12-31',
    'Q2 2027': '2027-04-01 2027-06-30',
    'Q4 2026': '2026-10-01 2026-12-31',
  });
});

test('only a calendar year or quarter is named as one', () => {
  for (const { name, period } of quarterPresets('2027-01-07')) expect(calendarName(period)).toBe(name);
  expect(calendarName({ from: '2027-01-01', to: '2027-12-31' })).toBe('2027');
  expect(calendarName({ from: '2027-02-01', to: '2027-04-30' })).toBeUndefined();
  expect(calendarName({ from: '2026-04-01', to: '2027-03-31' })).toBeUndefined();
});

test.each([
  ['2027-04-30', '2027-04-01', '2027-04-30', 2026],
  ['2027-05-01', '2027-05-01', '2027-05-31', 2027],
  ['2027-01-07', '2027-01-01', '2027-12-31', 2027],
  ['2027-01-07', '2026-12-01', '2026-12-31', 2026],
])('on %s, a report from %s to %s leads to the tax summary of %i', (today, from, to, year) => {
  expect(taxYearFor({ from, to }, today)).toBe(year);
});
