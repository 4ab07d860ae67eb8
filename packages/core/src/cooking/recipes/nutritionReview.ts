import { sumBy } from '../../platform/common/numbers';
import { hasUnstatedFatContent } from './lineUncertainty';
import type { RecipeIngredient } from './recipe';
import {
  computeIngredientKcal,
  computeIngredientNutrition,
  getDishGrams,
  getPublishedNutrients,
  isIngredientMatched,
  type NutritionSource,
} from './recipeNutrition';

const MAX_PUBLISHED_DEVIATION = 0.25;
const MAX_UNCERTAIN_ENERGY_SHARE = 0.25;
const MAX_VARIABLE_FAT_ENERGY_SHARE = 0.5;
const MAX_SERVING = { kcal: 1000, grams: 1200 };
const MAX_DOUBTFUL_LINE_COUNT = 3;
const MIN_DOUBTFUL_ENERGY_SHARE = 0.03;
/** A guessed line is ranked like a certain one with this multiple of its energy. */
const UNCERTAINTY_WEIGHT = 4;
/** The share of the recipe's energy that an uncounted line is assumed to have, for ranking. */
const UNMATCHED_ENERGY_SHARE = 0.1;

export interface NutritionReview {
  computedKcal: number;
  /** The source's kcal per serving, if they are selected or differ from `computedKcal` by over 25%. */
  publishedKcal: number | null;
  /** Why the figures in use are in doubt; null if they are not. */
  doubt: 'implausible' | 'partial' | 'disputed' | 'uncertain' | 'fatContent' | null;
  /** The ingredients most likely to cause an error, the likeliest first. */
  doubtfulIndexes: number[];
}

function isGuessed({ isUncertain, eaten }: RecipeIngredient): boolean {
  return isUncertain ?? (eaten !== undefined && eaten.reason !== 'manual');
}

function listDoubtfulIndexes(ingredients: readonly RecipeIngredient[]): number[] {
  const totalKcal = sumBy(ingredients, computeIngredientKcal);
  const unmatchedKcal = UNMATCHED_ENERGY_SHARE * totalKcal || 1;
  return ingredients
    .map((ingredient, index) => ({
      index,
      score: isIngredientMatched(ingredient)
        ? computeIngredientKcal(ingredient) * (isGuessed(ingredient) ? UNCERTAINTY_WEIGHT : 1)
        : unmatchedKcal * UNCERTAINTY_WEIGHT,
    }))
    .filter(({ score }) => score > MIN_DOUBTFUL_ENERGY_SHARE * totalKcal)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_DOUBTFUL_LINE_COUNT)
    .map(({ index }) => index);
}

/** Checks the computed nutrition of `content` for plausibility and against the published figures. */
export function reviewRecipeNutrition(content: NutritionSource): NutritionReview {
  const { ingredients, servings } = content;
  const { perServing, unmatchedCount } = computeIngredientNutrition(content);
  const computedKcal = perServing.kcal;
  const publishedKcal = getPublishedNutrients(content, perServing)?.kcal ?? null;
  const isSelected = content.publishedNutrition?.isSelected;
  const isDisputed =
    publishedKcal !== null &&
    Math.abs(computedKcal - publishedKcal) > MAX_PUBLISHED_DEVIATION * publishedKcal;

  function findDoubt(): NutritionReview['doubt'] {
    if (isSelected) return (publishedKcal ?? 0) > 2 * MAX_SERVING.kcal ? 'implausible' : null;
    if (publishedKcal !== null && !isDisputed) return unmatchedCount > 0 ? 'partial' : null;
    const servingGrams = getDishGrams({ ingredients, cookedGrams: null }) / servings;
    // A single serving is often a whole saved meal.
    const limitFactor = servings === 1 ? 1.5 : 1;
    if (
      computedKcal > MAX_SERVING.kcal * limitFactor ||
      servingGrams > MAX_SERVING.grams * limitFactor
    )
      return 'implausible';
    if (unmatchedCount > 0) return 'partial';
    if (isDisputed) return isSelected === null ? 'disputed' : null;
    const guessedKcal = sumBy(ingredients.filter(isGuessed), computeIngredientKcal) / servings;
    if (guessedKcal > MAX_UNCERTAIN_ENERGY_SHARE * computedKcal) return 'uncertain';
    // A bundled recipe names an exact catalog food for each line.
    if (content.collection === 'bundled') return null;
    const variableKcal = sumBy(ingredients.filter(hasUnstatedFatContent), computeIngredientKcal);
    return variableKcal / servings > MAX_VARIABLE_FAT_ENERGY_SHARE * computedKcal
      ? 'fatContent'
      : null;
  }

  const doubt = findDoubt();
  return {
    computedKcal,
    publishedKcal: isDisputed || isSelected ? publishedKcal : null,
    doubt,
    doubtfulIndexes:
      doubt === 'fatContent'
        ? ingredients
            .flatMap((item, index) => (hasUnstatedFatContent(item) ? index : []))
            .slice(0, MAX_DOUBTFUL_LINE_COUNT)
        : listDoubtfulIndexes(ingredients),
  };
}
