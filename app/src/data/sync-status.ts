import { NoAnswer } from './http';

export interface SyncStatus {
  /** Why the last exchange with the server failed. */
  failure: Error | null;
  /** Edits are not reaching the server in the moment that they usually take. */
  isDelayed: boolean;
  /** How many records a long fetch has brought so far. */
  fetched: number;
}

/** The phone's disk would not take a write. */
export class StorageFailure extends Error {}

export type Trouble = NoAnswer['reason'] | 'storage' | 'unknown';

export function troubleOf(failure: Error): Trouble {
  if (failure instanceof NoAnswer) return failure.reason;
  return failure instanceof StorageFailure ? 'storage' : 'unknown';
}
