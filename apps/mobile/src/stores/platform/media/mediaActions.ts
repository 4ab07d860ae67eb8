import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { enforceMediaLimits, type MediaProperties } from '@tarelka/core/platform/media/limits';
import { i18n } from '../../../i18n';
import { translateError } from '../../../i18n/translateError';
import {
  deleteMediaRow,
  insertStagedMedia,
  listEvictableMediaIds,
  PENDING_MEDIA_TOPIC,
} from '../../../repositories/platform/media/mediaRepository';
import { MediaUploader, type UploadOptions } from '../../../services/platform/media/MediaUploader';
import type { PhotoSource } from '../../../services/platform/media/types';
import { getCurrentTime } from '../common/clockStore';
import { getServices } from '../common/servicesStore';
import { showToast } from '../common/toastStore';
import { getSession, type Session } from '../sessions/sessionStore';
import { pickPhotoUri } from './photoRecovery';

const UPLOAD_JOB = 'mediaUploads';
const DEFAULT_PHOTO_EDGE_PIXELS = 1280;
const LOCAL_RETENTION_MS = 7 * DAY_MS;

function createUploader({ records, userId, api }: Session): MediaUploader {
  return new MediaUploader(records.database, getServices().openMediaFiles(userId), api);
}

/**
 * Checks the limits, keeps a local copy and returns its new media id. The file is sent only after
 * `queueMediaUploads` or `uploadMedia`.
 */
export async function stageMedia(file: MediaProperties & { uri: string }): Promise<string> {
  enforceMediaLimits(file);
  const { records, userId } = getSession();
  const id = getServices().createId();
  await getServices().openMediaFiles(userId).saveFile(id, file.uri);
  await records.database.runTransaction((transaction) =>
    insertStagedMedia(transaction, id, file.kind, getCurrentTime()),
  );
  return id;
}

export async function stagePhoto(
  uri: string,
  maxEdgePixels = DEFAULT_PHOTO_EDGE_PIXELS,
): Promise<string> {
  return stageMedia({
    kind: 'image',
    uri: await getServices().photos.downscalePhoto(uri, maxEdgePixels),
  });
}

/** Resolves to the media id of the staged photo, or null if the user cancelled. */
export async function pickPhoto(
  source: PhotoSource,
  maxEdgePixels?: number,
  resumePath?: string,
): Promise<string | null> {
  const uri = await pickPhotoUri(source, resumePath);
  return uri === null ? null : stagePhoto(uri, maxEdgePixels);
}

/** Sends the file now, and resolves once the server has it. */
export async function uploadMedia(id: string, options?: UploadOptions): Promise<void> {
  const session = getSession();
  await createUploader(session).uploadFile(id, options);
  await evictLocalCopies(session);
}

async function evictLocalCopies({ records: { database }, userId }: Session): Promise<void> {
  for (const id of await listEvictableMediaIds(database, getCurrentTime() - LOCAL_RETENTION_MS)) {
    await getServices().openMediaFiles(userId).deleteFile(id);
    await database.runTransaction((transaction) => deleteMediaRow(transaction, id));
  }
}

function showRejection(error: unknown): void {
  showToast({
    message: i18n.t('media:uploadRejected', { reason: translateError(error) }),
    isError: true,
  });
}

/** Uploads what an earlier launch left pending, then each newly queued file. Returns the stop function. */
export function startMediaUploads(session: Session): () => void {
  void session.jobs.registerJob(UPLOAD_JOB, async () => {
    await createUploader(session).uploadPendingFiles(showRejection);
    await evictLocalCopies(session);
  });
  return session.records.database.subscribeToChanges((topics) => {
    if (topics.has(PENDING_MEDIA_TOPIC)) session.jobs.scheduleJob(UPLOAD_JOB);
  });
}
