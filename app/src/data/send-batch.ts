import { type Edit, MADE_AT_HEADER } from '@fleet/core/edits/edit';
import { kinds } from '@fleet/core/records/kinds';
import { Refusal } from '@fleet/core/refusal';
import { NoAnswer, type Request, type Send } from './http';
import type { Outbox, OutboxEntry } from './outbox';
import { dropSuperseded, sortOut } from './parking';

/** The request for one outbox entry timed out, or got a 5xx or a reply that is not the API's. */
export class EntryFailure extends NoAnswer {
  constructor(
    readonly entryNumber: number,
    reason: 'server' | 'timeout',
  ) {
    super(reason);
  }
}

export interface Batch {
  accepted: { entry: OutboxEntry; version: number }[];
  /** More entries may be ready. */
  isFull: boolean;
  /** The server failed on the entry after these. */
  failure?: EntryFailure;
}

/** A connection that keeps breaking must still get through a long outbox. */
const BATCH_SIZE = 20;

/** Sends the first ready entries that match `shouldSend` in order, and parks those that are refused. */
export async function sendBatch(
  send: Send,
  outbox: Outbox,
  shouldSend: (entry: OutboxEntry) => boolean,
): Promise<Batch> {
  const accepted: Batch['accepted'] = [];
  const isUnsent = ({ number }: OutboxEntry): boolean => accepted.every(({ entry }) => entry.number !== number);
  try {
    while (accepted.length < BATCH_SIZE) {
      await dropSuperseded(outbox);
      const entry = sortOut(outbox.store.getState().entries).ready.filter(shouldSend).find(isUnsent);
      if (!entry) break;
      const verdict = await sendEntry(send, entry);
      if ('refusal' in verdict) await outbox.amend(entry, verdict);
      else accepted.push({ entry, ...verdict });
    }
    return { accepted, isFull: accepted.length === BATCH_SIZE };
  } catch (failure) {
    if (failure instanceof EntryFailure) return { accepted, isFull: false, failure };
    throw failure;
  }
}

/** Rejects when the edit should simply be sent again later. */
async function sendEntry(
  send: Send,
  { number, edit, idempotencyKey, madeAt }: OutboxEntry,
): Promise<{ version: number } | { refusal: string }> {
  try {
    const headers = { 'Idempotency-Key': idempotencyKey, [MADE_AT_HEADER]: madeAt };
    const { version } = await send({ ...requestFor(edit), headers });
    // A success with no version did not come from our server.
    if (!version) throw new NoAnswer('server');
    return { version };
  } catch (error) {
    if (error instanceof NoAnswer && (error.reason === 'server' || error.reason === 'timeout'))
      throw new EntryFailure(number, error.reason);
    if (!(error instanceof Refusal) || error.code === 'unauthorized' || error.code === 'too_many_tries') throw error;
    const wasAlreadyDeleted = edit.action === 'delete' && error.code === 'not_found';
    if (wasAlreadyDeleted) return { version: 0 };
    return { refusal: Object.values(error.fields ?? {}).join('. ') || error.message };
  }
}

function requestFor({ action, kind, id, fields, dependents }: Edit): Request {
  const { path } = kinds[kind];
  if (action === 'create') return { method: 'POST', path, json: { ...fields, id } };
  if (kind === 'accounts' && action === 'update') return { method: 'PATCH', path, json: fields };
  const target = { path: `${path}/${id}`, query: { dependents: dependents?.toString() } };
  return action === 'update' ? { method: 'PATCH', ...target, json: fields } : { method: 'DELETE', ...target };
}
