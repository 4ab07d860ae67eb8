import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { pantryItemSchema } from './pantryItems';

export const pantrySyncTables = {
  pantryItems: defineSyncTable({
    scopes: ['household'],
    schema: pantryItemSchema,
    getKey: ({ originKey, addedDate }) => originKey && `${originKey}:${addedDate}`,
    partitions: {
      usedGrams: {
        getParts: (usedGrams) => usedGrams,
        setParts: (_usedGrams, parts) => parts as Record<string, number>,
      },
    },
  }),
};
