import { Gunzip, Inflate, strFromU8, unzipSync, type UnzipFileInfo } from 'fflate';
import { ImportError, type NamedFile } from '../importTypes';
import { enforceImportLimit } from '../limits';
import type { ProgressReporter } from '../progress';

const LOCAL_HEADER = {
  signature: 0x04034b50,
  byteCount: 30,
  nameLengthOffset: 26,
  extraLengthOffset: 28,
};
/** The possible sizes of the optional data descriptor that follows a member's data. */
const DESCRIPTOR_BYTE_COUNTS = [0, 12, 16, 20, 24];
const GZIP_SIZE_FIELD_BYTES = 4;
/** DEFLATE expands by at most 1,032 times, so one chunk yields at most about 8 MB. */
const INFLATE_CHUNK_BYTES = 8 * 1024;

export interface ArchiveMember {
  name: string;
  method: 'store' | 'deflate' | 'gzip';
  compressedBytes: Uint8Array;
  /** The extracted size that the archive declares; `extractMember` enforces it. */
  byteCount: number;
}

export function detectArchiveFormat([first, second, third]: Uint8Array): 'zip' | 'gzip' | null {
  if (first === 0x50 && second === 0x4b && (third === 3 || third === 5)) return 'zip';
  return first === 0x1f && second === 0x8b ? 'gzip' : null;
}

function runDecoder<Result>(fileName: string, decode: () => Result): Result {
  try {
    return decode();
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('data_file_damaged', `${fileName}: ${String(error)}`);
  }
}

/**
 * `unzipSync` reads only the directory here: it would inflate a member in one blocking call,
 * past its declared size.
 */
function listZipMembers(bytes: Uint8Array, view: DataView): ArchiveMember[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter(entry) {
      enforceImportLimit('memberCount', entries.push(entry));
      return false;
    },
  });
  let endOffset = 0;
  return entries.map(({ name, size, originalSize, compression }) => {
    const headerOffset = DESCRIPTOR_BYTE_COUNTS.map((byteCount) => endOffset + byteCount).find(
      (offset) => view.getUint32(offset, true) === LOCAL_HEADER.signature,
    );
    if (headerOffset === undefined) throw new Error(`member "${name}" has no local header`);
    const startOffset =
      headerOffset +
      LOCAL_HEADER.byteCount +
      view.getUint16(headerOffset + LOCAL_HEADER.nameLengthOffset, true) +
      view.getUint16(headerOffset + LOCAL_HEADER.extraLengthOffset, true);
    endOffset = startOffset + size;
    return {
      name,
      method: compression === 0 ? 'store' : 'deflate',
      compressedBytes: bytes.subarray(startOffset, endOffset),
      byteCount: originalSize,
    };
  });
}

/** Lists the members of a ZIP file, or the one member of a gzip file, without extracting them. */
export function listArchiveMembers({ name, bytes }: NamedFile): ArchiveMember[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return runDecoder(name, () => {
    if (detectArchiveFormat(bytes) === 'zip') return listZipMembers(bytes, view);
    const byteCount = view.getUint32(bytes.length - GZIP_SIZE_FIELD_BYTES, true);
    return [{ name, method: 'gzip', compressedBytes: bytes, byteCount }];
  });
}

export async function extractMember(
  { name, method, compressedBytes, byteCount }: ArchiveMember,
  reportProgress: ProgressReporter,
): Promise<NamedFile> {
  if (method === 'store') return { name, bytes: compressedBytes };
  const bytes = new Uint8Array(byteCount);
  let writtenCount = 0;
  const decoder = new (method === 'gzip' ? Gunzip : Inflate)((chunk: Uint8Array) => {
    // Throws RangeError as soon as the output exceeds `byteCount`.
    bytes.set(chunk, writtenCount);
    writtenCount += chunk.length;
  });
  for (let start = 0; start < compressedBytes.length; start += INFLATE_CHUNK_BYTES) {
    await reportProgress(start / compressedBytes.length);
    const end = start + INFLATE_CHUNK_BYTES;
    runDecoder(name, () =>
      decoder.push(compressedBytes.subarray(start, end), end >= compressedBytes.length),
    );
  }
  if (writtenCount !== byteCount)
    throw new ImportError('data_file_damaged', `${name} has ${writtenCount} of ${byteCount} bytes`);
  return { name, bytes };
}

/** Returns an image member as a `data:` URL, with the media type that its extension names. */
export async function extractImageUrl(
  member: ArchiveMember,
  reportProgress: ProgressReporter,
): Promise<string> {
  const { name, bytes } = await extractMember(member, reportProgress);
  const subtype = /\.(png|webp)$/.exec(name)?.[1] ?? 'jpeg';
  return `data:image/${subtype};base64,${btoa(strFromU8(bytes, true))}`;
}
