import { toDecimal } from '@fleet/core/money/cents';
import { expect, onTestFinished, test } from 'vitest';
import { sendMail } from '../../../dev/send-mail';
import { expectedMails, hostWithMail, rewrittenMail, sampleMail } from '../../../test/sample-mail';
import { testServer } from '../../../test/server';
import { connect } from '../db/connect';
import { inAccount } from '../db/scope';
import { startMailListener } from './listener';
import { rereadMail } from './reread';

const server = testServer();
const refusal = (responseCode) => ({ responseCode });

test('each sample leaves its trip as expected, and none needs review', async () => {
  const host = await hostWithMail(server);
  for (const [at, { externalRef, tripAfter }] of expectedMails.entries()) {
    await host.mail(at + 1);
    const { pickupLocal, returnLocal, grossAmount: net, cancelledAt } = (await host.trip(externalRef)) ?? {};
    expect(net && { pickupLocal, returnLocal, net, cancelled: Boolean(cancelledAt) }).toEqual(tripAfter ?? undefined);
  }
  expect((await host.finances()).total.income).toBe(toDecimal(410_22 + 218_02));
  expect((await host.trip('90022671')).vehicleId).toBeNull();
  expect(await host.list('/review')).toEqual([]);
  expect(await host.list('/payouts')).toMatchObject([{ date: '2027-01-05', amount: '712.07' }]);
  expect((await host.list('/guests')).map(({ name }) => name).sort()).toEqual([
    'Greta Jorvik',
    'Imani',
    'Magnus',
    'Priya',
  ]);
  const titles = (await host.list('/notifications')).map(({ title }) => title);
  const count = (wanted) => titles.filter((title) => title === wanted).length;
  expect(['New booking', 'Trip changed', 'Trip cancelled', 'Payout on its way'].map(count)).toEqual([4, 4, 2, 1]);
});

test('only a current forwarding address takes mail, and only for its own account', async () => {
  const [host, other] = [await hostWithMail(server, { cars: [] }), await server.newHost()];
  const { forwardingAddress } = await host.post('/account/forwarding-address');
  for (const address of [host.forwardingAddress, 'someone@example.com'])
    await expect(sendMail(server.smtpPort, address, sampleMail(1))).rejects.toMatchObject(refusal(550));
  await sendMail(server.smtpPort, forwardingAddress.toUpperCase(), sampleMail(1));
  expect([await host.list('/trips'), await other.list('/trips')]).toMatchObject([[{ externalRef: '90021546' }], []]);
});

test('with the database down, the sender is asked to try again', async () => {
  const host = await server.newHost();
  const reported = [];
  const database = await connect(server.services.settings.DATABASE_URL, server.services.log);
  const listener = await startMailListener({
    ...server.services,
    database,
    reportError: (error) => reported.push(error),
  });
  onTestFinished(listener.stop);
  await database.close();
  await expect(sendMail(listener.port, host.forwardingAddress, sampleMail(1))).rejects.toMatchObject(refusal(451));
  expect(reported).toHaveLength(1);
});

const layers = (count, wrap, core) => Array.from({ length: count }).reduce((inner, _, at) => wrap(inner, at), core);

test.each([
  [
    'broken MIME',
    'From: noreply@mail.turo.com\r\nContent-Type: multipart/mixed; boundary="a"\r\n\r\n--b\r\n\0\xff',
    /damaged/,
  ],
  [
    'too many attached mails',
    `Content-Type: multipart/mixed; boundary=a\r\n\r\n${'--a\r\nContent-Type: message/rfc822\r\n\r\nHi\r\n'.repeat(201)}--a--`,
    /Forward fewer/,
  ],
  ['an empty mail', '\r\n', /empty/],
  [
    'mails nested deeply',
    layers(50, (inner) => `Content-Type: message/rfc822\r\n\r\n${inner}`, sampleMail(1)),
    /layers deep/,
  ],
  [
    'parts nested deeply',
    layers(
      1200,
      (inner, at) => `Content-Type: multipart/mixed; boundary=b${at}x\r\n\r\n--b${at}x\r\n${inner}\r\n--b${at}x--`,
      '\r\nHi',
    ),
    /too many parts/,
  ],
  ['HTML nested deeply', `Content-Type: text/html\r\n\r\nHi${'<div>\r\n'.repeat(20_000)}`, /too long/],
])('%s ends in Needs review, once', async (_, raw, reason) => {
  const host = await hostWithMail(server, { cars: [] });
  await host.mail(raw);
  await host.mail(raw);
  expect(await host.list('/review')).toMatchObject([{ reason: expect.stringMatching(reason) }]);
});

test('a guest is found by phone, never by name, and the host’s unlinking holds', async () => {
  const host = await hostWithMail(server, { cars: [] });
  const known = await host.post('/guests', { name: 'Mrs Rao', phone: '+1 602-555-0111' });
  const namesake = await host.post('/guests', { name: 'Imani' });
  for (const number of [1, 3]) await host.mail(number);
  const priya = await host.trip('90021546');
  expect(priya.guestId).toBe(known.id);
  expect([null, namesake.id]).not.toContain((await host.trip('90022671')).guestId);
  await host.patch(`/trips/${priya.id}`, { guestId: null });
  await host.mail(5);
  expect(await host.trip('90021546')).toMatchObject({ guestId: null, grossAmount: '318.15' });
});

test('reading stored mail again applies what can now be read, to the trip that the host made of it', async () => {
  const host = await hostWithMail(server, { currency: 'EUR', cars: [{ name: 'Red' }] });
  await host.mail(1);
  await host.mail(rewrittenMail(16, String, { from: 'friend@example.com' }));
  const [car] = await host.list('/vehicles');
  const typed = { vehicleId: car.id, pickupAt: '2027-01-29T17:00Z', returnAt: '2027-02-02T17:00Z', grossAmount: '240' };
  const { id: tripId } = await host.post('/trips', typed);
  for (const { id, read } of await host.list('/review'))
    await host.patch(`/review/${id}`, read.externalRef ? { tripId } : { dismissed: true });

  await inAccount(server.services.database, host.id, ({ tx }) =>
    tx.updateTable('accounts').set({ currency: 'USD' }).execute(),
  );
  expect(await rereadMail(server.services, host.email)).toEqual({ read: 2, waiting: 0 });
  expect(await host.list('/trips')).toMatchObject([
    { id: tripId, vehicleId: car.id, source: 'platform', grossAmount: '261.72' },
  ]);
});

test('a trip that the host makes of a mail takes over what the ledger paid for it', async () => {
  const host = await hostWithMail(server, { currency: 'EUR', cars: [{ name: 'Red' }] });
  await host.mail(1);
  const [[car], [item]] = await Promise.all(['/vehicles', '/review'].map(host.list));
  const ledger = `Type,Reservation URL,Vehicle,Vehicle ID,Date,Earnings,Payment,Failed payment
Priya’s trip,https://turo.com//reservation/${item.read.externalRef},Red,,2027-01-06,€240.00,,
`;
  await host.upload('ledger.csv', ledger);
  expect((await host.finances()).total.income).toBe('240.00');

  const typed = { vehicleId: car.id, pickupAt: '2027-01-02T17:00Z', returnAt: '2027-01-05T17:00Z', grossAmount: '240' };
  await host.patch(`/review/${item.id}`, { tripId: (await host.post('/trips', typed)).id });
  expect((await host.finances()).total.income).toBe('240.00');
  expect(await host.list('/adjustments')).toEqual([]);
});

test('the first of two twins that the host adds takes only the trips that name its listing', async () => {
  const host = await hostWithMail(server, { cars: [] });
  const exported = `Reservation ID,Vehicle name,Vehicle id,Trip start,Trip end,Trip status,Total earnings
1,Toyota Corolla 2022,7,2026-11-01,2026-11-03,Completed,100
2,Toyota Corolla 2022,8,2026-11-01,2026-11-03,Completed,100
`;
  await host.upload('trips.csv', exported, '&cars=7:unassigned+8:unassigned');
  await host.mail(3);
  const assigned = async () => (await host.list('/trips')).filter(({ vehicleId }) => vehicleId);
  const { id } = await host.post('/vehicles', { make: 'Toyota', model: 'Corolla', year: 2022 });
  expect(await assigned()).toEqual([]);
  await host.patch(`/vehicles/${id}`, { platformVehicleRef: '8' });
  expect(await assigned()).toMatchObject([{ externalRef: '2', vehicleId: id }]);
});
