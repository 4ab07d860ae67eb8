import { randomUUID } from 'node:crypto';
import { redeemPointsEndpoint } from '@tarelka/core/account/billing/endpoints';
import { getBadgesEndpoint, showBadgeEndpoint } from '@tarelka/core/community/rewards/endpoints';
import type { FastifyInstance } from 'fastify';
import { runTransaction } from '../../../database/connection';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerContext } from '../../../serverModule';
import { lockAccount } from '../../account/premium/accountLock';
import { readBadges } from './badgeRepository';
import { redeemReward, showBadge } from './service';

export function registerRewardRoutes(
  server: FastifyInstance,
  { database, clock }: ServerContext,
): void {
  registerEndpoint(server, redeemPointsEndpoint, ({ user, body }) =>
    runTransaction(database, async (transaction) => {
      const { reward, requestId = randomUUID() } = body;
      await redeemReward(transaction, user.id, { reward, requestId }, clock.getTime());
      const { points, premiumUntil } = await lockAccount(transaction, user.id);
      return { points, premiumUntil: premiumUntil?.toISOString() ?? null };
    }),
  );

  registerEndpoint(server, getBadgesEndpoint, ({ user }) => readBadges(database, user.id));

  registerEndpoint(server, showBadgeEndpoint, ({ user, body }) =>
    runTransaction(database, (transaction) => showBadge(transaction, user.id, body.badgeId)),
  );
}
