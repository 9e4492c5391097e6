import { test } from 'vitest';
import {
  attachReceipt,
  createHostWithCar,
  createLoan,
  openCar,
  openRecurringCost,
  pollExpenses,
  pollServer,
} from './cost-steps';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

test('a loan adds its payments with their interest, and the car shows what is owed until it ends', async () => {
  const { host } = await createHostWithCar(server);
  const phone = await openPhone(host);
  await phone.tab('More');
  await phone.tap('Recurring costs');
  await phone.tap('Add a loan');
  await phone.type('Amount borrowed', '20,000');
  await phone.tap('Save');
  await phone.sees('Enter a percentage below 100');
  await phone.type('Interest rate', '6');
  await phone.sees('60 monthly payments of $386.66');
  await phone.save();
  await pollExpenses(host).toEqual(['2027-01-07 386.66']);

  await phone.goHome();
  await openCar(phone);
  await phone.seesFigure('Still owed', '$19,713.34');
  await phone.tap('View loan');
  await phone.tap('Jan 7 $100.00 interest $286.66 principal');
  await phone.sees('Payment 1 of 60 on a loan');

  await phone.goHome();
  await openCar(phone);
  await phone.tap('Edit');
  await phone.tap('Archived', 'radio');
  await phone.tap('Save');
  await phone.sees('A loan is marked paid off.');
  await phone.tap('End them today');
  await phone.sees('Overview', 'tab');
  await phone.seesNo('Still owed');
  await pollServer(() => host.list('/loans')).toMatchObject([{ until: '2027-01-07' }]);
});

test('a loan edit deletes payments only after confirmation', async () => {
  const host = await createLoan(server);
  await attachReceipt(host, 3);
  const phone = await openPhone(host);
  await openRecurringCost(phone, 'Loan Sienna');
  await phone.tap('Edit');
  await phone.tap('Paid off early');
  await phone.pickDay('2026-12-15');
  await phone.tap('Save');
  await phone.sees('Delete 1 payment and 1 receipt?');
  await phone.tap('Cancel');

  await phone.type('Term', '1');
  await phone.tap('Save');
  await phone.sees('Delete 2 payments and 1 receipt?');
  await phone.tap('Save and delete');
  await pollExpenses(host).toEqual(['2026-10-31 20100.00']);
});

test('the loan screen shows offline edits and deletions of its payments', async () => {
  const phone = await openPhone(await createLoan(server));
  await openRecurringCost(phone, 'Loan Sienna');
  await phone.page.context().setOffline(true);
  await phone.tap('Dec 31');
  await phone.type('Amount', '1,386.66');
  await phone.save();
  await phone.sees(/Dec 31.*Waiting to send.*\$1,386\.66/, 'button');

  await phone.tap('Nov 30');
  await phone.tap('Delete expense');
  await phone.tap(/^Delete$/);
  await phone.sees('$197.13');
  await phone.seesNo('Nov 30');
});

test('a loan paid off early shows the date and the balance that was settled', async () => {
  const phone = await openPhone(await createLoan(server, { until: '2026-12-15' }));
  await openRecurringCost(phone, 'Loan Sienna');
  await phone.sees('Paid off on Dec 15, 2026');
  await phone.sees(/^\$19,425\.25$/);
  await phone.sees('$0.00 left');
});
