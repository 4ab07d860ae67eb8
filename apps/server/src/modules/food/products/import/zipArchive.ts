import path from 'node:path';
import { Readable } from 'node:stream';
import { crc32 } from 'node:zlib';
import { openPromise, type Entry, type ZipFile } from 'yauzl';
import { StartupError } from '../../../../settings';
import type { ReadProgressListener, SourceFile } from './sourceFile';

interface ZipArchive {
  files: SourceFile[];
  close(): void;
}

function createEntryFile(archivePath: string, archive: ZipFile, entry: Entry): SourceFile {
  const filePath = path.join(archivePath, entry.fileName);

  /** yauzl verifies the size of an entry but not its checksum. */
  async function* readVerifiedChunks(onProgress?: ReadProgressListener): AsyncGenerator<Buffer> {
    let checksum = 0;
    let byteCount = 0;
    for await (const chunk of (await archive.openReadStreamPromise(
      entry,
    )) as AsyncIterable<Buffer>) {
      checksum = crc32(chunk, checksum);
      byteCount += chunk.length;
      onProgress?.(filePath, byteCount / entry.uncompressedSize);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error('CRC-32 mismatch');
  }

  return {
    path: filePath,
    openStream: async (onProgress) =>
      Readable.from(readVerifiedChunks(onProgress), { objectMode: false }),
  };
}

/** Lists the files of the archive at `archivePath`; each is inflated as a stream when read. */
export async function openZipArchive(archivePath: string): Promise<ZipArchive> {
  let archive: ZipFile | undefined;
  try {
    archive = await openPromise(archivePath, { autoClose: false });
    const files: SourceFile[] = [];
    for await (const entry of archive.eachEntry())
      files.push(createEntryFile(archivePath, archive, entry));
    return { files, close: () => archive?.close() };
  } catch (error) {
    archive?.close();
    throw new StartupError(`Cannot read ${archivePath}: ${(error as Error).message}`);
  }
}
