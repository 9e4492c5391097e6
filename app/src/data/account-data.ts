import type { Edit } from '@fleet/core/edits/edit';
import { oneAtATime } from '@fleet/core/one-at-a-time';
import type { Books } from '@fleet/core/records/books';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../device/device';
import { COPY_FOLDER, openAccess } from './account-access';
import type { Client } from './client';
import { enqueue } from './enqueue';
import { exchange } from './exchange';
import { folderIn } from './folder';
import { NoAnswer, type Send } from './http';
import { type Outbox, openOutbox } from './outbox';
import { sortOut } from './parking';
import { openReceiptImages, type ReceiptImages } from './receipt-images';
import { openStoredCopy } from './stored-copy';
import type { SyncStatus } from './sync-status';
import { type View, viewOf } from './view';

/** One account's records on this phone, kept in step with the server. */
export interface AccountData {
  view: StoreApi<View>;
  status: StoreApi<SyncStatus>;
  outbox: Outbox;
  images: ReceiptImages;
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
const USUAL_EXCHANGE_MS = 3000;

export async function openAccountData(client: Client, accountId: string): Promise<AccountData> {
  const { device, connection } = client;
  const access = openAccess(client, accountId);
  const { storage, send } = access;
  const [copy, outbox] = await Promise.all([
    openStoredCopy(folderIn(storage, COPY_FOLDER)),
    openOutbox(folderIn(storage, 'outbox')),
  ]);
  const images = await openReceiptImages(folderIn(storage, 'receipts'), outbox, send);
  const queries = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });
  const status = createStore<SyncStatus>(() => ({ failure: null, isDelayed: false, fetched: 0 }));

  const currentView = (last?: View): View => viewOf(copy.books(), sortOut(outbox.store.getState().entries).ready, last);
  const view = createStore(() => currentView());

  const failedNumbers = new Set<number>();
  const exchanges = new QueryObserver<Books>(queries, {
    queryKey: COPY_KEY,
    structuralSharing: false,
    gcTime: Infinity,
    refetchInterval: POLL_MS,
    async queryFn() {
      if (!connection.getState().online) throw new NoAnswer('network');
      const timer = setTimeout(() => status.setState({ isDelayed: true }), USUAL_EXCHANGE_MS);
      try {
        const onProgress = (fetched: number): void => status.setState({ fetched });
        const onTimeout = (): void =>
          status.setState(({ failure }) => ({ failure: failure ?? new NoAnswer('timeout') }));
        const entryFailure = await exchange({ send, outbox, copy, failedNumbers, onProgress, onTimeout });
        void images.upload();
        if (entryFailure) throw entryFailure;
        return copy.books();
      } finally {
        clearTimeout(timer);
        if (copy.books() !== view.getState().madeFrom.copy) view.setState(currentView);
      }
    },
  });

  async function sync(): Promise<void> {
    const joinOrStart = (): Promise<unknown> => exchanges.refetch({ cancelRefetch: false });
    // An exchange already under way may have started too early to see what the caller is waiting for.
    if (queries.isFetching({ queryKey: COPY_KEY })) await joinOrStart();
    await joinOrStart();
  }

  const subscriptions = [
    outbox.store.subscribe(() => view.setState(currentView)),
    exchanges.subscribe(({ error, isFetching }) => {
      if (!isFetching) status.setState({ failure: error, isDelayed: error !== null, fetched: 0 });
    }),
    connection.subscribe(({ online }) => online && sync()),
    device.onForeground(sync),
  ];

  function close(): void {
    access.close();
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  // Each edit is checked against those before it.
  const inTurn = oneAtATime();
  async function save(edit: Edit): Promise<void> {
    await inTurn(() => enqueue(outbox, view.getState().books, edit, device));
    void sync();
  }

  function erase(): Promise<void> {
    close();
    return access.erase();
  }

  return { view, status, outbox, images, queries, storage, send, save, sync, close, erase };
}
