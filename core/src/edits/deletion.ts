import { type Change, put, remove } from '../records/books';
import type { Kind } from '../records/kinds';
import { references } from '../records/references';
import { find, type Lookup } from './lookup';

/** Deletes records, and deletes or unlinks those that refer to them. */
export function* deletionOf(kind: Kind, ids: string[]): Lookup<Change[]> {
  if (ids.length === 0) return [];
  let changes = ids.map((id) => remove(kind, id));
  for (const { from, field, onDelete } of references.filter(({ to }) => to === kind)) {
    const referring = yield* find(from, { [field]: { oneOf: ids } });
    changes = changes.concat(
      onDelete === 'delete'
        ? yield* deletionOf(
            from,
            referring.map(({ id }) => id),
          )
        : referring.map((record) => put(from, { ...record, [field]: null })),
    );
  }
  // A record can be reached twice. It changes once, and being deleted outranks being unlinked.
  const byRecord = new Map<string, Change>();
  for (const change of changes) {
    const key = `${change.kind} ${change.id}`;
    if (byRecord.get(key)?.record !== null) byRecord.set(key, change);
  }
  return [...byRecord.values()];
}
