import { sortBy } from '../collections';
import { find, type Lookup } from '../edits/lookup';
import { type Books, type Change, put } from '../records/books';
import { ofCar } from '../records/indexes';
import { clashes } from '../trips/overlap';
import type { Trip } from '../trips/trip';
import type { Vehicle } from '../vehicles/vehicle';
import { type CarReference, carFinder, carsMatching, contradicts } from './car-reference';
import { withReference } from './link-cars';

export interface Candidate {
  car: Vehicle;
  /** It fits what the platform said. */
  fits: boolean;
  isFree: boolean;
}

/** The cars that an Unassigned trip could take, likeliest first. */
export function candidatesFor(trip: Trip, { vehicles, trips }: Pick<Books, 'vehicles' | 'trips'>): Candidate[] {
  const fleet = [...vehicles.values()];
  const fitting = carsMatching(trip.unmatchedCar ?? {}, fleet);
  const candidates = fleet.map((car) => {
    const onCar = { ...trip, vehicleId: car.id };
    return {
      car,
      fits: fitting.includes(car),
      isFree: !ofCar(trips, car.id).some((other) => clashes(onCar, other)),
    };
  });
  return sortBy(candidates, ({ car, fits, isFree }) => `${!fits} ${car.status === 'inactive'} ${!isFree} ${car.name}`);
}

/** What follows when the host moves a trip to a car: its adjustments, and the trips that wait for the same car. */
export function* followersOf(trip: Trip, previous: Trip): Lookup<Change[]> {
  if (trip.vehicleId === previous.vehicleId) return [];
  const { vehicleId, updatedAt } = trip;
  const learned = previous.unmatchedCar && (yield* learn(previous.unmatchedCar, trip));
  const waiting = learned?.waiting ?? [];
  const adjustments = yield* find('adjustments', { tripId: { oneOf: [trip, ...waiting].map(({ id }) => id) } });
  return [
    ...(learned ? [put('vehicles', learned.car)] : []),
    ...waiting.map((other) => put('trips', { ...other, vehicleId, unmatchedCar: null, updatedAt })),
    ...adjustments.map((each) => put('adjustments', { ...each, vehicleId })),
  ];
}

/** Remembers a reference that can mean only the chosen car. A name never does: the next car may share it. */
function* learn(reference: CarReference, trip: Trip): Lookup<{ car: Vehicle; waiting: Trip[] } | undefined> {
  const fleet = yield* find('vehicles');
  const chosen = fleet.find(({ id }) => id === trip.vehicleId);
  const means = (said: CarReference | null, cars: Vehicle[]): boolean =>
    carsMatching({ ...said, name: undefined }, cars).length > 0;
  const others = fleet.filter((car) => car !== chosen);
  if (!chosen || contradicts(reference, chosen) || means(reference, others)) return undefined;

  const car = withReference(chosen, { platformId: reference.anyOf, ...reference }, trip.updatedAt);
  if (!means(reference, [car])) return undefined;
  const unassigned = yield* find('trips', { vehicleId: null, hostChoseCar: false });
  return { car, waiting: unassigned.filter(({ id, unmatchedCar }) => id !== trip.id && means(unmatchedCar, [car])) };
}

/** The Unassigned trips that can mean only this car, now that the host has added or renamed it. */
export function* tripsWaitingFor(vehicleId: string): Lookup<Trip[]> {
  const unassigned = yield* find('trips', { vehicleId: null, hostChoseCar: false });
  if (unassigned.length === 0) return [];
  const carFor = carFinder(yield* find('vehicles'));
  const fits = (reference: CarReference): boolean => carFor(reference, null) === vehicleId;
  const namesakes = unassigned.flatMap(({ unmatchedCar }) => unmatchedCar ?? []).filter(({ name }) => fits({ name }));
  // Two listings that share its name show that it has a twin, which the host has yet to add.
  const hasTwin = new Set(namesakes.flatMap(({ platformId, vin }) => platformId ?? vin ?? [])).size > 1;
  return unassigned.filter(({ unmatchedCar }) => fits({ ...unmatchedCar, ...(hasTwin && { name: undefined }) }));
}
