import { expect, test } from 'vitest';
import { someBooks } from '../../../test/books';
import { tableIn } from '../../../test/exported-csv';
import { printoutCsv } from '../exports/csv';
import { datesInWords } from '../exports/written-dates';
import { yearPeriod } from './periods';
import { buildReport } from './report';
import { taxPrintout } from './tax-printout';
import { taxSummaryOf } from './tax-summary';

function buildSummary(currency = 'USD') {
  const host = someBooks({ currency });
  host.update('vehicles', host.car, { purchaseDate: '2027-01-02', purchasePrice: '18000' });
  host.addTrip('2027-01-30 10:00', '2027-02-03 10:00', '1000');
  host.create('expenses', { category: 'fuel', amount: '5', startDate: '2026-02-02' });
  host.create('expenses', { category: 'fuel', amount: '40', startDate: '2027-02-02' });
  host.create('expenses', { category: 'repair', amount: '300', startDate: '2027-02-02' });
  const scope = { period: yearPeriod(2027), basis: 'earned', vehicleIds: [] };
  return taxSummaryOf(host.books, buildReport(host.books, scope, host.account, '2028-01-15'));
}

function getAmounts(summary, title) {
  const rows = tableIn(printoutCsv(taxPrintout(summary)), title);
  return rows.map((row) => [row.Line || row.Item || row.Figure, row.Amount]);
}

test('line 1 and the deductions sum to the Schedule C profit', () => {
  expect(getAmounts(buildSummary(), 'Schedule C profit')).toEqual([
    ['1', '1000.00'],
    ['Less deductions', '-340.00'],
    ['Schedule C profit, before depreciation', '660.00'],
  ]);
});

test('the Schedule C deduction lines are positive and sum to their footer', () => {
  expect(getAmounts(buildSummary(), 'Schedule C deductions')).toEqual([
    ['9', '40.00'],
    ['10', '0.00'],
    ['15', '0.00'],
    ['16b', '0.00'],
    ['21', '300.00'],
    ['23', '0.00'],
    ['Total deductions', '340.00'],
  ]);
});

test('receipts and deductions sum to the profit in an account without Schedule C', () => {
  expect(getAmounts(buildSummary('EUR'), 'Result')).toEqual([
    ['Receipts', '1000.00'],
    ['Less deductions', '-340.00'],
    ['Profit for tax, before depreciation', '660.00'],
  ]);
});

test.each([
  ['2027-01-01 to 2027-12-31', 'Jan 1, 2027 to Dec 31, 2027'],
  ['2028-01-15 for', 'Jan 15, 2028 for'],
  ['Bought Corolla on 2027-01-02', 'Bought Corolla on Jan 2, 2027'],
  ['before is 2026-01-01 to 2026-12-31', 'before is Jan 1, 2026 to Dec 31, 2026'],
])('the default text %j is %j with datesInWords', (isoText, expected) => {
  const summary = buildSummary();
  expect(printoutCsv(taxPrintout(summary))).toContain(isoText);
  expect(printoutCsv(taxPrintout(summary, datesInWords))).toContain(expected);
});
