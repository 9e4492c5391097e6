import { groupBy } from '../collections';

export type Items<Item> = { values(): Iterable<Item> };
export type CarRecord = { vehicleId: string | null };
type CarIndex<Item = CarRecord> = Map<string | null, Item[]>;

/** Each update copies a group, so more updates than this can cost more than rebuilding the index. */
const UPDATE_LIMIT = 100;

const indexes = new WeakMap<object, CarIndex>();
const updateCounts = new WeakMap<CarIndex, number>();
const groupsByFirstRecord = new WeakMap<CarRecord, CarRecord[]>();

/**
 * Groups `records` by `vehicleId`, in their order. A car keeps the same array until one of its records changes, so
 * an edit does not invalidate what is `memoized` for other cars.
 */
export function getCarIndex<Item extends CarRecord>(records: Items<Item>): ReadonlyMap<string | null, Item[]> {
  if (!indexes.has(records)) indexes.set(records, buildCarIndex(records));
  return indexes.get(records) as CarIndex<Item>;
}

function buildCarIndex(records: Items<CarRecord>): CarIndex {
  const index = groupBy(records.values(), ({ vehicleId }) => vehicleId);
  for (const [vehicleId, group] of index) index.set(vehicleId, reuseEqualGroup(group));
  return index;
}

/** Returns an earlier array with the same records as `group`, if there is one. */
function reuseEqualGroup(group: CarRecord[]): CarRecord[] {
  const firstRecord = group[0] as CarRecord;
  const earlier = groupsByFirstRecord.get(firstRecord);
  if (earlier?.length === group.length && earlier.every((record, position) => record === group[position]))
    return earlier;
  groupsByFirstRecord.set(firstRecord, group);
  return group;
}

/** Gives `copy` the index of `original`, if that has one. Each change to `copy` must then call `updateCarIndex`. */
export function copyCarIndex(original: object, copy: object): void {
  const index = indexes.get(original);
  if (index) indexes.set(copy, new Map(index));
}

/** Replaces `before` with `after` in the index of `records`. An insert has no `before`, and a delete no `after`. */
export function updateCarIndex(records: object, before: CarRecord | undefined, after: CarRecord | null): void {
  const index = indexes.get(records);
  const changed = before ?? after;
  if (!index || !changed) return;

  const updateCount = (updateCounts.get(index) ?? 0) + 1;
  updateCounts.set(index, updateCount);
  // A moved record's position in its new group is unknown, so `getCarIndex` has to rebuild the index.
  const hasMoved = after !== null && after.vehicleId !== changed.vehicleId;
  if (hasMoved || updateCount > UPDATE_LIMIT) {
    indexes.delete(records);
    return;
  }

  const group = [...(index.get(changed.vehicleId) ?? [])];
  const position = before ? group.indexOf(before) : group.length;
  if (after) group[position] = after;
  else group.splice(position, 1);
  if (group.length > 0) index.set(changed.vehicleId, reuseEqualGroup(group));
  else index.delete(changed.vehicleId);
}
