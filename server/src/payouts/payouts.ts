import type { Filter } from '@fleet/core/edits/lookup';
import { fromDecimal, toDecimal } from '@fleet/core/money/cents';
import { type Payout, payoutsSeen, type Sighting } from '@fleet/core/payouts/payout';
import { USUAL_WAIT_DAYS } from '@fleet/core/payouts/unpaid';
import { put, remove } from '@fleet/core/records/books';
import { addDays, type Day, earlierOf, laterOf } from '@fleet/core/time/days';
import { trips } from '@fleet/core/trips/trip';
import { vehicles } from '@fleet/core/vehicles/vehicle';
import type { Scope } from '../db/scope';
import { upsert } from '../db/upsert';
import { inTurns } from '../in-turns';
import { findParts, findRecords, saveChanges } from '../records/store';
import type { Write } from '../records/write';

/** The days on which a platform paid out its whole balance, in order. */
export async function payoutDaysOf({ tx, accountId }: Scope, platformName: string): Promise<Day[]> {
  const rows = await tx
    .selectFrom('payouts')
    .select('date')
    .where('accountId', '=', accountId)
    .where('platformName', '=', platformName)
    .where('externalRef', 'is', null)
    .orderBy('date')
    .execute();
  return rows.map(({ date }) => date);
}

export async function sightingsOf({ tx, accountId }: Scope, platformName: string): Promise<Sighting[]> {
  const rows = await tx
    .selectFrom('payoutSightings')
    .select(['via', 'origin', 'date', 'amount', 'externalRef'])
    .where('accountId', '=', accountId)
    .where('platformName', '=', platformName)
    .execute();
  return rows.map((row) => ({ ...row, amount: fromDecimal(row.amount) }));
}

export function unseen(sightings: Sighting[], earlier: Sighting[]): Sighting[] {
  const origins = new Set(earlier.map(({ origin }) => origin));
  return sightings.filter(({ origin }) => !origins.has(origin));
}

/** Brings the payout records up to date. The `affected` reservations must then be folded again. */
export async function recordPayouts(
  write: Write,
  platformName: string,
  sightings: Sighting[],
): Promise<{ added: Payout[]; affected: string[] }> {
  const earlier = sightings.length > 0 ? await sightingsOf(write, platformName) : [];
  const news = unseen(sightings, earlier);
  if (news.length === 0) return { added: [], affected: [] };
  const rows = news.map((sighting) => ({ ...sighting, platformName, amount: toDecimal(sighting.amount) }));
  await upsert(write, 'payoutSightings', ['platformName', 'origin'], rows);

  const stored = await findRecords(write, 'payouts', { platformName });
  const current = payoutsSeen(platformName, [...earlier, ...news]);
  const [added, gone] = [without(current, stored), without(stored, current)];
  await saveChanges(write, [
    ...added.map((each) => put('payouts', each)),
    ...gone.map(({ id }) => remove('payouts', id)),
  ]);
  const days = [...added, ...gone].filter(({ externalRef }) => !externalRef).map(({ date }) => date);
  return { added, affected: days.length > 0 ? await reservationsSettledAround(write, platformName, days) : [] };
}

function without(payouts: Payout[], others: Payout[]): Payout[] {
  const ids = new Set(others.map(({ id }) => id));
  return payouts.filter(({ id }) => !ids.has(id));
}

const tripPayments = trips.record.pick({ platformName: true, externalRef: true, payments: true });
const carId = vehicles.record.pick({ id: true });

/** The trips whose paid mark or day a payout on one of these days could change. */
async function reservationsSettledAround(scope: Scope, platformName: string, days: Day[]): Promise<string[]> {
  const first = days.reduce(earlierOf);
  const cars = (await findParts(scope, 'vehicles', carId, {})).map(({ id }) => id);
  // Two more days allow for any time zone.
  const paidLately = { paidOn: null, returnAt: { after: addDays(first, -USUAL_WAIT_DAYS - 2) } };
  // Asked one by one, each has an index. Naming the platform would lead PostgreSQL to a worse one.
  const unsettled: Filter<'trips'>[] = [
    { payoutState: 'pending' },
    { paidOn: { after: addDays(first, -1) } },
    { ...paidLately, vehicleId: { oneOf: cars } },
    { ...paidLately, vehicleId: null },
  ];
  const ended = { hostMarkedPayout: false, returnLocal: { before: days.reduce(laterOf) } };
  const found = await inTurns(unsettled, (filter) => findParts(scope, 'trips', tripPayments, { ...ended, ...filter }));
  // A ledger's rows outrank a payout's day.
  const open = found.flat().filter((trip) => trip.platformName === platformName && trip.payments.length === 0);
  return open.flatMap(({ externalRef }) => externalRef ?? []);
}
