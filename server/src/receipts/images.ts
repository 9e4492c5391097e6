import { put } from '@fleet/core/records/books';
import { Refusal } from '@fleet/core/refusal';
import type { Scope } from '../db/scope';
import type { Owned } from '../db/tables';
import { findRecords, saveChanges } from '../records/store';
import type { Write } from '../records/write';

type Bytes = Buffer<ArrayBuffer>;
export type ReceiptImagesTable = Owned<{ id: string; bytes: Bytes }>;

export async function storeImage(write: Write, id: string, bytes: Bytes): Promise<void> {
  const [receipt] = await findRecords(write, 'receipts', { id });
  if (!receipt) throw new Refusal('not_found', 'There is no receipt with this id');
  await write.tx
    .insertInto('receiptImages')
    .values({ accountId: write.accountId, id, bytes })
    .onConflict((conflict) =>
      conflict.columns(['accountId', 'id']).doUpdateSet((row) => ({ bytes: row.ref('excluded.bytes') })),
    )
    .execute();
  await saveChanges(write, [put('receipts', { ...receipt, size: bytes.length })]);
}

export async function findImage({ tx, accountId }: Scope, id: string): Promise<Bytes | undefined> {
  const image = await tx
    .selectFrom('receiptImages')
    .select('bytes')
    .where('accountId', '=', accountId)
    .where('id', '=', id)
    .executeTakeFirst();
  return image?.bytes;
}
