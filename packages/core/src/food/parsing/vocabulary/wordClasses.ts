import { findMeasureUnit, findPortionSize, type PortionSize } from '../measureUnits';
import { createTermLookup } from '../text/terms';
import type { Token } from '../text/tokens';
import { isConnectorWord } from './connectors';
import { isFillerWord } from './fillerWords';
import { isNeutralModifier, isVariantModifier } from './modifiers';

/** Only a `content` word can name a food by itself. */
export type WordClass = 'filler' | 'neutral' | 'variant' | 'content';

export interface Word extends Token {
  wordClass: WordClass;
}

/** Units that are also foods or the head noun of foods. */
const FOOD_UNITS = ['rib', 'clove', 'bar'];

const findPackageSize = createTermLookup({ mini: 'fun bite snack', large: 'king' });

/** Nouns that share their stem with a modifier. */
const HOMONYMOUS_NOUN = /^(greens|sweets|sprinkles|зелен(ь|и|ью)|сочень|сочн[яи])$/;

function getWordClass({ kind, text, term }: Token): WordClass {
  if (HOMONYMOUS_NOUN.test(text)) return 'content';
  if (kind === 'label' || isVariantModifier(term)) return 'variant';
  if (kind !== 'word' || isFillerWord(text) || isConnectorWord(text)) return 'filler';
  const unit = findMeasureUnit(term);
  return isNeutralModifier(term) || findPortionSize(term) || (unit && !FOOD_UNITS.includes(unit))
    ? 'neutral'
    : 'content';
}

export function classifyToken(token: Token): Word {
  const { kind, text, term, start, end } = token;
  return { kind, text, term, start, end, wordClass: getWordClass(token) };
}

export function isContentWord(word: Word): boolean {
  return word.wordClass === 'content';
}

/** Judges by the ending, which in Russian also covers the partitive genitive. */
export function isPluralWord(word: Word): boolean {
  return isContentWord(word) && /([^su]s|[ыи]|ов|яичниц.*|глазунь.*|болтунь.*)$/.test(word.text);
}

/** Finds the size in "large latte" or "fun size Snickers". */
export function findStatedSize(words: readonly Word[]): PortionSize | null {
  const sizes = words.flatMap(({ term, kind }, index) => {
    const packageSize = /^sized?$/.test(words[index + 1]?.text ?? '')
      ? findPackageSize(term)
      : undefined;
    return kind === 'name' ? [] : (findPortionSize(term) ?? packageSize ?? []);
  });
  return sizes[0] ?? null;
}

/** Marks a word that follows "without", so that it matches only names that also exclude it. */
export function negateWord(word: Word): Word {
  return isContentWord(word) ? { ...word, term: `-${word.term}`, wordClass: 'variant' } : word;
}
