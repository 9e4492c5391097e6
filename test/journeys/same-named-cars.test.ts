import { expect, test } from 'vitest';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

/** A phone whose two cars are both named Corolla, each with one trip and one expense. */
async function openPhoneWithTwoCorollas() {
  const host = await server.newHost();
  const times = { pickupAt: '2027-02-08T17:00:00Z', returnAt: '2027-02-10T17:00:00Z' };
  for (const [plate, amount] of Object.entries({ ZZA1K01: '10', ZZB2K02: '20' })) {
    const { id: vehicleId } = await host.post('/vehicles', { name: 'Corolla', plate });
    await host.post('/expenses', { vehicleId, category: 'fuel', amount, startDate: '2027-01-02' });
    await host.post('/trips', { vehicleId, grossAmount: '100', ...times });
  }
  return openPhone(host);
}

test.each(['By car', 'Reports'])('%s shows their plates', async (view) => {
  const phone = await openPhoneWithTwoCorollas();
  await phone.tab('Finances');
  await phone.tab(view);
  await phone.sees(/^Corolla \(ZZA1K01\) .*−\$10\.00/, 'button');
  await phone.sees(/^Corolla \(ZZB2K02\) .*−\$20\.00/, 'button');
});

test('the calendar shows their plates', async () => {
  const phone = await openPhoneWithTwoCorollas();
  await phone.tab('Trips');
  await phone.tab('Calendar');
  await phone.sees('Corolla (ZZA1K01)', 'button');
  await phone.sees('Corolla (ZZB2K02)', 'button');
});

test('a search for one plate finds only that car’s trip', async () => {
  const phone = await openPhoneWithTwoCorollas();
  await phone.tab('Trips');
  await phone.tap('Search');
  await phone.type('Guest, car, reservation or note', 'zzb2');
  const rows = phone.page.getByRole('button', { name: /^Private trip/ });
  await expect.poll(() => rows.allTextContents()).toEqual([expect.stringContaining('ZZB2K02')]);
});
