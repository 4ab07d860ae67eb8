import type { LabelReading } from '@tarelka/core/food/labels/endpoints';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { getLanguage } from '../../../i18n';
import { fetchLabelReading } from '../../../services/food/labels/labelApi';
import { uploadMedia } from '../../platform/media/mediaActions';
import { getSession } from '../../platform/sessions/sessionStore';

/** Replies about the photo itself, which a retry would only repeat. */
const PERMANENT_FAILURE_STATUSES = [400, 403, 404, 410, 413, 415, 422];

/** Resolves to null for an unreadable photo, and rejects when a later attempt can succeed. */
export async function readLabelPhoto(mediaId: string): Promise<LabelReading | null> {
  try {
    await uploadMedia(mediaId);
    return await fetchLabelReading(getSession().api, mediaId, getLanguage());
  } catch (error) {
    if (error instanceof ApiError && PERMANENT_FAILURE_STATUSES.includes(error.status)) return null;
    throw error;
  }
}
