import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { TimeSlicer } from '../../platform/common/timeSlicer';
import { IMPORT_LIMITS } from '../import/limits';
import { serializeExportDocument, serializePage, type ExportParts } from './exportDocument';

const DOCUMENT_PATH = 'tarelka.json';
const PHOTO_PATH = /(?:^|\/)photos\/([\da-f-]{36})\.\w+$/;
const WRITE_CHUNK_BYTES = 64 * 1024;
/** Leaves room for the page or photos that cross it. */
const FULL_FRACTION = 0.75;
/** Extensions by the first byte of the file; any other photo is a JPEG. */
const PHOTO_EXTENSIONS: Record<number, string> = { 0x89: 'png', 0x52: 'webp' };

/** Returns the media id of a photo in an export, or null for any other path. */
export function parsePhotoPath(path: string): string | null {
  return PHOTO_PATH.exec(path)?.[1] ?? null;
}

/** Builds one ZIP file of an export, which imports independently of the others. */
export class ExportArchive {
  private readonly chunks: Uint8Array<ArrayBuffer>[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.chunks.push(chunk as Uint8Array<ArrayBuffer>);
  });
  private readonly lists = {
    records: {} as Record<string, string[]>,
    readOnly: {} as Record<string, string[]>,
  };
  private readonly photoIds = new Set<string>();
  private byteCount = 0;
  private rowCount = 0;

  constructor(
    private readonly metadata: Pick<ExportParts, 'exportedAt' | 'account'>,
    private readonly yieldIfDue: TimeSlicer,
  ) {}

  /** True when more content could take the file past a limit of the import. */
  get isFull(): boolean {
    const usedFraction = Math.max(
      this.byteCount / IMPORT_LIMITS.fileBytes,
      this.rowCount / IMPORT_LIMITS.rowCount,
      this.photoIds.size / IMPORT_LIMITS.memberCount,
    );
    return usedFraction >= FULL_FRACTION;
  }

  addPage(section: 'records' | 'readOnly', listName: string, items: readonly unknown[]): void {
    const pages = (this.lists[section][listName] ??= []);
    if (items.length === 0) return;
    const page = serializePage(items);
    pages.push(page);
    this.byteCount += strToU8(page).length;
    this.rowCount += items.length;
  }

  hasPhoto(id: string): boolean {
    return this.photoIds.has(id);
  }

  async addPhoto(id: string, bytes: Uint8Array): Promise<void> {
    this.photoIds.add(id);
    this.byteCount += bytes.length;
    const member = new ZipPassThrough(`photos/${id}.${PHOTO_EXTENSIONS[bytes[0] ?? 0] ?? 'jpg'}`);
    await this.writeMember(member, [bytes]);
  }

  /** Writes the JSON document and returns the bytes of the ZIP file. */
  async finishArchive(): Promise<Uint8Array<ArrayBuffer>[]> {
    await this.writeMember(
      new ZipDeflate(DOCUMENT_PATH, { level: 1 }),
      serializeExportDocument({ ...this.metadata, ...this.lists }),
    );
    this.zip.end();
    return this.chunks;
  }

  private async writeMember(
    member: ZipPassThrough | ZipDeflate,
    parts: readonly (string | Uint8Array)[],
  ): Promise<void> {
    this.zip.add(member);
    for (const part of parts) {
      const bytes = typeof part === 'string' ? strToU8(part) : part;
      for (let start = 0; start < bytes.length; start += WRITE_CHUNK_BYTES) {
        await this.yieldIfDue();
        member.push(bytes.subarray(start, start + WRITE_CHUNK_BYTES));
      }
    }
    member.push(new Uint8Array(), true);
  }
}
