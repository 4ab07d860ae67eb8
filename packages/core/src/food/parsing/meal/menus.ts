import { isCatalogFood, isCondiment, isDrink } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { WORD_PATTERNS } from '../text/terms';
import type { Word } from '../vocabulary/wordClasses';
import { getPhraseRange, hasExactMeasure, type Mention } from './phrase';

/** Finds the chain that was named last before `offset` in the same visit, or else first after it. */
export function findChainTerm(words: readonly Word[], offset: number): string | undefined {
  const isBoundary = ({ text, chainTerm }: Word): boolean =>
    !!chainTerm || WORD_PATTERNS.placeChange.test(text);
  return (
    words.findLast((word) => word.start <= offset && isBoundary(word))?.chainTerm ??
    words.find((word) => word.start > offset && isBoundary(word))?.chainTerm
  );
}

/** Takes a food from the menu of the chain that `sentenceWords` name; a dish that it lacks is a guess. */
export function applyMenu(
  mention: Mention,
  sentenceWords: readonly Word[],
  lexicon: Lexicon,
): Mention {
  const { match, relation } = mention;
  const chainTerm = findChainTerm(sentenceWords, getPhraseRange(mention).end - 1);
  if (!chainTerm || !match || !isCatalogFood(match.food)) return mention;
  const { id, product, aisle } = match.food;
  const isBasic = relation === 'with' || isCondiment(match.food) || /produce|dairy/.test(aisle);
  // "Fries" are the chain's fries, but "turkey" is not its "Turkey Unwich".
  const menu = lexicon.listNames(chainTerm).flatMap(({ food, words }) => {
    if (!isCatalogFood(food)) return [];
    const isNamed = words.every(
      ({ term, wordClass }) => wordClass === 'filler' || lexicon.getFoodIds(term).has(id),
    );
    const isKind =
      food.product?.genericFoodId === id ||
      (words[0]?.term === match.head && /snacks|bakery/.test(aisle));
    return isNamed && isKind ? food : [];
  });
  const food = menu.find((other) => other.product?.regions.includes(lexicon.region)) ?? menu[0];
  if (food) return { ...mention, match: { ...match, food } };
  const isOwnRecipe = product ? aisle === 'other' : !isBasic;
  const isKnown = lexicon.getFoodIds(chainTerm).has(id) || isDrink(match.food);
  return isOwnRecipe && !isKnown && !hasExactMeasure(mention)
    ? { ...mention, isGuess: true }
    : mention;
}
