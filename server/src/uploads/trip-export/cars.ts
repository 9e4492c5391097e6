import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { isSame, joined, sumOf } from '@fleet/core/collections';
import type { EditContext } from '@fleet/core/edits/edit';
import {
  type CarFinder,
  type CarReference,
  carFinder,
  carKey,
  carsMatching,
  contradicts,
} from '@fleet/core/imports/car-reference';
import { carFromReference, proposeLinks, withoutReference, withReference } from '@fleet/core/imports/link-cars';
import type { CarChoice, Problem, TripExportReport } from '@fleet/core/imports/upload';
import { type Change, put } from '@fleet/core/records/books';
import type { Instant } from '@fleet/core/time/zones';
import { sortOutReadings, withReading } from '@fleet/core/vehicles/odometer';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { sql } from 'kysely';
import { matchAccount, rowsWithAny } from '../../db/plans';
import type { Scope } from '../../db/scope';
import { groupInTurns } from '../../in-turns';
import { findRecords } from '../../records/store';
import { refuseTooManyCars, unknownCar } from '../file-cars';
import type { ExportRow } from './read-row';

export interface CarPlan {
  cars: TripExportReport['cars'];
  changes: Change[];
  problems: Problem[];
  carFor: CarFinder;
}

interface FileCar {
  key: string;
  reference: CarReference;
  rows: ExportRow[];
}

/** Links each car of a file to one in the fleet or adds it, and brings its plate and mileage up to date. */
export async function planCars(
  scope: Scope & EditContext,
  rows: ExportRow[],
  writtenAt: Instant,
  chosen: Record<string, CarChoice> = {},
): Promise<CarPlan> {
  const inFile = [...(await groupInTurns(rows, ({ facts }) => carKey(facts.car)))].map(
    ([key, ofCar]): FileCar => ({ key, rows: ofCar, reference: ofCar.at(-1)?.facts.car ?? {} }),
  );
  refuseTooManyCars(inFile.length);
  const stored = await findRecords(scope, 'vehicles');
  const proposed = proposeLinks(
    inFile.map(({ reference }) => reference),
    stored,
  );
  const fleet = new Map(stored.map((car) => [car.id, car]));
  const links = new Map<string, string | null>();
  const cars: CarPlan['cars'] = [];
  const problems: Problem[] = [];

  function carChosen({ reference }: FileCar, choice: CarChoice): Vehicle | undefined {
    if (choice === 'unassigned') return undefined;
    if (choice === 'add') {
      const names = [...inFile.map((other) => other.reference.name), ...stored.map(({ name }) => name)];
      return carFromReference(
        randomUUID(),
        reference,
        names.filter((name) => name === reference.name).length > 1,
        scope,
      );
    }
    if (!fleet.has(choice)) throw unknownCar();
    return fleet.get(choice);
  }

  for (const fileCar of inFile) {
    const { key, reference } = fileCar;
    const isCertain = stored.length === 0 || carsMatching({ ...reference, name: undefined }, stored).length === 1;
    const earlierCar = isCertain || !key ? undefined : fleet.get((await carOfStoredTrips(scope, fileCar)) ?? '');
    // Turo can move a trip to another car, which is then not the one that the trip was on.
    const earlierChoice = earlierCar && !contradicts(reference, earlierCar) ? earlierCar.id : undefined;
    const choice = chosen[key] ?? earlierChoice ?? proposed.get(key) ?? 'unassigned';
    const car = carChosen(fileCar, choice);
    if (car) {
      if (chosen[key]) for (const other of fleet.values()) fleet.set(other.id, withoutReference(other, reference));
      const { accepted, rejected } = sortOutReadings(joined(fileCar.rows.map(readingsOf)), car);
      fleet.set(car.id, withReading(withReference(car, reference, writtenAt), accepted.at(-1)));
      for (const { row, mileage } of rejected) {
        const message = `The odometer reads ${mileage.toLocaleString('en')}, which does not fit the car’s other readings. The mileage ignores it.`;
        problems.push({ row, message, unreadable: false });
      }
    }
    links.set(key, car?.id ?? null);
    const total = sumOf(fileCar.rows, ({ facts }) => facts.earnings);
    cars.push({
      key,
      name: reference.name ?? null,
      plate: reference.plate ?? null,
      choice,
      trips: fileCar.rows.length,
      total,
    });
    await nextTurn();
  }

  const changed = [...fleet.values()].filter((car, at) => !isSame(car, stored[at]));
  const inFleet = carFinder([...fleet.values()]);
  return {
    cars,
    problems,
    changes: changed.map((car) => put('vehicles', car)),
    carFor(reference, currentId) {
      const linked = links.get(carKey(reference));
      return linked === undefined ? inFleet(reference, currentId) : (linked ?? currentId);
    },
  };
}

function readingsOf({ number, facts }: ExportRow): { row: number; at: string; mileage: number }[] {
  return [
    { row: number, at: facts.pickupLocal, mileage: facts.startOdometer ?? 0 },
    { row: number, at: facts.returnLocal, mileage: facts.endOdometer ?? 0 },
  ].filter(({ mileage }) => mileage > 0);
}

/** Where these trips went last time, if they all went to one car. */
async function carOfStoredTrips({ tx, accountId }: Scope, { rows }: FileCar): Promise<string | undefined> {
  const references = rows.map(({ externalRef }) => externalRef);
  const trips = rowsWithAny('trips', 'externalRef', references, matchAccount(accountId));
  const cars = await sql<{ vehicleId: string | null }>`select distinct vehicle_id from ${trips}`.execute(tx);
  const [first, second] = cars.rows;
  return second ? undefined : (first?.vehicleId ?? undefined);
}
