import { z } from 'zod';
import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { eaterSchema } from './eaters';
import { foodTermSchema, getPreferenceKey, STORED_PREFERENCE_KINDS } from './foodTerms';
import { householdSettingsSchema } from './settings';

export const householdSyncTables = {
  householdSettings: defineSyncTable({
    scopes: ['household'],
    schema: householdSettingsSchema,
    getKey: () => 'settings',
  }),
  eaters: defineSyncTable({ scopes: ['household'], schema: eaterSchema }),
  /** One record per element of an avoid list, of the likes and of an eater's dislikes. */
  foodPreferences: defineSyncTable({
    scopes: ['household'],
    schema: z.object({
      kind: z.enum(STORED_PREFERENCE_KINDS),
      term: foodTermSchema,
      /** Null applies to the whole household. */
      eaterId: z.uuid().nullable().default(null),
    }),
    getKey: ({ kind, term, eaterId }) =>
      `${eaterId ? `${eaterId}:` : ''}${getPreferenceKey(kind, term)}`,
  }),
};
