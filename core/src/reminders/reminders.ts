import type { Account } from '../account/account';
import { isSame, memoized, sortBy } from '../collections';
import type { Maintenance } from '../maintenance/maintenance';
import { servicesOf } from '../maintenance/service-history';
import type { Books } from '../records/books';
import { ofCar } from '../records/indexes';
import { addDays, type Day } from '../time/days';
import type { Vehicle } from '../vehicles/vehicle';
import type { OwnReminder } from './own-reminder';
import { type Due, oilRoutine, ownRoutine, type Routine, registrationRoutine } from './routines';

/** The most pressing first. */
export const reminderStates = ['overdue', 'due', 'upcoming', 'done'] as const;
export type ReminderState = (typeof reminderStates)[number];

export type ReminderBooks = Pick<Books, 'vehicles' | 'maintenance' | 'ownReminders'>;

/** One round of a routine. Reminders are never stored: they follow from the cars and their maintenance. */
export interface Reminder extends Due {
  /** Stays the same from upcoming to done. */
  key: string;
  routine: Routine;
  car: Vehicle;
  state: ReminderState;
  /** What the odometer alone makes it. */
  stateByDistance: ReminderState;
  /** Negative once it is passed. */
  distanceLeft: number | null;
  /** The day on which the calendar makes it due. */
  dueFrom: Day | null;
}

export const needsAction = ({ state }: Reminder): boolean => state === 'due' || state === 'overdue';

export const isInUse = (car: Vehicle, today: Day): boolean =>
  car.status !== 'inactive' && !(car.saleDate && car.saleDate <= today);

/** For each routine of each car in use, the open reminder and the one last finished. The most pressing come first. */
export function remindersOf(books: ReminderBooks, account: Account, today: Day): Reminder[] {
  const reminders = books.vehicles
    .values()
    .filter((car) => isInUse(car, today))
    .flatMap((car) => ofOneCar(car, servicesOf(books, car.id), ofCar(books.ownReminders, car.id), account, today));
  return sortBy(reminders, ({ state }) => reminderStates.indexOf(state));
}

const ofOneCar = memoized((car: Vehicle, services: Maintenance[], own: OwnReminder[], account: Account, today: Day) => {
  const ownRoutines = sortBy(own, ({ title }) => title).map((each) => ownRoutine(each, services));
  return [oilRoutine(car, services), registrationRoutine(car), ...ownRoutines].flatMap((routine) =>
    latestRounds(routine, car, account, today),
  );
});

function latestRounds(routine: Routine, car: Vehicle, account: Account, today: Day): Reminder[] {
  const leadDays = routine.kind === 'registration' ? account.registrationLeadDays : account.ownReminderLeadDays;
  const [open, ...earlier] = [...routine.rounds].reverse();
  // Back-dated work can bring the limit nearer. The limit that it replaces was never met.
  const isBeyond = ({ dueMileage }: Due): boolean => (dueMileage ?? 0) > (open?.dueMileage ?? Infinity);
  const finished = earlier.find((round) => !isSame(round, open) && !isBeyond(round));

  return [open, finished].flatMap((round) => {
    if (!round || (round.dueMileage === null && !round.dueDate)) return [];
    const { dueDate, dueMileage } = round;
    const distanceLeft = dueMileage === null ? null : dueMileage - car.mileage;
    const dueFrom = dueDate && addDays(dueDate, -leadDays);
    const isPassed = distanceLeft !== null && distanceLeft < 0;
    const isNear = distanceLeft !== null && distanceLeft <= account.leadDistance;
    const state = stateOf(isPassed || today > (dueDate ?? today), isNear || (dueFrom !== null && today >= dueFrom));
    return {
      key: `${routine.ownReminderId ?? car.id} ${routine.kind} ${dueDate} ${dueMileage}`,
      routine,
      car,
      dueDate,
      dueMileage,
      state: round === open ? state : 'done',
      stateByDistance: stateOf(isPassed, isNear),
      distanceLeft,
      dueFrom,
    };
  });
}

function stateOf(isPassed: boolean, isNear: boolean): ReminderState {
  if (isPassed) return 'overdue';
  return isNear ? 'due' : 'upcoming';
}
