import type { Vehicle } from './vehicle';

/** With the plate, which tells twins apart. */
export function carLabel({ name, plate }: Pick<Vehicle, 'name' | 'plate'>): string {
  return plate && !name.includes(plate) ? `${name} (${plate})` : name;
}

/** The name of `car`, with its plate if another of `vehicles` has the same name. */
export function getDistinctName(car: Vehicle, vehicles: readonly Vehicle[]): string {
  return vehicles.some(({ id, name }) => id !== car.id && name === car.name) ? carLabel(car) : car.name;
}
