import {
  getAisle,
  hasMeat,
  isCondiment,
  isCountable,
  isDrink,
  isMeat,
  isProduct,
} from '../foodTraits';
import { isIgnoredInName, type FoodName } from '../matching/foodNames';
import type { Lexicon } from '../matching/lexicon';
import { isSameKind } from '../matching/matchFood';
import { matchName } from '../matching/matchName';
import { isCyrillic } from '../text/terms';
import { isContentWord, isPluralWord, isProductWord, type Word } from '../vocabulary/wordClasses';
import { isAdjective } from './assignMeasures';
import { hasIngredient } from './dishIngredients';
import { hasTrailingMeasure, type Phrase } from './phrase';

const MAX_NAME_WORD_COUNT = 6;

/** The words from the end of the previous span through one whole food name. */
interface NameSpan {
  words: Word[];
  name: FoodName;
}

/** Divides `words` after each longest run that is exactly one name. */
function listNameSpans(words: readonly Word[], lexicon: Lexicon): NameSpan[] {
  const spans: NameSpan[] = [];
  let startIndex = 0;
  for (let index = 0; index < words.length; index = Math.max(index + 1, startIndex)) {
    for (const run = words.slice(index, index + MAX_NAME_WORD_COUNT); run.length > 0; run.pop()) {
      const terms = run.filter(({ text }) => !isIgnoredInName(text)).map(({ term }) => term);
      const isRunName = (name: FoodName): boolean =>
        name.words.length === terms.length && name.words.every(({ term }) => terms.includes(term));
      const match =
        lexicon.listNames(run.findLast(isContentWord)?.term ?? '').some(isRunName) &&
        matchName(run, lexicon);
      if (!match) continue;
      spans.push({ words: words.slice(startIndex, index + run.length), name: match.name });
      startIndex = index + run.length;
      break;
    }
  }
  spans.at(-1)?.words.push(...words.slice(startIndex));
  return spans;
}

/** "Glucerna shake" and «лимонад тархун» add the category of one drink. */
function isOneDrink(first: FoodName, second: FoodName): boolean {
  const isCategory = ({ words, noun, food }: FoodName): boolean =>
    !words[1] && noun.isCategoryNoun && !isProduct(food);
  return isDrink(first.food) && isDrink(second.food) && isCategory(first) !== isCategory(second);
}

/** In English, the first noun may be a kind, filling or flavor of the second. */
function isEnglishCompound(
  { name: first, words }: NameSpan,
  second: FoodName,
  phrase: Phrase,
  lexicon: Lexicon,
): boolean {
  const { measure } = phrase;
  if (isSameKind(first, second)) return measure !== null || !isDrink(first.food);
  const isFilling =
    first.noun.isBreadDish || (first.food.ingredients.length > 0 && isCountable(first.food))
      ? second.noun.isMeatSpecies
      : first.noun.isMeatSpecies && second.noun.isBreadDish;
  if (isFilling) return true;
  if (words.some(isPluralWord)) return !!measure?.unit && !isDrink(second.food);
  // The counts of "3 beef taquitos" and "an orange popsicle" are those of the last noun.
  const isFlavor = !!measure && getAisle(first.food) === 'produce' && !isDrink(second.food);
  const isCounted = (measure?.quantity ?? 1) > 1 ? phrase.words.some(isPluralWord) : isFlavor;
  const isLeading = words[0] === phrase.words[0];
  if (measure?.unit || (isCounted && isLeading)) return true;
  // "Shrimp pad thai" names an ingredient; "pork chop green beans" lists two foods.
  if (hasIngredient(second.food, first, lexicon)) return true;
  const isMeatDish = hasMeat(second.food) && !isMeat(second.food);
  if (isMeat(first.food) && (isMeatDish || second.words[1])) return isMeatDish;
  const isHead =
    getAisle(first.food) === 'bakery' ? second.noun.isBreadDish : second.noun.isCompoundHead;
  const isPlainFood = !isDrink(first.food) && first.food.ingredients.length === 0;
  // Inside a list, as in "toast peanut butter banana", a flavoring is a food of its own.
  return isPlainFood && (isHead || (first.noun.isFlavoring && isLeading));
}

function isOneFood(previous: NameSpan, span: NameSpan, phrase: Phrase, lexicon: Lexicon): boolean {
  const [first, second] = [previous.name, span.name];
  if (first.food === second.food || isOneDrink(first, second)) return true;
  const isSweetKind = first.noun.isCategoryNoun && /snacks|frozen/.test(getAisle(first.food));
  // In Russian, the noun after a pizza, a cake or a sweet is its sort: «пицца цезарь».
  if (isCyrillic(first.head) && (isSweetKind || first.noun.isSlicedDish))
    return !isDrink(second.food);
  // Produce or a sauce beside a product is its flavor: "Doritos ranch".
  const flavors = [first, second].filter((name) => !name.words.some(isProductWord));
  if (flavors.length < 2)
    return flavors.some(
      ({ food, noun }) => noun.isFlavoring || getAisle(food) === 'produce' || isCondiment(food),
    );
  if (!isCyrillic(first.head)) return isEnglishCompound(previous, second, phrase, lexicon);
  const isModifier = (word: Word): boolean => isAdjective(word, lexicon);
  if (span.words.filter(isContentWord).every(isModifier)) return true;
  return !first.words[1] && (previous.words.every(isModifier) || isSameKind(second, first));
}

/** True when the spans may be one food that the catalog lacks: "falafel pita", "Snickers almond". */
function isPossibleName({ name, words }: NameSpan, { food }: FoodName, spanCount: number): boolean {
  if (isDrink(name.food) !== isDrink(food)) return false;
  const isPossibleHead = spanCount === 2 || /other|bakery/.test(getAisle(food));
  return words.some(isProductWord) || (isPossibleHead && !words.some(isPluralWord));
}

/** Splits a phrase that lists foods without punctuation, as dictated text does. */
export function splitAdjacentFoods(phrase: Phrase, lexicon: Lexicon): Phrase[] {
  if (phrase.words.filter((word) => isContentWord(word) && lexicon.isHead(word.term)).length < 2)
    return [phrase];
  // After "without", only the dish tells a second omission from the next food.
  const laterRelation = phrase.relation === 'without' ? 'and' : 'comma';
  const phrases: Phrase[] = [];
  listNameSpans(phrase.words, lexicon).forEach((span, index, spans) => {
    const [previous, last] = [spans[index - 1], phrases.at(-1)];
    if (previous && isOneFood(previous, span, phrase, lexicon))
      return last?.words.push(...span.words);
    if (previous && last) last.isGuess = isPossibleName(previous, span.name, spans.length);
    const relation = !last || phrase.relation === 'aside' ? phrase.relation : laterRelation;
    return phrases.push({ relation, measure: null, words: [...span.words] });
  });
  const measured = phrases.at(hasTrailingMeasure(phrase) ? -1 : 0);
  if (measured) measured.measure = phrase.measure;
  return phrases.length < 2 ? [phrase] : phrases;
}
