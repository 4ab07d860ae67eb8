import type { TemporaryFile } from '../TemporaryFile';

/** User data, item lists and XMP, in which cameras store the location and the device. */
const METADATA_BOX_TYPES = new Set(['udta', 'meta', 'uuid', 'sefd']);
const CONTAINER_BOX_TYPES = new Set(['moov', 'trak', 'mdia', 'minf', 'stbl']);
/** Any other track holds timed metadata or subtitles, such as the GPS trace of an action camera. */
const KEPT_HANDLER_TYPES = new Set(['vide', 'soun', 'auxv']);
const MAX_BOX_COUNT = 50_000;
const MAX_SAMPLE_TABLE_BYTES = 1024 * 1024;

interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
  children: Box[];
}

async function readBoxes(
  file: TemporaryFile,
  offset: number,
  end: number,
  counter = { boxCount: 0 },
): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let start = offset; start + 8 <= end;) {
    if (++counter.boxCount > MAX_BOX_COUNT) throw new Error(`file has over ${MAX_BOX_COUNT} boxes`);
    const header = await file.readBytes(start, start + 16);
    const type = header.toString('latin1', 4, 8);
    const shortSize = header.readUInt32BE();
    const contentStart = start + (shortSize === 1 ? 16 : 8);
    const size = shortSize === 1 ? Number(header.readBigUInt64BE(8)) : shortSize || end - start;
    const boxEnd = Math.min(start + size, end);
    if (boxEnd < contentStart) break;
    const children = CONTAINER_BOX_TYPES.has(type)
      ? await readBoxes(file, contentStart, boxEnd, counter)
      : [];
    boxes.push({ type, start, contentStart, end: boxEnd, children });
    start = boxEnd;
  }
  return boxes;
}

function findBox(parent: Box | undefined, ...types: string[]): Box | undefined {
  return types.reduce((box, type) => box?.children.find((child) => child.type === type), parent);
}

/** Returns the 32-bit fields of `box` after its version and flags. */
async function readFields(file: TemporaryFile, box: Box | undefined): Promise<number[]> {
  if (!box) return [];
  const bytes = await file.readBytes(box.contentStart + 4, box.end);
  return Array.from({ length: bytes.length / 4 }, (_, index) => bytes.readUInt32BE(4 * index));
}

/** Lists the byte ranges of the chunks that `sampleTable` describes (ISO/IEC 14496-12, 8.7). */
async function listChunks(file: TemporaryFile, sampleTable: Box): Promise<[number, number][]> {
  const wideOffsetBox = findBox(sampleTable, 'co64');
  const [, ...offsetFields] = await readFields(file, wideOffsetBox ?? findBox(sampleTable, 'stco'));
  const offsets = wideOffsetBox ? offsetFields.filter((_, index) => index % 2 === 1) : offsetFields;
  const [uniformSize = 0, , ...sampleSizes] = await readFields(file, findBox(sampleTable, 'stsz'));
  const [, ...runFields] = await readFields(file, findBox(sampleTable, 'stsc'));
  let runIndex = 0;
  let sampleIndex = 0;
  return offsets.map((start, chunkIndex) => {
    if (runFields[runIndex + 3] === chunkIndex + 1) runIndex += 3;
    const sampleCount = runFields[runIndex + 1] ?? 0;
    const sizes = sampleSizes.slice(sampleIndex, (sampleIndex += sampleCount));
    return [start, sizes.reduce((end, size) => end + size, start + uniformSize * sampleCount)];
  });
}

async function eraseMetadataTracks(file: TemporaryFile, tracks: readonly Box[]): Promise<void> {
  let tableByteCount = 0;
  let erasedByteCount = 0;
  for (const track of tracks) {
    const handler = findBox(track, 'mdia', 'hdlr');
    const sampleTable = findBox(track, 'mdia', 'minf', 'stbl');
    if (!handler || !sampleTable) continue;
    const handlerType = await file.readBytes(handler.contentStart + 8, handler.contentStart + 12);
    if (KEPT_HANDLER_TYPES.has(handlerType.toString('latin1'))) continue;
    if ((tableByteCount += sampleTable.end - sampleTable.start) > MAX_SAMPLE_TABLE_BYTES)
      throw new Error(`metadata sample tables exceed ${MAX_SAMPLE_TABLE_BYTES} bytes`);
    for (const [start, end] of await listChunks(file, sampleTable)) {
      if ((erasedByteCount += end - start) > file.byteCount)
        throw new Error('metadata samples exceed the file size');
      await file.writeZeros(start, end);
    }
    await eraseBox(file, track);
  }
}

async function eraseBox(file: TemporaryFile, box: Box): Promise<void> {
  await file.writeBytes(Buffer.from('free'), box.start + 4);
  await file.writeZeros(box.contentStart, box.end);
}

async function eraseMetadataBoxes(file: TemporaryFile, boxes: readonly Box[]): Promise<void> {
  for (const box of boxes) {
    if (METADATA_BOX_TYPES.has(box.type)) await eraseBox(file, box);
    else await eraseMetadataBoxes(file, box.children);
  }
}

/** Turns the metadata of an MP4 or QuickTime file into padding, so that no offset or frame changes. */
export async function eraseMp4Metadata(file: TemporaryFile): Promise<void> {
  const boxes = await readBoxes(file, 0, file.byteCount);
  await eraseMetadataBoxes(file, boxes);
  await eraseMetadataTracks(
    file,
    boxes.flatMap(({ children }) => children),
  );
}
