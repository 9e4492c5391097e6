import { fromDecimal, toDecimal } from '@fleet/core/money/cents';
import { dayOf } from '@fleet/core/time/zones';
import type { Scope } from '../db/scope';
import { inTurns } from '../in-turns';
import type { PlannedRow } from './plan';
import { isCancelled } from './read-line';

interface TripMatch {
  tripId: string;
  match: PlannedRow['match'];
  /** The trip has the row's car and guest and overlaps it, so the row cannot be a second trip. */
  isEarlierVersion: boolean;
}

/** A trip's days, with its car or, where a file names none, its amount. */
const getSlotKey = (carOrAmount: string | null, from: string, to: string): string =>
  `${carOrAmount} ${dayOf(from)} ${dayOf(to)}`;

/** A trip that was extended or shortened at one end keeps one of these two keys. */
function getGuestKeys(vehicleId: string | null, guestName: string | null, from: string, to: string): string[] {
  if (!vehicleId || !guestName) return [];
  return [`from ${dayOf(from)}`, `to ${dayOf(to)}`].map((end) => `${vehicleId} ${guestName.toLowerCase()} ${end}`);
}

/** Pairs `rows` with the account's uncancelled trips, other than those in `excludedIds`. */
export async function matchTrips(
  { tx, accountId }: Scope,
  rows: PlannedRow[],
  excludedIds: Set<string>,
): Promise<Map<PlannedRow, TripMatch>> {
  const trips = await tx
    .selectFrom('trips')
    .select(['id', 'vehicleId', 'externalRef', 'guestName', 'grossAmount', 'platformFee', 'pickupLocal', 'returnLocal'])
    .where('accountId', '=', accountId)
    .where('cancelledAt', 'is', null)
    .execute();
  const tripsByKey = new Map<string, (typeof trips)[number]>();
  await inTurns(trips, (trip) => {
    const { id, vehicleId, externalRef, guestName, grossAmount, pickupLocal, returnLocal } = trip;
    if (excludedIds.has(id)) return;
    const slotKeys = [vehicleId, grossAmount].map((carOrAmount) => getSlotKey(carOrAmount, pickupLocal, returnLocal));
    const guestKeys = externalRef ? [] : getGuestKeys(vehicleId, guestName, pickupLocal, returnLocal);
    for (const key of [...slotKeys, ...guestKeys]) tripsByKey.set(key, trip);
  });

  const matches = new Map<PlannedRow, TripMatch>();
  const correctedIds = new Set<string>();
  await inTurns(rows, (row) => {
    const { vehicleId, line } = row;
    if (isCancelled(line)) return;
    const earlierVersion = getGuestKeys(vehicleId, line.description, line.start, line.end)
      .flatMap((key) => tripsByKey.get(key) ?? [])
      .find((trip) => trip.pickupLocal < line.end && line.start < trip.returnLocal && !correctedIds.has(trip.id));
    const trip =
      earlierVersion ?? tripsByKey.get(getSlotKey(vehicleId ?? toDecimal(line.amount), line.start, line.end));
    if (!trip) return;
    if (earlierVersion) correctedIds.add(trip.id);
    const amount = fromDecimal(trip.grossAmount) - fromDecimal(trip.platformFee);
    const match = { date: dayOf(trip.pickupLocal), label: 'trip', amount };
    matches.set(row, { tripId: trip.id, match, isEarlierVersion: Boolean(earlierVersion) });
  });
  return matches;
}
