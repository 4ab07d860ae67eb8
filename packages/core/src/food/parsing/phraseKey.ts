import { CARDINAL_WORDS, FACTOR_WORDS } from './measures/numberWords';
import { findMeasureUnit } from './measureUnits';
import { scanTokens } from './text/tokens';
import { readConnector } from './vocabulary/connectors';
import { classifyToken } from './vocabulary/wordClasses';

/** Returns the key that all inflections and amounts of `phrase` share; '' if it names nothing. */
export function createPhraseKey(phrase: string): string {
  return scanTokens(phrase)
    .map(classifyToken)
    .flatMap(({ text, term, wordClass }, index, words) => {
      if (readConnector(words, index)?.relation === 'without') return '-';
      const isAmount =
        CARDINAL_WORDS.has(text) ||
        FACTOR_WORDS.has(text) ||
        (wordClass === 'neutral' && findMeasureUnit(term) !== undefined);
      return wordClass === 'filler' || isAmount ? [] : term;
    })
    .join(' ');
}
