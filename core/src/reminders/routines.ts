import type { Maintenance } from '../maintenance/maintenance';
import type { Day } from '../time/days';
import { monthsLater } from '../time/days';
import type { Vehicle } from '../vehicles/vehicle';
import type { OwnReminder } from './own-reminder';

export const reminderKinds = ['oil_change', 'registration', 'own'] as const;

export type Due = Pick<OwnReminder, 'dueDate' | 'dueMileage'>;
type Interval = Pick<OwnReminder, 'everyDistance' | 'everyMonths'>;

/** Something that a car needs again and again. Oil, registration and a host's own all take this form. */
export interface Routine extends Interval {
  kind: (typeof reminderKinds)[number];
  title: string;
  ownReminderId: string | null;
  /** A round ends by logging the work, or by moving its date on. */
  action: 'log' | 'renew';
  /** When each round fell due, oldest first. The last is the open one. */
  rounds: Due[];
}

export function dueAfter(done: { date: Day; mileage: number }, { everyDistance, everyMonths }: Interval): Due {
  return {
    dueMileage: everyDistance ? done.mileage + everyDistance : null,
    dueDate: everyMonths ? monthsLater(done.date, everyMonths) : null,
  };
}

const on = (dueDate: Day | null): Due => ({ dueDate, dueMileage: null });

export function oilRoutine({ lastOilChangeMileage, oilInterval }: Vehicle, services: Maintenance[]): Routine {
  const interval = { everyDistance: oilInterval, everyMonths: null };
  const first = {
    dueDate: null,
    dueMileage: lastOilChangeMileage === null ? null : lastOilChangeMileage + oilInterval,
  };
  const later = services.filter(({ type }) => type === 'oil_change').map((done) => dueAfter(done, interval));
  return {
    ...interval,
    kind: 'oil_change',
    title: 'Oil change',
    ownReminderId: null,
    action: 'log',
    rounds: [first, ...later],
  };
}

export function registrationRoutine(car: Vehicle): Routine {
  return {
    everyDistance: null,
    everyMonths: 12,
    kind: 'registration',
    title: 'Registration',
    ownReminderId: null,
    action: 'renew',
    rounds: [on(car.registrationRenewedFrom), on(car.registrationDue)],
  };
}

export function ownRoutine(own: OwnReminder, services: Maintenance[]): Routine {
  const { id, title, everyDistance, everyMonths, dueDate, dueMileage } = own;
  const later = services.filter(({ ownReminderId }) => ownReminderId === id).map((done) => dueAfter(done, own));
  const renews = everyMonths !== null && dueMileage === null && later.length === 0;
  return {
    everyDistance,
    everyMonths,
    kind: 'own',
    title,
    ownReminderId: id,
    action: renews ? 'renew' : 'log',
    rounds: renews ? [on(own.renewedFrom), on(dueDate)] : [{ dueDate, dueMileage }, ...later],
  };
}
