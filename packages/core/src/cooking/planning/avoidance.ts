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

/** Names the innermost avoided ingredient of the catalog dish `foodId`, as egg is in fried pelmeni. */
function findAvoidedPart(
  foodId: string,
  matcher: AvoidMatcher,
  catalog: Catalog,
): LocalizedText | undefined {
  const food = catalog.getFood(catalog.getFood(foodId)?.product?.genericFoodId ?? foodId);
  for (const { foodId: id, name } of food?.ingredients ?? []) {
    if (id && matcher.isFoodAvoided({ id, name }))
      return findAvoidedPart(id, matcher, catalog) ?? name;
  }
  return undefined;
}

function findAvoidedName(
  recipe: PlannedRecipe,
  matcher: AvoidMatcher,
  catalog: Catalog,
): LocalizedText | null {
  const name = findViolation(recipe, true, matcher)?.ingredientName ?? null;
  const food = name && recipe.isFood ? recipe.ingredients[0]?.food : null;
  return (food && findAvoidedPart(food.id, matcher, catalog)) ?? name;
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
