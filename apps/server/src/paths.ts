import { createRequire } from 'node:module';
import path from 'node:path';

const serverDirectory = path.dirname(
  createRequire(import.meta.url).resolve('@tarelka/server/package.json'),
);

/** Resolves `relativePath` against `apps/server`, both from source and from the bundle. */
export function resolveServerPath(relativePath: string): string {
  return path.resolve(serverDirectory, relativePath);
}
