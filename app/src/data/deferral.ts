import { isSame } from '@fleet/core/collections';
import { type Books, type Change, withChanges } from '@fleet/core/records/books';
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
  let withDeferred = copy;
  let withoutDeferred = copy;
  const independent = new Set<OutboxEntry>();
  const deferred: OutboxEntry[] = [];
  const deferredRecordIds = new Set<string>();

  for (const entry of entries) {
    const changes = getChanges(withDeferred, entry);
    const recordIds = [entry.edit.id, ...changes.map(({ id }) => id)];
    const isDeferred =
      failedNumbers.has(entry.number) ||
      recordIds.some((id) => deferredRecordIds.has(id)) ||
      deferred.some((earlier) => dependsOn(entry, earlier)) ||
      !isSame(changes, getChanges(withoutDeferred, entry));
    withDeferred = withChanges(withDeferred, changes);
    if (isDeferred) {
      deferred.push(entry);
      for (const id of recordIds) deferredRecordIds.add(id);
    } else {
      independent.add(entry);
      withoutDeferred = withChanges(withoutDeferred, changes);
    }
  }
  return independent;
}
