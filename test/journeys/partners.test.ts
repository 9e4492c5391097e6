import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

async function issue(phone, month) {
  await phone.tap(`${month} Ready to issue`);
  await phone.tap('Issue statement');
  await phone.tap(/^Issue$/);
  await phone.sees('Share as PDF', 'button');
}

async function shared(phone, button) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

test('a statement is issued and paid, its trip changes, and the next statement has the correction', async () => {
  const host = await server.newHost();
  const car = await host.post('/vehicles', { name: 'Wrangler' });
  const times = { pickupAt: '2026-11-05T10:00-07:00', returnAt: '2026-11-15T10:00-07:00' };
  await host.post('/trips', { vehicleId: car.id, ...times, grossAmount: '1000' });
  await host.post('/expenses', { vehicleId: car.id, category: 'cleaning', amount: '100', startDate: '2026-11-16' });
  await host.post('/expenses', { vehicleId: car.id, category: 'loan', amount: '400', startDate: '2026-11-01' });
  const phone = await openPhone(host);

  await phone.tab('More');
  await phone.tap('Partners');
  await phone.tap('Add a partner');
  await phone.tap('Investor', 'radio');
  await phone.type('Name', 'Marta Ilves');
  await phone.save();
  await phone.tap('Marta Ilves');
  await phone.tap('Add a share');
  await phone.type('Percentage', '30');
  await phone.tap('First day');
  await phone.pickDay('2026-11-01');
  await phone.tap('Loan', 'checkbox');
  await phone.save();

  await issue(phone, 'November 2026');
  await phone.seesFigure('Balance', '$270.00');
  await phone.tap(/^Back$/);
  await phone.seesFigure('You owe', '$270.00');
  await phone.tap('Record a payment');
  await phone.save();
  await phone.seesFigure('Statement to issue', 'December 2026');

  await phone.goHome();
  await phone.tab('Trips');
  await phone.tap('Private trip');
  await phone.tap('Edit');
  await phone.type('Gross amount', '1100');
  await phone.save();
  await phone.goHome();
  await phone.tab('More');
  await phone.tap('Partners');
  await phone.tap('Marta Ilves');
  await issue(phone, 'December 2026');
  await phone.seesFigure('Corrections', '$30.00');
  await phone.seesFigure('Paid', '−$270.00');
  await phone.sees('Was $1,000.00, now $1,100.00');

  const csv = await shared(phone, 'Share as CSV');
  expect(csv.text).toContain('2026-11,Wrangler,Private trip,2026-11-05 to 2026-11-15,1000.00,1100.00');
  expect(csv.text).toContain('Balance,30.00');
  expect(await shared(phone, 'Share as PDF')).toEqual({
    name: 'statement-2026-12-Marta-Ilves.pdf',
    text: expect.stringMatching(/^%PDF/),
  });
  const balances = (await host.list('/partner-statements')).map(({ month, balance }) => [month, balance]);
  expect(Object.fromEntries(balances)).toEqual({ '2026-11': '270.00', '2026-12': '30.00' });
});
