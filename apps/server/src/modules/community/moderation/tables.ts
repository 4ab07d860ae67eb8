import {
  AUDIT_ACTIONS,
  AUDIT_TARGET_TYPES,
  type ContentSnapshot,
} from '@tarelka/core/community/moderation/endpoints';
import { REPORT_REASONS, TARGET_TYPES } from '@tarelka/core/community/moderation/report';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createEnumCheck, createInstantColumn } from '../../../database/columns';
import { authorColumn, orderColumns } from '../../platform/sessions/columns';
import { users } from '../../platform/sessions/tables';

/** A closed report stays, so that its reporter never counts for the same target again. */
export const reports = pgTable(
  'reports',
  {
    ...orderColumns,
    targetType: text('target_type', { enum: TARGET_TYPES }).notNull(),
    /** No foreign key: deleting the target must not erase its reports. */
    targetId: uuid('target_id').notNull(),
    ...authorColumn,
    /** The reported version. Null once the report is closed or its author's account is deleted. */
    snapshot: jsonb('snapshot').$type<ContentSnapshot>(),
    reporterId: uuid('reporter_id').references(() => users.id, { onDelete: 'set null' }),
    reason: text('reason', { enum: REPORT_REASONS }).notNull(),
    note: text('note').notNull(),
    isOpen: boolean('is_open').notNull().default(true),
    /** Sent again after a decision: it returns to the queue but hides nothing. */
    isRepeated: boolean('is_repeated').notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.position] }),
    unique().on(table.targetId, table.targetType, table.reporterId),
    index()
      .on(table.targetId)
      .where(sql`${table.isOpen}`),
    index().on(table.authorId),
    index().on(table.reporterId),
    createEnumCheck(table.targetType, TARGET_TYPES),
    createEnumCheck(table.reason, REPORT_REASONS),
  ],
);

/** A removed target stays in its table, inaccessible, until `expiresAt`. */
export const removals = pgTable(
  'removals',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    ...orderColumns,
    targetType: text('target_type', { enum: TARGET_TYPES }).notNull(),
    targetId: uuid('target_id').notNull(),
    ...authorColumn,
    snapshot: jsonb('snapshot').$type<ContentSnapshot>().notNull(),
    reason: text('reason', { enum: REPORT_REASONS }).notNull(),
    expiresAt: createInstantColumn('expires_at').notNull(),
  },
  (table) => [
    unique().on(table.targetId, table.targetType),
    index().on(table.position),
    index().on(table.authorId),
    index().on(table.expiresAt),
    createEnumCheck(table.targetType, TARGET_TYPES),
    createEnumCheck(table.reason, REPORT_REASONS),
  ],
);

export const auditEntries = pgTable(
  'audit_entries',
  {
    ...orderColumns,
    moderatorId: uuid('moderator_id').references(() => users.id, { onDelete: 'set null' }),
    action: text('action', { enum: AUDIT_ACTIONS }).notNull(),
    targetType: text('target_type', { enum: AUDIT_TARGET_TYPES }).notNull(),
    /** Cleared, with `excerpt` and `note`, when the affected user's account is deleted. */
    targetId: uuid('target_id'),
    affectedUserId: uuid('affected_user_id').references(() => users.id, { onDelete: 'set null' }),
    excerpt: text('excerpt').notNull().default(''),
    reason: text('reason', { enum: REPORT_REASONS }),
    note: text('note').notNull().default(''),
  },
  (table) => [
    primaryKey({ columns: [table.position] }),
    index().on(table.moderatorId),
    index().on(table.affectedUserId),
    createEnumCheck(table.action, AUDIT_ACTIONS),
    createEnumCheck(table.targetType, AUDIT_TARGET_TYPES),
  ],
);
