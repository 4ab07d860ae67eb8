import { MESSAGES_TOPIC, type MessageEventData } from '@tarelka/core/community/groups/endpoints';
import type { MessageInput, ReactionId } from '@tarelka/core/community/groups/group';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../../database/connection';
import { appendJournalEntry, type JournalEntryType } from '../../platform/journal/journal';
import { notifyUser } from '../feed/notifications';
import type { Operation } from '../feed/operation';
import { assertNotSuspended, authorizeAction, authorizePublication } from '../feed/permissions';
import { attachOwnPhotos, detachPhotos } from '../feed/photos';
import { createIdConflictError } from '../feed/queries';
import { notifications } from '../feed/tables';
import { publishGroupEvent, publishNewMessage } from './groupEvents';
import { lockGroup, selectJoinedGroup } from './groupRepository';
import { assignVersions, selectReadableMessage } from './messageRepository';
import { groupMessages, groups, messageReactions } from './tables';

const TOMBSTONE = { isDeleted: true, body: '', attachment: null };

async function publishChanges(
  transaction: Transaction,
  groupId: string,
  messageIds: string[],
  data?: MessageEventData,
): Promise<void> {
  await assignVersions(transaction, [groupId, messageIds]);
  await publishGroupEvent(transaction, groupId, { topic: MESSAGES_TOPIC, data });
}

/** Applies `values` to the messages that match `condition` and tells the members of their groups. */
export async function updateMessages(
  transaction: Transaction,
  condition: SQL | undefined,
  values: Partial<typeof groupMessages.$inferInsert>,
): Promise<void> {
  const groupIds = transaction
    .select({ id: groupMessages.groupId })
    .from(groupMessages)
    .where(condition);
  await transaction
    .select({ id: groups.id })
    .from(groups)
    .where(inArray(groups.id, groupIds))
    .orderBy(groups.id)
    .for('no key update');
  const rows = await transaction
    .update(groupMessages)
    .set(values)
    .where(condition)
    .returning({ id: groupMessages.id, groupId: groupMessages.groupId });
  for (const [groupId, groupRows] of groupBy(rows, (row) => row.groupId))
    await publishChanges(
      transaction,
      groupId,
      groupRows.map(({ id }) => id),
    );
}

export async function sendMessage(
  operation: Operation,
  requestedGroupId: string,
  input: MessageInput,
): Promise<void> {
  const { transaction, user, now } = operation;
  const { body, attachment } = input;
  const itemNames =
    attachment?.kind === 'meal' ? attachment.items.flatMap(({ name }) => Object.values(name)) : [];
  await authorizePublication(operation, 'message', [body, ...itemNames]);
  await lockGroup(transaction, [requestedGroupId]);
  const { id: groupId } = await selectJoinedGroup(transaction, [user.id, requestedGroupId]);
  const [message] = await transaction
    .insert(groupMessages)
    .values({ ...input, groupId, authorId: user.id, createdAt: now })
    .onConflictDoNothing()
    .returning({ id: groupMessages.id });
  if (!message) {
    const isRepeated = and(
      eq(groupMessages.id, input.id),
      eq(groupMessages.groupId, groupId),
      eq(groupMessages.authorId, user.id),
    );
    if ((await transaction.$count(groupMessages, isRepeated)) === 0)
      throw createIdConflictError('message');
    return;
  }
  if (attachment?.kind === 'photo')
    await attachOwnPhotos(operation, { type: 'message', id: message.id }, [attachment.mediaId]);
  await assignVersions(transaction, [groupId, [message.id]]);
  await publishNewMessage(transaction, groupId, message.id);
}

export async function setMessageReaction(
  operation: Operation,
  messageId: string,
  reactionId: ReactionId | null,
): Promise<void> {
  const { transaction, user } = operation;
  await authorizeAction(operation, 'reaction');
  const { groupId, authorId } = await selectReadableMessage(transaction, [user.id, messageId]);
  await lockGroup(transaction, [groupId]);
  await transaction
    .delete(messageReactions)
    .where(and(eq(messageReactions.messageId, messageId), eq(messageReactions.userId, user.id)));
  await transaction
    .delete(notifications)
    .where(and(eq(notifications.messageId, messageId), eq(notifications.actorId, user.id)));
  if (reactionId) {
    await transaction.insert(messageReactions).values({ messageId, userId: user.id, reactionId });
    await notifyUser(operation, authorId, { kind: 'messageReaction', messageId });
  }
  await publishChanges(transaction, groupId, [messageId], { kind: 'reaction' });
}

/** The caller authorizes the deletion. */
export async function deleteMessage(
  { transaction }: Pick<Operation, 'transaction'>,
  id: string,
): Promise<void> {
  await updateMessages(transaction, eq(groupMessages.id, id), TOMBSTONE);
  await detachPhotos(transaction, 'message', [id]);
  await appendJournalEntry(transaction, messageDeletionEntry, { id });
}

export async function deleteMessageAsMember(
  operation: Operation,
  messageId: string,
): Promise<void> {
  const { transaction, user } = operation;
  const { id, groupId, authorId } = await selectReadableMessage(transaction, [user.id, messageId]);
  const { role } = await selectJoinedGroup(transaction, [user.id, groupId]);
  if (authorId !== user.id && role !== 'owner')
    throw new ApiError(
      403,
      'forbidden',
      `only its author or the group owner may delete message ${id}`,
    );
  if (authorId !== user.id) await assertNotSuspended(transaction, user.id);
  await deleteMessage(operation, id);
}

/** Keeps only the text of the user's messages, without an author, unless `shouldDelete`. */
export async function removeUserMessages(
  transaction: Transaction,
  userId: string,
  shouldDelete: boolean,
): Promise<void> {
  const isOwn = eq(groupMessages.authorId, userId);
  await updateMessages(
    transaction,
    and(isOwn, shouldDelete ? undefined : eq(groupMessages.body, '')),
    { ...TOMBSTONE, authorId: null },
  );
  await updateMessages(transaction, isOwn, { attachment: null, authorId: null });
}

export const messageDeletionEntry: JournalEntryType<{ id: string }> = {
  name: 'messageDeletion',
  replayEntry: (transaction, _context, { id }) => deleteMessage({ transaction }, id),
};
