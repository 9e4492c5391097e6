import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';
import { percentOf, percentText } from './share';

function hostWithShares() {
  const host = someBooks();
  const give = (percent, startDate, endDate, role = 'investor') => {
    const partnerId = host.create('partners', { name: 'Marta', role }).id;
    return host.create('partnerShares', { partnerId, vehicleId: host.car.id, percent, startDate, endDate });
  };
  return { host, give };
}

test('shares in one car can reach 100% but not pass it, on create or on edit', () => {
  const { host, give } = hostWithShares();
  const first = give('66.67', '2026-01-01');
  expect(() => give('33.34', '2026-06-01')).toThrow('cannot exceed 100%. 33.33% is left');
  give('33.33', '2026-06-01');
  expect(() => host.update('partnerShares', first, { percent: '70' })).toThrow('66.67% is left');
});

test('only shares held on the same day are added up', () => {
  const { give } = hostWithShares();
  give('60', '2026-01-01', '2026-05-31');
  expect(() => give('60', '2026-05-31')).toThrow('40% is left');
  give('60', '2026-06-01');
  expect(give('40', '2025-01-01').percent).toBe(40_00);
});

test('a share needs a co-host or an investor, a percentage in range and its days in order', () => {
  const { give } = hostWithShares();
  expect(() => give('10', '2026-01-01', null, 'cleaner')).toThrow('Only a co-host or an investor');
  expect(() => give('0', '2026-01-01')).toThrow('more than zero');
  expect(() => give('100.01', '2026-01-01')).toThrow('100 at most');
  expect(() => give('10', '2026-01-02', '2026-01-01')).toThrow('The last day cannot come before');
});

test('a percentage is rounded to the nearest coin, alike for a gain and a loss, at any size', () => {
  expect([percentOf(101, 50_00, 1), percentOf(-101, 50_00, 1), percentOf(-1, 10_00, 1)]).toEqual([51, -51, 0]);
  expect(percentOf(1001_00, 33_33, 100)).toBe(334_00);
  expect(percentOf(9_999_999_999_999, 99_99, 1)).toBe(9_998_999_999_999);
  expect([100_00, 30_00, 12_50, 5].map(percentText)).toEqual(['100%', '30%', '12.5%', '0.05%']);
});
