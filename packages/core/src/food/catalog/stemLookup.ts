import type { CatalogHeader } from './catalogFile';
import type { CatalogFood, StemLookup } from './catalogTypes';
import { findStemPhrases } from './matchWords';

export function createStemLookup(
  { index, curatedCount }: CatalogHeader,
  getFoodByIndex: (foodIndex: number) => CatalogFood,
): StemLookup {
  const phrasesByStem = new Map<string, Set<number>>();

  function getPhrases(stem: string): Set<number> {
    const phrases = phrasesByStem.get(stem) ?? findStemPhrases(index, stem, curatedCount);
    if (phrases.size > 0) phrasesByStem.set(stem, phrases);
    return phrases;
  }

  function listFoods(stem: string, isMatch: (phraseIndex: number) => boolean): CatalogFood[] {
    const foodIndexes = new Set<number>();
    for (const phraseIndex of getPhrases(stem)) {
      if (isMatch(phraseIndex)) foodIndexes.add(index.phraseFoodIndexes[phraseIndex] ?? 0);
    }
    return [...foodIndexes].sort((first, second) => first - second).map(getFoodByIndex);
  }

  return {
    hasStem: (stem) => getPhrases(stem).size > 0,
    listFoodsByStems(stem, otherStem = stem) {
      const otherPhrases = getPhrases(otherStem);
      return otherPhrases.size > 0
        ? listFoods(stem, (phraseIndex) => otherPhrases.has(phraseIndex))
        : [];
    },
    listFoodsByWord: (stem) =>
      listFoods(stem, (phraseIndex) => index.phraseWordCounts[phraseIndex] === 1),
  };
}
