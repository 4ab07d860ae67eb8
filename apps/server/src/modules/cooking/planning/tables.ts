import type { RecipeCopy } from '@tarelka/core/cooking/planning/recipeCopy';
import type { Plate } from '@tarelka/core/cooking/planning/servedMeal';
import { WEEK_STATUSES, type Dish, type Replacement } from '@tarelka/core/cooking/planning/slots';
import { RECIPE_SERVINGS_RANGE } from '@tarelka/core/cooking/recipes/recipe';
import { MEALS } from '@tarelka/core/diary/entries/meals';
import { boolean, date, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createEnumCheck, createRangeCheck } from '../../../database/columns';
import { createSyncedIndexes, syncedColumns } from '../../platform/sync/syncedColumns';

export const planWeeks = pgTable(
  'plan_weeks',
  {
    ...syncedColumns,
    weekStart: date('week_start').notNull(),
    status: text('status', { enum: WEEK_STATUSES }).notNull(),
  },
  (table) => [...createSyncedIndexes(table), createEnumCheck(table.status, WEEK_STATUSES)],
);

export const planSlots = pgTable(
  'plan_slots',
  {
    ...syncedColumns,
    date: date('date').notNull(),
    meal: text('meal', { enum: MEALS }).notNull(),
    dish: jsonb('dish').$type<Dish>().notNull(),
    replacement: jsonb('replacement').$type<Replacement>(),
    servings: integer('servings'),
    isLocked: boolean('is_locked').notNull(),
  },
  (table) => [
    ...createSyncedIndexes(table),
    createEnumCheck(table.meal, MEALS),
    createRangeCheck(table.servings, RECIPE_SERVINGS_RANGE),
  ],
);

export const servedMeals = pgTable(
  'served_meals',
  {
    ...syncedColumns,
    date: date('date').notNull(),
    meal: text('meal', { enum: MEALS }).notNull(),
    recipe: jsonb('recipe').$type<RecipeCopy>().notNull(),
    side: jsonb('side').$type<RecipeCopy>(),
    plates: jsonb('plates').$type<Plate[]>().notNull(),
  },
  (table) => [...createSyncedIndexes(table), createEnumCheck(table.meal, MEALS)],
);

export const planGenerations = pgTable(
  'plan_generations',
  { ...syncedColumns, date: date('date').notNull() },
  createSyncedIndexes,
);
