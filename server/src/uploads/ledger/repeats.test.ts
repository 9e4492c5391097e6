import { TURO } from '@fleet/core/imports/trip-event';
import { ALL_TIME } from '@fleet/core/time/days';
import { expect, test } from 'vitest';
import { testServer } from '../../../../test/server';
import { readAccount } from '../../db/scope';
import { eventsOf } from '../../imports/stored-events';
import { omitRepeats } from './repeats';

const server = testServer();
const LEDGER = 'earnings_export_20270107.csv';

/** An account with the sample trips and ledger, one paid trip of it, and that trip's ledger events. */
async function createPaidTrip() {
  const host = await server.newHost();
  for (const file of ['trip_earnings_export_20270107.csv', LEDGER]) await host.upload(file);
  const trip = (await host.list('/trips')).find(({ payments }) => payments.length > 0);
  const read = (work) => readAccount(server.services.database, host.id, work);
  const storedEvents = await read((scope) => eventsOf(scope, TURO, [trip.externalRef]));
  return {
    host,
    trip,
    events: storedEvents.filter(({ kind }) => kind === 'ledger_row'),
    filterEvents: (events) => read((scope) => omitRepeats(scope, events, ALL_TIME)),
  };
}

test('the stored rows of a trip that has a car are omitted', async () => {
  const { events, filterEvents } = await createPaidTrip();
  expect(await filterEvents(events)).toEqual([]);
});

test('a reservation with one new row keeps all of its rows', async () => {
  const { events, filterEvents } = await createPaidTrip();
  const withNewRow = [...events, { ...events[0], origin: 'another row' }];
  expect(await filterEvents(withNewRow)).toEqual(withNewRow);
});

test('a row whose payload differs from the stored one is kept', async () => {
  const { events, filterEvents } = await createPaidTrip();
  const changedEvents = [{ ...events[0], payload: { row: { ...events[0].payload.row, car: { name: 'Other' } } } }];
  expect(await filterEvents(changedEvents)).toEqual(changedEvents);
});

test('the rows of an unassigned trip are kept', async () => {
  const { host, trip, events, filterEvents } = await createPaidTrip();
  await host.patch(`/trips/${trip.id}`, { vehicleId: null });
  expect(await filterEvents(events)).toEqual(events);
});

test('the rows of a trip that was deleted with its car are kept', async () => {
  const { host, trip, events, filterEvents } = await createPaidTrip();
  await host.delete(`/vehicles/${trip.vehicleId}`);
  expect(await filterEvents(events)).toEqual(events);
});

test('rows received before a change of time zone are kept', async () => {
  const { host, events, filterEvents } = await createPaidTrip();
  await host.patch('/account', { timezone: 'Asia/Tokyo' });
  expect(await filterEvents(events)).toEqual(events);
});
