import { readdirSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';

/** `main.ts`, each command and each `*.worker.ts` become one file directly under `dist/`. */
const entryPoints = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter((file) => /^main\.ts$|^commands[\\/]\w+\.ts$|\.worker\.ts$/.test(file))
  .map((file) => ({ in: path.join('src', file), out: path.basename(file, '.ts') }));

await build({
  entryPoints,
  outdir: 'dist',
  bundle: true,
  // Without it, the external imports of a dynamically imported module load at start.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Workspace packages export TypeScript source, so they are bundled.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@tarelka/')),
});
