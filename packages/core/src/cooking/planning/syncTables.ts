import { z } from 'zod';
import { localDateSchema } from '../../platform/common/dates';
import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { getServedMealKey, servedMealSchema } from './servedMeal';
import { formatSlotKey, planSlotSchema, WEEK_STATUSES } from './slots';

export const planningSyncTables = {
  planWeeks: defineSyncTable({
    scopes: ['household'],
    schema: z.object({ weekStart: localDateSchema, status: z.enum(WEEK_STATUSES) }),
    getKey: ({ weekStart }) => weekStart,
  }),
  planSlots: defineSyncTable({
    scopes: ['household'],
    schema: planSlotSchema,
    getKey: formatSlotKey,
  }),
  servedMeals: defineSyncTable({
    scopes: ['household'],
    schema: servedMealSchema,
    getKey: getServedMealKey,
    isHistory: true,
  }),
  /** One record per generation, with the date on which it ran; the free limit counts them. */
  planGenerations: defineSyncTable({
    scopes: ['user'],
    schema: z.object({ date: localDateSchema }),
  }),
};
