import { randomUUID } from 'node:crypto';
import {
  countChallengeDays,
  getChallengePhase,
  type Challenge,
  type ChallengeDefinition,
} from '@tarelka/core/community/challenges/challenge';
import { createWeeklyChallenge } from '@tarelka/core/community/challenges/weeklyChallenge';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { getDateInTimeZone, listDates } from '@tarelka/core/platform/common/dates';
import { and, eq, not } from 'drizzle-orm';
import type { ServerContext } from '../../../serverModule';
import { lockScopes } from '../../platform/sync/scopeRepository';
import type { Operation } from '../feed/operation';
import { enforceActionLimit } from '../feed/permissions';
import { appendAuditEntry } from '../moderation/auditLog';
import { updateProgress } from './progressService';
import { selectChallenge } from './repository';
import { listDueWeekStarts } from './schedule';
import { challengeParticipants, challenges } from './tables';

function assertNotEnded({ user, now }: Operation, challenge: ChallengeDefinition): void {
  if (getChallengePhase(challenge, getDateInTimeZone(now.getTime(), user.timeZone)) === 'ended')
    throw new ApiError(409, 'challenge_ended', `endDate ${challenge.endDate} has passed`);
}

export async function joinChallenge(operation: Operation, challengeId: string): Promise<Challenge> {
  const { transaction, context, user, now } = operation;
  await lockScopes(transaction, [user.id]);
  await enforceActionLimit(operation, 'join');
  const challenge = await selectChallenge(transaction, [user.id, challengeId]);
  assertNotEnded(operation, challenge);
  await transaction
    .insert(challengeParticipants)
    .values({ challengeId, userId: user.id, endDate: challenge.endDate, createdAt: now })
    .onConflictDoNothing();
  await updateProgress(transaction, context, user, {
    goalTypes: [challenge.goalType],
    dates: listDates(challenge.startDate, countChallengeDays(challenge)),
  });
  return selectChallenge(transaction, [user.id, challengeId]);
}

export async function leaveChallenge(
  { transaction, user }: Operation,
  challengeId: string,
): Promise<Challenge> {
  await lockScopes(transaction, [user.id]);
  await transaction
    .delete(challengeParticipants)
    .where(
      and(
        eq(challengeParticipants.challengeId, challengeId),
        eq(challengeParticipants.userId, user.id),
        not(challengeParticipants.isCompleted),
      ),
    );
  return selectChallenge(transaction, [user.id, challengeId]);
}

export async function createChallenge(
  operation: Operation,
  definition: ChallengeDefinition,
): Promise<Challenge> {
  const { transaction, user } = operation;
  assertNotEnded(operation, definition);
  const id = randomUUID();
  await transaction.insert(challenges).values({ ...definition, id });
  await appendAuditEntry(operation, {
    action: 'create',
    targetType: 'challenge',
    targetId: id,
    excerpt: definition.title.en,
  });
  return selectChallenge(transaction, [user.id, id]);
}

export async function deleteChallenge(operation: Operation, id: string): Promise<void> {
  const { transaction, user } = operation;
  await transaction.select().from(challenges).where(eq(challenges.id, id)).for('update');
  const { isRecurring, participantCount, title } = await selectChallenge(transaction, [
    user.id,
    id,
  ]);
  if (isRecurring || participantCount > 0)
    throw new ApiError(409, 'not_deletable', `challenge ${id} is recurring or has participants`);
  await transaction.delete(challenges).where(eq(challenges.id, id));
  await appendAuditEntry(operation, {
    action: 'delete',
    targetType: 'challenge',
    targetId: id,
    excerpt: title.en,
  });
}

export async function createWeeklyChallenges({ database, clock }: ServerContext): Promise<void> {
  const rows = listDueWeekStarts(clock.getTime()).map((weekStart) => ({
    ...createWeeklyChallenge(weekStart),
    isRecurring: true,
  }));
  await database.insert(challenges).values(rows).onConflictDoNothing();
}
