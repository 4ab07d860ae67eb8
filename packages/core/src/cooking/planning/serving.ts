import type { DiarySection, EntryDraft } from '../../diary/entries/entry';
import { MEAL_SHARES } from '../../diary/entries/meals';
import { createGramAmount } from '../../food/foods/amount';
import { createPortionContent, isValidEntryAmount } from '../../food/foods/entryContent';
import { addDays } from '../../platform/common/dates';
import type { LocalizedText } from '../../platform/common/language';
import { roundTo, sumBy } from '../../platform/common/numbers';
import { countUnnamedEaters, REFERENCE_KCAL } from '../household/eaters';
import { REDACTED_NAME, type PantryItemValues } from '../pantry/pantryItems';
import { createServingsDraft, getRecipeFoodId } from '../recipes/recipeEntry';
import { findViolation, listCourseRecipes, type Course, type PlanContext } from './planContext';
import { getServingKcal, type PlannedMeal } from './plannedMeals';
import { listDayPlates, sumPortions } from './portions';
import { MAX_POT_AGE_DAYS } from './pots';
import { copyRecipe, type PlannedRecipe, type RecipeCopy } from './recipeCopy';
import { hasTrait } from './recipeTraits';
import { getServedMealKey, type Plate, type ServedMeal } from './servedMeal';
import type { SlotKey, Violation } from './slots';

/** A smaller rest is not kept. */
const MIN_LEFTOVER_SERVINGS = 0.2;

/** A cooked pot and its division into plates. */
export interface ServedPot extends SlotKey, Course {
  cookedServings: number;
  /** Mass of one serving of the recipe, then of the side; 0 if unknown. */
  servingGrams: number[];
  plates: Plate[];
}

/** Returns the ingredient of `course` that the household or the eater `eaterId` avoids. */
export function findPlateViolation(
  course: Course,
  eaterId: string | null,
  context: PlanContext,
): Violation | null {
  const matcher = context.getAvoidMatcher(context.eaters.filter(({ id }) => id === eaterId));
  return (
    findViolation(course.recipe, true, matcher) ??
    (course.side && findViolation(course.side, true, matcher))
  );
}

/**
 * Lists the plates of a pot: the planned ones, or else each eater's share of the meal. They shrink
 * in proportion to fit the pot, and a named eater gets none of a dish that they avoid.
 */
export function suggestPlates(
  pot: Omit<ServedPot, 'plates' | 'servingGrams'>,
  plannedPlates: readonly Plate[] | undefined,
  context: PlanContext,
): Plate[] {
  // One serving is a usual appetite's portion of a side, and of what an unnamed eater shares.
  const servingKcal =
    hasTrait(pot.recipe, 'side') || countUnnamedEaters(context) > 0
      ? MEAL_SHARES[pot.meal] * REFERENCE_KCAL
      : getServingKcal(pot);
  const [mealPlates = []] = listDayPlates([{ meal: pot.meal, servingKcal }], pot.date, context);
  const plates = (plannedPlates ?? mealPlates).map(({ eaterId, portion }) => ({
    eaterId,
    portion: eaterId && findPlateViolation(pot, eaterId, context) ? 0 : portion,
  }));
  const scale = Math.min(1, pot.cookedServings / sumPortions(plates));
  return plates.map((plate) => ({
    ...plate,
    portion: Math.floor(roundTo(plate.portion * scale * 100, 6)) / 100,
  }));
}

export function createServedMeal({
  date,
  meal,
  recipe,
  side,
  servingGrams,
  plates,
}: ServedPot): ServedMeal {
  const copyWeighedRecipe = (source: PlannedRecipe, grams = 0): RecipeCopy =>
    copyRecipe({
      ...source,
      cookedGrams: grams * source.servings >= 1 ? roundTo(grams * source.servings, 3) : null,
    });
  return {
    date,
    meal,
    recipe: copyWeighedRecipe(recipe, servingGrams[0]),
    side: side && copyWeighedRecipe(side, servingGrams[1]),
    plates,
  };
}

/** Keeps only the fact that a recipe was served, for one that later members must not read. */
export function redactServedMeal(meal: ServedMeal): ServedMeal {
  const recipe = {
    ...meal.recipe,
    name: REDACTED_NAME,
    ingredients: [],
    illustration: null,
    publishedNutrition: null,
  };
  return { ...meal, recipe, plates: [] };
}

/** Returns what the plates leave of `pot`, or null. */
export function createLeftover(
  pot: ServedPot,
  name: LocalizedText = pot.recipe.name,
): PantryItemValues | null {
  const servings = roundTo(pot.cookedServings - sumPortions(pot.plates), 2);
  if (servings < MIN_LEFTOVER_SERVINGS) return null;
  return {
    product: { foodId: null, name },
    grams: Math.round(sumBy(pot.servingGrams, (grams) => grams * servings)) || null,
    addedDate: pot.date,
    useByDate: addDays(pot.date, MAX_POT_AGE_DAYS),
    originKey: getServedMealKey(pot),
    leftover: { recipeId: pot.recipe.id, sideRecipeId: pot.side?.id ?? null, servings },
  };
}

/** The `foodId` of the diary entries of `recipe`. */
export function getLoggedFoodId({ id, isFood, ingredients }: PlannedRecipe): string {
  return (isFood ? ingredients[0]?.food?.id : undefined) ?? getRecipeFoodId(id);
}

/** One diary entry for the user's portion of the recipe, and one for the side. */
export function createMealEntries(plannedMeal: PlannedMeal): (EntryDraft & DiarySection)[] {
  const { date, meal, portion, servingGrams } = plannedMeal;
  return listCourseRecipes(plannedMeal).map((recipe, index) => {
    const grams = servingGrams[index] ?? 0;
    const draft = createServingsDraft({ ...recipe, cookedGrams: grams * recipe.servings }, portion);
    const food = recipe.isFood ? recipe.ingredients[0]?.food : null;
    const amount = createGramAmount(roundTo(grams * portion, 1));
    const content =
      food && isValidEntryAmount(amount)
        ? createPortionContent({ amount, per100g: food.per100g, ingredients: [] })
        : draft.content;
    return { ...draft, content, foodId: getLoggedFoodId(recipe), date, meal };
  });
}
