import {
  RECIPE_MINUTES_RANGE,
  RECIPE_SERVINGS_RANGE,
  RECIPE_VISIBILITIES,
  type PublishedNutrition,
  type RecipeIngredient,
} from '@tarelka/core/cooking/recipes/recipe';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import { LANGUAGES } from '@tarelka/core/platform/common/language';
import { doublePrecision, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createEnumCheck, createInstantColumn, createRangeCheck } from '../../../database/columns';
import { users } from '../../platform/sessions/tables';
import { createSyncedIndexes, syncedColumns } from '../../platform/sync/syncedColumns';

export const recipes = pgTable(
  'recipes',
  {
    ...syncedColumns,
    title: text('title').notNull(),
    language: text('language', { enum: LANGUAGES }).notNull(),
    servings: integer('servings').notNull(),
    minutes: integer('minutes'),
    meals: jsonb('meals').$type<Meal[]>().notNull(),
    ingredients: jsonb('ingredients').$type<RecipeIngredient[]>().notNull(),
    steps: jsonb('steps').$type<string[]>().notNull(),
    tags: jsonb('tags').$type<string[]>().notNull(),
    cookedGrams: doublePrecision('cooked_grams'),
    illustration: text('illustration'),
    photoMediaIds: jsonb('photo_media_ids').$type<string[]>().notNull(),
    videoMediaId: uuid('video_media_id'),
    sourceUrl: text('source_url'),
    sourceAuthor: text('source_author'),
    sourceRecipeId: text('source_recipe_id'),
    publishedNutrition: jsonb('published_nutrition').$type<PublishedNutrition>(),
    visibility: text('visibility', { enum: RECIPE_VISIBILITIES }).notNull(),
    createdAt: createInstantColumn('created_at').notNull(),
  },
  (table) => [
    ...createSyncedIndexes(table),
    createEnumCheck(table.language, LANGUAGES),
    createEnumCheck(table.visibility, RECIPE_VISIBILITIES),
    createRangeCheck(table.servings, RECIPE_SERVINGS_RANGE),
    createRangeCheck(table.minutes, RECIPE_MINUTES_RANGE),
  ],
);

/** Deleting a row revokes the link. */
export const recipeLinks = pgTable(
  'recipe_links',
  {
    code: text('code').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** A record id or the slug of a bundled recipe. */
    recipeId: text('recipe_id').notNull(),
    language: text('language', { enum: LANGUAGES }).notNull(),
  },
  (table) => [
    unique().on(table.userId, table.recipeId),
    createEnumCheck(table.language, LANGUAGES),
  ],
);
