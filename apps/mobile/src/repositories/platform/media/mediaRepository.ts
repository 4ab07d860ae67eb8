import type { MediaKind } from '@tarelka/core/platform/media/limits';
import type { SqlReader, SqlTransaction } from '../../../db/LocalDatabase';

export const MEDIA_TOPIC = 'mediaFiles';
/** Reported only when a file enters the upload queue. */
export const PENDING_MEDIA_TOPIC = 'pendingMedia';
export const UPLOAD_RESULTS_TOPIC = 'uploadResults';

const MAX_CACHED_IMAGE_COUNT = 300;

/** A `staged` file belongs to an unsaved form and is not uploaded. */
type MediaStatus = 'staged' | 'pending' | 'uploaded' | 'rejected';

/** Null when the file has no copy on this device. */
export async function findMediaStatus(reader: SqlReader, id: string): Promise<MediaStatus | null> {
  const [row] = await reader.query<{ status: MediaStatus }>(
    'SELECT status FROM media_files WHERE id = ?',
    [id],
  );
  return row?.status ?? null;
}

export async function listMediaIds(reader: SqlReader, status: MediaStatus): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    'SELECT id FROM media_files WHERE status = ? ORDER BY created_at',
    [status],
  );
  return rows.map(({ id }) => id);
}

export async function insertStagedMedia(
  transaction: SqlTransaction,
  id: string,
  kind: MediaKind,
  timeMs: number,
): Promise<void> {
  await transaction.query(`INSERT INTO media_files VALUES (?, ?, 'staged', ?)`, [id, kind, timeMs]);
  transaction.markChanged(MEDIA_TOPIC);
}

/** Call it in the transaction that saves the record holding `ids`. Other ids are ignored. */
export async function queueMediaUploads(
  transaction: SqlTransaction,
  ids: readonly (string | null)[],
): Promise<void> {
  if (!ids.some(Boolean)) return;
  await transaction.query(
    `UPDATE media_files SET status = 'pending'
      WHERE status IN ('staged', 'rejected') AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  transaction.markChanged(PENDING_MEDIA_TOPIC);
}

export async function saveUploadResult(
  transaction: SqlTransaction,
  id: string,
  status: 'uploaded' | 'rejected',
): Promise<void> {
  await transaction.query('UPDATE media_files SET status = ? WHERE id = ?', [status, id]);
  transaction.markChanged(UPLOAD_RESULTS_TOPIC);
}

/** Lists abandoned staged files, and uploaded files other than the newest images. */
export async function listEvictableMediaIds(
  reader: SqlReader,
  createdBeforeMs: number,
): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    `SELECT id FROM media_files WHERE status = 'uploaded' AND kind <> 'image'
      OR status IN ('staged', 'uploaded') AND created_at < ? AND id NOT IN (
      SELECT id FROM media_files WHERE status = 'uploaded' AND kind = 'image' ORDER BY created_at DESC LIMIT ?)`,
    [createdBeforeMs, MAX_CACHED_IMAGE_COUNT],
  );
  return rows.map(({ id }) => id);
}

export async function deleteMediaRow(transaction: SqlTransaction, id: string): Promise<void> {
  await transaction.query('DELETE FROM media_files WHERE id = ?', [id]);
  transaction.markChanged(MEDIA_TOPIC);
}
