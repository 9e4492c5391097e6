import { put } from '@fleet/core/records/books';
import { findRecords, saveChanges } from '../records/store';
import type { Write } from '../records/write';

/** Adds the account's thread to the support queue at `write.now`. A thread that is already queued keeps its position. */
export async function enqueueThread(write: Write): Promise<void> {
  const [thread] = await findRecords(write, 'threads', { waitingSince: null });
  if (thread) await saveChanges(write, [put('threads', { ...thread, waitingSince: write.now })]);
}
