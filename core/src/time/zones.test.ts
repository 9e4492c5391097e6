import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instantOf, isTimeZone, toInstant, toLocal } from './zones';

test('local times agree with Intl, also around clock changes', () => {
  const zones = fc.constantFrom(
    'America/New_York',
    'Europe/Paris',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'America/St_Johns',
    'UTC',
  );
  const nearChange = fc
    .tuple(
      fc.constantFrom('2027-03-14', '2027-03-28', '2027-04-04', '2027-10-31', '2027-11-07'),
      fc.integer({ min: -96, max: 96 }),
    )
    .map(([day, quarters]) => Date.parse(day) + quarters * 900_000);
  const agrees = fc.property(zones, nearChange, (timeZone, time) => {
    const local = toLocal(instantOf(time), timeZone);
    expect(local).toBe(new Date(time).toLocaleString('sv', { timeZone }).slice(0, 16).replace(' ', 'T'));
    expect(toLocal(toInstant(local, timeZone), timeZone)).toBe(local);
  });
  fc.assert(agrees, { numRuns: 1000 });
});

test('a skipped time moves forward, and a repeated time is the first', () => {
  expect(toInstant('2027-03-28T02:30', 'Europe/Paris')).toBe('2027-03-28T01:30:00.000Z');
  expect(toInstant('2027-10-31T02:30', 'Europe/Paris')).toBe('2027-10-31T00:30:00.000Z');
});

test.each([
  ['America/Port-au-Prince', true],
  ['america/new_york', true],
  ['Etc/GMT+5', true],
  ['Mars/Olympus', false],
  ['+05:00', false],
  ['', false],
])('isTimeZone(%j) is %s on the first call and on the second', (name, expected) => {
  expect([isTimeZone(name), isTimeZone(name)]).toEqual([expected, expected]);
});
