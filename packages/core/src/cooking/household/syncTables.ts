import { z } from 'zod';
import { MEALS, type Meal } from '../../diary/entries/meals';
import type { FieldPartition } from '../../platform/sync/merge';
import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { eaterSchema } from './eaters';
import { foodTermSchema, getPreferenceKey, STORED_PREFERENCE_KINDS } from './foodTerms';
import { householdSettingsSchema } from './settings';

/** Merges by meal. `fallbackMeals` replaces a set that concurrent removals emptied. */
function createMealPartition<Unset extends null = never>(
  fallbackMeals: Meal[] = [],
): FieldPartition<Meal[] | NoInfer<Unset>> {
  return {
    getParts: (meals) =>
      meals ? Object.fromEntries(MEALS.map((meal) => [meal, meals.includes(meal)])) : null,
    setParts(_meals, parts) {
      const meals = MEALS.filter((meal) => parts[meal]);
      return meals.length > 0 ? meals : fallbackMeals;
    },
  };
}

export const householdSyncTables = {
  householdSettings: defineSyncTable({
    scopes: ['household'],
    schema: householdSettingsSchema,
    getKey: () => 'settings',
    partitions: {
      meals: createMealPartition(['dinner']),
      weekendMeals: createMealPartition<null>(),
      dayMinutes: {
        getParts: (dayMinutes) => (dayMinutes ? Object.fromEntries(dayMinutes.entries()) : null),
        setParts: (_dayMinutes, parts) => Object.values(parts).map(Number),
      },
    },
  }),
  eaters: defineSyncTable({
    scopes: ['household'],
    schema: eaterSchema,
    partitions: { weekdayMeals: createMealPartition(), weekendMeals: createMealPartition() },
  }),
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
