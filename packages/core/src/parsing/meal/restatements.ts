import type { Lexicon } from '../matching/lexicon';
import { matchFood } from '../matching/matchFood';
import { scanWords } from '../matching/scanWords';
import { createTermLookup, createTermPredicate } from '../text/terms';
import { isCompositeDish, isVagueNoun } from '../vocabulary/foodClasses';
import { isContentWord } from '../vocabulary/wordClasses';
import { hasExplicitMeasure, hasTrailingMeasure, type Mention } from './phrase';

const MIN_SUMMARIZED_FOOD_COUNT = 2;

/** By the name of the filling that the dish's own name can also mean. */
const findFillingName = createTermLookup({ frankfurter: 'dog hotdog', patty: 'burger hamburger' });
const isBun = createTermPredicate('bun roll');

/** True for "a stack" in "a stack of three pancakes" and "a salad" in "a salad of 70 g of kale". */
function isCollectiveNoun({ words }: Mention, next: Mention): boolean {
  return next.measure !== null && words[words.length - 1]?.text === 'of';
}

/** True for "a mix" in "cake made from a mix". */
function isVagueSource({ relation, words }: Mention): boolean {
  return (
    relation === 'madeOf' && words.every((word) => !isContentWord(word) || isVagueNoun(word.term))
  );
}

/** Merges two adjacent mentions of one food: "a soda, specifically a cola". */
function mergeAppositions(mentions: readonly Mention[]): Mention[] {
  const results: Mention[] = [];
  for (const mention of mentions) {
    const previous = results[results.length - 1];
    const isCorrection = mention.relation === 'correction';
    if (previous && isVagueSource(mention)) {
      const measure = hasTrailingMeasure(mention) ? mention.measure : previous.measure;
      results[results.length - 1] = { ...previous, measure };
    } else if (!previous || !(isCorrection || isCollectiveNoun(previous, mention))) {
      results.push(mention);
    } else if (!isCorrection && isCompositeDish(previous.match?.head ?? '')) {
      results.push({ ...mention, relation: 'madeOf' });
    } else {
      const measure = mention.measure ?? previous.measure;
      results[results.length - 1] = { ...mention, relation: previous.relation, measure };
    }
  }
  return results;
}

/**
 * Drops the mentions that add no food: "my coffee" after "a coffee", and "a sandwich" in
 * "2 slices of bread and 30 g of ham for a sandwich".
 */
function removeBackReferences(mentions: readonly Mention[]): Mention[] {
  const heads = new Set<string>();
  let measuredCount = 0;
  return mentions.filter((mention) => {
    const { match, measure, words, relation } = mention;
    const head = match?.head ?? '';
    const nouns = words.filter(isContentWord);
    const isRepeated =
      !measure && heads.has(head) && words.some(({ text }) => /^(the|my)$/.test(text));
    const isSummary =
      (relation === 'aside' || relation === 'medium') &&
      isCompositeDish(head) &&
      measuredCount >= MIN_SUMMARIZED_FOOD_COUNT &&
      (measure !== null || words.some(({ text }) => /^(the|my)$/.test(text)));
    if (match) heads.add(head);
    if (hasExplicitMeasure(mention)) measuredCount += 1;
    return hasExplicitMeasure(mention) || nouns.length > 1 || !(isRepeated || isSummary);
  });
}

/** True for a bun that is listed as a food of its own, unlike the one in "a burger on a bun". */
function isListedBun(mention: Mention, fillingName: string): boolean {
  const { match, relation, words } = mention;
  if (!isBun(match?.head ?? '') || relation === 'without' || relation === 'madeOf') return false;
  return relation === 'medium'
    ? hasExplicitMeasure(mention)
    : words.some(({ term }) => findFillingName(term) === fillingName);
}

/** Beside its bun, "hot dog" is the sausage and "burger" the patty. */
function resolveFilling(mention: Mention, neighbors: Mention[], lexicon: Lexicon): Mention {
  const head = mention.match?.head ?? '';
  const fillingName = findFillingName(head);
  if (
    !fillingName ||
    !neighbors.some((other) => isListedBun(other, fillingName)) ||
    neighbors.some(({ words }) => words.some(({ text }) => text === fillingName))
  )
    return mention;
  const modifiers = mention.words.filter(({ term }) => term !== head);
  const match = matchFood([...modifiers, ...scanWords(fillingName, lexicon)], lexicon);
  return { ...mention, match };
}

/** Rewrites `mentions` so that a food that the text names twice is counted once. */
export function resolveRestatements(mentions: readonly Mention[], lexicon: Lexicon): Mention[] {
  return removeBackReferences(mergeAppositions(mentions)).map((mention, index, others) =>
    resolveFilling(mention, others.slice(Math.max(0, index - 2), index + 3), lexicon),
  );
}
