import { expect, test } from 'vitest';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

async function fillTrip(phone, pickup, back, gross) {
  await phone.tab('Trips');
  await phone.tap('Add trip');
  await phone.tap(/Pickup date/);
  await phone.pickDay(pickup);
  await phone.tap(/Return date/);
  await phone.pickDay(back);
  await phone.type('Gross amount', gross);
}

async function hostWithTrip() {
  const host = await server.newHost();
  const car = await host.post('/vehicles', { name: 'Wrangler' });
  const times = { pickupAt: '2027-01-04T10:00-07:00', returnAt: '2027-01-12T10:00-07:00' };
  const trip = await host.post('/trips', { vehicleId: car.id, ...times, grossAmount: '880', platformFee: '80' });
  return { host, car, trip, phone: await openPhone(host) };
}

test('acceptance 1 to 5: from an empty account to a car’s profit by month', async () => {
  const host = await server.newHost();
  const phone = await openPhone(host);
  for (const bucket of ['Earned', 'Pending', 'Booked']) await phone.seesFigure(bucket, '$0.00');

  await phone.tap('Add your first car');
  await phone.type('Name', 'Hatchback');
  await phone.type('Year', '2019');
  await phone.type('Mileage', '42000');
  await phone.save();
  await phone.tab('Fleet');
  await phone.sees(/Hatchback 2019 Active 42,000 mi/, 'button');

  await fillTrip(phone, '2027-01-30', '2027-02-03', '400');
  await phone.sees('$200.00 in January and $200.00 in February');
  await phone.save();
  await phone.tab('Finances');
  await phone.seesFigure('Fleet net', '$200.00');
  await phone.tap('Next month');
  await phone.sees('February 2027');
  await phone.seesFigure('Fleet net', '$200.00');

  await fillTrip(phone, '2027-02-01', '2027-02-02', '90');
  await phone.tap('Save');
  await phone.sees('Car already booked');
  await phone.tap('Back');
  await phone.tap('Discard');

  await phone.tab('Dashboard');
  await phone.tap(/^Add$/);
  await phone.tap('Expense');
  await phone.type('Amount', '50');
  await phone.tap('Cleaning', 'radio');
  await phone.tap('Dates');
  await phone.pickDay('2027-02-02');
  await phone.tap('Use Feb 2');
  await phone.save();
  await phone.tab('Finances');
  await phone.seesFigure('Fleet net', '$150.00');
  await phone.tap('Hatchback');
  await phone.sees('2 of 4 nights');

  await expect.poll(async () => (await host.finances()).rows.map(({ net }) => net)).toEqual(['200.00', '150.00']);
  expect(await host.list('/trips')).toMatchObject([
    { pickupAt: '2027-01-30T17:00:00.000Z', returnAt: '2027-02-03T17:00:00.000Z' },
  ]);
});

test('marking a trip paid moves it from pending to earned, and cancelling leaves only the fee', async () => {
  const { host, trip, phone } = await hostWithTrip();
  await phone.seesFigure('Pending', '$400.00');
  await phone.seesFigure('Booked', '$400.00');
  await phone.tap('Wrangler');
  await phone.tap('Mark paid');
  await phone.tap(/^Back$/);
  await phone.seesFigure('Earned', '$400.00');

  await phone.tap('Wrangler');
  await phone.tap('Cancel trip');
  await phone.type('Fee you still pay', '25');
  await phone.tap('Cancel the trip');
  await phone.sees('Restore trip');
  await phone.tap(/^Back$/);
  await phone.seesFigure('January income', '−$25.00');
  await expect.poll(() => host.get(`/trips/${trip.id}`)).toMatchObject({ state: 'cancelled', platformFee: '25.00' });
});

test('an adjustment taken from the host lowers what the trip earned', async () => {
  const { host, car, phone } = await hostWithTrip();
  await phone.tap('Wrangler');
  await phone.tap('Add adjustment');
  await phone.type('Amount', '30');
  await phone.tab('Taken from you');
  await phone.save();
  await phone.seesFigure('Earnings · 8 nights', '$770.00');
  await expect.poll(() => host.list('/adjustments')).toMatchObject([{ amount: '-30.00', vehicleId: car.id }]);
});

test('filters and search narrow the trips', async () => {
  const { phone } = await hostWithTrip();
  await phone.tab('Trips');
  await phone.choose('State', 'Cancelled');
  await phone.tap('Clear filters');
  await phone.choose('Source', 'Private');
  await phone.choose('State', 'In progress');
  await phone.tap('Search');
  await phone.type('Guest, car, reservation or note', 'WRANG');
  await phone.sees('Private trip', 'button');
  await phone.type('Guest, car, reservation or note', 'corolla');
  await phone.sees('No trips match');
});

test('a bad amount is explained beside its field, and nothing typed is lost', async () => {
  const { host, phone } = await hostWithTrip();
  await phone.tap(/^Add$/);
  await phone.tap('Expense');
  await phone.type('Note', 'Full tank');
  await phone.type('Amount', '12.345');
  await phone.tap('Save');
  await phone.sees('Use at most two decimals');
  await phone.type('Amount', '1 234,50');
  await phone.save();
  await expect
    .poll(() => host.list('/expenses'))
    .toMatchObject([{ amount: '1234.50', note: 'Full tank', startDate: '2027-01-07' }]);
});

test('a second tap corrects a date, a span is asked for, and closing keeps neither', async () => {
  const { phone } = await hostWithTrip();
  await phone.tap(/^Add$/);
  await phone.tap('Expense');
  await phone.tap('Dates');
  for (const day of [4, 5]) await phone.tap(`January ${day},`, 'radio');
  await phone.sees(/^Use Jan 5$/, 'button');
  await phone.tap('Close');
  await phone.tap('Dates: Today');
  await phone.tab('Several days');
  for (const day of [4, 9]) await phone.tap(`January ${day},`, 'radio');
  await phone.tap('Use');
  await phone.sees(/^Dates: Jan\s4 – Jan\s9$/, 'button');
});

test('a figure shows its thousands, and can still be corrected key by key', async () => {
  const host = await server.newHost();
  await host.post('/vehicles', { name: 'Wrangler', year: 2020, mileage: 29_093, purchasePrice: '28000' });
  const phone = await openPhone(host);
  await phone.tab('Fleet');
  await phone.tap('Wrangler');
  await phone.tap('Edit');
  const [year, mileage] = ['Year', 'Mileage'].map((label) => phone.find(label, 'textbox'));
  expect([await year.inputValue(), await mileage.inputValue()]).toEqual(['2020', '29,093']);

  const price = phone.find('Purchase price', 'textbox');
  for (const key of ['End', 'Backspace', 'Backspace', 'Backspace', 'Backspace']) await price.press(key);
  await price.blur();
  await expect.poll(() => price.inputValue()).toBe('$2,800.00');
});

test('on a narrow phone, a car’s chosen tab scrolls into sight', async () => {
  const host = await server.newHost();
  await host.post('/vehicles', { name: 'Wrangler', registrationDue: '2027-01-27' });
  const phone = await openPhone(host, { viewport: { width: 320, height: 640 } });
  await phone.tap('Registration due');
  const rightEdge = () => phone.find('Reminders', 'tab').evaluate((tab) => tab.getBoundingClientRect().right);
  await expect.poll(rightEdge).toBeLessThan(306);
});

test('deleting a car with history offers to archive it, and says what goes with it', async () => {
  const { host, phone } = await hostWithTrip();
  for (const choice of [/^Archive$/, 'Delete with 1 record']) {
    await phone.tab('Fleet');
    await phone.tap('Wrangler');
    await phone.tap('Edit');
    await phone.tap('Delete car');
    await phone.sees('This also deletes 1 trip');
    await phone.tap(choice);
  }
  await phone.sees('No cars yet');
  await expect.poll(() => host.list('/trips')).toEqual([]);
});
