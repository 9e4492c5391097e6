import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { inventTripMail } from '../../../../dev/invented/mail';
import { hostWithMail } from '../../../../test/sample-mail';
import { sample, testServer } from '../../../../test/server';

const server = testServer();
const LEDGER = 'earnings_export_20270107.csv';
const [header, ...rows] = Papa.parse(String(sample(`turo/${LEDGER}`)), { skipEmptyLines: true }).data;

const corolla = { listingId: '101', name: 'Toyota Corolla 2022', plate: 'ZZA1' };
const twin = { ...corolla, listingId: '102', plate: 'ZZB2' };
const mazda = { listingId: '203', name: 'Mazda CX-5 2023', plate: 'ZZM3' };

const booking = { reservation: '777', guest: 'Al', pickup: '2026-12-01T10:00', back: '2026-12-04T10:00' };
const mailBooking = (host) =>
  host.mail(inventTripMail('booked', { ...booking, car: corolla.name, earnings: '$300.00' }, '2026-11-20T10:00:00Z'));

function uploadRowFor(host, { name, listingId }) {
  const row = ['Al’s trip', 'https://turo.com/reservation/777', name, listingId, '2026-12-04', 'US$300.00', '', ''];
  return host.upload(LEDGER, Papa.unparse([header, row]));
}

async function getPlateOfTrip(host) {
  const { vehicleId } = await host.trip('777');
  return (await host.get(`/vehicles/${vehicleId}`)).plate;
}

test('a row’s vehicle id moves a trip that a mail matched by name', async () => {
  const host = await hostWithMail(server, { cars: [corolla] });
  await mailBooking(host);
  await host.post('/vehicles', { name: twin.name, plate: twin.plate, platformVehicleRef: twin.listingId });
  await uploadRowFor(host, twin);
  expect(await getPlateOfTrip(host)).toBe(twin.plate);
});

test('a repeated row moves a trip to a car that was added with its vehicle id', async () => {
  const host = await hostWithMail(server, { cars: [{ ...corolla, listingId: undefined }] });
  await mailBooking(host);
  await uploadRowFor(host, twin);
  await host.post('/vehicles', { name: twin.name, plate: twin.plate, platformVehicleRef: twin.listingId });
  await uploadRowFor(host, twin);
  expect(await getPlateOfTrip(host)).toBe(twin.plate);
});

test('a mail that arrives later does not move a trip off the row’s vehicle id', async () => {
  const host = await hostWithMail(server, { cars: [corolla, mazda] });
  await uploadRowFor(host, mazda);
  await mailBooking(host);
  expect(await getPlateOfTrip(host)).toBe(mazda.plate);
});

test('a mail written after the last row moves the trip to the car that it names', async () => {
  const host = await hostWithMail(server, { cars: [corolla, mazda] });
  await mailBooking(host);
  await uploadRowFor(host, corolla);
  const swappedTrip = { ...booking, back: '2026-12-12T10:00', car: mazda.name, earnings: '$900.00' };
  await host.mail(inventTripMail('changed', swappedTrip, '2026-12-06T10:00:00Z'));
  expect(await getPlateOfTrip(host)).toBe(mazda.plate);
});

test('a row’s vehicle id does not override the host’s link for an export that gives only a name', async () => {
  const host = await hostWithMail(server, { cars: [corolla] });
  const linkedCar = await host.post('/vehicles', { name: 'Blue', plate: 'ZZL5' });
  await uploadRowFor(host, twin);
  const tripExport = Papa.unparse([
    ['Reservation ID', 'Vehicle name', 'Trip start', 'Trip end', 'Trip status', 'Total earnings'],
    ['777', twin.name, '2026-12-01 10:00 AM', '2026-12-04 10:00 AM', 'Completed', '$300.00'],
  ]);
  await host.upload('trips.csv', `${tripExport}\r\n`, `&cars=TOYOTACOROLLA2022:${linkedCar.id}`);
  expect(await getPlateOfTrip(host)).toBe(linkedCar.plate);
});

test('a row’s vehicle id does not override the host’s choice of car', async () => {
  const host = await hostWithMail(server, { cars: [corolla, twin, mazda] });
  await mailBooking(host);
  const chosen = (await host.list('/vehicles')).find(({ plate }) => plate === mazda.plate);
  await host.patch(`/trips/${(await host.trip('777')).id}`, { vehicleId: chosen.id });
  await uploadRowFor(host, twin);
  expect(await getPlateOfTrip(host)).toBe(mazda.plate);
});

test('a vehicle id that no car has leaves a trip on the car of that name', async () => {
  const host = await hostWithMail(server, { cars: [{ ...corolla, listingId: undefined }] });
  await mailBooking(host);
  await uploadRowFor(host, corolla);
  expect(await getPlateOfTrip(host)).toBe(corolla.plate);
});

test('the preview counts a row as new if it recreates a trip that was deleted with its car', async () => {
  const host = await hostWithMail(server, { cars: [corolla] });
  await mailBooking(host);
  await uploadRowFor(host, corolla);
  await host.delete(`/vehicles/${(await host.trip('777')).vehicleId}`);
  expect(await uploadRowFor(host, corolla)).toMatchObject({ created: 1, unchanged: 0 });
});

test('a ledger saved without its trailing empty cells reads the same', async () => {
  const host = await server.newHost();
  const shortRows = rows.map((cells) => cells.slice(0, cells.findLastIndex(Boolean) + 1));
  const preview = (bytes) => host.upload(LEDGER, bytes, '&dryRun=true');
  expect(await preview(`${Papa.unparse([header, ...shortRows])}\r\n`)).toEqual(await preview());
});
