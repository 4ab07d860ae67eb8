import { applyChanges, type ReviewChanges } from '@tarelka/core/diary/capture/mealReview';
import {
  estimatePhotoTask,
  estimatePhrasesTask,
  matchPhrasesEndpoint,
} from '@tarelka/core/diary/capture/mealTasks';
import { createRefinements, listDoubtfulRows } from '@tarelka/core/diary/capture/refinements';
import type { ReviewRow } from '@tarelka/core/diary/capture/reviewRows';
import type { LocalizedText } from '@tarelka/core/platform/common/language';
import { getLanguage } from '../../../i18n';
import { ensureAiQuota, hasAiQuota, runAiTask } from '../../account/ai/aiActions';
import { requestAiConsentOnce } from '../../account/ai/aiConsentStore';
import { fetchAiStatus } from '../../account/ai/aiStatusStore';
import { readAccount } from '../../account/auth/accountStore';
import { uploadMedia } from '../../platform/media/mediaActions';
import { getSession } from '../../platform/sessions/sessionStore';

interface RefinementRequest {
  rows: readonly ReviewRow[];
  region: string | null;
  signal: AbortSignal;
  onRefinements: (refinements: ReviewChanges['refinements']) => void;
}

export interface PhotoEstimate {
  title: LocalizedText | null;
  rows: ReviewRow[];
}

/** Looks the doubtful rows up in the server's products, for free. Returns the refined `rows`. */
export async function refineWithProducts({
  rows,
  region,
  signal,
  onRefinements,
}: RefinementRequest): Promise<readonly ReviewRow[]> {
  const phrases = listDoubtfulRows(rows).map(({ text }) => text);
  if (phrases.length === 0) return rows;
  const body = { phrases, language: getLanguage(), region };
  const { matches } = await getSession().api.callEndpoint(
    matchPhrasesEndpoint,
    { body },
    { signal },
  );
  const refinements = createRefinements(rows, matches, 'product');
  if (matches.length > 0) onRefinements(refinements);
  return applyChanges(rows, { refinements, edits: {} });
}

/**
 * Tries the products, then the model if the user allows it. Over the limit, only an unrecognized
 * phrase opens the paywall: a marked row already has a figure.
 */
export async function refineOnline(
  request: RefinementRequest,
): Promise<'finished' | 'paywallDismissed'> {
  const { region, signal, onRefinements } = request;
  const rows = await refineWithProducts(request);
  const doubtfulRows = listDoubtfulRows(rows);
  if (doubtfulRows.length === 0 || !(await fetchAiStatus()).isModelConfigured) return 'finished';
  const hasUnresolvedRow = doubtfulRows.some(({ kind }) => kind === 'unresolved');
  if ((!hasUnresolvedRow && !(await hasAiQuota())) || signal.aborted) return 'finished';
  await requestAiConsentOnce();
  if (!(await readAccount())?.aiConsent) return 'finished';
  const phrases = doubtfulRows.map(({ text }) => text);
  const output = await runAiTask(
    estimatePhrasesTask,
    { phrases, language: getLanguage(), region },
    signal,
  );
  if (!output) return 'paywallDismissed';
  onRefinements(createRefinements(rows, output.matches, 'model'));
  return 'finished';
}

/** Resolves to null at the paywall. */
export async function estimateFromPhoto(
  mediaId: string,
  note: string,
  signal: AbortSignal,
): Promise<PhotoEstimate | null> {
  if (!(await ensureAiQuota())) return null;
  await uploadMedia(mediaId, { signal });
  const output = await runAiTask(
    estimatePhotoTask,
    { mediaId, note, language: getLanguage() },
    signal,
  );
  if (!output) return null;
  const rows = output.items.map(
    ({ food, amount, needsReview, alternatives }, index, items): ReviewRow => {
      const repeatIndex = items.slice(0, index).filter((item) => item.food.id === food.id).length;
      return {
        kind: 'food',
        id: `photo:${food.id}#${repeatIndex}`,
        text: '',
        phrase: '',
        food,
        amount,
        statedAmount: amount,
        origin: 'model',
        needsReview,
        alternatives,
      };
    },
  );
  return { title: output.title, rows };
}
