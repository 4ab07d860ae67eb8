import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

/** Reads an output of `npm run catalog:build`. Resolves by package name, so it works in bundles. */
export function readGeneratedFile(fileName: string): string {
  const filePath = createRequire(import.meta.url).resolve(`@tarelka/catalog/generated/${fileName}`);
  return readFileSync(filePath, 'utf8');
}
