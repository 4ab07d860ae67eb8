import {
  ACTIVITY_LEVELS,
  GOALS,
  HEIGHT_RANGE_CM,
  SEXES,
  UNIT_SYSTEMS,
  WEIGHT_RANGE_KG,
} from '@tarelka/core/account/profile/profile';
import { LANGUAGES } from '@tarelka/core/platform/common/language';
import { doublePrecision, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createEnumCheck, createRangeCheck } from '../../../database/columns';
import { createSyncedIndexes, syncedColumns } from '../../platform/sync/syncedColumns';

export const profiles = pgTable(
  'profiles',
  {
    ...syncedColumns,
    sex: text('sex', { enum: SEXES }).notNull(),
    birthYear: integer('birth_year').notNull(),
    heightCm: doublePrecision('height_cm').notNull(),
    weightKg: doublePrecision('weight_kg').notNull(),
    activity: doublePrecision('activity').notNull(),
    goal: text('goal', { enum: GOALS }).notNull(),
    language: text('language', { enum: LANGUAGES }).notNull(),
    unitSystem: text('unit_system', { enum: UNIT_SYSTEMS }).notNull(),
  },
  (table) => [
    ...createSyncedIndexes(table),
    createEnumCheck(table.sex, SEXES),
    createEnumCheck(table.activity, ACTIVITY_LEVELS),
    createEnumCheck(table.goal, GOALS),
    createEnumCheck(table.language, LANGUAGES),
    createEnumCheck(table.unitSystem, UNIT_SYSTEMS),
    createRangeCheck(table.heightCm, HEIGHT_RANGE_CM),
    createRangeCheck(table.weightKg, WEIGHT_RANGE_KG),
  ],
);
