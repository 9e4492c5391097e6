import { randomUUID } from 'node:crypto';
import { groupBy, sumOf } from '@fleet/core/collections';
import type { EditContext } from '@fleet/core/edits/edit';
import { comparable, normalizeName } from '@fleet/core/imports/car-reference';
import { carFromReference } from '@fleet/core/imports/link-cars';
import type { CarChoice, FileCar } from '@fleet/core/imports/upload';
import type { StatementKind } from '@fleet/core/statements/layout';
import { modelName, type Vehicle } from '@fleet/core/vehicles/vehicle';
import { sql } from 'kysely';
import type { Scope } from '../db/scope';
import { findRecords } from '../records/store';
import { refuseTooManyCars, unknownCar } from '../uploads/file-cars';
import { recall } from './memory';
import type { Line } from './read-line';

export interface LinkedCars {
  inFile: FileCar[];
  added: Vehicle[];
  /** The links that the host made, which the next file should follow. */
  learned: Map<string, { vehicleId: string }>;
  carOf(line: Line): string | null;
  exists(vehicleId: string | null | undefined): boolean;
}

/** Links each tag, plate or name in a file to a car. Only a unique match counts. */
export async function linkCars(
  scope: Scope & EditContext,
  kind: StatementKind,
  lines: Line[],
  chosen: Record<string, CarChoice> = {},
): Promise<LinkedCars> {
  const named = groupBy(lines, ({ car }) => comparable(car));
  named.delete('');
  refuseTooManyCars(named.size);
  const fleet = await findRecords(scope, 'vehicles');
  const ids = new Set(fleet.map(({ id }) => id));
  const exists = (id: string | null | undefined): boolean => ids.has(id ?? '');
  const remembered = await recall(scope, 'car', [...named.keys()]);
  const indexes = namings.map((nameOf) => groupBy(fleet, (car) => comparable(nameOf(car))));
  let formerPlates: Index | undefined;

  async function proposedFor(written: string): Promise<CarChoice> {
    let found = search(indexes, written);
    const earlier = remembered.get(comparable(written))?.vehicleId;
    if (found.length !== 1 && earlier && exists(earlier)) return earlier;
    if (found.length === 0) {
      formerPlates ??= await platesInImports(scope);
      found = search([formerPlates], written);
    }
    if (found.length === 0) found = fleet.filter(({ name }) => normalizeName(name) === normalizeName(written));
    const [match, twin] = found;
    if (match) return twin ? 'unassigned' : match.id;
    return kind === 'trip_sheet' ? 'add' : 'unassigned';
  }

  const links = new Map<string, string>();
  const [first, second] = fleet.filter(({ status }) => status !== 'inactive');
  // A host with one car should never have to pick it.
  if (first && !second && named.size === 0) links.set('', first.id);
  const carOf = ({ car }: Line): string | null => links.get(comparable(car)) ?? null;
  const cars: LinkedCars = { inFile: [], added: [], learned: new Map(), carOf, exists };
  for (const [key, own] of named) {
    const name = own[0]?.car ?? key;
    const choice = chosen[key] ?? (await proposedFor(name));
    const total = sumOf(own, ({ amount, fee }) => amount - fee);
    cars.inFile.push({ key, name, plate: null, choice, rows: own.length, total });
    if (choice === 'unassigned') continue;
    if (choice !== 'add' && !exists(choice)) throw unknownCar();
    const addedCar = cars.added.find((car) => normalizeName(car.name) === normalizeName(name));
    const vehicleId = choice === 'add' ? (addedCar?.id ?? randomUUID()) : choice;
    if (choice === 'add' && !addedCar) cars.added.push(carFromReference(vehicleId, { name }, false, scope));
    if (chosen[key] || choice === 'add') cars.learned.set(key, { vehicleId });
    ids.add(vehicleId);
    links.set(key, vehicleId);
  }
  return cars;
}

/** Returns `cars` without the cars to add that the host has not `chosen` and that none of `tickedRows` uses. */
export function omitUnusedCars(
  cars: LinkedCars,
  tickedRows: { vehicleId: string | null }[],
  chosen: Record<string, CarChoice> = {},
): LinkedCars {
  const usedIds = new Set(tickedRows.map(({ vehicleId }) => vehicleId));
  const learned = new Map([...cars.learned].filter(([key, { vehicleId }]) => chosen[key] || usedIds.has(vehicleId)));
  const keptIds = new Set(Array.from(learned.values(), ({ vehicleId }) => vehicleId));
  return {
    ...cars,
    learned,
    added: cars.added.filter(({ id }) => keptIds.has(id)),
    inFile: cars.inFile.map((car) =>
      car.choice === 'add' && !learned.has(car.key) ? { ...car, choice: 'unassigned' } : car,
    ),
  };
}

type Index = Map<string, { id: string }[]>;

/** The ways in which a file can name a car, surest first. */
const namings: ((car: Vehicle) => string | null)[] = [
  (car) => car.tollTag?.replace(/^0+/, '') ?? null,
  (car) => car.plate,
  (car) => car.vin,
  (car) => car.name,
  modelName,
  (car) => `${car.year} ${car.make} ${car.model}`,
  (car) => `${car.make} ${car.model}`,
  (car) => car.model,
];

function search(indexes: Index[], written: string): { id: string }[] {
  // Agencies put the state before a plate, and zeros before a tag.
  const spellings = [written, written.replace(/^([A-Z]{2}[ -]+#?|0+)/i, '')].map(comparable).filter(Boolean);
  return spellings.flatMap((key) => indexes.map((index) => index.get(key))).find(Boolean) ?? [];
}

/** A toll can be billed to a plate that the car has since given up, which its older trips still name. */
async function platesInImports({ tx, accountId }: Scope): Promise<Index> {
  const { rows } = await sql<{ plate: string | null; id: string }>`
    select distinct payload -> 'car' ->> 'plate' as plate, trips.vehicle_id as id
    from import_events join trips using (account_id, external_ref, platform_name)
    where account_id = ${accountId} and trips.vehicle_id is not null`.execute(tx);
  return groupBy(rows, ({ plate }) => comparable(plate));
}
