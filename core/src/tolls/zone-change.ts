import type { Books } from '../records/books';
import type { Trip } from '../trips/trip';
import { tollsOfTrip } from './trip-tolls';

/**
 * The `previousTrips` whose local times cover other tolls than their current versions in `books` do.
 * A time zone change converts the local times of a private trip, but not a toll's, which has no zone.
 */
export function findTripsWithChangedTolls(previousTrips: Books['trips'], books: Books): Trip[] {
  const joinTollIds = (trip: Trip): string =>
    tollsOfTrip(trip, books)
      .tolls.map(({ id }) => id)
      .join();
  return previousTrips.values().filter((previous) => {
    const current = books.trips.get(previous.id);
    return current && !current.zoneless && joinTollIds(current) !== joinTollIds(previous);
  });
}
