import type { Edit } from '@fleet/core/edits/edit';
import type { Instant } from '@fleet/core/time/zones';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../device/device';

/** An edit that the phone's copy does not show yet. Every later release must be able to read these. */
export interface OutboxEntry {
  format: 1;
  /** Its place in the queue. */
  number: number;
  idempotencyKey: string;
  madeAt: Instant;
  edit: Edit;
  /** The server's reason. A refused edit is parked until the host fixes or discards it. */
  refusal?: string;
}

/** Each call resolves, and shows in `store`, only once it is on disk. */
export interface Outbox {
  store: StoreApi<{ entries: OutboxEntry[] }>;
  add(entry: Omit<OutboxEntry, 'format' | 'number'>): Promise<void>;
  replace(entry: OutboxEntry): Promise<void>;
  drop(entries: OutboxEntry[]): Promise<void>;
}

const keyOf = ({ number }: OutboxEntry): string => String(number).padStart(12, '0');

/** One stored value for each entry, so that adding one never rewrites, or risks, the others. */
export async function openOutbox(storage: Storage): Promise<Outbox> {
  const texts = await Promise.all((await storage.getAllKeys()).sort().map((key) => storage.getItem(key)));
  const stored = texts.flatMap((text): OutboxEntry[] => (text ? [JSON.parse(text)] : []));
  const store = createStore(() => ({ entries: stored }));
  const update = (change: (entries: OutboxEntry[]) => OutboxEntry[]): void =>
    store.setState(({ entries }) => ({ entries: change(entries) }));
  let lastNumber = stored.at(-1)?.number ?? 0;

  return {
    store,
    async add(details) {
      const entry: OutboxEntry = { format: 1, number: ++lastNumber, ...details };
      await storage.setItem(keyOf(entry), JSON.stringify(entry));
      update((entries) => [...entries, entry]);
    },
    async replace(entry) {
      await storage.setItem(keyOf(entry), JSON.stringify(entry));
      update((entries) => entries.map((each) => (each.number === entry.number ? entry : each)));
    },
    async drop(dropped) {
      const keys = new Set(dropped.map(keyOf));
      if (keys.size === 0) return;
      await storage.removeMany([...keys]);
      update((entries) => entries.filter((each) => !keys.has(keyOf(each))));
    },
  };
}

/** The entries that can go on: all but the refused ones and those that depend on them. */
export function unblocked(entries: OutboxEntry[]): OutboxEntry[] {
  const heldRecords = new Set<string>();
  const neverCreated = new Set<unknown>();
  return entries.filter(({ edit, refusal }) => {
    const isHeld =
      refusal || heldRecords.has(edit.id) || Object.values(edit.fields ?? {}).some((value) => neverCreated.has(value));
    if (isHeld) heldRecords.add(edit.id);
    if (isHeld && edit.action === 'create') neverCreated.add(edit.id);
    return !isHeld;
  });
}
