import type { Books } from '../records/books';
import type { Kind, RecordOf } from '../records/kinds';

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
  const records: ReadonlyMap<string, object> = books[kind];
  let found =
    typeof filter.id === 'string' ? [records.get(filter.id)].filter((one) => one !== undefined) : [...records.values()];
  for (const [field, condition] of Object.entries(filter)) {
    const passes = testFor(condition);
    found = found.filter((record) => passes((record as Record<string, unknown>)[field]));
  }
  return found;
}

function testFor(condition: Condition): (value: unknown) => boolean {
  if (condition === null || typeof condition !== 'object') return (value) => value === condition;
  if ('after' in condition) return (value) => typeof value === 'string' && value > condition.after;
  if ('before' in condition) return (value) => typeof value === 'string' && value < condition.before;
  const allowed = new Set<unknown>(condition.oneOf);
  return (value) => allowed.has(value);
}
