import { groupBy } from '@fleet/core/collections';
import { fromDecimal } from '@fleet/core/money/cents';
import { dayOf } from '@fleet/core/time/zones';
import type { Trip } from '@fleet/core/trips/trip';
import type { Scope } from '../db/scope';
import { groupInTurns, inTurns } from '../in-turns';
import { createReplacementTest, isWithinCorrection } from './corrected-rows';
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

interface TripMatch {
  trip: KnownTrip;
  /** The trip has the row's car and guest and overlaps it, so the row cannot be a second trip. */
  isEarlierVersion: boolean;
}

export function describeMatch({ pickupLocal, grossAmount, platformFee }: KnownTrip): PlannedRow['match'] {
  return { date: dayOf(pickupLocal), label: 'trip', amount: grossAmount - platformFee };
}

/** A trip's days, with its car or, where a file names none, its amount. */
const getSlotKey = (carOrAmount: string | number | null, from: string, to: string): string =>
  `${carOrAmount} ${dayOf(from)} ${dayOf(to)}`;

const getGuestKey = (vehicleId: string | null, guestName: string | null): string =>
  `${vehicleId} ${guestName?.toLowerCase() ?? ''}`;

function hasSameTimes({ line }: PlannedRow, trip: KnownTrip): boolean {
  return trip.pickupLocal === line.start && trip.returnLocal === line.end;
}

function overlaps({ line }: PlannedRow, trip: KnownTrip): boolean {
  return !isCancelled(line) && !trip.cancelledOn && trip.pickupLocal < line.end && line.start < trip.returnLocal;
}

function sharesPickupOrReturnDay(row: PlannedRow, trip: KnownTrip): boolean {
  return (dayOf(trip.pickupLocal) === row.date || dayOf(trip.returnLocal) === row.endDate) && overlaps(row, trip);
}

/**
 * Pairs `rows` with the account's trips, other than those in `excludedIds`.
 * `importedRows` are the file's other rows, which have a trip of their own.
 */
export async function matchTrips(
  scope: Scope,
  { rows, importedRows }: { rows: PlannedRow[]; importedRows: PlannedRow[] },
  excludedIds: Set<string>,
): Promise<Map<PlannedRow, TripMatch>> {
  const matches = new Map<PlannedRow, TripMatch>();
  if (rows.length === 0) return matches;
  const trips = (await findKnownTrips(scope)).filter(({ id }) => !excludedIds.has(id));
  const tripsByGuest = await groupInTurns(
    trips.filter(({ vehicleId, externalRef }) => vehicleId && !externalRef),
    ({ vehicleId, guestName }) => getGuestKey(vehicleId, guestName),
  );
  const correctedIds = new Set<string>();
  const findGuestTrip = (row: PlannedRow, fits: (trip: KnownTrip) => boolean): KnownTrip | undefined =>
    tripsByGuest
      .get(getGuestKey(row.vehicleId, row.description))
      ?.find((trip) => !correctedIds.has(trip.id) && fits(trip));

  for (const isEarlierVersion of [hasSameTimes, sharesPickupOrReturnDay, overlaps]) {
    await inTurns(rows, (row) => {
      if (matches.has(row) || !row.description) return;
      const trip = findGuestTrip(row, (each) => isEarlierVersion(row, each));
      if (!trip) return;
      correctedIds.add(trip.id);
      matches.set(row, { trip, isEarlierVersion: true });
    });
  }

  const tripsBySlot = new Map<string, KnownTrip>();
  await inTurns(trips, (trip) => {
    if (trip.cancelledOn) return;
    for (const carOrAmount of [trip.vehicleId, trip.grossAmount])
      tripsBySlot.set(getSlotKey(carOrAmount, trip.pickupLocal, trip.returnLocal), trip);
  });
  const mayReplace = importedRows.length > 0 ? createReplacementTest(importedRows) : () => false;
  await inTurns(rows, (row) => {
    if (matches.has(row) || isCancelled(row.line)) return;
    const mayHaveMoved = (trip: KnownTrip): boolean => {
      const pickupDay = dayOf(trip.pickupLocal);
      if (trip.cancelledOn || !mayReplace(row.date, pickupDay)) return false;
      // Without a guest, only an overlap relates a row to one of its car's trips.
      return row.description ? isWithinCorrection(row.date, pickupDay) : overlaps(row, trip);
    };
    const slotKey = getSlotKey(row.vehicleId ?? row.line.amount, row.date, row.endDate);
    const trip = tripsBySlot.get(slotKey) ?? findGuestTrip(row, mayHaveMoved);
    if (trip) matches.set(row, { trip, isEarlierVersion: false });
  });
  return matches;
}

async function findKnownTrips({ tx, accountId }: Scope): Promise<KnownTrip[]> {
  const trips = await tx.selectFrom('trips').select(fields).where('accountId', '=', accountId).execute();
  return inTurns(trips, (trip) => ({
    ...trip,
    grossAmount: fromDecimal(trip.grossAmount),
    platformFee: fromDecimal(trip.platformFee),
  }));
}

/**
 * Rows with the same car and times differ only by the count in their keys, which follows their order in the file.
 * Exchanges those keys so that a row has the key whose trip, by `getGuestName`, has the row's guest.
 */
export function alignKeysByGuest(
  rows: PlannedRow[],
  getGuestName: (row: PlannedRow) => string | null | undefined,
): PlannedRow[] {
  const keys = new Map<PlannedRow, string>();
  for (const twins of groupBy(rows, ({ key }) => key.slice(0, key.lastIndexOf(' '))).values()) {
    if (twins.length === 1) continue;
    const keyHoldersByGuest = groupBy(twins, (row) => getGuestName(row)?.toLowerCase());
    const freeKeys = new Set(twins.map(({ key }) => key));
    const assignKey = (row: PlannedRow, key: string | undefined): void => {
      if (key && freeKeys.delete(key)) keys.set(row, key);
    };
    for (const row of twins) assignKey(row, keyHoldersByGuest.get(row.description.toLowerCase())?.shift()?.key);
    for (const row of twins) if (!keys.has(row)) assignKey(row, freeKeys.has(row.key) ? row.key : undefined);
    for (const row of twins) if (!keys.has(row)) assignKey(row, freeKeys.values().next().value);
  }
  return rows.map((row) => (keys.has(row) ? { ...row, key: keys.get(row) ?? row.key } : row));
}
