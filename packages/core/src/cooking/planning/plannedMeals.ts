import { MEALS, type Meal } from '../../diary/entries/meals';
import { getWeekdayIndex } from '../../diary/targets/weekdayPlan';
import { scaleNutrients, sumNutrients, type Nutrients } from '../../food/nutrition/nutrients';
import { listDates, type LocalDate } from '../../platform/common/dates';
import { sumBy } from '../../platform/common/numbers';
import { listScheduledMeals } from '../household/settings';
import type { Recipe } from '../recipes/recipe';
import { computeRecipeNutrition, getDishGrams } from '../recipes/recipeNutrition';
import { findCourse, listCourseRecipes, type Course, type PlanInputs } from './planContext';
import { findOwnPlate, listDayPlates, suggestPortions, sumPortions } from './portions';
import { getPotAge, listPots, MAX_POT_AGE_DAYS } from './pots';
import { convertCopyToRecipe } from './recipeCopy';
import { getServedMealKey, type Plate, type ServedMeal } from './servedMeal';
import {
  compareSlots,
  getSlot,
  isSlotUsed,
  WEEK_DAY_COUNT,
  type PlanSlot,
  type SlotKey,
} from './slots';

export interface PlannedMeal extends SlotKey, Course {
  plates: Plate[];
  /** Eaten at this meal: the sum of `plates`, unless a member edited it. */
  servings: number;
  /** The whole pot where it is cooked, and 0 where it is reheated. */
  cookedServings: number;
  /** Mass of one serving of the recipe, then of the side: weighed if the pot was, else estimated. */
  servingGrams: number[];
  /** The signed-in user's number of servings; 0 if they eat elsewhere. */
  portion: number;
  /** The part of `portion` that the activity allowance adds. */
  extraPortion?: number;
  /** Of `portion`. */
  nutrients: Nutrients;
  /** True once the pot was divided into plates. */
  isServed: boolean;
  /** False for a copy whose recipe is not shared. */
  hasRecipePage: boolean;
}

export interface PlannedDay {
  date: LocalDate;
  meals: PlannedMeal[];
  /** Of the user's suggested portions. */
  totals: Nutrients;
}

interface PlatedSlot extends Pick<PlannedMeal, 'meal' | 'plates' | 'servings'> {
  slot: PlanSlot;
  course: Course;
  servingKcal: number;
}

const servingNutrientsByRecipe = new WeakMap<Recipe, Nutrients>();

function getServingNutrients(recipe: Recipe): Nutrients {
  const nutrients =
    servingNutrientsByRecipe.get(recipe) ?? computeRecipeNutrition(recipe).perServing;
  servingNutrientsByRecipe.set(recipe, nutrients);
  return nutrients;
}

export function getServingKcal({ recipe, side }: Course): number {
  return getServingNutrients(recipe).kcal + (side ? getServingNutrients(side).kcal : 0);
}

export function computeCourseNutrients({ recipe, side }: Course, portion: number): Nutrients {
  const nutrients = scaleNutrients(getServingNutrients(recipe), portion);
  return side
    ? sumNutrients([nutrients, scaleNutrients(getServingNutrients(side), portion)])
    : nutrients;
}

export function listServingGrams(course: Course): number[] {
  return listCourseRecipes(course).map((recipe) => getDishGrams(recipe) / recipe.servings);
}

export function convertServedMeal(servedMeal: ServedMeal, inputs: PlanInputs): PlannedMeal {
  const { date, meal, recipe, side, plates } = servedMeal;
  const course = {
    recipe: convertCopyToRecipe(recipe, inputs.language),
    side: side && convertCopyToRecipe(side, inputs.language),
  };
  const portion = findOwnPlate(plates, inputs)?.portion ?? 0;
  return {
    date,
    meal,
    ...course,
    plates,
    servings: sumPortions(plates),
    cookedServings: sumPortions(plates),
    servingGrams: listServingGrams(course),
    portion,
    nutrients: computeCourseNutrients(course, portion),
    isServed: true,
    hasRecipePage: inputs.recipesById.has(recipe.id),
  };
}

/** A served meal takes its actual plates, and a reheated one the weight of its pot. */
function applyServedMeal(meal: PlannedMeal, inputs: PlanInputs): PlannedMeal {
  const servedMeal = inputs.servedMeals
    .filter((served) => served.recipe.id === meal.recipe.id && compareSlots(served, meal) <= 0)
    .sort(compareSlots)
    .at(-1);
  if (!servedMeal || servedMeal.side?.id !== meal.side?.id) return meal;
  const { plates, servingGrams, portion } = convertServedMeal(servedMeal, inputs);
  if (compareSlots(servedMeal, meal) === 0) {
    const nutrients = computeCourseNutrients(meal, portion);
    return { ...meal, plates, servingGrams, portion, nutrients, isServed: true };
  }
  const isSamePot =
    meal.cookedServings === 0 && getPotAge(servedMeal.date, meal.date) <= MAX_POT_AGE_DAYS;
  return isSamePot ? { ...meal, servingGrams } : meal;
}

function listPlatedSlots(
  slots: readonly PlanSlot[],
  date: LocalDate,
  inputs: PlanInputs,
): PlatedSlot[] {
  const meals = MEALS.flatMap((meal) => {
    const slot = getSlot(slots, { date, meal });
    const course = findCourse(slot, inputs);
    return course ? { meal, slot, course, servingKcal: getServingKcal(course) } : [];
  });
  const dayPlates = listDayPlates(meals, date, inputs);
  return meals.map((meal, index) => {
    const plates = dayPlates[index] ?? [];
    return { ...meal, plates, servings: meal.slot.servings ?? sumPortions(plates) };
  });
}

/** Returns a function that lists a date's meals, and computes the plates of each date once. */
export function createMealReader(
  slots: readonly PlanSlot[],
  inputs: PlanInputs,
): (date: LocalDate) => PlannedMeal[] {
  const allSlots = [...slots, ...inputs.adjacentSlots];
  const potsByCookSlot = new Map(listPots(slots, inputs).map((pot) => [pot[0], pot]));
  const platedSlotsByDate = new Map<LocalDate, PlatedSlot[]>();
  const { kcal, dayKcal } = inputs.targets;
  const hasOwnEater = inputs.eaters.some(({ isSelf }) => isSelf);

  function getPlatedSlots(date: LocalDate): PlatedSlot[] {
    const platedSlots = platedSlotsByDate.get(date) ?? listPlatedSlots(allSlots, date, inputs);
    platedSlotsByDate.set(date, platedSlots);
    return platedSlots;
  }

  function getServings({ date, meal }: SlotKey): number {
    return getPlatedSlots(date).find((plated) => plated.meal === meal)?.servings ?? 0;
  }

  return (date) => {
    const platedSlots = getPlatedSlots(date);
    const portions = hasOwnEater
      ? platedSlots.map(({ plates }) => findOwnPlate(plates, inputs)?.portion)
      : suggestPortions(platedSlots, dayKcal?.[getWeekdayIndex(date)] ?? kcal);
    return platedSlots.map(({ meal, slot, course, plates, servings }, index) => {
      const portion = portions[index] ?? 0;
      const plannedMeal = {
        date,
        meal,
        ...course,
        plates,
        servings,
        servingGrams: listServingGrams(course),
        cookedServings: sumBy(potsByCookSlot.get(slot) ?? [], getServings),
        portion,
        nutrients: computeCourseNutrients(course, portion),
        isServed: false,
        hasRecipePage: inputs.recipesById.has(course.recipe.id),
      };
      return applyServedMeal(plannedMeal, inputs);
    });
  };
}

/** Lists the meals of `date` that have a recipe. `slots` are those of its week. */
export function listPlannedMeals(
  slots: readonly PlanSlot[],
  date: LocalDate,
  inputs: PlanInputs,
): PlannedMeal[] {
  return createMealReader(slots, inputs)(date);
}

export function findPlannedMeal(
  slots: readonly PlanSlot[],
  key: SlotKey,
  inputs: PlanInputs,
): PlannedMeal | undefined {
  return listPlannedMeals(slots, key.date, inputs).find(({ meal }) => meal === key.meal);
}

/** Lists the user's plates on `date`: of its `plannedMeals`, and of pots served outside the plan. */
export function listOwnMeals(
  plannedMeals: readonly PlannedMeal[],
  date: LocalDate,
  inputs: PlanInputs,
): PlannedMeal[] {
  const plannedKeys = plannedMeals.map(getServedMealKey);
  const unplannedMeals = inputs.servedMeals
    .filter((served) => served.date === date && !plannedKeys.includes(getServedMealKey(served)))
    .map((served) => convertServedMeal(served, inputs));
  return [...plannedMeals, ...unplannedMeals]
    .filter(({ portion }) => portion > 0)
    .sort(compareSlots);
}

/** Adds the energy of the meals as it is displayed, in whole kcal. */
export function sumMealNutrients(meals: readonly PlannedMeal[]): Nutrients {
  return sumNutrients(
    meals.map(({ nutrients }) => ({ ...nutrients, kcal: Math.round(nutrients.kcal) })),
  );
}

export function listPlannedDays(
  slots: readonly PlanSlot[],
  weekStart: LocalDate,
  inputs: PlanInputs,
): PlannedDay[] {
  const listMeals = createMealReader(slots, inputs);
  return listDates(weekStart, WEEK_DAY_COUNT).map((date) => {
    const meals = listMeals(date);
    return { date, meals, totals: sumMealNutrients(meals) };
  });
}

/** Lists the meals that the household plans on `date`, and any other that is used in `slots`. */
export function listShownMeals(
  slots: readonly PlanSlot[],
  date: LocalDate,
  settings: PlanInputs['settings'],
): Meal[] {
  return MEALS.filter(
    (meal) =>
      listScheduledMeals(settings, date).includes(meal) ||
      isSlotUsed(getSlot(slots, { date, meal })),
  );
}
