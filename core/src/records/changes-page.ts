import { z } from 'zod';
import { type Change, put, remove } from './books';
import { decodeRecord, kindNames } from './kinds';

/** The reply of `GET /changes`. Kinds are plain text, as a newer server may know more of them than a phone does. */
export const changesPage = z.object({
  deleted: z.array(z.object({ kind: z.string(), id: z.string() })).describe('Apply these before `records`.'),
  records: z.record(z.string(), z.array(z.unknown())).describe('New and changed records, by kind.'),
  cursor: z.string().describe('Pass it as `since` next time.'),
  more: z.boolean().describe('The pages so far form a consistent copy once this is false.'),
  version: z.int().describe('The write up to which that copy is complete.'),
});
export type ChangesPage = z.output<typeof changesPage>;

/** The header in which a write's reply gives its version. */
export const VERSION_HEADER = 'Account-Version';

export function changesOf({ deleted, records }: ChangesPage): Change[] {
  return kindNames.flatMap((kind) => [
    ...deleted.filter((marker) => marker.kind === kind).map(({ id }) => remove(kind, id)),
    ...(records[kind] ?? []).map((encoded) => put(kind, decodeRecord(kind, encoded))),
  ]);
}
