import type { PostComment } from '@tarelka/core/community/post';
import { prepareQuery } from '../../database/preparedQuery';
import { preparePageQuery, prepareRowQuery } from './queries';
import {
  buildAuthorVisibilitySql,
  buildInstantSql,
  buildMemberSql,
  buildNoBlockSql,
  buildVisibilitySql,
} from './sqlFragments';

/** The author of a post cannot delete a comment that a block hides, so nobody else sees it either. */
const COMMENT_SELECTION = `select c.position, c.id, c.post_id as "postId", c.body,
    ${buildMemberSql('c.author_id')} as author,
    case when ${buildAuthorVisibilitySql('c.addressee_id')} then ${buildMemberSql('c.addressee_id')} end as addressee,
    c.is_edited as "isEdited", ${buildInstantSql('c.created_at')} as "createdAt"
  from comments c join posts p on p.id = c.post_id
  where ${buildVisibilitySql('c')} and ${buildNoBlockSql('p.author_id', 'c.author_id')}`;

export const selectComments = preparePageQuery<PostComment>(
  `${COMMENT_SELECTION} and c.post_id = $2`,
  2,
);

export const selectComment = prepareRowQuery<PostComment>(
  'comment',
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
  update posts p set comment_count = (select count(*) from comments where post_id = p.id and not is_hidden)
  where p.id = any($1)`);
