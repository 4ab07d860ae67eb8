import type { Catalog, CatalogFood } from '../../food/catalog/catalogTypes';
import type { Food } from '../../food/foods/food';
import type { Allergen } from '../../food/products/allergens';
import type { LocalizedText } from '../../platform/common/language';
import type { Recipe, RecipeIngredient } from '../recipes/recipe';
import { findMentions, listNameStems, listStems } from './foodNameIndex';
import type { FoodTerm } from './foodTerms';
import { createTermMatcher } from './termMatcher';

type CheckedRecipe = Pick<Recipe, 'ingredients'> & Partial<Pick<Recipe, 'collection'>>;

export interface AvoidMatcher {
  /** Catalog foods match by group and identity; products and custom foods by their name. */
  isFoodAvoided(food: Pick<Food, 'id' | 'name'> & Partial<Pick<Food, 'ingredients'>>): boolean;
  isAllergenAvoided(allergen: Allergen): boolean;
  findAvoidedIngredient(recipe: CheckedRecipe): RecipeIngredient | null;
  /** Finds an ingredient with unknown contents; always null while the avoid list is empty. */
  findUnidentifiedIngredient(recipe: CheckedRecipe): RecipeIngredient | null;
}

/** Stems of the words that name a kind of mixture without telling what is in it. */
const MIXTURE_STEMS = ['sauc', 'dressing', 'seasoning', 'соус', 'заправк', 'приправ'];

/** These allergens have no catalog group, so only a typed term avoids them. */
const UNGROUPED_ALLERGEN_NAMES = {
  lupin: 'lupin, люпин',
  sulfites: 'sulfites, sulphites, сульфиты',
};

const mixtureFlagsByFood = new WeakMap<CatalogFood, boolean>();

function isMixtureName(stems: readonly string[]): boolean {
  return stems.length === 1 && MIXTURE_STEMS.includes(stems[0] ?? '');
}

/** True when `line` names `food` only by such a word: "romesco sauce" for the plain tomato sauce. */
function isUnknownMixture(line: string, food: CatalogFood, catalog: Catalog): boolean {
  let hasMixtureName = mixtureFlagsByFood.get(food);
  if (hasMixtureName === undefined)
    mixtureFlagsByFood.set(food, (hasMixtureName = listNameStems(food).some(isMixtureName)));
  if (!hasMixtureName) return false;
  const mentions = findMentions(listStems(line), catalog).filter(
    (mention) => mention.food?.id === food.id,
  );
  return mentions.length > 0 && mentions.every(({ stems }) => isMixtureName(stems));
}

export function createAvoidMatcher(avoidList: readonly FoodTerm[], catalog: Catalog): AvoidMatcher {
  const matcher = createTermMatcher(avoidList, catalog, 'avoid');

  function findClassifiedFood(foodId: string | null | undefined): CatalogFood | undefined {
    const food = foodId ? catalog.getFood(foodId) : undefined;
    return food?.groups ? food : undefined;
  }

  function isNamedFoodAvoided(foodId: string | null, name: LocalizedText): boolean {
    const food = findClassifiedFood(foodId);
    return food
      ? matcher.matchesFoodId(food.id)
      : matcher.matchesText(name.en) || matcher.matchesText(name.ru);
  }

  /** A typed line can name more than its matched food, as in "almonds or peanuts". */
  function isIngredientAvoided({ food, line }: RecipeIngredient, isBundled: boolean): boolean {
    if (food && isNamedFoodAvoided(food.id, food.name)) return true;
    return !isBundled && matcher.matchesText(line, findClassifiedFood(food?.id));
  }

  function isIngredientUnidentified({ food, line }: RecipeIngredient): boolean {
    const classifiedFood = findClassifiedFood(food?.id);
    return !classifiedFood || isUnknownMixture(line, classifiedFood, catalog);
  }

  return {
    isFoodAvoided: ({ id, name, ingredients = [] }) =>
      isNamedFoodAvoided(id, name) ||
      ingredients.some((ingredient) => isNamedFoodAvoided(ingredient.foodId, ingredient.name)),
    isAllergenAvoided: (allergen) =>
      allergen === 'lupin' || allergen === 'sulfites'
        ? matcher.matchesText(UNGROUPED_ALLERGEN_NAMES[allergen])
        : matcher.matchesGroup(allergen),
    findAvoidedIngredient: ({ ingredients, collection }) =>
      ingredients.find((ingredient) => isIngredientAvoided(ingredient, collection === 'bundled')) ??
      null,
    findUnidentifiedIngredient: ({ ingredients }) =>
      avoidList.length === 0 ? null : (ingredients.find(isIngredientUnidentified) ?? null),
  };
}
