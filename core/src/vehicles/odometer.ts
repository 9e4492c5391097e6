import { sortBy } from '../collections';
import { type Day, daysBetween } from '../time/days';
import { dayOf, type LocalTime } from '../time/zones';
import type { Vehicle } from './vehicle';

export interface OdometerReading {
  at: LocalTime;
  mileage: number;
}

const MOST_PER_DAY = 1000;
/** About a year's driving, for when the last reading is old or has no date. */
const MOST_AT_ONCE = 20_000;

export function canFollow(last: OdometerReading, next: OdometerReading): boolean {
  const driven = next.mileage - last.mileage;
  return driven >= 0 && driven <= MOST_PER_DAY * Math.max(1, daysBetween(last.at, next.at));
}

/** Whether a typed mileage is further above the car's than it can well have driven since. */
export function isImplausibleJump(car: Pick<Vehicle, 'mileage' | 'mileageOn'>, mileage: number, today: Day): boolean {
  const isHigher = car.mileage > 0 && mileage > car.mileage;
  const last = car.mileageOn && { at: car.mileageOn, mileage: car.mileage };
  return (
    isHigher && (mileage - car.mileage > MOST_AT_ONCE || (last ? !canFollow(last, { at: today, mileage }) : false))
  );
}

/** Sorts readings that people typed on a platform into the plausible ones, in time order, and the typos. */
export function sortOutReadings<Reading extends OdometerReading>(
  readings: Reading[],
  car: Pick<Vehicle, 'mileage' | 'mileageOn'>,
): { accepted: Reading[]; rejected: Reading[] } {
  const inOrder = sortBy(readings, ({ at }) => at);
  const own = car.mileageOn ? { at: `${car.mileageOn}T23:59`, mileage: car.mileage } : undefined;
  const accepted: Reading[] = [];
  const rejected: Reading[] = [];
  let last: OdometerReading | undefined;

  // With nothing before it, a reading needs one of the next two, or else the car's own figure, to bear it out.
  const canStart = (reading: Reading, index: number): boolean =>
    inOrder.length === 1
      ? car.mileage === 0 || reading.mileage <= car.mileage + MOST_PER_DAY
      : inOrder.slice(index + 1, index + 3).some((next) => canFollow(reading, next));

  inOrder.forEach((reading, index) => {
    if (own && reading.at > own.at && (!last || last.at <= own.at)) last = own;
    const isPlausible = last ? canFollow(last, reading) : canStart(reading, index);
    (isPlausible ? accepted : rejected).push(reading);
    if (isPlausible) last = reading;
  });
  return { accepted, rejected };
}

/** A reading raises the mileage, unless the car has a later one. */
export function withReading(car: Vehicle, reading: OdometerReading | undefined): Vehicle {
  if (!reading || reading.mileage <= car.mileage || dayOf(reading.at) < (car.mileageOn ?? '')) return car;
  return { ...car, mileage: reading.mileage, mileageOn: dayOf(reading.at) };
}
