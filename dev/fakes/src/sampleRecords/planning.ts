import { DEFAULT_HOUSEHOLD_SETTINGS } from '@tarelka/core/cooking/household/settings';
import { createEmptySlot } from '@tarelka/core/cooking/planning/slots';
import type { SampleRecords } from '../sampleRecordTypes';

const product = { foodId: null, name: { en: 'Baking paper', ru: 'Бумага для выпечки' } };

export const sampleRecords = {
  householdSettings: { ...DEFAULT_HOUSEHOLD_SETTINGS, people: 4 },
  foodPreferences: { kind: 'avoid', term: { text: 'olives' }, eaterId: null },
  eaters: {
    name: 'Masha',
    userId: null,
    appetite: { kind: 'child', birthYear: 2019 },
    weekdayMeals: ['breakfast', 'dinner'],
    weekendMeals: ['breakfast', 'lunch', 'dinner'],
    createdAt: '2026-06-01T08:00:00.000Z',
  },
  servedMeals: {
    date: '2026-06-12',
    meal: 'dinner',
    recipe: {
      id: 'borscht',
      name: { en: 'Borscht', ru: 'Борщ' },
      servings: 6,
      ingredients: [],
      cookedGrams: 2400,
      illustration: 'borscht',
      publishedNutrition: null,
      isFood: false,
    },
    side: null,
    plates: [{ eaterId: null, portion: 1 }],
  },
  pantryItems: {
    product,
    grams: 250,
    usedGrams: {},
    addedDate: '2026-06-08',
    useByDate: null,
    originKey: null,
    leftover: null,
  },
  planWeeks: { weekStart: '2026-06-08', status: 'active' },
  planSlots: {
    ...createEmptySlot({ date: '2026-06-12', meal: 'dinner' }),
    dish: { kind: 'recipe', recipeId: 'borscht', isManual: true },
    servings: 6,
  },
  planGenerations: { date: '2026-06-08' },
  shoppingSources: {
    content: {
      kind: 'manual',
      requirement: { product, measure: 'piece', quantity: 2 },
      unit: null,
    },
  },
  shoppingMarks: {
    sourceId: '5b1f7c0e-3f5a-4c58-9d47-0a6f2f1f8c11',
    product,
    measure: 'piece',
    boughtQuantity: 2.5,
    dismissedQuantity: 0,
    override: { difference: 0.5, unit: null },
  },
  shoppingProducts: { product, isStaple: null, aisle: 'baking' },
} satisfies SampleRecords;
