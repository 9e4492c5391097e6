import { test } from 'vitest';
import { csv } from '../statements';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

const ZONE_WARNING = '1 trip gained or lost a toll';

/** A private trip from Dec 30 10:00 to Jan 2 10:00 in Phoenix, whose second toll is 30 minutes before the return. */
async function openPhoneWithTolls() {
  const host = await server.newHost();
  const car = await host.post('/vehicles', { name: 'Corolla', tollTag: '77' });
  const times = { pickupAt: '2026-12-30T17:00Z', returnAt: '2027-01-02T17:00Z' };
  await host.post('/trips', { vehicleId: car.id, ...times, grossAmount: '100' });
  await host.upload(
    'tolls.csv',
    csv('Date,Transponder,Plaza,Amount', '2026-12-31 12:00,77,South,4.00', '2027-01-02 09:30,77,North,6.50'),
  );
  const phone = await openPhone(host);
  await phone.tab('More');
  return phone;
}

async function openTripOffline() {
  const phone = await openPhoneWithTolls();
  await phone.tap('Tolls to claim');
  await phone.tap('Private trip');
  await phone.page.context().setOffline(true);
  return phone;
}

async function recordRepayment(phone, amount) {
  await phone.tap('Record repayment');
  await phone.type('Amount', amount);
  await phone.save();
}

test('a claim is marked as waiting after its toll is edited offline', async () => {
  const phone = await openTripOffline();
  await phone.tap('North');
  await phone.type('Amount', '8');
  await phone.save();
  await phone.tap('Back');
  await phone.sees(/^Private trip .*\$12\.00 Waiting to send/, 'button');
});

test('a claim is marked as waiting after its toll is deleted offline', async () => {
  const phone = await openTripOffline();
  await phone.tap('North');
  await phone.tap('Delete');
  await phone.tap(/^Delete$/);
  await phone.seesFigure('To claim', '$4.00');
  await phone.tap('Back');
  await phone.sees(/^Private trip .*\$4\.00 Waiting to send/, 'button');
});

test('a claim is marked as waiting after a repayment is recorded offline', async () => {
  const phone = await openTripOffline();
  await recordRepayment(phone, '2');
  await phone.tap('Back');
  await phone.sees(/^Private trip .*\$8\.50 of \$10\.50 Waiting to send/, 'button');
});

test('a trip’s adjustment row is marked as waiting after it is saved offline', async () => {
  const phone = await openTripOffline();
  await recordRepayment(phone, '2');
  await phone.sees(/^Toll repayment .*Waiting to send/, 'button');
});

async function changeZoneToHonolulu() {
  const phone = await openPhoneWithTolls();
  await phone.tap('Settings');
  await phone.tap('Time zone');
  await phone.type('Search', 'honolulu');
  await phone.tap('Honolulu', 'radio');
  await phone.sees(ZONE_WARNING);
  return phone;
}

test('Settings links to a trip that lost a toll in a time zone change', async () => {
  const phone = await changeZoneToHonolulu();
  await phone.tap(/^Private trip .*Was .*Dec 30.*10:00.*Jan 2.*10:00/);
  await phone.seesFigure('Tolls paid', '$4.00');
});

test('undoing a time zone change removes the warning about tolls', async () => {
  const phone = await changeZoneToHonolulu();
  await phone.tap('Undo');
  await phone.seesNo(ZONE_WARNING);
});
