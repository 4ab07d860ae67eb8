import { randomUUID } from 'node:crypto';
import {
  isContestFull,
  type Contest,
  type ContestDefinition,
} from '@tarelka/core/community/contests/contest';
import { createWeeklyContest } from '@tarelka/core/community/contests/weeklyContest';
import type { Post, PostInput } from '@tarelka/core/community/feed/post';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../../serverModule';
import { grantPremiumMonths } from '../../account/premium/grants';
import { lockScopes } from '../../platform/sync/scopeRepository';
import { listDueWeekStarts } from '../challenges/schedule';
import { notifyUser } from '../feed/notifications';
import type { Operation } from '../feed/operation';
import { authorizeAction } from '../feed/permissions';
import { selectPost } from '../feed/postRepository';
import { assertOriginalRecipe, createPost, getOwnPost } from '../feed/postService';
import { createIdConflictError } from '../feed/queries';
import { appendAuditEntry } from '../moderation/auditLog';
import { deleteReplacedEntries, selectContest, selectEntry } from './repository';
import { contestEntries, contests, contestVotes } from './tables';

async function lockContest(
  { transaction, user, now }: Operation,
  id: string,
  strength: 'update' | 'share',
): Promise<Contest> {
  await transaction
    .select({ id: contests.id })
    .from(contests)
    .where(eq(contests.id, id))
    .for(strength);
  return selectContest(transaction, [user.id, now, id]);
}

function assertOpen({ id, phase }: Contest): void {
  if (phase !== 'open')
    throw new ApiError(409, 'contest_closed', `contest ${id} is in phase "${phase}"`);
}

export async function enterContest(
  operation: Operation,
  contestId: string,
  input: PostInput,
): Promise<Post> {
  const { transaction, user, now } = operation;
  await lockScopes(transaction, [user.id, user.householdId]);
  await authorizeAction(operation, 'join');
  const contest = await lockContest(operation, contestId, 'update');
  if (contest.ownEntryId === input.id) return createPost(operation, input);
  assertOpen(contest);
  if (contest.ownEntryId)
    throw new ApiError(409, 'already_entered', `user has an entry in contest ${contestId}`);
  if (isContestFull(contest))
    throw new ApiError(409, 'battle_full', `battle ${contestId} has both entries`);
  const post = await createPost(operation, input);
  assertOriginalRecipe(await getOwnPost(operation, post.id));
  await deleteReplacedEntries(transaction, [user.id, contestId]);
  const { rowCount } = await transaction
    .insert(contestEntries)
    .values({ contestId, userId: user.id, postId: post.id, createdAt: now })
    .onConflictDoNothing();
  if (rowCount === 0) throw createIdConflictError('contest entry');
  return selectPost(transaction, [user.id, post.id]);
}

export async function castVote(
  operation: Operation,
  contestId: string,
  entryId: string,
): Promise<void> {
  const { transaction, user } = operation;
  await authorizeAction(operation, 'reaction');
  assertOpen(await lockContest(operation, contestId, 'share'));
  const { postId, userId } = await selectEntry(transaction, [user.id, contestId, entryId]);
  if (userId === user.id) throw new ApiError(403, 'own_entry', 'entryId is the entry of the voter');
  await transaction
    .insert(contestVotes)
    .values({ contestId, userId: user.id, postId })
    .onConflictDoUpdate({ target: [contestVotes.userId, contestVotes.contestId], set: { postId } });
}

/** Ends the contest, early if it is still open, and grants its prize once. */
export async function pickWinner(
  operation: Operation,
  contestId: string,
  entryId: string,
): Promise<void> {
  const { transaction, user, now } = operation;
  const contest = await lockContest(operation, contestId, 'update');
  if (contest.phase === 'decided')
    throw new ApiError(409, 'contest_closed', `contest ${contestId} has a winner`);
  const { postId, userId } = await selectEntry(transaction, [null, contestId, entryId]);
  if (userId === user.id)
    throw new ApiError(403, 'own_entry', 'entryId is the entry of the moderator');
  await transaction
    .update(contests)
    .set({ decidedAt: now, winnerId: userId, winnerPostId: postId })
    .where(eq(contests.id, contestId));
  await grantPremiumMonths(
    transaction,
    userId,
    { source: 'prize', refId: contest.id, months: contest.prizeMonthCount },
    now.getTime(),
  );
  await notifyUser(operation, userId, { kind: 'prize', actorId: null, postId });
  await appendAuditEntry(operation, {
    action: 'pickWinner',
    targetType: 'contest',
    targetId: contestId,
    affectedUserId: userId,
    excerpt: contest.title.en,
  });
}

export function convertDefinitionToRow(
  definition: ContestDefinition,
  createdAt: Date,
): typeof contests.$inferInsert {
  return {
    ...definition,
    startsAt: new Date(definition.startsAt),
    endsAt: new Date(definition.endsAt),
    createdAt,
  };
}

export async function createContest(
  operation: Operation,
  definition: ContestDefinition,
): Promise<Contest> {
  const { transaction, user, now } = operation;
  const row = { ...convertDefinitionToRow(definition, now), id: randomUUID() };
  if (row.endsAt <= now)
    throw new ApiError(409, 'contest_closed', `endsAt ${definition.endsAt} has passed`);
  await transaction.insert(contests).values(row);
  await appendAuditEntry(operation, {
    action: 'create',
    targetType: 'contest',
    targetId: row.id,
    excerpt: row.title.en,
  });
  return selectContest(transaction, [user.id, now, row.id]);
}

export async function deleteContest(operation: Operation, id: string): Promise<void> {
  const { isRecurring, entryCount, phase, title } = await lockContest(operation, id, 'update');
  if (isRecurring || entryCount > 0 || phase === 'decided')
    throw new ApiError(409, 'not_deletable', `contest ${id} is recurring or has entries`);
  await operation.transaction.delete(contests).where(eq(contests.id, id));
  await appendAuditEntry(operation, {
    action: 'delete',
    targetType: 'contest',
    targetId: id,
    excerpt: title.en,
  });
}

export async function createWeeklyContests({ database, clock }: ServerContext): Promise<void> {
  const now = new Date(clock.getTime());
  const rows = listDueWeekStarts(now.getTime()).map((weekStart) => ({
    ...convertDefinitionToRow(createWeeklyContest(weekStart), now),
    isRecurring: true,
  }));
  await database.insert(contests).values(rows).onConflictDoNothing();
}
