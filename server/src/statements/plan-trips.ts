import { groupBy } from '@fleet/core/collections';
import { comparable } from '@fleet/core/imports/car-reference';
import { put } from '@fleet/core/records/books';
import { derivedId } from '@fleet/core/records/derived-id';
import { dayOf } from '@fleet/core/time/zones';
import type { Trip } from '@fleet/core/trips/trip';
import { digestOf } from '../digest';
import { inTurns } from '../in-turns';
import { findRecords, saveChanges } from '../records/store';
import { recall, remember } from './memory';
import { newRows, type Plan, type PlannedRow, type Planning } from './plan';
import { isCancelled, type Line } from './read-line';
import { getGuestKey, type KnownTrip, matchTrips } from './trip-matches';
import { differs, tripOf } from './trip-of-row';

const getRowVersion = (line: Line): string =>
  digestOf([line.start, line.end, line.amount, line.fee, isCancelled(line)].join('\n'));

function describeMatch({ pickupLocal, grossAmount, platformFee }: KnownTrip): PlannedRow['match'] {
  return { date: dayOf(pickupLocal), label: 'trip', amount: grossAmount - platformFee };
}

/** For a host's own list of trips, or another platform's export. */
export async function planTrips(lines: Line[], planning: Planning): Promise<Plan> {
  const { scope, layout } = planning;
  const { platformName } = layout;
  const fresh = await newRows(lines, planning, ({ car, start, end }) => [comparable(car), start, end]);
  const references = bookingNumbers(platformName ? lines : []);
  const numberOf = ({ line }: PlannedRow): string | null => (references.has(line.reference) ? line.reference : null);
  const idOf = ({ key }: PlannedRow): string => derivedId(scope.accountId, key);

  const own = await findRecords(scope, 'trips', { id: { oneOf: fresh.map(idOf) } });
  const numbered = await findRecords(scope, 'trips', { platformName, externalRef: { oneOf: [...references] } });
  const byId = new Map([...own, ...numbered].map((trip) => [trip.id, trip]));
  const byNumber = new Map(numbered.map((trip) => [trip.externalRef, trip]));

  function findOwnTrip(row: PlannedRow): Trip | undefined {
    const externalRef = numberOf(row);
    const tripByKey = byId.get(idOf(row));
    if (!externalRef) return tripByKey;
    // A cancelled booking's car and days can be booked again, under another number.
    return byNumber.get(externalRef) ?? (tripByKey?.externalRef ? undefined : tripByKey);
  }

  const unknownRows = fresh.filter((row) => !findOwnTrip(row));
  const { corrections, matches } = await matchTrips(unknownRows, new Set(byId.keys()), planning);
  const correctedIds = Array.from(corrections.values(), ({ id }) => id);
  for (const trip of await findRecords(scope, 'trips', { id: { oneOf: correctedIds } })) byId.set(trip.id, trip);
  const history = await recall(scope, 'trip', [...byId.keys()]);
  const offered = await recall(
    scope,
    'row',
    fresh.map(({ key }) => key),
  );

  function compareWithTrip(row: PlannedRow, trip: Trip): PlannedRow {
    const linkedRow = { ...row, recordId: trip.id };
    // A platform's own mail or export takes precedence over a spreadsheet.
    if (trip.source !== 'private' || !differs(trip, row.line))
      return { ...linkedRow, standing: 'imported', ticked: false };
    // A version that an earlier import had would undo a newer sheet or an edit in the app.
    const rowVersions = history.get(trip.id)?.rowVersions;
    const isNewVersion = !rowVersions?.includes(getRowVersion(row.line));
    const hasSameGuest = getGuestKey(trip.guestName) === getGuestKey(row.description);
    const ticked = isNewVersion && Boolean(trip.externalRef || (rowVersions && hasSameGuest));
    return { ...linkedRow, standing: 'changed', ticked, match: describeMatch(trip) };
  }

  const rows = await inTurns(fresh, (row): PlannedRow => {
    const trip = findOwnTrip(row) ?? byId.get(corrections.get(row)?.id ?? '');
    if (trip) return compareWithTrip(row, trip);
    const id = idOf(row);
    const isRebooked = byId.has(id);
    if (isRebooked) return { ...row, recordId: derivedId(id, row.line.reference) };

    const added = { ...row, recordId: id };
    const match = matches.get(row);
    if (match) return { ...added, standing: 'match', ticked: false, match: describeMatch(match) };
    return offered.has(row.key) ? { ...added, standing: 'left_out', ticked: false } : added;
  });

  return {
    rows: rows.map((row) => (isCancelled(row.line) ? { ...row, amount: 0 } : row)),
    async save(write, ticked) {
      await saveChanges(
        write,
        ticked.map((row) => {
          const id = row.recordId ?? idOf(row);
          return put('trips', tripOf(row, { id, externalRef: numberOf(row), stored: byId.get(id) }, planning));
        }),
      );
      const entries = await inTurns(rows, (row) => {
        const id = row.recordId ?? idOf(row);
        const rowVersions = [...new Set(history.get(id)?.rowVersions).add(getRowVersion(row.line))];
        return [id, { rowVersions }] as const;
      });
      await remember(write, 'trip', new Map(entries));
    },
  };
}

/** A number that several rows share identifies none of them. */
function bookingNumbers(lines: Line[]): Set<string> {
  const groups = [...groupBy(lines, ({ reference }) => reference)];
  return new Set(groups.filter(([reference, own]) => reference && own.length === 1).map(([reference]) => reference));
}
