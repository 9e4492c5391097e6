import { derivedId } from '../records/derived-id';
import type { Day } from '../time/days';
import { type Expense, expenses } from './expense';

/** What a recurring expense or a loan would add as its nth expense, or nothing once it has ended. */
export type Plan = (occurrence: number) => Expense | undefined;

/** How far a plan has got. Deleting an expense leaves the count alone, so that one stays deleted. */
export interface Progress {
  nextOccurrence: number;
  nextDate: Day | null;
}

const unlinked = expenses.managed.parse({});

export const occurrenceId = (ownerId: string, occurrence: number): string =>
  derivedId(ownerId, `occurrence ${occurrence}`);

/** What every planned expense starts from. */
export function blankOccurrence(ownerId: string, occurrence: number): typeof unlinked & { id: string } {
  return { ...unlinked, id: occurrenceId(ownerId, occurrence), occurrence };
}

/** The expenses from number `first` on whose day has come. */
export function dueBy(today: Day, plan: Plan, first: number): { due: Expense[]; progress: Progress } {
  const due: Expense[] = [];
  let next = plan(first);
  while (next && next.startDate <= today) {
    due.push(next);
    next = plan(first + due.length);
  }
  return { due, progress: { nextOccurrence: first + due.length, nextDate: next?.startDate ?? null } };
}
