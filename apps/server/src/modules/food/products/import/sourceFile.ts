import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { StartupError } from '../../../../settings';

/** Bounds memory for a file without line breaks or with an unclosed quote. */
export const MAX_RECORD_LENGTH = 8 * 1024 * 1024;

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

/** Receives the file being read and the fraction (0-1) of its bytes consumed so far. */
export type ReadProgressListener = (filePath: string, fraction: number) => void;

/** Opens `filePath` as a byte stream, decompressing it when it has the gzip signature. */
async function openByteStream(
  filePath: string,
  onProgress?: ReadProgressListener,
): Promise<Readable> {
  const handle = await open(filePath);
  const [{ size }, { buffer }] = await Promise.all([
    handle.stat(),
    handle.read({ buffer: Buffer.alloc(GZIP_SIGNATURE.length) }),
  ]).finally(() => handle.close());
  const fileStream = createReadStream(filePath).pause();
  fileStream.on('data', () => onProgress?.(filePath, fileStream.bytesRead / size));
  // `pipeline` destroys the returned stream with any error, which its reader then receives.
  return buffer.equals(GZIP_SIGNATURE)
    ? pipeline(fileStream, createGunzip(), () => undefined)
    : fileStream;
}

/** Streams the UTF-8 text of a plain or gzipped file in chunks. */
export async function* readTextChunks(
  filePath: string,
  onProgress?: ReadProgressListener,
): AsyncGenerator<string> {
  try {
    yield* (await openByteStream(filePath, onProgress)).setEncoding('utf8');
  } catch (error) {
    throw new StartupError(`Cannot read ${filePath}: ${(error as Error).message}`);
  }
}

/** Streams lines without their terminators. Unlike `node:readline`, it bounds the line length. */
export async function* readLines(
  filePath: string,
  onProgress?: ReadProgressListener,
): AsyncGenerator<string> {
  let partialLine = '';
  for await (const chunk of readTextChunks(filePath, onProgress)) {
    const lines = chunk.split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? '';
    if (partialLine.length > MAX_RECORD_LENGTH)
      throw new StartupError(`${filePath} has a line of more than ${MAX_RECORD_LENGTH} characters`);
    for (const line of lines) yield line.endsWith('\r') ? line.slice(0, -1) : line;
  }
  if (partialLine) yield partialLine;
}
