import type { Catalog, CatalogFood } from '../../food/catalog/catalogTypes';
import { COMPONENT_IDS_BY_FOOD_ID } from './foodComponents';
import { findMentions, listNameStems, listStems, type Mention } from './foodNameIndex';
import { GROUPS_BY_DIET, type FoodTerm, type NamedPreset, type PreferenceKind } from './foodTerms';
import { containsPhrase, interpretTerm, NEGATED_WORD_PATTERN } from './interpretTerm';

export interface TermMatcher {
  matchesGroup(group: NamedPreset): boolean;
  /** True when the catalog food `foodId` is, contains or is made from one of the terms. */
  matchesFoodId(foodId: string): boolean;
  /** True when `text` names such a food. Words that only name `knownFood` are ignored. */
  matchesText(text: string, knownFood?: CatalogFood): boolean;
}

/** Lists the groups that `text` declares absent: milk in "dairy-free butter" and "vegan butter". */
function listAbsentGroups(text: string, catalog: Catalog): NamedPreset[] {
  const listPresets = (words: string): NamedPreset[] =>
    findMentions(listStems(words), catalog).flatMap(({ presets }) => presets);
  return [
    ...[...text.matchAll(NEGATED_WORD_PATTERN)].flatMap((match) =>
      listPresets(match[1] ?? match[2] ?? ''),
    ),
    ...listPresets(text).flatMap((preset) => GROUPS_BY_DIET[preset] ?? []),
  ];
}

export function createTermMatcher(
  terms: readonly FoodTerm[],
  catalog: Catalog,
  kind: PreferenceKind,
): TermMatcher {
  const meanings = terms.map((term) => interpretTerm(term, catalog, kind));
  const groups = new Set<NamedPreset>(meanings.flatMap((meaning) => meaning.groups));
  const phrases = meanings.flatMap((meaning) => meaning.phrases);
  const namedFoodIds = new Set(meanings.flatMap(({ foods }) => foods.map(({ id }) => id)));
  const resultsByFoodId = new Map<string, boolean>();

  /** Ignores the groups of components, because the catalog gives those of the whole food. */
  function containsNamedFood(foodId: string): boolean {
    return (
      namedFoodIds.has(foodId) ||
      Boolean(COMPONENT_IDS_BY_FOOD_ID.get(foodId)?.some(containsNamedFood))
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
          containsNamedFood(foodId) ||
          food.ingredients.some((ingredient) => matchesFoodId(ingredient.foodId)));
      resultsByFoodId.set(foodId, isMatch);
    }
    return isMatch;
  }

  function matchesMention({ food, presets }: Mention): boolean {
    return presets.length > 0
      ? presets.some((preset) => groups.has(preset))
      : matchesFoodId(food?.id ?? null);
  }

  function listMatches(text: string): Mention[] {
    const stems = listStems(text);
    return [
      ...phrases
        .filter((phrase) => containsPhrase(stems, [phrase]))
        .map((phrase) => ({ stems: phrase, presets: [] })),
      ...findMentions(stems, catalog).filter(matchesMention),
    ];
  }

  /** `text` is one alternative of a line, so that "vegan spread or butter" still names butter. */
  function hasOtherFoodName(text: string, knownStems: readonly string[]): boolean {
    const absentGroups = listAbsentGroups(text, catalog);
    return listMatches(text.replace(NEGATED_WORD_PATTERN, ' ')).some(({ stems, presets, food }) => {
      const matchedGroups = [...presets, ...(food?.groups ?? [])].filter((group) =>
        groups.has(group),
      );
      const isSubstitute =
        matchedGroups.length > 0 && matchedGroups.every((group) => absentGroups.includes(group));
      return !isSubstitute && !containsPhrase(knownStems, [stems]);
    });
  }

  function matchesText(text: string, knownFood?: CatalogFood): boolean {
    if (terms.length === 0 || listMatches(text).length === 0) return false;
    if (!knownFood) return true;
    const knownStems = listNameStems(knownFood).flat();
    return text
      .split(/[ (](?:or|или) /i)
      .some((alternative) => hasOtherFoodName(alternative, knownStems));
  }

  return { matchesGroup: (group) => groups.has(group), matchesFoodId, matchesText };
}
