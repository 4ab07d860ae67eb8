import { randomUUID } from 'node:crypto';
import type { PostComment } from '@tarelka/core/community/feed/post';
import type { CommentInput } from '@tarelka/core/community/feed/postEndpoints';
import { and, eq } from 'drizzle-orm';
import { appendJournalEntry, type JournalEntryType } from '../../platform/journal/journal';
import {
  lockPostOfComment,
  recountComments,
  selectComment,
  selectParentComments,
} from './commentRepository';
import { notifyUser } from './notifications';
import type { Operation } from './operation';
import { authorizePublication } from './permissions';
import { lockVisiblePost } from './postRepository';
import { createIdConflictError, createNotFoundError } from './queries';
import { comments } from './tables';

export async function createComment(
  operation: Operation,
  postId: string,
  { id = randomUUID(), body, replyToId }: CommentInput,
): Promise<PostComment> {
  const { transaction, user, now } = operation;
  await authorizePublication(operation, 'comment', [body]);
  const post = await lockVisiblePost(transaction, [user.id, postId]);
  const [parent] = replyToId
    ? await selectParentComments(transaction, [user.id, postId, replyToId])
    : [];
  const addresseeId = parent?.author?.id ?? null;
  const { rowCount } = await transaction
    .insert(comments)
    .values({ id, postId, authorId: user.id, addresseeId, body, createdAt: now })
    .onConflictDoNothing();
  const comment = await selectComment(transaction, [user.id, postId, id]);
  if (comment.author?.id !== user.id) throw createIdConflictError('comment');
  if (rowCount === 0) return comment.body === body ? comment : updateComment(operation, id, body);

  await recountComments(transaction, [[postId]]);
  await notifyUser(operation, addresseeId, { kind: 'reply', postId, commentId: id });
  if (post.authorId !== addresseeId)
    await notifyUser(operation, post.authorId, { kind: 'comment', postId, commentId: id });
  return comment;
}

export async function updateComment(
  operation: Operation,
  id: string,
  body: string,
): Promise<PostComment> {
  const { transaction, user } = operation;
  await authorizePublication(operation, 'edit', [body]);
  const [comment] = await transaction
    .update(comments)
    .set({ body, isEdited: true })
    .where(and(eq(comments.id, id), eq(comments.authorId, user.id), eq(comments.isHidden, false)))
    .returning();
  if (!comment) throw createNotFoundError('comment');
  return selectComment(transaction, [user.id, comment.postId, id]);
}

async function changeComment(
  { transaction }: Pick<Operation, 'transaction'>,
  id: string,
  applyChange: () => Promise<unknown>,
): Promise<void> {
  const lockedPosts = await lockPostOfComment(transaction, [id]);
  await applyChange();
  await recountComments(transaction, [lockedPosts.map((post) => post.id)]);
}

/** The caller authorizes the deletion. */
export async function deleteComment(
  operation: Pick<Operation, 'transaction'>,
  id: string,
): Promise<void> {
  await appendJournalEntry(operation.transaction, commentDeletionEntry, { id });
  await changeComment(operation, id, () =>
    operation.transaction.delete(comments).where(eq(comments.id, id)),
  );
}

export function setCommentHidden(
  operation: Pick<Operation, 'transaction'>,
  id: string,
  isHidden: boolean,
): Promise<void> {
  return changeComment(operation, id, () =>
    operation.transaction.update(comments).set({ isHidden }).where(eq(comments.id, id)),
  );
}

export const commentDeletionEntry: JournalEntryType<{ id: string }> = {
  name: 'commentDeletion',
  replayEntry: (transaction, _context, { id }) => deleteComment({ transaction }, id),
};
