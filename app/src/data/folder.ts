import type { Storage } from '../device/device';

/** The part of a storage whose keys start with `name`. Each account has one, so their data never meets. */
export function folderIn(storage: Storage, name: string): Storage {
  const prefix = `${name}/`;
  return {
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeMany: (keys) => storage.removeMany(keys.map((key) => prefix + key)),
  };
}

export async function empty(folder: Storage): Promise<void> {
  await folder.removeMany(await folder.getAllKeys());
}
