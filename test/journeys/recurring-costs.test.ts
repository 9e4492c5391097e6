import { expect, test } from 'vitest';
import { csv } from '../statements';
import { createHostWithCar, createPremium, openCar, openRecurringCost, pollExpenses } from './cost-steps';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

test('a monthly expense catches up offline, and changes one at a time or from one on', async () => {
  const { host } = await createHostWithCar(server);
  const phone = await openPhone(host);
  await phone.page.context().setOffline(true);
  await openCar(phone, 'Expenses');
  await phone.tap('Add an expense');
  await phone.type('Amount', '100');
  await phone.tap('Insurance', 'radio');
  await phone.tap('Dates');
  await phone.pickDay('2026-08-31');
  await phone.tap('Use Aug 31');
  await phone.choose('Repeat', 'Every month');
  await phone.sees('That makes 5 expenses so far. The next is added on Jan 31.');
  await phone.save();

  await phone.tap('Insurance Aug 31');
  await phone.type('Amount', '90');
  await phone.save();
  await phone.tap('Insurance Oct 31');
  await phone.tap('Delete expense');
  await phone.tap('Delete only this one');
  await phone.tap('Insurance Sep 30');
  await phone.type('Amount', '120');
  await phone.tap('This and later ones', 'radio');
  await phone.save();
  await phone.sees('$120.00 a month');
  await phone.tap('Insurance Dec 31');
  await phone.tap('Delete expense');
  await phone.tap('Delete this and later ones');
  await phone.sees('Insurance, parking and loans');

  await phone.page.context().setOffline(false);
  await pollExpenses(host).toEqual(['2026-08-31 90.00', '2026-09-30 120.00', '2026-11-30 120.00']);
});

test('an earlier end for a recurring expense asks before it deletes expenses', async () => {
  const host = await createPremium(server);
  const phone = await openPhone(host);
  await openRecurringCost(phone, 'Insurance Sienna');
  await phone.tap('Ends');
  await phone.pickDay('2026-12-01');
  await phone.tap('Save');
  await phone.sees('Delete 2 expenses and 1 receipt?');
  await phone.tap('Save and delete');
  await pollExpenses(host).toEqual(['2026-10-05 100.00', '2026-11-05 100.00']);
});

test('a longer interval from one occurrence on asks before it deletes expenses', async () => {
  const host = await createPremium(server);
  const phone = await openPhone(host);
  await openCar(phone, 'Expenses');
  await phone.tap('Insurance Nov 5');
  await phone.tap('This and later ones', 'radio');
  await phone.choose('Repeat', 'Every year');
  await phone.tap('Save');
  await phone.sees('Delete 2 expenses and 1 receipt?');
  await phone.tap('Save and delete');
  await pollExpenses(host).toEqual(['2026-10-05 100.00', '2026-11-05 100.00']);
});

test('a loan, a premium and an oil change that a statement brought in count once, and keep their receipts', async () => {
  const { host, car } = await createHostWithCar(server);
  const statement = csv(
    'Date,Description,Amount,Balance',
    '2026-12-02,EXAMPLE AUTO FINANCE LOAN PMT,-386.66,900',
    '2027-01-04,SAMPLE MUTUAL INSURANCE,-214.50,800',
    '2027-01-05,QUICKQUAIL LUBE,-68.95,700',
  );
  await host.upload('bank.csv', statement);
  const oil = (await host.list('/expenses')).find(({ amount }) => amount === '68.95');
  await host.post('/receipts', { expenseId: oil.id });
  const phone = await openPhone(host);
  await phone.tab('More');
  await phone.tap('Recurring costs');
  await phone.tap('Add a loan');
  await phone.type('Amount borrowed', '20,000');
  await phone.type('Interest rate', '6');
  await phone.tap('First payment');
  await phone.pickDay('2026-12-01');
  await phone.sees('EXAMPLE AUTO FINANCE LOAN PMT · Dec 2');
  await phone.save();
  await phone.tap('Add expense');
  await phone.type('Amount', '214.50');
  await phone.tap('Count it once', 'switch');
  await phone.sees(/SAMPLE MUTUAL INSURANCE · Jan 4.*Both will count/);
  await phone.tap('Count it once', 'switch');
  await phone.save();
  const work = await host.post('/maintenance', {
    vehicleId: car.id,
    type: 'oil_change',
    date: '2027-01-03',
    cost: '68.95',
  });

  await pollExpenses(host).toEqual(['2026-12-01 386.66', '2027-01-01 386.66', '2027-01-03 68.95', '2027-01-07 214.50']);
  expect(await host.list('/receipts')).toMatchObject([{ maintenanceId: work.id }]);
  expect(await host.upload('bank.csv', statement)).toMatchObject({ created: 0 });
});
