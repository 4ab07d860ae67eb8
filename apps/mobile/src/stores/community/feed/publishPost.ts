import { enterContestEndpoint } from '@tarelka/core/community/contests/endpoints';
import type { SharedCard } from '@tarelka/core/community/feed/cards';
import type { PostInput } from '@tarelka/core/community/feed/post';
import {
  createPostEndpoint,
  getPublicationEndpoint,
  listPostsEndpoint,
} from '@tarelka/core/community/feed/postEndpoints';
import type { SummaryCard, SummaryMetric } from '@tarelka/core/community/feed/summaryCard';
import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { CodedError } from '@tarelka/core/platform/api/errors';
import { getLanguage } from '../../../i18n';
import { queryClient } from '../../platform/api/queryClient';
import { matchEndpoints } from '../../platform/api/serverQueries';
import { uploadMedia } from '../../platform/media/mediaActions';
import { getSession } from '../../platform/sessions/sessionStore';
import { syncNow } from '../../platform/sync/syncStore';
import { reloadContests } from '../contests/contestStore';
import type { Draft } from './draftStore';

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
  void queryClient.resetQueries(matchEndpoints(listPostsEndpoint, getPublicationEndpoint));
}
