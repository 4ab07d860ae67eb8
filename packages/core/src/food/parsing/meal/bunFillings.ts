import type { Lexicon } from '../matching/lexicon';
import { matchFood } from '../matching/matchFood';
import { scanWords } from '../matching/scanWords';
import { hasExplicitMeasure, type Mention } from './phrase';

const MAX_BUN_DISTANCE = 2;

/** Beside a bun that is listed as a food of its own, "hot dog" is the sausage and "burger" the patty. */
export function resolveBunFilling(
  mentions: readonly Mention[],
  index: number,
  lexicon: Lexicon,
): Mention {
  const mention = mentions[index] as Mention;
  const head = mention.match?.head ?? '';
  const { filling } = lexicon.getNoun(head);
  const isListedBun = (other: Mention): boolean => {
    if (!other.match?.noun.isBun || /without|madeOf|list/.test(other.relation)) return false;
    return other.relation === 'medium'
      ? hasExplicitMeasure(other)
      : other.words.some(({ term }) => lexicon.getNoun(term).filling === filling);
  };
  const neighbors = mentions.slice(
    Math.max(0, index - MAX_BUN_DISTANCE),
    index + MAX_BUN_DISTANCE + 1,
  );
  if (!filling || !neighbors.some(isListedBun)) return mention;
  const modifiers = mention.words.filter(({ term }) => term !== head);
  const match = matchFood([...modifiers, ...scanWords(filling, lexicon)], lexicon);
  // A corn dog is not a kind of frankfurter.
  const isOtherFood = match?.unexplainedWords.some(({ term }) => lexicon.isHead(term));
  return isOtherFood ? mention : { ...mention, match };
}
