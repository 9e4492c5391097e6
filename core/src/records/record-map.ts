import { sumOf } from '../collections';
import { type AnyRecord, buildCarIndex, type CarIndex, updateCarIndex } from './car-index';

/**
 * An immutable map of one kind's records by id, indexed by car.
 *
 * Copying a `Map` rehashes every key, which is too slow for each edit to a large fleet. So all versions share one
 * append-only `slotsById`, and each has its own `slots` array, which is cheap to copy.
 */
export class RecordMap<Item extends AnyRecord> {
  readonly size: number;

  private constructor(
    private readonly slotsById: Map<string, number>,
    /** A slot is empty if its record is deleted, or exists only in another version. */
    private readonly slots: readonly (Item | undefined)[],
    readonly byCar: CarIndex<Item>,
  ) {
    this.size = sumOf(byCar.values(), ({ length }) => length);
  }

  /** The ids of `records` must be distinct. */
  static from<Item extends AnyRecord>(records: readonly Item[]): RecordMap<Item> {
    const slotsById = new Map<string, number>();
    for (const { id } of records) slotsById.set(id, slotsById.size);
    return new RecordMap(slotsById, records, buildCarIndex(records));
  }

  get(id: string): Item | undefined {
    const slot = this.slotsById.get(id);
    return slot === undefined ? undefined : this.slots[slot];
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  /** In order of insertion. */
  values(): readonly Item[] {
    const hasEmptySlots = this.size < this.slots.length;
    return (hasEmptySlots ? this.slots.filter(Boolean) : this.slots) as Item[];
  }

  keys(): string[] {
    return this.values().map(({ id }) => id);
  }

  /** Returns a new version with `changes` applied in order. A null `record` deletes its `id`. */
  withChanges(changes: Iterable<{ id: string; record: Item | null }>): RecordMap<Item> {
    // Every account starts from the maps of `emptyBooks`, which must not accumulate their ids.
    const slotsById = this.size > 0 ? this.slotsById : new Map<string, number>();
    const slots = this.slots.slice();
    const changedSlots = new Set<number>();
    for (const { id, record } of changes) {
      const slot = slotsById.get(id) ?? slotsById.size;
      slotsById.set(id, slot);
      slots[slot] = record ?? undefined;
      changedSlots.add(slot);
    }
    const updates = Array.from(changedSlots, (slot) => ({ before: this.slots[slot], after: slots[slot] }));
    return new RecordMap(slotsById, slots, updateCarIndex(this.byCar, updates));
  }
}
