import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccountData } from '../../data/hooks';
import type { OutboxEntry } from '../../data/outbox';
import { sortOut } from '../../data/parking';

export interface Unsent {
  ready: OutboxEntry[];
  parked: OutboxEntry[];
  damaged: number;
  /** Photos whose receipt has left the outbox. Until then, the receipt's entry counts for both. */
  photos: number;
  total: number;
  /** How many will not go until the host decides. */
  needingHost: number;
}

export function useUnsent(): Unsent {
  const { outbox, images } = useAccountData();
  const { entries, damaged } = useStore(outbox.store);
  const photoIds = useStore(images.waiting, ({ ids }) => ids);
  const photos = photoIds.filter((id) => !entries.some(({ edit }) => edit.id === id)).length;
  return useMemo(
    () => ({
      ...sortOut(entries),
      damaged: damaged.length,
      photos,
      total: entries.length + damaged.length + photos,
      needingHost: entries.filter(({ refusal }) => refusal).length + damaged.length,
    }),
    [entries, damaged, photos],
  );
}
