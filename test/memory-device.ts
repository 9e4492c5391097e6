import { randomUUID } from 'node:crypto';

/** A phone for Node: what it stores outlives the data layer that wrote it, as across a restart. */
export function memoryDevice(now) {
  const disk = new Map();
  const watchers = new Set();
  let secret = null;
  let online = true;
  return {
    name: 'Test phone',
    disk,
    setOnline(isOnline) {
      online = isOnline;
      for (const watcher of watchers) watcher(online);
    },
    storage: {
      getAllKeys: async () => [...disk.keys()],
      getItem: async (key) => disk.get(key) ?? null,
      setItem: async (key, value) => void disk.set(key, value),
      async removeMany(keys) {
        for (const key of keys) disk.delete(key);
      },
    },
    keychain: {
      read: async () => secret,
      async write(value) {
        secret = value;
      },
      async clear() {
        secret = null;
      },
    },
    network: {
      fetch: (url, init) => (online ? fetch(url, init) : Promise.reject(new TypeError('offline'))),
      watch(watcher) {
        watchers.add(watcher);
        watcher(online);
        return () => watchers.delete(watcher);
      },
    },
    onForeground: () => () => {},
    randomId: () => randomUUID(),
    now,
  };
}
