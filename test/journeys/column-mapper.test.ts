import { expect, test } from 'vitest';
import { csv } from '../statements';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

async function openFile(host, contents) {
  const phone = await openPhone(host);
  await phone.tab('More');
  await phone.tap('Import');
  await phone.pickFile('Choose file', 'file.csv', contents);
  return phone;
}

test('the sign of spending follows the column that the host sets as Amount', async () => {
  const host = await server.newHost();
  const phone = await openFile(host, csv('Date,Item,Price,Booked', '2026-12-14,Fuel,1.85,-61.00'));
  await phone.tap('Change columns');
  await phone.choose('Amount:', 'Booked');
  await phone.tap('Done');
  await phone.tap('Import 1 expense');
  await phone.sees('$61.00 in all');
  expect(await host.list('/expenses')).toMatchObject([{ amount: '61.00' }]);
});

test('the preview of trips explains a status that it does not understand', async () => {
  const file = csv('Car,Guest,Pickup,Return,Price,Status', 'Golf,Ann,2026-09-01,2026-09-03,90,gemahnt');
  const phone = await openFile(await server.newHost(), file);
  await phone.sees(/Status “gemahnt” is not understood/);
  await phone.seesNo(/does not say what is paid/);
});
