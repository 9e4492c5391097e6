import type { Change } from '@fleet/core/records/books';
import { type ChangesPage, changesOf, changesPage } from '@fleet/core/records/changes-page';
import { isRefusal } from '@fleet/core/refusal';
import { z } from 'zod';
import { NoAnswer, type Send } from './http';
import type { StoredCopy } from './stored-copy';

export interface CaughtUp {
  /** The write up to which the copy is now complete. */
  version: number;
  /** The copy was fetched whole, and replaced what the phone had. */
  isReplaced: boolean;
}

/** Stores all that changed since the copy's cursor, or everything if the server does not know the cursor. */
export async function catchUp(send: Send, copy: StoredCopy, onProgress: (records: number) => void): Promise<CaughtUp> {
  try {
    return await fetchPages(send, copy, onProgress);
  } catch (error) {
    if (error instanceof z.ZodError) throw new NoAnswer('unreadable');
    if (!isRefusal(error, 'cursor_unknown') || !copy.position().cursor) throw error;
    copy.startReplacing();
    return catchUp(send, copy, onProgress);
  }
}

async function fetchPages(send: Send, copy: StoredCopy, onProgress: (records: number) => void): Promise<CaughtUp> {
  const pageAfter = async (since: string | undefined): Promise<ChangesPage> =>
    changesPage.parse((await send({ method: 'GET', path: '/changes', query: { since } })).json);
  const { cursor, isReplacing } = copy.position();
  // Changes to a copy can be anywhere in it. Stored page by page, they would rewrite it many times over.
  const gathered: Change[] = [];

  async function take(page: ChangesPage): Promise<void> {
    if (isReplacing) await copy.advance(changesOf(page), page);
    else gathered.push(...changesOf(page));
    if (page.more) onProgress(copy.position().records + gathered.length);
  }

  let page = await pageAfter(cursor);
  while (page.more) {
    // The next page travels while this one is stored. If it fails, that is heard below, after the storing.
    const next = pageAfter(page.cursor);
    next.catch(() => {});
    await take(page);
    page = await next;
  }
  await take(page);
  if (!isReplacing && page.cursor !== cursor) await copy.advance(gathered, page);
  return { version: page.version, isReplaced: isReplacing };
}
