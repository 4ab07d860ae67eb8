import { DEFAULT_HOUSEHOLD_SETTINGS } from '@tarelka/core/cooking/household/settings';
import { createEmptySlot } from '@tarelka/core/cooking/planning/slots';
import type { SampleRecords } from '../sampleRecordTypes';

const product = { foodId: null, name: { en: 'Baking paper', ru: 'Бумага для выпечки' } };

export const sampleRecords = {
  householdSettings: { ...DEFAULT_HOUSEHOLD_SETTINGS, people: 4 },
  foodPreferences: { kind: 'avoid', term: { text: 'olives' } },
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
