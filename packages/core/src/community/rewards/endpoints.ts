import { z } from 'zod';
import { badgeIdSchema } from '../../account/billing/badges';
import { defineEndpoint } from '../../platform/api/endpoint';

const badgeCollectionSchema = z.object({
  ownedBadgeIds: z.array(badgeIdSchema),
  shownBadgeId: badgeIdSchema.nullable(),
});
export type BadgeCollection = z.infer<typeof badgeCollectionSchema>;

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
