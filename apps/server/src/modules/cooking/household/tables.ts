import type { Appetite } from '@tarelka/core/cooking/household/eaters';
import { STORED_PREFERENCE_KINDS, type FoodTerm } from '@tarelka/core/cooking/household/foodTerms';
import { DINNER_MINUTES_RANGE, PEOPLE_RANGE } from '@tarelka/core/cooking/household/settings';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createEnumCheck, createInstantColumn, createRangeCheck } from '../../../database/columns';
import { scopes, users } from '../../platform/sessions/tables';
import { createSyncedIndexes, syncedColumns } from '../../platform/sync/syncedColumns';

export const householdSettings = pgTable(
  'household_settings',
  {
    ...syncedColumns,
    people: integer('people').notNull(),
    maxMinutes: integer('max_minutes').notNull(),
    meals: jsonb('meals').$type<Meal[]>().notNull(),
    hasLeftovers: boolean('has_leftovers').notNull(),
    weekendMeals: jsonb('weekend_meals').$type<Meal[]>(),
    isBatchCooking: boolean('is_batch_cooking').notNull().default(false),
    dayMinutes: jsonb('day_minutes').$type<number[]>(),
    isBudgetPreferred: boolean('is_budget_preferred').notNull().default(false),
  },
  (table) => [
    ...createSyncedIndexes(table),
    createRangeCheck(table.people, PEOPLE_RANGE),
    createRangeCheck(table.maxMinutes, DINNER_MINUTES_RANGE),
  ],
);

export const eaters = pgTable(
  'eaters',
  {
    ...syncedColumns,
    name: text('name').notNull(),
    userId: uuid('user_id'),
    appetite: jsonb('appetite').$type<Appetite>().notNull(),
    weekdayMeals: jsonb('weekday_meals').$type<Meal[]>().notNull(),
    weekendMeals: jsonb('weekend_meals').$type<Meal[]>().notNull(),
    createdAt: createInstantColumn('created_at').notNull(),
  },
  createSyncedIndexes,
);

export const foodPreferences = pgTable(
  'food_preferences',
  {
    ...syncedColumns,
    kind: text('kind', { enum: STORED_PREFERENCE_KINDS }).notNull(),
    term: jsonb('term').$type<FoodTerm>().notNull(),
    eaterId: uuid('eater_id'),
  },
  (table) => [...createSyncedIndexes(table), createEnumCheck(table.kind, STORED_PREFERENCE_KINDS)],
);

export const householdInvites = pgTable(
  'household_invites',
  {
    codeHash: text('code_hash').primaryKey(),
    householdId: uuid('household_id')
      .notNull()
      .references(() => scopes.id, { onDelete: 'cascade' }),
    inviterId: uuid('inviter_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: createInstantColumn('expires_at').notNull(),
  },
  (table) => [index().on(table.householdId), index().on(table.inviterId)],
);
