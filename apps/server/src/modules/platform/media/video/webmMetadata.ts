import type { TemporaryFile } from '../TemporaryFile';

const SEGMENT_ID = 0x18538067;
/** Tags and Attachments. */
const METADATA_IDS = new Set([0x1254c367, 0x1941a469]);
const VOID_ID = 0xec;
const VOID_HEADER_BYTE_COUNT = 9;
const MAX_HEADER_BYTE_COUNT = 12;
const MAX_ELEMENT_COUNT = 50_000;

/** The first set bit of an EBML integer marks its length in bytes. */
function getIntegerLength(firstByte = 0): number {
  return Math.clz32(firstByte) - 23;
}

/** Returns null for the unknown size that a live recording writes. */
function parseSize(bytes: Buffer): number | null {
  const mask = (1n << BigInt(7 * bytes.length)) - 1n;
  const size = BigInt(`0x0${bytes.toString('hex')}`) & mask;
  return size === mask ? null : Number(size);
}

/** Fills the tags and attachments of a WebM file with a Void element, so that no offset changes. */
export async function eraseWebmMetadata(file: TemporaryFile): Promise<void> {
  for (let offset = 0, elementCount = 0; offset < file.byteCount;) {
    if (++elementCount > MAX_ELEMENT_COUNT)
      throw new Error(`file has over ${MAX_ELEMENT_COUNT} elements`);
    const header = await file.readBytes(offset, offset + MAX_HEADER_BYTE_COUNT);
    const idLength = getIntegerLength(header[0]);
    const headerLength = idLength + getIntegerLength(header[idLength]);
    if (idLength > 4 || headerLength > header.length) return;
    const id = header.readUIntBE(0, idLength);
    const size = parseSize(header.subarray(idLength, headerLength));
    offset += headerLength;
    if (id === SEGMENT_ID || size === null) continue;
    if (METADATA_IDS.has(id) && size >= VOID_HEADER_BYTE_COUNT) {
      const voidHeader = Buffer.alloc(VOID_HEADER_BYTE_COUNT, VOID_ID);
      voidHeader.writeBigUInt64BE((1n << 56n) | BigInt(size - VOID_HEADER_BYTE_COUNT), 1);
      await file.writeZeros(offset, offset + size);
      await file.writeBytes(voidHeader, offset);
    }
    offset += size;
  }
}
