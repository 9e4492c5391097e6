import { sumOf } from '../collections';
import type { Books } from '../records/books';
import { ofCar, tripsTouching } from '../records/indexes';
import { dayNumber, earlierOf } from '../time/days';
import type { Trip } from '../trips/trip';
import { nightsOf } from '../trips/trip-days';
import { canFollow } from '../vehicles/odometer';
import type { Vehicle } from '../vehicles/vehicle';
import { carsIn, type Report } from './report';

export interface Driving {
  trips: number;
  nights: number;
  distance: number;
  /** Trips that add no distance, since a reading is missing or cannot be right. */
  unmeasured: number;
}

export interface TripDistances {
  cars: (Driving & { car: Vehicle })[];
  total: Driving;
}

function distanceOf({ pickupLocal, returnLocal, startOdometer, endOdometer }: Trip): number | undefined {
  if (startOdometer === null || endOdometer === null) return undefined;
  const isPlausible = canFollow({ at: pickupLocal, mileage: startOdometer }, { at: returnLocal, mileage: endOdometer });
  return isPlausible ? endOdometer - startOdometer : undefined;
}

function drivingOn(trips: Trip[]): Driving {
  const distances = trips.map(distanceOf).filter((distance) => distance !== undefined);
  return {
    trips: trips.length,
    nights: sumOf(trips, nightsOf),
    distance: sumOf(distances, (distance) => distance),
    unmeasured: trips.length - distances.length,
  };
}

/** Over the trips that have ended in the report's period. Nothing is estimated. */
export function tripDistances(books: Books, report: Report): TripDistances {
  const soFar = { from: report.period.from, to: earlierOf(report.period.to, report.preparedOn) };
  const lastDay = dayNumber(soFar.to);
  const endedTrips = ({ id }: Vehicle): Trip[] =>
    tripsTouching(ofCar(books.trips, id), soFar).filter(
      ({ cancelledAt, returnLocal }) => !cancelledAt && dayNumber(returnLocal) <= lastDay,
    );
  const cars = carsIn(books, report)
    .map((car) => ({ car, ...drivingOn(endedTrips(car)) }))
    .filter(({ trips }) => trips > 0);
  const sum = (figure: keyof Driving): number => sumOf(cars, (car) => car[figure]);
  return {
    cars,
    total: { trips: sum('trips'), nights: sum('nights'), distance: sum('distance'), unmeasured: sum('unmeasured') },
  };
}
