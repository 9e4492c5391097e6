import { groupBy, sortBy } from '@fleet/core/collections';
import { POSTING_DAYS } from '@fleet/core/expenses/same-charge';
import { guessCategory } from '@fleet/core/statements/descriptions';
import { dayNumber } from '@fleet/core/time/days';
import { inTurns } from '../in-turns';
import type { KnownExpense } from './known-expenses';
import type { PlannedRow } from './plan';

/** An occurrence of a recurring expense or a loan, which may not be an expense yet. */
export type Occurrence = Pick<KnownExpense, 'vehicleId' | 'category' | 'amount' | 'startDate' | 'note'>;

/** The largest ratio between two amounts that can be one cost before and after a price change. */
const MAX_PRICE_RATIO = 1.25;
const POSTING_OFFSETS = Array.from({ length: 2 * POSTING_DAYS + 1 }, (_, index) => index - POSTING_DAYS);

/** Pairs each of `occurrences` with the nearest in amount of the ticked `rows` for which `isEligible` holds. */
export async function pairChangedPrices<Item extends Occurrence>(
  rows: PlannedRow[],
  occurrences: Item[],
  isEligible: (row: PlannedRow, occurrence: Item) => boolean = () => true,
): Promise<Map<PlannedRow, Item>> {
  const pairs = new Map<PlannedRow, Item>();
  if (occurrences.length === 0) return pairs;
  const rowsByDay = groupBy(
    rows.filter(({ ticked }) => ticked),
    ({ date }) => dayNumber(date),
  );
  await inTurns(occurrences, (occurrence) => {
    const nearbyRows = POSTING_OFFSETS.flatMap(
      (offset) => rowsByDay.get(dayNumber(occurrence.startDate) + offset) ?? [],
    );
    const candidates = nearbyRows.filter(
      (row) => !pairs.has(row) && mayBeOccurrence(row, occurrence) && isEligible(row, occurrence),
    );
    const [nearestRow] = sortBy(candidates, ({ amount }) => Math.abs(amount - occurrence.amount));
    if (nearestRow) pairs.set(nearestRow, occurrence);
  });
  return pairs;
}

function mayBeOccurrence(row: PlannedRow, { vehicleId, category, amount, note }: Occurrence): boolean {
  if (row.vehicleId && vehicleId && row.vehicleId !== vehicleId) return false;
  if (Math.max(row.amount, amount) > Math.min(row.amount, amount) * MAX_PRICE_RATIO) return false;
  return row.category === category || row.category === 'other' || row.category === guessCategory(note);
}
