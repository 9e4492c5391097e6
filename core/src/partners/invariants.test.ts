import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyBooks, anyDay, anyPeriod, dayByDay, payableIn } from '../../../test/any-books';
import { groupBy, sumOf } from '../collections';
import { toDecimal } from '../money/cents';
import { Refusal } from '../refusal';

const anyTerms = fc
  .record({
    percent: fc.integer({ min: 1, max: 50_00 }).map(toDecimal),
    basis: fc.constantFrom('income', 'profit'),
    categories: fc.subarray(['fuel', 'insurance', 'loan', 'tolls']),
    days: anyPeriod,
    ends: fc.boolean(),
  })
  .map(({ days, ends, ...terms }) => ({ ...terms, startDate: days.from, endDate: ends ? days.to : null }));

/** What a host may do between two statements. `any` picks a record of a kind. */
const deeds = [
  ({ host, any, amount }) => host.update('trips', any('trips'), { grossAmount: amount }),
  ({ host, any }) => host.update('trips', any('trips'), { cancelledAt: host.now }),
  ({ host, any }) => host.update('trips', any('trips'), { vehicleId: any('vehicles').id }),
  ({ host, any, date }) => host.update('trips', any('trips'), { returnAt: host.at(`${date} 10:00`) }),
  ({ host, any, amount }) => host.update('expenses', any('expenses'), { amount, category: 'fuel' }),
  ({ host, any, date, amount }) => host.create('adjustments', { vehicleId: any('vehicles').id, date, amount }),
  ({ host, any, terms, partnerId }) =>
    host.create('partnerShares', { partnerId, vehicleId: any('vehicles').id, ...terms }),
  ({ host, any, terms }) => host.update('partnerShares', any('partnerShares'), terms),
  ({ host, partnerId, date, amount }) => host.create('partnerPayments', { partnerId, date, amount }),
  ({ host, any, date, amount }) => host.update('partnerPayments', any('partnerPayments'), { date, amount }),
  ({ host }) => host.update('accounts', host.account, { timezone: 'Asia/Tokyo' }),
  ...['trips', 'expenses', 'vehicles', 'partnerShares', 'partnerPayments'].map(
    (kind) =>
      ({ host, any }) =>
        host.delete(kind, any(kind)),
  ),
];

const anyDeeds = fc.array(
  fc.record({
    deed: fc.constantFrom(...deeds),
    pick: fc.nat(),
    date: anyDay,
    amount: fc.nat(500_000).map(toDecimal),
    terms: anyTerms,
  }),
  { maxLength: 5 },
);

/** The partner's share of the books up to a month's end, from single days, sharing no code with statements. */
function shareByHand(host, lastMonth) {
  const coin = host.account.currency === 'JPY' ? 100 : 1;
  const days = dayByDay(host.books).filter(({ day }) => day.slice(0, 7) <= lastMonth);
  return sumOf(host.all('partnerShares'), ({ vehicleId, percent, basis, categories, startDate, endDate }) => {
    const counted = days
      .filter((each) => each.vehicleId === vehicleId && each.day >= startDate && each.day <= (endDate ?? '9999'))
      .filter(({ side, category }) => side === 'income' || (basis === 'profit' && categories.includes(category)));
    return sumOf(groupBy(counted, ({ day }) => day.slice(0, 7)).values(), (month) => {
      const base = sumOf(month, ({ side, amount }) => (side === 'income' ? amount : -amount));
      return Math.sign(base) * Math.round((Math.abs(base) * percent) / (10_000 * coin)) * coin;
    });
  });
}

test('whatever changes between them, all statements together equal the partner’s share of today’s books', () => {
  const months = ['2026-12', '2027-01', '2027-03', '2027-04'];
  fc.assert(
    fc.property(anyBooks, anyTerms, fc.tuple(...months.map(() => anyDeeds)), (host, terms, deedsByMonth) => {
      host.now = '2027-09-01T12:00:00.000Z';
      const partnerId = host.create('partners', { name: 'Marta', role: 'co-host' }).id;
      for (const { id } of host.all('vehicles').slice(0, 2)) {
        host.create('partnerShares', { partnerId, vehicleId: id, ...terms, startDate: '2026-11-15' });
      }
      host.create('partnerStatements', { partnerId, month: '2026-11' });

      for (const [at, month] of months.entries()) {
        for (const { deed, pick, ...values } of deedsByMonth[at]) {
          const any = (kind) => host.all(kind)[pick % host.all(kind).length] ?? { id: partnerId };
          try {
            deed({ host, any, partnerId, ...payableIn(host.account.currency, values) });
          } catch (error) {
            if (!(error instanceof Refusal)) throw error;
          }
        }
        const { balance } = host.create('partnerStatements', { partnerId, month });
        const sections = host.all('partnerStatements').flatMap((statement) => statement.sections);
        const paid = sumOf(host.all('partnerPayments'), ({ amount }) => amount);
        const expected = shareByHand(host, month);
        expect(sumOf(sections, ({ share }) => share)).toBe(expected);
        expect(balance).toBe(expected - paid);
      }
    }),
  );
});
