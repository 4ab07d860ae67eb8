import { extractGiftCode } from '@tarelka/core/account/gifts/gift';
import { desc, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../../database/connection';
import { users } from '../../platform/sessions/tables';
import { gifts } from './tables';

export type StoredGift = typeof gifts.$inferSelect;

/** Has no effect if the purchase already has its gift. */
export async function insertGift(
  transaction: Transaction,
  gift: typeof gifts.$inferInsert,
): Promise<void> {
  await transaction.insert(gifts).values(gift).onConflictDoNothing({ target: gifts.purchaseId });
}

export async function updateGift(
  transaction: Transaction,
  id: string,
  patch: Partial<StoredGift>,
): Promise<void> {
  await transaction.update(gifts).set(patch).where(eq(gifts.id, id));
}

export async function lockGift(
  transaction: Transaction,
  key: 'id' | 'purchaseId',
  value: string,
): Promise<StoredGift | undefined> {
  const [gift] = await transaction.select().from(gifts).where(eq(gifts[key], value)).for('update');
  return gift;
}

/** `text` is a code, or any text that contains one. */
export async function findGiftByCode(
  database: Database,
  text: string,
): Promise<(StoredGift & { senderName: string }) | undefined> {
  const code = extractGiftCode(text);
  if (!code) return undefined;
  const [row] = await database
    .select({ gift: gifts, senderName: users.name })
    .from(gifts)
    .leftJoin(users, eq(users.id, gifts.senderId))
    .where(eq(gifts.code, code));
  return row && { ...row.gift, senderName: row.senderName ?? '' };
}

export function listSentGifts(database: Database, senderId: string): Promise<StoredGift[]> {
  return database
    .select()
    .from(gifts)
    .where(eq(gifts.senderId, senderId))
    .orderBy(desc(gifts.createdAt));
}
