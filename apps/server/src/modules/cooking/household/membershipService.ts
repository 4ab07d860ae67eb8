import { HOUSEHOLD_TOPIC } from '@tarelka/core/cooking/household/endpoints';
import { PEOPLE_RANGE } from '@tarelka/core/cooking/household/settings';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { ACCOUNT_TOPIC, SYNC_TOPIC } from '@tarelka/core/platform/api/live';
import { eq } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import { appendJournalEntry, type JournalEntryType } from '../../platform/journal/journal';
import { publishLiveEvent } from '../../platform/live/publisher';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { scopes, users } from '../../platform/sessions/tables';
import { lockScopes } from '../../platform/sync/scopeRepository';
import { getInvite } from './inviteService';
import { deleteMemberEaters, reassignFamilyRecipes, transferRecords } from './recordTransfer';
import {
  deleteHousehold,
  deleteInvites,
  insertHousehold,
  listMembers,
  updateMembership,
  type Member,
} from './repository';

/** Locks the caller's household and `otherScopeIds`; membership changes only under this lock. */
async function lockHousehold(
  transaction: Transaction,
  user: SessionUser,
  otherScopeIds: readonly string[],
): Promise<{ members: Member[]; caller: Member }> {
  await lockScopes(transaction, [user.householdId, ...otherScopeIds]);
  const members = await listMembers(transaction, user.householdId);
  const caller = members.find(({ id }) => id === user.id);
  if (!caller)
    throw new ApiError(409, 'household_changed', 'householdId changed during the request');
  return { members, caller };
}

function notifyMembers(transaction: Transaction, members: readonly Member[]): Promise<void> {
  const userIds = members.map(({ id }) => id);
  return publishLiveEvent(transaction, userIds, { topic: HOUSEHOLD_TOPIC });
}

async function moveMember(
  transaction: Transaction,
  context: ServerContext,
  member: Member,
  sourceMembers: readonly Member[],
  targetId: string,
): Promise<void> {
  const targetMembers = await listMembers(transaction, targetId);
  if (targetMembers.length >= PEOPLE_RANGE.max)
    throw new ApiError(409, 'household_full', `household has ${PEOPLE_RANGE.max} members`);
  // The order of joining decides ownership, so it must not depend on the clocks of two processes.
  const latestJoinTimeMs = targetMembers.at(-1)?.householdJoinedAt.getTime() ?? 0;
  const joinedAt = new Date(Math.max(context.clock.getTime(), latestJoinTimeMs + 1));
  await updateMembership(transaction, member.id, targetId, joinedAt);
  await appendJournalEntry(transaction, householdMoveEntry, {
    userId: member.id,
    targetId,
    timeMs: context.clock.getTime(),
  });

  const isLastMember = sourceMembers.length === 1;
  const targetMemberCount = targetMembers.length + 1;
  await transferRecords(transaction, context, {
    member,
    isLastMember,
    targetId,
    targetMemberCount,
  });
  if (isLastMember) await deleteHousehold(transaction, member.householdId);

  await notifyMembers(transaction, [...sourceMembers, ...targetMembers]);
  for (const topic of [ACCOUNT_TOPIC, SYNC_TOPIC])
    await publishLiveEvent(transaction, [member.id], { topic });
}

export const householdMoveEntry: JournalEntryType<{
  userId: string;
  targetId: string;
  timeMs: number;
}> = {
  name: 'householdMove',
  async replayEntry(transaction, context, { userId, targetId, timeMs }) {
    const [member] = await transaction.select().from(users).where(eq(users.id, userId));
    if (!member || member.householdId === targetId) return;
    await deleteInvites(transaction, member.householdId);
    await transaction
      .insert(scopes)
      .values({ id: targetId, kind: 'household' })
      .onConflictDoNothing();
    const members = await listMembers(transaction, member.householdId);
    // The records that move are the backup's, so they must lose to the ones that devices hold.
    const clock = { getTime: () => timeMs - 1 };
    await moveMember(transaction, { ...context, clock }, member, members, targetId);
  },
};

export function joinHousehold(
  context: ServerContext,
  user: SessionUser,
  code: string,
): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    const { householdId } = await getInvite(transaction, context, code);
    if (householdId === user.householdId) return;
    const { members, caller } = await lockHousehold(transaction, user, [user.id, householdId]);
    // A removal that held the lock first has revoked the invite.
    await getInvite(transaction, context, code);
    await moveMember(transaction, context, caller, members, householdId);
  });
}

/** Moves `memberId` to a new household of one. Removing another member revokes every invite. */
export function removeMember(
  context: ServerContext,
  user: SessionUser,
  memberId: string,
): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    const { members, caller } = await lockHousehold(transaction, user, [memberId]);
    const member = members.find(({ id }) => id === memberId);
    if (!member) throw new ApiError(404, 'not_found', `household has no member ${memberId}`);
    if (members.length === 1) return;
    if (member !== caller) {
      if (members[0] !== caller)
        throw new ApiError(403, 'not_household_owner', 'only the owner may remove another member');
      await deleteInvites(transaction, user.householdId);
    }
    await moveMember(transaction, context, member, members, await insertHousehold(transaction));
  });
}

/** Passes the shared data to the longest-standing other member, or deletes it with the last one. */
export async function transferOrDeleteHousehold(
  transaction: Transaction,
  context: ServerContext,
  user: SessionUser,
): Promise<void> {
  const { members, caller } = await lockHousehold(transaction, user, [user.id]);
  const successor = members.find((member) => member !== caller);
  if (successor) {
    await reassignFamilyRecipes(transaction, context, user.id, successor);
    await deleteMemberEaters(transaction, context, caller, successor);
    await notifyMembers(transaction, members);
    return;
  }
  // `users.household_id` is not nullable, so it references the user's own scope until the row goes.
  await updateMembership(transaction, user.id, user.id, caller.householdJoinedAt);
  await deleteHousehold(transaction, user.householdId);
}
