import { z } from 'zod';
import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { foodTermSchema, getPreferenceKey, PREFERENCE_KINDS } from './foodTerms';
import { householdSettingsSchema } from './settings';

export const householdSyncTables = {
  householdSettings: defineSyncTable({
    scopes: ['household'],
    schema: householdSettingsSchema,
    getKey: () => 'settings',
  }),
  /** One record per element of the avoid list and of the likes. */
  foodPreferences: defineSyncTable({
    scopes: ['household'],
    schema: z.object({ kind: z.enum(PREFERENCE_KINDS), term: foodTermSchema }),
    getKey: ({ kind, term }) => getPreferenceKey(kind, term),
  }),
};
