import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { MAX_IMAGE_EDGE_PIXELS } from '@tarelka/core/platform/media/limits';
import { listPhotoIds, mapMediaIds } from '@tarelka/core/platform/media/mediaFields';
import { extractImageUrl } from '@tarelka/core/userData/import/files/archives';
import type { ImportPlan } from '@tarelka/core/userData/import/importPlan';
import type { ProgressReporter } from '@tarelka/core/userData/import/progress';
import type { ImportRecord } from '@tarelka/core/userData/import/records/importRecord';
import { stagePhoto } from '../../platform/media/mediaActions';

/** A record whose photo cannot be decoded is imported without it. */
function ignoreUnreadablePhoto(error: unknown): null {
  const code = getErrorCode(error);
  if (code === 'media_unsupported' || code === 'data_file_damaged') return null;
  throw error;
}

/** Returns a function that stages the photos of a record, each once, and gives it their new ids. */
export function createPhotoAttacher(
  photos: ImportPlan['photos'],
): (record: ImportRecord, reportProgress: ProgressReporter) => Promise<ImportRecord> {
  const newIds = new Map<string, string | null>();
  return async (record, reportProgress) => {
    if (record.table === 'recipes' && record.photoUrl) {
      const id = await stagePhoto(record.photoUrl).catch(ignoreUnreadablePhoto);
      return id ? { ...record, values: { ...record.values, photoMediaIds: [id] } } : record;
    }
    const ids = photos.size > 0 ? listPhotoIds(record.values) : [];
    if (ids.length === 0) return record;
    for (const id of ids) {
      const member = photos.get(id);
      if (!member || newIds.has(id)) continue;
      await reportProgress(0);
      const newId = await extractImageUrl(member, reportProgress)
        .then((url) => stagePhoto(url, MAX_IMAGE_EDGE_PIXELS))
        .catch(ignoreUnreadablePhoto);
      newIds.set(id, newId);
    }
    const values = mapMediaIds(record.values, (id) =>
      newIds.has(id) ? (newIds.get(id) ?? null) : id,
    );
    return { ...record, values } as ImportRecord;
  };
}
