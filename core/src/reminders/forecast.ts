import { positionOf } from '../availability/spans';
import { sortBy, sumOf } from '../collections';
import { type Day, dayFromNumber } from '../time/days';
import { dayOf, type LocalTime } from '../time/zones';
import { holdsCarOn } from '../trips/schedule';
import type { Trip } from '../trips/trip';
import { drivenTrips, type MileageBooks, mileageHistory } from '../vehicles/mileage-history';
import { type OdometerReading, sortOutReadings } from '../vehicles/odometer';
import type { Reminder } from './reminders';

export interface Forecast {
  /** In the past when the trips since the last reading have likely used up the distance. */
  day: Day;
  /** The booked or live trip that has the car then. */
  trip?: Trip;
  /** False when the day is simply the reminder's date. */
  isEstimate: boolean;
}

const RECENT_DAYS = 180;
const FEWEST_RENTED_DAYS = 3;
const FURTHEST_DAYS = 730;

/** When a reminder's limit will be reached, if there is more to say than its own date. */
export function forecastOf(reminder: Reminder, books: MileageBooks, now: LocalTime): Forecast | undefined {
  const { state, dueDate, car } = reminder;
  if (state === 'done' || state === 'overdue') return undefined;
  const trips = drivenTrips(car, books.trips);
  const estimate = byDistance(reminder, books, trips, now);
  if (!dueDate || (estimate && estimate.day < dueDate)) return estimate;
  const trip = trips.find((each) => each.returnLocal > now && holdsCarOn(each, dueDate));
  return trip && { day: dueDate, trip, isEstimate: false };
}

function byDistance(
  { car, distanceLeft }: Reminder,
  books: MileageBooks,
  trips: Trip[],
  now: LocalTime,
): Forecast | undefined {
  if (distanceLeft === null) return undefined;
  // A figure above the car's own is one that the host has since corrected.
  const history = mileageHistory(car, books).filter(({ mileage }) => mileage <= car.mileage);
  const pace = recentPace(sortOutReadings(history, car).accepted, trips);
  if (!pace) return undefined;

  const highest = sortBy(history, ({ mileage }) => mileage).at(-1);
  let time = positionOf(
    highest?.mileage === car.mileage ? highest.at : `${car.mileageOn ?? dayOf(car.createdAt)}T12:00`,
  );
  let left = distanceLeft;
  for (const trip of trips) {
    const start = Math.max(time, positionOf(trip.pickupLocal));
    const end = positionOf(trip.returnLocal);
    if (end <= start) continue;
    const reached = start + left / pace.perRentedDay;
    if (reached < end) return estimated(reached, trip.returnLocal > now ? trip : undefined);
    left -= (end - start) * pace.perRentedDay;
    time = end;
  }
  // Beyond its bookings, the car is taken to be as busy as it has been.
  const days = left / pace.perDay;
  return days > FURTHEST_DAYS ? undefined : estimated(Math.max(time, positionOf(now)) + days);
}

function estimated(moment: number, trip?: Trip): Forecast {
  return { day: dayFromNumber(Math.floor(moment)), trip, isEstimate: true };
}

function recentPace(readings: OdometerReading[], trips: Trip[]): { perRentedDay: number; perDay: number } | undefined {
  const last = readings.at(-1);
  if (!last) return undefined;
  const to = positionOf(last.at);
  const lower = readings.filter(({ mileage }) => mileage < last.mileage);
  const first = lower.find(({ at }) => to - positionOf(at) <= RECENT_DAYS) ?? lower.at(-1);
  if (!first) return undefined;

  const from = positionOf(first.at);
  const rentedDays = sumOf(trips, ({ pickupLocal, returnLocal }) =>
    Math.max(0, Math.min(to, positionOf(returnLocal)) - Math.max(from, positionOf(pickupLocal))),
  );
  const driven = last.mileage - first.mileage;
  if (rentedDays < FEWEST_RENTED_DAYS) return undefined;
  return { perRentedDay: driven / rentedDays, perDay: driven / (to - from) };
}
