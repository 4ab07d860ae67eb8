import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../../platform/api/endpoint';
import { accountSchema } from '../auth/endpoints';
import { planIdSchema, storeNameSchema } from './plans';
import { rewardIdSchema } from './rewards';

/** A Google Play token, or an App Store JWS with its certificate chain. */
const storeTokenSchema = z
  .string()
  .max(60_000)
  .regex(/^[\w-][\w.-]*$/);

const planStatusSchema = z.object({
  premiumUntil: z.iso.datetime().nullable(),
  /** The store subscription whose paid period is running. */
  subscription: z
    .object({
      plan: planIdSchema,
      store: storeNameSchema,
      expiresAt: z.iso.datetime(),
      isRenewing: z.boolean(),
    })
    .nullable(),
  /** The stores whose purchases the server can verify. */
  stores: z.array(storeNameSchema),
});
export type PlanStatus = z.infer<typeof planStatusSchema>;

const receiptSchema = z.object({
  store: storeNameSchema,
  /** Selects the store's lookup; the plan that is granted comes from the store's reply. */
  plan: planIdSchema,
  purchaseToken: storeTokenSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

export const getPlanEndpoint = defineEndpoint({
  method: 'GET',
  path: '/billing/plan',
  summary: 'Read the subscription and the stores that are configured',
  access: 'user',
  response: planStatusSchema,
});

export const submitPurchaseEndpoint = defineEndpoint({
  method: 'POST',
  path: '/billing/purchases',
  summary: 'Verify a purchase with its store and grant Premium or issue a gift, once',
  access: 'user',
  body: receiptSchema,
  response: z.object({ giftId: z.uuid().nullable() }),
});

export const googleNotificationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/billing/notifications/google',
  summary: 'Receive a Google Play real-time developer notification from Cloud Pub/Sub',
  access: 'public',
  query: z.object({ secret: z.string().max(200) }),
  body: z.object({ message: z.object({ data: z.string().max(20_000) }) }),
  response: emptyResponseSchema,
});

export const appleNotificationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/billing/notifications/apple',
  summary: 'Receive an App Store server notification, version 2',
  access: 'public',
  body: z.object({ signedPayload: storeTokenSchema }),
  response: emptyResponseSchema,
});

export const redeemPointsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/points/redeem',
  summary: 'Exchange points for a month of Premium or a badge',
  access: 'user',
  /** Requests that repeat a `requestId` are charged once. */
  body: z.object({ reward: rewardIdSchema, requestId: z.uuid().optional() }),
  response: accountSchema.pick({ points: true, premiumUntil: true }),
});
