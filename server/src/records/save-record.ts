import type { Edit } from '@fleet/core/edits/edit';
import type { Kind } from '@fleet/core/records/kinds';
import { validOrRefused } from '@fleet/core/refusal';
import { z } from 'zod';
import { backdated, bodyOf, type RequestContext, writing } from '../http/routes';
import { type Shown, showRecord, type View } from './view';
import { applyEdit, type Write } from './write';

const anyFields = z.record(z.string(), z.unknown(), { error: 'Send a JSON object' });

/** What is particular to serving one kind of record. */
export interface Serving<K extends Kind> {
  view?: View<K>;
  /** What only the server can add to an edit's changes, in the same write. */
  afterwards?(write: Write, edit: Edit): Promise<void>;
}

/** Applies the request's body as an edit, and returns the record as it then is. */
export async function saveRecord<K extends Kind>(
  c: RequestContext,
  target: Edit & { kind: K },
  { view, afterwards }: Serving<K> = {},
): Promise<Shown> {
  const body = await bodyOf(c, anyFields);
  if (view?.accept) validOrRefused(z.object(view.shape).partial().safeParse(body));
  return writing(c, async (write) => {
    const asMade = backdated(c, write);
    const edit = { ...target, fields: view?.accept?.(body, asMade.now) ?? body };
    await applyEdit(asMade, edit);
    await afterwards?.(write, edit);
    return showRecord<K>(write, edit.kind, edit.id, write.now, view);
  });
}
