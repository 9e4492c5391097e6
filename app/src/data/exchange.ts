import { catchUp } from './catch-up';
import type { Send } from './http';
import type { Outbox } from './outbox';
import { sendBatch } from './send-batch';
import type { StoredCopy } from './stored-copy';

interface Parties {
  send: Send;
  outbox: Outbox;
  copy: StoredCopy;
  onProgress(records: number): void;
}

/**
 * Sends the outbox, fetches what is new, and only then drops the entries that the copy now shows.
 *
 * The server's word that it has an edit holds for this exchange only, as it may be restored from backup before
 * the next. Whatever is not dropped here goes again, to no second effect.
 */
export async function exchange(parties: Parties): Promise<void> {
  const { send, outbox, copy, onProgress } = parties;
  const { accepted, isFull, failure } = await sendBatch(send, outbox);
  const caughtUp = await catchUp(send, copy, onProgress);
  // A whole new copy may be of a history in which those versions are other writes.
  if (caughtUp.isReplaced && accepted.length > 0) return exchange(parties);
  await outbox.drop(accepted.filter(({ version }) => version <= caughtUp.version).map(({ entry }) => entry));
  if (failure) throw failure;
  if (isFull) return exchange(parties);
}
