import type { Catalog, CatalogFood } from '../../food/catalog/catalogTypes';
import { listComponentIds, listContainedIds } from './containedFoods';
import {
  containsPhrase,
  findMentions,
  includesAll,
  isNeutralMention,
  listOwnNameStems,
  listPrimaryStems,
  listStems,
  type Mention,
} from './foodNameIndex';
import type { FoodTerm, NamedPreset, PreferenceKind } from './foodTerms';
import { interpretTerm, NEGATED_WORD_PATTERN, type ResolvedTerm } from './interpretTerm';

export interface TermMatcher {
  matchesGroup(group: NamedPreset): boolean;
  /** True when the catalog food `foodId` is, contains or is made from one of the terms. */
  matchesFoodId(foodId: string): boolean;
  /** True when `text` names such a food. Words that only name `knownFood` are ignored. */
  matchesText(text: string, knownFood?: CatalogFood): boolean;
}

/** What an ingredient is used for, as in "for brushing the pastry", up to the next food. */
const PURPOSE_PATTERN =
  /[ (](?:for|per|depending on|to (?:toast|cover|coat|adjust|brush|grease)|для)(?: (?!(?:and|or|plus|with|и|или|с|со) )[a-zа-яё]+)+/gi;

/** Alone, each of these is a default food; beside another food it is a part of that: «филе форели». */
const PART_STEMS = listStems(
  'steak fillet cutlet rib wing breast seed spice sprinkle филе стейк грудка вырезка ребра хлопья семена зелень',
);
/** These describe another food even beside a conjunction: "zest and juice", "red or green". */
const DESCRIPTIVE_STEMS = listStems('green juice сок');
const CONJUNCTION_STEMS = listStems('and or plus with и или с со');

function isPartName(
  { food, stems: [stem = '', ...otherStems] }: Mention,
  lineStems: readonly string[],
): boolean {
  if (!food || otherStems.length > 0) return false;
  if (DESCRIPTIVE_STEMS.includes(stem)) return true;
  return (
    PART_STEMS.includes(stem) &&
    !CONJUNCTION_STEMS.some((conjunction) =>
      [-1, 1].some((offset) => lineStems[lineStems.indexOf(stem) + offset] === conjunction),
    )
  );
}

/** Lists the produce that the synonym `stems` adds to `food`: raspberries in "raspberry jam". */
function listFlavorIds(stems: readonly string[], food: CatalogFood, catalog: Catalog): string[] {
  if (food.aisle === 'produce') return [];
  const ignoredStems = [...listPrimaryStems(food), ...PART_STEMS, ...DESCRIPTIVE_STEMS];
  const addedStems = stems.filter((stem) => !ignoredStems.includes(stem));
  if (addedStems.length === stems.length) return [];
  return findMentions(addedStems, catalog).flatMap((mention) => {
    const flavor = mention.food ?? catalog.getFood(mention.ingredient?.foodIds[0] ?? '');
    return flavor?.aisle === 'produce' ? flavor.id : [];
  });
}

/** Beside another food, "chili" and "cocoa" mean their kind and not the dish of that name. */
function omitHomonymousDish(mention: Mention): Mention {
  return mention.kind && mention.food?.kind === 'dish' ? { ...mention, food: undefined } : mention;
}

export function createTermMatcher(
  terms: readonly FoodTerm[],
  catalog: Catalog,
  kind: PreferenceKind,
): TermMatcher {
  return createResolvedMatcher(
    terms.map((term) => interpretTerm(term, catalog, kind)),
    catalog,
  );
}

export function createResolvedMatcher(
  meanings: readonly ResolvedTerm[],
  catalog: Catalog,
): TermMatcher {
  const groups = new Set<NamedPreset>(meanings.flatMap((meaning) => meaning.groups));
  const phrases = meanings.flatMap((meaning) => meaning.phrases);
  const namedFoodIds = new Set(meanings.flatMap(({ foods }) => foods.map(({ id }) => id)));
  const resultsByFoodId = new Map<string, boolean>();
  const flavorResultsByName = new Map<string, boolean>();

  /** Ignores the groups of contained foods, because the catalog gives those of the whole food. */
  function containsNamedFood(foodId: string): boolean {
    return (
      namedFoodIds.size > 0 && listContainedIds(foodId, catalog).some((id) => namedFoodIds.has(id))
    );
  }

  function hasMatchingGroup(food: CatalogFood): boolean {
    return (food.groups ?? []).some(
      (group) =>
        groups.has(group) &&
        meanings.some((meaning) => meaning.groups.includes(group) && !isExempt(food, meaning)),
    );
  }

  /** A dish with an exempt ingredient is judged by its other ingredients. */
  function isExempt(food: CatalogFood | undefined, meaning: ResolvedTerm): boolean {
    if (!food || !meaning.exemptFoodIds) return false;
    return (
      meaning.exemptFoodIds.includes(food.id) ||
      food.ingredients.some(({ foodId }) => isExempt(catalog.getFood(foodId ?? ''), meaning))
    );
  }

  function matchesFoodId(foodId: string | null): boolean {
    if (foodId === null) return false;
    let isMatch = resultsByFoodId.get(foodId);
    if (isMatch === undefined) {
      const food = catalog.getFood(foodId);
      isMatch =
        food !== undefined &&
        (hasMatchingGroup(food) ||
          matchesFoodId(food.rawFoodId) ||
          containsNamedFood(foodId) ||
          food.ingredients.some((ingredient) => matchesFoodId(ingredient.foodId)) ||
          // The groups of a dish cover only its recipe.
          (food.kind === 'dish' && listComponentIds(foodId, catalog).some(matchesFoodId)));
      resultsByFoodId.set(foodId, isMatch);
    }
    return isMatch;
  }

  function matchesMention(mention: Mention): boolean {
    const { food, presets, kind, ingredient } = mention;
    if (isNeutralMention(mention)) return false;
    if (presets.length > 0) return presets.some((preset) => groups.has(preset));
    return Boolean(
      matchesFoodId(food?.id ?? null) ||
      kind?.foodIds.every((id) => namedFoodIds.has(id)) ||
      ingredient?.foodIds.some(matchesFoodId) ||
      ingredient?.groups.some((group) => groups.has(group)),
    );
  }

  /** Rechecks a matching `mention` in a line whose food is `knownFood`. */
  function matchesBesideFood(
    mention: Mention,
    knownFood: CatalogFood,
    lineStems: readonly string[],
  ): boolean {
    // The taxonomy knows its ingredients better than the nutrient match does.
    if (mention.ingredient) return true;
    return (
      !includesAll(listOwnNameStems(knownFood, catalog).flat(), mention.stems) &&
      !isPartName(mention, lineStems) &&
      matchesMention(omitHomonymousDish(mention))
    );
  }

  function matchesFlavor({ food, ingredient, stems }: Mention): boolean {
    if (stems.length < 2 || !food || ingredient || namedFoodIds.size === 0) return false;
    const name = stems.join();
    const isMatch =
      flavorResultsByName.get(name) ?? listFlavorIds(stems, food, catalog).some(matchesFoodId);
    flavorResultsByName.set(name, isMatch);
    return isMatch;
  }

  function matchesText(text: string, knownFood?: CatalogFood): boolean {
    if (meanings.length === 0) return false;
    const affirmedText = text.replace(NEGATED_WORD_PATTERN, ' ');
    const lineStems = listStems(
      knownFood ? affirmedText.replace(PURPOSE_PATTERN, ' ') : affirmedText,
    );
    const hasPhrase = phrases.some(
      (phrase) =>
        containsPhrase(lineStems, [phrase], catalog) &&
        !(knownFood && includesAll(listPrimaryStems(knownFood), phrase)),
    );
    if (hasPhrase) return true;
    return findMentions(lineStems, catalog).some(
      (mention) =>
        matchesFlavor(mention) ||
        (matchesMention(mention) &&
          (!knownFood || matchesBesideFood(mention, knownFood, lineStems))),
    );
  }

  return { matchesGroup: (group) => groups.has(group), matchesFoodId, matchesText };
}
