import { RECIPE_GRAMS_RANGE, type Recipe } from '@tarelka/core/cooking/recipes/recipe';
import {
  createCookedWeightDraft,
  createServingsDraft,
} from '@tarelka/core/cooking/recipes/recipeEntry';
import { getDishGrams } from '@tarelka/core/cooking/recipes/recipeNutrition';
import type { EntryDraft } from '@tarelka/core/diary/entries/entry';
import { ENTRY_RANGE_GRAMS } from '@tarelka/core/food/foods/entryContent';
import { useState } from 'react';
import { createNumberFieldSchema, type NumberRule } from '../../platform/common/formSchemas';

const SERVING_COUNT_RANGE = { min: 0.1, max: 20 };

export type PortionMeasure = 'servings' | 'weight';

interface NumberField {
  value: string;
  error?: string;
  inputMode: 'decimal';
  onChangeText: (text: string) => void;
}

interface RecipePortion extends Record<
  'servingsField' | 'portionGramsField' | 'dishGramsField',
  NumberField
> {
  /** Null while a field of the measure is invalid. */
  draft: EntryDraft | null;
  /** The mass of the whole dish, if the user entered another one than the recipe has. */
  weighedGrams: number | null;
}

function useNumberField(initialValue: number, rule: NumberRule): [number | undefined, NumberField] {
  const [value, onChangeText] = useState(initialValue > 0 ? String(initialValue) : '');
  const { data, error } = createNumberFieldSchema(rule).safeParse(value);
  return [data, { value, error: error?.issues[0]?.message, inputMode: 'decimal', onChangeText }];
}

export function useRecipePortion(recipe: Recipe, measure: PortionMeasure): RecipePortion {
  const initialDishGrams = Math.round(getDishGrams(recipe));
  const [servingCount, servingsField] = useNumberField(1, SERVING_COUNT_RANGE);
  const [dishGrams, dishGramsField] = useNumberField(initialDishGrams, {
    ...RECIPE_GRAMS_RANGE,
    min: 1,
  });
  const [portionGrams, portionGramsField] = useNumberField(
    Math.round(initialDishGrams / recipe.servings),
    { min: ENTRY_RANGE_GRAMS.min, max: Math.min(ENTRY_RANGE_GRAMS.max, dishGrams ?? Infinity) },
  );
  const fields = { servingsField, portionGramsField, dishGramsField };
  if (measure === 'servings')
    return {
      ...fields,
      draft: servingCount ? createServingsDraft(recipe, servingCount) : null,
      weighedGrams: null,
    };
  return {
    ...fields,
    draft:
      portionGrams && dishGrams ? createCookedWeightDraft(recipe, portionGrams, dishGrams) : null,
    weighedGrams: dishGrams && dishGrams !== initialDishGrams ? dishGrams : null,
  };
}
