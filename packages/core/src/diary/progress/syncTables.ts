import { z } from 'zod';
import { weightKgSchema } from '../../account/profile/profile';
import { localDateSchema } from '../../platform/common/dates';
import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { OVERRIDE_RANGES } from '../targets/targets';

export const progressSyncTables = {
  weights: defineSyncTable({
    scopes: ['user'],
    schema: z.object({ date: localDateSchema, weightKg: weightKgSchema }),
    getKey: ({ date }) => date,
    isHistory: true,
  }),
  checkIns: defineSyncTable({
    scopes: ['user'],
    schema: z.object({
      date: localDateSchema,
      /** The kcal override that the check-in set; null when it set none. */
      acceptedKcal: z.int().min(OVERRIDE_RANGES.kcal.min).max(OVERRIDE_RANGES.kcal.max).nullable(),
    }),
    getKey: ({ date }) => date,
  }),
};
