import { readdirSync } from 'node:fs';

/** Imports each file of a folder, by name, so that adding a file is all it takes to join in. */
export async function modulesIn<Module>(folder: URL): Promise<[name: string, module: Module][]> {
  const files = readdirSync(folder).sort();
  return Promise.all(files.map(async (file) => [file.replace('.ts', ''), await import(new URL(file, folder).href)]));
}
