import { getAisle, isCountable } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { matchFood } from '../matching/matchFood';
import { scanWords } from '../matching/scanWords';
import { isExactUnit } from '../measureUnits';
import { isContentWord } from '../vocabulary/wordClasses';
import { getPhraseRange, hasExplicitMeasure, hasTrailingMeasure, type Mention } from './phrase';

const MIN_SUMMARIZED_FOOD_COUNT = 2;
/** These patterns apply to the text between two mentions. */
const LIST_INTRODUCTION = /^[^.,;\n]*:\s*$|\b(including|such as)\b/i;
const ALIAS_INTRODUCTION = /\b(known as|aka|also called)\b/i;
const SUMMARY_INTRODUCTION =
  /\b(making|creating|to make|to create|(made|blended) into|(in|on|for) my)\b/i;

function getTextBetween(text: string, first: Mention, second: Mention): string {
  return text.slice(getPhraseRange(first).end, getPhraseRange(second).start);
}

/** Returns the term of the mention's content word if it has exactly one, otherwise ''. */
function getOnlyNoun({ words }: Mention): string {
  const [noun, ...otherNouns] = words.filter(isContentWord);
  return noun && otherNouns.length === 0 ? noun.term : '';
}

/** Resolves "a salad of 70 g of kale", "the yolk of an egg" and "a stack of three pancakes". */
function resolvePartitive(noun: Mention, food: Mention, lexicon: Lexicon): Mention[] {
  if (noun.match?.noun.isCompositeDish) return [noun, { ...food, relation: 'madeOf' }];
  const words = [...noun.words, ...food.words];
  const match = noun.match && matchFood(words, lexicon);
  const isPart = match?.confidence === 'high' && isCountable(match.food);
  return [{ ...food, relation: noun.relation, ...(isPart && { words, match }) }];
}

/** True for "fruit" in "fruit: an apple and a pear" and "cereal" in "cereal with 40 g of Trix". */
function isCategoryOf(category: Mention, next: Mention, text: string, lexicon: Lexicon): boolean {
  const noun = getOnlyNoun(category);
  const isSameAisle =
    next.match !== null &&
    (!category.match || getAisle(category.match.food) === getAisle(next.match.food));
  if (
    !lexicon.getNoun(noun).isFoodCategory ||
    category.relation === 'and' ||
    isExactUnit(category.measure?.unit ?? null)
  )
    return false;
  if (LIST_INTRODUCTION.test(getTextBetween(text, category, next)))
    return isSameAisle || lexicon.getNoun(noun).isGenericVegetable;
  return (
    isSameAisle &&
    /^(fruit|cereal)$/.test(noun) &&
    next.relation === 'with' &&
    hasExplicitMeasure(next)
  );
}

/** Merges two adjacent mentions of one food: "a soda, specifically a cola", "cake made from a mix". */
function mergeAppositions(mentions: readonly Mention[], text: string, lexicon: Lexicon): Mention[] {
  const results: Mention[] = [];
  for (const mention of mentions) {
    const { relation, measure } = mention;
    const previous = results.pop();
    if (!previous) {
      results.push(mention);
    } else if (
      relation === 'madeOf' &&
      lexicon.getNoun(getOnlyNoun(mention)).isUnderspecifiedNoun
    ) {
      results.push(hasTrailingMeasure(mention) ? { ...previous, measure } : previous);
    } else if (measure && previous.words.at(-1)?.text === 'of' && !hasTrailingMeasure(previous)) {
      results.push(...resolvePartitive(previous, mention, lexicon));
    } else if (isCategoryOf(previous, mention, text, lexicon)) {
      results.push({ ...mention, relation: previous.relation });
    } else if (relation === 'correction') {
      results.push({
        ...mention,
        relation: previous.relation,
        measure: measure ?? previous.measure,
      });
    } else {
      results.push(previous, mention);
    }
  }
  return results;
}

/**
 * Drops the mentions that add no food: "my coffee" after "a coffee", and "a sandwich" in "2 slices
 * of bread and 30 g of ham, making a sandwich".
 */
function removeBackReferences(
  mentions: readonly Mention[],
  text: string,
  lexicon: Lexicon,
): Mention[] {
  const heads = new Set<string>();
  let measuredCount = 0;
  return mentions.filter((mention, index) => {
    const { match, measure, words, relation } = mention;
    const previous = mentions[index - 1];
    const noun = getOnlyNoun(mention);
    const isRepeated = heads.has(noun) && words.some((word) => /^(the|my)$/.test(word.text));
    if (match?.head) heads.add(match.head);
    if (hasExplicitMeasure(mention)) measuredCount += 1;
    if (!match || !previous || hasExplicitMeasure(mention)) return true;
    const textBefore = getTextBetween(text, previous, mention);
    if (ALIAS_INTRODUCTION.test(textBefore)) return false;
    const isDefinition =
      relation === 'aside' &&
      [
        previous.match?.food.id,
        lexicon.catalog.getFood(previous.match?.food.id ?? '')?.product?.genericFoodId,
      ].includes(match.food.id);
    const isSummary =
      lexicon.getNoun(noun).isCompositeDish &&
      getAisle(match.food) !== 'bakery' &&
      measuredCount >= MIN_SUMMARIZED_FOOD_COUNT &&
      SUMMARY_INTRODUCTION.test(textBefore);
    return !isSummary && (measure !== null || !(isRepeated || isDefinition));
  });
}

/** True for a bun that is listed as a food of its own, unlike the one in "a burger on a bun". */
function isListedBun(mention: Mention, fillingName: string, lexicon: Lexicon): boolean {
  const { match, relation, words } = mention;
  if (!match?.noun.isBun || relation === 'without' || relation === 'madeOf') return false;
  return relation === 'medium'
    ? hasExplicitMeasure(mention)
    : words.some(({ term }) => lexicon.getNoun(term).filling === fillingName);
}

/** Beside its bun, "hot dog" is the sausage and "burger" the patty. */
function resolveFilling(mention: Mention, neighbors: Mention[], lexicon: Lexicon): Mention {
  const head = mention.match?.head ?? '';
  const fillingName = lexicon.getNoun(head).filling;
  if (
    !fillingName ||
    !neighbors.some((other) => isListedBun(other, fillingName, lexicon)) ||
    neighbors.some(({ words }) => words.some(({ text }) => text === fillingName))
  )
    return mention;
  const modifiers = mention.words.filter(({ term }) => term !== head);
  const match = matchFood([...modifiers, ...scanWords(fillingName, lexicon)], lexicon);
  // A corn dog is not a kind of frankfurter.
  return match?.unexplainedWords.some(({ term }) => lexicon.isHead(term))
    ? mention
    : { ...mention, match };
}

/** Rewrites `mentions` so that a food that the text names twice is counted once. */
export function resolveRestatements(
  mentions: readonly Mention[],
  text: string,
  lexicon: Lexicon,
): Mention[] {
  return removeBackReferences(mergeAppositions(mentions, text, lexicon), text, lexicon).map(
    (mention, index, others) =>
      resolveFilling(mention, others.slice(Math.max(0, index - 2), index + 3), lexicon),
  );
}
