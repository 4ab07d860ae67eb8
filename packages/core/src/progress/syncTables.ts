import { z } from 'zod';
import { localDateSchema } from '../common/dates';
import { weightKgSchema } from '../profile/profile';
import { OVERRIDE_RANGES } from '../profile/targets';
import { defineSyncTable } from '../sync/tableDefinition';

/** Both tables hold at most one record per date: the id derives from `date`. */
export const progressSyncTables = {
  weights: defineSyncTable({
    scopes: ['user'],
    schema: z.object({ date: localDateSchema, weightKg: weightKgSchema }),
    isHistory: true,
  }),
  checkIns: defineSyncTable({
    scopes: ['user'],
    schema: z.object({
      date: localDateSchema,
      /** The kcal override that the check-in set; null when it set none. */
      acceptedKcal: z.int().min(OVERRIDE_RANGES.kcal.min).max(OVERRIDE_RANGES.kcal.max).nullable(),
    }),
  }),
};
