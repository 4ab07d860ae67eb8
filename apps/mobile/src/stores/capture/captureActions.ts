import { ApiError } from '@tarelka/core/api/errors';
import { estimatePhotoTask, parseMealTask } from '@tarelka/core/capture/mealTasks';
import { createCustomFood } from '@tarelka/core/foods/customFood';
import { buildUserFoodIndex, HISTORY_ENTRY_COUNT } from '@tarelka/core/foods/userFoods';
import { parseMeal } from '@tarelka/core/parsing/parseMeal';
import type { ParsedMeal } from '@tarelka/core/parsing/parserTypes';
import { getLanguage } from '../../i18n';
import { listLatestEntries } from '../../repositories/diaryRepository';
import { ensureAiQuota, runAiTask } from '../ai/aiActions';
import { getCatalog } from '../catalog/catalogStore';
import { uploadMedia } from '../media/mediaActions';
import { useNetworkStore } from '../networkStore';
import { getSession } from '../sessionStore';

/** How long to wait for the server when the device has recognized every phrase itself. */
const COMPLETE_PARSE_TIMEOUT_MS = 8000;
const UNREACHABLE_ERROR_CODES = ['offline', 'server_unavailable'];

interface CaptureResult {
  meal: ParsedMeal;
  isOnDevice: boolean;
}

async function parseOnDevice(text: string): Promise<ParsedMeal> {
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
