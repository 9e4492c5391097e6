import { groupBy } from '../collections';
import type { AnyRecord } from './car-index';
import { type Kind, kindNames, type RecordOf } from './kinds';
import { RecordMap } from './record-map';

/** All of one account's records, by kind and id. A kind's map is replaced when it changes, never altered. */
export type Books = { readonly [K in Kind]: RecordMap<RecordOf<K>> };

/** A record's new value, or null when it is deleted. */
export interface Change<K extends Kind = Kind> {
  kind: K;
  id: string;
  record: RecordOf<K> | null;
}

export const put = <K extends Kind>(kind: K, record: RecordOf<K>): Change => ({ kind, id: record.id, record });
export const remove = (kind: Kind, id: string): Change => ({ kind, id, record: null });

export function createBooks(getRecords: (kind: Kind) => AnyRecord[]): Books {
  return Object.fromEntries(kindNames.map((kind) => [kind, RecordMap.from(getRecords(kind))])) as Books;
}

export const emptyBooks = createBooks(() => []);

export function withChanges(books: Books, changes: Iterable<Change>): Books {
  const updated: Record<Kind, RecordMap<AnyRecord>> = { ...books };
  for (const [kind, changesOfKind] of groupBy(changes, (change) => change.kind))
    updated[kind] = updated[kind].withChanges(changesOfKind);
  return updated as Books;
}
