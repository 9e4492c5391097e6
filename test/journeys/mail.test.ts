import { expect, test } from 'vitest';
import { inventPayoutMail, inventTripMail } from '../../dev/invented/mail';
import { hostWithMail, rewrittenMail } from '../sample-mail';
import { sample } from '../server';
import { testProduct } from './phone';

const { server, openPhone } = testProduct({ IMPORT_TOKEN: 'internal' });
const LEDGER = 'earnings_export_20270107.csv';
const CAR = 'Mazda CX-5 2023';

const post = (host, kind, payload) =>
  server.request(
    'POST',
    '/imports',
    { accountId: host.id, kind, externalRef: '58213', payload },
    { Authorization: 'Bearer internal' },
  );
const mailed = {
  reservation: '58213',
  guest: 'Avery',
  car: CAR,
  pickup: '2027-01-02T10:00',
  back: '2027-01-05T10:00',
  earnings: '$340.00',
};
const posted = {
  vehicleRef: CAR,
  guestName: 'Avery',
  pickupAt: '2027-01-02T17:00Z',
  returnAt: '2027-01-05T17:00Z',
  gross: 400,
  fee: 60,
};
/** Lets the open app's next poll come, with no gesture from the host. */
const aMomentPasses = ({ page }) => page.clock.fastForward(15_000);

test.each([
  ['POST /imports', (host) => post(host, 'booking_new', posted), (host) => post(host, 'payout', { amount: 340 })],
  [
    'SMTP',
    (host) => host.mail(inventTripMail('booked', mailed, '2026-12-20T10:00Z')),
    (host) => host.mail(inventPayoutMail(340_00, server.now())),
  ],
])(
  'by %s, a booking delivered twice is one trip, and its payout moves it from pending to earned',
  async (_, book, pay) => {
    const host = await hostWithMail(server, { cars: [{ name: CAR }] });
    await book(host);
    await book(host);
    const phone = await openPhone(host);
    await phone.seesFigure('Pending', '$340.00');
    await pay(host);
    await aMomentPasses(phone);
    await phone.seesFigure('Earned', '$340.00');
    await phone.seesFigure('Pending', '$0.00');

    await phone.tab('Trips');
    await phone.sees(/Avery/, 'button');
    expect(await phone.page.getByRole('button', { name: /Avery/ }).count()).toBe(1);
    await phone.tab('More');
    await phone.tap('Payouts');
    await phone.tap(/Adds up/);
    await phone.tap('Avery');
    await phone.tap('Mark unpaid');
    await phone.tap('Back');
    await phone.seesFigure('Difference', '$340.00');
  },
);

test('the host sees Gmail’s link and the last mail, and can replace the address', async () => {
  const host = await hostWithMail(server, { cars: [] });
  await host.mail(17);
  const phone = await openPhone(host, { permissions: ['clipboard-read', 'clipboard-write'] });
  await phone.tab('More');
  await phone.tap('Connect your bookings');
  await phone.sees('Gmail’s link is here', 'button');
  await phone.sees(/^Today, 12:\d\d/);
  await phone.tap('Copy address');
  await phone.sees('Copied');
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(host.forwardingAddress);

  await phone.tap('Replace address');
  await phone.tap('Replace it');
  await phone.sees('No mail yet');
  await phone.sees((await host.get('/account')).forwardingAddress);
  await phone.seesNo(host.forwardingAddress);
});

test('a booking for one of two twins offers the free one first, and shows its changes', async () => {
  const twins = ['Grey', 'White'].map((name) => ({ name, make: 'Toyota', model: 'Corolla', year: 2022 }));
  const host = await hostWithMail(server, { cars: twins });
  const grey = (await host.list('/vehicles')).find(({ name }) => name === 'Grey');
  await host.post('/trips', {
    vehicleId: grey.id,
    pickupAt: '2027-01-08T17:00Z',
    returnAt: '2027-01-09T17:00Z',
    grossAmount: '50',
  });
  for (const number of [3, 13]) await host.mail(number);
  const phone = await openPhone(host);
  await phone.tap('1 booking needs a car');
  await phone.sees('$130.81');
  await phone.sees('Mail of Jan 4');
  await phone.page
    .getByRole('button', { name: /(Free|Booked then)$/ })
    .first()
    .click();
  await phone.seesFigure('Car', 'White');
});

test('unreadable mail can become a trip, with what was read filled in, or be dismissed', async () => {
  const host = await hostWithMail(server);
  await host.mail(rewrittenMail(1, (text) => text.replaceAll('$', 'CA$')));
  await host.mail(rewrittenMail(16, () => '<b>Hello</b>', { subject: 'Lunch?', from: 'friend@example.com' }));
  const phone = await openPhone(host);
  await phone.tab('More');
  await phone.tap('Needs review');
  await phone.tap('Lunch?');
  await phone.sees('<b>Hello</b>');
  await phone.tap('Dismiss');

  await phone.tap(/not in USD/);
  await phone.tap('Make a trip');
  await phone.type('You earn', '190');
  await phone.save();
  await phone.sees('You made a trip of this mail.');
  await phone.tap('Back');
  await phone.sees('Nothing to review');
  await expect.poll(() => host.list('/review')).toEqual([]);
  expect(await host.trip('90021546')).toMatchObject({
    pickupLocal: '2027-01-29T10:00',
    grossAmount: '190.00',
    guestName: 'Priya',
  });
});

test('a mail with no times starts a trip that can be saved, and takes a guest', async () => {
  const host = await hostWithMail(server, { cars: [{ name: CAR }] });
  await host.mail(rewrittenMail(16, () => 'From the 3rd?', { subject: 'Your car', from: 'rosa@example.com' }));
  const phone = await openPhone(host);
  await phone.tab('More');
  for (const button of ['Needs review', 'Your car', 'Make a trip', 'Guest:']) await phone.tap(button);
  await phone.type('Search', 'Rosa');
  await phone.tap('Add “Rosa”');
  await phone.seesFigure('Guest', 'Rosa');
  await phone.sees('Not all times could be read');
  await phone.tap(/Pickup date/);
  await phone.pickDay('2027-02-03');
  await phone.type('You earn', '240');
  await phone.save();
  await expect
    .poll(() => host.list('/trips'))
    .toMatchObject([{ returnLocal: '2027-02-06T10:00', guestId: expect.any(String) }]);
});

test('the ledger settles the trips that were long unpaid', async () => {
  const host = await server.newHost();
  await host.upload('trip_earnings_export_20270107.csv', undefined, '&paidBefore=2026-12-25');
  const phone = await openPhone(host);
  await phone.tab('More');
  await phone.tap('Payouts');
  await phone.seesFigure('Unpaid after a week', '$272.56');
  await phone.tap('Import the ledger');
  await phone.pickFile('Choose file', LEDGER, sample(`turo/${LEDGER}`));
  await phone.seesFigure('Earnings in the ledger', '$5,198.40');
  await phone.tap('Import 49 rows');
  await phone.tap('See payouts');
  await phone.seesFigure('Latest payout', '$712.07');
  await phone.tap(/\$712\.07/);
  await phone.sees(/^Lucian.*\$8\.50/, 'button');
});
