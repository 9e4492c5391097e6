import { expect, test } from 'vitest';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

async function hostWithCar(fields) {
  const host = await server.newHost();
  const car = await host.post('/vehicles', { name: 'Corolla', plate: 'KDW 4821', mileage: 42_000, ...fields });
  return { host, car };
}

async function openCar(host) {
  const phone = await openPhone(host);
  await phone.tab('Fleet');
  await phone.tap('Corolla');
  return phone;
}

test('acceptance 6 and 7: the oil reminder becomes due, and logging the change resets it', async () => {
  const { host } = await hostWithCar({ lastOilChangeMileage: 40_000, oilInterval: 8000 });
  const phone = await openCar(host);
  await phone.tap('Update mileage');
  await phone.type('Mileage', '47300');
  await phone.save();
  await phone.sees(/Oil change at 48,000 mi Due · 700 mi left/, 'button');
  await phone.tap(/^Back$/);
  await phone.tap(/Corolla.*Oil due/);

  await phone.tab('Reminders');
  await phone.tap('Log it');
  await phone.type('Cost', '60');
  await phone.save();
  await phone.sees(/Oil change at 55,300 mi Upcoming/, 'button');
  await phone.sees(/^Oil change at 48,000 miDone$/);
  await phone.tab('Maintenance');
  await phone.sees(/Oil change Jan 7 · 47,300 mi \$60.00/, 'button');
  await phone.tab('Expenses');
  await phone.sees(/Maintenance.*\$60.00/, 'button');
  await expect.poll(() => host.list('/expenses')).toMatchObject([{ amount: '60.00' }]);
  await phone.tap(/^Back$/);
  await phone.seesNo('Oil due');
});

test('a lower mileage is taken only after asking, and the car form checks plates and dates', async () => {
  const { host, car } = await hostWithCar({ purchaseDate: '2027-01-05' });
  await host.post('/vehicles', { name: 'Sienna', plate: 'FAM 2047' });
  const phone = await openCar(host);
  await phone.tap('Mileage:');
  await phone.tap('Update mileage');
  await phone.type('Mileage', '41000');
  await phone.tap('Save');
  await phone.tap('Cancel');
  await phone.tap('Save');
  await phone.tap('Correct it');
  await phone.sees('Entered by you');
  await phone.tap(/^Back$/);

  await phone.tap('Edit');
  await phone.type('Plate', 'fam-2047');
  await phone.sees('Sienna has this plate too');
  await phone.type('Toll tag', 'T-118');
  await phone.type('Purchase price', '18,500');
  await phone.tap('Sale date');
  await phone.tap('January 4, 2027', 'radio');
  await phone.tap('Save');
  await phone.sees('The sale cannot come before the purchase');
  await phone.tap('Sale date');
  await phone.tap('No date');
  await phone.type('Mileage', '40000');
  await phone.tap('Save');
  await phone.tap('Correct it');
  await expect
    .poll(() => host.get(`/vehicles/${car.id}`))
    .toMatchObject({ mileage: 40_000, tollTag: 'T-118', purchasePrice: '18500.00', saleDate: null });
});

test('a host’s own reminder warns that it will likely fall due during a booked trip', async () => {
  const { host, car } = await hostWithCar();
  const vehicleId = car.id;
  const { id: guestId } = await host.post('/guests', { name: 'Noor' });
  for (const [from, to] of [
    ['2026-12-20', '2026-12-30'],
    ['2027-01-11', '2027-01-25'],
  ])
    await host.post('/trips', {
      vehicleId,
      guestId,
      pickupAt: `${from}T17:00Z`,
      returnAt: `${to}T17:00Z`,
      grossAmount: '500',
    });
  await host.post('/maintenance', { vehicleId, type: 'brakes', date: '2026-12-18' });
  await host.patch(`/vehicles/${vehicleId}`, { mileage: 43_000 });

  const phone = await openCar(host);
  await phone.tab('Reminders');
  await phone.tap('Add your own reminder');
  await phone.type('Title', 'Tyres');
  await phone.type('Distance between', '1000');
  await phone.save();
  await phone.sees('Likely during Noor’s trip, Jan 11 – Jan 25');
  await phone.tap(/^Back$/);
  await phone.tap(/Corolla.*Tyres due mid-trip/);
  await phone.tap('Log it');
  await phone.type('Mileage', '43500');
  await phone.save();
  await phone.sees('Tyres at 44,500 mi');
});

test('the Dashboard shows the next five, overdue first, each with its action', async () => {
  const { host, car } = await hostWithCar({ registrationDue: '2027-01-02' });
  for (const day of [10, 11, 12, 13, 14]) await host.post('/tasks', { title: `Job ${day}`, dueDate: `2027-01-${day}` });
  const phone = await openPhone(host);
  const titles = () =>
    phone.page
      .getByRole('button')
      .getByText(/^(Job \d+|Registration overdue)$/)
      .allTextContents();
  await expect.poll(titles).toEqual(['Registration overdue', 'Job 10', 'Job 11', 'Job 12', 'Job 13']);
  await phone.tap('Renewed');
  await phone.save();
  await phone.sees('Job 14');
  await expect.poll(() => host.get(`/vehicles/${car.id}`)).toMatchObject({ registrationDue: '2028-01-02' });

  await phone.tap(/^Add$/);
  await phone.tap('Task');
  await phone.page.getByRole('textbox').first().fill('Order mats');
  await phone.save();
  await phone.tap('See all');
  await phone.sees('Order mats');
});

const pushes = (phone, which) =>
  phone.page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? '[]'), `push-${which}`);

test('once allowed, dates are scheduled, news is pushed, and a tap opens its record', async () => {
  const { host, car } = await hostWithCar({ lastOilChangeMileage: 40_000, registrationDue: '2027-06-30' });
  const phone = await openPhone(host);
  await phone.tab('More');
  await phone.tap('Settings');
  await Promise.all([phone.page.waitForResponse(/\/notifications/), phone.tap('Allow notifications')]);
  expect(await pushes(phone, 'scheduled')).toMatchObject([
    { title: 'Registration due', at: '2027-05-31T16:00:00.000Z' },
    { title: 'Registration overdue', at: '2027-07-01T16:00:00.000Z' },
  ]);

  await host.patch(`/vehicles/${car.id}`, { mileage: 44_500 });
  await phone.page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await expect.poll(() => pushes(phone, 'shown')).toMatchObject([{ body: 'Corolla: due at 45,000 mi' }]);
  await phone.tap('Push on this phone', 'switch');
  await expect.poll(() => pushes(phone, 'scheduled')).toEqual([]);

  const [push] = await pushes(phone, 'shown');
  await phone.tap('Distance unit');
  await phone.page.evaluate((detail) => window.dispatchEvent(new CustomEvent('push-tap', { detail })), push);
  await phone.sees('Add your own reminder');
  await phone.seesNo('Distance unit', 'dialog');
  await phone.sees(/Oil change at 45,000 mi Due/, 'button');
});

test('with permission denied, Settings still decide what the Dashboard and Fleet show', async () => {
  const { host } = await hostWithCar({ registrationDue: '2027-03-01' });
  const phone = await openPhone(host);
  await phone.page.evaluate(() => localStorage.setItem('push-permission', 'denied'));
  await phone.tab('More');
  await phone.tap('Settings');
  await phone.tap('Allow notifications');
  await phone.sees('Your phone blocks notifications');

  await phone.tap('Registration:');
  await phone.type('Lead time', '91');
  await phone.tap('Save');
  await phone.sees('Enter 7 to 90 days');
  await phone.type('Lead time', '60');
  await phone.save();
  await phone.choose('Distance unit', 'Kilometres');
  await phone.tap('Time zone');
  await phone.type('Search', 'new york');
  await phone.tap('New York', 'radio');
  await phone.goHome();
  await phone.sees('Registration due');
  await phone.tab('Fleet');
  await phone.sees(/42,000 km.*Registration due/, 'button');
  expect(await pushes(phone, 'scheduled')).toEqual([]);
  await expect
    .poll(() => host.get('/account'))
    .toMatchObject({ registrationLeadDays: 60, distanceUnit: 'km', timezone: 'America/New_York' });
});

test('a mileage that is not sent yet already brings the badge', async () => {
  const { host } = await hostWithCar({ lastOilChangeMileage: 40_000 });
  const phone = await openPhone(host);
  await phone.page.context().setOffline(true);
  await phone.tab('Fleet');
  await phone.tap('Corolla');
  await phone.tap('Update mileage');
  await phone.type('Mileage', '44500');
  await phone.save();
  await phone.tap('Back');
  await phone.sees(/44,500 mi.*Oil due/, 'button');
  await phone.sees('Waiting to send');
});

test('back-dated work takes the nearest reading, and a tenfold mileage is asked about', async () => {
  const { host, car } = await hostWithCar();
  await host.post('/maintenance', { vehicleId: car.id, type: 'tyres', date: '2026-11-18', mileage: 40_500 });
  const phone = await openCar(host);
  await phone.tap('Update mileage');
  await phone.type('Mileage', '421000');
  await phone.tap('Save');
  await phone.sees('That would be 379,000 mi more.');
  await phone.tap('Change it');
  await phone.tap('Close');

  await phone.tab('Maintenance');
  await phone.tap('Log maintenance');
  await phone.tap('Date');
  await phone.pickDay('2026-11-20');
  await phone.sees('That mileage is the nearest reading, from Nov 18');
  await phone.save();
  await phone.sees(/Oil change Nov 20.* · 40,500 mi/, 'button');

  await phone.tap('Log maintenance');
  await phone.type('Mileage', '410000');
  await phone.tap('Date');
  await phone.pickDay('2026-12-01');
  await phone.tap('Save');
  await phone.sees('Is 410,000 mi right?');
});

test('moving a maintenance record to a car with a far lower mileage is asked about', async () => {
  const { host, car } = await hostWithCar();
  await host.post('/maintenance', { vehicleId: car.id, type: 'brakes', date: '2027-01-05', mileage: 42_000 });
  await host.post('/vehicles', { name: 'Sienna', mileage: 300 });
  const phone = await openCar(host);
  await phone.tab('Maintenance');
  await phone.tap(/Brakes Jan 5/);
  await phone.choose(/^Car/, 'Sienna');
  await phone.tap('Save');
  await phone.sees('Sienna is at 300 mi. That would be 41,700 mi more.');
});
