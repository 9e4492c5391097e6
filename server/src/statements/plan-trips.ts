import { groupBy } from '@fleet/core/collections';
import { comparable } from '@fleet/core/imports/car-reference';
import { toDecimal } from '@fleet/core/money/cents';
import { put } from '@fleet/core/records/books';
import { derivedId } from '@fleet/core/records/derived-id';
import { dayOf } from '@fleet/core/time/zones';
import type { Scope } from '../db/scope';
import { findRecords, saveChanges } from '../records/store';
import { recall } from './memory';
import { newRows, type Plan, type PlannedRow, type Planning } from './plan';
import { isCancelled, type Line } from './read-line';
import { differs, tripOf } from './trip-of-row';

/** A trip's days, with its car or, where a file names none, its amount. */
const slotOf = (carOrAmount: string | null, from: string, to: string): string =>
  `${carOrAmount} ${dayOf(from)} ${dayOf(to)}`;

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
  const others = (await bookedSlots(scope)).filter(({ id }) => !byId.has(id));
  const taken = new Set(others.map(({ slot }) => slot));
  const offered = await recall(
    scope,
    'row',
    fresh.map(({ key }) => key),
  );

  const rows = fresh.map((row): PlannedRow => {
    const externalRef = numberOf(row);
    const booking = externalRef ? byNumber.get(externalRef) : undefined;
    // A trip that came from the platform's own mail or export knows more than a spreadsheet does.
    if (booking?.source === 'private' && differs(booking, row.line))
      return { ...row, standing: 'changed', recordId: booking.id };
    const inSlot = byId.get(idOf(row));
    // A cancelled booking's car and days can be booked again, under another number.
    const isRebooked = Boolean(externalRef && inSlot?.externalRef);
    if (booking || (inSlot && !isRebooked)) return { ...row, standing: 'imported', ticked: false };
    if (isRebooked) return { ...row, recordId: derivedId(idOf(row), row.line.reference) };

    const added = { ...row, recordId: idOf(row) };
    const slot = slotOf(row.vehicleId ?? toDecimal(row.line.amount), row.date, row.endDate);
    if (!isCancelled(row.line) && taken.has(slot))
      return { ...added, standing: 'match', ticked: false, match: { date: row.date, label: 'trip' } };
    return offered.has(row.key) ? { ...added, standing: 'left_out', ticked: false } : added;
  });

  return {
    rows: rows.map((row) => (isCancelled(row.line) ? { ...row, amount: 0 } : row)),
    save: (write, ticked) =>
      saveChanges(
        write,
        ticked.map((row) => {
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

async function bookedSlots({ tx, accountId }: Scope): Promise<{ id: string; slot: string }[]> {
  const trips = await tx
    .selectFrom('trips')
    .select(['id', 'vehicleId', 'grossAmount', 'pickupLocal', 'returnLocal'])
    .where('accountId', '=', accountId)
    .where('cancelledAt', 'is', null)
    .execute();
  return trips.flatMap(({ id, vehicleId, grossAmount, pickupLocal, returnLocal }) =>
    [vehicleId, grossAmount].map((mark) => ({ id, slot: slotOf(mark, pickupLocal, returnLocal) })),
  );
}
