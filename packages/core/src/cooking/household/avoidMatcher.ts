import type { Aisle, Catalog, CatalogFood, FoodGroup } from '../../food/catalog/catalogTypes';
import type { Food } from '../../food/foods/food';
import type { Allergen } from '../../food/products/allergens';
import type { LocalizedText } from '../../platform/common/language';
import type { Recipe, RecipeIngredient } from '../recipes/recipe';
import { findMentions, listNameStems, listStems } from './foodNameIndex';
import type { FoodTerm } from './foodTerms';
import { interpretTerm, type ResolvedTerm } from './interpretTerm';
import { FLESH_GROUPS, splitClaimedLine, type AbsenceClaim, type LineClause } from './lineClauses';
import { isGuessedMatch, isPartialMatch, isUnknownMixture } from './nutrientMatches';
import { createResolvedMatcher, type TermMatcher } from './termMatcher';

type CheckedRecipe = Pick<Recipe, 'ingredients'> & Partial<Pick<Recipe, 'collection'>>;

export interface AvoidMatcher {
  /** Catalog foods match by group and identity; products and custom foods by their name. */
  isFoodAvoided(food: Pick<Food, 'id' | 'name'> & Partial<Pick<Food, 'ingredients'>>): boolean;
  isAllergenAvoided(allergen: Allergen): boolean;
  findAvoidedIngredient(recipe: CheckedRecipe): RecipeIngredient | null;
  /** Finds an ingredient with unknown contents; always null while the avoid list is empty. */
  findUnidentifiedIngredient(recipe: CheckedRecipe): RecipeIngredient | null;
}

/** These allergens have no catalog group, so only a typed term avoids them. */
const UNGROUPED_ALLERGEN_NAMES = {
  lupin: 'lupin, люпин',
  sulfites: 'sulfites, sulphites, сульфиты',
};

const ANIMAL_GROUPS: readonly FoodGroup[] = [...FLESH_GROUPS, 'milk', 'egg'];
const ANIMAL_AISLES: readonly Aisle[] = ['meat', 'seafood', 'dairy'];
/** Here gluten-free means another recipe; for oats or soy sauce it means only a purer product. */
const FLOUR_AISLES: readonly Aisle[] = ['bakery', 'baking', 'snacks'];
const NEVER_IN_SUBSTITUTES = { groups: [...FLESH_GROUPS, 'alcohol'] } as const;

/** Returns the clause that names `food`, which is the first unless only another shares its words. */
function findFoodClause(clauses: readonly LineClause[], food: CatalogFood): LineClause | undefined {
  const foodStems = listNameStems(food).flat();
  return (
    clauses.find(({ text }) => listStems(text).some((stem) => foodStems.includes(stem))) ??
    clauses[0]
  );
}

/** True when `clause` replaces a food with a product of unknown contents: vegan cheese may be cashews. */
function isUnknownSubstitute(clause: LineClause, food: CatalogFood, catalog: Catalog): boolean {
  const namedFoods = findMentions(listStems(clause.text), catalog).flatMap(
    (mention) => mention.food ?? [],
  );
  return clause.claims.some(({ groups, namesBase }) =>
    (namesBase ? [food] : [food, ...namedFoods]).some(
      (original) =>
        original.groups?.some((group) => groups.includes(group)) &&
        (!groups.includes('gluten') || FLOUR_AISLES.includes(original.aisle)),
    ),
  );
}

/** Removes `absentGroups` from a term, and its foods if it names an animal product of those groups. */
function subtractGroups(meaning: ResolvedTerm, absentGroups: readonly FoodGroup[]): ResolvedTerm {
  const groups = meaning.groups.filter((group) => !absentGroups.includes(group));
  const [food] = meaning.foods;
  const isAbsent =
    food &&
    ANIMAL_AISLES.includes(food.aisle) &&
    food.groups?.some((group) => ANIMAL_GROUPS.includes(group)) &&
    food.groups.every((group) => !ANIMAL_GROUPS.includes(group) || absentGroups.includes(group));
  return isAbsent ? { groups, foods: [], phrases: [] } : { ...meaning, groups };
}

export function createAvoidMatcher(avoidList: readonly FoodTerm[], catalog: Catalog): AvoidMatcher {
  const entries = avoidList.map((term) => ({
    text: 'text' in term ? term.text : '',
    meaning: interpretTerm(term, catalog),
  }));
  const matchersByClaims = new Map<string, TermMatcher>();

  /** Lists what remains to be avoided in a food of which `claims` hold. */
  function listRemainingTerms(
    claims: readonly Pick<AbsenceClaim, 'groups' | 'termPattern'>[],
  ): ResolvedTerm[] {
    const absentGroups = claims.flatMap(({ groups }) => groups);
    return entries
      .filter(({ text }) => !claims.some(({ termPattern }) => termPattern?.test(text)))
      .map(({ meaning }) => subtractGroups(meaning, absentGroups))
      .filter(({ groups, foods, phrases }) => groups.length + foods.length + phrases.length > 0);
  }

  function getMatcher(claims: readonly AbsenceClaim[] = []): TermMatcher {
    const key = claims.map(({ pattern }) => pattern.source).join();
    const claimMatcher =
      matchersByClaims.get(key) ?? createResolvedMatcher(listRemainingTerms(claims), catalog);
    matchersByClaims.set(key, claimMatcher);
    return claimMatcher;
  }
  const matcher = getMatcher();

  function findClassifiedFood(foodId: string | null | undefined): CatalogFood | undefined {
    const food = foodId ? catalog.getFood(foodId) : undefined;
    return food?.groups ? food : undefined;
  }

  /** `text` can name more than its matched `food`, as in "almonds or peanuts". */
  function isTextAvoided(text: string, food?: CatalogFood): boolean {
    const isMatch = (food && matcher.matchesFoodId(food.id)) || matcher.matchesText(text, food);
    const clauses = isMatch ? splitClaimedLine(text) : null;
    if (!clauses) return isMatch;
    const foodClause = food && findFoodClause(clauses, food);
    if (food && getMatcher(foodClause?.claims).matchesFoodId(food.id)) return true;
    return clauses.some((clause) =>
      getMatcher(clause.claims).matchesText(clause.text, clause === foodClause ? food : undefined),
    );
  }

  function isNamedFoodAvoided(foodId: string | null, name: LocalizedText): boolean {
    const food = findClassifiedFood(foodId);
    return food ? matcher.matchesFoodId(food.id) : isTextAvoided(name.en) || isTextAvoided(name.ru);
  }

  function isIngredientAvoided(ingredient: RecipeIngredient, isBundled: boolean): boolean {
    const { food, line } = ingredient;
    const isFoodAvoided = food !== null && isNamedFoodAvoided(food.id, food.name);
    if (isBundled) return isFoodAvoided;
    if (isFoodAvoided && isPartialMatch(ingredient, catalog)) return isTextAvoided(line);
    const classifiedFood = findClassifiedFood(food?.id);
    return (isFoodAvoided && !classifiedFood) || isTextAvoided(line, classifiedFood);
  }

  function isIngredientUnidentified(ingredient: RecipeIngredient, isBundled: boolean): boolean {
    if (ingredient.eaten?.reason === 'notFood') return false;
    const food = findClassifiedFood(ingredient.food?.id);
    if (!food || isBundled) return !food;
    if (isGuessedMatch(ingredient, food, catalog) || isUnknownMixture(ingredient, food, catalog))
      return true;
    const clauses = splitClaimedLine(ingredient.line);
    const clause = clauses && findFoodClause(clauses, food);
    return (
      Boolean(clause && isUnknownSubstitute(clause, food, catalog)) &&
      listRemainingTerms([...(clause?.claims ?? []), NEVER_IN_SUBSTITUTES]).length > 0
    );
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
    findUnidentifiedIngredient: ({ ingredients, collection }) =>
      avoidList.length === 0
        ? null
        : (ingredients.find((ingredient) =>
            isIngredientUnidentified(ingredient, collection === 'bundled'),
          ) ?? null),
  };
}
