import { resolveHomonym } from '../matching/homonyms';
import type { Lexicon } from '../matching/lexicon';
import { matchFood, type FoodMatch } from '../matching/matchFood';
import { isCompleteMatch, matchName } from '../matching/matchName';
import { scanWords } from '../matching/scanWords';
import { isContentWord } from '../vocabulary/wordClasses';
import { joinDishNames } from './joinDishNames';
import { hasExplicitMeasure, type Phrase } from './phrase';
import { splitAdjacentFoods } from './splitAdjacentFoods';
import { splitPhrases } from './splitPhrases';

/** A phrase that names one food, or tries to. */
export interface Mention extends Phrase {
  match: FoodMatch | null;
}

/** True for "at the coffee shop" or "на работе": after a preposition, only a whole name is food. */
function isCircumstance(phrase: Phrase, lexicon: Lexicon): boolean {
  const { relation, words } = phrase;
  if ((relation !== 'aside' && relation !== 'medium') || hasExplicitMeasure(phrase)) return false;
  // "cheese from the pizza" is only the cheese.
  if (words[0]?.text === 'from') return true;
  const match = matchName(words, lexicon);
  if (!isCompleteMatch(match) || match.missingWords.length > 0) return true;
  const lastContentWord = words.filter(isContentWord).pop();
  return match.unexplainedWords.some((word) =>
    relation === 'aside' ? isContentWord(word) : word === lastContentWord,
  );
}

/** Drops "my coffee" from "a coffee and a scone, with sugar in my coffee". */
function removeBackReferences(mentions: readonly Mention[]): Mention[] {
  const heads = new Set<string>();
  return mentions.filter(({ match, measure, words }) => {
    if (!match) return true;
    const isBackReference =
      !measure &&
      heads.has(match.head) &&
      words.filter(isContentWord).length === 1 &&
      words.some(({ text }) => /^(the|my)$/.test(text));
    heads.add(match.head);
    return !isBackReference;
  });
}

/** Lists the foods that `text` mentions, in order. */
export function listMentions(text: string, lexicon: Lexicon): Mention[] {
  const joinedPhrases = joinDishNames(splitPhrases(scanWords(text, lexicon), lexicon), lexicon);
  const phrases = joinedPhrases.flatMap((phrase) =>
    phrase.headWord ? phrase : splitAdjacentFoods(phrase, lexicon),
  );
  // Splitting can expose further names: "toast mac and cheese".
  const mentions = (
    phrases.length > joinedPhrases.length ? joinDishNames(phrases, lexicon) : joinedPhrases
  )
    .filter((phrase) => !isCircumstance(phrase, lexicon))
    .map((phrase) => ({
      ...phrase,
      match: matchFood(
        resolveHomonym(phrase.words, phrase.measure, lexicon),
        lexicon,
        phrase.headWord,
      ),
    }));
  return removeBackReferences(mentions);
}
