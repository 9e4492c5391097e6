import type { Books } from '../records/books';
import type { AnyRecord } from '../records/car-index';
import type { Kind, RecordOf } from '../records/kinds';
import type { RecordMap } from '../records/record-map';

export type Condition = string | boolean | null | { oneOf: string[] } | { after: string } | { before: string };
export type Filter<K extends Kind> = { [Field in keyof RecordOf<K>]?: Condition };

export interface Question {
  kind: Kind;
  filter: Record<string, Condition>;
}

/**
 * Work that stops to ask for the records it needs. The phone answers from memory and the server from
 * PostgreSQL, so a rule is written once and does no I/O itself.
 */
export type Lookup<Result> = Generator<Question, Result, unknown[]>;

export function* find<K extends Kind>(kind: K, filter: Filter<K> = {}): Lookup<RecordOf<K>[]> {
  return (yield { kind, filter: filter as Question['filter'] }) as RecordOf<K>[];
}

export function* findById<K extends Kind>(kind: K, id: string): Lookup<RecordOf<K> | undefined> {
  const [record] = yield* find(kind, { id } as Filter<K>);
  return record;
}

export function answerFrom<Result>(books: Books, lookup: Lookup<Result>): Result {
  let step = lookup.next();
  while (!step.done) step = lookup.next(matching(books, step.value));
  return step.value;
}

function matching(books: Books, { kind, filter }: Question): object[] {
  let found = findCandidates(books[kind], filter);
  for (const [field, condition] of Object.entries(filter)) {
    const passes = testFor(condition);
    found = found.filter((record) => passes((record as Record<string, unknown>)[field]));
  }
  return found;
}

/** A superset of the records that match `filter`, read from an index where one applies. */
function findCandidates(records: RecordMap<AnyRecord>, { id, vehicleId }: Question['filter']): object[] {
  if (typeof id === 'string') return [records.get(id)].filter((record) => record !== undefined);
  if (typeof vehicleId === 'string' || vehicleId === null) return records.byCar.get(vehicleId) ?? [];
  return [...records.values()];
}

function testFor(condition: Condition): (value: unknown) => boolean {
  if (condition === null || typeof condition !== 'object') return (value) => value === condition;
  if ('after' in condition) return (value) => typeof value === 'string' && value > condition.after;
  if ('before' in condition) return (value) => typeof value === 'string' && value < condition.before;
  const allowed = new Set<unknown>(condition.oneOf);
  return (value) => allowed.has(value);
}
