import { sumOf } from '@fleet/core/collections';
import { type ArchiveEntry, archiveEntries } from '@fleet/core/receipts/archive';
import { formatOf } from '@fleet/core/receipts/image';
import { RecordMap } from '@fleet/core/records/record-map';
import { Refusal } from '@fleet/core/refusal';
import { Zip, ZipPassThrough } from 'fflate';
import type { Scope } from '../db/scope';
import { findRecords } from '../records/store';

/** A phone holds the whole archive in memory to share it. */
const ARCHIVE_LIMIT = 100 * 1024 * 1024;

export async function findEntries(scope: Scope, expenseIds: string[]): Promise<ArchiveEntry[]> {
  const expenses = await findRecords(scope, 'expenses', { id: { oneOf: expenseIds } });
  const receipts = await findRecords(scope, 'receipts');
  const entries = archiveEntries(expenses, RecordMap.from(receipts));
  if (sumOf(entries, ({ receipt }) => receipt.size ?? 0) > ARCHIVE_LIMIT) {
    throw new Refusal('too_large', 'These receipts come to more than 100 MB. Choose a shorter period or fewer cars.');
  }
  return entries;
}

/** A ZIP file, made one image at a time. One that is missing is named in a note, never silently left out. */
export async function* zipped(
  entries: ArchiveEntry[],
  imageOf: (id: string) => Promise<Uint8Array | undefined>,
): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });

  function add(name: string, bytes: Uint8Array): void {
    const file = new ZipPassThrough(name);
    zip.add(file);
    file.push(bytes, true);
  }

  const missing: string[] = [];
  for (const { name, receipt } of entries) {
    const image = await imageOf(receipt.id);
    if (image) add(`${name}.${formatOf(image).extension}`, image);
    else missing.push(name);
    yield* ready.splice(0);
  }
  if (missing.length > 0) {
    add('Missing.txt', Buffer.from(['These are still on the phone that took them:', ...missing].join('\r\n')));
  }
  zip.end();
  yield* ready;
}
