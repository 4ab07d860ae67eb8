import type { PostReaction } from '@tarelka/core/community/feed/post';
import { and, eq, sql } from 'drizzle-orm';
import { notifyUser } from './notifications';
import type { Operation } from './operation';
import { authorizeAction } from './permissions';
import { lockVisiblePost } from './postRepository';
import { notifications, postReactions, posts } from './tables';

export async function setPostReaction(
  operation: Operation,
  postId: string,
  { reaction, isSet }: { reaction: PostReaction; isSet: boolean },
): Promise<void> {
  const { transaction, user, now } = operation;
  if (isSet && reaction !== 'save') await authorizeAction(operation, 'reaction');
  const { authorId } = await lockVisiblePost(transaction, [user.id, postId]);
  const { rowCount } = isSet
    ? await transaction
        .insert(postReactions)
        .values({ postId, userId: user.id, reaction, createdAt: now })
        .onConflictDoNothing()
    : await transaction
        .delete(postReactions)
        .where(
          and(
            eq(postReactions.postId, postId),
            eq(postReactions.userId, user.id),
            eq(postReactions.reaction, reaction),
          ),
        );
  if (rowCount === 0 || reaction === 'save') return;

  const counter = `${reaction}Count` as const;
  await transaction
    .update(posts)
    .set({ [counter]: sql`${posts[counter]} + ${isSet ? 1 : -1}` })
    .where(eq(posts.id, postId));
  if (isSet) return notifyUser(operation, authorId, { kind: reaction, postId });
  await transaction
    .delete(notifications)
    .where(
      and(
        eq(notifications.postId, postId),
        eq(notifications.actorId, user.id),
        eq(notifications.kind, reaction),
      ),
    );
}
