import { z } from 'zod';

export const GIFT_LIFETIME_DAYS = 30;
export const GIFT_CODE_BYTE_COUNT = 16;

const GIFT_CODE_PATTERN = new RegExp(`\\b[0-9a-f]{${2 * GIFT_CODE_BYTE_COUNT}}\\b`);

export const giftSchema = z.object({
  id: z.uuid(),
  months: z.int(),
  status: z.enum(['pending', 'redeemed', 'expired', 'refunded']),
  code: z.string(),
  url: z.string(),
  expiresAt: z.iso.datetime(),
  redeemedAt: z.iso.datetime().nullable(),
});
export type Gift = z.infer<typeof giftSchema>;

export function getGiftStatus(
  gift: { isRefunded: boolean; redeemedAt: Date | null; expiresAt: Date },
  timeMs: number,
): Gift['status'] {
  if (gift.isRefunded) return 'refunded';
  if (gift.redeemedAt) return 'redeemed';
  return gift.expiresAt.getTime() > timeMs ? 'pending' : 'expired';
}

/** Finds the code in `text`, which may be the code itself, its link or a whole message. */
export function extractGiftCode(text: string): string | null {
  return GIFT_CODE_PATTERN.exec(text.toLowerCase())?.[0] ?? null;
}
