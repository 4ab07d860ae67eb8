import { resolveHomonym } from '../matching/homonyms';
import type { Lexicon } from '../matching/lexicon';
import { matchFood } from '../matching/matchFood';
import { isCompleteMatch, matchName } from '../matching/matchName';
import { scanWords } from '../matching/scanWords';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import { joinDishNames } from './joinDishNames';
import { mergeLengths } from './lengths';
import { applyMenus } from './menus';
import { hasExplicitMeasure, type Mention, type Phrase } from './phrase';
import { mergeProductNames } from './productNames';
import { resolveRestatements } from './restatements';
import { markDroppedWords } from './reviewMarks';
import { rewriteWords } from './rewrites';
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
  const match = matchName(words, lexicon);
  if (!isCompleteMatch(match) || match.missingWords.length > 0) return true;
  const lastContentWord = words.filter(isContentWord).pop();
  return match.unexplainedWords.some((word) => word === lastContentWord);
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
  return applyMenus(resolveRestatements(mentions, words, lexicon), words, lexicon);
}
