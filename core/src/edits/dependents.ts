import { groupBy } from '../collections';
import type { Change } from '../records/books';
import { kinds } from '../records/kinds';
import { Refusal } from '../refusal';
import { counted } from '../reports/caveats';
import { listed } from '../wording';
import type { Edit } from './edit';

/**
 * The deletions in `changes` besides that of `edit`'s own record. The expenses that an update deletes are excluded:
 * they follow from its record's fields, and the server adds scheduled ones by itself. Their receipts are included.
 */
export function findDependents(changes: Change[], edit: Edit): Change[] {
  const deletions = changes
    .filter(({ id, record }) => !record && id !== edit.id)
    .filter(({ kind }) => edit.action === 'delete' || kind !== 'expenses');
  return [...new Map(deletions.map((deletion) => [deletion.id, deletion])).values()];
}

/** For example, `2 trips, 1 expense and 1 receipt`. */
export function describeDependents(dependents: Change[], formatCount = counted): string {
  const byNoun = groupBy(dependents, ({ kind }) => kinds[kind].noun);
  return listed([...byNoun].map(([noun, { length }]) => formatCount(length, noun)));
}

/** Throws a `Refusal` if `changes` delete more records than `edit.dependents` allows. */
export function checkDependents(changes: Change[], edit: Edit): void {
  if (edit.dependents === undefined) return;
  const dependents = findDependents(changes, edit);
  if (dependents.length <= edit.dependents) return;
  const message = `Something was added meanwhile. This change would now also delete ${describeDependents(dependents)}.`;
  throw new Refusal('changed_meanwhile', message);
}
