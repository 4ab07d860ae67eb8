import { CodedError } from '@tarelka/core/api/errors';
import type { SharedCard } from '@tarelka/core/community/cards';
import type { PostInput } from '@tarelka/core/community/post';
import { createPostEndpoint, listPostsEndpoint } from '@tarelka/core/community/postEndpoints';
import type { SummaryCard, SummaryMetric } from '@tarelka/core/community/summaryCard';
import { enterContestEndpoint } from '@tarelka/core/contests/endpoints';
import type { DiarySection } from '@tarelka/core/diary/entry';
import { getLanguage } from '../../i18n';
import { reloadContests } from '../contests/contestStore';
import { uploadMedia } from '../media/mediaActions';
import { queryClient } from '../queryClient';
import { getSession } from '../sessionStore';
import { syncNow } from '../syncStore';
import type { Draft } from './draftStore';
import { matchEndpoints } from './serverQueries';

/** What the composer makes a card from. */
export type CardSource =
  | { kind: 'recipe'; recipeId: string }
  | ({ kind: 'meal' } & DiarySection)
  | { kind: 'summary'; dayCount: SummaryCard['dayCount']; metrics: SummaryMetric[] }
  | { kind: 'challenge'; challengeId: string };

export interface PostDraftValues {
  body: string;
  mediaIds: string[];
  source: CardSource | null;
}

function buildPostInput(
  { source, ...fields }: Draft<PostDraftValues>,
  card: SharedCard | null,
): PostInput {
  if (!source) return { ...fields, type: fields.mediaIds.length > 0 ? 'photo' : 'text' };
  if (source.kind === 'recipe')
    return { ...fields, type: 'recipe', recipeId: source.recipeId, language: getLanguage() };
  if (!card || card.kind === 'recipe')
    throw new CodedError('invalid_request', `source "${source.kind}" has no matching card`);
  return card.kind === 'meal'
    ? { ...fields, type: 'mealCard', card }
    : { ...fields, type: 'progress', card };
}

/** Publishes `draft` with the previewed `card`; a recipe is also entered in `contestId`. */
export async function publishPost(
  draft: Draft<PostDraftValues>,
  card: SharedCard | null,
  contestId?: string,
): Promise<void> {
  const { api } = getSession();
  const body = buildPostInput(draft, card);
  const mediaIds = [...draft.mediaIds, ...(card?.kind === 'recipe' ? card.photoMediaIds : [])];
  await Promise.all(mediaIds.map((id) => uploadMedia(id)));
  // The server snapshots its own copy of the recipe.
  if (body.type === 'recipe') await syncNow();
  if (body.type === 'recipe' && contestId) {
    await api.callEndpoint(enterContestEndpoint, { params: { id: contestId }, body });
    await reloadContests();
  } else await api.callEndpoint(createPostEndpoint, { body });
  void queryClient.resetQueries(matchEndpoints(listPostsEndpoint));
}
