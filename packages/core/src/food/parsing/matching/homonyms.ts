import type { Measure } from '../measures/readMeasure';
import { MEASURE_UNITS } from '../measureUnits';
import { isContentWord, isPluralWord, type Word } from '../vocabulary/wordClasses';
import type { Lexicon } from './lexicon';
import { scanWords } from './scanWords';

const MAX_SPICE_GRAMS = 29;

/** Selects the sense that the amount implies: "2 peppers" and "перец 100 г" are bell peppers. */
export function resolveHomonym(
  words: readonly Word[],
  measure: Measure | null,
  lexicon: Lexicon,
): readonly Word[] {
  const [noun, otherNoun] = words.filter(isContentWord);
  const { counted, isCompositeDish } = lexicon.getNoun(noun?.term ?? '');
  const isSpice = words.some(({ term }) => lexicon.isInList(term, 'spiceForm'));
  if (!noun || !counted || otherNoun || isSpice) return words;
  const unit = measure?.unit ?? 'piece';
  const isBulk = (MEASURE_UNITS[unit].grams ?? 0) * (measure?.quantity ?? 1) > MAX_SPICE_GRAMS;
  const isCounted = isCompositeDish
    ? unit === 'piece' && measure?.quantity
    : measure && (isBulk || ['piece', 'sprig', 'cup'].includes(unit));
  return isCounted || isPluralWord(noun) ? [...words, ...scanWords(counted, lexicon)] : words;
}
