import { getAisle, isCatalogFood, isCondiment, isCountable, isDrink } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { matchFood } from '../matching/matchFood';
import { findPortionSize, isExactUnit } from '../measureUnits';
import { createBrandTerm, type Word } from '../vocabulary/wordClasses';
import { getPhraseRange, type Mention } from './phrase';
import { scanImpliedWords } from './senses';

const COMBO_WORD = /^(meal|combo|комбо)$/;
const SCOPE_END = /^([.;!?\n]|then|later|home|потом|затем|дома)$/;

/** Adds the fries and the drink of "a Whopper meal", unless the next words name them. */
export function expandCombos(
  mentions: readonly Mention[],
  sentenceWords: readonly Word[],
  lexicon: Lexicon,
): Mention[] {
  const comboWords = sentenceWords.filter(
    ({ text }, index) => COMBO_WORD.test(text) && sentenceWords[index + 1]?.text !== 'deal',
  );
  return mentions.flatMap((mention, index) => {
    const { match, words } = mention;
    const { start, end } = getPhraseRange(mention);
    // Russian also puts it first: "комбо с воппером".
    const comboWord = comboWords.find(
      (word) =>
        word.start === end + 1 ||
        (word.text === 'комбо' && word.end < start && start - word.end <= ' со '.length),
    );
    const isMenuItem = match && getAisle(match.food) === 'other' && isCountable(match.food);
    if (!comboWord || !(isMenuItem || match?.noun.isBreadDish || match?.head === 'nugget'))
      return mention;
    const nextMatches = mentions.slice(index + 1, index + 3).flatMap((next) => next.match ?? []);
    const sizeWords = words.filter(({ kind, term }) => kind !== 'name' && findPortionSize(term));
    const parts = [
      ...(nextMatches.some(({ noun }) => noun.isSideDish) ? [] : ['french fries']),
      ...(nextMatches.some(({ food }) => isDrink(food)) ? [] : ['cola']),
    ].map((name): Mention => {
      const partWords = scanImpliedWords(
        `${sizeWords[0]?.text ?? 'medium'} ${name}`,
        comboWord,
        lexicon,
      );
      return {
        relation: 'separate',
        measure: null,
        words: partWords,
        match: matchFood(partWords, lexicon),
      };
    });
    return [
      ...parts,
      {
        ...mention,
        relation: 'separate',
        words: words.filter((word) => !sizeWords.includes(word)),
      },
    ];
  });
}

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
    words.includes(chain) ||
    (relation !== 'with' &&
      relation !== 'medium' &&
      !isCondiment(match.food) &&
      !['drinks', 'produce', 'dairy'].includes(getAisle(match.food)));
  return isChainRecipe && !isExactUnit(measure?.unit ?? null)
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
  const scopeEnds = words.filter(({ text }) => SCOPE_END.test(text));
  const findScopeEnd = (offset: number): Word | undefined =>
    scopeEnds.find(({ start }) => start > offset);
  return mentions.map((mention) => {
    const scopeEnd = findScopeEnd(getPhraseRange(mention).start);
    const chain = chains.find(({ start }) => findScopeEnd(start) === scopeEnd);
    return chain ? applyMenu(mention, chain, lexicon) : mention;
  });
}
