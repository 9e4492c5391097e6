import type { EditContext } from '../edits/edit';
import type { Instant } from '../time/zones';
import { usualOilInterval, type Vehicle, vehicles } from '../vehicles/vehicle';
import { type CarReference, carKey, carsMatching, comparable } from './car-reference';
import type { CarChoice } from './upload';

/** What to do with each of a file's cars, by `carKey`, unless the host says otherwise. */
export function proposeLinks(inFile: CarReference[], fleet: Vehicle[]): Map<string, CarChoice> {
  const links = new Map<string, CarChoice>();
  for (const reference of inFile) {
    const [match, twin] = carsMatching({ ...reference, name: undefined }, fleet);
    if (match && !twin) links.set(carKey(reference), match.id);
  }

  // A name is weak: it counts only for a car that nothing else in the file could be.
  const taken = new Set(links.values());
  const free = fleet.filter((car) => !taken.has(car.id));
  const byName = inFile
    .filter((reference) => !links.has(carKey(reference)))
    .map((reference) => ({ key: carKey(reference), cars: carsMatching(reference, free) }));
  for (const { key, cars } of byName) {
    const [match, twin] = cars;
    if (!match) links.set(key, key ? 'add' : 'unassigned');
    else if (twin || byName.some((other) => other.key !== key && other.cars.includes(match)))
      links.set(key, 'unassigned');
    else links.set(key, match.id);
  }
  return links;
}

/** Takes apart `Toyota Corolla 2022`. */
export function partsOfName(title: string): Pick<Vehicle, 'make' | 'model' | 'year'> {
  const year = /\b(19|20)\d\d$/.exec(title)?.[0];
  const [make = '', ...model] = title
    .slice(0, year ? -4 : undefined)
    .trim()
    .split(' ');
  return { make, model: model.join(' '), year: year ? Number(year) : null };
}

/** A new car from what a platform says of it. One with a twin gets its plate in its name. */
export function carFromReference(id: string, reference: CarReference, hasTwin: boolean, context: EditContext): Vehicle {
  const title = reference.name ?? carKey(reference);
  const { make, model, year } = partsOfName(title);
  const mark = reference.plate ?? reference.platformId;
  const marked = [make, model, mark].filter(Boolean).join(' ');
  return {
    ...vehicles.managed.parse({}),
    ...vehicles.create.parse({ make, model, year }),
    id,
    name: hasTwin && mark && vehicles.create.shape.name.safeParse(marked).success ? marked : title,
    oilInterval: usualOilInterval[context.account.distanceUnit],
    createdAt: context.now,
  };
}

/** Keeps what a platform knows of a car, so that its next mail or file matches. Older news never replaces newer. */
export function withReference(car: Vehicle, reference: CarReference, seenAt: Instant): Vehicle {
  const known = {
    ...car,
    platformVehicleRef: car.platformVehicleRef ?? reference.platformId ?? null,
    vin: car.vin ?? reference.vin ?? null,
  };
  if (!reference.plate || (car.plateSeenAt && car.plateSeenAt >= seenAt)) return known;
  if (comparable(car.plate) === comparable(reference.plate)) return { ...known, plateSeenAt: seenAt };
  const isHostsOwn = car.plate && !car.plateSeenAt;
  return isHostsOwn ? known : { ...known, plate: reference.plate, plateSeenAt: seenAt };
}

/** Takes a reference away from a car, after the host said that it means another. */
export function withoutReference(car: Vehicle, reference: CarReference): Vehicle {
  const unless = (own: string | null, said?: string): string | null =>
    comparable(own) === comparable(said) ? null : own;
  return {
    ...car,
    platformVehicleRef: unless(car.platformVehicleRef, reference.platformId),
    vin: unless(car.vin, reference.vin),
  };
}
