import type { Edit } from '@fleet/core/edits/edit';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../device/device';
import { bearer } from './authenticator';
import type { Client } from './client';
import { fetchChanges, sendEntry } from './exchange';
import { folderIn } from './folder';
import { NoAnswer, type Send } from './http';
import { type Outbox, type OutboxEntry, openOutbox, unblocked } from './outbox';
import { type Copy, openStoredCopy } from './stored-copy';
import { tryEdit, type View, viewOf } from './view';

export interface SyncStatus {
  /** Why the last exchange with the server failed. */
  failure: Error | null;
  /** How many records a long fetch has brought so far. */
  fetched: number;
}

/** One account's records on this phone, kept in step with the server. */
export interface AccountData {
  view: StoreApi<View>;
  status: StoreApi<SyncStatus>;
  outbox: Outbox;
  queries: QueryClient;
  storage: Storage;
  /** Sends with the account's token, for the few things that cannot wait in the outbox. */
  send: Send;
  /** Resolves once the edit is on disk and in `view`. Rejects with a `Refusal` if the rules forbid it. */
  save(edit: Edit): Promise<void>;
  /** Sends and fetches now. It never rejects; `status` tells how it went. */
  sync(): Promise<void>;
  close(): void;
  /** Closes, and removes the account from the phone, unsent edits included. */
  erase(): Promise<void>;
}

const COPY_KEY = ['copy'];
const POLL_MS = 10_000;

export async function openAccountData(
  { device, sessions, connection, send: sendPlain }: Client,
  accountId: string,
): Promise<AccountData> {
  let isOpen = true;
  const folder = folderIn(device.storage, accountId);
  // A request still under way at closing must not bring back what was erased.
  const storage: Storage = {
    ...folder,
    setItem: (key, value) => whileOpen(() => folder.setItem(key, value)),
    removeMany: (keys) => whileOpen(() => folder.removeMany(keys)),
  };
  const whileOpen = <Result>(work: () => Promise<Result>): Promise<Result> =>
    isOpen ? work() : Promise.reject(new Error('The account is closed'));
  const send: Send = (request) =>
    whileOpen(() =>
      sessions.withToken(accountId, (token) =>
        sendPlain({ ...request, headers: { ...request.headers, ...bearer(token) } }),
      ),
    );

  const [stored, outbox] = await Promise.all([
    openStoredCopy(folderIn(storage, 'copy')),
    openOutbox(folderIn(storage, 'outbox')),
  ]);
  const queries = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });
  const currentCopy = (): Copy => queries.getQueryData<Copy>(COPY_KEY) ?? stored.initial;
  const ready = (): OutboxEntry[] => unblocked(outbox.store.getState().entries);
  const currentView = (): View => viewOf(currentCopy().books, ready());
  const view = createStore(currentView);
  const status = createStore<SyncStatus>(() => ({ failure: null, fetched: 0 }));
  /** The versions of accepted edits, by key. If a kill loses these, the edits go again, to no second effect. */
  const accepted = new Map<string, number>();

  async function sendOutbox(): Promise<void> {
    const nextEntry = (): OutboxEntry | undefined =>
      ready().find(({ idempotencyKey }) => !accepted.has(idempotencyKey));
    for (let entry = nextEntry(); entry; entry = nextEntry()) {
      const verdict = await sendEntry(send, entry);
      if ('refusal' in verdict) await outbox.replace({ ...entry, ...verdict });
      else accepted.set(entry.idempotencyKey, verdict.version);
    }
  }

  async function catchUp(): Promise<void> {
    const copy = currentCopy();
    const fetched = await fetchChanges(send, copy.cursor, (count) => status.setState({ fetched: count }));
    if (fetched.cursor !== copy.cursor) queries.setQueryData(COPY_KEY, await stored.advance(copy, fetched));
    // A server restored from backup may have lost what it accepted, so after a full fetch the edits go again.
    const covered = ready().filter(
      (entry) => !fetched.isEverything && (accepted.get(entry.idempotencyKey) ?? Infinity) <= fetched.version,
    );
    if (covered.length > 0) await outbox.drop(covered);
    else if (fetched.changes.length > 0) view.setState(currentView());
  }

  const exchange = new QueryObserver<Copy>(queries, {
    queryKey: COPY_KEY,
    initialData: stored.initial,
    structuralSharing: false,
    gcTime: Infinity,
    refetchInterval: POLL_MS,
    async queryFn() {
      if (!connection.getState().online) throw new NoAnswer('network');
      // The server may have been restored from backup since an earlier exchange broke off.
      accepted.clear();
      await sendOutbox().catch(async (error) => {
        // An edit that the server keeps failing on must not also keep its news away.
        if (error instanceof NoAnswer && error.reason === 'server') await catchUp();
        throw error;
      });
      await catchUp();
      return currentCopy();
    },
  });

  async function sync(): Promise<void> {
    const joinOrStart = (): Promise<unknown> => exchange.refetch({ cancelRefetch: false });
    // An exchange already under way may have started too early to see what the caller is waiting for.
    if (queries.isFetching({ queryKey: COPY_KEY })) await joinOrStart();
    await joinOrStart();
  }

  const subscriptions = [
    outbox.store.subscribe(() => view.setState(currentView())),
    exchange.subscribe(({ error, isFetching }) => isFetching || status.setState({ failure: error, fetched: 0 })),
    connection.subscribe(({ online }) => online && sync()),
    device.onForeground(sync),
  ];

  function close(): void {
    isOpen = false;
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  let lastSave: Promise<unknown> = Promise.resolve();
  function save(edit: Edit): Promise<void> {
    // One at a time, so that each edit is checked against those before it.
    const saving = lastSave.then(async () => {
      const madeAt = device.now();
      tryEdit(view.getState().books, edit, madeAt);
      await outbox.add({ edit, madeAt, idempotencyKey: device.randomId() });
      void sync();
    });
    lastSave = saving.catch(() => {});
    return saving;
  }

  async function erase(): Promise<void> {
    close();
    await folder.removeMany(await folder.getAllKeys());
  }

  return { view, status, outbox, queries, storage, send, save, sync, close, erase };
}
