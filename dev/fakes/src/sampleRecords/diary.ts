import { DEFAULT_DIARY_SETTINGS } from '@tarelka/core/diary/entries/diarySettings';
import { createFoodDraft, type DiaryEntryValues } from '@tarelka/core/diary/entries/entry';
import type { Food } from '@tarelka/core/food/foods/food';
import type { SampleRecords } from '../sampleRecordTypes';

const nutrition = {
  per100g: { kcal: 400, protein: 10, fat: 12, carbs: 64, sugar: 20, fiber: 7 },
  units: [{ key: 'serving', grams: 30 }],
  defaultAmount: { quantity: 1, unit: { key: 'serving', grams: 30 } },
  densityGPerMl: null,
} satisfies Partial<Food>;

export const SAMPLE_FOOD: Food = {
  id: 'sample-granola',
  name: { en: 'House granola', ru: 'Домашняя гранола' },
  source: 'user',
  ingredients: [],
  ...nutrition,
};

/** A 30 g serving with 120 kcal. */
export function createSampleEntry(overrides: Partial<DiaryEntryValues> = {}): DiaryEntryValues {
  const date = overrides.date ?? '2026-06-12';
  return {
    ...createFoodDraft(SAMPLE_FOOD),
    date,
    meal: 'breakfast',
    createdAt: `${date}T08:00:00.000Z`,
    ...overrides,
  };
}

export const sampleRecords = {
  customFoods: {
    name: SAMPLE_FOOD.name,
    barcode: null,
    isOffered: false,
    nutrition,
    photoMediaId: null,
  },
  favoriteFoods: { food: SAMPLE_FOOD },
  diaryEntries: createSampleEntry({ photoTitle: null, time: '08:00' }),
  diarySettings: DEFAULT_DIARY_SETTINGS,
  savedMeals: {
    name: 'Granola breakfast',
    meal: 'breakfast',
    items: [
      {
        name: SAMPLE_FOOD.name,
        foodId: SAMPLE_FOOD.id,
        content: createSampleEntry().content,
        inputMethod: 'search',
        isEstimate: false,
      },
    ],
    createdAt: '2026-06-12T08:00:00.000Z',
  },
  phraseCorrections: { phrase: 'my granola', result: { food: SAMPLE_FOOD, amount: null } },
  waterLogs: { date: '2026-06-12', ml: 250, createdAt: '2026-06-12T08:00:00.000Z' },
} satisfies SampleRecords;
