import { readLabelEndpoint, type LabelReading } from '@tarelka/core/food/labels/endpoints';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import type { Language } from '@tarelka/core/platform/common/language';
import type { ApiClient } from '../../platform/api/apiClient';

/** Includes the wait behind other users' photos. */
const READ_TIMEOUT_MS = 1.5 * MINUTE_MS;

/** Returns null when the uploaded photo `mediaId` shows no nutrition figures. */
export async function fetchLabelReading(
  api: ApiClient,
  mediaId: string,
  language: Language,
): Promise<LabelReading | null> {
  const body = { mediaId, language };
  return (await api.callEndpoint(readLabelEndpoint, { body }, { timeout: READ_TIMEOUT_MS }))
    .reading;
}
