import { z } from 'zod';
import { memoized } from '../collections';
import { shortText } from '../records/fields';
import { modelName, type Vehicle } from '../vehicles/vehicle';

/** Whatever a platform said about which car it means. `anyOf` is a word that could be any of the other four. */
export const carReference = z
  .object({ platformId: shortText, vin: shortText, plate: shortText, name: shortText, anyOf: shortText })
  .partial();
export type CarReference = z.output<typeof carReference>;

/** `kdw-4821` and `KDW 4821` are one plate. Stored row keys contain the result, so it must not change. */
export const comparable = (text: string | null | undefined): string =>
  (text ?? '').toUpperCase().replace(/[\s.·-]/g, '');

/** Like `comparable`, but `Škoda` equals `Skoda`. Not for plates, where `MÜ` and `MU` differ. */
export const normalizeName = (name: string | null | undefined): string =>
  comparable(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

/** The strongest part of a reference, which tells one of a file's cars from another. */
export const carKey = memoized(({ platformId, vin, plate, name }: CarReference): string =>
  comparable(platformId ?? vin ?? plate ?? name),
);

/** The fields by which a reference can find a car. */
export const namingFields: (keyof Vehicle)[] = ['platformVehicleRef', 'vin', 'plate', 'name', 'make', 'model', 'year'];

/**
 * The cars that a reference could mean, trying platform id, VIN, plate and name in turn.
 * Only a single result is a match; more are twins.
 */
export function carsMatching(reference: CarReference, cars: readonly Vehicle[]): Vehicle[] {
  const { anyOf, platformId = anyOf, vin = anyOf, plate = anyOf, name = anyOf } = reference;
  const tests: ((car: Vehicle) => boolean)[] = [
    (car) => agrees(platformId, car.platformVehicleRef),
    (car) => agrees(vin, car.vin),
    // A plate can move to another car; a VIN cannot.
    (car) => agrees(plate, car.plate) && !differs(reference.vin, car.vin),
    (car) => (agrees(name, car.name) || agrees(name, modelName(car))) && !contradicts(reference, car),
    (car) => hasNormalizedName(car, name) && !contradicts(reference, car),
  ];
  let twins: Vehicle[] = [];
  for (const test of tests) {
    const found = cars.filter(test);
    if (found.length === 1) return found;
    if (twins.length === 0) twins = found;
  }
  return twins;
}

/** Whether a car has another platform id or VIN than the reference. */
export function contradicts({ platformId, vin }: CarReference, car: Vehicle): boolean {
  return differs(platformId, car.platformVehicleRef) || differs(vin, car.vin);
}

/** The id of the car that a reference means, given the car that its trip is on now. */
export type CarFinder = (reference: CarReference, currentId: string | null) => string | null;

/** Assigns only on a unique match. Short of one, a trip stays on its car unless the reference rules that out. */
export function carFinder(fleet: readonly Vehicle[]): CarFinder {
  const known = new Map<string, Vehicle[]>();
  return (reference, currentId) => {
    const key = JSON.stringify(reference);
    const matches = known.get(key) ?? carsMatching(reference, fleet);
    known.set(key, matches);
    const [match, twin] = matches;
    if (match && !twin) return match.id;
    const current = (match ? matches : fleet).find(({ id }) => id === currentId);
    return current && !contradicts(reference, current) ? current.id : null;
  };
}

/** A mail's bare name adds to an export's ids. A reference to another car replaces them. */
export function laterReference(earlier?: CarReference, later?: CarReference): CarReference | undefined {
  if (!earlier || !later) return later ?? earlier;
  const isOtherCar = later.anyOf
    ? !Object.values(earlier).some((part) => agrees(later.anyOf, part))
    : (['platformId', 'vin', 'name'] as const).some((part) => differs(later[part], earlier[part]));
  return isOtherCar || earlier.anyOf ? later : { ...earlier, ...later };
}

function hasNormalizedName(car: Vehicle, name?: string): boolean {
  const normalizedName = normalizeName(name);
  return normalizedName !== '' && [car.name, modelName(car)].map(normalizeName).includes(normalizedName);
}

function agrees(said?: string, own?: string | null): boolean {
  return Boolean(said && own) && comparable(said) === comparable(own);
}

function differs(said?: string, own?: string | null): boolean {
  return Boolean(said && own) && !agrees(said, own);
}
