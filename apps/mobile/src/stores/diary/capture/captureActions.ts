import { buildUserFoodIndex, HISTORY_ENTRY_COUNT } from '@tarelka/core/diary/addFood/userFoods';
import type { MealReview } from '@tarelka/core/diary/capture/mealReview';
import { estimatePhotoTask, parseMealTask } from '@tarelka/core/diary/capture/mealTasks';
import { createCustomFood } from '@tarelka/core/food/foods/customFood';
import { parseMeal } from '@tarelka/core/food/parsing/parseMeal';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { getLanguage } from '../../../i18n';
import { listLatestEntries } from '../../../repositories/diary/entries/diaryRepository';
import { ensureAiQuota, runAiTask } from '../../account/ai/aiActions';
import { getCatalog } from '../../food/catalog/catalogStore';
import { useNetworkStore } from '../../platform/api/networkStore';
import { uploadMedia } from '../../platform/media/mediaActions';
import { getSession } from '../../platform/sessions/sessionStore';

/** How long to wait for the server when the device has recognized every phrase itself. */
const COMPLETE_PARSE_TIMEOUT_MS = 8000;
const UNREACHABLE_ERROR_CODES = ['offline', 'server_unavailable'];

interface CaptureResult {
  meal: MealReview;
  isOnDevice: boolean;
}

async function parseOnDevice(text: string): Promise<MealReview> {
  const { records } = getSession();
  const catalog = await getCatalog();
  const sources = {
    customFoods: (await records.listRecords('customFoods')).map(createCustomFood),
    favoriteFoods: (await records.listRecords('favoriteFoods')).map(({ food }) => food),
    entries: await listLatestEntries(records, HISTORY_ENTRY_COUNT),
  };
  return parseMeal(text, {
    ...buildUserFoodIndex(sources, catalog),
    catalog,
    language: getLanguage(),
  });
}

/** Resolves to the on-device result when the server is unreachable, and to null at the paywall. */
export async function estimateFromText(
  text: string,
  signal?: AbortSignal,
): Promise<CaptureResult | null> {
  const deviceResult = { meal: await parseOnDevice(text), isOnDevice: true };
  if (!useNetworkStore.getState().isServerReachable) return deviceResult;
  const timeoutMs =
    deviceResult.meal.unrecognized.length === 0 ? COMPLETE_PARSE_TIMEOUT_MS : undefined;
  try {
    const meal = await runAiTask(
      parseMealTask,
      { text, language: getLanguage() },
      signal,
      timeoutMs,
    );
    return meal && { meal, isOnDevice: false };
  } catch (error) {
    if (error instanceof ApiError && UNREACHABLE_ERROR_CODES.includes(error.code))
      return deviceResult;
    throw error;
  }
}

/** Resolves to null at the paywall. */
export async function estimateFromPhoto(
  mediaId: string,
  note: string,
  signal?: AbortSignal,
): Promise<CaptureResult | null> {
  if (!(await ensureAiQuota())) return null;
  await uploadMedia(mediaId, { signal });
  const meal = await runAiTask(
    estimatePhotoTask,
    { mediaId, note, language: getLanguage() },
    signal,
  );
  return meal && { meal, isOnDevice: false };
}
