import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import { hideBlockedComments, recountComments } from './commentRepository';
import { detachPhotos } from './photos';
import { comments, posts } from './tables';

const lockAffectedPosts = prepareQuery<{ id: string; isOwn: boolean }>(`
  select id, author_id = $1 as "isOwn" from posts where id in (
    select id from posts where author_id = $1
    union select post_id from post_reactions where user_id = $1
    union select post_id from comments where author_id = $1)
  order by id for update`);

const subtractReactions = prepareQuery(`
  update posts p
  set like_count = like_count - own.likes, encourage_count = encourage_count - own.encouragements
  from (select post_id, count(*) filter (where reaction = 'like') as likes,
      count(*) filter (where reaction = 'encourage') as encouragements
    from post_reactions where user_id = $1 group by post_id) own
  where p.id = own.post_id`);

/** Keeps the text of each post and of its recipe. */
const stripPosts = prepareQuery(`
  update posts set media_ids = '[]', recipe_id = null, recipe = recipe || '{"photoMediaIds": []}',
    card = case type when 'recipe' then card || '{"photoMediaIds": []}' end,
    type = case type when 'recipe' then type else 'text' end
  where author_id = $1`);

/** Foreign keys then clear the author of whatever remains. */
export async function removeUserPosts(
  transaction: Transaction,
  userId: string,
  shouldDelete: boolean,
): Promise<void> {
  const affectedPosts = await lockAffectedPosts(transaction, [userId]);
  // A recipe can show photos of other household members, whose references would otherwise remain.
  await detachPhotos(
    transaction,
    'postRecipe',
    affectedPosts.filter(({ isOwn }) => isOwn).map(({ id }) => id),
  );
  await subtractReactions(transaction, [userId]);
  await stripPosts(transaction, [userId]);
  const isEmpty = sql`${posts.body} = '' and ${posts.card} is null`;
  await transaction
    .delete(posts)
    .where(and(eq(posts.authorId, userId), shouldDelete ? undefined : isEmpty));
  const postIds = affectedPosts.map(({ id }) => id);
  await hideBlockedComments(transaction, [userId, postIds]);
  if (!shouldDelete) return;
  await transaction.delete(comments).where(eq(comments.authorId, userId));
  await recountComments(transaction, [postIds]);
}
