import type { CatalogRecord } from '@tarelka/core/food/catalog/catalogFile';
import { FOOD_GROUPS, type FoodGroup } from '@tarelka/core/food/catalog/catalogTypes';
import { stemWord, tokenizeText } from '@tarelka/core/food/catalog/tokenizer';
import type { FoodUnit, UnitKey } from '@tarelka/core/food/foods/amount';
import type { Food } from '@tarelka/core/food/foods/food';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { LANGUAGES } from '@tarelka/core/platform/common/language';
import { computeComposition } from './composition';
import type { FoodDefinition } from './foodDefinitions';
import { resolvePortions } from './portions';
import { resolveRegionalPortions, type RegionalPortionRow } from './regionalPortions';
import type { UsdaFood } from './usdaFoods';

const SAME_FOOD_ENERGY_TOLERANCE = 0.12;
const MEAT_GROUPS: FoodGroup[] = ['pork', 'beef', 'poultry'];

function normalizeGroups(groups: readonly FoodGroup[]): FoodGroup[] {
  const hasMeat = groups.some((group) => MEAT_GROUPS.includes(group));
  return FOOD_GROUPS.filter((group) => groups.includes(group) || (group === 'meat' && hasMeat));
}

const BULK_UNIT_KEYS: UnitKey[] = [
  'cup',
  'tbsp',
  'tsp',
  'glass',
  'mug',
  'bowl',
  'handful',
  'scoop',
  'shot',
];

/** Lists the units that a product shares with its generic food; pieces only of a loose snack. */
function listInheritedUnits({ units, defaultAmount }: Food): FoodUnit[] {
  return units.filter(
    ({ key }) =>
      BULK_UNIT_KEYS.includes(key) ||
      (key === 'piece' && ['handful', 'g'].includes(defaultAmount.unit.key)),
  );
}

/** True when the USDA description or a name of `generic` has the brand: Cheerios, Big Mac. */
function hasBrand(generic: FoodDefinition, brand: string): boolean {
  return [generic.usdaDescription, ...generic.en].some((text) =>
    text.toLowerCase().includes(brand.toLowerCase()),
  );
}

/** Names are compared by stems, because search and the parser cannot tell inflections apart. */
function listDuplicateErrors(definitions: readonly FoodDefinition[]): string[] {
  const claims = definitions.flatMap((definition) => {
    // A product may repeat the name of its everyday food, or of its recipe in another region.
    const names = (definition.product ? [] : LANGUAGES).flatMap((language) =>
      definition[language].map(
        (name) => `${language} name "${tokenizeText(name).map(stemWord).join(' ')}"`,
      ),
    );
    return [...new Set([`id "${definition.id}"`, ...names])].map((key) => ({
      key,
      id: definition.id,
    }));
  });
  return [...groupBy(claims, ({ key }) => key)]
    .filter(([, owners]) => owners.length > 1)
    .map(([key, owners]) => `duplicate ${key}: ${owners.map(({ id }) => id).join(', ')}`);
}

/** Builds the everyday foods, dishes and products. Throws one error that lists every invalid definition. */
export function buildCuratedRecords(
  definitions: readonly FoodDefinition[],
  usdaFoods: ReadonlyMap<string, UsdaFood>,
  regionalRowsById: ReadonlyMap<string, RegionalPortionRow[]> = new Map(),
): CatalogRecord[] {
  const definitionsById = new Map(definitions.map((definition) => [definition.id, definition]));

  function getDefinition(id: string): FoodDefinition {
    const definition = definitionsById.get(id);
    if (!definition) throw new Error(`unknown food id "${id}"`);
    return definition;
  }

  function buildRecord(definition: FoodDefinition, ancestorIds: readonly string[]): CatalogRecord {
    const { id, kind, aisle, raw, cooked, product } = definition;
    if (ancestorIds.includes(id)) throw new Error(`"${id}" is an ingredient of itself`);
    const {
      per100g,
      ingredients = [],
      inheritedGroups = [],
      usdaUnits = [],
    } = computeComposition(definition, usdaFoods, (ingredientId) =>
      buildRecord(getDefinition(ingredientId), [...ancestorIds, id]),
    );
    const genericDefinition = product?.genericFoodId ? getDefinition(product.genericFoodId) : null;
    const generic = genericDefinition && buildRecord(genericDefinition, [...ancestorIds, id]).food;
    const genericUnits = generic ? listInheritedUnits(generic) : [];
    const isSameFood =
      generic &&
      hasBrand(genericDefinition, product?.brand ?? '') &&
      Math.abs(generic.per100g.kcal / per100g.kcal - 1) <= SAME_FOOD_ENERGY_TOLERANCE;
    const inheritedUnits = [...usdaUnits, ...genericUnits];
    const portions = resolvePortions(definition.portions, inheritedUnits);
    const regionalRows = regionalRowsById.get(id);
    const genericPiece = genericUnits.find(({ key }) => key === 'piece');
    if (genericPiece && !portions.units.some(({ key }) => key === 'piece'))
      portions.units.push(genericPiece);
    return {
      isStaple: definition.rank === 'staple',
      food: {
        id,
        kind,
        source: 'db',
        name: { en: definition.en[0], ru: definition.ru[0] },
        synonyms: { en: definition.en.slice(1), ru: definition.ru.slice(1) },
        per100g: isSameFood ? { ...generic.per100g, ...per100g } : per100g,
        ...portions,
        regionalPortions:
          regionalRows && resolveRegionalPortions(regionalRows, definition, inheritedUnits),
        product,
        ingredients: kind === 'dish' ? ingredients : [],
        aisle,
        groups: normalizeGroups([...definition.groups, ...inheritedGroups]),
        rawFoodId: raw && getDefinition(raw).id,
        cookedFoodId: cooked && getDefinition(cooked).id,
      },
    };
  }

  const errors = listDuplicateErrors(definitions);
  const records = definitions.flatMap((definition) => {
    try {
      return [buildRecord(definition, [])];
    } catch (error) {
      errors.push(`${definition.id}: ${(error as Error).message}`);
      return [];
    }
  });
  if (errors.length > 0) throw new Error(`Invalid food definitions:\n${errors.join('\n')}`);
  return records;
}
