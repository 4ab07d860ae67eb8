import { isCatalogFood, isCondiment, isDrink } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { WORD_PATTERNS } from '../text/terms';
import type { Word } from '../vocabulary/wordClasses';
import { getPhraseRange, hasExactMeasure, type Mention } from './phrase';

function applyMenu(mention: Mention, chain: Word, lexicon: Lexicon): Mention {
  const { match, relation } = mention;
  if (!match || relation === 'without' || !isCatalogFood(match.food)) return mention;
  const { id, product, aisle } = match.food;
  const menuIds = [...lexicon.getFoodIds(chain.chainTerm ?? '')];
  const menu = menuIds.map((foodId) => lexicon.catalog.getFood(foodId));
  const foods = menu.filter((food) => food?.product?.genericFoodId === id);
  const food = foods.find((other) => other?.product?.regions.includes(lexicon.region)) ?? foods[0];
  if (food) return { ...mention, match: { ...match, food } };
  const isBasic = relation === 'with' || isCondiment(match.food) || /produce|dairy/.test(aisle);
  const isOwnRecipe = product ? aisle === 'other' : relation === 'separate' || !isBasic;
  const isKnown = menuIds.includes(id) || isDrink(match.food) || hasExactMeasure(mention);
  return isOwnRecipe && !isKnown ? { ...mention, isGuess: true } : mention;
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
