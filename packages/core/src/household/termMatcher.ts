import type { Catalog, CatalogFood } from '../catalog/catalogTypes';
import { findMentions, listNameStems, listStems } from './foodNameIndex';
import type { FoodTerm, Preset } from './foodTerms';
import { containsPhrase, interpretTerm } from './interpretTerm';

/** Marks a substitute, such as "dairy-free butter", whose words do not name its contents. */
const SUBSTITUTE_PATTERN =
  /[- ]free\b(?![- ]range)|vegan|vegetarian|plant.based|(^|\s)без|веган|постн/i;

export interface TermMatcher {
  /** True when the catalog food `foodId` is, contains or is made from one of the terms. */
  matchesFoodId(foodId: string): boolean;
  /** True when `text` names such a food. Words that only name `knownFood` are ignored. */
  matchesText(text: string, knownFood?: CatalogFood): boolean;
}

export function createTermMatcher(terms: readonly FoodTerm[], catalog: Catalog): TermMatcher {
  const meanings = terms.map((term) => interpretTerm(term, catalog));
  const groups = new Set<Preset>(meanings.flatMap((meaning) => meaning.groups));
  const phrases = meanings.flatMap((meaning) => meaning.phrases);
  const resultsByFoodId = new Map(
    meanings.flatMap(({ foods }) => foods.map(({ id }) => [id, true])),
  );

  function matchesFoodId(foodId: string | null): boolean {
    if (foodId === null) return false;
    let isMatch = resultsByFoodId.get(foodId);
    if (isMatch === undefined) {
      const food = catalog.getFood(foodId);
      isMatch =
        food !== undefined &&
        (food.groups?.some((group) => groups.has(group)) ||
          matchesFoodId(food.rawFoodId) ||
          food.ingredients.some((ingredient) => matchesFoodId(ingredient.foodId)));
      resultsByFoodId.set(foodId, isMatch);
    }
    return isMatch;
  }

  function matchesText(text: string, knownFood?: CatalogFood): boolean {
    if (terms.length === 0) return false;
    const stems = listStems(text);
    const matches = phrases.filter((phrase) => containsPhrase(stems, [phrase]));
    for (const { food, presets, stems: mentionStems } of findMentions(stems, catalog)) {
      const isMatch =
        presets.length > 0
          ? presets.some((preset) => groups.has(preset))
          : food && matchesFoodId(food.id);
      if (isMatch) matches.push(mentionStems);
    }
    if (!knownFood || matches.length === 0) return matches.length > 0;
    const knownStems = listNameStems(knownFood).flat();
    return (
      !SUBSTITUTE_PATTERN.test(text) &&
      matches.some((phrase) => !containsPhrase(knownStems, [phrase]))
    );
  }

  return { matchesFoodId, matchesText };
}
