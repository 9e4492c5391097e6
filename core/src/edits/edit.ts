import type { Account } from '../account/account';
import type { Change } from '../records/books';
import type { DraftOf, FieldsOf, Kind, RecordOf } from '../records/kinds';
import type { Instant } from '../time/zones';
import type { Lookup } from './lookup';

/** One thing that a host asked for. It is what the outbox stores and what one request carries. */
export interface Edit {
  action: 'create' | 'update' | 'delete';
  kind: Kind;
  id: string;
  /** Only the fields that the host set, as the API writes them. */
  fields?: Record<string, unknown>;
  /** The count of `findDependents` when the edit was made. If it is higher by now, the edit is refused. */
  dependents?: number;
}

/** The header in which a request says when its edit was made, which may be weeks before it is sent. */
export const MADE_AT_HEADER = 'Made-At';

export interface EditContext {
  account: Account;
  /** When the edit was made. */
  now: Instant;
}

export interface Saving<K extends Kind> extends EditContext {
  /** Absent when the record is new. */
  previous: RecordOf<K> | undefined;
  /** The fields that this edit names. */
  stated: Partial<FieldsOf<K>>;
}

/** What is particular to editing one kind of record. Either step may throw a `Refusal`. */
export interface Rule<K extends Kind> {
  /** Returns the finished record, and whatever else changes with it. */
  save?(draft: DraftOf<K>, saving: Saving<K>): Change[] | Lookup<Change[]>;
  /** Returns what changes besides the record and those that refer to it. */
  delete?(record: RecordOf<K>, context: EditContext): Change[] | Lookup<Change[]>;
}
