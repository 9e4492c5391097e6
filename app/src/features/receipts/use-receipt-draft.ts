import { receiptsOf } from '@fleet/core/receipts/receipt';
import { useState } from 'react';
import { useAccountData, useClient, useEditor, useRecords } from '../../data/hooks';

export interface ShownReceipt {
  id: string;
  /** Only while it is not yet saved. */
  image?: Uint8Array;
}

/** A record's receipts while its form is open. Nothing changes until `save`. */
export interface ReceiptDraft {
  shown: ShownReceipt[];
  hasChanges: boolean;
  add(image: Uint8Array): void;
  remove(id: string): void;
  /** Resolves once every image is on disk. After a failure, a second call carries on with the rest. */
  save(ownerId: string): Promise<void>;
}

export function useReceiptDraft(ownerField: 'expenseId' | 'maintenanceId', recordId = ''): ReceiptDraft {
  const { images, save } = useAccountData();
  const { randomId } = useClient().device;
  const editor = useEditor();
  const [picked, setPicked] = useState<Required<ShownReceipt>[]>([]);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const receipts = useRecords('receipts');

  const saved = receiptsOf(receipts, recordId);
  const isKept = ({ id }: ShownReceipt): boolean => !removedIds.includes(id);
  const removed = removedIds.filter((id) => receipts.has(id));
  const added = picked.filter(isKept).filter(({ id }) => !receipts.has(id));
  const earlier = saved.filter((receipt) => !picked.some(({ id }) => id === receipt.id));

  return {
    shown: [...earlier, ...picked].filter(isKept),
    hasChanges: added.length > 0 || removed.length > 0,
    add: (image) => setPicked((others) => [...others, { id: randomId(), image }]),
    remove: (id) => setRemovedIds((others) => [...others, id]),
    async save(ownerId) {
      const fields = { [ownerField]: ownerId };
      for (const { id, image } of added) {
        await images.add(id, image, () => save({ action: 'create', kind: 'receipts', id, fields }));
      }
      for (const id of removed) await editor.delete('receipts', id);
    },
  };
}
