import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';
import { csv, uploader } from '../../../test/statements';
import { addDueExpenses } from '../recurring-expenses/add-due-expenses';

const server = testServer();
const createHost = uploader(server);
const buildStatement = (...rows) => csv('Date,Description,Amount', ...rows);
/** The first occurrence is two days after `TEST_NOW`. */
const INSURANCE = { category: 'insurance', note: 'Geico', amount: '78.50', startDate: '2027-01-09', every: 'month' };

async function createInsuredHost() {
  const host = await createHost();
  await host.post('/recurring-expenses', INSURANCE);
  return host;
}

test.each([
  ['a new price', '-84.00'],
  ['the same price', '-78.50'],
])('a premium at %s that is imported before its occurrence counts once', async (_, amount) => {
  const host = await createInsuredHost();
  await host.import(buildStatement(`2027-01-06,GEICO,${amount}`));
  await addDueExpenses({ ...server.services, now: () => '2027-01-10T19:00:00.000Z' }, host.id);
  expect(await host.list('/expenses')).toHaveLength(1);
});

test.each([
  ['the same price', ['2027-01-06,GEICO,-78.50'], ['new']],
  ['another insurer’s premium', ['2027-01-06,ALLSTATE,-84.00'], ['new']],
  ['a second premium', ['2027-01-06,GEICO,-84.00', '2027-01-06,GEICO,-78.50'], ['new', 'new']],
  ['a premium five days early', ['2027-01-04,GEICO,-84.00'], ['new']],
  ['another category’s cost', ['2027-01-06,SHELL,-84.00'], ['new']],
])('%s is new before an occurrence', async (_, lines, expected) => {
  const host = await createInsuredHost();
  const { rows } = await host.preview(buildStatement(...lines));
  expect(rows.map(({ standing }) => standing)).toEqual(expected);
});

test('a second premium is new if the occurrence’s own charge is already imported', async () => {
  const host = await createInsuredHost();
  await host.import(buildStatement('2027-01-06,GEICO,-78.50'));
  expect((await host.preview(buildStatement('2027-01-07,GEICO,-84.00'))).rows).toMatchObject([{ standing: 'new' }]);
});

test('a loan payment at another amount matches the upcoming payment', async () => {
  const host = await createHost();
  const car = await host.post('/vehicles', { name: 'Sienna' });
  await host.post('/loans', {
    vehicleId: car.id,
    lender: 'Ally',
    principal: '20000',
    rate: '6',
    months: 60,
    startDate: '2027-01-09',
  });
  expect((await host.preview(buildStatement('2027-01-06,ALLY AUTO LOAN,-390.00'))).rows).toMatchObject([
    { standing: 'match', match: { date: '2027-01-09', label: 'upcoming Loan expense', amount: '386.66' } },
  ]);
});
