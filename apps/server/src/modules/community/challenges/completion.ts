import { CHALLENGES_TOPIC } from '@tarelka/core/community/challenges/endpoints';
import { COMMUNITY_TOPIC } from '@tarelka/core/community/feed/memberEndpoints';
import { and, eq } from 'drizzle-orm';
import { publishLiveEvent } from '../../platform/live/publisher';
import { sendNotifications } from '../feed/notifications';
import type { SystemOperation } from '../feed/operation';
import { notifications } from '../feed/tables';
import { creditChallenge, reverseCredit } from '../points/credits';

export async function awardCompletion(
  operation: SystemOperation,
  userId: string,
  challengeId: string,
): Promise<void> {
  const { transaction, now } = operation;
  await creditChallenge(transaction, userId, challengeId, now.getTime());
  await sendNotifications(operation, [userId], { kind: 'challenge', challengeId });
  await publishLiveEvent(transaction, [userId], { topic: CHALLENGES_TOPIC, id: challengeId });
}

export async function revokeCompletion(
  { transaction, now }: SystemOperation,
  userId: string,
  challengeId: string,
): Promise<void> {
  await reverseCredit(
    transaction,
    userId,
    { reason: 'challenge', refId: challengeId },
    now.getTime(),
  );
  await transaction
    .delete(notifications)
    .where(and(eq(notifications.challengeId, challengeId), eq(notifications.userId, userId)));
  await publishLiveEvent(transaction, [userId], { topic: COMMUNITY_TOPIC });
}
