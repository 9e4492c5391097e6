import { isSame } from '@fleet/core/collections';
import { type Books, type Change, revise } from '@fleet/core/records/books';
import { Refusal } from '@fleet/core/refusal';
import type { OutboxEntry } from './outbox';
import { dependsOn } from './parking';
import { tryEdit } from './view';

/** Empty if the rules refuse the edit in `books`. */
function getChanges(books: Books, { edit, madeAt }: OutboxEntry): Change[] {
  try {
    return tryEdit(books, edit, madeAt);
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
}

/**
 * The `entries` that can be sent ahead of those in `failedNumbers`. Such an entry changes no record that a deferred
 * entry changes, and has the same effects on `copy` with and without the deferred entries.
 */
export function findIndependentEntries(
  entries: OutboxEntry[],
  failedNumbers: ReadonlySet<number>,
  copy: Books,
): Set<OutboxEntry> {
  const withDeferred = revise(copy);
  const withoutDeferred = revise(copy);
  const independent = new Set<OutboxEntry>();
  const deferred: OutboxEntry[] = [];
  const deferredRecordIds = new Set<string>();

  for (const entry of entries) {
    const changes = getChanges(withDeferred.books, entry);
    const recordIds = [entry.edit.id, ...changes.map(({ id }) => id)];
    const isDeferred =
      failedNumbers.has(entry.number) ||
      recordIds.some((id) => deferredRecordIds.has(id)) ||
      deferred.some((earlier) => dependsOn(entry, earlier)) ||
      !isSame(changes, getChanges(withoutDeferred.books, entry));
    withDeferred.apply(changes);
    if (isDeferred) {
      deferred.push(entry);
      for (const id of recordIds) deferredRecordIds.add(id);
    } else {
      independent.add(entry);
      withoutDeferred.apply(changes);
    }
  }
  return independent;
}
