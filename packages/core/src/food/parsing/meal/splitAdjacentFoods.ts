import type { Aisle } from '../../catalog/catalogTypes';
import { getAisle, isCondiment, isDrink } from '../foodTraits';
import { isIgnoredInName, type FoodName } from '../matching/foodNames';
import type { Lexicon } from '../matching/lexicon';
import { isSameKind } from '../matching/matchFood';
import { matchName, type NameMatch } from '../matching/matchName';
import { isCyrillic } from '../text/terms';
import { isContentWord, isPluralWord, isProductWord, type Word } from '../vocabulary/wordClasses';
import { hasTrailingMeasure, type Phrase } from './phrase';

const MAX_NAME_WORD_COUNT = 6;
const FLAVOR_AISLES: readonly Aisle[] = ['produce', 'spices', 'condiments'];

/** The words from the end of the previous span through one whole food name. */
interface NameSpan {
  words: Word[];
  match: NameMatch;
}

/** Finds the longest run of words at `index` that is exactly one name. */
function readName(
  words: readonly Word[],
  index: number,
  lexicon: Lexicon,
): { match: NameMatch; endIndex: number } | null {
  for (
    let endIndex = Math.min(words.length, index + MAX_NAME_WORD_COUNT);
    endIndex > index;
    endIndex -= 1
  ) {
    const run = words.slice(index, endIndex);
    const terms = run.filter(({ text }) => !isIgnoredInName(text)).map(({ term }) => term);
    const isRunName = (name: FoodName): boolean =>
      name.words.length === terms.length && name.words.every(({ term }) => terms.includes(term));
    const hasName = lexicon.listNames(run.find(isContentWord)?.term ?? '').some(isRunName);
    const match = hasName ? matchName(run, lexicon) : null;
    if (match) return { match, endIndex };
  }
  return null;
}

function listNameSpans(words: readonly Word[], lexicon: Lexicon): NameSpan[] {
  const spans: NameSpan[] = [];
  let spanStartIndex = 0;
  for (let index = 0; index < words.length;) {
    const reading = readName(words, index, lexicon);
    index = reading?.endIndex ?? index + 1;
    if (reading) {
      spans.push({ words: words.slice(spanStartIndex, index), match: reading.match });
      spanStartIndex = index;
    }
  }
  spans[spans.length - 1]?.words.push(...words.slice(spanStartIndex));
  return spans;
}

function isOneFood(
  first: NameSpan,
  second: NameSpan,
  { measure }: Phrase,
  lexicon: Lexicon,
): boolean {
  const [firstName, secondName] = [first.match.name, second.match.name];
  const isBakery = getAisle(firstName.food) === 'bakery';
  if (firstName.food === secondName.food || /^(or|of|или)$/.test(second.words[0]?.text ?? ''))
    return true;
  // "Lactaid milk" repeats the noun of the first food's other names.
  const isOwnNoun = ({ foodId, head }: FoodName): boolean =>
    foodId === firstName.foodId && head === secondName.head;
  if (secondName.words.length === 1 && lexicon.listNames(secondName.head).some(isOwnNoun))
    return true;
  // Produce, a spice or a sauce beside a product is its flavor: "Doritos ranch".
  const flavor = [firstName, secondName].filter(({ words }) => !words.some(isProductWord));
  if (flavor.length < 2)
    return flavor.some(
      ({ food, noun }) => noun.isFlavoring || FLAVOR_AISLES.includes(getAisle(food)),
    );
  if (isCyrillic(firstName.head))
    return firstName.words.length === 1 && isSameKind(secondName, firstName);
  if (isSameKind(firstName, secondName)) return measure !== null || !isDrink(firstName.food);
  if (measure?.unit)
    return !isDrink(secondName.food) || !(isBakery || first.words.some(isPluralWord));
  const isModifier =
    !first.words.some(isPluralWord) &&
    !isDrink(firstName.food) &&
    firstName.food.ingredients.length === 0;
  return (
    isModifier &&
    (firstName.noun.isFlavoring ||
      (isBakery ? secondName.noun.isBreadDish : secondName.noun.isCompoundHead))
  );
}

/** True when the spans may be one food that the catalog lacks: "falafel pita", "Snickers almond". */
function isPossibleName(first: NameSpan, second: NameSpan): boolean {
  const [firstName, secondName] = [first.match.name, second.match.name];
  if (isDrink(firstName.food) || isDrink(secondName.food))
    return isCondiment(firstName.food) && !isCyrillic(firstName.head);
  return (
    first.words.some(isProductWord) ||
    firstName.noun.isCompositeDish ||
    (getAisle(firstName.food) === 'other' && secondName.noun.isMeatSpecies) ||
    (!first.words.some(isPluralWord) &&
      (secondName.noun.isCompoundHead ||
        (!isCyrillic(firstName.head) && ['other', 'bakery'].includes(getAisle(secondName.food)))))
  );
}

/** Splits a phrase that lists foods without punctuation, as dictated text does. */
export function splitAdjacentFoods(phrase: Phrase, lexicon: Lexicon): Phrase[] {
  const { measure, words, relation } = phrase;
  if (words.filter((word) => isContentWord(word) && lexicon.isHead(word.term)).length < 2)
    return [phrase];
  const groups: Word[][] = [];
  const guessIndexes = new Set<number>();
  listNameSpans(words, lexicon).forEach((span, index, spans) => {
    const previous = spans[index - 1];
    if (previous && isOneFood(previous, span, phrase, lexicon)) {
      groups[groups.length - 1]?.push(...span.words);
      return;
    }
    if (previous && isPossibleName(previous, span)) guessIndexes.add(groups.length - 1);
    groups.push([...span.words]);
  });
  if (groups.length < 2) return [phrase];
  const measuredIndex = hasTrailingMeasure(phrase) ? groups.length - 1 : 0;
  // After "without", only the dish tells a second omission from the next food.
  const laterRelation = relation === 'without' ? 'and' : 'comma';
  return groups.map((groupWords, index) => ({
    relation: index === 0 || relation === 'aside' ? relation : laterRelation,
    measure: index === measuredIndex ? measure : null,
    words: groupWords,
    isGuess: guessIndexes.has(index),
  }));
}
