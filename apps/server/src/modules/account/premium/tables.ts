import { GRANT_SOURCES } from '@tarelka/core/account/premium/grants';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createEnumCheck, createInstantColumn } from '../../../database/columns';
import { userColumn } from '../../platform/sessions/columns';

/** `users.premium_until` derives from these rows; see `PremiumGrant`. */
export const premiumGrants = pgTable(
  'premium_grants',
  {
    ...userColumn,
    source: text('source', { enum: GRANT_SOURCES }).notNull(),
    /** The store transaction, gift, redemption or contest. */
    refId: text('ref_id').notNull(),
    startsAt: createInstantColumn('starts_at').notNull(),
    months: integer('months'),
    endsAt: createInstantColumn('ends_at'),
    purchaseId: text('purchase_id'),
  },
  (table) => [
    primaryKey({ columns: [table.refId, table.source, table.userId] }),
    index().on(table.userId),
    createEnumCheck(table.source, GRANT_SOURCES),
    check('one_duration', sql`num_nonnulls(${table.months}, ${table.endsAt}) = 1`),
  ],
);
