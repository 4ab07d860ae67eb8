import {
  createUntranslatedText,
  MAX_NAME_LENGTH,
  type LocalizedText,
} from '../../platform/common/language';
import { capitalizeText, truncateText } from '../../platform/common/text';
import { isNumeral } from './measures/numberWords';
import { findMeasureUnit } from './measureUnits';
import { scanTokens } from './text/tokens';
import { readConnector } from './vocabulary/connectors';
import { classifyToken } from './vocabulary/wordClasses';

/** Returns the key that all inflections and amounts of `phrase` share; '' if it names nothing. */
export function createPhraseKey(phrase: string): string {
  return scanTokens(phrase)
    .map(classifyToken)
    .flatMap((word, index, words) => {
      if (readConnector(words, index)?.relation === 'without') return '-';
      const isUnit = word.wordClass === 'neutral' && findMeasureUnit(word.term);
      return word.wordClass === 'filler' || isNumeral(word) || isUnit ? [] : word.term;
    })
    .join(' ');
}

/** Returns the user's own words as the name of a food or an entry. */
export function createPhraseName(phrase: string): LocalizedText {
  return createUntranslatedText(truncateText(capitalizeText(phrase), MAX_NAME_LENGTH));
}
