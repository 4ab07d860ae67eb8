import { z } from 'zod';
import { defineEndpoint, idParamsSchema } from '../../platform/api/endpoint';
import { createTextSchema } from '../../platform/common/text';
import { giftSchema } from './gift';

/** Live topic: a gift that the user sent was issued or changed status. */
export const GIFTS_TOPIC = 'gifts';

const giftCodeSchema = z.object({ code: createTextSchema(500) });

const giftPreviewSchema = z.object({ senderName: z.string(), months: z.int() });
export type GiftPreview = z.infer<typeof giftPreviewSchema>;

export const listGiftsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/gifts',
  summary: 'List the gifts that the user bought, newest first',
  access: 'user',
  response: z.object({ items: z.array(giftSchema) }),
});

export const reissueGiftEndpoint = defineEndpoint({
  method: 'POST',
  path: '/gifts/:id/reissue',
  summary: 'Replace the expired code of a gift that the user bought',
  access: 'user',
  params: idParamsSchema,
  response: giftSchema,
});

export const previewGiftEndpoint = defineEndpoint({
  method: 'GET',
  path: '/gift-codes/:code',
  summary: 'Read the gift behind a code, or the reason why the user cannot redeem it',
  access: 'user',
  params: giftCodeSchema,
  response: giftPreviewSchema,
});

export const redeemGiftEndpoint = defineEndpoint({
  method: 'POST',
  path: '/gifts/redeem',
  summary: 'Redeem a gift code',
  access: 'user',
  body: giftCodeSchema,
  response: giftPreviewSchema,
});
