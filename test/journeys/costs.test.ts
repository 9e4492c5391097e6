import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { receiptPicture } from '../../dev/invented/receipt-picture';
import { csv } from '../statements';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

const onServer = (read) => expect.poll(read, { timeout: 20_000 });
const expensesOf = (host) =>
  onServer(async () => (await host.list('/expenses')).map((each) => `${each.startDate} ${each.amount}`).sort());

async function hostWithCar() {
  const host = await server.newHost();
  return { host, car: await host.post('/vehicles', { name: 'Sienna' }) };
}

async function openCar(phone, section = 'Overview') {
  await phone.tab('Fleet');
  await phone.tap('Sienna');
  await phone.tab(section);
}

async function addReceipt(phone, picture = receiptPicture()) {
  await phone.tap('Add a receipt');
  await phone.pickFile('Take a photo', 'receipt.png', picture);
  await phone.sees('View photo', 'button');
}

test('a monthly expense catches up offline, and changes one at a time or from one on', async () => {
  const { host } = await hostWithCar();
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
  await expensesOf(host).toEqual(['2026-08-31 90.00', '2026-09-30 120.00', '2026-11-30 120.00']);
});

test('an expense starts repeating, and archiving its car offers to end that', async () => {
  const { host, car } = await hostWithCar();
  await host.post('/expenses', { vehicleId: car.id, category: 'fees', amount: '60', startDate: '2026-12-02' });
  const phone = await openPhone(host);
  await openCar(phone, 'Expenses');
  await phone.tap('Fees');
  await phone.choose('Repeat', 'Every month');
  await phone.save();
  await phone.tap('Edit');
  await phone.tap('Delete car');
  await phone.tap('Archive');
  await phone.sees('Sienna has 1 recurring expense, at $60.00 a month.');
  await phone.tap('End them today');
  await onServer(() => host.list('/recurring-expenses')).toMatchObject([{ until: '2027-01-07', nextDate: null }]);
  await expensesOf(host).toEqual(['2026-12-02 60.00', '2027-01-02 60.00']);
});

test('a loan adds its payments with their interest, and the car shows what is owed until it ends', async () => {
  const { host } = await hostWithCar();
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
  await expensesOf(host).toEqual(['2027-01-07 386.66']);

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
  await onServer(() => host.list('/loans')).toMatchObject([{ until: '2027-01-07' }]);
});

/** Creates a loan with three payments, the last on 31 December. */
async function createLoan(fields) {
  const { host, car } = await hostWithCar();
  const terms = { principal: '20000', rate: '6', months: 60, startDate: '2026-10-31', ...fields };
  await host.post('/loans', { vehicleId: car.id, ...terms });
  return host;
}

async function attachReceipt(host, occurrence) {
  const expense = (await host.list('/expenses')).find((each) => each.occurrence === occurrence);
  await host.post('/receipts', { expenseId: expense.id });
}

async function openRecurringCost(host, name) {
  const phone = await openPhone(host);
  await phone.tab('More');
  await phone.tap('Recurring costs');
  await phone.tap(name);
  return phone;
}

/** Creates a monthly expense with four occurrences, the last on 5 January with a receipt. */
async function createPremium() {
  const { host, car } = await hostWithCar();
  const terms = { category: 'insurance', amount: '100', every: 'month', startDate: '2026-10-05' };
  await host.post('/recurring-expenses', { vehicleId: car.id, ...terms });
  await attachReceipt(host, 4);
  return host;
}

test('a loan edit deletes payments only after confirmation', async () => {
  const host = await createLoan();
  await attachReceipt(host, 3);
  const phone = await openRecurringCost(host, 'Loan Sienna');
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
  await expensesOf(host).toEqual(['2026-10-31 20100.00']);
});

test('an earlier end for a recurring expense asks before it deletes expenses', async () => {
  const host = await createPremium();
  const phone = await openRecurringCost(host, 'Insurance Sienna');
  await phone.tap('Ends');
  await phone.pickDay('2026-12-01');
  await phone.tap('Save');
  await phone.sees('Delete 2 expenses and 1 receipt?');
  await phone.tap('Save and delete');
  await expensesOf(host).toEqual(['2026-10-05 100.00', '2026-11-05 100.00']);
});

test('a longer interval from one occurrence on asks before it deletes expenses', async () => {
  const host = await createPremium();
  const phone = await openPhone(host);
  await openCar(phone, 'Expenses');
  await phone.tap('Insurance Nov 5');
  await phone.tap('This and later ones', 'radio');
  await phone.choose('Repeat', 'Every year');
  await phone.tap('Save');
  await phone.sees('Delete 2 expenses and 1 receipt?');
  await phone.tap('Save and delete');
  await expensesOf(host).toEqual(['2026-10-05 100.00', '2026-11-05 100.00']);
});

test('ending an archived car’s costs asks before it deletes an occurrence rescheduled past today', async () => {
  const host = await createPremium();
  const [series] = await host.list('/recurring-expenses');
  await host.patch(`/recurring-expenses/${series.id}`, { startDate: '2027-01-20', fromOccurrence: 4 });
  const phone = await openPhone(host);
  await openCar(phone);
  await phone.tap('Edit');
  await phone.tap('Delete car');
  await phone.tap('Archive');
  await phone.tap('End them today');
  await phone.sees('Delete 1 expense and 1 receipt?');
  await phone.tap('Save and delete');
  await expensesOf(host).toEqual(['2026-10-05 100.00', '2026-11-05 100.00', '2026-12-05 100.00']);
});

async function openCarForm(host) {
  const phone = await openPhone(host);
  await openCar(phone);
  await phone.tap('Edit');
  return phone;
}

test('saving a sale date offers to end the car’s costs on that date', async () => {
  const host = await createLoan();
  const phone = await openCarForm(host);
  await phone.tap('Sale date');
  await phone.pickDay('2026-12-15');
  await phone.tap('Save');
  await phone.tap('End them on Dec 15, 2026');
  await phone.tap('Save and delete');
  await onServer(() => host.list('/loans')).toMatchObject([{ until: '2026-12-15' }]);
  await expensesOf(host).toEqual(['2026-10-31 386.66', '2026-11-30 386.66']);
});

test('archiving a sold car offers the sale date, also for a cost that ended after it', async () => {
  const host = await createPremium();
  const [series] = await host.list('/recurring-expenses');
  await host.patch(`/recurring-expenses/${series.id}`, { until: '2027-01-06' });
  await host.patch(`/vehicles/${series.vehicleId}`, { saleDate: '2026-11-20' });
  const phone = await openCarForm(host);
  await phone.tap('Delete car');
  await phone.tap('Archive');
  await phone.tap('End them on Nov 20, 2026');
  await phone.tap('Save and delete');
  await expensesOf(host).toEqual(['2026-10-05 100.00', '2026-11-05 100.00']);
});

test('a sale date warns of the trips that end after it', async () => {
  const { host, car } = await hostWithCar();
  for (const month of ['2026-12', '2027-02']) {
    const times = { pickupAt: `${month}-10T10:00-07:00`, returnAt: `${month}-15T10:00-07:00` };
    await host.post('/trips', { vehicleId: car.id, ...times, grossAmount: '500' });
  }
  const phone = await openCarForm(host);
  await phone.tap('Sale date');
  await phone.pickDay('2026-12-15');
  await phone.sees('1 trip ends after the sale');
});

test('deleting a car says what the next statement takes back from its partner', async () => {
  const { host, car } = await hostWithCar();
  const times = { pickupAt: '2026-11-05T10:00-07:00', returnAt: '2026-11-15T10:00-07:00' };
  await host.post('/trips', { vehicleId: car.id, ...times, grossAmount: '1000' });
  const { id: partnerId } = await host.post('/partners', { name: 'Marta Ilves', role: 'investor' });
  await host.post('/partner-shares', { partnerId, vehicleId: car.id, percent: '30', startDate: '2026-11-01' });
  await host.post('/partner-statements', { partnerId, month: '2026-11' });
  const phone = await openCarForm(host);
  await phone.tap('Delete car');
  await phone.sees(
    'Issued statements gave Marta Ilves $300.00 for this car. If you delete it, the next statement takes that back.',
  );
});

test('the loan screen shows offline edits and deletions of its payments', async () => {
  const phone = await openRecurringCost(await createLoan(), 'Loan Sienna');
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
  const phone = await openRecurringCost(await createLoan({ until: '2026-12-15' }), 'Loan Sienna');
  await phone.sees('Paid off on Dec 15, 2026');
  await phone.sees(/^\$19,425\.25$/);
  await phone.sees('$0.00 left');
});

test('a receipt taken offline survives a restart, and reaches a second phone scaled down', async () => {
  const { host } = await hostWithCar();
  const phone = await openPhone(host);
  await phone.page.route(/\/(expenses|receipts|changes)/, (route) => route.abort());
  await openCar(phone, 'Expenses');
  await phone.tap('Add an expense');
  await phone.type('Amount', '42.50');
  await phone.tap('Add a receipt');
  await phone.pickFile('Choose a photo', 'notes.txt', 'not a picture');
  await phone.sees('That picture could not be read');
  await phone.tap('Close');
  await addReceipt(phone, receiptPicture(2250, 4000));
  await phone.save();

  await phone.page.reload();
  await phone.sees('Dashboard', 'heading');
  expect(await host.list('/receipts')).toEqual([]);
  await phone.page.unrouteAll();
  await phone.page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await onServer(() => host.list('/receipts')).toMatchObject([{ size: expect.any(Number) }]);

  const second = await openPhone(host);
  await openCar(second, 'Expenses');
  await second.tap(/Has a receipt/);
  await second.tap('View photo');
  const picture = second.page.getByAltText('Photo of the receipt');
  expect(await picture.evaluate((image) => image.decode().then(() => image.naturalHeight))).toBe(2000);
  await second.tap('Remove receipt');
  await second.save();
  await onServer(() => host.list('/receipts')).toEqual([]);
});

test('a maintenance record’s receipt is in the report’s archive, named for its itemised row', async () => {
  const { host } = await hostWithCar();
  const phone = await openPhone(host);
  await openCar(phone);
  await phone.tap('Maintenance');
  await phone.type('Mileage', '47300');
  await phone.type('Cost', '60');
  await addReceipt(phone);
  await phone.save();

  async function exported(button) {
    const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
    return readFile(await download.path());
  }
  await phone.goHome();
  await phone.tab('Finances');
  await phone.tab('Reports');
  await phone.tap('Export');
  const names = Object.keys(unzipSync(await exported('Receipts')));
  expect(names).toEqual([expect.stringMatching(/^E-\w+ 2027-01-07 Maintenance 60\.00\.jpg$/)]);
  expect(String(await exported(/^Itemised/))).toContain(names[0].split(' ')[0]);
});

test('a loan, a premium and an oil change that a statement brought in count once, and keep their receipts', async () => {
  const { host, car } = await hostWithCar();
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

  await expensesOf(host).toEqual(['2026-12-01 386.66', '2027-01-01 386.66', '2027-01-03 68.95', '2027-01-07 214.50']);
  expect(await host.list('/receipts')).toMatchObject([{ maintenanceId: work.id }]);
  expect(await host.upload('bank.csv', statement)).toMatchObject({ created: 0 });
});
