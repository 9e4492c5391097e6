import { setImmediate as nextTurn } from 'node:timers/promises';

/** A request may make a dozen queries, and at each it waits out a turn of every list that is being worked through. */
const TURN_MS = 0.25;

/** Works through a long list, letting other requests run in between. */
export async function inTurns<Item, Result>(
  items: Iterable<Item>,
  work: (item: Item) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let turnBegan = performance.now();
  for (const item of items) {
    const result = work(item);
    results.push(result instanceof Promise ? await result : result);
    if (performance.now() - turnBegan < TURN_MS) continue;
    await nextTurn();
    turnBegan = performance.now();
  }
  return results;
}

export async function groupInTurns<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Promise<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>();
  await inTurns(items, (item) => groups.get(keyOf(item))?.push(item) ?? groups.set(keyOf(item), [item]));
  return groups;
}
