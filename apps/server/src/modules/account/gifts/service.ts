import { randomBytes } from 'node:crypto';
import { GIFTS_TOPIC, type GiftPreview } from '@tarelka/core/account/gifts/endpoints';
import {
  getGiftStatus,
  GIFT_CODE_BYTE_COUNT,
  GIFT_LIFETIME_DAYS,
} from '@tarelka/core/account/gifts/gift';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import type { Database, Transaction } from '../../../database/connection';
import { publishLiveEvent } from '../../platform/live/publisher';
import { grantPremiumMonths, revokeGrant } from '../premium/grants';
import { findGiftByCode, insertGift, lockGift, updateGift, type StoredGift } from './repository';

function generateCode(timeMs: number): Pick<StoredGift, 'code' | 'expiresAt'> {
  return {
    code: randomBytes(GIFT_CODE_BYTE_COUNT).toString('hex'),
    expiresAt: new Date(timeMs + GIFT_LIFETIME_DAYS * DAY_MS),
  };
}

async function notifySender(transaction: Transaction, senderId: string | null): Promise<void> {
  if (senderId) await publishLiveEvent(transaction, [senderId], { topic: GIFTS_TOPIC });
}

/** Applies `patch` to the locked `gift` and brings the recipient's grant in line with it. */
async function changeGift(
  transaction: Transaction,
  gift: StoredGift,
  patch: Partial<StoredGift>,
): Promise<StoredGift> {
  const changedGift = { ...gift, ...patch };
  const { id, months, senderId, redeemedBy, redeemedAt, isRefunded } = changedGift;
  await updateGift(transaction, id, patch);
  await notifySender(transaction, senderId);
  if (redeemedBy && redeemedAt) {
    const grant = { source: 'gift', refId: id, months } as const;
    if (isRefunded) await revokeGrant(transaction, redeemedBy, grant);
    else await grantPremiumMonths(transaction, redeemedBy, grant, redeemedAt.getTime());
  }
  return changedGift;
}

function assertRedeemable(
  gift: StoredGift | undefined,
  userId: string,
  timeMs: number,
): asserts gift is StoredGift {
  if (!gift) throw new ApiError(404, 'gift_not_found', 'gift code is unknown or was reissued');
  const status = getGiftStatus(gift, timeMs);
  if (status === 'redeemed' && gift.redeemedBy === userId)
    throw new ApiError(409, 'gift_redeemed_by_user', 'the user has already redeemed this gift');
  if (status !== 'pending')
    throw new ApiError(409, `gift_${status}`, `gift has status "${status}"`);
  if (gift.senderId === userId)
    throw new ApiError(409, 'gift_sent_by_user', 'the sender of a gift cannot redeem it');
}

/** Issues one gift for each `purchaseId`. */
export async function issueGift(
  transaction: Transaction,
  gift: { purchaseId: string; senderId: string; months: number },
  timeMs: number,
): Promise<void> {
  await insertGift(transaction, { ...gift, ...generateCode(timeMs), createdAt: new Date(timeMs) });
  await notifySender(transaction, gift.senderId);
}

/** Applies or reverses the refund of `purchaseId`, if that purchase is a gift. */
export async function setGiftRefunded(
  transaction: Transaction,
  purchaseId: string,
  isRefunded: boolean,
): Promise<void> {
  const gift = await lockGift(transaction, 'purchaseId', purchaseId);
  if (gift && gift.isRefunded !== isRefunded) await changeGift(transaction, gift, { isRefunded });
}

export async function getRedeemableGift(
  database: Database,
  userId: string,
  code: string,
  timeMs: number,
): Promise<StoredGift & GiftPreview> {
  const gift = await findGiftByCode(database, code);
  assertRedeemable(gift, userId, timeMs);
  return gift;
}

export async function redeemGift(
  transaction: Transaction,
  userId: string,
  code: string,
  timeMs: number,
): Promise<GiftPreview> {
  const { id, senderName, months } = await getRedeemableGift(transaction, userId, code, timeMs);
  const gift = await lockGift(transaction, 'id', id);
  assertRedeemable(gift, userId, timeMs);
  await changeGift(transaction, gift, { redeemedBy: userId, redeemedAt: new Date(timeMs) });
  return { senderName, months };
}

/** A gift whose code is still valid is returned unchanged, so a retry keeps the first new code. */
export async function reissueGift(
  transaction: Transaction,
  senderId: string,
  id: string,
  timeMs: number,
): Promise<StoredGift> {
  const gift = await lockGift(transaction, 'id', id);
  if (gift?.senderId !== senderId)
    throw new ApiError(404, 'not_found', `the user has no gift ${id}`);
  const status = getGiftStatus(gift, timeMs);
  if (status === 'pending') return gift;
  if (status === 'expired') return changeGift(transaction, gift, generateCode(timeMs));
  throw new ApiError(409, `gift_${status}`, `gift has status "${status}"`);
}
