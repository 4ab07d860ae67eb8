import { PLAN_IDS, STORE_NAMES } from '@tarelka/core/account/billing/plans';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createEnumCheck, createInstantColumn } from '../../../database/columns';
import { userColumn } from '../../platform/sessions/columns';

/** Binds a subscription or a gift purchase to one account. */
export const storePurchases = pgTable(
  'store_purchases',
  {
    /** A hash of the store and its purchase token or original transaction id. */
    id: text('id').primaryKey(),
    ...userColumn,
    store: text('store', { enum: STORE_NAMES }).notNull(),
    plan: text('plan', { enum: PLAN_IDS }).notNull(),
    isRenewing: boolean('is_renewing').notNull(),
    /** When the latest applied lookup started; the result of an earlier one is discarded. */
    checkedAt: createInstantColumn('checked_at').notNull(),
    /** A later purchase took its place, so it grants nothing further. */
    isReplaced: boolean('is_replaced').notNull().default(false),
  },
  (table) => [index().on(table.userId), createEnumCheck(table.store, STORE_NAMES)],
);

/** Refunds that a store reports separately, because its purchase lookup does not show them. */
export const storeRefunds = pgTable(
  'store_refunds',
  { purchaseId: text('purchase_id').notNull(), paymentId: text('payment_id').notNull() },
  (table) => [primaryKey({ columns: [table.purchaseId, table.paymentId] })],
);
