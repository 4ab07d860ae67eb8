import type { CatalogRecord } from '@tarelka/core/food/catalog/catalogFile';
import type { FoodGroup } from '@tarelka/core/food/catalog/catalogTypes';
import type { FoodUnit } from '@tarelka/core/food/foods/amount';
import { computeDishPer100g } from '@tarelka/core/food/foods/entryContent';
import type { Ingredient } from '@tarelka/core/food/foods/food';
import { scaleNutrients, type Nutrients } from '@tarelka/core/food/nutrition/nutrients';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import type { FoodDefinition, RecipeSource } from './foodDefinitions';
import type { UsdaFood } from './usdaFoods';
import { listStandardUnits } from './usdaUnits';

/** What a definition's `source` column contributes to its food. */
interface Composition {
  per100g: Nutrients;
  ingredients?: Ingredient[];
  inheritedGroups?: FoodGroup[];
  usdaUnits?: FoodUnit[];
}

function computeRecipeComposition(
  { components, yieldGrams }: RecipeSource,
  getRecord: (id: string) => CatalogRecord,
): Composition {
  const parts = components.map(({ foodId, grams }) => ({
    ...getRecord(foodId),
    grams: roundTo((100 * grams) / yieldGrams, 4),
  }));
  const ingredients = parts.map(({ food, grams }) => ({
    foodId: food.id,
    name: food.name,
    grams,
    per100g: food.per100g,
  }));
  return {
    ingredients,
    per100g: scaleNutrients(computeDishPer100g(ingredients, 100), 1, 3),
    inheritedGroups: parts.flatMap(({ food }) => food.groups ?? []),
  };
}

export function computeComposition(
  { source, usdaDescription }: FoodDefinition,
  usdaFoods: ReadonlyMap<string, UsdaFood>,
  getRecord: (id: string) => CatalogRecord,
): Composition {
  if (source.type === 'recipe') return computeRecipeComposition(source, getRecord);
  if (source.type === 'typical') return { per100g: source.per100g };
  const usdaFood = usdaFoods.get(source.ndbNumber);
  if (!usdaFood) throw new Error(`unknown NDB number ${source.ndbNumber}`);
  if (usdaFood.description !== usdaDescription)
    throw new Error(
      `usdaDescription of NDB number ${source.ndbNumber} must be "${usdaFood.description}"`,
    );
  return { per100g: usdaFood.per100g, usdaUnits: listStandardUnits(usdaFood.portions) };
}
