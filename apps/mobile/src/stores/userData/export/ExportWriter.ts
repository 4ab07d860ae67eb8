import { ApiError } from '@tarelka/core/platform/api/errors';
import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import { createTimeSlicer } from '@tarelka/core/platform/common/timeSlicer';
import { listPhotoIds } from '@tarelka/core/platform/media/mediaFields';
import { ExportArchive } from '@tarelka/core/userData/export/ExportArchive';
import { getToday } from '../../platform/common/clockStore';
import { getServices } from '../../platform/common/servicesStore';
import { downloadMedia } from '../../platform/media/mediaUriStore';

const LIST_PAGE_SIZE = 250;
/** Records are added in groups of this size, whose photos download concurrently. */
const RECORD_GROUP_SIZE = 10;

/** Writes an export as one ZIP file, or as several when one would be too large to import. */
export class ExportWriter {
  /** The photos that are neither on this device nor available from the server. */
  readonly missingPhotoIds = new Set<string>();
  private readonly writtenPhotoIds = new Set<string>();
  private readonly yieldIfDue = createTimeSlicer();
  private archive: ExportArchive;
  private partNumber = 1;

  constructor(
    private readonly metadata: ConstructorParameters<typeof ExportArchive>[0],
    private isServerReachable: boolean,
  ) {
    this.archive = new ExportArchive(metadata, this.yieldIfDue);
  }

  /** Each record is in the same file as its photos. */
  async addRecords(table: string, records: readonly object[]): Promise<void> {
    this.archive.addPage('records', table, []);
    for (const group of splitIntoChunks(records, RECORD_GROUP_SIZE)) {
      await this.ensureCapacity();
      await this.writePhotos(group.flatMap(listPhotoIds));
      this.archive.addPage('records', table, group);
    }
  }

  async addReadOnlyItems(listName: string, items: readonly object[]): Promise<void> {
    this.archive.addPage('readOnly', listName, []);
    for (const page of splitIntoChunks(items, LIST_PAGE_SIZE)) {
      await this.ensureCapacity();
      this.archive.addPage('readOnly', listName, page);
    }
  }

  /** Adds those of `ids` that no record refers to, such as the photos of posts. */
  async addRemainingPhotos(ids: readonly string[]): Promise<void> {
    const remainingIds = ids.filter((id) => !this.writtenPhotoIds.has(id));
    for (const group of splitIntoChunks(remainingIds, RECORD_GROUP_SIZE)) {
      await this.ensureCapacity();
      await this.writePhotos(group);
    }
  }

  async shareArchive(isLast: boolean): Promise<void> {
    const suffix = isLast && this.partNumber === 1 ? '' : `-part-${this.partNumber}`;
    await getServices().sharing.shareFile({
      name: `tarelka-${getToday()}${suffix}.zip`,
      mimeType: 'application/zip',
      chunks: await this.archive.finishArchive(),
    });
  }

  private async ensureCapacity(): Promise<void> {
    await this.yieldIfDue();
    if (!this.archive.isFull) return;
    await this.shareArchive(false);
    this.archive = new ExportArchive(this.metadata, this.yieldIfDue);
    this.partNumber += 1;
  }

  private async readPhoto(id: string): Promise<Uint8Array | null> {
    const bytes = await getServices().openMediaFiles(this.metadata.account.id).readBytes(id);
    if (bytes || !this.isServerReachable) return bytes;
    try {
      return await downloadMedia(id);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === 401) throw error;
      if (error.status === 0) this.isServerReachable = false;
      return null;
    }
  }

  private async writePhotos(ids: readonly string[]): Promise<void> {
    const newIds = [...new Set(ids)].filter(
      (id) => !this.archive.hasPhoto(id) && !this.missingPhotoIds.has(id),
    );
    const photos = await Promise.all(
      newIds.map(async (id) => ({ id, bytes: await this.readPhoto(id) })),
    );
    for (const { id, bytes } of photos) {
      (bytes ? this.writtenPhotoIds : this.missingPhotoIds).add(id);
      if (bytes) await this.archive.addPhoto(id, bytes);
    }
  }
}
