import type { Readable } from 'node:stream';

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

export type FileContent = Uint8Array | { stream: Readable; byteCount: number };

/** Immutable files under keys of the form `<directory>/<name>`. Never call it in a transaction. */
export interface MediaStore {
  /** Stores all of `content` or nothing. */
  writeFile(key: string, content: FileContent): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  openStream(key: string, range?: ByteRange): Promise<Readable | null>;
  /** Lists the keys in `directory` in ascending order. */
  listKeys(directory: string): Promise<string[]>;
  /** Also removes what an interrupted write of `key` left. A missing key is not an error. */
  deleteFile(key: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
}
