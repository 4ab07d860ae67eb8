import type { RecipeBundle } from '@tarelka/core/cooking/recipes/bundledRecipes';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import type { Catalog, CatalogFood, FoodGroup } from '@tarelka/core/food/catalog/catalogTypes';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { createIngredientResolver } from './bundledIngredients';
import { composeCovers, type CoverDefinition } from './covers/composeCover';
import { readRecipeDefinitions, readTagNames, type RecipeDefinition } from './recipeDefinitions';

const MAX_QUICK_MINUTES = 20;
const MIN_HIGH_PROTEIN_GRAMS = 30;

/** Covers of the recipes that have neither a photo nor an illustration. */
const MEAL_COVERS: Record<Meal, CoverDefinition> = {
  dinner: { dish: ['covered-pot'], sideIcons: ['garlic', 'herb', 'tomato', 'salt'] },
  lunch: { dish: ['covered-pot'], sideIcons: ['carrot', 'herb', 'salt', 'onion'] },
  breakfast: {
    dish: ['covered-pot'],
    sideIcons: ['strawberry', 'honey-pot', 'spoon', 'tangerine'],
  },
  snack: { dish: ['covered-pot'], sideIcons: ['red-apple', 'blueberries', 'lemon', 'spoon'] },
};

function deriveTagKeys(
  { minutes, servings }: RecipeDefinition,
  portions: readonly { food: CatalogFood; grams: number }[],
): string[] {
  const hasGroup = (...groups: FoodGroup[]): boolean =>
    portions.some(({ food }) => food.groups?.some((group) => groups.includes(group)));
  const proteinGrams = sumBy(
    portions,
    ({ food, grams }) => ((food.per100g.protein ?? 0) * grams) / 100,
  );
  const isVegetarian = !hasGroup('meat', 'fish', 'shellfish');
  return Object.entries({
    quick: minutes <= MAX_QUICK_MINUTES,
    vegetarian: isVegetarian,
    vegan: isVegetarian && !hasGroup('milk', 'egg', 'honey'),
    poultry: hasGroup('poultry'),
    meat: portions.some(
      ({ food: { groups } }) => groups?.includes('meat') && !groups.includes('poultry'),
    ),
    seafood: hasGroup('fish', 'shellfish'),
    glutenFree: !hasGroup('gluten'),
    dairyFree: !hasGroup('milk'),
    highProtein: proteinGrams / servings >= MIN_HIGH_PROTEIN_GRAMS,
  }).flatMap(([key, isApplicable]) => (isApplicable ? key : []));
}

/** Builds the asset from data/recipes. Throws on any reference that does not resolve. */
export function buildRecipeBundle(catalog: Catalog): RecipeBundle {
  const resolveIngredient = createIngredientResolver();
  const tagNames = readTagNames();
  const foods: RecipeBundle['foods'] = {};
  const covers = new Map(Object.entries(MEAL_COVERS));

  const recipes = readRecipeDefinitions().map((definition) => {
    const { id, servings, minutes, meals, en, ru } = definition;
    if (covers.has(id)) throw new Error(`recipe id "${id}" is not unique`);
    const ingredients = definition.ingredients.map(resolveIngredient);
    const portions = ingredients.map(({ foodId, grams }) => {
      const food = catalog.getFood(foodId);
      if (!food?.groups) throw new Error(`recipe "${id}": food "${foodId}" is not a curated food`);
      foods[foodId] = { id: foodId, name: food.name, per100g: food.per100g };
      return { food, grams: grams ?? 0 };
    });
    covers.set(id, { dish: definition.cover, sideIcons: ingredients.map(({ shape }) => shape) });
    return {
      id,
      name: { en: en.title, ru: ru.title },
      servings,
      minutes,
      meals,
      tags: [...definition.tags, ...deriveTagKeys(definition, portions)].map((key) => {
        if (!tagNames[key]) throw new Error(`recipe "${id}": tag "${key}" is not in tags.yaml`);
        return tagNames[key];
      }),
      ingredients: ingredients.map(({ shape, ...ingredient }) => ingredient),
      steps: { en: en.steps, ru: ru.steps },
    };
  });
  return { foods, recipes, ...composeCovers(covers) };
}
