import { expect, test } from 'vitest';
import { instant } from './fields';

test.each([
  '2027-01-30T10:00:00.000Z',
  '2027-01-30T10:00:00.000000Z',
  '2027-01-30T10:00:00Z',
  '2027-01-30T10:00Z',
  '2027-01-30T11:00:00.000+01:00',
])('the instant %s is normalized to UTC with milliseconds', (dateTime) => {
  expect(instant.parse(dateTime)).toBe('2027-01-30T10:00:00.000Z');
});

test.each(['2027-02-30T10:00:00.000Z', '2027-01-30T24:00:00.000Z', '1989-12-31T10:00:00.000Z'])(
  'the invalid instant %s is rejected although it has the normalized format',
  (dateTime) => expect(instant.safeParse(dateTime).success).toBe(false),
);
