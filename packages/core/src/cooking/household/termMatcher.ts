import type { Catalog, CatalogFood } from '../../food/catalog/catalogTypes';
import {
  containsPhrase,
  findMentions,
  includesAll,
  listNameStems,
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

  /** Ignores the groups of components, because the catalog gives those of the whole food. */
  function containsNamedFood(foodId: string): boolean {
    return (
      namedFoodIds.has(foodId) ||
      Boolean(
        namedFoodIds.size > 0 &&
        catalog.getTaxonomy().componentIdsByFoodId.get(foodId)?.some(containsNamedFood),
      )
    );
  }

  function matchesFoodId(foodId: string | null): boolean {
    if (foodId === null) return false;
    let isMatch = resultsByFoodId.get(foodId);
    if (isMatch === undefined) {
      const food = catalog.getFood(foodId);
      isMatch =
        food !== undefined &&
        (food.groups?.some((group) => groups.has(group)) ||
          matchesFoodId(food.rawFoodId) ||
          containsNamedFood(food.product?.genericFoodId ?? foodId) ||
          food.ingredients.some((ingredient) => matchesFoodId(ingredient.foodId)));
      resultsByFoodId.set(foodId, isMatch);
    }
    return isMatch;
  }

  function matchesMention({ food, presets, kind, ingredient }: Mention): boolean {
    if (presets.length > 0) return presets.some((preset) => groups.has(preset));
    return Boolean(
      matchesFoodId(food?.id ?? null) ||
      kind?.foodIds.every((id) => namedFoodIds.has(id)) ||
      ingredient?.foodIds.some(matchesFoodId) ||
      ingredient?.groups.some((group) => groups.has(group)),
    );
  }

  function listMatches(text: string): Mention[] {
    const stems = listStems(text);
    return [
      ...phrases
        .filter((phrase) => containsPhrase(stems, [phrase], catalog))
        .map((phrase) => ({ stems: phrase, presets: [] })),
      ...findMentions(stems, catalog).filter(matchesMention),
    ];
  }

  function matchesText(text: string, knownFood?: CatalogFood): boolean {
    if (meanings.length === 0) return false;
    const matches = listMatches(text.replace(NEGATED_WORD_PATTERN, ' '));
    if (!knownFood || matches.length === 0) return matches.length > 0;
    const knownStems = listNameStems(knownFood).flat();
    // The taxonomy knows its ingredients better than the nutrient match does.
    return matches.some(
      ({ stems, ingredient }) => ingredient !== undefined || !includesAll(knownStems, stems),
    );
  }

  return { matchesGroup: (group) => groups.has(group), matchesFoodId, matchesText };
}
