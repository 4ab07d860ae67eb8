import { POST_TYPES, type Post } from '@tarelka/core/community/feed/post';
import type { PostFilter } from '@tarelka/core/community/feed/postEndpoints';
import type { RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import type { Page } from '@tarelka/core/platform/api/paging';
import { buildRecord } from '@tarelka/core/platform/common/collections';
import type { Database } from '../../../database/connection';
import { preparePageQuery } from '../../../database/pageQuery';
import { prepareQuery } from '../../../database/preparedQuery';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { VISIBLE_COMMENT_COUNT_SQL } from './commentRepository';
import { prepareRowQuery } from './queries';
import {
  buildInstantSql,
  buildMemberSql,
  buildRemovedSql,
  buildVisibilitySql,
} from './sqlFragments';

const IS_VISIBLE = buildVisibilitySql('p');
const IS_OWN_OR_VISIBLE = `(p.author_id = $1 and not ${buildRemovedSql('post', 'p.id')} or ${IS_VISIBLE})`;
const ENTERED_CONTEST = `case p.type when 'recipe' then (
  select json_build_object('id', c.id, 'title', c.title, 'endsAt', ${buildInstantSql('least(c.ends_at, c.decided_at)')})
  from contest_entries e join contests c on c.id = e.contest_id where e.post_id = p.id) end`;
const POST_FIELDS = `p.id, ${buildMemberSql('p.author_id')} as author, p.type, p.body, p.card,
  p.media_ids as "mediaIds", p.like_count as "likeCount", p.encourage_count as "encourageCount",
  ${VISIBLE_COMMENT_COUNT_SQL} as "commentCount", ${ENTERED_CONTEST} as contest,
  p.is_hidden as "isHidden", p.is_edited as "isEdited",
  array(select reaction from post_reactions where post_id = p.id and user_id = $1) as "ownReactions",
  ${buildInstantSql('p.created_at')} as "createdAt"`;
const POST_SELECTION = `select p.position, ${POST_FIELDS} from posts p`;

const selectFeed = preparePageQuery<Post>(`${POST_SELECTION} where ${IS_VISIBLE}`, 1);
/** One statement per type: a plan shared by all types would scan the whole feed for a rare one. */
const selectFeedByType = buildRecord(POST_TYPES, (type) =>
  preparePageQuery<Post>(`${POST_SELECTION} where p.type = '${type}' and ${IS_VISIBLE}`, 1),
);
const selectFeedByAuthor = preparePageQuery<Post>(
  `${POST_SELECTION} where p.author_id = $2 and ($3::text is null or p.type = $3) and ${IS_OWN_OR_VISIBLE}`,
  3,
);

export function listPosts(
  database: Database,
  viewerId: string,
  { type, authorId, cursor }: PostFilter & { cursor?: string },
): Promise<Page<Post>> {
  if (authorId) return selectFeedByAuthor(database, [viewerId, authorId, type], cursor);
  return (type ? selectFeedByType[type] : selectFeed)(database, [viewerId], cursor);
}

export const selectSavedPosts = preparePageQuery<Post>(
  `select r.position, ${POST_FIELDS} from post_reactions r join posts p on p.id = r.post_id
  where r.user_id = $1 and r.reaction = 'save' and ${IS_VISIBLE}`,
  1,
);

export const selectPost = prepareRowQuery<Post>(
  'post',
  `${POST_SELECTION} where p.id = $2 and ${IS_OWN_OR_VISIBLE}`,
);

/** `$3` is true for a moderator, who must be able to judge an entry despite a block. */
export const selectPostRecipe = prepareRowQuery<{
  id: string;
  recipe: RecipeContent;
  recipeId: string | null;
  authorName: string | null;
}>(
  'recipe post',
  `select p.id, p.recipe, p.recipe_id as "recipeId",
    (select name from users where id = p.author_id and p.recipe_id is not null) as "authorName"
  from posts p
  where p.id = $2 and p.recipe is not null and (${IS_OWN_OR_VISIBLE} or $3 and not p.is_hidden)`,
);

export const lockVisiblePost = prepareRowQuery<{ id: string; authorId: string | null }>(
  'post',
  `select p.id, p.author_id as "authorId" from posts p where p.id = $2 and ${IS_VISIBLE} for no key update of p`,
);

const selectVisibleIds = prepareQuery(
  `select p.id from posts p where p.id = any($2) and ${IS_VISIBLE}`,
);

export async function canReadPostMedia(
  database: Database,
  user: SessionUser,
  postIds: string[],
): Promise<boolean> {
  return (
    user.role === 'moderator' || (await selectVisibleIds(database, [user.id, postIds])).length > 0
  );
}
