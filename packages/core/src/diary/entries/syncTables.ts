import { z } from 'zod';
import type { Nutrients } from '../../food/nutrition/nutrients';
import { instantSchema, localDateSchema } from '../../platform/common/dates';
import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { diarySettingsSchema } from './diarySettings';
import { diaryEntrySchema } from './entry';
import { savedMealSchema } from './savedMeal';
import { WATER_RANGE_ML } from './water';

export const entriesSyncTables = {
  diarySettings: defineSyncTable({
    scopes: ['user'],
    schema: diarySettingsSchema,
    getKey: () => 'settings',
  }),
  savedMeals: defineSyncTable({ scopes: ['user'], schema: savedMealSchema }),
  diaryEntries: defineSyncTable({
    scopes: ['user'],
    schema: diaryEntrySchema,
    partitions: {
      // The nutrients of a quick entry are typed independently of each other.
      content: {
        getParts: ({ portion, nutrients }) => (portion ? null : { ...nutrients }),
        setParts: (content, nutrients) => ({
          ...content,
          nutrients: nutrients as unknown as Nutrients,
        }),
      },
    },
    isHistory: true,
  }),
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
