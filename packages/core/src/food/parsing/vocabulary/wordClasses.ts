import { findMeasureUnit, findPortionSize, type PortionSize } from '../measureUnits';
import { createTermLookup, createTermPredicate, splitWordList, WORD_PATTERNS } from '../text/terms';
import type { Token } from '../text/tokens';
import { isConnectorWord } from './connectors';
import vocabulary from './words.json' with { type: 'json' };

/** Only a `content` word can name a food by itself. */
export type WordClass = 'filler' | 'neutral' | 'variant' | 'content';

export interface Word extends Token {
  wordClass: WordClass;
  /** Set on the name of a restaurant chain: the term that lists its menu. */
  chainTerm?: string;
}

/** Compared by spelling, because stems would collide with foods ("перед" and "перец"). */
export const FILLER_WORDS = new Set(vocabulary.filler.flatMap(splitWordList));
const { cookingMethods, neutralModifiers, variantModifiers } = vocabulary;
export const isCookingMethod = createTermPredicate(...cookingMethods);
/** Modifiers that leave a food's nutrients unchanged. */
const isNeutralModifier = createTermPredicate(...neutralModifiers);
/** Modifiers that change a food's nutrients but cannot name a food by themselves. */
export const isVariantModifier = createTermPredicate(...cookingMethods, ...variantModifiers);
const findPackageSize = createTermLookup({ mini: 'fun bite snack', large: 'king' });

function getWordClass({ kind, text, term }: Token): WordClass {
  if (WORD_PATTERNS.nounWithModifierStem.test(text)) return 'content';
  if (kind === 'label' || isVariantModifier(term)) return 'variant';
  if (kind !== 'word' || FILLER_WORDS.has(text) || isConnectorWord(text)) return 'filler';
  const isNeutral = isNeutralModifier(term) || (findPortionSize(term) ?? findMeasureUnit(term));
  return isNeutral ? 'neutral' : 'content';
}

export function classifyToken(token: Token): Word {
  const { kind, text, term, start, end } = token;
  return { kind, text, term, start, end, wordClass: getWordClass(token) };
}

export function isContentWord(word: Pick<Word, 'wordClass'>): boolean {
  return word.wordClass === 'content';
}

/** True for a word that names a food or changes its nutrients. */
export function isFoodWord(word: Pick<Word, 'wordClass'> | undefined): boolean {
  return word?.wordClass === 'content' || word?.wordClass === 'variant';
}

const PRODUCT_TERM_PREFIX = '#';

/** Returns the term under which the name index lists the products of `brand`. */
export function createBrandTerm(brand: string): string {
  return `@${brand}`;
}

/** Returns the term of the one word that replaces a branded food's name. */
export function createProductTerm(foodId: string): string {
  return PRODUCT_TERM_PREFIX + foodId;
}

export function isProductWord({ term }: Pick<Word, 'term'>): boolean {
  return term.startsWith(PRODUCT_TERM_PREFIX);
}

/** Judges by the ending, which in Russian also covers the partitive genitive. */
export function isPluralWord(word: Word): boolean {
  return isContentWord(word) && WORD_PATTERNS.pluralEnding.test(word.text);
}

/** Finds the size in "large latte" or "fun size Snickers". */
export function findStatedSize(words: readonly Word[]): PortionSize | null {
  const sizes = words.map(({ term, kind }, index) => {
    const packageSize = /^sized?$/.test(words[index + 1]?.text ?? '')
      ? findPackageSize(term)
      : null;
    return kind === 'name' ? null : (findPortionSize(term) ?? packageSize);
  });
  return sizes.find(Boolean) ?? null;
}

/** Marks a word that follows "without", so that it matches only names that also exclude it. */
export function negateWord(word: Word): Word {
  return isContentWord(word) ? { ...word, term: `-${word.term}`, wordClass: 'variant' } : word;
}
