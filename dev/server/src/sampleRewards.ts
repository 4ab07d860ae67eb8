import { randomUUID } from 'node:crypto';
import { POINTS_BY_REASON, type Credit } from '@tarelka/core/points/rules';
import { runTransaction } from '@tarelka/server/database/connection';
import { addCredits } from '@tarelka/server/modules/points/ledgerRepository';
import type { ServerContext } from '@tarelka/server/serverModule';

/** Credits `points`, a multiple of 20, as completed challenges. */
export function creditSamplePoints(
  { database, clock }: ServerContext,
  userId: string,
  points: number,
): Promise<void> {
  const credits = Array.from({ length: points / POINTS_BY_REASON.challenge }, (): Credit => ({
    reason: 'challenge',
    refId: randomUUID(),
    date: null,
  }));
  return runTransaction(database, (transaction) =>
    addCredits(transaction, userId, credits, clock.getTime()),
  );
}
