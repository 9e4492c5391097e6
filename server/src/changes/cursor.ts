import { Refusal } from '@fleet/core/refusal';
import { z } from 'zod';
import type { Scope } from '../db/scope';

const cursor = z.object({
  /** The write that the reader has, or is on the way to. A restore from backup repeats versions, but not ids. */
  write: z.object({ version: z.int(), id: z.guid() }),
  /** Set while the changes between `since` and that write take more than one page. */
  position: z.object({ since: z.int(), table: z.string(), version: z.int(), id: z.guid() }).optional(),
});

export type Cursor = z.output<typeof cursor>;

export const unknownCursor = (): Refusal =>
  new Refusal('cursor_unknown', 'This cursor is not known; fetch everything again');

export function writeCursor(value: Cursor): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export async function readCursor({ tx, accountId }: Scope, text: string): Promise<Cursor> {
  const parsed = parse(text);
  const write = await tx
    .selectFrom('writes')
    .select('id')
    .where('accountId', '=', accountId)
    .where('version', '=', parsed.write.version)
    .executeTakeFirst();
  if (write?.id !== parsed.write.id) throw unknownCursor();
  return parsed;
}

function parse(text: string): Cursor {
  try {
    return cursor.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw unknownCursor();
  }
}
