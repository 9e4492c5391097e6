import type { Edit } from '@fleet/core/edits/edit';
import type { Change } from '@fleet/core/records/books';
import { type ChangesPage, changesOf, changesPage } from '@fleet/core/records/changes-page';
import { kinds } from '@fleet/core/records/kinds';
import { isRefusal, Refusal } from '@fleet/core/refusal';
import { NoAnswer, type Request, type Send } from './http';
import type { OutboxEntry } from './outbox';
import type { Fetched } from './stored-copy';

export type Verdict = { version: number } | { refusal: string };

/** Rejects when the edit should simply be sent again later. */
export async function sendEntry(send: Send, { edit, idempotencyKey }: OutboxEntry): Promise<Verdict> {
  try {
    const { version } = await send({ ...requestFor(edit), headers: { 'Idempotency-Key': idempotencyKey } });
    // A success with no version did not come from our server.
    if (!version) throw new NoAnswer('server');
    return { version };
  } catch (error) {
    if (!(error instanceof Refusal) || error.code === 'unauthorized' || error.code === 'too_many_tries') throw error;
    const wasAlreadyDeleted = edit.action === 'delete' && error.code === 'not_found';
    return wasAlreadyDeleted ? { version: 0 } : { refusal: error.message };
  }
}

function requestFor({ action, kind, id, fields }: Edit): Request {
  const { path } = kinds[kind];
  if (action === 'create') return { method: 'POST', path, json: { ...fields, id } };
  return {
    method: action === 'update' ? 'PATCH' : 'DELETE',
    path: kind === 'accounts' ? path : `${path}/${id}`,
    json: fields,
  };
}

/** All that changed since a cursor, or everything if the server does not know the cursor. */
export async function fetchChanges(
  send: Send,
  cursor: string | undefined,
  onProgress: (records: number) => void,
): Promise<Fetched> {
  const pageAfter = async (since: string | undefined): Promise<ChangesPage> =>
    changesPage.parse((await send({ method: 'GET', path: '/changes', query: { since } })).json);
  const changes: Change[] = [];
  try {
    let page = await pageAfter(cursor);
    while (page.more) {
      // The next page travels while this one is decoded.
      const next = pageAfter(page.cursor);
      onProgress(changes.push(...changesOf(page)));
      page = await next;
    }
    changes.push(...changesOf(page));
    return { changes, cursor: page.cursor, version: page.version, isEverything: !cursor };
  } catch (error) {
    if (cursor && isRefusal(error, 'cursor_unknown')) return fetchChanges(send, undefined, onProgress);
    throw error;
  }
}
