import { GRAM_UNIT } from '@tarelka/core/food/foods/amount';
import type { TestUser } from './testUser';

interface SampleLabelOptions {
  /** The record to overwrite. */
  id?: string;
  kcal?: number;
  isOffered?: boolean;
  photoMediaId?: string | null;
}

/** GS1 reserves the prefix 952 for examples. */
export const SHARED_SAMPLE_BARCODE = '9520000000011';

/** Saves a custom food with `barcode` and returns its record id. */
export async function saveSampleLabel(
  user: TestUser,
  barcode: string,
  { kcal = 430, isOffered = true, photoMediaId = null, ...record }: SampleLabelOptions = {},
): Promise<string | undefined> {
  const [id] = await user.saveRecords('customFoods', [
    {
      ...record,
      name: { en: 'Oat biscuits', ru: 'Печенье овсяное' },
      barcode,
      isOffered,
      photoMediaId,
      nutrition: {
        per100g: { kcal, protein: 7, carbs: 68, fat: 15, sugar: 24, fiber: 4 },
        units: [],
        defaultAmount: { quantity: 100, unit: GRAM_UNIT },
        densityGPerMl: null,
      },
    },
  ]);
  return id;
}
