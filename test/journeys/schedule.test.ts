import { expect, test } from 'vitest';
import { seededRandom } from '../../dev/invented/random';
import { inventTripExport } from '../../dev/invented/trips';
import { someBooks } from '../books';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

async function hostWithTwoCars() {
  const host = await server.newHost();
  const [sienna, wrangler] = [
    await host.post('/vehicles', { name: 'Sienna' }),
    await host.post('/vehicles', { name: 'Wrangler' }),
  ];
  const guest = await host.post('/guests', { name: 'Jonah D.', phone: '(602) 555-0142' });
  const times = { pickupAt: '2027-01-05T10:00-07:00', returnAt: '2027-01-15T10:00-07:00' };
  const trip = await host.post('/trips', { vehicleId: wrangler.id, guestId: guest.id, ...times, grossAmount: '880' });
  return { host, sienna, trip, phone: await openPhone(host) };
}

/** Presses where a car's row meets a date's column, for as long as `holding` takes. */
async function tapDay(phone, car, date, holding) {
  const row = await phone.find(new RegExp(`^${car}$`), 'button').boundingBox();
  const column = await phone.find(new RegExp(`^${date}$`)).boundingBox();
  await phone.page.mouse.move(column.x + column.width / 2, row.y + row.height / 2);
  await phone.page.mouse.down();
  await holding?.();
  await phone.page.mouse.up();
}

test('the calendar opens a trip from its span, books a free day, and finds its way back from another year', async () => {
  const { host, sienna, phone } = await hostWithTwoCars();
  await phone.tab('Trips');
  await phone.tab('Calendar');
  await tapDay(phone, 'Sienna', 9);
  await phone.seesFigure('Car', 'Sienna');
  await phone.type('Gross amount', '300');
  await phone.save();
  await phone.sees(/Private trip, Sienna, Jan 9 10:00\sAM to Jan 12 10:00\sAM, Booked/, 'button');
  await expect
    .poll(() => host.list('/trips'))
    .toContainEqual(expect.objectContaining({ vehicleId: sienna.id, pickupLocal: '2027-01-09T10:00' }));

  await phone.tap(/choose another month/);
  await phone.pickMonth('2025-06');
  await phone.sees('Jun 2025', 'button');
  await phone.seesNo('Jonah D.', 'button');
  await phone.tap('Today');
  await phone.tap('Jonah D.');
  await phone.sees('Jonah D.', 'heading');
});

test('with 200 cars the calendar draws only those in sight, and keeps names and dates pinned', async () => {
  const fleet = someBooks();
  for (let number = 1; number < 200; number++) fleet.create('vehicles', { name: `Van ${number}` });
  const phone = await openPhone(await server.hostWithBooks(fleet.books));
  await phone.tab('Trips');
  await phone.tab('Calendar');
  await phone.page.mouse.move(250, 400);
  await phone.page.mouse.wheel(0, 20_000);
  await phone.sees('Van 199', 'button');
  await phone.page.mouse.wheel(400 * 34, 0);
  await phone.sees('Feb 2028', 'button');
  expect(await phone.page.getByRole('button', { name: /^Van/ }).count()).toBeLessThan(20);

  await tapDay(phone, 'Van 199', 12);
  await phone.seesFigure('Car', 'Van 199');
  await phone.sees('Sat, Feb 12, 2028', 'button');
  await phone.tap(/^Back$/);
  await tapDay(phone, 'Van 198', 13);
  await phone.sees('Sun, Feb 13, 2028', 'button');

  await phone.tap(/^Back$/);
  await phone.type('Search cars', 'lorry');
  await phone.sees('No cars match');
  await phone.type('Search cars', 'corolla');
  await tapDay(phone, 'Corolla', 12);
  await phone.sees('Sat, Feb 12, 2028', 'button');
});

test('the return follows the pickup until the host has chosen it', async () => {
  const { phone } = await hostWithTwoCars();
  async function move(end, day) {
    await phone.tap(new RegExp(`${end} date`));
    await phone.pickDay(day);
  }
  await phone.tab('Trips');
  await phone.tap('Add trip');
  await move('Pickup', '2026-12-20');
  await phone.sees('Wed, Dec 23, 2026 (Return date)', 'button');
  await move('Return', '2026-12-27');
  await move('Pickup', '2026-12-18');
  await phone.sees('Fri, Dec 18, 2026 (Pickup date)', 'button');
  await phone.sees('Sun, Dec 27, 2026 (Return date)', 'button');
});

test('a trip warns of days that were blocked after it was booked', async () => {
  const { host, trip, phone } = await hostWithTwoCars();
  await host.post('/blocks', { vehicleId: trip.vehicleId, startDate: '2027-01-12', endDate: '2027-01-12' });
  await phone.page.reload();
  await phone.tab('Trips');
  await phone.tapFirst(/Jonah/);
  await phone.sees('In the shop Jan 12', 'button');
});

test('changing a trip’s return keeps a pickup that was changed meanwhile', async () => {
  const { host, trip, phone } = await hostWithTwoCars();
  await phone.tab('Trips');
  await phone.tapFirst(/Jonah/);
  await phone.tap('Edit');
  await phone.tap(/Return date/);
  await phone.pickDay('2027-01-18');
  await host.patch(`/trips/${trip.id}`, { pickupAt: '2027-01-05T15:00-07:00' });
  await phone.save();
  await expect
    .poll(() => host.get(`/trips/${trip.id}`))
    .toMatchObject({ pickupLocal: '2027-01-05T15:00', returnLocal: '2027-01-18T10:00' });
});

test('blocked days take a car off the free list and stop a private trip', async () => {
  const { host, phone } = await hostWithTwoCars();
  await phone.tab('Trips');
  await phone.tab('Calendar');
  await phone.tap('Free cars');
  await phone.sees('1 car is free');
  await phone.sees('Wrangler Jonah D. has it Jan 5 – Jan 15', 'button');
  await phone.tap(/^Back$/);

  await tapDay(phone, 'Sienna', 10, () => phone.sees('Block days', 'heading'));
  await phone.tap('Own use', 'radio');
  await phone.save();
  await phone.sees('Own use, Sienna, Jan 10', 'button');
  await phone.tap('Free cars');
  await phone.sees('No car is free');
  await phone.tap(/Pickup date/);
  await phone.pickDay('2027-01-11');
  await phone.tap('Sienna Book');
  await phone.tap(/Pickup date/);
  await phone.pickDay('2027-01-10');
  await phone.type('Gross amount', '300');
  await phone.tap('Save');
  await phone.sees('Car is blocked on those days: own use');
  await expect.poll(() => host.list('/blocks')).toMatchObject([{ startDate: '2027-01-10', reason: 'own_use' }]);
  expect(await host.list('/trips')).toHaveLength(1);
});

test('the trip form names who has the car before saving, and shows what a high fee leaves', async () => {
  const { phone } = await hostWithTwoCars();
  await phone.tab('Trips');
  await phone.tap('Add trip');
  await phone.choose('Car:', 'Wrangler Busy: Jonah D.');
  await phone.sees('Jonah D. has it Jan 5 – Jan 15', 'button');
  await phone.type('Gross amount', '100');
  await phone.type('Fee', '130');
  await phone.sees('−$30.00');
  await phone.tap('Save');
  await phone.sees('Car already booked');
  await phone.tap(/Pickup date/);
  await phone.pickDay('2027-01-15');
  await phone.seesNo('Jonah D. has it', 'button');
  await phone.tap(/Pickup time/);
  await phone.tap(/^8\sAM/, 'radio');
  await phone.tap('Use');
  await phone.sees(/Jan 15, until 10:00\sAM/, 'button');
  await phone.choose('Car:', 'Sienna');
  await phone.seesNo('Jonah D. has it', 'button');
});

test('a Turo trip is filtered and edited under the names that its row shows', async () => {
  const host = await server.newHost();
  await host.upload(
    'trips.csv',
    inventTripExport(
      [{ model: 'Mazda CX-5 2023', plate: 'MZD3310', listingId: 1, nightly: 5800, idleDays: 3, mileage: 9000 }],
      { from: '2026-12-01', to: '2026-12-20' },
      '2027-01-07',
      seededRandom(1),
    ),
  );
  const [{ guestName }] = await host.list('/trips');
  const phone = await openPhone(host);
  await phone.tab('Trips');
  await phone.choose('Source', 'Private');
  await phone.sees('No trips match');
  await phone.choose('Private', 'Turo');
  await phone.tap(guestName);
  await phone.tap('Edit');
  await phone.seesFigure('Guest', guestName);
});

test('a task is added, found, ticked off and deleted', async () => {
  const { host, sienna, phone } = await hostWithTwoCars();
  await phone.tab('More');
  await phone.tap('Tasks');
  await phone.tap('Add a task');
  await phone.type('Task', 'Order floor mats');
  await phone.choose('Car:', 'Sienna');
  await phone.tap('Due');
  await phone.pickDay('2027-01-06');
  await phone.save();
  await phone.sees('Overdue', 'heading');
  await phone.type('Search tasks', 'wrangler');
  await phone.sees('No tasks match');
  await phone.type('Search tasks', 'sienna');
  await phone.tap('Order floor mats', 'checkbox');
  await phone.sees('Done', 'heading');
  await expect
    .poll(() => host.list('/tasks'))
    .toMatchObject([{ vehicleId: sienna.id, dueDate: '2027-01-06', done: true }]);

  await phone.tap('Order floor mats');
  await phone.tap('Delete task');
  await phone.tap(/^Delete$/);
  await expect.poll(() => host.list('/tasks')).toEqual([]);
});

test('a guest is found by number, edited and called, and their trip outlives them', async () => {
  const { host, phone } = await hostWithTwoCars();
  const opened = [];
  await phone.page.exposeFunction('open', (url) => opened.push(url));
  await phone.tab('More');
  await phone.tap('Guests');
  await phone.tap('Add guest');
  await phone.type('Name', 'Renée');
  await phone.save();
  await phone.type('Search guests', '5550142');
  await phone.seesNo('Renée', 'button');
  await phone.tap('Jonah D.');
  await phone.seesFigure('Brought in', '$880.00');
  await phone.sees('1 trip', 'heading');
  await phone.tap('Edit');
  await phone.type('Email', 'jonah@example.com');
  await phone.save();
  for (const way of ['Call', 'Text', 'Email']) await phone.tap(way);
  await expect.poll(() => opened).toEqual(['tel:6025550142', 'sms:6025550142', 'mailto:jonah@example.com']);

  await phone.tap('Delete guest');
  await phone.tap(/^Delete$/);
  await expect.poll(() => host.list('/guests')).toMatchObject([{ name: 'Renée' }]);
  expect(await host.list('/trips')).toMatchObject([{ guestId: null }]);
});
