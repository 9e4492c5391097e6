import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunks } from '@fleet/core/collections';
import { BATCH_SIZE } from '../records/store';

/** Works through a long list, letting other requests run in between. */
export async function inTurns<Item, Result>(items: Item[], work: (item: Item) => Result): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunks(items, BATCH_SIZE)) {
    results.push(...batch.map(work));
    await nextTurn();
  }
  return results;
}
