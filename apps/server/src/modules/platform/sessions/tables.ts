import { SCOPE_KINDS } from '@tarelka/core/platform/sync/tableDefinition';
import { bigint, boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createEnumCheck, createInstantColumn } from '../../../database/columns';

const ROLES = ['user', 'moderator'] as const;

/** A user or a household as the owner of synced records. Deleting a scope deletes its records. */
export const scopes = pgTable(
  'scopes',
  {
    id: uuid('id').primaryKey(),
    kind: text('kind', { enum: SCOPE_KINDS }).notNull(),
    /** Incremented for each written row while this row is locked. */
    version: bigint('version', { mode: 'number' }).notNull().default(0),
    /** The highest row version of each table, so that a pull skips unchanged tables. */
    tableVersions: jsonb('table_versions').$type<Record<string, number>>().notNull().default({}),
    /** The number and JSON size of the records that are not deleted. */
    recordCount: integer('record_count').notNull().default(0),
    byteCount: bigint('byte_count', { mode: 'number' }).notNull().default(0),
    /** The events of each push, by consumer name, until they are consumed. */
    changeEvents: jsonb('change_events').$type<Record<string, unknown>[]>(),
    /** The cost of the pushes in `pushHour`, in hours since 1970. */
    pushCost: integer('push_cost').notNull().default(0),
    pushHour: integer('push_hour').notNull().default(0),
  },
  (table) => [createEnumCheck(table.kind, SCOPE_KINDS)],
);

export const users = pgTable(
  'users',
  {
    /** Equals the id of the user's scope. */
    id: uuid('id')
      .primaryKey()
      .references(() => scopes.id, { onDelete: 'cascade' }),
    email: text('email').notNull().unique(),
    name: text('name').notNull().default(''),
    role: text('role', { enum: ROLES }).notNull().default('user'),
    householdId: uuid('household_id')
      .notNull()
      .references(() => scopes.id),
    householdJoinedAt: createInstantColumn('household_joined_at').notNull(),
    timeZone: text('time_zone').notNull().default('UTC'),
    /** Sum of the points ledger, updated in the transaction that appends to it. */
    points: integer('points').notNull().default(0),
    /** Derived from the Premium grants, updated in the transaction that changes them. */
    premiumUntil: createInstantColumn('premium_until'),
    termsAccepted: boolean('terms_accepted').notNull().default(false),
    aiConsent: boolean('ai_consent').notNull().default(false),
    createdAt: createInstantColumn('created_at').notNull(),
  },
  (table) => [createEnumCheck(table.role, ROLES), index().on(table.householdId)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    id: uuid('id').notNull().defaultRandom(),
    deviceName: text('device_name').notNull().default(''),
    lastUsedAt: createInstantColumn('last_used_at').notNull().defaultNow(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createInstantColumn('created_at').notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)],
);

/** The sessions that ended because their account was deleted. No column identifies the account. */
export const deletedAccountSessions = pgTable('deleted_account_sessions', {
  tokenHash: text('token_hash').primaryKey(),
});
