import { isRefusal } from '@fleet/core/refusal';
import type { Storage } from '../device/device';
import { bearer } from './authenticator';
import type { Client } from './client';
import { empty, folderIn } from './folder';
import type { Send } from './http';
import { StorageFailure } from './sync-status';

/** One account's way to the disk and the server. */
export interface AccountAccess {
  storage: Storage;
  send: Send;
  /** From now on both refuse, so a request still under way cannot bring back what was erased. */
  close(): void;
  erase(): Promise<void>;
}

export const COPY_FOLDER = 'copy';

export function openAccess({ device, sessions, send }: Client, accountId: string): AccountAccess {
  const folder = folderIn(device.storage, accountId);
  let isOpen = true;

  const whileOpen = <Result>(work: () => Promise<Result>): Promise<Result> =>
    isOpen ? work() : Promise.reject(new Error('The account is closed'));
  const writing = (write: () => Promise<void>): Promise<void> =>
    whileOpen(() => write().catch((cause) => Promise.reject(new StorageFailure('The write failed', { cause }))));

  /** A phone that was signed out from afar may be in other hands. Only what exists nowhere else stays on it. */
  async function dropCopyIfRevoked(error: unknown): Promise<never> {
    if (isRefusal(error, 'unauthorized') && sessions.store.getState().status === 'expired') {
      isOpen = false;
      await empty(folderIn(folder, COPY_FOLDER));
    }
    throw error;
  }

  return {
    storage: {
      ...folder,
      setItem: (key, value) => writing(() => folder.setItem(key, value)),
      removeMany: (keys) => writing(() => folder.removeMany(keys)),
    },
    send: (request) =>
      whileOpen(() =>
        sessions
          .withToken(accountId, (token) => send({ ...request, headers: { ...request.headers, ...bearer(token) } }))
          .catch(dropCopyIfRevoked),
      ),
    close() {
      isOpen = false;
    },
    erase: () => empty(folder),
  };
}
