import { isCountable, isDrink } from '../foodTraits';
import type { FoodName } from '../matching/foodNames';
import type { Lexicon } from '../matching/lexicon';
import { matchFood } from '../matching/matchFood';
import { findHeadWord } from '../matching/matchName';
import { isExactUnit } from '../measureUnits';
import { scanWords } from '../matching/scanWords';
import { formatCueText } from '../statements/statements';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import { isInflected } from './assignMeasures';
import { hasIngredient } from './dishIngredients';
import { MIN_BARE_GRAMS } from './mealAmounts';
import {
  getPhraseRange,
  hasExplicitMeasure,
  hasTrailingMeasure,
  isPartitive,
  type Mention,
} from './phrase';

/** Returns the term of the mention's content word if it has exactly one, otherwise ''. */
function getOnlyNoun({ words }: Mention): string {
  const [noun, otherNoun] = words.filter(isContentWord);
  return noun && !otherNoun ? noun.term : '';
}

/** True when `specific` is a kind of `generic`: "cheese, cheddar", «коровка, 2 конфеты». */
function isSubtype(specific: Mention, generic: Mention, lexicon: Lexicon): boolean {
  const food = lexicon.catalog.getFood(specific.match?.food.id ?? '');
  const foodId = food?.product?.genericFoodId ?? food?.id;
  if (food?.product && foodId === generic.match?.food.id) return true;
  const noun = getOnlyNoun(generic);
  const { isCategoryNoun, isAssembledDish } = lexicon.getNoun(noun);
  const isOwnName = (name: FoodName): boolean => name.head === noun && name.foodId === foodId;
  const isOtherNoun = isCategoryNoun && !isAssembledDish && specific.match?.head !== noun;
  return isOtherNoun && lexicon.listNames(noun).some(isOwnName);
}

/** Merges two adjacent mentions of one food: "the yolk of an egg", "fruit: an apple". */
function mergeAppositions(previous: Mention, mention: Mention, lexicon: Lexicon): Mention[] | null {
  const { relation, measure } = mention;
  const merged = { ...mention, relation: previous.relation };
  const { isFoodCategory } = lexicon.getNoun(getOnlyNoun(previous));
  const hasSameHead = previous.match?.head === mention.match?.head;
  const isApposition = relation === 'comma' && !(measure && previous.measure);
  if (relation === 'correction' || (isApposition && isSubtype(mention, previous, lexicon)))
    return [{ ...merged, measure: measure ?? previous.measure }];
  if (isApposition && measure && !measure.unit && isSubtype(previous, mention, lexicon))
    return [{ ...previous, measure }];
  if (relation === 'list' && (isFoodCategory || hasSameHead)) return [merged];
  if (!measure || previous.words.at(-1)?.text !== 'of' || hasTrailingMeasure(previous)) return null;
  if (previous.match?.noun.isCompositeDish) return [previous, { ...mention, relation: 'madeOf' }];
  const words = [...previous.words, ...mention.words];
  const match = previous.match && matchFood(words, lexicon);
  const isPart = match?.confidence === 'high' && isCountable(match.food);
  return [isPart ? { ...merged, words, match } : merged];
}

/** True when `mention` gives the amount of `earlier`: "eggs with cheese, 3 eggs". */
function isRepetition(earlier: Mention, mention: Mention, lexicon: Lexicon): boolean {
  const { match, measure, innerRelation, relation } = earlier;
  if (!match || measure || innerRelation || (relation === 'with' && isDrink(match.food)))
    return false;
  // Peanut butter is not the butter before it, but beef tacos are the tacos.
  const bareCount = [earlier, mention].filter(getOnlyNoun).length + Number(match.noun.isBreadDish);
  // The genitive of «орехов 20 г» refers back.
  const isReference =
    hasTrailingMeasure(mention) && isInflected(findHeadWord(mention.words, lexicon), lexicon);
  const isSameFood = bareCount > 1 || isReference || match.food === mention.match?.food;
  return (
    /comma|separate|and|list/.test(mention.relation) && hasExplicitMeasure(mention) && isSameFood
  );
}

function applyRepetition(
  earlier: Mention,
  { measure, words, match }: Mention,
  lexicon: Lexicon,
): void {
  const { start } = getPhraseRange(earlier);
  const range = { start, end: start };
  const newWords = words.filter(({ term }) => !earlier.words.some((word) => word.term === term));
  if (getOnlyNoun(earlier) && newWords.some(isContentWord)) earlier.match = match;
  // In "pasta with pesto, the pasta was 100 g" the amount is that of one ingredient.
  earlier.isGuess ||= !!earlier.headWord && !!measure;
  earlier.words = [...earlier.words, ...newWords.map((word) => ({ ...word, ...range }))];
  if (!earlier.headWord && newWords.some(({ wordClass }) => wordClass === 'variant'))
    earlier.match = matchFood(earlier.words, lexicon) ?? earlier.match;
  if (measure) earlier.measure = { ...measure, ...range };
}

/** Applies an amount without a noun to the last dish: "pizza. 3 slices", "a beer, then two more". */
function applyLaterAmount(
  results: Mention[],
  mention: Mention,
  leadWords: Word[],
  lexicon: Lexicon,
): boolean {
  const dish = results.findLast(({ relation }) => !/with|medium|madeOf/.test(relation));
  if (
    !dish?.match ||
    !mention.measure ||
    !hasExplicitMeasure(mention) ||
    /with|without|aside/.test(mention.relation)
  )
    return false;
  const { quantity, unit } = mention.measure;
  const isSameUnit = !unit || unit === dish.measure?.unit;
  const measure = { ...mention.measure, unit: unit ?? dish.measure?.unit ?? null };
  if (
    !unit &&
    ((quantity ?? 1) < 1 || isExactUnit(measure.unit) !== (quantity ?? 1) >= MIN_BARE_GRAMS)
  )
    return false;
  const text = formatCueText([...leadWords, ...mention.words]);
  const isAnd = mention.relation === 'and' && !!unit && isSameUnit;
  if (lexicon.hasCue(text, 'addition') || (isAnd && !lexicon.hasCue(text, 'finalAmount'))) {
    const words = dish.words.map((word) => ({ ...word, start: measure.start, end: measure.end }));
    return results.push({ ...dish, relation: 'separate', words, measure }) > 0;
  }
  const isCorrected = mention.relation === 'correction' || lexicon.hasCue(text, 'finalAmount');
  if (hasExplicitMeasure(dish) && !isCorrected) return false;
  applyRepetition(dish, { ...mention, measure }, lexicon);
  // After several foods, the amount may be another one's.
  dish.isGuess ||= results.length > 1 && !isCorrected;
  return true;
}

/** Beside a bun that is listed as a food of its own, "hot dog" is the sausage and "burger" the patty. */
function resolveFilling(mention: Mention, neighbors: Mention[], lexicon: Lexicon): Mention {
  const head = mention.match?.head ?? '';
  const { filling } = lexicon.getNoun(head);
  const isListed = (bun: Mention): boolean =>
    bun.relation === 'medium'
      ? hasExplicitMeasure(bun)
      : bun.words.some(({ term }) => lexicon.getNoun(term).filling === filling);
  const buns = neighbors.filter(
    ({ match, relation }) => match?.noun.isBun && !/without|madeOf|list/.test(relation),
  );
  if (!filling || !buns.some(isListed)) return mention;
  const modifiers = mention.words.filter(({ term }) => term !== head);
  const match = matchFood([...modifiers, ...scanWords(filling, lexicon)], lexicon);
  // A corn dog is not a kind of frankfurter.
  const isOtherFood = match?.unexplainedWords.some(({ term }) => lexicon.isHead(term));
  return isOtherFood ? mention : { ...mention, match };
}

/** Rewrites `mentions` so that a food that the text names twice is counted once. */
export function resolveRestatements(
  mentions: readonly Mention[],
  words: readonly Word[],
  lexicon: Lexicon,
): Mention[] {
  const results: Mention[] = [];
  let occasionIndex = 0;
  let previousEnd = 0;
  let isObtained = false;
  for (const mention of mentions) {
    const { match, relation } = mention;
    const { start, end } = getPhraseRange(mention);
    const leadWords = words.filter((word) => word.start >= previousEnd && word.start < end);
    const lead = formatCueText(leadWords);
    const previous = results.at(-1);
    previousEnd = end;
    if (!mention.words.some(isContentWord)) {
      const isAmount = mention.measure?.quantity ?? isPartitive(mention);
      if (applyLaterAmount(results, mention, leadWords, lexicon) || !isAmount) continue;
    }
    if (lexicon.hasCue(lead, 'newOccasion')) occasionIndex = results.length;
    const isDefinite = leadWords.some(
      (word) => /^(the|my)$/.test(word.text) && word.end + 1 >= start,
    );
    const candidates = results.slice(isDefinite ? 0 : occasionIndex);
    const same = candidates.findLast((other) => match?.head && other.match?.head === match.head);
    const part = isDefinite ? match : null;
    const dishIndex = results.findLastIndex(
      (other) => other.match && hasIngredient(other.match.food, part, lexicon),
    );
    // "Only ate half the fries" limits one food and leaves the others.
    const isShare = (mention.measure?.quantity ?? 1) < 1 && !!same;
    const isExclusive =
      (isObtained || !!same || dishIndex >= 0) && !isShare && lexicon.hasCue(lead, 'exclusive');
    isObtained ||= lexicon.hasCue(lead, 'purchase');
    if (isExclusive)
      for (const other of results.slice(occasionIndex)) other.isSkipped = other !== same;
    const isSummary =
      lexicon.getNoun(getOnlyNoun(mention)).isCompositeDish &&
      (relation === 'aside' || results.filter(hasExplicitMeasure).length > 1) &&
      lexicon.hasCue(lead, 'summary');
    if (previous && !hasExplicitMeasure(mention) && (isSummary || lexicon.hasCue(lead, 'alias')))
      continue;

    // In "chicken sandwich, the chicken was 4 oz" the dish has no recipe to resize.
    const isNamePart = previous?.words.some(({ term }) => term === part?.head);
    const apposition = previous && mergeAppositions(previous, mention, lexicon);
    if (apposition) results.splice(-1, 1, ...apposition);
    else if (same && isDefinite && lead.includes(' skipped ')) same.isSkipped = true;
    else if (relation === 'without') results.push(mention);
    else if (same && (isDefinite || isExclusive || isRepetition(same, mention, lexicon)))
      applyRepetition(same, mention, lexicon);
    else if (dishIndex >= 0 && hasExplicitMeasure(mention) && !isExclusive)
      results.splice(dishIndex + 1, 0, { ...mention, relation: 'with', isIngredientAmount: true });
    else results.push(isNamePart ? { ...mention, isGuess: true } : mention);
  }
  return results.map((mention, index) =>
    resolveFilling(mention, results.slice(Math.max(0, index - 2), index + 3), lexicon),
  );
}
