import { expect, test } from 'vitest';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

test('a guest added inside the trip form shows on the calendar before either is sent', async () => {
  const host = await server.newHost();
  await host.post('/vehicles', { name: 'Sienna' });
  const phone = await openPhone(host);
  await phone.page.context().setOffline(true);
  await phone.tab('Trips');
  await phone.tap('Add trip');
  await phone.type('Gross amount', '300');
  await phone.tap('Guest:');
  await phone.type('Search', 'Noor Aziz');
  await phone.tap('Add “Noor Aziz”');
  await phone.seesFigure('Guest', 'Noor Aziz');
  await phone.save();
  await phone.tab('Calendar');
  await phone.sees(/Noor Aziz/, 'button');

  await phone.page.context().setOffline(false);
  await expect.poll(() => host.list('/trips')).toMatchObject([{ guestId: expect.any(String), grossAmount: '300.00' }]);
});

test('a partner can be found, changed and deleted', async () => {
  const host = await server.newHost();
  for (const name of ['Ines', ...'ABCDEFGHI']) await host.post('/partners', { name, role: 'cleaner' });
  const phone = await openPhone(host);
  await phone.tab('More');
  await phone.tap('Partners');
  await phone.find('Search', 'searchbox').fill('ines');
  await phone.tap('Ines');
  await phone.tap('Edit');
  await phone.type('Name', 'Ines Roca');
  await phone.save();
  await expect.poll(() => host.list('/partners')).toContainEqual(expect.objectContaining({ name: 'Ines Roca' }));

  await phone.tap('Delete partner');
  await phone.tap(/^Delete$/);
  await expect.poll(() => host.list('/partners')).toHaveLength(9);
});
