import { groupBy, sortBy } from '../collections';
import type { Day } from '../time/days';
import type { Task } from './task';

export const urgencies = ['overdue', 'today', 'later', 'undated', 'done'] as const;
export type Urgency = (typeof urgencies)[number];

export function urgencyOf({ done, dueDate }: Task, today: Day): Urgency {
  if (done) return 'done';
  if (!dueDate) return 'undated';
  if (dueDate === today) return 'today';
  return dueDate < today ? 'overdue' : 'later';
}

/** Open tasks come soonest first, and finished ones latest first. */
export function tasksByUrgency(tasks: Iterable<Task>, today: Day): Map<Urgency, Task[]> {
  const inOrder = sortBy(tasks, ({ dueDate, title }) => `${dueDate ?? ''} ${title.toLowerCase()}`);
  const groups = groupBy(inOrder, (task) => urgencyOf(task, today));
  groups.get('done')?.reverse();
  return groups;
}
