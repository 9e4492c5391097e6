import { type CarRecord, copyCarIndex, updateCarIndex } from './car-index';
import { type Kind, kindNames, type RecordOf } from './kinds';

/** All of one account's records, by kind and id. A kind's map is replaced when it changes, never altered. */
export type Books = { readonly [K in Kind]: ReadonlyMap<string, RecordOf<K>> };

/** A record's new value, or null when it is deleted. */
export interface Change<K extends Kind = Kind> {
  kind: K;
  id: string;
  record: RecordOf<K> | null;
}

export const put = <K extends Kind>(kind: K, record: RecordOf<K>): Change => ({ kind, id: record.id, record });
export const remove = (kind: Kind, id: string): Change => ({ kind, id, record: null });

export const emptyBooks = Object.fromEntries(kindNames.map((kind) => [kind, new Map()])) as unknown as Books;

export interface Revision {
  /** Each `apply` replaces it. Do not keep an intermediate value, whose maps the next `apply` can modify. */
  books: Books;
  apply(changes: Iterable<Change>): void;
}

/** New books that take changes in several steps, copying each changed kind only once. */
export function revise(original: Books): Revision {
  const copies = new Map<Kind, Map<string, unknown>>();
  const revision: Revision = {
    books: original,
    apply(changes) {
      for (const { kind, id, record } of changes) {
        let records = copies.get(kind);
        if (!records) {
          records = new Map<string, unknown>(original[kind]);
          copyCarIndex(original[kind], records);
          copies.set(kind, records);
        }
        // Only kinds with a `vehicleId` have a car index.
        updateCarIndex(records, records.get(id) as CarRecord | undefined, record as CarRecord | null);
        if (record) records.set(id, record);
        else records.delete(id);
      }
      revision.books = { ...original, ...Object.fromEntries(copies) };
    },
  };
  return revision;
}

export function withChanges(books: Books, changes: Iterable<Change>): Books {
  const revision = revise(books);
  revision.apply(changes);
  return revision.books;
}
