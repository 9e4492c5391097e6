import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Core is TypeScript, so it is bundled; everything else loads from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@fleet/core'),
});
