import { getAisle } from '../foodTraits';
import { isIgnoredInName } from '../matching/foodNames';
import type { Lexicon } from '../matching/lexicon';
import { matchName } from '../matching/matchName';
import { hasNameWithTerms } from '../matching/spelling';
import { WORD_PATTERNS } from '../text/terms';
import { joinRanges, skipTerms } from '../text/tokens';
import { readConnector } from '../vocabulary/connectors';
import {
  createProductTerm,
  isContentWord,
  isProductWord,
  type Word,
} from '../vocabulary/wordClasses';
import {
  isFullName,
  isGuessed,
  listNeighbors,
  listProducts,
  type Brand,
  type BrandSpan,
} from './matchProducts';
import { findChainTerm } from './menus';

/** Returns the words of the brand and its product, and the changes that make each new word of them. */
function resolveBrand(
  span: BrandSpan,
  lexicon: Lexicon,
): [merged: Word[], ...replacement: Partial<Word>[]] | null {
  const { words, traits, brandTerm } = span;
  const [isChain, isCommonWord] = [traits.includes('chain'), traits.includes('commonWord')];
  const brandWords = words.slice(span.index, span.endIndex);
  const next = words[span.endIndex];
  // A chain may only say where the foods are from: "at KFC", "KFC: 2 wings".
  const separator = isCommonWord ? /^:$/ : /^[:,.\n]$/;
  const isSetting = isChain && (span.hasPreposition || separator.test(next?.text ?? ''));
  const [match, runnerUp] = listProducts(span, isSetting, lexicon);
  const merged = words.filter((word) => brandWords.includes(word) || match?.words.includes(word));
  if (!brandWords[0] && !isFullName(match)) return null;
  // "Philadelphia roll" and "Jack and Coke" are other foods' names.
  const extendsName = (index: number, step: number): boolean => {
    const word = words[readConnector(words, index) ? index + step : index];
    return (
      !!word && !merged.includes(word) && hasNameWithTerms(word.term, span.terms.join(), lexicon)
    );
  };
  if (extendsName(span.endIndex, 1) || extendsName(span.index - 1, -1)) return null;
  const chainTerm = isChain ? brandTerm : undefined;
  if (!match) {
    const neighbors = listNeighbors(span);
    const hasFood = neighbors.some(isContentWord);
    // A store's plain food is the everyday food; its dishes have their own recipes.
    const food = traits.includes('store') && matchName(neighbors, lexicon)?.name.food;
    if (isSetting || (isChain && hasFood && !isCommonWord) || (food && getAisle(food) !== 'other'))
      return [merged, { wordClass: 'filler', chainTerm }];
    const isKnown = isCommonWord || matchName(brandWords, lexicon)?.unexplainedWords.length === 0;
    return isKnown ? null : [merged, hasFood ? {} : { wordClass: 'content' }];
  }
  const product: Partial<Word> = { wordClass: 'content', term: createProductTerm(match.food.id) };
  // An unexplained brand word before the product marks it for review.
  const marks = isGuessed(match, span, lexicon, runnerUp?.score) ? [{}] : [];
  return [merged, ...marks, { ...product, chainTerm }];
}

/** Replaces each brand and the words that name its product by one word, hidden from the grammar. */
export function mergeProductNames(sentenceWords: readonly Word[], lexicon: Lexicon): Word[] {
  const words = [...sentenceWords];
  const findBrand = ({ term, text }: Word, index: number): Brand | undefined =>
    lexicon.brandAliases
      .get(term)
      ?.find(
        ({ terms, prefix }) => skipTerms(words, index, terms) > index && text.startsWith(prefix),
      );
  const findMenu = (word: Word): Brand | undefined => {
    const brandTerm =
      isContentWord(word) && !isProductWord(word) && findChainTerm(words, word.start);
    return brandTerm ? { terms: [], brandTerm, traits: ['chain'] } : undefined;
  };
  for (const findAlias of [findBrand, findMenu])
    for (let index = 0; index < words.length; index += 1) {
      const alias = findAlias(words[index] as Word, index);
      if (!alias) continue;
      const endIndex = skipTerms(words, index, alias.terms);
      const hasPreposition = WORD_PATTERNS.brandPreposition.test(words[index - 1]?.text ?? '');
      const [merged = [], ...changes] =
        resolveBrand({ ...alias, words, index, endIndex, hasPreposition }, lexicon) ?? [];
      const [first, last] = [merged[0], merged.at(-1)];
      if (!first || !last) continue;
      const name: Word = {
        kind: 'name',
        wordClass: 'variant',
        // Without spaces, no cue matches the "mountain" of "Mountain Dew".
        text: merged.map((word) => word.text).join('_'),
        term: `${alias.brandTerm}?`,
        ...joinRanges([first, last]),
      };
      index = words.indexOf(first);
      const inner = words.slice(index, words.indexOf(last) + 1);
      const kept = inner.filter(
        (word) => !merged.includes(word) && word.kind !== 'symbol' && !isIgnoredInName(word.text),
      );
      const names = changes.map((change) => ({ ...name, ...change }));
      words.splice(index, inner.length, ...kept, ...names);
    }
  return words;
}
