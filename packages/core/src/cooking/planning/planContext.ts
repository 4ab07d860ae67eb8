import type { Targets } from '../../diary/targets/targets';
import type { Catalog } from '../../food/catalog/catalogTypes';
import { createUntranslatedText, MAX_NAME_LENGTH } from '../../platform/common/language';
import { truncateText } from '../../platform/common/text';
import { createAvoidMatcher, type AvoidMatcher } from '../household/avoidMatcher';
import type { FoodTerm, PreferenceKind } from '../household/foodTerms';
import type { HouseholdSettings } from '../household/settings';
import type { Recipe } from '../recipes/recipe';
import type { Violation } from './slots';

export interface PlanInputs {
  /** The bundled and family recipes. */
  recipesById: ReadonlyMap<string, Recipe>;
  settings: HouseholdSettings;
  terms: Record<PreferenceKind, FoodTerm[]>;
  targets: Pick<Targets, 'kcal' | 'proteinG'>;
}

export interface PlanContext extends PlanInputs {
  catalog: Catalog;
  avoidMatcher: AvoidMatcher;
}

/** Slots never refer to personal recipes, because other members cannot read them. */
export function indexSharedRecipes(recipes: readonly Recipe[]): Map<string, Recipe> {
  const sharedRecipes = recipes.filter(({ collection }) => collection !== 'personal');
  return new Map(sharedRecipes.map((recipe) => [recipe.id, recipe]));
}

export function createPlanContext(inputs: PlanInputs, catalog: Catalog): PlanContext {
  return { ...inputs, catalog, avoidMatcher: createAvoidMatcher(inputs.terms.avoid, catalog) };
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
