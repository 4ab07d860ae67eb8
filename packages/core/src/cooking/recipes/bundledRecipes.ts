import type { Meal } from '../../diary/entries/meals';
import type { Language, LocalizedText } from '../../platform/common/language';
import { createEmptyContent, type Recipe, type RecipeFood, type RecipeIngredient } from './recipe';
import type { CoverSet } from './recipeCover';

export interface BundledIngredient extends Pick<RecipeIngredient, 'quantity' | 'unit' | 'grams'> {
  line: LocalizedText;
  foodId: string;
}

export interface BundledRecipe {
  id: string;
  name: LocalizedText;
  servings: number;
  minutes: number;
  meals: Meal[];
  tags: LocalizedText[];
  ingredients: BundledIngredient[];
  steps: Record<Language, string[]>;
}

/** The generated asset with the bundled recipes in both languages. */
export interface RecipeBundle extends CoverSet {
  foods: Record<string, RecipeFood>;
  recipes: BundledRecipe[];
}

export function listBundledRecipes(bundle: RecipeBundle, language: Language): Recipe[] {
  return bundle.recipes.map((recipe) => ({
    ...createEmptyContent(language),
    ...recipe,
    title: recipe.name[language],
    tags: recipe.tags.map((tag) => tag[language]),
    ingredients: recipe.ingredients.map(({ line, foodId, ...amount }) => ({
      ...amount,
      line: line[language],
      section: null,
      food: bundle.foods[foodId] ?? null,
    })),
    localizedLines: recipe.ingredients.map(({ line }) => line),
    steps: recipe.steps[language],
    illustration: recipe.id,
    collection: 'bundled',
    isOwn: false,
    visibility: 'public',
  }));
}
