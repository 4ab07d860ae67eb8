import type { Catalog, CatalogFood } from '../../food/catalog/catalogTypes';
import { findMentions, isNeutralMention, listStems } from './foodNameIndex';
import { NEGATED_WORD_PATTERN } from './interpretTerm';

const ZERO_CLAIM_PATTERN = /\b(?:zero|no) [a-z]+/gi;

export function listComponentIds(foodId: string, catalog: Catalog): readonly string[] {
  return catalog.getTaxonomy().componentIdsByFoodId.get(foodId) ?? [];
}

/** Lists the food ids in a product's name without its brand: strawberries in "Strawberry Shake". */
function listMentionedIds({ name, product }: CatalogFood, catalog: Catalog): string[] {
  if (!product) return [];
  const text = name.en
    .replace(product.brand, ' ')
    .replace(NEGATED_WORD_PATTERN, ' ')
    .replace(ZERO_CLAIM_PATTERN, ' ');
  return findMentions(listStems(text), catalog)
    .filter((mention) => !isNeutralMention(mention))
    .flatMap(({ food, ingredient }) => ingredient?.foodIds ?? food?.id ?? []);
}

function listSourceIds(food: CatalogFood, catalog: Catalog): string[] {
  return [
    food.rawFoodId,
    food.product?.genericFoodId,
    ...food.ingredients.map(({ foodId }) => foodId),
    ...listComponentIds(food.id, catalog),
    ...listMentionedIds(food, catalog),
  ].filter((id) => typeof id === 'string');
}

/**
 * Lists `foodId` and, transitively, its raw form, ingredients and components, and for a product its
 * generic food and the foods in its name.
 */
export function listContainedIds(foodId: string, catalog: Catalog): string[] {
  const containedIds = new Set([foodId]);
  // Set iteration also visits the ids that are added during it.
  for (const containedId of containedIds) {
    const food = catalog.getFood(containedId);
    for (const sourceId of food ? listSourceIds(food, catalog) : []) containedIds.add(sourceId);
  }
  return [...containedIds];
}
