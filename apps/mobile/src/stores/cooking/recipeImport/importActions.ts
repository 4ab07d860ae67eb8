import {
  importRecipeTask,
  VIDEO_FRAME_COUNT,
  type ImportRequest,
  type ImportResult,
} from '@tarelka/core/cooking/recipeImport/endpoints';
import { findSharedUrl } from '@tarelka/core/cooking/recipeImport/links';
import { findRecipeByUrl } from '@tarelka/core/cooking/recipes/recipeSource';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { MAX_IMAGE_EDGE_PIXELS } from '@tarelka/core/platform/media/limits';
import { getLanguage } from '../../../i18n';
import { listSavedRecipes } from '../../../repositories/cooking/recipes/recipeRepository';
import type { ImportFile, ImportSource } from '../../../services/cooking/recipeImport/types';
import { ensureAiQuota, runAiTask } from '../../account/ai/aiActions';
import { requestAiConsent } from '../../account/ai/aiConsentStore';
import { fetchAiStatus } from '../../account/ai/aiStatusStore';
import { readAccount } from '../../account/auth/accountStore';
import { useNetworkStore } from '../../platform/api/networkStore';
import { getServices } from '../../platform/common/servicesStore';
import { stageMedia, stagePhoto, uploadMedia } from '../../platform/media/mediaActions';
import { getSession } from '../../platform/sessions/sessionStore';
import { ensureRecipeCapacity } from '../recipes/recipeActions';

const FRAME_EDGE_PIXELS = 896;

export type ImportProgress =
  { stage: 'preparing' | 'reading' } | { stage: 'uploading'; fraction: number };

interface ImportOptions {
  signal: AbortSignal;
  onProgress(progress: ImportProgress): void;
}

export interface CompletedImport extends ImportResult {
  source: ImportSource;
  /** The uploaded copy of a file source. */
  mediaId?: string;
}

/** The source is an address that the cookbook already has. */
interface DuplicateImport {
  savedRecipeId: string;
}

/** Treats a text that only passes on a link as that link. */
export function createTextSource(text: string): ImportSource {
  const url = findSharedUrl(text);
  return url ? { kind: 'link', text: url } : { kind: 'text', text };
}

/** Only a model can read a video, so its absence is reported before a long upload. */
async function requireModel(): Promise<void> {
  if (!(await fetchAiStatus()).isModelConfigured) {
    throw new ApiError(503, 'ai_not_configured', 'video import requires a model');
  }
  if (!(await readAccount())?.aiConsent && !(await requestAiConsent())) {
    throw new ApiError(403, 'ai_consent_required', 'video import requires aiConsent');
  }
}

async function stageVideo(file: ImportFile): Promise<{ mediaId: string; frameMediaIds: string[] }> {
  const { videos } = getServices();
  await requireModel();
  const durationSeconds = await videos.readDurationSeconds(file.uri);
  const mediaId = await stageMedia({ ...file, durationSeconds });
  const timesSeconds = Array.from(
    { length: VIDEO_FRAME_COUNT },
    (_, index) => (durationSeconds * (index + 0.5)) / VIDEO_FRAME_COUNT,
  );
  const frameUris = await videos.captureFrames(file.uri, timesSeconds, FRAME_EDGE_PIXELS);
  const frameMediaIds = await Promise.all(
    frameUris.map((uri) => stageMedia({ kind: 'image', uri })),
  );
  return { mediaId, frameMediaIds };
}

async function stageFile(file: ImportFile): Promise<{ mediaId: string; frameMediaIds?: string[] }> {
  if (file.kind === 'video') return stageVideo(file);
  return {
    mediaId: await (file.kind === 'pdf'
      ? stageMedia(file)
      : stagePhoto(file.uri, MAX_IMAGE_EDGE_PIXELS)),
  };
}

/** A retry of the same file reuses what was already uploaded. */
const stagedFiles = new WeakMap<ImportFile, Awaited<ReturnType<typeof stageFile>>>();

async function uploadFile(
  file: ImportFile,
  { signal, onProgress }: ImportOptions,
): Promise<ImportRequest> {
  onProgress({ stage: 'preparing' });
  const staged = stagedFiles.get(file) ?? (await stageFile(file));
  stagedFiles.set(file, staged);
  await Promise.all([
    uploadMedia(staged.mediaId, {
      signal,
      onProgress: (fraction) => onProgress({ stage: 'uploading', fraction }),
    }),
    ...(staged.frameMediaIds ?? []).map((id) => uploadMedia(id, { signal })),
  ]);
  return staged;
}

async function findDuplicate(url: string | null): Promise<DuplicateImport | undefined> {
  const recipe = findRecipeByUrl(await listSavedRecipes(getSession().records), url);
  return recipe && { savedRecipeId: recipe.id };
}

/** Reads a draft from `source`. Resolves to null if the user dismissed the paywall. */
export async function importRecipe(
  source: ImportSource,
  options: ImportOptions,
): Promise<CompletedImport | DuplicateImport | null> {
  const duplicate = source.kind === 'link' && (await findDuplicate(source.text));
  if (duplicate) return duplicate;
  if (!useNetworkStore.getState().isConnected) {
    throw new ApiError(0, 'offline', 'recipe import requires a connection');
  }
  if (!(await ensureRecipeCapacity())) return null;
  let request: ImportRequest;
  if ('uri' in source) {
    if (!(await ensureAiQuota())) return null;
    request = await uploadFile(source, options);
  } else request = source.kind === 'link' ? { url: source.text } : { text: source.text };

  options.onProgress({ stage: 'reading' });
  const result = await runAiTask(
    importRecipeTask,
    { ...request, language: getLanguage() },
    options.signal,
  );
  if (!result) return null;
  // A short link or a redirect reveals its address only in the reply.
  return (
    (await findDuplicate(result.recipe.sourceUrl)) ?? {
      ...result,
      source,
      mediaId: request.mediaId,
    }
  );
}
