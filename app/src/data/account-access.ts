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

  return {
    storage: {
      ...folder,
      setItem: (key, value) => writing(() => folder.setItem(key, value)),
      removeMany: (keys) => writing(() => folder.removeMany(keys)),
    },
    send: (request) =>
      whileOpen(() =>
        sessions.withToken(accountId, (token) =>
          send({ ...request, headers: { ...request.headers, ...bearer(token) } }),
        ),
      ),
    close() {
      isOpen = false;
    },
    erase: () => empty(folder),
  };
}

/** A phone whose session was ended early may be in other hands. Only what exists nowhere else stays on it. */
export function dropCopyWhenRevoked({ device, sessions }: Client): void {
  sessions.store.subscribe(({ status }, { session }) => {
    if (status !== 'expired' || !session || session.expiresAt <= device.now()) return;
    empty(folderIn(folderIn(device.storage, session.accountId), COPY_FOLDER)).catch(() => {});
  });
}
