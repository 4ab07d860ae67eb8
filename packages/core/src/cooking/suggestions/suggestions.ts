import { createFoodDraft, type EntryDraft } from '../../diary/entries/entry';
import { MEAL_SHARES, MEALS, type Meal } from '../../diary/entries/meals';
import { GAP_PERCENT } from '../../diary/review/gaps';
import { PLATE_NUTRIENTS, type PlateNutrient } from '../../diary/review/nutrientReview';
import { TARGET_KEY_BY_NUTRIENT, type Targets } from '../../diary/targets/targets';
import type { Nutrients } from '../../food/nutrition/nutrients';
import { sumBy } from '../../platform/common/numbers';
import { createServingsDraft } from '../recipes/recipeEntry';
import type { Candidate, CandidatePortion } from './candidates';

const FOOD_SUGGESTION_COUNT = 3;
const RECIPE_SUGGESTION_COUNT = 2;
export const MIN_BUDGET_KCAL = 50;
/** A portion may exceed its meal's share of the kcal target by this fraction of the target. */
const MEAL_SHARE_TOLERANCE = 0.15;
/** A portion with at most this much sugar is allowed even when the maximum is reached. */
const NEGLIGIBLE_SUGAR_GRAMS = 5;
/** A portion must cover at least this fraction of some target. */
const MIN_COVERED_FRACTION = 0.05;
const CLOSED_GAP_SCORE = 0.5;
const USAGE_FACTOR_STEP = 0.15;
const MAX_COUNTED_USAGE = 4;
const MIN_FREQUENT_USAGE_COUNT = 2;
/** Applies once for each higher suggestion with the same main nutrient. */
const REPETITION_FACTOR = 0.5;

export interface SuggestionContext {
  meal: Meal;
  /** The day's totals so far. */
  totals: Nutrients;
  targets: Targets;
  usageCounts?: ReadonlyMap<string, number>;
}

interface PortionRating {
  portion: CandidatePortion;
  /** The lacking nutrients that the portion supplies, most needed first. */
  suppliedNutrients: PlateNutrient[];
  closedGapCount: number;
  score: number;
}

export interface Suggestion extends PortionRating {
  id: string;
  origin: 'planned' | 'usual' | null;
}

/** `currentMeal` while it is empty, else the first empty meal after it, else a snack. */
export function findNextMeal(entries: readonly { meal: Meal }[], currentMeal: Meal): Meal {
  return (
    MEALS.slice(MEALS.indexOf(currentMeal)).find((meal) =>
      entries.every((entry) => entry.meal !== meal),
    ) ?? 'snack'
  );
}

/** The most energy that one suggestion may have. */
export function computeBudgetKcal({ meal, totals, targets }: SuggestionContext): number {
  return Math.min(
    targets.kcal - totals.kcal,
    targets.kcal * (MEAL_SHARES[meal] + MEAL_SHARE_TOLERANCE),
  );
}

/** Scores the fall in squared shortfall, so that the nutrient furthest from its target counts most. */
function ratePortion(portion: CandidatePortion, context: SuggestionContext): PortionRating | null {
  const { totals, targets } = context;
  const { nutrients } = portion;
  const maxSugarGrams = Math.max(NEGLIGIBLE_SUGAR_GRAMS, targets.sugarMaxG - (totals.sugar ?? 0));
  if (nutrients.kcal > computeBudgetKcal(context) || (nutrients.sugar ?? 0) > maxSugarGrams)
    return null;
  const effects = PLATE_NUTRIENTS.map((nutrient) => {
    const target = targets[TARGET_KEY_BY_NUTRIENT[nutrient]];
    const before = target > 0 ? Math.min(1, (totals[nutrient] ?? 0) / target) : 1;
    const added = (nutrients[nutrient] ?? 0) / Math.max(1, target);
    const after = Math.min(1, before + added);
    const excess = nutrient === 'carbs' || nutrient === 'fat' ? before + added - after : 0;
    return {
      nutrient,
      isSupplied: after - before >= MIN_COVERED_FRACTION,
      isGapClosed: before * 100 < GAP_PERCENT && after * 100 >= GAP_PERCENT,
      gain: (1 - before) ** 2 - (1 - after) ** 2 - excess / 2,
    };
  });
  const suppliedNutrients = effects
    .filter(({ isSupplied }) => isSupplied)
    .sort((first, second) => second.gain - first.gain)
    .map(({ nutrient }) => nutrient);
  const closedGapCount = effects.filter(({ isGapClosed }) => isGapClosed).length;
  const score = sumBy(effects, ({ gain }) => gain) + closedGapCount * CLOSED_GAP_SCORE;
  return suppliedNutrients.length > 0 && score > 0
    ? { portion, suppliedNutrients, closedGapCount, score }
    : null;
}

/** Picks the first portion that closes the most gaps. Null when no portion fits and helps. */
export function rateCandidate(
  { id, isPlanned, portions }: Candidate,
  context: SuggestionContext,
): Suggestion | null {
  const ratings = portions.flatMap((portion) => ratePortion(portion, context) ?? []);
  const maxClosedGapCount = Math.max(...ratings.map(({ closedGapCount }) => closedGapCount));
  const rating = ratings.find(({ closedGapCount }) => closedGapCount === maxClosedGapCount);
  if (!rating) return null;
  if (isPlanned) return { ...rating, id, origin: 'planned' };
  const usageCount = Math.min(MAX_COUNTED_USAGE, context.usageCounts?.get(id) ?? 0);
  const origin = usageCount >= MIN_FREQUENT_USAGE_COUNT ? 'usual' : null;
  return { ...rating, id, origin, score: rating.score * (1 + usageCount * USAGE_FACTOR_STEP) };
}

/** Returns up to `count` suggestions, best first, varied in the nutrient that they mainly supply. */
export function selectSuggestions(
  candidates: readonly Candidate[],
  context: SuggestionContext,
  count: number,
): Suggestion[] {
  const selected: Suggestion[] = [];
  let remaining = candidates.flatMap((candidate) => rateCandidate(candidate, context) ?? []);
  while (selected.length < count) {
    const [best, ...others] = remaining.sort((first, second) => second.score - first.score);
    if (!best) break;
    selected.push(best);
    remaining = others.map((other) =>
      other.suppliedNutrients[0] === best.suppliedNutrients[0]
        ? { ...other, score: other.score * REPETITION_FACTOR }
        : other,
    );
  }
  return selected;
}

/** Lists the planned recipe, then foods, then other recipes. A dish and its recipe may share an id. */
export function composeSuggestions(
  foodCandidates: readonly Candidate[],
  recipeCandidates: readonly Candidate[],
  context: SuggestionContext,
): Suggestion[] {
  const suggestions = selectSuggestions(
    recipeCandidates.filter(({ isPlanned }) => isPlanned),
    context,
    1,
  );
  const otherRecipeCount = RECIPE_SUGGESTION_COUNT - suggestions.length;
  const isUnlisted = (candidate: Candidate): boolean =>
    suggestions.every(({ id }) => id !== candidate.id);
  suggestions.push(
    ...selectSuggestions(foodCandidates.filter(isUnlisted), context, FOOD_SUGGESTION_COUNT),
  );
  suggestions.push(
    ...selectSuggestions(recipeCandidates.filter(isUnlisted), context, otherRecipeCount),
  );
  return suggestions;
}

export function createPortionDraft(portion: CandidatePortion): EntryDraft {
  return portion.kind === 'food'
    ? createFoodDraft(portion.food, portion.amount)
    : createServingsDraft(portion.recipe, portion.servingCount);
}
