import { memoized } from '@fleet/core/collections';
import { checkDependents } from '@fleet/core/edits/dependents';
import type { Edit } from '@fleet/core/edits/edit';
import { effectsOf } from '@fleet/core/edits/effects';
import { answerFrom } from '@fleet/core/edits/lookup';
import { type Books, type Change, withChanges } from '@fleet/core/records/books';
import { Refusal } from '@fleet/core/refusal';
import type { Instant } from '@fleet/core/time/zones';
import type { OutboxEntry } from './outbox';

/** What the screens show: the copy, with the unsent edits applied. */
export interface View {
  books: Books;
  /** The records that those edits touch. */
  waitingIds: ReadonlySet<string>;
  madeFrom: { copy: Books; entries: OutboxEntry[] };
}

/** Memoized on the edit's parts, because a save tries it twice: to validate it, and with `dependents` for the view. */
const computeChanges = memoized(
  (books: Books, action: Edit['action'], kind: Edit['kind'], id: string, fields: Edit['fields'], now: Instant) => {
    const [account] = books.accounts.values();
    if (!account) throw new Refusal('busy', 'The account is still being fetched');
    return answerFrom(books, effectsOf({ action, kind, id, fields }, { account, now }));
  },
);

/** What `edit` would change in `books`. Throws the `Refusal` that the server would give. */
export function tryEdit(books: Books, edit: Edit, now: Instant): Change[] {
  const changes = computeChanges(books, edit.action, edit.kind, edit.id, edit.fields, now);
  checkDependents(changes, edit);
  return changes;
}

/** The result of `compute`, or no changes if it throws a `Refusal`. */
export function ignoreRefusal(compute: () => Change[]): Change[] {
  try {
    return compute();
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
}

/** Empty if the rules refuse `edit` in `books`. */
export function getChanges(books: Books, { edit, madeAt }: Pick<OutboxEntry, 'edit' | 'madeAt'>): Change[] {
  return ignoreRefusal(() => tryEdit(books, edit, madeAt));
}

function leadsTo({ madeFrom }: View, copy: Books, entries: OutboxEntry[]): boolean {
  return madeFrom.copy === copy && madeFrom.entries.every((entry, at) => entry === entries[at]);
}

/** It builds on the last view where it can, so the kinds that a new edit leaves alone are not worked through again. */
export function viewOf(copy: Books, entries: OutboxEntry[], last?: View): View {
  const base = last && leadsTo(last, copy, entries) ? last : undefined;
  let books = base?.books ?? copy;
  const waitingIds = new Set(base?.waitingIds);
  for (const { edit, madeAt } of entries.slice(base?.madeFrom.entries.length)) {
    try {
      const changes = tryEdit(books, edit, madeAt);
      books = withChanges(books, changes);
      for (const { id } of changes) waitingIds.add(id);
    } catch (error) {
      // The copy has moved on since this edit was made. The server decides what becomes of it.
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return { books: waitingIds.size > 0 ? books : copy, waitingIds, madeFrom: { copy, entries } };
}
