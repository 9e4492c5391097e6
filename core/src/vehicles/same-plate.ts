import { comparable } from '../imports/car-reference';
import type { Vehicle } from './vehicle';

/** Imports cannot tell two cars with one plate apart. */
export function otherCarWithPlate(cars: Vehicle[], plate: string | null, ownId?: string): Vehicle | undefined {
  const wanted = comparable(plate);
  return wanted ? cars.find((car) => car.id !== ownId && comparable(car.plate) === wanted) : undefined;
}
