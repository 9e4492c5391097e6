import { sortBy } from '@fleet/core/collections';
import { fromDecimal } from '@fleet/core/money/cents';
import type { Day } from '@fleet/core/time/days';
import { dayOf } from '@fleet/core/time/zones';
import type { Trip } from '@fleet/core/trips/trip';
import type { Scope } from '../db/scope';
import { groupInTurns, inTurns } from '../in-turns';
import type { PlannedRow } from './plan';
import { isCancelled } from './read-line';

const fields = [
  'id',
  'vehicleId',
  'externalRef',
  'guestName',
  'grossAmount',
  'platformFee',
  'pickupLocal',
  'returnLocal',
  'cancelledOn',
] as const;
type KnownTrip = Pick<Trip, (typeof fields)[number]>;
type TripFinder = (row: PlannedRow) => KnownTrip | undefined;

interface TripMatch {
  trip: KnownTrip;
  /** The trip has the row's car and guest and overlaps it, so the row cannot be a second trip. */
  isEarlierVersion: boolean;
}

export function describeMatch({ pickupLocal, grossAmount, platformFee }: KnownTrip): PlannedRow['match'] {
  return { date: dayOf(pickupLocal), label: 'trip', amount: grossAmount - platformFee };
}

const getGuestKey = (vehicleId: string | null, guestName: string | null): string =>
  `${vehicleId} ${guestName?.toLowerCase() ?? ''}`;

/**
 * Pairs `rows` with the account's trips, other than those in `excludedIds`.
 * `isKnownSheet` is true if another row of the file has a trip of its own.
 */
export async function matchTrips(
  scope: Scope,
  rows: PlannedRow[],
  { excludedIds, isKnownSheet }: { excludedIds: Set<string>; isKnownSheet: boolean },
): Promise<Map<PlannedRow, TripMatch>> {
  const matches = new Map<PlannedRow, TripMatch>();
  if (rows.length === 0) return matches;
  const trips = (await findKnownTrips(scope)).filter(({ id }) => !excludedIds.has(id));
  const correctableTrips = trips.filter(({ vehicleId, externalRef }) => vehicleId && !externalRef);
  const findBySameTimes = await createSameTimesFinder(correctableTrips);
  const findBySharedDay = await createSharedDayFinder(correctableTrips.filter(isActive));
  const findBySharedNight = await createSharedNightFinder(correctableTrips.filter(isActive));
  const findBySlot = await createSlotFinder(trips.filter(isActive));

  const correctedTrips = new Set<KnownTrip>();
  // The most specific rule runs first, so that a looser one cannot take another row's trip.
  for (const findTrip of [findBySameTimes, findBySharedDay, findBySharedNight]) {
    await inTurns(rows, (row) => {
      const trip = row.description && !matches.has(row) ? findTrip(row) : undefined;
      if (!trip || correctedTrips.has(trip)) return;
      correctedTrips.add(trip);
      matches.set(row, { trip, isEarlierVersion: true });
    });
  }

  await inTurns(rows, (row) => {
    if (matches.has(row) || isCancelled(row.line)) return;
    const mayBeCorrection = isKnownSheet && !row.description;
    const trip = findBySlot(row) ?? (mayBeCorrection ? findBySharedNight(row) : undefined);
    if (trip) matches.set(row, { trip, isEarlierVersion: false });
  });
  return matches;
}

const isActive = ({ cancelledOn }: KnownTrip): boolean => !cancelledOn;

async function findKnownTrips({ tx, accountId }: Scope): Promise<KnownTrip[]> {
  const trips = await tx.selectFrom('trips').select(fields).where('accountId', '=', accountId).execute();
  return inTurns(trips, (trip) => ({
    ...trip,
    grossAmount: fromDecimal(trip.grossAmount),
    platformFee: fromDecimal(trip.platformFee),
  }));
}

async function indexTrips(
  trips: KnownTrip[],
  listKeys: (trip: KnownTrip) => string[],
): Promise<Map<string, KnownTrip>> {
  const tripsByKey = new Map<string, KnownTrip>();
  await inTurns(trips, (trip) => {
    for (const key of listKeys(trip)) tripsByKey.set(key, trip);
  });
  return tripsByKey;
}

/** Finds by car, guest and both times. Only a cancelled row finds a cancelled trip, since a guest can book again. */
async function createSameTimesFinder(trips: KnownTrip[]): Promise<TripFinder> {
  const listKeys = (trip: KnownTrip): string[] => [
    `${getGuestKey(trip.vehicleId, trip.guestName)} ${trip.pickupLocal} ${trip.returnLocal}`,
  ];
  const activeTrips = await indexTrips(trips.filter(isActive), listKeys);
  const cancelledTrips = await indexTrips(
    trips.filter((trip) => !isActive(trip)),
    listKeys,
  );
  return ({ vehicleId, description, line }) => {
    const key = `${getGuestKey(vehicleId, description)} ${line.start} ${line.end}`;
    return (isCancelled(line) ? cancelledTrips.get(key) : undefined) ?? activeTrips.get(key);
  };
}

/** Finds an overlapping trip by car, guest and either its pickup day or its return day. */
async function createSharedDayFinder(trips: KnownTrip[]): Promise<TripFinder> {
  const listKeys = (guestKey: string, from: string, to: string): string[] => [
    `${guestKey} from ${dayOf(from)}`,
    `${guestKey} to ${dayOf(to)}`,
  ];
  const tripsByKey = await indexTrips(trips, ({ vehicleId, guestName, pickupLocal, returnLocal }) =>
    listKeys(getGuestKey(vehicleId, guestName), pickupLocal, returnLocal),
  );
  return ({ vehicleId, description, line }) => {
    if (isCancelled(line)) return undefined;
    return listKeys(getGuestKey(vehicleId, description), line.start, line.end)
      .flatMap((key) => tripsByKey.get(key) ?? [])
      .find((trip) => trip.pickupLocal < line.end && line.start < trip.returnLocal);
  };
}

/** Finds by car, guest and a common night. A renewal can overlap its predecessor by hours, but shares no night. */
async function createSharedNightFinder(trips: KnownTrip[]): Promise<TripFinder> {
  const tripsByGuest = await groupInTurns(
    sortBy(trips, ({ pickupLocal }) => pickupLocal),
    ({ vehicleId, guestName }) => getGuestKey(vehicleId, guestName),
  );
  return ({ vehicleId, description, date, endDate, line }) => {
    if (isCancelled(line)) return undefined;
    const trip = findLastPickedUpBefore(tripsByGuest.get(getGuestKey(vehicleId, description)) ?? [], endDate);
    return trip && date < dayOf(trip.returnLocal) ? trip : undefined;
  };
}

/** A binary search of `trips`, which are sorted by `pickupLocal`. */
function findLastPickedUpBefore(trips: KnownTrip[], day: Day): KnownTrip | undefined {
  let [low, high] = [0, trips.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const trip = trips[middle];
    if (trip && dayOf(trip.pickupLocal) < day) low = middle + 1;
    else high = middle;
  }
  return trips[low - 1];
}

/** Finds by both days and the car or, where the row has none, the amount. */
async function createSlotFinder(trips: KnownTrip[]): Promise<TripFinder> {
  const tripsByKey = await indexTrips(trips, ({ vehicleId, grossAmount, pickupLocal, returnLocal }) =>
    [vehicleId, grossAmount].map((carOrAmount) => `${carOrAmount} ${dayOf(pickupLocal)} ${dayOf(returnLocal)}`),
  );
  return ({ vehicleId, line, date, endDate }) => tripsByKey.get(`${vehicleId ?? line.amount} ${date} ${endDate}`);
}
