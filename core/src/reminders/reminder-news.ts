import type { Account } from '../account/account';
import { sortBy } from '../collections';
import type { News } from '../notifications/notification';
import { addDays } from '../time/days';
import type { LocalTime } from '../time/zones';
import type { Reminder, ReminderState } from './reminders';

const MORNING = 'T09:00';
// The server does not know the phone's locale, and a month in words reads right in all of them.
const days = new Intl.DateTimeFormat('en', { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' });

export const reminderNewsKey = ({ key }: Reminder, state: ReminderState): string => `reminder ${key} ${state}`;

export function reminderNews(reminder: Reminder, state: ReminderState, { distanceUnit }: Account): News {
  const { routine, car, dueDate, dueMileage } = reminder;
  const limits = [
    dueMileage !== null && `at ${dueMileage.toLocaleString('en')} ${distanceUnit}`,
    dueDate && `on ${days.format(Date.parse(dueDate))}`,
  ];
  return {
    key: reminderNewsKey(reminder, state),
    title: `${routine.title} ${state}`,
    body: `${car.name}: ${state === 'overdue' ? 'was due' : 'due'} ${limits.filter(Boolean).join(' or ')}`,
    screen: 'CarReminders',
    recordId: car.id,
  };
}

export interface Turn {
  reminder: Reminder;
  state: 'due' | 'overdue';
  at: LocalTime;
}

/** The mornings on which the calendar will make a reminder due or overdue, soonest first. */
export function turnsAhead(reminders: Reminder[], now: LocalTime): Turn[] {
  const turns = reminders.flatMap((reminder): Turn[] => {
    const { state, stateByDistance, dueFrom, dueDate } = reminder;
    if (!dueDate || state === 'done' || stateByDistance === 'overdue') return [];
    const overdue: Turn = { reminder, state: 'overdue', at: addDays(dueDate, 1) + MORNING };
    return stateByDistance === 'due' ? [overdue] : [{ reminder, state: 'due', at: dueFrom + MORNING }, overdue];
  });
  return sortBy(
    turns.filter(({ at }) => at > now),
    ({ at }) => at,
  );
}
