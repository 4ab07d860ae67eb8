import { ApiError } from '@tarelka/core/platform/api/errors';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { uploadMediaEndpoint } from '@tarelka/core/platform/media/endpoints';
import type { LocalDatabase } from '../../../db/LocalDatabase';
import {
  findMediaStatus,
  listMediaIds,
  saveUploadResult,
} from '../../../repositories/platform/media/mediaRepository';
import type { ApiClient } from '../api/apiClient';
import type { MediaFileStore } from './types';

const UPLOAD_TIMEOUT_MS = 15 * MINUTE_MS;
const PERMANENT_FAILURE_STATUSES = [400, 403, 409, 410, 413, 415];

export interface UploadOptions {
  signal?: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export class MediaUploader {
  constructor(
    private readonly database: LocalDatabase,
    private readonly files: MediaFileStore,
    private readonly api: ApiClient,
  ) {}

  /** Does nothing for a file that is already on the server. The server ignores a repeated id. */
  async uploadFile(id: string, { signal, onProgress }: UploadOptions = {}): Promise<void> {
    const status = await findMediaStatus(this.database, id);
    if (status === null || status === 'uploaded') return;
    const part = await this.files.getFormPart(id);
    if (!part) throw new ApiError(410, 'not_found', `local copy of media ${id} is missing`);
    const form = new FormData();
    form.append('id', id);
    form.append('file', part);
    await this.api.http.postForm(uploadMediaEndpoint.path, form, {
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
    });
    await this.database.runTransaction((transaction) =>
      saveUploadResult(transaction, id, 'uploaded'),
    );
  }

  /** Uploads the queue. One file's failure never blocks the rest; a transient one is rethrown. */
  async uploadPendingFiles(onRejected: (error: ApiError) => void): Promise<void> {
    const transientErrors: unknown[] = [];
    for (const id of await listMediaIds(this.database, 'pending')) {
      try {
        await this.uploadFile(id);
      } catch (error) {
        const status = error instanceof ApiError ? error.status : 500;
        if (status === 0 || status === 401 || status === 429) throw error;
        if (PERMANENT_FAILURE_STATUSES.includes(status)) {
          await this.database.runTransaction((transaction) =>
            saveUploadResult(transaction, id, 'rejected'),
          );
          onRejected(error as ApiError);
        } else transientErrors.push(error);
      }
    }
    if (transientErrors.length > 0) throw transientErrors[0];
  }
}
