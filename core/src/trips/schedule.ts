import { sortBy } from '../collections';
import type { Day } from '../time/days';
import { dayOf, type Instant, type LocalTime } from '../time/zones';
import { type Trip, tripState } from './trip';

/** The trips under way, soonest back first. */
export function liveTrips(trips: Iterable<Trip>, now: Instant): Trip[] {
  return sortBy(
    [...trips].filter((trip) => tripState(trip, now) === 'in_progress'),
    ({ returnAt }) => returnAt,
  );
}

/** The trips that have yet to start, soonest first, with those that never will set apart. */
export function tripsAhead(trips: readonly Trip[], now: Instant): { booked: Trip[]; cancelled: Trip[] } {
  const ahead = sortBy(
    trips.filter(({ pickupAt }) => pickupAt > now),
    ({ pickupAt }) => pickupAt,
  );
  return { booked: ahead.filter((trip) => !trip.cancelledAt), cancelled: ahead.filter((trip) => trip.cancelledAt) };
}

/** Neither under way nor ahead. */
export const isPast = (trip: Trip, now: Instant): boolean =>
  trip.pickupAt <= now && tripState(trip, now) !== 'in_progress';

/** How much of a live trip has passed, from 0 to 1. */
export function progressOf({ pickupAt, returnAt }: Trip, now: Instant): number {
  return (Date.parse(now) - Date.parse(pickupAt)) / (Date.parse(returnAt) - Date.parse(pickupAt));
}

export interface Handover {
  kind: 'pickup' | 'return';
  at: LocalTime;
  trip: Trip;
}

/** Every pickup and return still ahead, soonest first. */
export function handoversAhead(trips: Iterable<Trip>, now: Instant): Handover[] {
  const ahead: Handover[] = [];
  for (const trip of trips) {
    if (trip.cancelledAt || trip.returnAt <= now) continue;
    if (trip.pickupAt > now) ahead.push({ kind: 'pickup', at: trip.pickupLocal, trip });
    ahead.push({ kind: 'return', at: trip.returnLocal, trip });
  }
  return sortBy(ahead, ({ at }) => at);
}

/** Whether a trip has its car for any part of a day. */
export function holdsCarOn(trip: Trip, day: Day): boolean {
  return !trip.cancelledAt && dayOf(trip.pickupLocal) <= day && `${day}T00:00` < trip.returnLocal;
}
