import { groupBy } from '../collections';

export type AnyRecord = { id: string; vehicleId?: string | null };

/**
 * Records grouped by `vehicleId`, with those that have none under null. A car keeps the same array until one of its
 * records changes, so an edit does not invalidate what is `memoized` for other cars.
 */
export type CarIndex<Item> = ReadonlyMap<string | null, Item[]>;

/** An insert has no `before`, and a delete no `after`. */
interface Update<Item> {
  before: Item | undefined;
  after: Item | undefined;
}

const getVehicleId = ({ vehicleId }: AnyRecord): string | null => vehicleId ?? null;

export function buildCarIndex<Item extends AnyRecord>(records: Iterable<Item>): CarIndex<Item> {
  return groupBy(records, getVehicleId);
}

/**
 * Returns a copy of `index` with `updates` applied, at most one for each id. A record that stays with its car keeps
 * its position, and an inserted or moved one is appended.
 */
export function updateCarIndex<Item extends AnyRecord>(index: CarIndex<Item>, updates: Update<Item>[]): CarIndex<Item> {
  const replacements = new Map<Item, Item[]>();
  const appended: Item[] = [];
  for (const { before, after } of updates) {
    const hasSameCar = before && after && getVehicleId(before) === getVehicleId(after);
    if (before) replacements.set(before, hasSameCar ? [after] : []);
    if (after && !hasSameCar) appended.push(after);
  }

  const updated = new Map(index);
  for (const vehicleId of buildCarIndex(replacements.keys()).keys()) {
    const group = index.get(vehicleId)?.flatMap((record) => replacements.get(record) ?? record);
    if (group?.length) updated.set(vehicleId, group);
    else updated.delete(vehicleId);
  }
  for (const [vehicleId, records] of buildCarIndex(appended))
    updated.set(vehicleId, updated.get(vehicleId)?.concat(records) ?? records);
  return updated;
}
