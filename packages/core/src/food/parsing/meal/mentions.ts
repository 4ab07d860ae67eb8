import { resolveHomonym } from '../matching/homonyms';
import type { Lexicon } from '../matching/lexicon';
import { matchFood } from '../matching/matchFood';
import { isCompleteMatch, matchName } from '../matching/matchName';
import { scanWords } from '../matching/scanWords';
import { readDimension } from '../measures/readUnit';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import { resolveBunFilling } from './bunFillings';
import { joinDishNames } from './joinDishNames';
import { applyMenu } from './menus';
import { hasExplicitMeasure, type Mention, type Phrase } from './phrase';
import { mergeProductNames } from './productNames';
import { resolveRestatements } from './restatements';
import { markDroppedWords } from './reviewMarks';
import { rewriteWords } from './rewrites';
import { splitAdjacentFoods } from './splitAdjacentFoods';
import { splitPhrases } from './splitPhrases';

/** True for "at the taco stand": after a preposition, only a phrase that ends in a name is food. */
function isAdverbialPhrase(phrase: Phrase, text: string, lexicon: Lexicon): boolean {
  const { relation, words, measure } = phrase;
  if ((relation !== 'aside' && relation !== 'medium') || hasExplicitMeasure(phrase)) return false;
  const match = matchName(words, lexicon);
  // A bare, lowercase, unknown noun may be a sauce or a base: "chicken in zorblax".
  const isProse = ({ wordClass, term, start }: Word): boolean =>
    wordClass === 'filler' || lexicon.hasTerm(term) || /[^a-zа-яё]/.test(text.charAt(start));
  if (!match && relation === 'medium' && !measure) return words.some(isProse);
  const lastNoun = words.findLast(isContentWord);
  return !isCompleteMatch(match) || match.unexplainedWords.some((word) => word === lastNoun);
}

/** Finds the head of a name in index order: "pie pumpkin", "muffin chocolate chip". */
function findLeadingHead(words: readonly Word[], lexicon: Lexicon): Word | undefined {
  const [first, second] = words.filter(isContentWord);
  if (!first || !second || !lexicon.getNoun(first.term).isCompoundHead) return undefined;
  const isExact = (headWord?: Word): boolean => {
    const match = matchName(words, lexicon, headWord);
    return isCompleteMatch(match) && !match.unexplainedWords.some(isContentWord);
  };
  return !isExact() && isExact(first) ? first : undefined;
}

/** Replaces each length, such as "10-inch" or "30 см", by one word whose text is its inches. */
function mergeLengths(words: readonly Word[]): Word[] {
  let endIndex = 0;
  return words.flatMap((word, index) => {
    if (index < endIndex) return [];
    const length = readDimension(words, index);
    if (!length) return word;
    endIndex = length.endIndex;
    const [text, end] = [`${length.inches}"`, words[endIndex - 1]?.end ?? word.end];
    return { ...word, kind: 'length', wordClass: 'neutral', text, term: text, end };
  });
}

/** Scans `text`, with implied words spelled out and one word for each product and length. */
export function scanMealWords(text: string, lexicon: Lexicon): Word[] {
  return mergeLengths(mergeProductNames(rewriteWords(scanWords(text, lexicon), lexicon), lexicon));
}

/** Lists the foods that the `words` of `text` mention, in order. */
export function listMentions(words: readonly Word[], text: string, lexicon: Lexicon): Mention[] {
  const joinedPhrases = joinDishNames(splitPhrases(words, lexicon), lexicon);
  const phrases = joinedPhrases.flatMap((phrase) =>
    phrase.headWord ? phrase : splitAdjacentFoods(phrase, lexicon),
  );
  // Splitting can expose further names: "toast mac and cheese".
  const allPhrases = phrases[joinedPhrases.length] ? joinDishNames(phrases, lexicon) : phrases;
  const foodPhrases = allPhrases.filter((phrase) => !isAdverbialPhrase(phrase, text, lexicon));
  const mentions = markDroppedWords(foodPhrases, words, lexicon).map((phrase) => {
    const foodWords = resolveHomonym(phrase.words, phrase.measure, lexicon);
    const headWord = phrase.headWord ?? findLeadingHead(foodWords, lexicon);
    const isGuess = !!phrase.isGuess || headWord !== phrase.headWord;
    return { ...phrase, isGuess, match: matchFood(foodWords, lexicon, headWord) };
  });
  return resolveRestatements(mentions, words, lexicon)
    .map((_, index, all) => resolveBunFilling(all, index, lexicon))
    .map((mention) => applyMenu(mention, words, lexicon));
}
