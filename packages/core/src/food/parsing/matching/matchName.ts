import { roundTo } from '../../../platform/common/numbers';
import { isCyrillic, WORD_PATTERNS } from '../text/terms';
import { isContentWord, isFoodWord, isProductWord, type Word } from '../vocabulary/wordClasses';
import { selectHeadWord, type FoodName, type NameWord } from './foodNames';
import type { Lexicon } from './lexicon';

export interface NameMatch {
  name: FoodName;
  /** The name's words that the phrase lacks. */
  missingWords: NameWord[];
  /** The phrase's content and variant words that the name lacks. */
  unexplainedWords: Word[];
}

const MATCHED_WEIGHTS = { content: 0.6, variant: 0.7, neutral: 0.45, filler: 0.2 };
const MISSING_WEIGHTS = { content: 1.1, variant: 0.8, neutral: 0.5, filler: 0.8 };
const SCORE_WEIGHTS = {
  sameHead: 1.5,
  /** The word before the head is the same in the phrase and the name. */
  sameHeadModifier: 0.5,
  /** Per content word of the phrase that any name of the food has. */
  termOfFood: 0.55,
  substituteModifier: 0.2,
  synonym: 0.55,
  /** Decreases with the distance between the name's fat percentage and the phrase's. */
  nearestPercentage: 0.6,
  derivedAdjective: 0.55,
  /** Multiplied by the usage count, up to `maxUsage`; less than any word's weight. */
  usage: 0.01,
  maxUsage: 0.15,
  rank: -1e-9,
};
const DERIVATION_PREFIX_LENGTH = 4;
const MIN_STEM_LENGTH = 3;

interface Query {
  words: readonly Word[];
  weightsByTerm: Map<string, number>;
  /** The first letters of several Russian content words, from which a name's adjective may derive. */
  derivationPrefixes: Set<string>;
  head: string;
  headSynonyms: readonly string[];
  percentage: number | undefined;
  headModifier: string | undefined;
}

export function findHeadWord(words: readonly Word[], lexicon: Lexicon): Word | undefined {
  const nouns: Word[] = [];
  for (const word of words) {
    // The head of "juice of a lemon" and of "hot dog on a bun" precedes the preposition.
    const prepositions = word.kind === 'name' ? ['on', 'in', 'with'] : ['of', 'from'];
    if (nouns.length > 0 && prepositions.includes(word.text)) break;
    if (isContentWord(word) && lexicon.isHead(word.term)) nouns.push(word);
  }
  return nouns.find(isProductWord) ?? selectHeadWord(nouns);
}

/** True for a noun and its adjective, such as "грибами" and "грибной". */
function hasCommonRoot(first: NameWord, second: NameWord): boolean {
  const prefixLength = Math.min(DERIVATION_PREFIX_LENGTH, first.term.length, second.term.length);
  return (
    first.text.slice(0, prefixLength) === second.text.slice(0, prefixLength) &&
    isContentWord(first) &&
    isContentWord(second) &&
    WORD_PATTERNS.russianAdjective.test(first.text) !==
      WORD_PATTERNS.russianAdjective.test(second.text)
  );
}

function createQuery(words: readonly Word[], headWord: Word | null, lexicon: Lexicon): Query {
  const weightsByTerm = new Map<string, number>();
  for (const word of words) {
    const weight = isContentWord(word) ? SCORE_WEIGHTS.synonym : SCORE_WEIGHTS.substituteModifier;
    for (const term of lexicon.listSubstitutes(word.term))
      weightsByTerm.set(term, (weightsByTerm.get(term) ?? 0) + weight);
  }
  for (const { term, wordClass } of words) weightsByTerm.set(term, MATCHED_WEIGHTS[wordClass]);
  const russianWords = words.filter((word) => isContentWord(word) && isCyrillic(word.text));
  const prefixes = russianWords.map(({ text }) => text.slice(0, MIN_STEM_LENGTH));
  const label = words.find(({ term }) => term.endsWith('%') && term !== '100%');
  const [{ listSubstitutes }, head] = [lexicon, headWord?.term ?? ''];
  const modifier = headWord ? words[words.indexOf(headWord) - 1] : undefined;
  return {
    words,
    weightsByTerm,
    derivationPrefixes: new Set(prefixes.length > 1 ? prefixes : []),
    percentage: label && parseFloat(label.term),
    head,
    headSynonyms: listSubstitutes(head).filter((term) => listSubstitutes(term).includes(head)),
    headModifier: modifier?.kind === 'label' ? undefined : modifier?.term,
  };
}

function getWordWeight(word: NameWord, query: Query): number | undefined {
  const weight = query.weightsByTerm.get(word.term);
  if (weight !== undefined) return weight;
  if (query.percentage !== undefined && word.term.endsWith('%')) {
    const distance = Math.abs(Math.log((1 + parseFloat(word.term)) / (1 + query.percentage)));
    return SCORE_WEIGHTS.nearestPercentage / (1 + distance);
  }
  const isDerived =
    query.derivationPrefixes.has(word.text.slice(0, MIN_STEM_LENGTH)) &&
    query.words.some((other) => other.term !== query.head && hasCommonRoot(word, other));
  return isDerived ? SCORE_WEIGHTS.derivedAdjective : undefined;
}

/** Returns -Infinity when `name` cannot be the food that `query` describes. */
function scoreName(name: FoodName, query: Query): number {
  const hasSameHead = name.head === query.head || query.headSynonyms.includes(name.head);
  // Most candidates end here: the phrase lacks their head noun.
  const hasHead = hasSameHead || query.weightsByTerm.has(name.head);
  if (!hasHead && !query.derivationPrefixes.has(name.head.slice(0, MIN_STEM_LENGTH)))
    return -Infinity;
  let score = 0;
  let isComplete = true;
  // An indexed loop: this is the parser's hot path, and iterators are slow without a JIT.
  for (let index = 0; index < name.words.length; index += 1) {
    const word = name.words[index] as NameWord;
    const weight = getWordWeight(word, query);
    score += weight ?? -MISSING_WEIGHTS[word.wordClass];
    if (weight === undefined) {
      if (word.wordClass === 'content') isComplete = false;
      if ((!isComplete && !hasSameHead) || name.isBranded || name.noun.isUnderspecifiedNoun)
        return -Infinity;
    }
    if (word.term === query.headModifier && name.words[index + 1]?.term === query.head)
      score += SCORE_WEIGHTS.sameHeadModifier;
  }
  // Any dip is closer to "spinach dip" than spinach is; chicken breast is not "goose breast".
  const isSameKind = hasSameHead && (isComplete || name.noun.isCompoundHead);
  return isSameKind ? score + SCORE_WEIGHTS.sameHead : score;
}

function describeMatch(name: FoodName, query: Query, lexicon: Lexicon): NameMatch {
  const isExplained = (word: Word): boolean => {
    const terms = [word.term, ...lexicon.listSubstitutes(word.term)];
    return name.words.some((own) => terms.includes(own.term) || hasCommonRoot(own, word));
  };
  return {
    name,
    missingWords: name.words.filter((word) => getWordWeight(word, query) === undefined),
    unexplainedWords: query.words.filter((word) => isFoodWord(word) && !isExplained(word)),
  };
}

/**
 * Lists the best name of each of the `limit` foods that best describe `words`, whatever their order.
 * A null `headWord` favors no noun.
 */
export function rankNames(
  words: readonly Word[],
  lexicon: Lexicon,
  limit: number,
  headWord: Word | null = findHeadWord(words, lexicon) ?? null,
): NameMatch[] {
  const query = createQuery(words, headWord, lexicon);
  let candidates: { name: FoodName; score: number }[] = [];
  let minScore = -Infinity;
  const terms = [...new Set(words.filter(isContentWord).map(({ term }) => term))];
  const foodIdSets = terms.map(lexicon.getFoodIds);
  const maxBonus = SCORE_WEIGHTS.termOfFood * terms.length + SCORE_WEIGHTS.maxUsage;
  terms.forEach((term) => {
    lexicon.listNames(term).forEach((name) => {
      let score = scoreName(name, query);
      if (score + maxBonus <= minScore) return;
      const { foodId } = name;
      score += SCORE_WEIGHTS.termOfFood * foodIdSets.filter((ids) => ids.has(foodId)).length;
      const usageCount = lexicon.usageCounts?.get(foodId) ?? 0;
      score += Math.min(SCORE_WEIGHTS.maxUsage, SCORE_WEIGHTS.usage * usageCount);
      // Rounding keeps equal sums equal in any order of addition.
      score = roundTo(score, 4) + name.rank * SCORE_WEIGHTS.rank;
      if (score <= minScore) return;
      const sameFood = candidates.find((candidate) => candidate.name.foodId === foodId);
      if (sameFood && sameFood.score >= score) return;
      candidates = [...candidates.filter((candidate) => candidate !== sameFood), { name, score }]
        .sort((first, second) => second.score - first.score)
        .slice(0, limit);
      minScore = candidates[limit - 1]?.score ?? -Infinity;
    });
  });
  return candidates.map(({ name }) => describeMatch(name, query, lexicon));
}

export function matchName(
  words: readonly Word[],
  lexicon: Lexicon,
  headWord?: Word | null,
): NameMatch | null {
  return rankNames(words, lexicon, 1, headWord)[0] ?? null;
}

/** True when the phrase has every content word of the name. */
export function isCompleteMatch(match: NameMatch | null): match is NameMatch {
  return match !== null && !match.missingWords.some(isContentWord);
}
