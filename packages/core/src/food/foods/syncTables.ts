import { z } from 'zod';
import { localizedNameSchema } from '../../platform/common/language';
import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { customNutritionSchema } from './customFood';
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
      nutrition: customNutritionSchema,
      /** The photo of its nutrition label. */
      photoMediaId: z.uuid().nullable().default(null),
      /** The user offers the label to everyone who scans `barcode`. */
      isOffered: z.boolean().default(false),
    }),
  }),
  /** One record per food id, with a snapshot so that products stay available offline. */
  favoriteFoods: defineSyncTable({
    scopes: ['user'],
    schema: z.object({ food: foodSchema }),
    getKey: ({ food }) => food.id,
  }),
};
