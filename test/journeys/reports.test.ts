import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { tableIn } from '../exported-csv';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

async function openFinances(view) {
  const host = await server.newHost();
  const zoe = await host.post('/vehicles', { name: 'Zoë’s Mégane' });
  const van = await host.post('/vehicles', { name: 'Van' });
  const addTrip = ({ id }, pickup, back, grossAmount, fields) =>
    host.post('/trips', {
      vehicleId: id,
      pickupAt: `${pickup}T17:00Z`,
      returnAt: `${back}T17:00Z`,
      grossAmount,
      ...fields,
    });
  await addTrip(zoe, '2027-01-30', '2027-02-03', '400', { payoutState: 'paid', paidAt: null });
  await addTrip(van, '2027-03-29', '2027-04-02', '2000');
  await host.post('/expenses', {
    vehicleId: zoe.id,
    category: 'repair',
    amount: '650.25',
    startDate: '2027-02-02',
    note: '=2+2',
  });
  await host.post('/expenses', { category: 'loan', amount: '300', startDate: '2027-03-01' });
  const phone = await openPhone(host);
  await phone.tab('Finances');
  await phone.tab(view);
  return phone;
}

async function exported(phone, choice) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(choice)]);
  return { name: download.suggestedFilename(), bytes: await buffer(await download.createReadStream()) };
}

test('acceptance 11: the exported totals for Q1 are those on the screen, also offline', async () => {
  const phone = await openFinances('Reports');
  await phone.page.context().setOffline(true);
  await phone.choose(/^January 2027$/, 'Q1 2027');
  await phone.seesFigure('Q1 2027 net', '$949.75');
  await phone.seesFigure('Income', '$1,900.00');
  await phone.seesFigure('Expenses', '$950.25');
  await phone.sees(/^Zoë’s Mégane .* −\$250\.25$/, 'button');

  await phone.tap('Export');
  await phone.sees('Needs a connection');
  const summary = await exported(phone, 'Summary CSV');
  expect(summary.name).toBe('summary-q1-2027-by-day-earned.csv');
  expect(tableIn(summary.bytes, 'By car')).toMatchObject([
    { Car: 'Van', Net: '1500.00' },
    { Car: 'Zoë’s Mégane', Net: '-250.25' },
    { Car: 'Fleet-wide', Net: '-300.00' },
    { Car: 'Total', Income: '1900.00', Expenses: '950.25', Net: '949.75' },
  ]);
  expect(tableIn((await exported(phone, 'Itemised CSV')).bytes, 'Items')).toMatchObject([
    { Date: '2027-01-30', Rent: '400.00' },
    { Category: 'Repair', Note: "'=2+2" },
    { Category: 'Loan', Car: 'Fleet-wide' },
    { Counted: '3 of 4 nights', Rent: '1500.00' },
    { Reference: 'Total', Net: '949.75' },
  ]);
});

test('a report on chosen cars and dates, by day paid, says what it leaves out and assumes', async () => {
  const phone = await openFinances('Reports');
  await phone.tap(/^January 2027$/);
  await phone.tap('End date');
  await phone.pickDay('2027-02-10');
  await phone.tap('Use these dates');
  await phone.choose('By day earned', 'By day paid');
  await phone.tap('All cars');
  await phone.type('Search', 'zo');
  await phone.tap('Tick all');
  await phone.tap('Use 1 car');
  await phone.sees('Leaves out 1 other car (net $0.00). The paid date of 1 trip is not known');
  await phone.tap('Rent');
  await phone.sees(/\$400\.00 on Feb 3/, 'button');
});

test('the tax summary groups the year by Schedule C line, and a failed PDF can be tried again', async () => {
  const phone = await openFinances('Reports');
  await phone.tap('Tax summary');
  await phone.sees('No trip has ended in 2026');
  await phone.tap('Next year');
  await phone.seesFigure('Schedule C profit, before depreciation', '$1,749.75');
  await phone.sees(/^Gross receipts Line 1 .* \$2,400\.00/, 'button');
  await phone.sees(/^Loan payments not split .* \$300\.00/, 'button');
  await phone.tap('Export');
  const { bytes } = await exported(phone, 'Summary CSV');
  expect(tableIn(bytes, 'Schedule C deductions')).toContainEqual(
    expect.objectContaining({ Line: '21', Amount: '650.25' }),
  );

  await phone.page.route('**/pdf', (route) => route.abort(), { times: 1 });
  await phone.tap('PDF');
  await phone.sees('No connection to the server. Tap to try again.');
  const pdf = await exported(phone, 'PDF');
  expect(pdf.name).toBe('tax-summary-2027-by-day-earned.pdf');
  expect(pdf.bytes.toString('latin1')).toMatch(/^%PDF.*%%EOF\n$/s);
});

test('money that Turo credits in one year and pays out in the next is explained, on the trip and for tax', async () => {
  const host = await server.newHost();
  await host.upload('trip_earnings_export_20270107.csv');
  await host.upload('earnings_export_20270107.csv');
  await host.post('/expenses', { category: 'loan', amount: '300', interest: '45', startDate: '2026-12-01' });
  const phone = await openPhone(host);
  await phone.tab('Finances');
  await phone.tab('Reports');
  await phone.tap('Tax summary');
  await phone.sees(/Not deducted: \$255\.00[\s\S]*a tax form from Turo may show a higher gross/);
  await phone.choose('By day earned', 'By day paid');
  await phone.sees(/So this includes \$[\d.]+ not paid out within this period\./);

  await phone.goHome();
  await phone.tab('More');
  await phone.tap('Payouts');
  await phone.tap(/\$712\.07/);
  await phone.tap('Bastian');
  await phone.sees(/Turo credited it on Dec 29.* with the payout of Jan 5/);
});

test('a month of the cash calendar opens its cars, and a car the records behind it', async () => {
  const phone = await openFinances('Cash calendar');
  await phone.seesFigure('Net for the year', '$1,449.75');
  await phone.seesFigure('Feb', '$200.00 in, $650.25 out');
  await phone.sees('May $0.00 No activity', 'button');
  await phone.tap('Previous year');
  await phone.sees('No income or expenses in 2026');
  await phone.tap('Next year');
  await phone.tap('Feb −$450.25');
  await phone.seesFigure('Fleet net', '−$450.25');
  await phone.tap('Zoë');
  await phone.sees('2 of 4 nights');
});

test('an empty list of expenses offers to add one, which lands in that list', async () => {
  const phone = await openFinances('Cash calendar');
  await phone.tap('Apr $500.00');
  await phone.tap('Expenses: $0.00');
  await phone.tap('Add an expense');
  await phone.type('Amount', '42');
  await phone.save();
  await phone.seesFigure('April 2027 expenses', '$42.00');
});

test('the paid date of an imported trip can be moved to the previous year', async () => {
  const host = await server.newHost();
  await host.upload('trip_earnings_export_20270107.csv');
  const trip = (await host.list('/trips')).find(({ externalRef }) => externalRef === '90020982');
  await host.patch(`/trips/${trip.id}`, { payoutState: 'paid', paidAt: server.now() });
  const phone = await openPhone(host);
  await phone.tab('Finances');
  await phone.tab('Reports');
  await phone.choose('By day earned', 'By day paid');
  await phone.tap('Rent');
  await phone.tap('Bastian');
  await phone.tap('Edit');
  await phone.tap('Paid on');
  await phone.pickDay('2026-12-29');
  await phone.save();
  await expect.poll(() => host.get(`/trips/${trip.id}`)).toMatchObject({ paidOn: '2026-12-29' });
});

test('an adjustment on a Turo trip warns that an export may hold it too', async () => {
  const host = await server.newHost();
  await host.upload('trip_earnings_export_20270107.csv');
  const phone = await openPhone(host);
  await phone.tab('Trips');
  await phone.tapFirst(/Turo/);
  await phone.tap('Add adjustment');
  await phone.sees('adding that here counts it twice');
});
