import { groupBy } from '@fleet/core/collections';
import { fromDecimal } from '@fleet/core/money/cents';
import { dayOf } from '@fleet/core/time/zones';
import type { Trip } from '@fleet/core/trips/trip';
import type { Scope } from '../db/scope';
import { inTurns } from '../in-turns';
import { recall } from './memory';
import type { PlannedRow, Planning } from './plan';
import { isCancelled } from './read-line';

const fields = [
  'id',
  'vehicleId',
  'source',
  'externalRef',
  'guestName',
  'grossAmount',
  'platformFee',
  'pickupLocal',
  'returnLocal',
  'cancelledOn',
] as const;
export type KnownTrip = Pick<Trip, (typeof fields)[number]>;

interface TripMatches {
  /** The trip that an earlier version of the row added. */
  corrections: Map<PlannedRow, KnownTrip>;
  /** A trip that may be the row's, but that the row must not update. */
  matches: Map<PlannedRow, KnownTrip>;
}

export const getGuestKey = (name: string | null): string => name?.toLowerCase() ?? '';

/** Pairs `rows`, which have no trip by key or booking number, with the account's trips other than `excludedIds`. */
export async function matchTrips(
  rows: PlannedRow[],
  excludedIds: Set<string>,
  { scope }: Planning,
): Promise<TripMatches> {
  const result: TripMatches = { corrections: new Map(), matches: new Map() };
  if (rows.length === 0) return result;
  const trips = (await findKnownTrips(scope)).filter(({ id }) => !excludedIds.has(id));
  const privateTrips = trips.filter(({ source }) => source === 'private');
  const sheetTripIds = await recall(
    scope,
    'trip',
    privateTrips.map(({ id }) => id),
  );
  const tripsByPickupDay = groupBy(trips, ({ pickupLocal }) => dayOf(pickupLocal));
  // Only a sheet gives a private trip a `guestName`.
  const tripsByGuest = groupBy(privateTrips, ({ guestName }) => getGuestKey(guestName));
  tripsByGuest.delete('');
  const correctedTrips = new Set<KnownTrip>();

  function listCandidates(row: PlannedRow): KnownTrip[] {
    const ofGuest = tripsByGuest.get(getGuestKey(row.description))?.filter((trip) => sharesNight(row, trip)) ?? [];
    const ofPickupDay = tripsByPickupDay.get(row.date)?.filter((trip) => occupiesSameSlot(row, trip)) ?? [];
    return [...ofGuest, ...ofPickupDay].filter((trip) => !correctedTrips.has(trip));
  }

  function isEarlierVersion({ line, vehicleId }: PlannedRow, trip: KnownTrip): boolean {
    if (trip.source !== 'private' || trip.externalRef || !vehicleId || trip.vehicleId !== vehicleId) return false;
    if (getGuestKey(trip.guestName) !== getGuestKey(line.description)) return false;
    if (line.end <= trip.pickupLocal || trip.returnLocal <= line.start) return false;
    // A cancelled booking and an active one with other times are two bookings.
    const hasSameTimes = trip.pickupLocal === line.start && trip.returnLocal === line.end;
    if (!hasSameTimes && (isCancelled(line) || trip.cancelledOn)) return false;
    return Boolean(trip.guestName) || sheetTripIds.has(trip.id);
  }

  await inTurns(rows, (row) => {
    const trip = listCandidates(row).find((candidate) => isEarlierVersion(row, candidate));
    if (!trip) return;
    result.corrections.set(row, trip);
    correctedTrips.add(trip);
  });
  await inTurns(rows, (row) => {
    const trip = listCandidates(row).find(({ cancelledOn }) => !cancelledOn);
    if (trip && !isCancelled(row.line)) result.matches.set(row, trip);
  });
  return result;
}

/** A trip within one day has no night in common with another, so its pickup time or its days must be equal. */
function sharesNight({ line, date, endDate }: PlannedRow, { pickupLocal, returnLocal }: KnownTrip): boolean {
  const [pickupDay, returnDay] = [dayOf(pickupLocal), dayOf(returnLocal)];
  if (line.start === pickupLocal || (date === pickupDay && endDate === returnDay)) return true;
  return date < returnDay && pickupDay < endDate;
}

/** Compares a `row` and a `trip` with one pickup day by car or, if the row has none, by amount and return day. */
function occupiesSameSlot(row: PlannedRow, trip: KnownTrip): boolean {
  if (row.vehicleId) return row.vehicleId === trip.vehicleId && sharesNight(row, trip);
  return row.line.amount === trip.grossAmount && row.endDate === dayOf(trip.returnLocal);
}

async function findKnownTrips({ tx, accountId }: Scope): Promise<KnownTrip[]> {
  const trips = await tx.selectFrom('trips').select(fields).where('accountId', '=', accountId).execute();
  return inTurns(trips, (trip) => ({
    ...trip,
    grossAmount: fromDecimal(trip.grossAmount),
    platformFee: fromDecimal(trip.platformFee),
  }));
}
