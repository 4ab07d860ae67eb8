import { z } from 'zod';
import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { productSettingsSchema, shoppingMarkSchema, sourceContentSchema } from './shoppingRecords';

export const shoppingSyncTables = {
  /** What was sent to the list: a week, a recipe or a typed item. */
  shoppingSources: defineSyncTable({
    scopes: ['household'],
    schema: z.object({ content: sourceContentSchema }),
  }),
  shoppingMarks: defineSyncTable({ scopes: ['household'], schema: shoppingMarkSchema }),
  shoppingProducts: defineSyncTable({ scopes: ['household'], schema: productSettingsSchema }),
};
