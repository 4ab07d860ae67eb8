import { clampNumber, sumBy } from '../../../platform/common/numbers';
import { createGramAmount, getAmountGrams } from '../../foods/amount';
import { getAisle, isCondiment, isCookedStarch, isCountable, isDrink, isMeat } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { getUnitKind } from '../measureUnits';
import { WORD_PATTERNS } from '../text/terms';
import { isContentWord, isFoodWord } from '../vocabulary/wordClasses';
import { isDistributive } from './assignMeasures';
import {
  isAdditive,
  isBreadComponent,
  isImpliedPart,
  isIncluded,
  isInsideDish,
  isSideFood,
} from './componentRoles';
import { computePortionRatio, type Dish, type DraftItem } from './dish';
import {
  applyOmission,
  findIngredients,
  hasIngredient,
  replaceIngredient,
  substituteIngredient,
} from './dishIngredients';
import { getAdditiveAmount, getFillingAmount } from './mealAmounts';
import { distributeMixtureAmount } from './mixtures';
import { hasExplicitMeasure, hasTrailingMeasure } from './phrase';

/** An ingredient with at least this share of a dish determines its size: "a 3-egg omelet". */
const MIN_MAIN_INGREDIENT_GRAMS_PER_100G = 45;
const MIN_REPLACING_SHARE = 0.65;
const MAX_TOPPING_FACTOR = 4;
const MAX_TOPPING_GRAMS = 50;

/** True when the main item's mass or volume also covers `item`: "200 g of pizza with ham". */
function isCoveredByMainMeasure({ phrase }: DraftItem, item: DraftItem): boolean {
  const { measure } = phrase;
  if (!measure || (hasTrailingMeasure(phrase) && measure.start < item.start)) return false;
  return !['count', 'container'].includes(getUnitKind(measure.equivalent?.unit ?? measure.unit));
}

/** True for "a sandwich with 2 slices of bread and 30 g of ham": the `parts` replace the dish. */
function isItemizedDish(main: DraftItem, parts: DraftItem[], lexicon: Lexicon): boolean {
  const { food, match, noun, phrase } = main;
  const measured = parts.filter(({ isAmountStated }) => isAmountStated);
  const [first] = measured;
  if (!first || isCoveredByMainMeasure(main, first)) return false;
  const isRecipe = first.relation === 'list' || (first.relation === 'madeOf' && first === parts[0]);
  const coveredCount = parts.filter((part) => hasIngredient(food, part.match, lexicon)).length;
  const grams = sumBy(measured, ({ amount }) => getAmountGrams(amount));
  const isBulk = grams > MIN_REPLACING_SHARE * getAmountGrams(main.amount);
  // "An omelet of 4 egg whites" has another main ingredient than the catalog's omelet.
  const isOtherBase = first.relation === 'madeOf' && isBulk && coveredCount === 0;
  if (!parts[1]) return isOtherBase && food.ingredients.length > 0;
  // "a ham sandwich on 2 slices of rye with a slice of cheese" still needs its ham.
  const terms = [match.head, ...parts.flatMap((part) => part.phrase.words.map(({ term }) => term))];
  const unlisted = phrase.words.filter((word) => isContentWord(word) && !terms.includes(word.term));
  const isComplete = isDrink(food) || (isRecipe && coveredCount > 1);
  const isFoodTerm = isRecipe ? lexicon.isHead : lexicon.hasTerm;
  if (!isComplete && unlisted.some(({ term }) => isFoodTerm(term))) return false;
  if (noun.isBreadDish && isCountable(food)) {
    const bread = (isRecipe ? parts : measured).find((part) => isBreadComponent(main, part));
    // A burger's bun and cheese do not replace it, but its bun and patty do.
    return !!bread && measured.some((part) => (noun.filling ? isMeat(part.food) : part !== bread));
  }
  if (noun.isAssembledDish) return isRecipe || measured.length > 1;
  const isDish = noun.isCompositeDish || food.ingredients.length > 0;
  return isRecipe && measured.length > 1 && (coveredCount > 1 || (isBulk && isDish));
}

/** Applies a component with a stated amount; returns whether it remains an item of its own. */
function applyMeasuredComponent(main: DraftItem, item: DraftItem, lexicon: Lexicon): boolean {
  const { food, amount, phrase } = main;
  if (isDistributive(item.phrase) && !phrase.measure?.unit) scaleItem(item, amount.quantity);
  if (!isInsideDish(main, item) || isCoveredByMainMeasure(main, item)) return true;
  const gramsPer100g = sumBy(findIngredients(food, item.match, lexicon), ({ grams }) => grams);
  if (gramsPer100g >= MIN_MAIN_INGREDIENT_GRAMS_PER_100G && !main.noun.isBreadDish) {
    main.amount = createGramAmount(Math.round((getAmountGrams(item.amount) * 100) / gramsPer100g));
  } else if (lexicon.catalog.getFood(food.id)?.rawFoodId === item.match.food.id) {
    // "яичница из трёх яиц" counts the cooked form of the component.
    const isSameUnit = amount.unit.key === item.amount.unit.key;
    main.amount = isSameUnit ? { ...amount, quantity: item.amount.quantity } : item.amount;
  } else {
    replaceIngredient(main, item, lexicon);
    return true;
  }
  main.isAmountStated = true;
  return false;
}

function scaleItem(item: DraftItem, factor: number): void {
  item.amount = { ...item.amount, quantity: item.amount.quantity * factor };
}

/** Applies a component without an amount; returns whether it adds to the nutrients of `main`. */
function applyUnmeasuredComponent(main: DraftItem, item: DraftItem, lexicon: Lexicon): boolean {
  const { food, relation } = item;
  const isIngredient = hasIngredient(main.food, item.match, lexicon);
  const words = item.phrase.words.filter(isFoodWord);
  const isImplied = isImpliedPart(main, item);
  const isOtherKind = isMeat(food)
    ? !isIngredient && (isImplied || relation === 'madeOf')
    : isIngredient && isAdditive(main, item) && !!words[1];
  if ((isOtherKind && substituteIngredient(main, words, lexicon)) || isImplied) return false;
  if (isAdditive(main, item)) {
    item.amount = getAdditiveAmount(food);
    return !isIngredient && (relation !== 'madeOf' || main.noun.isBrewedDrink);
  }
  // "milk in my coffee".
  if (relation === 'medium' && !main.isAmountStated && isAdditive(item, main))
    main.amount = getAdditiveAmount(main.food);
  // A scoop of powder or a dry cereal takes a whole glass.
  const isCereal = getAisle(main.food) === 'grains' && !isCookedStarch(main.food);
  if (isDrink(food) && (isCereal || main.food.defaultAmount.unit.key === 'scoop')) return true;
  // Mashed potatoes "with milk" have it in them; pancakes come with a glass of it.
  if (!isInsideDish(main, item))
    return isCountable(main.food) || isCondiment(food) || !isIngredient;
  item.amount = getFillingAmount(food, main.match);
  const isOnTop = relation === 'with' && isCondiment(food);
  if ((isCoveredByMainMeasure(main, item) && !isOnTop) || isIncluded(main, item, lexicon))
    return false;
  // The component may name a kind of the main food: «котлета из нута».
  main.isGuess ||=
    relation === 'madeOf' && !main.noun.isAssembledDish && !item.noun.isCookingMedium;
  return true;
}

/** Scales a topping with its main food, in halves: 3 toasts have 3 pats of butter. */
function scaleTopping(main: DraftItem, item: DraftItem): void {
  const { food, amount } = item;
  const isSmall = getAmountGrams(amount) <= MAX_TOPPING_GRAMS && !isSideFood(food);
  const isPlainFood = isCountable(main.food) && /produce|dairy/.test(getAisle(main.food));
  if (!isSmall || isPlainFood || amount.unit.key === 'package') return;
  const factor = Math.round(2 * computePortionRatio(main)) / 2;
  scaleItem(item, clampNumber(factor, isCountable(main.food) ? 1 : 0.5, MAX_TOPPING_FACTOR));
}

/** Applies `item` to `main`; returns whether it remains an item of its own. */
function applyComponent(main: DraftItem, item: DraftItem, lexicon: Lexicon): boolean {
  const { phrase, relation } = item;
  if (relation === 'without') applyOmission(main, item, lexicon);
  if (phrase.isIngredientAmount) replaceIngredient(main, item, lexicon);
  if (relation === 'without' || phrase.isIngredientAmount) return false;
  // The article of "on a bun" does not add a second bun.
  const isOwnBread = relation === 'medium' && isBreadComponent(main, item);
  if (isOwnBread ? hasExplicitMeasure(phrase) : item.isAmountStated)
    return applyMeasuredComponent(main, item, lexicon);
  const isAdded = applyUnmeasuredComponent(main, item, lexicon);
  if (hasExplicitMeasure(main.phrase)) scaleTopping(main, item);
  return isAdded || phrase.words.some(({ text }) => WORD_PATTERNS.extra.test(text));
}

/** Explains the words that the dish's names lack as another kind of one of its ingredients. */
function applyModifiers(main: DraftItem, lexicon: Lexicon): void {
  const { confidence, unexplainedWords } = main.match;
  // A joined name, such as "lamb and chicken soup", adds an ingredient instead.
  if (!unexplainedWords[0] || main.phrase.headWord) return;
  const isModified = confidence === 'medium' || (confidence === 'high' && isDrink(main.food));
  if (isModified && substituteIngredient(main, unexplainedWords, lexicon))
    main.match = { ...main.match, confidence: 'high' };
}

/** Lists the items of a dish: its main food and the components that this food does not cover. */
export function composeItems({ main, components }: Dish, lexicon: Lexicon): DraftItem[] {
  applyModifiers(main, lexicon);
  const additions = components.filter(
    (item) => item.relation !== 'without' && !item.phrase.isIngredientAmount,
  );
  const parts = additions.filter((item) => isInsideDish(main, item));
  if (isItemizedDish(main, parts, lexicon)) {
    for (const item of parts)
      if (main.noun.isBreadDish && !item.isAmountStated && !isBreadComponent(main, item))
        item.amount = getFillingAmount(item.food, main.match);
    return additions;
  }
  const items = components.filter((item) => applyComponent(main, item, lexicon));
  for (const item of components) if (!items.includes(item)) main.end = Math.max(main.end, item.end);
  distributeMixtureAmount(main, items);
  return [main, ...items];
}
