import type { Catalog } from '../../food/catalog/catalogTypes';
import type { Food } from '../../food/foods/food';
import { parseIngredientLine } from '../../food/parsing/parseIngredientLine';
import { sumBy } from '../../platform/common/numbers';
import type { LighteningReview } from './modelTasks';
import { ingredientLineSchema, type RecipeContent, type RecipeIngredient } from './recipe';
import { computeSavedKcal, REPLACEMENT_LABELS, type IngredientChange } from './recipeChanges';
import { scaleIngredient } from './scaleIngredient';
import { SUBSTITUTION_RULES } from './substitutionRules';
import { createWeighedIngredient } from './weighedIngredient';

export interface LighteningOptions {
  catalog: Catalog;
  isFoodAvoided: (food: Food) => boolean;
}

const MIN_SAVED_KCAL = 10;
/** A dough needs most of its fat and sugar for its structure. */
const MIN_DOUGH_REDUCTION_FACTOR = 0.75;
const MIN_DOUGH_FLOUR_SHARE = 0.15;
/** The mass that a model may propose, relative to the original ingredient. */
const MODEL_MASS_RATIO_RANGE = { min: 0.25, max: 3 };

function isDough({ ingredients }: RecipeContent): boolean {
  const flourGrams = sumBy(ingredients, ({ food, grams }) =>
    food?.id.endsWith('flour') ? (grams ?? 0) : 0,
  );
  return flourGrams > MIN_DOUGH_FLOUR_SHARE * sumBy(ingredients, ({ grams }) => grams ?? 0);
}

function replaceFood(
  { language }: RecipeContent,
  original: RecipeIngredient,
  food: Food,
  grams: number,
): RecipeIngredient {
  const replacement = createWeighedIngredient(food, grams, language);
  const originalName = original.food?.name[language].toLowerCase();
  return {
    ...replacement,
    ...(original.eaten && { eaten: original.eaten }),
    section: original.section,
    line: `${replacement.line} (${REPLACEMENT_LABELS[language]} ${originalName})`,
  };
}

function isUsefulChange(recipe: RecipeContent, change: IngredientChange): boolean {
  return (
    computeSavedKcal(recipe, change) >= MIN_SAVED_KCAL &&
    ingredientLineSchema.safeParse(change.ingredient.line).success
  );
}

/** Applies `SUBSTITUTION_RULES`: a lighter food that is not avoided, or else a smaller amount. */
export function proposeLighterChanges(
  recipe: RecipeContent,
  { catalog, isFoodAvoided }: LighteningOptions,
): IngredientChange[] {
  const minFactor = isDough(recipe) ? MIN_DOUGH_REDUCTION_FACTOR : 0;
  return recipe.ingredients.flatMap((original, index) => {
    const { food, grams } = original;
    const rule =
      food && SUBSTITUTION_RULES.find(({ foodIds }) => foodIds.split(' ').includes(food.id));
    if (!rule || !grams) return [];
    const isReplaceable = !recipe.steps.some((step) => rule.excludedBy?.test(step));
    const candidates = (rule.replacementIds?.split(' ') ?? [])
      .flatMap((id) => catalog.getFood(id) ?? [])
      .filter((replacement) => isReplaceable && !isFoodAvoided(replacement))
      .map((replacement) => replaceFood(recipe, original, replacement, grams));
    if (rule.reductionFactor)
      candidates.push(
        scaleIngredient(original, Math.max(rule.reductionFactor, minFactor), recipe.language),
      );
    return (
      candidates
        .map((ingredient) => ({ index, ingredient }))
        .find((change) => isUsefulChange(recipe, change)) ?? []
    );
  });
}

/** Merges a model's review into `changes`. Its proposals pass the same checks as the rules. */
export function applyLighteningReview(
  recipe: RecipeContent,
  changes: readonly IngredientChange[],
  review: LighteningReview,
  { catalog, isFoodAvoided }: LighteningOptions,
): IngredientChange[] {
  const proposedChanges = review.proposals.flatMap(({ index, foodName, grams }) => {
    const original = recipe.ingredients[index];
    const { food, confidence } = parseIngredientLine(foodName, { catalog, language: 'en' });
    if (!original?.food || !original.grams || !food || confidence === 'low') return [];
    const ratio = grams / original.grams;
    if (ratio < MODEL_MASS_RATIO_RANGE.min || ratio > MODEL_MASS_RATIO_RANGE.max) return [];
    if (food.id === original.food.id)
      return { index, ingredient: scaleIngredient(original, ratio, recipe.language) };
    return isFoodAvoided(food)
      ? []
      : { index, ingredient: replaceFood(recipe, original, food, grams) };
  });
  const merged = [
    ...changes.filter(({ index }) => !review.rejectedIndexes.includes(index)),
    ...proposedChanges.filter((change) => isUsefulChange(recipe, change)),
  ];
  return [...new Map(merged.map((change) => [change.index, change])).values()].sort(
    (first, second) => first.index - second.index,
  );
}
