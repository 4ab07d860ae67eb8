import { createHash } from 'node:crypto';
import type { PlanStatus } from '@tarelka/core/account/billing/endpoints';
import type { StoreName } from '@tarelka/core/account/billing/plans';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database, Transaction } from '../../../database/connection';
import { users } from '../../platform/sessions/tables';
import { changeGrants, revokeGrant } from '../premium/grants';
import { premiumGrants } from '../premium/tables';
import type { StorePayment } from './storeVerifier';
import { storePurchases, storeRefunds } from './tables';

type StoredPurchase = typeof storePurchases.$inferSelect;

export function derivePurchaseId(store: StoreName, storePurchaseId: string): string {
  return createHash('sha256').update(`${store}:${storePurchaseId}`).digest('hex');
}

/** The lock is advisory, because it must also cover a purchase that has no row yet. */
export async function lockPurchase(
  transaction: Transaction,
  id: string,
): Promise<StoredPurchase | undefined> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`purchase:${id}`}, 0))`,
  );
  const [purchase] = await transaction
    .select()
    .from(storePurchases)
    .where(eq(storePurchases.id, id));
  return purchase;
}

export async function savePurchase(
  transaction: Transaction,
  purchase: StoredPurchase,
): Promise<void> {
  await transaction
    .insert(storePurchases)
    .values(purchase)
    .onConflictDoUpdate({ target: storePurchases.id, set: purchase });
}

/** Returns `accountId`, which a store echoes unchecked, if it is the id of an existing user. */
export async function findUserId(
  database: Database,
  accountId: string | null,
): Promise<string | undefined> {
  const id = z.uuid().safeParse(accountId).data;
  if (!id) return undefined;
  const [user] = await database.select({ id: users.id }).from(users).where(eq(users.id, id));
  return user?.id;
}

/** Returns false if the refund was already stored. */
export async function insertRefund(
  transaction: Transaction,
  purchaseId: string,
  paymentId: string,
): Promise<boolean> {
  const rows = await transaction
    .insert(storeRefunds)
    .values({ purchaseId, paymentId })
    .onConflictDoNothing()
    .returning();
  return rows.length > 0;
}

export async function listRefundedPaymentIds(
  database: Database,
  purchaseId: string,
): Promise<string[]> {
  const rows = await database
    .select()
    .from(storeRefunds)
    .where(eq(storeRefunds.purchaseId, purchaseId));
  return rows.map(({ paymentId }) => paymentId);
}

function buildGrantKey(purchaseId: string, paymentId: string): { source: 'store'; refId: string } {
  return { source: 'store', refId: `${purchaseId}/${paymentId}` };
}

/** A period that is already granted keeps its start. */
export function grantPeriod(
  transaction: Transaction,
  { id, userId }: StoredPurchase,
  payment: StorePayment,
): Promise<void> {
  const [startsAt, endsAt] = [new Date(payment.startsAtMs), new Date(payment.endsAtMs)];
  return changeGrants(transaction, userId, () =>
    transaction
      .insert(premiumGrants)
      .values({ ...buildGrantKey(id, payment.id), userId, purchaseId: id, startsAt, endsAt })
      .onConflictDoUpdate({
        target: [premiumGrants.refId, premiumGrants.source, premiumGrants.userId],
        set: { endsAt },
      }),
  );
}

export function revokePeriod(
  transaction: Transaction,
  { id, userId }: StoredPurchase,
  paymentId: string,
): Promise<void> {
  return revokeGrant(transaction, userId, buildGrantKey(id, paymentId));
}

/** Ends each period of the purchase that is running at `endsAt`. */
export function truncatePeriods(
  transaction: Transaction,
  { id, userId }: StoredPurchase,
  endsAt: Date,
): Promise<void> {
  return changeGrants(transaction, userId, () =>
    transaction
      .update(premiumGrants)
      .set({ endsAt })
      .where(
        and(
          eq(premiumGrants.userId, userId),
          eq(premiumGrants.purchaseId, id),
          lte(premiumGrants.startsAt, endsAt),
          gt(premiumGrants.endsAt, endsAt),
        ),
      ),
  );
}

export async function findActiveSubscription(
  database: Database,
  userId: string,
  timeMs: number,
): Promise<PlanStatus['subscription']> {
  const { plan, store, isRenewing } = storePurchases;
  const [row] = await database
    .select({ purchase: { plan, store, isRenewing }, endsAt: premiumGrants.endsAt })
    .from(premiumGrants)
    .innerJoin(storePurchases, eq(storePurchases.id, premiumGrants.purchaseId))
    .where(and(eq(premiumGrants.userId, userId), gt(premiumGrants.endsAt, new Date(timeMs))))
    .orderBy(desc(premiumGrants.endsAt))
    .limit(1);
  return row?.endsAt ? { ...row.purchase, expiresAt: row.endsAt.toISOString() } : null;
}

export async function hasAnyEmail(
  transaction: Transaction,
  userId: string,
  emails: readonly string[],
): Promise<boolean> {
  const [user] = await transaction
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, userId));
  return user !== undefined && emails.includes(user.email);
}
