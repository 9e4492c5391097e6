import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';
import { answerFrom } from '../edits/lookup';
import { printoutCsv } from '../exports/csv';
import { isoDates } from '../exports/written-dates';
import { toDecimal } from '../money/cents';
import { dealingsWith } from './dealings';
import { owedNow } from './draft-statement';
import { statementPrintout } from './statement-printout';
import { summaryOf } from './statement-summary';

/** Marta has 30% of the Corolla's profit from October, when it made one trip of 1,000. */
function withInvestor(terms) {
  const host = someBooks();
  const partner = host.create('partners', { name: 'Marta', role: 'investor' });
  const ids = { partnerId: partner.id, vehicleId: host.car.id };
  return {
    host,
    partner,
    share: host.create('partnerShares', { ...ids, percent: '30', startDate: '2026-10-01', ...terms }),
    trip: host.addTrip('2026-10-05 10:00', '2026-10-15 10:00', '1000'),
    spend: (category, amount, startDate) => host.create('expenses', { ...ids, category, amount, startDate }),
    pay: (amount, date) => host.create('partnerPayments', { ...ids, amount, date }),
    issue: (month) => host.create('partnerStatements', { ...ids, month }),
    owed: () => toDecimal(owedNow(answerFrom(host.books, dealingsWith(partner, 'USD')))),
  };
}

const figures = (statement) => ({
  ...Object.fromEntries(summaryOf(statement).map(({ label, amount }) => [label, toDecimal(amount)])),
  Balance: toDecimal(statement.balance),
});

test.each([
  ['income', { basis: 'income' }, '300.00'],
  ['profit', {}, '150.00'],
  ['profit before the loan', { categories: ['cleaning'] }, '270.00'],
  ['income from the 11th', { basis: 'income', startDate: '2026-10-11' }, '120.00'],
  ['income until the 6th', { basis: 'income', endDate: '2026-10-06' }, '60.00'],
])('with 1,000 earned, 100 of cleaning and a loan payment of 400, a 30%% share of %s', (_, terms, expected) => {
  const { host, spend, issue } = withInvestor(terms);
  spend('cleaning', '100', '2026-10-16');
  spend('loan', '400', '2026-10-01');
  host.create('expenses', { category: 'cleaning', amount: '77', startDate: '2026-10-16' });
  expect(figures(issue('2026-10'))).toMatchObject({ Share: expected, Balance: expected });
});

test('a trip that changes after its statement leaves it as it was, and is corrected once, on the next', () => {
  const { host, trip, issue } = withInvestor();
  const october = issue('2026-10');
  host.update('trips', trip, { grossAmount: '1100' });
  const november = issue('2026-11');
  expect(host.books.partnerStatements.get(october.id)).toBe(october);
  expect(figures(november)).toMatchObject({ 'Brought forward': '300.00', Corrections: '30.00', Balance: '330.00' });
  expect(november.sections).toMatchObject([{ month: '2026-10', lines: [{ before: 1000_00, amount: 100_00 }] }]);
  expect(issue('2026-12').sections).toEqual([]);
});

test('new terms, and then a deleted car, are corrections too', () => {
  const { host, share, issue } = withInvestor();
  issue('2026-10');
  host.update('partnerShares', share, { percent: '40' });
  expect(issue('2026-11').sections).toMatchObject([{ termsBefore: '30% of profit', lines: [], share: 100_00 }]);
  host.delete('vehicles', host.car);
  expect(issue('2026-12')).toMatchObject({ balance: 0, sections: [{ car: 'Corolla', share: -400_00 }] });
});

test('a loss carries forward until later shares make it up', () => {
  const { host, spend, issue } = withInvestor();
  spend('repair', '1500', '2026-10-20');
  host.addTrip('2026-11-05 10:00', '2026-11-15 10:00', '800');
  expect(figures(issue('2026-10')).Balance).toBe('-150.00');
  expect(figures(issue('2026-11'))).toMatchObject({ 'Brought forward': '-150.00', Share: '240.00', Balance: '90.00' });
});

test('a payment lowers what is owed at once, and shows on the next statement issued, whatever its month', () => {
  const { host, pay, issue, owed } = withInvestor();
  expect(figures(issue('2026-10'))).toMatchObject({ Paid: '0.00', Balance: '300.00' });
  const payment = pay('250', '2027-01-07');
  expect(owed()).toBe('50.00');
  expect(figures(issue('2026-11'))).toMatchObject({ Paid: '-250.00', Balance: '50.00' });
  host.delete('partnerPayments', payment);
  expect(owed()).toBe('300.00');
  expect(figures(issue('2026-12'))).toMatchObject({ Paid: '250.00', Balance: '300.00' });
});

test('months that were skipped belong to the next statement, and are no corrections', () => {
  const statement = withInvestor().issue('2026-12');
  expect(statement.firstMonth).toBe('2026-10');
  expect(figures(statement)).toEqual({ 'Brought forward': '0.00', Share: '300.00', Paid: '0.00', Balance: '300.00' });
});

test('statements are issued in order, for ended months, and only the latest can be taken back', () => {
  const { host, partner, issue } = withInvestor();
  const [october, november] = [issue('2026-10'), issue('2026-11')];
  expect(() => issue('2026-11')).toThrow('already covers');
  expect(() => issue('2027-01')).toThrow('once its month has ended');
  expect(() => issue('2026-13')).toThrow('Write a month');
  expect(() => host.update('partnerStatements', november, { month: '2026-12' })).toThrow('cannot be changed');
  expect(() => host.delete('partnerStatements', october)).toThrow('Only the latest');
  host.delete('partnerStatements', november);
  expect(issue('2026-11').balance).toBe(300_00);
  host.delete('partners', partner);
  expect([...host.all('partnerStatements'), ...host.all('partnerShares')]).toEqual([]);
});

test('a printed statement names its sender, writes its dates in words, and says what part of a trip it holds', () => {
  const { host, issue } = withInvestor();
  host.addTrip('2026-10-15 10:00', '2026-11-05 10:00', '2100');
  const { facts, tables } = statementPrintout(issue('2026-10'), host.account);
  expect(Object.fromEntries(facts)).toMatchObject({ From: 'host@example.com', Period: 'October 2026' });
  expect(tables[2].rows[1].slice(2)).toEqual([
    'Private trip (17 of 21 nights)',
    'Oct 15 to Nov 5, 2026',
    { amount: 1700_00 },
  ]);
});

test('a statement holds no other car, no guest and none of the host’s notes', () => {
  const { host, trip, spend, issue } = withInvestor();
  const guest = host.create('guests', { name: 'Secret', phone: '555-0142', email: 'secret@example.com' });
  host.update('trips', trip, { guestId: guest.id, notes: 'Secret' });
  host.update('expenses', spend('cleaning', '100', '2026-10-16'), { note: 'Secret' });
  host.create('adjustments', { vehicleId: host.car.id, date: '2026-10-17', amount: '50', note: 'Secret' });
  const vehicleId = host.create('vehicles', { name: 'Secret' }).id;
  host.addTrip('2026-10-05 10:00', '2026-10-15 10:00', '777', { vehicleId });

  const statement = issue('2026-10');
  const csv = printoutCsv(statementPrintout(statement, host.account, isoDates));
  expect(csv + JSON.stringify(statement)).not.toMatch(/secret|555-0142|777\.00/i);
  expect(csv).toContain('2026-10,Corolla,30% of profit,1050.00,-100.00,285.00');
  expect(csv).toContain('2026-10,Corolla,Private trip,2026-10-05 to 2026-10-15,1000.00');
});

test('a statement distinguishes two cars of the same name by their plates', () => {
  const { host, partner, issue } = withInvestor();
  host.update('vehicles', host.car, { plate: 'ZZA1K01' });
  const vehicleId = host.create('vehicles', { name: 'Corolla', plate: 'ZZB2K02' }).id;
  host.create('partnerShares', { partnerId: partner.id, vehicleId, percent: '50', startDate: '2026-10-01' });
  host.addTrip('2026-10-05 10:00', '2026-10-15 10:00', '400', { vehicleId });

  expect(issue('2026-10').sections).toMatchObject([
    { car: 'Corolla (ZZA1K01)', share: 300_00 },
    { car: 'Corolla (ZZB2K02)', share: 200_00 },
  ]);
});
