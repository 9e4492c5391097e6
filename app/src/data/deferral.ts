import { isSame } from '@fleet/core/collections';
import { type Books, type Change, withChanges } from '@fleet/core/records/books';
import type { OutboxEntry } from './outbox';
import { dependsOn } from './parking';
import { getChanges } from './view';

interface DeferredEntry {
  entry: OutboxEntry;
  /** Its effects when the outbox is applied in order. */
  changes: Change[];
}

/** Each independent entry costs one replay of every deferred entry, which is quadratic without a limit. */
const REPLAY_LIMIT = 2000;

/** Whether each of `deferred` still has its `changes` when they are applied to `books` in order. */
function hasSameEffects(deferred: DeferredEntry[], books: Books): boolean {
  let replayed = books;
  for (const { entry, changes } of deferred) {
    if (!isSame(changes, getChanges(replayed, entry))) return false;
    replayed = withChanges(replayed, changes);
  }
  return true;
}

/**
 * The `entries` that can be sent ahead of those in `failedNumbers`. Such an entry changes no record that a deferred
 * entry changes, and sending it first alters neither its own effects on `copy` nor those of the deferred entries.
 * The search ends at `REPLAY_LIMIT`, and the next exchange finds the rest.
 */
export function findIndependentEntries(
  entries: OutboxEntry[],
  failedNumbers: ReadonlySet<number>,
  copy: Books,
): Set<OutboxEntry> {
  let withDeferred = copy;
  let withoutDeferred = copy;
  const independent = new Set<OutboxEntry>();
  const deferred: DeferredEntry[] = [];
  const deferredRecordIds = new Set<string>();

  for (const entry of entries) {
    const changes = getChanges(withDeferred, entry);
    const recordIds = [entry.edit.id, ...changes.map(({ id }) => id)];
    const isDeferred =
      failedNumbers.has(entry.number) ||
      recordIds.some((id) => deferredRecordIds.has(id)) ||
      deferred.some((earlier) => dependsOn(entry, earlier.entry)) ||
      !isSame(changes, getChanges(withoutDeferred, entry)) ||
      !hasSameEffects(deferred, withChanges(withoutDeferred, changes));
    withDeferred = withChanges(withDeferred, changes);
    if (isDeferred) {
      deferred.push({ entry, changes });
      for (const id of recordIds) deferredRecordIds.add(id);
    } else {
      independent.add(entry);
      if (independent.size * deferred.length >= REPLAY_LIMIT) break;
      withoutDeferred = withChanges(withoutDeferred, changes);
    }
  }
  return independent;
}
