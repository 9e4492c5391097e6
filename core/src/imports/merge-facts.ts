import { sumOf } from '../collections';
import type { Cents } from '../money/cents';
import type { Breakdown } from '../trips/trip';
import type { TripEvent } from './trip-event';

/** Chooses between two breakdowns of one `total`. A file with amount columns removed gives one that does not add up. */
export function chooseBreakdown(earlier: Breakdown, later: Breakdown | undefined, total: Cents): Breakdown {
  const addsUp = (lines: Breakdown): boolean => lines.length > 0 && sumOf(lines, ({ amount }) => amount) === total;
  return !later || (addsUp(earlier) && !addsUp(later)) ? earlier : later;
}

/**
 * Fills what an export's `event` omits from the `stored` event of the same origin, which it overwrites. A copy of an
 * export with columns removed has the origin of the whole file.
 */
export function mergeRepeatedExport(event: TripEvent, stored: TripEvent | undefined): TripEvent {
  if (!stored || event.via !== 'export') return event;
  // The host chooses `paid` anew with each upload.
  const { paid, ...storedFacts } = stored.payload;
  const { car, breakdown, earnings = 0 } = event.payload;
  const payload = {
    ...storedFacts,
    ...event.payload,
    car: { ...storedFacts.car, ...car },
    breakdown: chooseBreakdown(storedFacts.breakdown ?? [], breakdown, earnings),
  };
  return { ...event, payload };
}
