import type { Edit } from '@fleet/core/edits/edit';
import { oneAtATime } from '@fleet/core/one-at-a-time';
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
  /** The numbers of the record's entries that were parked when this one was made, so it cannot depend on them. */
  overrules?: number[];
}

/** Each call resolves, and shows in `store`, only once it is on disk. */
export interface Outbox {
  /** `damaged` holds the keys of stored entries that cannot be read. */
  store: StoreApi<{ entries: OutboxEntry[]; damaged: string[] }>;
  add(entry: Omit<OutboxEntry, 'format' | 'number'>): Promise<void>;
  /** Does nothing if the entry has been dropped meanwhile. */
  amend(entry: OutboxEntry, changes: Partial<OutboxEntry>): Promise<void>;
  drop(entries: OutboxEntry[]): Promise<void>;
  dropDamaged(): Promise<void>;
}

const keyOf = ({ number }: OutboxEntry): string => String(number).padStart(12, '0');

function parsed(text: string | null): OutboxEntry | undefined {
  try {
    const entry: OutboxEntry = JSON.parse(text ?? '');
    return entry.edit.id ? entry : undefined;
  } catch {
    return undefined;
  }
}

/** One stored value for each entry, so that adding one never rewrites, or risks, the others. */
export async function openOutbox(storage: Storage): Promise<Outbox> {
  const keys = (await storage.getAllKeys()).sort();
  const stored = await Promise.all(keys.map(async (key) => parsed(await storage.getItem(key))));
  const store = createStore(() => ({
    entries: stored.filter((entry) => entry !== undefined),
    damaged: keys.filter((_, at) => !stored[at]),
  }));
  const update = (change: (entries: OutboxEntry[]) => OutboxEntry[]): void =>
    store.setState(({ entries }) => ({ entries: change(entries) }));
  const inTurn = oneAtATime();
  let lastNumber = Number(keys.at(-1) ?? 0);

  return {
    store,
    add: (details) =>
      inTurn(async () => {
        const entry: OutboxEntry = { format: 1, number: ++lastNumber, ...details };
        await storage.setItem(keyOf(entry), JSON.stringify(entry));
        update((entries) => [...entries, entry]);
      }),
    amend: ({ number }, changes) =>
      inTurn(async () => {
        const current = store.getState().entries.find((each) => each.number === number);
        if (!current) return;
        const entry = { ...current, ...changes };
        await storage.setItem(keyOf(entry), JSON.stringify(entry));
        update((entries) => entries.map((each) => (each === current ? entry : each)));
      }),
    drop: (dropped) =>
      inTurn(async () => {
        const droppedKeys = new Set(dropped.map(keyOf));
        if (droppedKeys.size === 0) return;
        await storage.removeMany([...droppedKeys]);
        update((entries) => entries.filter((each) => !droppedKeys.has(keyOf(each))));
      }),
    async dropDamaged() {
      await storage.removeMany(store.getState().damaged);
      store.setState({ damaged: [] });
    },
  };
}
