import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { StartupError } from '../../../../settings';

/** Bounds memory for a file without line breaks or with an unclosed quote. */
export const MAX_RECORD_LENGTH = 8 * 1024 * 1024;

const FILE_SIGNATURES = { gzip: Buffer.from([0x1f, 0x8b]), zip: Buffer.from('PK\x03\x04') };

/** Receives the file being read and the fraction (0-1) of its bytes consumed so far. */
export type ReadProgressListener = (filePath: string, fraction: number) => void;

/** A file on disk or in an archive. */
export interface SourceFile {
  path: string;
  /** Opens the decompressed bytes. */
  openStream(onProgress?: ReadProgressListener): Promise<Readable>;
}

export async function hasFileSignature(
  filePath: string,
  format: keyof typeof FILE_SIGNATURES,
): Promise<boolean> {
  const signature = FILE_SIGNATURES[format];
  const handle = await open(filePath);
  const { buffer } = await handle
    .read({ buffer: Buffer.alloc(signature.length) })
    .finally(() => handle.close());
  return buffer.equals(signature);
}

/** Describes the plain or gzipped file at `filePath`. */
export function createDiskFile(filePath: string): SourceFile {
  return {
    path: filePath,
    async openStream(onProgress) {
      const [{ size }, isGzipped] = await Promise.all([
        stat(filePath),
        hasFileSignature(filePath, 'gzip'),
      ]);
      const fileStream = createReadStream(filePath).pause();
      fileStream.on('data', () => onProgress?.(filePath, fileStream.bytesRead / size));
      // `pipeline` destroys the returned stream with any error, which its reader then receives.
      return isGzipped ? pipeline(fileStream, createGunzip(), () => undefined) : fileStream;
    },
  };
}

/** Streams the UTF-8 text of `file` in chunks. */
export async function* readTextChunks(
  file: SourceFile,
  onProgress?: ReadProgressListener,
): AsyncGenerator<string> {
  try {
    yield* (await file.openStream(onProgress)).setEncoding('utf8');
  } catch (error) {
    throw new StartupError(`Cannot read ${file.path}: ${(error as Error).message}`);
  }
}

/** Streams lines without their terminators. Unlike `node:readline`, it bounds the line length. */
export async function* readLines(
  file: SourceFile,
  onProgress?: ReadProgressListener,
): AsyncGenerator<string> {
  let partialLine = '';
  for await (const chunk of readTextChunks(file, onProgress)) {
    const lines = chunk.split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? '';
    if (partialLine.length > MAX_RECORD_LENGTH)
      throw new StartupError(
        `${file.path} has a line of more than ${MAX_RECORD_LENGTH} characters`,
      );
    for (const line of lines) yield line.endsWith('\r') ? line.slice(0, -1) : line;
  }
  if (partialLine) yield partialLine;
}
