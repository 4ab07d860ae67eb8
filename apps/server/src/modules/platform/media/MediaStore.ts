import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

interface MediaKey {
  ownerId: string;
  id: string;
}

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface MediaStore {
  /** Stores all of `content` or nothing. */
  writeFile(key: MediaKey, content: Uint8Array | Readable): Promise<void>;
  openStream(key: MediaKey, range?: ByteRange): Promise<Readable>;
  deleteFile(key: MediaKey): Promise<void>;
  deleteOwnerFiles(ownerId: string): Promise<void>;
}

/** Keeps each file at `<rootDirectory>/<ownerId>/<id>`. */
export function createDiskMediaStore(rootDirectory: string): MediaStore {
  const getPath = ({ ownerId, id }: MediaKey): string => path.join(rootDirectory, ownerId, id);
  return {
    async writeFile(key, content) {
      const temporaryPath = `${getPath(key)}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(temporaryPath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true, mode: 0o600 });
        await rename(temporaryPath, getPath(key));
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    openStream: async (key, range) => (await open(getPath(key))).createReadStream(range),
    deleteFile: (key) => rm(getPath(key), { force: true }),
    deleteOwnerFiles: (ownerId) =>
      rm(path.join(rootDirectory, ownerId), { recursive: true, force: true }),
  };
}
