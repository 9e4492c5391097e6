import { test } from 'vitest';
import { openOfflinePhone } from './offline-steps';
import { testProduct } from './phone';

const product = testProduct();

test('an unsent reminder shows the waiting mark', async () => {
  const { phone } = await openOfflinePhone(product);
  await phone.tab('Fleet');
  await phone.tap('White Corolla');
  await phone.tab('Reminders');
  await phone.tap('Add your own reminder');
  await phone.type('Title', 'Tyres');
  await phone.type('Distance between', '10000');
  await phone.save();
  await phone.sees(/^Tyres.*Waiting to send/, 'button');
});

test('an unsent mileage reading shows the waiting mark', async () => {
  const { phone } = await openOfflinePhone(product);
  await phone.tab('Fleet');
  await phone.tap('White Corolla');
  await phone.tap('Mileage:');
  await phone.tap('Update mileage');
  await phone.type('Mileage', '500');
  await phone.save();
  await phone.sees(/Entered by you\s*Waiting to send/);
});

test('an unsent guest shows the waiting mark on their contact card', async () => {
  const { phone } = await openOfflinePhone(product);
  await phone.tab('More');
  await phone.tap('Guests');
  await phone.tap('Add guest');
  await phone.type('Name', 'Noor');
  await phone.save();
  await phone.tap(/Noor/);
  await phone.sees(/No phone or email yet\s*Waiting to send/);
});

async function addOfflineTrip() {
  const { phone } = await openOfflinePhone(product);
  await phone.tab('Trips');
  await phone.tap('Add trip');
  await phone.type('Gross amount', '120');
  await phone.save();
  return phone;
}

test('an unsent trip shows the waiting mark on its Dashboard pickup row', async () => {
  const phone = await addOfflineTrip();
  await phone.tab('Dashboard');
  await phone.sees(/^Pickup.*Waiting to send/, 'button');
});

test('an unsent trip shows the waiting mark on its calendar bar', async () => {
  const phone = await addOfflineTrip();
  await phone.tab('Calendar');
  await phone.sees(/White Corolla.*Booked, Waiting to send$/, 'button');
});
