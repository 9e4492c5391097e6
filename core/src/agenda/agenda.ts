import { groupBy, sortBy } from '../collections';
import type { Books } from '../records/books';
import { tripsEndingAfter } from '../records/indexes';
import { needsAction, type Reminder } from '../reminders/reminders';
import type { Task } from '../tasks/task';
import { urgencyOf } from '../tasks/urgency';
import type { Day } from '../time/days';
import { dayOf, type Instant, type LocalTime } from '../time/zones';
import { type Handover, handoversAhead } from '../trips/schedule';

export type AgendaItem = {
  key: string;
  isOverdue: boolean;
  /** Its place in the order. Null for a task with no date. */
  at: LocalTime | null;
} & ({ handover: Handover } | { reminder: Reminder } | { task: Task });

const startOf = (day: Day): LocalTime => `${day}T00:00`;
const endOf = (day: Day): LocalTime => `${day}T23:59`;

/** Pickups, returns, due reminders and open tasks: the overdue first, then by time, then those with no date. */
export function agendaOf(
  books: Pick<Books, 'trips' | 'tasks'>,
  reminders: Reminder[],
  now: Instant,
  today: Day,
): AgendaItem[] {
  const items: AgendaItem[] = [
    ...handoversAhead(tripsEndingAfter(books.trips, now), now).map((handover) => ({
      key: handover.kind + handover.trip.id,
      isOverdue: false,
      at: handover.at,
      handover,
    })),
    ...books.tasks
      .values()
      .filter(({ done }) => !done)
      .map((task) => ({
        key: task.id,
        isOverdue: urgencyOf(task, today) === 'overdue',
        at: task.dueDate && endOf(task.dueDate),
        task,
      })),
    ...reminders.filter(needsAction).map((reminder) => ({
      key: reminder.key,
      isOverdue: reminder.state === 'overdue',
      at: placeOf(reminder, today),
      reminder,
    })),
  ];
  return sortBy(items, ({ isOverdue, at }) => `${isOverdue ? 0 : 1} ${at ?? 'last'}`);
}

/** Work that the odometer calls for comes before the car goes out again. A date ahead can wait for the evening. */
function placeOf({ dueDate, stateByDistance }: Reminder, today: Day): LocalTime {
  if (dueDate && dueDate < today) return endOf(dueDate);
  return stateByDistance === 'upcoming' ? endOf(today) : startOf(today);
}

export type AgendaGroup = 'overdue' | 'soon' | 'undated' | Day;

function groupOf(item: AgendaItem, today: Day): AgendaGroup {
  if (item.isOverdue) return 'overdue';
  if ('reminder' in item && item.reminder.dueDate !== today) return 'soon';
  return item.at ? dayOf(item.at) : 'undated';
}

/** The agenda day by day. Reminders whose limit is still ahead are a group of their own, after today. */
export function agendaGroups(agenda: AgendaItem[], today: Day): [AgendaGroup, AgendaItem[]][] {
  const leading = ['overdue', today, 'soon'];
  return sortBy(
    groupBy(agenda, (item) => groupOf(item, today)),
    ([group]) => (leading.includes(group) ? leading.indexOf(group) : leading.length),
  );
}
