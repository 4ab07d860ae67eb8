import type { Ingredient } from '../../food/foods/food';
import {
  buildMainNutrients,
  buildNutrients,
  PURE_FAT_KCAL_PER_100G,
  scaleNutrients,
  sumNutrients,
  type Nutrients,
} from '../../food/nutrition/nutrients';
import { roundTo, sumBy } from '../../platform/common/numbers';
import type { Recipe, RecipeContent, RecipeIngredient } from './recipe';

/** Salt, soy sauce and stock cubes exceed this, so a small amount changes a dish's sodium. */
const SEASONING_SODIUM_MG_PER_100G = 2000;
const ALCOHOL_KCAL_PER_GRAM = 6.93;
const MAX_LOST_FAT_PER_100G = 90;

export type NutritionSource = Pick<RecipeContent, 'ingredients' | 'servings'> &
  Partial<Pick<Recipe, 'publishedNutrition' | 'collection'>>;

export interface RecipeNutrition {
  perServing: Nutrients;
  /** Lines without a food or a mass; `perServing` is partial while this is above 0. */
  unmatchedCount: number;
}

export function isIngredientMatched({ food, grams, eaten }: RecipeIngredient): boolean {
  return eaten?.share === 0 || (food !== null && (eaten?.grams ?? grams) !== null);
}

/** Returns the mass and the composition of what is eaten of `ingredient`. */
function getEatenPortion({ food, grams, eaten }: RecipeIngredient): {
  grams: number;
  per100g?: Nutrients;
} {
  if (food && eaten?.reason === 'evaporated') {
    const { kcal, alcohol = 0 } = food.per100g;
    const lostKcal = alcohol * (1 - eaten.share) * ALCOHOL_KCAL_PER_GRAM;
    return {
      grams: grams ?? 0,
      per100g: {
        ...food.per100g,
        kcal: Math.max(0, kcal - lostKcal),
        alcohol: alcohol * eaten.share,
      },
    };
  }
  const isRendered = eaten?.reason === 'rendered';
  const edibleGrams = eaten?.grams ?? (grams ?? 0) * (isRendered ? 1 : (eaten?.share ?? 1));
  const fatShare = isRendered ? eaten.share : eaten?.fatShare;
  if (!food || fatShare === undefined) return { grams: edibleGrams, per100g: food?.per100g };
  const { kcal, fat, saturatedFat } = food.per100g;
  const lostFat = Math.min(MAX_LOST_FAT_PER_100G, (fat ?? 0) * (1 - fatShare));
  const remainder = {
    ...food.per100g,
    kcal: Math.max(0, kcal - (lostFat * PURE_FAT_KCAL_PER_100G) / 100),
    fat: fat && fat - lostFat,
    saturatedFat: saturatedFat && saturatedFat * fatShare,
  };
  const massShare = 1 - lostFat / 100;
  return { grams: edibleGrams * massShare, per100g: scaleNutrients(remainder, 1 / massShare, 2) };
}

/** The energy that `ingredient` adds to the whole recipe. */
export function computeIngredientKcal(ingredient: RecipeIngredient): number {
  const { grams, per100g } = getEatenPortion(ingredient);
  return ((per100g?.kcal ?? 0) * grams) / 100;
}

/** Lists the ingredients that have a food and a mass above 0, with the grams eaten of the whole recipe. */
export function listWeighedIngredients(content: Pick<RecipeContent, 'ingredients'>): Ingredient[] {
  return content.ingredients.flatMap((ingredient) => {
    const { food } = ingredient;
    const { grams, per100g } = getEatenPortion(ingredient);
    return food && grams && per100g ? { foodId: food.id, name: food.name, grams, per100g } : [];
  });
}

/** Returns `nutrients` without sodium when a salty ingredient of `content` has no mass. */
export function omitUnmeasuredSodium(
  nutrients: Nutrients,
  content: Pick<RecipeContent, 'ingredients'>,
): Nutrients {
  const hasUnmeasuredSalt = content.ingredients.some(
    ({ food, grams }) =>
      !grams &&
      (food?.id === 'salt' || (food?.per100g.sodium ?? 0) >= SEASONING_SODIUM_MG_PER_100G),
  );
  return hasUnmeasuredSalt
    ? buildNutrients((key) => (key === 'sodium' ? null : nutrients[key]))
    : nutrients;
}

/** Sums the ingredients, whatever the source of the recipe states. */
export function computeIngredientNutrition(content: NutritionSource): RecipeNutrition {
  const contributions = listWeighedIngredients(content).map(({ per100g, grams }) =>
    scaleNutrients(per100g, grams / 100 / content.servings, 4),
  );
  return {
    perServing: omitUnmeasuredSodium(sumNutrients(contributions), content),
    unmatchedCount: content.ingredients.filter((item) => !isIngredientMatched(item)).length,
  };
}

/** Converts the published figures to the recipe's servings. A missing macro follows `computed`. */
export function getPublishedNutrients(
  { publishedNutrition: published, servings }: NutritionSource,
  computed: Nutrients,
): Nutrients | null {
  if (!published) return null;
  const estimate =
    computed.kcal > 0 ? scaleNutrients(computed, published.kcal / computed.kcal) : null;
  return scaleNutrients(
    {
      ...buildMainNutrients(() => null),
      kcal: published.kcal,
      protein: published.protein ?? estimate?.protein ?? null,
      fat: published.fat ?? estimate?.fat ?? null,
      carbs: published.carbs ?? estimate?.carbs ?? null,
    },
    (published.servings ?? servings) / servings,
  );
}

/** The figures that the diary and the plan use: the published ones if the user selected them. */
export function computeRecipeNutrition(content: NutritionSource): RecipeNutrition {
  const computed = computeIngredientNutrition(content);
  const published =
    content.publishedNutrition?.isSelected && getPublishedNutrients(content, computed.perServing);
  return published ? { perServing: published, unmatchedCount: 0 } : computed;
}

/** Mass of the whole dish: `cookedGrams` if it was weighed, else the sum of the eaten masses. */
export function getDishGrams(content: Pick<RecipeContent, 'ingredients' | 'cookedGrams'>): number {
  return (
    content.cookedGrams ??
    roundTo(
      sumBy(content.ingredients, (item) => getEatenPortion(item).grams),
      1,
    )
  );
}
