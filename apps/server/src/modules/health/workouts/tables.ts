import {
  ACTIVITY_KCAL_RANGE,
  ACTIVITY_MINUTES_RANGE,
  ACTIVITY_TYPES,
  EXTRA_SECONDS_RANGE,
  FEELINGS,
  HEART_RATE_RANGE,
} from '@tarelka/core/health/workouts/activity';
import {
  DISTANCE_RANGE_METERS,
  type LoggedExercise,
} from '@tarelka/core/health/workouts/loggedExercise';
import {
  REST_SECONDS_RANGE,
  WORKOUT_CATEGORIES,
  WORKOUT_LEVELS,
  type WorkoutExercise,
} from '@tarelka/core/health/workouts/workout';
import type { LocalizedText } from '@tarelka/core/platform/common/language';
import { date, doublePrecision, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createEnumCheck, createInstantColumn, createRangeCheck } from '../../../database/columns';
import { createSyncedIndexes, syncedColumns } from '../../platform/sync/syncedColumns';

export const activities = pgTable(
  'activities',
  {
    ...syncedColumns,
    date: date('date').notNull(),
    type: text('type', { enum: ACTIVITY_TYPES }).notNull(),
    title: jsonb('title').$type<LocalizedText>(),
    start: createInstantColumn('start').notNull(),
    minutes: integer('minutes').notNull(),
    extraSeconds: integer('extra_seconds'),
    kcal: integer('kcal'),
    feeling: integer('feeling'),
    workoutId: text('workout_id'),
    bodyWeightKg: doublePrecision('body_weight_kg'),
    distanceMeters: doublePrecision('distance_meters'),
    averageHeartRate: integer('average_heart_rate'),
    exercises: jsonb('exercises').$type<LoggedExercise[]>().notNull().default([]),
  },
  (table) => [
    ...createSyncedIndexes(table),
    index().on(table.scopeId, table.date),
    createEnumCheck(table.type, ACTIVITY_TYPES),
    createEnumCheck(table.feeling, FEELINGS),
    createRangeCheck(table.minutes, ACTIVITY_MINUTES_RANGE),
    createRangeCheck(table.extraSeconds, EXTRA_SECONDS_RANGE),
    createRangeCheck(table.kcal, ACTIVITY_KCAL_RANGE),
    createRangeCheck(table.distanceMeters, DISTANCE_RANGE_METERS),
    createRangeCheck(table.averageHeartRate, HEART_RATE_RANGE),
  ],
);

export const customWorkouts = pgTable(
  'custom_workouts',
  {
    ...syncedColumns,
    title: jsonb('title').$type<LocalizedText>().notNull(),
    category: text('category', { enum: WORKOUT_CATEGORIES }).notNull(),
    level: text('level', { enum: WORKOUT_LEVELS }).notNull(),
    restSeconds: integer('rest_seconds').notNull(),
    exercises: jsonb('exercises').$type<WorkoutExercise[]>().notNull(),
    videoMediaIds: jsonb('video_media_ids').$type<string[]>().notNull(),
  },
  (table) => [
    ...createSyncedIndexes(table),
    createEnumCheck(table.category, WORKOUT_CATEGORIES),
    createEnumCheck(table.level, WORKOUT_LEVELS),
    createRangeCheck(table.restSeconds, REST_SECONDS_RANGE),
  ],
);
