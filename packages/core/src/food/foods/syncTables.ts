import { z } from 'zod';
import { localizedNameSchema } from '../../platform/common/language';
import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { foodSchema } from './food';

export const foodsSyncTables = {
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
  favoriteFoods: defineSyncTable({
    scopes: ['user'],
    schema: z.object({ food: foodSchema }),
    getKey: ({ food }) => food.id,
  }),
};
