import { z } from 'zod';
import { accountSchema } from '../../account/auth/endpoints';
import { badgeIdSchema } from '../../account/billing/badges';
import { rewardIdSchema } from '../../account/billing/rewards';
import { defineEndpoint } from '../../platform/api/endpoint';

const badgeCollectionSchema = z.object({
  ownedBadgeIds: z.array(badgeIdSchema),
  shownBadgeId: badgeIdSchema.nullable(),
});
export type BadgeCollection = z.infer<typeof badgeCollectionSchema>;

export const redeemPointsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/points/redeem',
  summary: 'Exchange points for a month of Premium or a badge',
  access: 'user',
  /** Requests that repeat a `requestId` are charged once. */
  body: z.object({ reward: rewardIdSchema, requestId: z.uuid().optional() }),
  response: accountSchema.pick({ points: true, premiumUntil: true }),
});

export const getBadgesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/badges',
  summary: 'List the badges that the user owns',
  access: 'user',
  response: badgeCollectionSchema,
});

export const showBadgeEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/badges/shown',
  summary: 'Choose the badge beside the name of the user, or none',
  access: 'user',
  body: z.object({ badgeId: badgeIdSchema.nullable() }),
  response: badgeCollectionSchema,
});
