import type { PostComment } from '@tarelka/core/community/feed/post';
import { PAGE_SIZE } from '@tarelka/core/platform/api/paging';
import type { Transaction } from '../../../database/connection';
import { preparePageQuery } from '../../../database/pageQuery';
import { prepareQuery } from '../../../database/preparedQuery';
import { prepareRowQuery } from './queries';
import {
  buildAuthorVisibilitySql,
  buildInstantSql,
  buildMemberSql,
  buildNoBlockSql,
  buildVisibilitySql,
} from './sqlFragments';

/** The author of a post cannot delete a comment that a block hides, so nobody else sees it either. */
const IS_UNBLOCKED = buildNoBlockSql('p.author_id', 'c.author_id');

const COUNTED_COMMENT_SOURCE = `from comments c where c.post_id = p.id and not c.is_hidden and ${IS_UNBLOCKED}
  and not exists (select from suspensions where user_id = c.author_id)`;
const BLOCKED_USER_IDS = `array(select blocked_id from user_blocks where user_id = $1
  union all select user_id from user_blocks where blocked_id = $1)`;

/** The number of comments on post `p` that the viewer sees. A viewer without blocks reads no comment. */
export const VISIBLE_COMMENT_COUNT_SQL = `p.comment_count - case when ${BLOCKED_USER_IDS} = '{}' then 0
  else (select count(*)::int ${COUNTED_COMMENT_SOURCE} and c.author_id = any(${BLOCKED_USER_IDS})) end`;

const COMMENT_SELECTION = `select c.position, c.id, c.post_id as "postId", c.body,
    ${buildMemberSql('c.author_id')} as author,
    case when ${buildAuthorVisibilitySql('c.addressee_id')} then ${buildMemberSql('c.addressee_id')} end as addressee,
    c.is_edited as "isEdited", ${buildInstantSql('c.created_at')} as "createdAt"
  from comments c join posts p on p.id = c.post_id
  where ${buildVisibilitySql('c')} and ${IS_UNBLOCKED}`;

export const selectComments = preparePageQuery<PostComment>(
  `${COMMENT_SELECTION} and c.post_id = $2`,
  2,
  PAGE_SIZE,
  'asc',
);

export const selectComment = prepareRowQuery<PostComment>(
  'comment',
  `${COMMENT_SELECTION} and c.post_id = $2 and c.id = $3`,
);

/** Returns no row for a comment that was deleted or hidden while its reply was being written. */
export const selectParentComments = prepareQuery<PostComment>(
  `${COMMENT_SELECTION} and c.post_id = $2 and c.id = $3`,
);

export const selectDeletableComment = prepareRowQuery<{ id: string }>(
  'comment',
  `select c.id from comments c join posts p on p.id = c.post_id
  where c.id = $2 and $1 in (c.author_id, p.author_id)`,
);

export const lockPostOfComment = prepareQuery<{ id: string }>(
  'select id from posts where id = (select post_id from comments where id = $1) for no key update',
);

/** `$1` lists post ids; an earlier statement must have locked them. */
export const recountComments = prepareQuery(`
  update posts p set comment_count = (select count(*) ${COUNTED_COMMENT_SOURCE})
  where p.id = any($1)`);

const lockCommentedPosts = prepareQuery<{ id: string }>(`
  select id from posts where id in (select post_id from comments where author_id = any($1))
    and ($2::uuid[] is null or author_id = any($2))
  order by id for no key update`);

/** Recounts the posts with a comment by one of `commenterIds`, optionally only those of `postAuthorIds`. */
export async function recountCommentedPosts(
  transaction: Transaction,
  commenterIds: string[],
  postAuthorIds: string[] | null = null,
): Promise<void> {
  const lockedPosts = await lockCommentedPosts(transaction, [commenterIds, postAuthorIds]);
  await recountComments(transaction, [lockedPosts.map(({ id }) => id)]);
}

/** Keeps hidden the comments on posts `$2` that a block with user `$1` hides, before it is deleted. */
export const hideBlockedComments = prepareQuery(`
  update comments c set is_hidden = true from posts p
  where p.id = c.post_id and p.id = any($2) and $1 in (c.author_id, p.author_id) and not (${IS_UNBLOCKED})`);
