import { resolveHomonym } from '../matching/homonyms';
import type { Lexicon } from '../matching/lexicon';
import { matchFood } from '../matching/matchFood';
import { isCompleteMatch, matchName } from '../matching/matchName';
import { scanWords } from '../matching/scanWords';
import { readQuantity } from '../measures/quantities';
import { getTextAt } from '../text/tokens';
import { isContentWord, isFoodWord, type Word } from '../vocabulary/wordClasses';
import { joinDishNames } from './joinDishNames';
import { applyLaterAmounts, moveSubjects } from './laterAmounts';
import { mergeLengths } from './lengths';
import { applyMenus, expandCombos } from './menus';
import { hasExplicitMeasure, type Mention, type Phrase } from './phrase';
import { mergeProductNames } from './productNames';
import { resolveRestatements } from './restatements';
import { markDroppedWords } from './reviewMarks';
import { expandSenses } from './senses';
import { splitAdjacentFoods } from './splitAdjacentFoods';
import { splitPhrases } from './splitPhrases';

/** True for "chicken in zorblax": a bare, lowercase, unknown noun may be a sauce or a base. */
function isUnknownMedium(
  { relation, measure, words }: Phrase,
  text: string,
  lexicon: Lexicon,
): boolean {
  return (
    relation === 'medium' &&
    !measure &&
    words.every(
      (word) =>
        word.wordClass !== 'filler' &&
        !(isContentWord(word) && lexicon.hasTerm(word.term)) &&
        /[a-zа-яё]/.test(text.charAt(word.start)),
    )
  );
}

/** True for "at the taco stand": after a preposition, only a phrase that ends in a name is food. */
function isAdverbialPhrase(phrase: Phrase, lexicon: Lexicon): boolean {
  const { relation, words } = phrase;
  if ((relation !== 'aside' && relation !== 'medium') || hasExplicitMeasure(phrase)) return false;
  // "cheese from the pizza" is only the cheese.
  if (words[0]?.text === 'from') return true;
  const match = matchName(words, lexicon);
  if (!isCompleteMatch(match) || match.missingWords.length > 0) return true;
  const lastContentWord = words.filter(isContentWord).pop();
  return match.unexplainedWords.some((word) => word === lastContentWord);
}

/** Removes the parentheses inside a name: "sugar-free (Monster) energy drink". */
function removeInnerParentheses(words: readonly Word[]): Word[] {
  const removedIndexes = new Set<number>();
  let openIndex = -1;
  words.forEach(({ kind, text }, index) => {
    if (text === ')' && openIndex >= 0 && isFoodWord(words[index + 1]))
      removedIndexes.add(openIndex).add(index);
    if (kind === 'symbol' || kind === 'number') openIndex = text === '(' ? index : -1;
  });
  return words.filter((_, index) => !removedIndexes.has(index));
}

/** Keeps the first of two alternative nouns: "chicken or turkey sausage". */
function removeAlternatives(words: readonly Word[]): Word[] {
  const isAlternativeAt = (index: number): boolean =>
    /^(or|или)$/.test(getTextAt(words, index)) &&
    [index - 1, index + 1].every(
      (nounIndex) => words[nounIndex]?.wordClass === 'content' && !readQuantity(words, nounIndex),
    );
  return words.filter((_, index) => !isAlternativeAt(index) && !isAlternativeAt(index - 1));
}

/** Scans `text`, with implied words spelled out and one word for each product and length. */
export function scanMealWords(text: string, lexicon: Lexicon): Word[] {
  const words = moveSubjects(removeInnerParentheses(scanWords(text, lexicon)));
  return mergeLengths(mergeProductNames(expandSenses(words, lexicon), lexicon));
}

/** Lists the foods that the `words` of `text` mention, in order. */
export function listMentions(words: readonly Word[], text: string, lexicon: Lexicon): Mention[] {
  const joinedPhrases = joinDishNames(splitPhrases(removeAlternatives(words), lexicon), lexicon);
  const phrases = joinedPhrases.flatMap((phrase) =>
    phrase.headWord ? phrase : splitAdjacentFoods(phrase, lexicon),
  );
  // Splitting can expose further names: "toast mac and cheese".
  const foodPhrases = (
    phrases.length > joinedPhrases.length ? joinDishNames(phrases, lexicon) : joinedPhrases
  ).filter(
    (phrase, index) =>
      (index > 0 && isUnknownMedium(phrase, text, lexicon)) || !isAdverbialPhrase(phrase, lexicon),
  );
  const mentions = markDroppedWords(foodPhrases, words, lexicon).map((phrase) => ({
    ...phrase,
    match: matchFood(
      resolveHomonym(phrase.words, phrase.measure, lexicon),
      lexicon,
      phrase.headWord,
    ),
  }));
  const distinctMentions = applyLaterAmounts(
    resolveRestatements(mentions, text, lexicon),
    text,
    lexicon,
  );
  return applyMenus(expandCombos(distinctMentions, words, lexicon), words, lexicon);
}
