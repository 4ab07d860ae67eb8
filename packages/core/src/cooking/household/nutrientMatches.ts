import type { Catalog, CatalogFood } from '../../food/catalog/catalogTypes';
import { isStopWord } from '../../food/catalog/tokenizer';
import { parseIngredientLine } from '../../food/parsing/parseIngredientLine';
import type { RecipeIngredient } from '../recipes/recipe';
import {
  findMentions,
  includesAll,
  isNeutralMention,
  listNameStems,
  listOwnNameStems,
  listStems,
} from './foodNameIndex';

/** Stems of the words that name a kind of mixture without telling what is in it. */
const MIXTURE_STEMS = ['sauc', 'dressing', 'seasoning', 'соус', 'заправк', 'приправ'];
/** Stems of the words that are a plain food alone, but may be made of anything that precedes them. */
const EXTRACT_STEMS = ['syrup', 'oil', 'liqueur', 'extract', 'spread', 'сироп', 'ликер'];

const genericStemsByFood = new WeakMap<CatalogFood, string[]>();

function listGenericStems(food: CatalogFood): string[] {
  const genericStems =
    genericStemsByFood.get(food) ??
    listNameStems(food)
      .flatMap((stems) => (stems.length === 1 ? stems : []))
      .filter((stem) => MIXTURE_STEMS.includes(stem) || EXTRACT_STEMS.includes(stem));
  genericStemsByFood.set(food, genericStems);
  return genericStems;
}

function listSharedStems(lineStems: readonly string[], food: CatalogFood): string[] {
  const foodStems = listNameStems(food).flat();
  return lineStems.filter((stem) => foodStems.includes(stem) && !isStopWord(stem));
}

/** True when the line names `food` only by a generic word: "xyzzy sauce" for the plain tomato sauce. */
export function isUnknownMixture(
  { line }: RecipeIngredient,
  food: CatalogFood,
  catalog: Catalog,
): boolean {
  const genericStems = listGenericStems(food);
  if (genericStems.length === 0) return false;
  const names = findMentions(listStems(line), catalog)
    .filter((mention) => mention.food?.id === food.id)
    .map(({ stems }) => stems.join(' '));
  if (names.length === 0 || !includesAll(genericStems, names)) return false;
  return (
    includesAll(MIXTURE_STEMS, names) ||
    listStems(parseIngredientLine(line).name).some((stem) => !catalog.hasStem(stem))
  );
}

/** True when `food` only resembles a word of the line in spelling, as porridge does "partridge". */
export function isGuessedMatch(
  { line, isUncertain }: RecipeIngredient,
  food: CatalogFood,
  catalog: Catalog,
): boolean {
  if (!isUncertain) return false;
  const lineStems = listStems(line);
  return (
    listSharedStems(lineStems, food).length === 0 && findMentions(lineStems, catalog).length === 0
  );
}

/**
 * True when the parser took its food from a part of a longer name (kidney beans in "coffee beans"),
 * or only for its nutrients (vanilla extract for vanillin).
 */
export function isPartialMatch(
  { line, food, isUncertain }: RecipeIngredient,
  catalog: Catalog,
): boolean {
  const catalogFood = catalog.getFood(food?.id ?? '');
  if (!catalogFood) return false;
  const hasVarieties =
    listOwnNameStems(catalogFood, catalog).length < listNameStems(catalogFood).length;
  if (isUncertain === false && !hasVarieties) return false;
  const lineStems = listStems(line);
  const mentions = findMentions(lineStems, catalog);
  if (mentions.some((mention) => mention.food?.id === catalogFood.id && isNeutralMention(mention)))
    return true;
  if (isUncertain === false) return false;
  const sharedStems = listSharedStems(lineStems, catalogFood);
  return mentions.some(
    ({ stems, ingredient }) =>
      stems.length > 1 &&
      (sharedStems.length === 1 || ingredient) &&
      includesAll(stems, sharedStems),
  );
}
