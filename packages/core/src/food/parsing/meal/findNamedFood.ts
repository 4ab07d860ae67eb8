import type { Food } from '../../foods/food';
import { selectFoodForm } from '../matching/foodForms';
import { createLexicon } from '../matching/lexicon';
import { findMeasureUnit } from '../measureUnits';
import type { ParserOptions } from '../parserTypes';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import { listMentions, scanMealWords } from './mentions';

const MAX_NAME_LENGTH = 60;

/** Returns the food that the meal parser logs for `text`, if `text` is exactly one food's name. */
export function findNamedFood(text: string, options: ParserOptions): Food | undefined {
  if (text.length > MAX_NAME_LENGTH || text.includes(', ')) return undefined;
  const lexicon = createLexicon(options, 0);
  const words = scanMealWords(text, lexicon);
  if (words.some((word) => isContentWord(word) && !lexicon.hasTerm(word.term))) return undefined;
  // The "гр" of "кур гр" starts a word.
  const isUnit = ({ kind, term, wordClass }: Word): boolean =>
    kind === 'word' && wordClass === 'neutral' && findMeasureUnit(term) !== undefined;
  const [mention, otherMention] = words.some(isUnit) ? [] : listMentions(words, text, lexicon);
  if (mention?.match?.confidence !== 'high' || mention.measure || otherMention) return undefined;
  return selectFoodForm(mention.match, mention.words, 'cooked', lexicon);
}
