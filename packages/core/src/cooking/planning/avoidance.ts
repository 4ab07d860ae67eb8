import type { Catalog } from '../../food/catalog/catalogTypes';
import type { LocalizedText } from '../../platform/common/language';
import type { AvoidMatcher } from '../household/avoidMatcher';
import { findViolation, getCombinedMatcher, type PlanInputs } from './planContext';
import type { PlannedRecipe } from './recipeCopy';

export interface RecipeAvoidance {
  ingredientName: LocalizedText;
  /** Empty when the whole household avoids the recipe. */
  eaterNames: string[];
}

/** For a plain food that is a dish, such as pelmeni, this is the avoided part of it. */
function findAvoidedName(
  recipe: PlannedRecipe,
  matcher: AvoidMatcher,
  catalog: Catalog,
): LocalizedText | null {
  const name = findViolation(recipe, true, matcher)?.ingredientName ?? null;
  if (!name || !recipe.isFood) return name;
  const part = catalog
    .getFood(recipe.ingredients[0]?.food?.id ?? '')
    ?.ingredients.find(
      (ingredient) =>
        ingredient.foodId &&
        matcher.isFoodAvoided({ id: ingredient.foodId, name: ingredient.name }),
    );
  return part?.name ?? name;
}

/** Tells whether the household or which of `eaters` avoids `recipe`, and for which ingredient. */
export function findRecipeAvoidance(
  recipe: PlannedRecipe,
  { terms, eaters }: Pick<PlanInputs, 'terms' | 'eaters'>,
  catalog: Catalog,
): RecipeAvoidance | null {
  const matches = [{ name: null, terms }, ...eaters]
    .filter((owner) => owner.terms.avoid.length > 0)
    .flatMap((owner) => {
      const ingredientName = findAvoidedName(recipe, getCombinedMatcher([owner], catalog), catalog);
      return ingredientName ? { name: owner.name, ingredientName } : [];
    });
  const [first] = matches;
  if (!first) return null;
  const eaterNames = first.name === null ? [] : matches.flatMap(({ name }) => name ?? []);
  return { ingredientName: first.ingredientName, eaterNames };
}
