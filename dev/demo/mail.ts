import { sumOf } from '@fleet/core/collections';
import { addDays, weekdayOf } from '@fleet/core/time/days';
import { dayIn } from '@fleet/core/time/zones';
import { noonOf } from '@fleet/core/trips/trip-days';
import { deliver, readMail } from '@fleet/server/mail/deliver';
import { findRecords } from '@fleet/server/records/store';
import type { Write } from '@fleet/server/records/write';
import { importLedger } from '@fleet/server/uploads/ledger/import';
import { isLedgerHeader, readLedger } from '@fleet/server/uploads/ledger/read';
import { findTable, type Table } from '@fleet/server/uploads/table';
import { inventLedger } from '../invented/ledger';
import { inventMail, inventPayoutMail, inventTripMail } from '../invented/mail';

export async function addMail(write: Write, raw: Promise<Buffer>): Promise<void> {
  await deliver(write, await readMail(await raw, write.account));
}

export function inventUnreadableMail(sentAt: string): Promise<Buffer> {
  const text =
    'Hi Dana,\n\nWe would like the Sienna from the 3rd to the 6th of next month, for the $240 you quoted.\n\nRosa';
  return inventMail('The van for our reunion', text, sentAt, 'Rosa Lind <rosa@example.com>');
}

/** A ledger, a later payout known only by mail, a changed booking for one of the twin Corollas, and a mail to review. */
export async function addDemoMail(write: Write): Promise<void> {
  const { timezone, currency } = write.account;
  const day = (offset: number): string => addDays(dayIn(write.now, timezone), offset);
  const lastPayout = addDays(day(-2), -weekdayOf(day(-2)));
  const weekBefore = addDays(lastPayout, -7);
  const trips = await findRecords(write, 'trips', { source: 'platform' });
  const vehicles = await findRecords(write, 'vehicles');

  const ledger = findTable(inventLedger(trips, vehicles, weekBefore), isLedgerHeader) as Table;
  await importLedger(write, await readLedger(ledger, currency), write);
  const thatWeek = trips.filter(({ returnLocal }) => returnLocal >= weekBefore && returnLocal < lastPayout);
  const withTolls = sumOf(thatWeek, ({ grossAmount }) => grossAmount) + 1450;
  await addMail(write, inventPayoutMail(withTolls, noonOf(lastPayout, timezone)));

  const trip = { reservation: '72001', guest: 'Lucia', car: 'Toyota Corolla 2021', pickup: `${day(38)}T13:00` };
  const booked = { ...trip, back: `${day(40)}T13:00`, earnings: '$96.40' };
  const extended = { ...trip, back: `${day(41)}T13:00`, earnings: '$141.75' };
  await addMail(write, inventTripMail('booked', booked, noonOf(day(-3), timezone)));
  await addMail(write, inventTripMail('changed', extended, noonOf(day(-1), timezone)));
  await addMail(write, inventUnreadableMail(write.now));
}
