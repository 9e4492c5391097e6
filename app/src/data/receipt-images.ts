import { isRefusal } from '@fleet/core/refusal';
import { fromByteArray, toByteArray } from 'base64-js';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../device/device';
import { folderIn } from './folder';
import type { Request, Send } from './http';
import type { Outbox } from './outbox';

/** The phone keeps an image only until the server has it. Images go apart from the outbox, so no edit waits for one. */
export interface ReceiptImages {
  waiting: StoreApi<{ ids: string[] }>;
  /** Puts the image on disk, then saves its receipt. If either fails, neither is kept. */
  add(id: string, image: Uint8Array, saveReceipt: () => Promise<void>): Promise<void>;
  /** From the phone if it is still there, else from the server. */
  read(id: string): Promise<Uint8Array | undefined>;
  /** Sends those whose receipt has left the outbox. It never rejects; what fails stays for the next time. */
  upload(): Promise<void>;
}

/** Android cannot read back a stored value of 2 MB, so an image is stored in pieces. */
const PIECE_LENGTH = 1_000_000;
const TIMEOUT_MS = 120_000;

const requestFor = (method: 'GET' | 'PUT', id: string): Request => ({
  method,
  path: `/receipts/${id}/image`,
  timeoutMs: TIMEOUT_MS,
});

export async function openReceiptImages(storage: Storage, outbox: Outbox, send: Send): Promise<ReceiptImages> {
  const storedIds = (await storage.getAllKeys()).map((key) => key.slice(0, key.indexOf('/')));
  const waiting = createStore(() => ({ ids: [...new Set(storedIds)] }));
  let uploading: Promise<void> | undefined;

  async function readStored(id: string): Promise<Uint8Array | undefined> {
    const folder = folderIn(storage, id);
    const pieces = await Promise.all((await folder.getAllKeys()).map((_key, at) => folder.getItem(String(at))));
    return pieces.length > 0 && !pieces.includes(null) ? toByteArray(pieces.join('')) : undefined;
  }

  async function drop(id: string): Promise<void> {
    const folder = folderIn(storage, id);
    await folder.removeMany(await folder.getAllKeys());
    waiting.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
  }

  async function uploadOne(id: string): Promise<void> {
    if (outbox.store.getState().entries.some(({ edit }) => edit.id === id)) return;
    await send({ ...requestFor('PUT', id), file: await readStored(id) }).catch((error) => {
      // The receipt was deleted or discarded meanwhile, and its image goes with it.
      if (!isRefusal(error, 'not_found')) throw error;
    });
    await drop(id);
  }

  async function uploadAll(): Promise<void> {
    for (const id of waiting.getState().ids) await uploadOne(id).catch(() => {});
  }

  return {
    waiting,
    read: async (id) => (await readStored(id)) ?? (await send({ ...requestFor('GET', id), wantsBytes: true })).bytes,
    async add(id, image, saveReceipt) {
      const text = fromByteArray(image);
      try {
        for (let at = 0; at * PIECE_LENGTH < text.length; at++) {
          await storage.setItem(`${id}/${at}`, text.slice(at * PIECE_LENGTH, (at + 1) * PIECE_LENGTH));
        }
        await saveReceipt();
      } catch (error) {
        await drop(id);
        throw error;
      }
      waiting.setState(({ ids }) => ({ ids: [...ids, id] }));
    },
    upload() {
      uploading ??= uploadAll().finally(() => {
        uploading = undefined;
      });
      return uploading;
    },
  };
}
