import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from './MediaStore';

const TEMPORARY_SUFFIX = '.tmp';

function ignoreMissingPath(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** Keeps each file at `<rootDirectory>/<key>`. */
export function createDiskMediaStore(rootDirectory: string): MediaStore {
  const getPath = (key: string): string => path.join(rootDirectory, key);
  return {
    async writeFile(key, content) {
      const temporaryPath = getPath(key) + TEMPORARY_SUFFIX;
      await mkdir(path.dirname(temporaryPath), { recursive: true });
      try {
        await writeFile(temporaryPath, 'stream' in content ? content.stream : content, {
          flush: true,
          mode: 0o600,
        });
        await rename(temporaryPath, getPath(key));
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    async openStream(key, range) {
      const file = await open(getPath(key)).catch(ignoreMissingPath);
      return file && file.createReadStream(range);
    },
    async listKeys(directory) {
      const names = (await readdir(getPath(directory)).catch(ignoreMissingPath)) ?? [];
      return names
        .filter((name) => !name.endsWith(TEMPORARY_SUFFIX))
        .map((name) => `${directory}/${name}`)
        .sort();
    },
    async deleteFile(key) {
      await rm(getPath(key) + TEMPORARY_SUFFIX, { force: true });
      await rm(getPath(key), { force: true });
    },
    deleteDirectory: (directory) => rm(getPath(directory), { recursive: true, force: true }),
  };
}
