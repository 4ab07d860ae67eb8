import { applyCookingMethod } from '@tarelka/core/cooking/recipes/cookingMethod';
import { matchIngredientLines } from '@tarelka/core/cooking/recipes/ingredientLines';
import type {
  Recipe,
  RecipeContent,
  RecipeIngredient,
  SavedCollection,
} from '@tarelka/core/cooking/recipes/recipe';
import { detectRecipeLanguage } from '@tarelka/core/cooking/recipes/recipeLanguage';
import { appendTags } from '@tarelka/core/cooking/recipes/recipeTags';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createRecipe, saveRecipeEdit } from '../../../stores/cooking/recipes/recipeActions';
import { getCatalog } from '../../../stores/food/catalog/catalogStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { createFormResolver } from '../../platform/common/formResolver';
import { useAction, type Action } from '../../platform/common/useAction';
import { useDiscardGuard } from '../../platform/common/useDiscardGuard';
import {
  createFormValues,
  recipeFormSchema,
  type RecipeForm,
  type RecipeFormOutput,
} from './recipeFormSchema';

export interface RecipeFormOptions {
  /** The initial content; later values are ignored. */
  draft: RecipeContent;
  /** The saved recipe to update. Without it, saving creates one. */
  recipe?: Recipe;
  /** The initial collection of a new recipe. */
  collection?: SavedCollection;
  onSaved: (id: string) => void;
}

interface RecipeFormState {
  form: RecipeForm;
  /** Moves the typed lines into the ingredient list. */
  addIngredients: Action<[]>;
  save: Action<[]>;
}

async function appendIngredients({
  ingredients,
  newIngredients,
  language,
}: Pick<RecipeFormOutput, 'ingredients' | 'newIngredients' | 'language'>): Promise<
  RecipeIngredient[]
> {
  if (newIngredients.trim() === '') return ingredients;
  const options = { catalog: await getCatalog(), language };
  return [
    ...ingredients,
    ...matchIngredientLines(newIngredients.split('\n'), options, ingredients.at(-1)?.section),
  ];
}

async function buildContent(values: RecipeFormOutput): Promise<RecipeContent> {
  const { collection, newIngredients, newTags, ...fields } = values;
  const content = {
    ...fields,
    ingredients: await appendIngredients(values),
    steps: fields.steps.map(({ text }) => text).filter(Boolean),
    tags: appendTags(fields.tags, newTags),
  };
  return {
    ...content,
    ingredients: applyCookingMethod(content, await getCatalog()),
    language: detectRecipeLanguage(content),
  };
}

export function useRecipeForm(options: RecipeFormOptions, onInvalid: () => void): RecipeFormState {
  const { t } = useTranslation('recipes');
  const [{ draft, recipe }] = useState(options);
  const initialCollection = (recipe ?? options).collection === 'family' ? 'family' : 'personal';
  const form = useForm({
    resolver: createFormResolver(recipeFormSchema),
    defaultValues: createFormValues(draft, initialCollection),
  });
  const isUnsavedDraft = !recipe && draft.ingredients.length + draft.steps.length > 0;
  const releaseGuard = useDiscardGuard(form.formState.isDirty || isUnsavedDraft);

  async function saveValues(values: RecipeFormOutput): Promise<void> {
    const { collection } = values;
    const content = await buildContent(values);
    const id = await (recipe
      ? saveRecipeEdit(recipe, content, collection)
      : createRecipe(content, collection));
    if (id === null) return;
    releaseGuard();
    showToast({ message: t('saved') });
    options.onSaved(id);
  }

  function reportInvalidValues(): void {
    showToast({ message: t('editor.invalid'), isError: true });
    onInvalid();
  }

  const addIngredients = useAction(async () => {
    if (!(await form.trigger('newIngredients'))) return;
    form.setValue('ingredients', await appendIngredients(form.getValues()), { shouldDirty: true });
    form.setValue('newIngredients', '', { shouldDirty: true });
  });
  const save = useAction(() => form.handleSubmit(saveValues, reportInvalidValues)());
  return { form, addIngredients, save };
}
