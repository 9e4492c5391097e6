import { delMany, get, keys, set } from 'idb-keyval';
import { v4 as randomId } from 'uuid';
import type { Device, Unsubscribe } from '../../app/src/device/device';
import { pickPicture } from './camera';
import { crashReports } from './crash-reports';
import { pickFile } from './pick-file';
import { push } from './push-log';

function listen(events: string[], listener: () => void): Unsubscribe {
  const listening = new AbortController();
  for (const event of events) window.addEventListener(event, listener, { signal: listening.signal });
  return () => listening.abort();
}

/** A browser's stand-ins for the phone's parts. */
export const browserDevice: Device = {
  storage: {
    getAllKeys: () => keys(),
    getItem: async (key) => (await get(key)) ?? null,
    setItem: set,
    removeMany: delMany,
  },
  keychain: {
    read: async () => localStorage.getItem('keychain'),
    write: async (secret) => localStorage.setItem('keychain', secret),
    clear: async () => localStorage.removeItem('keychain'),
  },
  network: {
    fetch: (url, init) => fetch(url, init),
    watch(listener) {
      listener(navigator.onLine);
      return listen(['online', 'offline'], () => listener(navigator.onLine));
    },
  },
  name: 'Browser',
  push,
  crashReports,
  pickPicture,
  pickFile,
  async share({ name, type, contents }) {
    const href = URL.createObjectURL(new Blob([contents as BlobPart], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  copyText: (text) => navigator.clipboard.writeText(text),
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  onForeground: (listener) => listen(['focus'], listener),
  randomId: () => randomId(),
  now: () => new Date().toISOString(),
};
