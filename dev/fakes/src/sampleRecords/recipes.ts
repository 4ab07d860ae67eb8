import { createEmptyContent, type SavedRecipeValues } from '@tarelka/core/cooking/recipes/recipe';
import type { SampleRecords } from '../sampleRecordTypes';
import { SAMPLE_FOOD } from './diary';

const { id, name, per100g } = SAMPLE_FOOD;

/** Two servings of 400 kcal. */
export function createSampleRecipe(overrides: Partial<SavedRecipeValues> = {}): SavedRecipeValues {
  return {
    ...createEmptyContent('en'),
    title: 'Toasted granola',
    minutes: 10,
    meals: ['breakfast'],
    ingredients: [
      {
        line: '200 g granola',
        section: null,
        quantity: 200,
        unit: 'g',
        grams: 200,
        food: { id, name, per100g },
      },
    ],
    steps: ['Toast in a dry pan for 5 minutes.'],
    tags: ['Quick'],
    visibility: 'private',
    createdAt: '2026-06-12T08:00:00.000Z',
    ...overrides,
  };
}

export const sampleRecords = { recipes: createSampleRecipe() } satisfies SampleRecords;
