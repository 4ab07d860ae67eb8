import { roundTo, sumBy } from '../../../platform/common/numbers';
import { getAmountGrams, type FoodUnit } from '../../foods/amount';
import { computeDishPer100g, ENTRY_RANGE_GRAMS } from '../../foods/entryContent';
import type { Food, Ingredient } from '../../foods/food';
import { buildNutrients, scaleNutrients } from '../../nutrition/nutrients';
import { findFoodUnit, getAisle, isCatalogFood, isCondiment, isDrink, isMeat } from '../foodTraits';
import { selectFoodForm } from '../matching/foodForms';
import type { Lexicon } from '../matching/lexicon';
import { matchCuratedFood, type FoodMatch } from '../matching/matchFood';
import { findHeadWord } from '../matching/matchName';
import { scanWords } from '../matching/scanWords';
import { isCyrillic } from '../text/terms';
import type { Word } from '../vocabulary/wordClasses';
import type { DraftItem } from './dish';
import { getFillingAmount } from './mealAmounts';

type NamedFood = Pick<FoodMatch, 'food' | 'head' | 'noun'>;

/** Units that count whole dishes, which get lighter when an ingredient is removed. */
const WHOLE_DISH_KEY = /^(piece|small|medium|large|slice|serving|bowl|plate)$/;
const MIN_SUBSTITUTED_GRAMS_PER_100G = 10;
/** Shares of a dish that an estimated part may supply: at all, and without a review mark. */
const MAX_PART_SHARE = { possible: 0.6, unmarked: 0.16 };

/** Lists the ingredients of `dish` that are the matched food, another form or a kind of it. */
export function findIngredients(dish: Food, match: NamedFood, lexicon: Lexicon): Ingredient[] {
  const { food, head, noun } = match;
  const aisle = getAisle(food);
  const formIds = isCatalogFood(food) ? [food.id, food.rawFoodId, food.cookedFoodId] : [];
  return dish.ingredients.filter(({ foodId }) => {
    const part = lexicon.catalog.getFood(foodId ?? '');
    if (!part) return false;
    if (formIds.includes(part.id) || part.groups?.some((group) => group === noun.group))
      return true;
    // "Chicken breast" is chicken, but "chicken broth" is not, and peanut butter is not butter.
    return (
      ([aisle, 'other'].includes(part.aisle) || (noun.isDrinkAdditive && isDrink(dish))) &&
      (part.aisle === 'bakery' ||
        lexicon
          .listNames(head)
          .some((name) => name.foodId === part.id && (name.head === head || aisle === 'meat')))
    );
  });
}

export function hasIngredient(dish: Food, match: NamedFood | null, lexicon: Lexicon): boolean {
  return match !== null && findIngredients(dish, match, lexicon).length > 0;
}

/** Gives `main` a new `content`, which weighs `massFactor` times as much. */
function resizeDish(main: DraftItem, content: Partial<Food>, massFactor: number): void {
  const scaleUnit = (unit: FoodUnit): FoodUnit =>
    WHOLE_DISH_KEY.test(unit.key) ? { ...unit, grams: roundTo(unit.grams * massFactor, 3) } : unit;
  const { food, amount } = main;
  const defaultAmount = { ...food.defaultAmount, unit: scaleUnit(food.defaultAmount.unit) };
  main.food = { ...food, ...content, units: food.units.map(scaleUnit), defaultAmount };
  main.amount = { ...amount, unit: scaleUnit(amount.unit) };
}

function setIngredients(main: DraftItem, parts: Ingredient[]): void {
  const massFactor =
    sumBy(parts, ({ grams }) => grams) / sumBy(main.food.ingredients, ({ grams }) => grams);
  const ingredients = parts.map((part) => ({ ...part, grams: part.grams / massFactor }));
  if (massFactor > 0 && getAmountGrams(main.amount) * massFactor <= ENTRY_RANGE_GRAMS.max)
    resizeDish(main, { ingredients, per100g: computeDishPer100g(ingredients, 100) }, massFactor);
  else main.isGuess = true;
}

/** Removes `item` from the recipe of `main`; a later amount of the ingredient takes its place. */
export function replaceIngredient(main: DraftItem, item: DraftItem, lexicon: Lexicon): void {
  const replaced = findIngredients(main.food, item.match, lexicon);
  if (!replaced[0]) return;
  const others = main.food.ingredients.filter((part) => !replaced.includes(part));
  const { id: foodId, name, per100g } = item.food;
  // "The turkey" of a sandwich is its deli turkey; a raw ingredient is weighed as served.
  const isSameFood =
    item.phrase.words.filter(({ wordClass }) => wordClass !== 'filler').length === 1 &&
    !lexicon.catalog.getFood(replaced[0].foodId ?? '')?.cookedFoodId;
  const grams = (100 * getAmountGrams(item.amount)) / getAmountGrams(main.amount);
  const part = { foodId, name, per100g, ...(isSameFood && replaced[0]), grams };
  setIngredients(main, item.phrase.isIngredientAmount ? [...others, part] : others);
}

/** Replaces the ingredient of `main` of which `words` name another kind: "skim mocha", "turkey chili". */
export function substituteIngredient(main: DraftItem, words: Word[], lexicon: Lexicon): boolean {
  const { ingredients } = main.food;
  const language = words.some(({ text }) => isCyrillic(text)) ? 'ru' : 'en';
  const mainParts = ingredients.filter(({ grams }) => grams >= MIN_SUBSTITUTED_GRAMS_PER_100G);
  for (const part of mainParts) {
    const oldFood = lexicon.catalog.getFood(part.foodId ?? '');
    const head = findHeadWord(scanWords(part.name[language], lexicon), lexicon);
    if (!oldFood || !head) continue;
    const ownWords = isMeat(oldFood)
      ? words
      : [...words.filter(({ term }) => term !== head.term), head];
    const match = matchCuratedFood(ownWords, lexicon);
    if (match?.confidence !== 'high' || match.unexplainedWords[0]) continue;
    if (isMeat(oldFood) ? !isMeat(match.food) : match.head !== head.term) continue;
    const food = selectFoodForm(match, [], oldFood.cookedFoodId ? 'raw' : 'cooked', lexicon);
    // The recipe weighs its meat raw, and this kind has only a cooked row.
    if (oldFood.cookedFoodId && !lexicon.catalog.getFood(food.id)?.cookedFoodId) return false;
    main.isSubstituted = true;
    const newPart = { ...part, foodId: food.id, name: food.name, per100g: food.per100g };
    setIngredients(
      main,
      ingredients.map((other) => (other === part ? newPart : other)),
    );
    return true;
  }
  return false;
}

/** Applies "without `item`". A dish in pieces that has no recipe loses one usual filling per piece. */
export function applyOmission(main: DraftItem, item: DraftItem, lexicon: Lexicon): void {
  const { food, match } = main;
  replaceIngredient(main, item, lexicon);
  // The recipe may have the omitted sauce under another name.
  if (food.ingredients.length > 0)
    main.isGuess ||= main.food === food && isCondiment(item.food) && !isDrink(food);
  if (food.ingredients.length > 0 || !isCatalogFood(food) || !isCatalogFood(item.food)) return;
  const { isBread, isSideDish } = item.noun;
  const isAssembled = match.noun.isCompositeDish || food.aisle === 'other';
  const piece = isAssembled ? findFoodUnit(food, ['piece']) : undefined;
  const share =
    getAmountGrams(getFillingAmount(item.food, match)) /
    (piece?.grams ?? getAmountGrams(food.defaultAmount));
  const energyShare = (item.food.per100g.kcal * share) / food.per100g.kcal;
  // A hamburger lacks the milk of cheese.
  const hasGroups = item.food.groups?.every((group) => food.groups?.includes(group));
  const isUsualPart = isBread ? piece : isAssembled && isCondiment(item.food) && !isDrink(food);
  const isPossible = !!isUsualPart || (hasGroups && !isSideDish && !isMeat(food));
  const isMinorPart = Math.max(share, energyShare) < MAX_PART_SHARE.possible;
  if (!isPossible || !isMinorPart || isDrink(item.food)) return;
  if (!piece || energyShare > MAX_PART_SHARE.unmarked) main.match = { ...match, confidence: 'low' };
  const remainder = buildNutrients((key) => {
    const value = food.per100g[key] ?? null;
    return value && Math.max(0, value - (item.food.per100g[key] ?? 0) * share);
  });
  if (piece)
    resizeDish(main, { per100g: scaleNutrients(remainder, 1 / (1 - share), 3) }, 1 - share);
}
