import {
  RECIPE_LIMITS,
  RECIPE_MINUTES_RANGE,
  RECIPE_SERVINGS_RANGE,
  recipeContentSchema,
  sourceUrlSchema,
  type RecipeContent,
  type SavedCollection,
} from '@tarelka/core/cooking/recipes/recipe';
import { appendTags } from '@tarelka/core/cooking/recipes/recipeTags';
import { MAX_INGREDIENT_COUNT } from '@tarelka/core/food/foods/food';
import { nameSchema } from '@tarelka/core/platform/common/language';
import { createTextSchema } from '@tarelka/core/platform/common/text';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { i18n } from '../../../i18n';
import {
  createNumberFieldSchema,
  createOptionalNumberFieldSchema,
  createTextFieldSchema,
} from '../../platform/common/formSchemas';

/** Returns the translated reason why `newItems` cannot join a list, or null if they can. */
function getListError(
  storedCount: number,
  newItems: readonly string[],
  limits: { count: number; length: number },
): string | null {
  if (newItems.some((item) => item.length > limits.length))
    return i18n.t('recipes:editor.lineTooLong', { max: limits.length });
  if (!z.array(createTextSchema(limits.length)).safeParse(newItems).success)
    return i18n.t('errors.invalid_record');
  return storedCount + newItems.length > limits.count
    ? i18n.t('recipes:editor.tooMany', { max: limits.count })
    : null;
}

function convertToSourceUrl(text: string, context: z.RefinementCtx): string | null {
  const address = text.trim();
  if (address === '') return null;
  const url = /^[^\s:/]+\.[^\s:/]+(\/|$)/.test(address) ? `https://${address}` : address;
  if (!sourceUrlSchema.safeParse(url).success)
    context.addIssue(i18n.t('recipes:editor.invalidUrl'));
  return url;
}

export const recipeFormSchema = recipeContentSchema
  .extend({
    title: createTextFieldSchema(nameSchema),
    servings: createNumberFieldSchema({ ...RECIPE_SERVINGS_RANGE, isInteger: true }),
    minutes: createOptionalNumberFieldSchema({ ...RECIPE_MINUTES_RANGE, isInteger: true }),
    steps: z.array(
      z.object({ text: createTextFieldSchema(createTextSchema(RECIPE_LIMITS.stepLength, 0)) }),
    ),
    sourceUrl: z.string().transform(convertToSourceUrl),
    collection: z.enum(['personal', 'family']),
    /** Typed but not added yet; saving adds it. */
    newIngredients: z.string(),
    newTags: z.string(),
  })
  .superRefine(
    (values, context) => {
      const errors = {
        newIngredients: getListError(
          values.ingredients.length,
          values.newIngredients.split('\n').filter((line) => line.trim() !== ''),
          { count: MAX_INGREDIENT_COUNT, length: RECIPE_LIMITS.lineLength },
        ),
        newTags: getListError(values.tags.length, appendTags([], values.newTags), {
          count: RECIPE_LIMITS.tagCount,
          length: RECIPE_LIMITS.tagLength,
        }),
      };
      for (const [field, message] of Object.entries(errors))
        if (message) context.addIssue({ code: 'custom', path: [field], message });
    },
    { when: () => true },
  );

export type RecipeFormValues = z.input<typeof recipeFormSchema>;
export type RecipeFormOutput = z.output<typeof recipeFormSchema>;
export type RecipeForm = UseFormReturn<RecipeFormValues, unknown, RecipeFormOutput>;

/** `draft.servings` of 0 leaves the field empty, so that saving asks for it. */
export function createFormValues(
  draft: RecipeContent,
  collection: SavedCollection,
): RecipeFormValues {
  return {
    ...draft,
    servings: String(draft.servings || ''),
    minutes: String(draft.minutes ?? ''),
    steps: (draft.steps.length > 0 ? draft.steps : ['']).map((text) => ({ text })),
    sourceUrl: draft.sourceUrl ?? '',
    collection,
    newIngredients: '',
    newTags: '',
  };
}
