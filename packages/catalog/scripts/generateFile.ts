import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

const PACKAGE_DIRECTORY = path.resolve(import.meta.dirname, '..');

function listFiles(inputPath: string): string[] {
  return statSync(inputPath).isDirectory()
    ? readdirSync(inputPath)
        .sort()
        .flatMap((name) => listFiles(path.join(inputPath, name)))
    : [inputPath];
}

/**
 * Writes `generated/<fileName>` unless `inputPaths` (files or directories, relative to this
 * package) are unchanged since the last build.
 */
export function generateFile(
  fileName: string,
  inputPaths: readonly string[],
  buildContent: () => string,
): void {
  const outputPath = path.join(PACKAGE_DIRECTORY, 'generated', fileName);
  const digestPath = `${outputPath}.sha256`;
  const hash = createHash('sha256');
  for (const filePath of inputPaths.flatMap((inputPath) =>
    listFiles(path.join(PACKAGE_DIRECTORY, inputPath)),
  ))
    hash.update(path.relative(PACKAGE_DIRECTORY, filePath)).update(readFileSync(filePath));
  const digest = hash.digest('hex');
  if (
    existsSync(outputPath) &&
    existsSync(digestPath) &&
    readFileSync(digestPath, 'utf8') === digest
  )
    return;

  mkdirSync(path.dirname(outputPath), { recursive: true });
  // The rename keeps a concurrent reader from seeing a partial file.
  const temporaryPath = `${outputPath}.${process.pid}`;
  writeFileSync(temporaryPath, buildContent());
  renameSync(temporaryPath, outputPath);
  writeFileSync(digestPath, digest);
}
