import { groupBy } from '@fleet/core/collections';
import { comparable } from '@fleet/core/imports/car-reference';
import { put } from '@fleet/core/records/books';
import { derivedId } from '@fleet/core/records/derived-id';
import type { Trip } from '@fleet/core/trips/trip';
import { inTurns } from '../in-turns';
import { findRecords, saveChanges } from '../records/store';
import { recall } from './memory';
import { newRows, type Plan, type PlannedRow, type Planning } from './plan';
import { isCancelled, type Line } from './read-line';
import { describeMatch, matchTrips } from './trip-matches';
import { differs, tripOf } from './trip-of-row';
import { alignKeysByGuest } from './twin-keys';

/** For a host's own list of trips, or another platform's export. */
export async function planTrips(lines: Line[], planning: Planning): Promise<Plan> {
  const { scope, layout } = planning;
  const { platformName } = layout;
  const keyed = await newRows(lines, planning, ({ car, start, end }) => [comparable(car), start, end]);
  const references = bookingNumbers(platformName ? lines : []);
  const numberOf = ({ line }: PlannedRow): string | null => (references.has(line.reference) ? line.reference : null);
  const idsByKey = new Map(await inTurns(keyed, ({ key }) => [key, derivedId(scope.accountId, key)] as const));
  const idOf = ({ key }: PlannedRow): string => idsByKey.get(key) ?? derivedId(scope.accountId, key);

  const own = await findRecords(scope, 'trips', { id: { oneOf: keyed.map(idOf) } });
  const numbered = await findRecords(scope, 'trips', { platformName, externalRef: { oneOf: [...references] } });
  const byId = new Map([...own, ...numbered].map((trip) => [trip.id, trip]));
  const byNumber = new Map(numbered.map((trip) => [trip.externalRef, trip]));
  const fresh = await alignKeysByGuest(keyed, (row) => byId.get(idOf(row))?.guestName);
  const rowsWithoutTrip = fresh.filter((row) => !byId.has(idOf(row)) && !byNumber.has(numberOf(row)));
  const matches = await matchTrips(scope, rowsWithoutTrip, {
    excludedIds: new Set(byId.keys()),
    isKnownSheet: rowsWithoutTrip.length < fresh.length,
  });
  const earlierVersionIds = [...matches.values()].filter((each) => each.isEarlierVersion).map(({ trip }) => trip.id);
  for (const trip of await findRecords(scope, 'trips', { id: { oneOf: earlierVersionIds } })) byId.set(trip.id, trip);
  const offered = await recall(
    scope,
    'row',
    fresh.map(({ key }) => key),
  );

  const rows = await inTurns(fresh, (row): PlannedRow => {
    const externalRef = numberOf(row);
    const booking = externalRef ? byNumber.get(externalRef) : undefined;
    if (booking) return compareWithTrip(row, booking, { ticked: true });
    const inSlot = byId.get(idOf(row));
    // A cancelled booking's car and days can be booked again, under another number.
    const isRebooked = Boolean(externalRef && inSlot?.externalRef);
    if (isRebooked) return { ...row, recordId: derivedId(idOf(row), row.line.reference) };
    const match = matches.get(row);
    const earlierVersion = match?.isEarlierVersion ? byId.get(match.trip.id) : inSlot;
    // With no booking number, the row may be older than the trip or an edit to it, so it is never applied by default.
    if (earlierVersion) return compareWithTrip(row, earlierVersion, { ticked: false });

    const added = { ...row, recordId: idOf(row) };
    if (match) return { ...added, standing: 'match', ticked: false, match: describeMatch(match.trip) };
    return offered.has(row.key) ? { ...added, standing: 'left_out', ticked: false } : added;
  });

  return {
    rows: rows.map((row) => (isCancelled(row.line) ? { ...row, amount: 0 } : row)),
    save: async (write, ticked) =>
      saveChanges(
        write,
        await inTurns(ticked, (row) => {
          const id = row.recordId ?? idOf(row);
          return put('trips', tripOf(row, { id, externalRef: numberOf(row), stored: byId.get(id) }, planning));
        }),
      ),
  };
}

/** A number that several rows share identifies none of them. */
function bookingNumbers(lines: Line[]): Set<string> {
  const groups = [...groupBy(lines, ({ reference }) => reference)];
  return new Set(groups.filter(([reference, own]) => reference && own.length === 1).map(([reference]) => reference));
}

/** Marks `row` as `imported` or, if it would change `trip`, as `changed` with the given `ticked`. */
function compareWithTrip(row: PlannedRow, trip: Trip, { ticked }: { ticked: boolean }): PlannedRow {
  // A platform's own mail or export takes precedence over a spreadsheet.
  if (trip.source !== 'private' || !differs(trip, row.line)) return { ...row, standing: 'imported', ticked: false };
  return { ...row, standing: 'changed', ticked, recordId: trip.id, match: describeMatch(trip) };
}
