import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { sample, testServer } from '../../../test/server';
import { groupBy, sumOf } from '../collections';
import { emptyBooks, put, withChanges } from '../records/books';
import { decodeRecord } from '../records/kinds';
import { ALL_TIME, monthPeriod } from '../time/days';
import { buildReport } from './report';

const server = testServer();
const TRIPS = 'trip_earnings_export_20270107.csv';
const LEDGER = 'earnings_export_20270107.csv';

const rowsOf = (name) => Papa.parse(String(sample(`turo/${name}`)), { header: true, skipEmptyLines: true }).data;
const sumColumns = (rows, ...columns) =>
  sumOf(rows, (row) => sumOf(columns, (column) => Number(row[column].replace(/[^\d-]/g, ''))));

async function reportsAfterImporting(...files) {
  const host = await server.newHost();
  for (const file of files) await host.upload(file, undefined, '&paidBefore=1990-01-01');
  let books = emptyBooks;
  for (const kind of ['vehicles', 'trips', 'adjustments', 'payouts']) {
    const changes = (await host.list(`/${kind}`)).map((item) => put(kind, decodeRecord(kind, item)));
    books = withChanges(books, changes);
  }
  return (period, basis) => buildReport(books, { period, basis, vehicleIds: [] }, host, '2027-01-07');
}

test('by day earned, income and reimbursements are the sums of the trip export’s own columns', async () => {
  const { total, income } = (await reportsAfterImporting(TRIPS))(ALL_TIME, 'earned');
  const reimbursed = ['Tolls & tickets', 'Gas reimbursement', 'On-trip EV charging', 'Post-trip EV charging'];
  expect(total.income).toBe(sumColumns(rowsOf(TRIPS), 'Total earnings'));
  expect(income[1]).toMatchObject({ name: 'Reimbursements', amount: sumColumns(rowsOf(TRIPS), ...reimbursed) });
});

test('by day paid, each month’s income is what the ledger shows for it', async () => {
  const reportOf = await reportsAfterImporting(TRIPS, LEDGER);
  const months = [...groupBy(rowsOf(LEDGER), (row) => row.Date.slice(0, 7))];
  expect(months.length).toBeGreaterThan(1);
  expect(months.map(([month]) => reportOf(monthPeriod(month), 'paid').total.income)).toEqual(
    months.map(([, rows]) => sumColumns(rows, 'Earnings')),
  );
});

test('by day paid, what Turo held at each end of a month explains the difference to its payouts', async () => {
  const reportOf = await reportsAfterImporting(TRIPS, LEDGER);
  for (const [month, rows] of groupBy(rowsOf(LEDGER), (row) => row.Date.slice(0, 7))) {
    const { total, held } = reportOf(monthPeriod(month), 'paid');
    expect(total.income + held.atStart - held.atEnd).toBe(Math.abs(sumColumns(rows, 'Payment')));
  }
});
