import { getAisle, isCatalogFood, isCondiment, isDrink } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { isExactUnit } from '../measureUnits';
import { WORD_PATTERNS } from '../text/terms';
import { createBrandTerm, type Word } from '../vocabulary/wordClasses';
import { getPhraseRange, type Mention } from './phrase';

function applyMenu(mention: Mention, chain: Word, lexicon: Lexicon): Mention {
  const { match, measure, words, relation } = mention;
  if (!match || relation === 'without') return mention;
  const brand = isCatalogFood(match.food) && match.food.product?.brand;
  if (brand)
    return getAisle(match.food) === 'other' && createBrandTerm(brand) !== chain.chainTerm
      ? { ...mention, isGuess: true }
      : mention;
  const menuFoods = lexicon
    .listNames(chain.chainTerm ?? '')
    .map(({ food }) => food)
    .filter(isCatalogFood)
    .filter(({ product }) => product?.genericFoodId === match.food.id);
  const food =
    menuFoods.find(({ product }) => product?.regions.includes(lexicon.region)) ?? menuFoods[0];
  if (food) return { ...mention, match: { ...match, food } };
  const isChainRecipe =
    !isDrink(match.food) &&
    (words.includes(chain) ||
      (relation !== 'with' &&
        !isCondiment(match.food) &&
        !['produce', 'dairy'].includes(getAisle(match.food))));
  return isChainRecipe && !isExactUnit(measure?.unit)
    ? { ...mention, match: { ...match, confidence: 'low' } }
    : mention;
}

/** Takes the foods of a sentence that names a chain from its menu; a dish that it lacks is a guess. */
export function applyMenus(
  mentions: readonly Mention[],
  words: readonly Word[],
  lexicon: Lexicon,
): Mention[] {
  const chains = words.filter(({ chainTerm }) => chainTerm);
  if (chains.length === 0) return [...mentions];
  const scopeEnds = words.filter(({ text }) => WORD_PATTERNS.placeChange.test(text));
  const findScopeEnd = (offset: number): Word | undefined =>
    scopeEnds.find(({ start }) => start > offset);
  return mentions.map((mention) => {
    const scopeEnd = findScopeEnd(getPhraseRange(mention).start);
    const chain = chains.find(({ start }) => findScopeEnd(start) === scopeEnd);
    return chain ? applyMenu(mention, chain, lexicon) : mention;
  });
}
