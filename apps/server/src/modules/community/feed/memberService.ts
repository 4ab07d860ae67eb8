import {
  COMMUNITY_TOPIC,
  type PublicProfilePatch,
} from '@tarelka/core/community/feed/memberEndpoints';
import type { ContentSnapshot } from '@tarelka/core/community/moderation/endpoints';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { ACCOUNT_TOPIC } from '@tarelka/core/platform/api/live';
import { assertTextAllowed } from '@tarelka/core/platform/common/textFilter';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database, Transaction } from '../../../database/connection';
import { updateUser } from '../../account/auth/userRepository';
import { appendJournalEntry, type JournalEntryType } from '../../platform/journal/journal';
import { publishLiveEvent } from '../../platform/live/publisher';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { users } from '../../platform/sessions/tables';
import { recountCommentedPosts } from './commentRepository';
import type { Operation, SystemOperation } from './operation';
import { authorizeAction } from './permissions';
import { attachOwnPhotos, detachPhotos, retainPhotos } from './photos';
import { createNotFoundError } from './queries';
import { avatars, suspensions, userBlocks } from './tables';

async function saveName(transaction: Transaction, userId: string, name: string): Promise<void> {
  await updateUser(transaction, userId, { name });
  for (const topic of [ACCOUNT_TOPIC, COMMUNITY_TOPIC])
    await publishLiveEvent(transaction, [userId], { topic });
}

async function deleteAvatar(transaction: Transaction, userId: string): Promise<void> {
  await detachPhotos(transaction, 'avatar', [userId]);
  await transaction.delete(avatars).where(eq(avatars.userId, userId));
}

export async function updatePublicProfile(
  operation: Operation,
  { name, avatarMediaId }: PublicProfilePatch,
): Promise<void> {
  const { transaction, user } = operation;
  assertTextAllowed([name]);
  await authorizeAction(operation, 'edit');
  await saveName(transaction, user.id, name);
  if (avatarMediaId !== undefined) await deleteAvatar(transaction, user.id);
  if (!avatarMediaId) return;
  await attachOwnPhotos(operation, { type: 'avatar', id: user.id }, [avatarMediaId]);
  await transaction.insert(avatars).values({ userId: user.id, mediaId: avatarMediaId });
}

export async function clearPublicProfile(
  { transaction }: SystemOperation,
  userId: string,
): Promise<void> {
  await saveName(transaction, userId, '');
  await deleteAvatar(transaction, userId);
}

/** Undoes `clearPublicProfile`, but keeps a name or avatar that the user has set since. */
export async function restorePublicProfile(
  { transaction }: SystemOperation,
  userId: string,
  { text: name, mediaIds: [mediaId] }: ContentSnapshot,
): Promise<void> {
  if ((await transaction.$count(users, and(eq(users.id, userId), eq(users.name, '')))) > 0)
    await saveName(transaction, userId, name);
  if (!mediaId) return;
  const { rowCount } = await transaction
    .insert(avatars)
    .values({ userId, mediaId })
    .onConflictDoNothing();
  if (rowCount) await retainPhotos(transaction, { type: 'avatar', id: userId }, [mediaId]);
}

export async function canReadAvatar(
  database: Database,
  user: SessionUser,
  ownerIds: string[],
): Promise<boolean> {
  return (
    user.role === 'moderator' ||
    (await database.$count(suspensions, inArray(suspensions.userId, ownerIds))) === 0
  );
}

export async function setBlock(
  { transaction, user, now }: Operation,
  blockedId: string,
  isBlocked: boolean,
): Promise<void> {
  const [target] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, blockedId))
    .for('key share');
  if (!target) throw createNotFoundError('user');
  if (target.id === user.id) throw new ApiError(400, 'invalid_request', 'id must be another user');
  await saveBlock(transaction, { userId: user.id, blockedId, isBlocked }, now);
}

interface BlockChange {
  userId: string;
  blockedId: string;
  isBlocked: boolean;
}

async function saveBlock(transaction: Transaction, change: BlockChange, now: Date): Promise<void> {
  const { userId, blockedId, isBlocked } = change;
  const { rowCount } = await (isBlocked
    ? transaction
        .insert(userBlocks)
        .values({ userId, blockedId, createdAt: now })
        .onConflictDoNothing()
    : transaction
        .delete(userBlocks)
        .where(and(eq(userBlocks.userId, userId), eq(userBlocks.blockedId, blockedId))));
  if (rowCount) await appendJournalEntry(transaction, blockChangeEntry, change);
  const userIds = [userId, blockedId];
  await recountCommentedPosts(transaction, userIds, userIds);
}

export const blockChangeEntry: JournalEntryType<BlockChange> = {
  name: 'blockChange',
  async replayEntry(transaction, { clock }, change) {
    const userCount = await transaction.$count(
      users,
      inArray(users.id, [change.userId, change.blockedId]),
    );
    if (userCount === 2) await saveBlock(transaction, change, new Date(clock.getTime()));
  },
};
