import type { Day } from '../time/days';

/** The due date that was last met. Moving a date on meets it, and moving it back again undoes that. */
export function renewedFrom(before: Day | null | undefined, after: Day | null, lastMet: Day | null): Day | null {
  if (!before || !after) return null;
  if (after > before) return before;
  return lastMet && after > lastMet ? lastMet : null;
}
