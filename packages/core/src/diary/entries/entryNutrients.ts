import type { Catalog } from '../../food/catalog/catalogTypes';
import { getAmountGrams } from '../../food/foods/amount';
import { computeDishPer100g, type Portion } from '../../food/foods/entryContent';
import { DETAIL_NUTRIENT_KEYS } from '../../food/nutrition/nutrientRegistry';
import { computeNutrients, type Nutrients } from '../../food/nutrition/nutrients';
import type { DiaryEntryValues } from './entry';

function hasDetails(nutrients: Nutrients): boolean {
  return DETAIL_NUTRIENT_KEYS.some((key) => key in nutrients);
}

/** A snapshot with only the main nutrients takes the others from its catalog foods. */
function getDetailedPer100g(portion: Portion, foodId: string | null, catalog: Catalog): Nutrients {
  const addDetails = (per100g: Nutrients, id: string | null): Nutrients =>
    hasDetails(per100g) ? per100g : { ...catalog.getFood(id ?? '')?.per100g, ...per100g };
  if (portion.ingredients.length === 0 || hasDetails(portion.per100g))
    return addDetails(portion.per100g, foodId);
  const per100g = computeDishPer100g(
    portion.ingredients.map((part) => ({
      grams: part.grams,
      per100g: addDetails(part.per100g, part.foodId),
    })),
    getAmountGrams(portion.amount),
  );
  // A recipe's snapshot omits salt "to taste", so only weighed salt shows that its sodium is complete.
  const isRecipe = foodId !== null && !catalog.getFood(foodId);
  if (isRecipe && !portion.ingredients.some((part) => part.foodId === 'salt'))
    delete per100g.sodium;
  return per100g;
}

/** Returns every known nutrient of an entry. */
export function getEntryNutrients(
  { foodId, content: { portion, nutrients } }: Pick<DiaryEntryValues, 'foodId' | 'content'>,
  catalog: Catalog,
): Nutrients {
  if (!portion) return nutrients;
  const per100g = getDetailedPer100g(portion, foodId, catalog);
  return { ...computeNutrients(per100g, getAmountGrams(portion.amount)), ...nutrients };
}
