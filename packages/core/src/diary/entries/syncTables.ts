import { z } from 'zod';
import { foodSchema } from '../../food/foods/food';
import { instantSchema, localDateSchema } from '../../platform/common/dates';
import { localizedNameSchema } from '../../platform/common/language';
import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { diaryEntrySchema } from './entry';
import { WATER_RANGE_ML } from './water';

export const diarySyncTables = {
  customFoods: defineSyncTable({
    scopes: ['user'],
    schema: z.object({
      name: localizedNameSchema,
      barcode: z
        .string()
        .regex(/^\d{8,14}$/)
        .nullable(),
      nutrition: foodSchema.pick({
        per100g: true,
        units: true,
        defaultAmount: true,
        densityGPerMl: true,
      }),
    }),
  }),
  /** One record per food id, with a snapshot so that products stay available offline. */
  favoriteFoods: defineSyncTable({ scopes: ['user'], schema: z.object({ food: foodSchema }) }),
  diaryEntries: defineSyncTable({ scopes: ['user'], schema: diaryEntrySchema, isHistory: true }),
  waterLogs: defineSyncTable({
    scopes: ['user'],
    schema: z.object({
      date: localDateSchema,
      ml: z.int().min(WATER_RANGE_ML.min).max(WATER_RANGE_ML.max),
      createdAt: instantSchema,
    }),
    isHistory: true,
  }),
};
