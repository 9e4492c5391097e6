import { expect, test } from 'vitest';
import { isImplausibleJump, sortOutReadings } from './odometer';

const newCar = { mileage: 0, mileageOn: null };

function typosIn(mileages, car = newCar) {
  const readings = mileages.map((mileage, at) => ({ at: `2027-01-0${at + 1}T10:00`, mileage }));
  return sortOutReadings(readings, car).rejected.map(({ mileage }) => mileage);
}

test('a reading is plausible from 0 to 1,000 a day above the last accepted one', () => {
  expect(typosIn([40_000, 40_000, 41_000, 42_001, 4200, 44_000])).toEqual([42_001, 4200]);
});

test('a typo in the first reading does not condemn the rest', () => {
  expect(typosIn([447_000, 44_800, 44_900])).toEqual([447_000]);
});

test('the host’s own dated reading is the one to follow', () => {
  expect(typosIn([447_000, 447_100], { mileage: 44_700, mileageOn: '2026-12-30' })).toEqual([447_000, 447_100]);
});

test.each([
  [67_331, '2024-01-01', 675_000, true],
  [67_331, null, 675_000, true],
  [67_331, '2027-01-04', 76_331, true],
  [67_331, '2027-01-04', 68_500, false],
  [42_000, null, 47_300, false],
  [0, null, 675_000, false],
])('from %i read on %s, %i on 7 January is a jump to ask about: %s', (mileage, mileageOn, typed, expected) => {
  expect(isImplausibleJump({ mileage, mileageOn }, typed, '2027-01-07')).toBe(expected);
});
