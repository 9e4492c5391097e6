import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig, preview } from 'vite';
import { browserConfig } from './vite';

/** Builds the page as it would ship, into a temporary folder. */
export async function buildPage(): Promise<string> {
  const outDir = await mkdtemp(join(tmpdir(), 'rental-fleet-page-'));
  const production = {
    define: { 'process.env.NODE_ENV': '"production"' },
    oxc: { jsx: { development: false } },
    build: { outDir },
  };
  await build(mergeConfig(browserConfig(), production));
  return outDir;
}

export async function servePage(outDir: string, apiUrl: string): Promise<{ url: string; stop(): Promise<void> }> {
  const server = await preview(
    mergeConfig(browserConfig(apiUrl), { logLevel: 'silent', build: { outDir }, preview: { port: 0 } }),
  );
  return { url: server.resolvedUrls?.local[0] ?? '', stop: () => server.close() };
}
