import { z } from 'zod';
import { getWeekStart } from '../../platform/common/dates';
import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { getMarkKey } from './listLines';
import { getProductKey } from './products';
import { productSettingsSchema, shoppingMarkSchema, sourceContentSchema } from './shoppingRecords';

export const shoppingSyncTables = {
  /** What was sent to the list: a week, a recipe or a typed item. */
  shoppingSources: defineSyncTable({
    scopes: ['household'],
    schema: z.object({ content: sourceContentSchema }),
    getKey({ content }) {
      if (content.kind === 'week') return getWeekStart(content.startDate);
      return content.kind === 'recipe' ? content.recipeId : null;
    },
  }),
  shoppingMarks: defineSyncTable({
    scopes: ['household'],
    schema: shoppingMarkSchema,
    getKey: getMarkKey,
  }),
  shoppingProducts: defineSyncTable({
    scopes: ['household'],
    schema: productSettingsSchema,
    getKey: ({ product }) => getProductKey(product),
  }),
};
