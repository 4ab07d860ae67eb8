import { randomBytes, randomUUID } from 'node:crypto';
import { GROUP_TOPIC } from '@tarelka/core/community/groups/endpoints';
import type { Group, GroupSettings } from '@tarelka/core/community/groups/group';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../../database/connection';
import { appendJournalEntry, type JournalEntryType } from '../../platform/journal/journal';
import { users } from '../../platform/sessions/tables';
import type { Operation } from '../feed/operation';
import { assertNotSuspended, authorizeAction, authorizePublication } from '../feed/permissions';
import { detachPhotos } from '../feed/photos';
import { createNotFoundError } from '../feed/queries';
import { publishGroupEvent, publishMembershipChange } from './groupEvents';
import { buildSearchText, lockGroup, selectGroup, selectJoinedGroup } from './groupRepository';
import { groupBans, groupMembers, groupMessages, groups } from './tables';

const MAX_MEMBER_COUNT = 1000;
const MAX_JOINED_GROUP_COUNT = 100;
const INVITE_CODE_BYTE_COUNT = 16;

function createInviteCode(): string {
  return randomBytes(INVITE_CODE_BYTE_COUNT).toString('hex');
}

function matchMember(groupId: string, userId: string): SQL | undefined {
  return and(eq(groupMembers.groupId, groupId), eq(groupMembers.userId, userId));
}

function selectLatestPosition(groupId: string): SQL<number> {
  return sql`(select coalesce(max(position), 0) from ${groupMessages} where group_id = ${groupId})`;
}

async function addMember({ transaction, user, now }: Operation, groupId: string): Promise<void> {
  if (
    (await transaction.$count(groupMembers, eq(groupMembers.userId, user.id))) >=
    MAX_JOINED_GROUP_COUNT
  )
    throw new ApiError(409, 'too_many_groups', `a user may join ${MAX_JOINED_GROUP_COUNT} groups`);
  await transaction
    .insert(groupMembers)
    .values({
      groupId,
      userId: user.id,
      readPosition: selectLatestPosition(groupId),
      createdAt: now,
    });
  await publishMembershipChange(transaction, groupId, user.id);
}

export async function createGroup(
  operation: Operation,
  { id = randomUUID(), ...settings }: GroupSettings & { id?: string },
): Promise<Group> {
  const { transaction, user, now } = operation;
  await authorizePublication(operation, 'group', [settings.name, settings.description]);
  const [group] = await transaction
    .insert(groups)
    .values({
      ...settings,
      id,
      searchText: buildSearchText(settings),
      inviteCode: createInviteCode(),
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning({ id: groups.id });
  if (group) await addMember(operation, group.id);
  return selectJoinedGroup(transaction, [user.id, id]);
}

async function lockOwnedGroup(
  { transaction, user }: Operation,
  groupId: string,
): ReturnType<typeof selectJoinedGroup> {
  await assertNotSuspended(transaction, user.id);
  await lockGroup(transaction, [groupId]);
  const group = await selectJoinedGroup(transaction, [user.id, groupId]);
  if (group.role !== 'owner')
    throw new ApiError(403, 'forbidden', `user does not own group ${groupId}`);
  return group;
}

export async function updateGroup(
  operation: Operation,
  groupId: string,
  settings: GroupSettings,
): Promise<void> {
  const { transaction } = operation;
  await authorizePublication(operation, 'edit', [settings.name, settings.description]);
  const { id, isPublic, isHidden } = await lockOwnedGroup(operation, groupId);
  if (isHidden)
    throw new ApiError(409, 'content_under_review', `group ${id} is hidden until review`);
  // Members wrote its history for a closed audience.
  if (settings.isPublic && !isPublic)
    throw new ApiError(400, 'invalid_request', 'isPublic cannot change from false to true');
  await transaction
    .update(groups)
    .set({ ...settings, searchText: buildSearchText(settings) })
    .where(eq(groups.id, id));
  if (isPublic && !settings.isPublic)
    await appendJournalEntry(transaction, groupPrivacyEntry, { groupId: id });
  await publishGroupEvent(transaction, id, { topic: GROUP_TOPIC });
}

function assertAcceptingMembers({ id, isHidden }: Group): void {
  if (isHidden)
    throw new ApiError(409, 'group_under_review', `group ${id} accepts no members until review`);
}

/** Refuses while nobody could join with the code. */
export async function getInviteCode(
  database: Database,
  userId: string,
  groupId: string,
): Promise<string> {
  const group = await selectJoinedGroup(database, [userId, groupId]);
  assertAcceptingMembers(group);
  await assertNotSuspended(database, userId);
  return group.inviteCode;
}

export async function resetInviteCode(operation: Operation, groupId: string): Promise<string> {
  assertAcceptingMembers(await lockOwnedGroup(operation, groupId));
  const inviteCode = createInviteCode();
  await operation.transaction.update(groups).set({ inviteCode }).where(eq(groups.id, groupId));
  await appendJournalEntry(operation.transaction, inviteResetEntry, { groupId });
  return inviteCode;
}

/** `selectJoinableGroup` finds the group by `key` and throws unless the user may join it. */
export async function joinGroup(
  operation: Operation,
  selectJoinableGroup: typeof selectGroup,
  key: string,
): Promise<Group> {
  const { transaction, user } = operation;
  await authorizeAction(operation, 'join');
  await lockGroup(transaction, [(await selectJoinableGroup(transaction, [user.id, key])).id]);
  const group = await selectJoinableGroup(transaction, [user.id, key]);
  if (group.role) return group;
  if (group.memberCount >= MAX_MEMBER_COUNT)
    throw new ApiError(409, 'group_full', `a group may have ${MAX_MEMBER_COUNT} members`);
  await addMember(operation, group.id);
  return selectGroup(transaction, [user.id, group.id]);
}

export async function setGroupHidden(
  transaction: Transaction,
  groupId: string,
  isHidden: boolean,
): Promise<void> {
  await transaction.update(groups).set({ isHidden }).where(eq(groups.id, groupId));
  await publishGroupEvent(transaction, groupId, { topic: GROUP_TOPIC });
}

export async function deleteGroup(transaction: Transaction, groupId: string): Promise<void> {
  await lockGroup(transaction, [groupId]);
  await publishGroupEvent(transaction, groupId, { topic: GROUP_TOPIC });
  await appendJournalEntry(transaction, groupDeletionEntry, { groupId });
  const messages = await transaction
    .select({ id: groupMessages.id })
    .from(groupMessages)
    .where(and(eq(groupMessages.groupId, groupId), isNotNull(groupMessages.attachment)));
  await detachPhotos(
    transaction,
    'message',
    messages.map(({ id }) => id),
  );
  await transaction.delete(groups).where(eq(groups.id, groupId));
}

/** The group passes to the member who joined next, or is deleted with its last member. */
async function deleteMembership(
  transaction: Transaction,
  groupId: string,
  userId: string,
): Promise<void> {
  await lockGroup(transaction, [groupId]);
  await publishMembershipChange(transaction, groupId, userId);
  await transaction.delete(groupMembers).where(matchMember(groupId, userId));
  if ((await transaction.$count(groupMembers, eq(groupMembers.groupId, groupId))) === 0)
    await deleteGroup(transaction, groupId);
}

export async function leaveGroup({ transaction, user }: Operation, groupId: string): Promise<void> {
  const { id } = await selectJoinedGroup(transaction, [user.id, groupId]);
  await deleteMembership(transaction, id, user.id);
  await appendJournalEntry(transaction, groupDepartureEntry, {
    groupId: id,
    userId: user.id,
    isBanned: false,
  });
}

export async function banMember(
  operation: Operation,
  groupId: string,
  userId: string,
): Promise<void> {
  const { transaction } = operation;
  const { id } = await lockOwnedGroup(operation, groupId);
  if ((await transaction.$count(groupMembers, matchMember(id, userId))) === 0)
    throw createNotFoundError('member');
  await transaction.insert(groupBans).values({ groupId: id, userId });
  await deleteMembership(transaction, id, userId);
  await appendJournalEntry(transaction, groupDepartureEntry, {
    groupId: id,
    userId,
    isBanned: true,
  });
}

export async function leaveAllGroups(transaction: Transaction, userId: string): Promise<void> {
  const memberships = await transaction
    .select()
    .from(groupMembers)
    .where(eq(groupMembers.userId, userId))
    .orderBy(groupMembers.groupId);
  for (const { groupId } of memberships) await deleteMembership(transaction, groupId, userId);
}

export const groupDeletionEntry: JournalEntryType<{ groupId: string }> = {
  name: 'groupDeletion',
  replayEntry: (transaction, _context, { groupId }) => deleteGroup(transaction, groupId),
};

export const groupPrivacyEntry: JournalEntryType<{ groupId: string }> = {
  name: 'groupPrivacy',
  replayEntry: (transaction, _context, { groupId }) =>
    transaction.update(groups).set({ isPublic: false }).where(eq(groups.id, groupId)),
};

export const inviteResetEntry: JournalEntryType<{ groupId: string }> = {
  name: 'inviteReset',
  replayEntry: (transaction, _context, { groupId }) =>
    transaction
      .update(groups)
      .set({ inviteCode: createInviteCode() })
      .where(eq(groups.id, groupId)),
};

export const groupDepartureEntry: JournalEntryType<{
  groupId: string;
  userId: string;
  isBanned: boolean;
}> = {
  name: 'groupDeparture',
  async replayEntry(transaction, _context, { groupId, userId, isBanned }) {
    await deleteMembership(transaction, groupId, userId);
    const ban = transaction
      .select({ groupId: groups.id, userId: users.id })
      .from(groups)
      .innerJoin(users, eq(users.id, userId))
      .where(eq(groups.id, groupId));
    if (isBanned) await transaction.insert(groupBans).select(ban).onConflictDoNothing();
  },
};
