import { catchUp } from './catch-up';
import { findIndependentEntries } from './deferral';
import type { Send } from './http';
import type { Outbox, OutboxEntry } from './outbox';
import { sortOut } from './parking';
import { type EntryFailure, sendBatch } from './send-batch';
import type { StoredCopy } from './stored-copy';

interface Parties {
  send: Send;
  outbox: Outbox;
  copy: StoredCopy;
  /** The entries that failed since an exchange last reached the end of the outbox. `exchange` updates it. */
  failedNumbers: Set<number>;
  onProgress(records: number): void;
  /** Called as soon as an entry times out, because the requests that follow may each take as long. */
  onTimeout(): void;
}

/**
 * Sends the outbox in order. If an entry fails or times out but the server still serves `/changes`, sends the entries
 * that are independent of it, and resolves to that failure.
 *
 * A second failure rejects, which limits the load on a busy server. The next exchange retries the first failed entry
 * and then resumes after the second, so any number of failing entries is eventually passed.
 */
export async function exchange(parties: Parties): Promise<EntryFailure | undefined> {
  const { outbox, copy, failedNumbers } = parties;
  const firstFailure = await sendAndFetch(parties, () => true);
  if (firstFailure) {
    failedNumbers.add(firstFailure.entryNumber);
    const { ready } = sortOut(outbox.store.getState().entries);
    const independent = findIndependentEntries(ready, failedNumbers, copy.books());
    const secondFailure = independent.size > 0 && (await sendAndFetch(parties, (entry) => independent.has(entry)));
    if (secondFailure) {
      failedNumbers.add(secondFailure.entryNumber);
      throw firstFailure;
    }
  }
  failedNumbers.clear();
  return firstFailure;
}

/**
 * Sends the entries that match `shouldSend` until one fails, fetches what is new, and only then drops the entries that
 * the copy now shows.
 *
 * The server's acknowledgement is valid for this call only, as it may be restored from backup before the next.
 * Whatever is not dropped here is sent again, to no second effect.
 */
async function sendAndFetch(
  parties: Parties,
  shouldSend: (entry: OutboxEntry) => boolean,
): Promise<EntryFailure | undefined> {
  const { send, outbox, copy, onProgress, onTimeout } = parties;
  const { accepted, isFull, failure } = await sendBatch(send, outbox, shouldSend);
  if (failure?.reason === 'timeout') onTimeout();
  const caughtUp = await catchUp(send, copy, onProgress);
  // A whole new copy may be of a history in which those versions are other writes.
  if (caughtUp.isReplaced && accepted.length > 0) return sendAndFetch(parties, shouldSend);
  await outbox.drop(accepted.filter(({ version }) => version <= caughtUp.version).map(({ entry }) => entry));
  return isFull ? sendAndFetch(parties, shouldSend) : failure;
}
