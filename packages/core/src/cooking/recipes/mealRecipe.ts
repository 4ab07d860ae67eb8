import type { DiaryEntry } from '../../diary/entries/entry';
import type { Meal } from '../../diary/entries/meals';
import type { SavedMeal } from '../../diary/entries/savedMeal';
import { getAmountGrams } from '../../food/foods/amount';
import { MAX_INGREDIENT_COUNT, type Ingredient } from '../../food/foods/food';
import type { Language } from '../../platform/common/language';
import { roundTo } from '../../platform/common/numbers';
import {
  convertRecordToRecipe,
  createEmptyContent,
  type Recipe,
  type RecipeContent,
  type RecipeIngredient,
} from './recipe';
import { createWeighedIngredient } from './weighedIngredient';

type MealEntry = Pick<DiaryEntry, 'id' | 'meal' | 'name' | 'foodId' | 'content'>;

function convertEntry(entry: MealEntry, language: Language): RecipeIngredient[] {
  const { name, foodId, content } = entry;
  const { portion } = content;
  if (!portion) {
    // An entry without a mass counts as 100 g, so that the recipe keeps its nutrients.
    const food = { id: `entry:${entry.id}`, name, per100g: content.nutrients };
    return [
      { line: `1 × ${name[language]}`, section: null, quantity: 1, unit: null, grams: 100, food },
    ];
  }
  const parts: Ingredient[] =
    portion.ingredients.length > 0
      ? portion.ingredients
      : [{ foodId, name, grams: getAmountGrams(portion.amount), per100g: portion.per100g }];
  return parts.map((part) =>
    createWeighedIngredient(
      { id: part.foodId ?? `entry:${entry.id}`, name: part.name, per100g: part.per100g },
      roundTo(part.grams, 2),
      language,
    ),
  );
}

/** An untitled one-serving recipe with the nutrients of `entries`. Dishes give their ingredients. */
export function createMealContent(
  entries: readonly MealEntry[],
  meal: Meal,
  language: Language,
): RecipeContent {
  return {
    ...createEmptyContent(language),
    servings: 1,
    meals: [meal],
    ingredients: entries
      .filter((entry) => entry.meal === meal)
      .flatMap((entry) => convertEntry(entry, language))
      .slice(0, MAX_INGREDIENT_COUNT),
  };
}

/** The recipe is not stored; the plan keeps a copy of it. */
export function convertSavedMealToRecipe(
  { id, name, meal, items, createdAt }: SavedMeal,
  language: Language,
): Recipe {
  const entries = items.map((item, index) => ({ ...item, id: `${id}-${index}`, meal }));
  return convertRecordToRecipe({
    ...createMealContent(entries, meal, language),
    id,
    title: name,
    visibility: 'private',
    createdAt,
    scope: 'user',
    isOwn: true,
  });
}
