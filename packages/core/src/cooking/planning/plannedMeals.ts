import { MEALS, type Meal } from '../../diary/entries/meals';
import { scaleNutrients, sumNutrients, type Nutrients } from '../../food/nutrition/nutrients';
import { listDates, type LocalDate } from '../../platform/common/dates';
import type { Recipe } from '../recipes/recipe';
import { computeRecipeNutrition } from '../recipes/recipeNutrition';
import type { PlanInputs } from './planContext';
import { suggestPortions } from './portions';
import {
  findLeftoverPair,
  getSlot,
  getSlotRecipeId,
  WEEK_DAY_COUNT,
  type PlanSlot,
  type SlotKey,
} from './slots';

export interface PlannedMeal extends SlotKey {
  recipe: Recipe;
  /** For the whole household. */
  servings: number;
  /** Servings to cook: 0 for a lunch of leftovers, and both meals' for the dinner before it. */
  cookedServings: number;
  /** The signed-in user's suggested number of servings. */
  portion: number;
  /** Of `portion`. */
  nutrients: Nutrients;
}

export interface PlannedDay {
  date: LocalDate;
  meals: PlannedMeal[];
  /** Of the user's suggested portions. */
  totals: Nutrients;
}

export function findSlotRecipe(
  slots: readonly PlanSlot[],
  key: SlotKey,
  { recipesById }: PlanInputs,
): Recipe | undefined {
  return recipesById.get(getSlotRecipeId(getSlot(slots, key)) ?? '');
}

/** Lists the meals of `date` that have a recipe. `slots` should include the adjacent dates. */
export function listPlannedMeals(
  slots: readonly PlanSlot[],
  date: LocalDate,
  { recipesById, settings, targets }: PlanInputs,
): PlannedMeal[] {
  const meals = MEALS.flatMap((meal) => {
    const slot = getSlot(slots, { date, meal });
    const recipe = recipesById.get(getSlotRecipeId(slot) ?? '');
    if (!recipe) return [];
    const { perServing } = computeRecipeNutrition(recipe);
    return { meal, slot, recipe, perServing, servingKcal: perServing.kcal };
  });
  const portions = suggestPortions(meals, targets.kcal);
  return meals.map(({ meal, slot, recipe, perServing }, index) => {
    const servings = slot.servings ?? settings.people;
    const pairedSlot = findLeftoverPair(slots, slot);
    const pairedServings = pairedSlot ? (pairedSlot.servings ?? settings.people) : 0;
    const cookedServings = pairedSlot && meal === 'lunch' ? 0 : servings + pairedServings;
    const portion = portions[index] ?? 1;
    const nutrients = scaleNutrients(perServing, portion);
    return { date, meal, recipe, servings, cookedServings, portion, nutrients };
  });
}

export function listPlannedDays(
  slots: readonly PlanSlot[],
  weekStart: LocalDate,
  inputs: PlanInputs,
): PlannedDay[] {
  return listDates(weekStart, WEEK_DAY_COUNT).map((date) => {
    const meals = listPlannedMeals(slots, date, inputs);
    return { date, meals, totals: sumNutrients(meals.map(({ nutrients }) => nutrients)) };
  });
}

/** Lists the meals that the household plans, and any other that has a recipe in `slots`. */
export function listShownMeals(
  slots: readonly PlanSlot[],
  { meals }: PlanInputs['settings'],
): Meal[] {
  return MEALS.filter(
    (meal) =>
      meals.includes(meal) || slots.some((slot) => slot.meal === meal && getSlotRecipeId(slot)),
  );
}
