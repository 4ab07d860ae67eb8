import type { Targets } from '../../diary/targets/targets';
import type { Catalog } from '../../food/catalog/catalogTypes';
import type { LocalDate } from '../../platform/common/dates';
import {
  createUntranslatedText,
  MAX_NAME_LENGTH,
  type Language,
} from '../../platform/common/language';
import { truncateText } from '../../platform/common/text';
import { createAvoidMatcher, type AvoidMatcher } from '../household/avoidMatcher';
import { listMealEaters, type Eater, type WeekEnergyTarget } from '../household/eaters';
import type { FoodTerm, PreferenceKind } from '../household/foodTerms';
import type { HouseholdSettings } from '../household/settings';
import type { PantryItem } from '../pantry/pantryItems';
import type { Recipe } from '../recipes/recipe';
import { memoizeByTerms } from './memoizeByTerms';
import { convertCopyToRecipe, type PlannedRecipe } from './recipeCopy';
import type { ServedMeal } from './servedMeal';
import {
  getActiveReplacement,
  getSlotRecipeId,
  getSlotSideId,
  type PlanSlot,
  type SlotKey,
  type Violation,
} from './slots';

export interface PlanInputs {
  /** The bundled and family recipes. */
  recipesById: ReadonlyMap<string, Recipe>;
  settings: HouseholdSettings;
  terms: Record<PreferenceKind, FoodTerm[]>;
  eaters: readonly Eater[];
  pantry: readonly PantryItem[];
  /** The slots of the weeks before and after, because a pot may span two weeks. */
  adjacentSlots: readonly PlanSlot[];
  servedMeals: readonly ServedMeal[];
  today: LocalDate;
  language: Language;
  targets: WeekEnergyTarget & Pick<Targets, 'proteinG'>;
}

export interface PlanContext extends PlanInputs {
  catalog: Catalog;
  /** Matches what the household or any of `eaters` avoids. */
  getAvoidMatcher: (eaters: readonly Eater[]) => AvoidMatcher;
}

export interface Course {
  recipe: PlannedRecipe;
  side: Recipe | null;
}

const getListMatcher = memoizeByTerms(createAvoidMatcher);

/** Slots never refer to personal recipes, because other members cannot read them. */
export function indexSharedRecipes(recipes: readonly Recipe[]): Map<string, Recipe> {
  const sharedRecipes = recipes.filter(({ collection }) => collection !== 'personal');
  return new Map(sharedRecipes.map((recipe) => [recipe.id, recipe]));
}

/** Matches what any of `owners`, a household or eaters, avoids. */
export function getCombinedMatcher(
  owners: readonly { terms: { avoid: readonly FoodTerm[] } }[],
  catalog: Catalog,
): AvoidMatcher {
  return getListMatcher(
    owners.flatMap(({ terms }) => terms.avoid),
    catalog,
  );
}

export function createPlanContext(inputs: PlanInputs, catalog: Catalog): PlanContext {
  return {
    ...inputs,
    catalog,
    getAvoidMatcher: (eaters) => getCombinedMatcher([inputs, ...eaters], catalog),
  };
}

export function getSlotMatcher({ date, meal }: SlotKey, context: PlanContext): AvoidMatcher {
  return context.getAvoidMatcher(listMealEaters(context, date, meal));
}

/** Returns what is eaten in `slot`, or null if it has no recipe that this device can read. */
export function findCourse(slot: PlanSlot, { recipesById, language }: PlanInputs): Course | null {
  const recipe =
    slot.dish.kind === 'copy' && !getActiveReplacement(slot)
      ? convertCopyToRecipe(slot.dish.copy, language)
      : recipesById.get(getSlotRecipeId(slot) ?? '');
  return recipe ? { recipe, side: recipesById.get(getSlotSideId(slot) ?? '') ?? null } : null;
}

export function findSlotTitle(slot: PlanSlot, inputs: PlanInputs): string | undefined {
  return slot.dish.kind === 'note' ? slot.dish.text : findCourse(slot, inputs)?.recipe.title;
}

export function listCourseRecipes({ recipe, side }: Course): PlannedRecipe[] {
  return side ? [recipe, side] : [recipe];
}

/** Returns why the eaters of `slot` may not be served its main dish or side. */
export function findSlotViolation(slot: PlanSlot, context: PlanContext): Violation | null {
  if (getSlotRecipeId(slot) === null) return null;
  const { dish } = slot;
  const isManual = !getActiveReplacement(slot) && (dish.kind !== 'recipe' || dish.isManual);
  const matcher = getSlotMatcher(slot, context);
  const sideId = getSlotSideId(slot);
  return (
    findViolation(findCourse(slot, context)?.recipe, isManual, matcher) ??
    (sideId ? findViolation(context.recipesById.get(sideId), isManual, matcher) : null)
  );
}

/** Returns why `recipe` may not be planned. A manual choice may have unidentified ingredients. */
export function findViolation(
  recipe: Recipe | undefined,
  isManual: boolean,
  avoidMatcher: AvoidMatcher,
): Violation | null {
  if (!recipe) return { kind: 'removed', recipeName: null, ingredientName: null };
  const avoided = avoidMatcher.findAvoidedIngredient(recipe);
  const ingredient = avoided ?? (isManual ? null : avoidMatcher.findUnidentifiedIngredient(recipe));
  if (!ingredient) return null;
  const { food, line } = ingredient;
  const lineName = createUntranslatedText(truncateText(line, MAX_NAME_LENGTH));
  return {
    kind: avoided ? 'avoided' : 'unidentified',
    recipeName: recipe.name,
    ingredientName: food && avoidMatcher.isFoodAvoided(food) ? food.name : lineName,
  };
}
