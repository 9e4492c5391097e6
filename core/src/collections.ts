export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function chunks<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));
}

/** Many times as fast as `flat` on long lists. */
export const joined = <Item>(lists: Item[][]): Item[] => ([] as Item[]).concat(...lists);

export function sumOf<Item>(items: Iterable<Item>, amountOf: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += amountOf(item);
  return sum;
}

/** A sorted copy. Days and instants sort correctly as plain text. */
export function sortBy<Item>(
  items: Iterable<Item>,
  keyOf: (item: Item) => string | number,
  order: 'ascending' | 'descending' = 'ascending',
): Item[] {
  const sign = order === 'ascending' ? 1 : -1;
  return [...items]
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -sign : a.key > b.key ? sign : 0))
    .map(({ item }) => item);
}

/** Equality of JSON-like values, whatever the order of their keys. */
export function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => isSame(Reflect.get(a, key), Reflect.get(b, key)));
}

/** Computes once for each key and forgets nothing, so the keys must be few. */
export function cached<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  const known = new Map<Key, Result>();
  return (key) => {
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key) as Result;
  };
}

/**
 * Computes once for each value that is never altered, such as one kind's records. If there are further
 * arguments, it computes again whenever they differ from the last ones given with that value.
 */
export function memoized<Input extends object, Rest extends unknown[], Result>(
  compute: (input: Input, ...rest: Rest) => Result,
): (input: Input, ...rest: Rest) => Result {
  const known = new WeakMap<Input, { rest: Rest; result: Result }>();
  return (input, ...rest) => {
    const last = known.get(input);
    if (last?.rest.length === rest.length && last.rest.every((value, at) => value === rest[at])) return last.result;
    const result = compute(input, ...rest);
    known.set(input, { rest, result });
    return result;
  };
}
