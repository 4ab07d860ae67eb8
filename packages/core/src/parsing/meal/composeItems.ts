import { sumBy } from '../../common/numbers';
import { createGramAmount, getAmountGrams } from '../../foods/amount';
import { getAisle, isCondiment, isDrink } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { getUnitKind } from '../measureUnits';
import {
  isAssembledDish,
  isBreadDish,
  isCompositeDish,
  isCookingMedium,
  isSideDish,
  isStandardPart,
} from '../vocabulary/foodClasses';
import { isContentWord } from '../vocabulary/wordClasses';
import { isAdditive, type Component, type Dish, type DraftItem } from './dishes';
import { findIngredients, removeIngredients, scaleWholeDishUnit } from './dishIngredients';
import { getAdditiveAmount, getFillingAmount } from './mealAmounts';
import { shareMixtureAmount } from './mixtures';
import { hasTrailingMeasure, isExplicitMeasure } from './phrases';

/** An ingredient with at least this share of a dish determines its size: "a 3-egg omelet". */
const MIN_MAIN_INGREDIENT_GRAMS_PER_100G = 45;
/** Per 100 g. */
const MAX_VEGETABLE_KCAL = 70;
const MAX_BREAD_SUGAR = 12;
const EXTRA_MARKER = /^(extra|additional|дополнительн.*|двойн.*)$/;

/** True when the main item's mass or volume also covers `item`, as in "200 g of pizza with ham". */
function isWeighedWith({ phrase }: DraftItem, item: DraftItem): boolean {
  const { measure } = phrase;
  if (!measure || (hasTrailingMeasure(phrase) && measure.start < item.start)) return false;
  return (
    measure.equivalent !== null ||
    ['mass', 'volume', 'household'].includes(getUnitKind(measure.unit))
  );
}

function removeFromDish(main: DraftItem, item: DraftItem, lexicon: Lexicon): void {
  const result = removeIngredients(main.food, findIngredients(main.food, item.match, lexicon));
  if (!result) return;
  main.food = result.food;
  main.amount = {
    ...main.amount,
    unit: scaleWholeDishUnit(main.amount.unit, result.remainingShare),
  };
}

function isBreadOf(main: DraftItem, item: DraftItem): boolean {
  return (
    isBreadDish(main.match.head) &&
    getAisle(item.food) === 'bakery' &&
    (item.food.per100g.sugar ?? 0) <= MAX_BREAD_SUGAR
  );
}

/** True for the icing of a cake, the patty of a burger and the water of a drink. */
function isImpliedPart(main: DraftItem, { food, match }: DraftItem): boolean {
  if (isDrink(main.food)) return food.per100g.kcal === 0;
  return (
    isStandardPart(match.head) &&
    (isBreadDish(main.match.head) || (main.food.per100g.sugar ?? 0) > MAX_BREAD_SUGAR)
  );
}

function isInsideDish(main: DraftItem, { relation, item }: Component): boolean {
  const { food, match } = item;
  if (isDrink(food) && !isDrink(main.food) && !isCookingMedium(match.head)) return false;
  if (relation === 'madeOf' || isBreadOf(main, item)) return true;
  if (relation === 'medium') return isCookingMedium(match.head) || isBreadDish(main.match.head);
  const isSide =
    isSideDish(match.head) ||
    (['frozen', 'snacks', 'bakery'].includes(getAisle(food)) &&
      food.per100g.kcal > MAX_VEGETABLE_KCAL) ||
    isDrink(food) !== isDrink(main.food);
  return (
    isCompositeDish(main.match.head) &&
    (!isSide || isDrink(main.food)) &&
    (food.ingredients.length === 0 || isCondiment(food))
  );
}

/** True for "a sandwich with 2 slices of bread and 30 g of ham": the parts replace the dish. */
function isSpelledOut(main: DraftItem, components: readonly Component[]): boolean {
  const parts = components.filter(
    (part) => isInsideDish(main, part) && isExplicitMeasure(part.item.phrase.measure),
  );
  const [firstPart] = parts;
  if (!firstPart || parts.length < 2 || isWeighedWith(main, firstPart.item)) return false;
  if (isBreadDish(main.match.head)) return parts.some(({ item }) => isBreadOf(main, item));
  const isGeneric = isDrink(main.food) || main.phrase.words.filter(isContentWord).length === 1;
  return firstPart.relation === 'madeOf' || (isGeneric && isAssembledDish(main.match.head));
}

/** Applies a component with a stated amount; returns whether it remains an item of its own. */
function applyMeasuredComponent(main: DraftItem, component: Component, lexicon: Lexicon): boolean {
  const { item, relation } = component;
  if (isImpliedPart(main, item) && !item.phrase.measure?.unit) return false;
  if (!isInsideDish(main, component) || isWeighedWith(main, item)) return true;
  // "яичница из трёх яиц" counts the cooked form of the component.
  if (lexicon.catalog.getFood(main.food.id)?.rawFoodId === item.match.food.id) {
    const isSameUnit = main.amount.unit.key === item.amount.unit.key;
    main.amount = isSameUnit ? { ...main.amount, quantity: item.amount.quantity } : item.amount;
    main.isAmountStated = true;
    return false;
  }
  const gramsPer100g = sumBy(findIngredients(main.food, item.match, lexicon), ({ grams }) => grams);
  if (
    gramsPer100g < MIN_MAIN_INGREDIENT_GRAMS_PER_100G ||
    (relation !== 'madeOf' && isBreadDish(main.match.head))
  ) {
    removeFromDish(main, item, lexicon);
    return true;
  }
  main.amount = createGramAmount(Math.round((getAmountGrams(item.amount) * 100) / gramsPer100g));
  main.isAmountStated = true;
  return false;
}

/** True when the nutrients of `main` already count `item`. */
function isIncluded(main: DraftItem, { item, relation }: Component, lexicon: Lexicon): boolean {
  if (main.food.ingredients.length > 0)
    return findIngredients(main.food, item.match, lexicon).length > 0;
  // Without a recipe, only the bread, the garnish and the foods in its own names are certain.
  return (
    isBreadOf(main, item) ||
    (isBreadDish(main.match.head) &&
      (relation === 'medium' || item.food.per100g.kcal <= MAX_VEGETABLE_KCAL)) ||
    lexicon.listNames(item.match.head).some(({ food }) => food.id === main.food.id)
  );
}

/** Applies a component without an amount; returns whether it remains an item of its own. */
function applyUnmeasuredComponent(
  main: DraftItem,
  component: Component,
  lexicon: Lexicon,
): boolean {
  const { item, relation } = component;
  const isExtra = item.phrase.words.some(({ text }) => EXTRA_MARKER.test(text));
  if (isAdditive(main, item)) {
    item.amount = getAdditiveAmount(item.food);
    return isExtra || findIngredients(main.food, item.match, lexicon).length === 0;
  }
  if (isImpliedPart(main, item)) return isExtra;
  if (!isInsideDish(main, component)) return true;
  item.amount = getFillingAmount(item.food);
  const isInWeight = isWeighedWith(main, item) && !(relation === 'with' && isCondiment(item.food));
  return (
    isExtra || !(isInWeight || isIncluded(main, component, lexicon) || item.food.per100g.kcal === 0)
  );
}

/** Lists the items of a dish: its main food and the components that this food does not cover. */
export function composeItems({ main, components }: Dish, lexicon: Lexicon): DraftItem[] {
  const additions = components.filter(({ relation }) => relation !== 'without');
  if (isSpelledOut(main, additions))
    return additions.map(({ item }) =>
      item.isAmountStated || isDrink(item.food)
        ? item
        : { ...item, amount: getFillingAmount(item.food) },
    );

  const items: DraftItem[] = [];
  for (const component of components) {
    const { relation, item } = component;
    // The article of "on a bun" does not add a second bun.
    const isMeasured =
      item.phrase.relation === 'medium' && isBreadOf(main, item)
        ? isExplicitMeasure(item.phrase.measure)
        : item.isAmountStated;
    const applyComponent = isMeasured ? applyMeasuredComponent : applyUnmeasuredComponent;
    if (relation === 'without') removeFromDish(main, item, lexicon);
    if (relation !== 'without' && applyComponent(main, component, lexicon)) {
      items.push(item);
    } else {
      main.start = Math.min(main.start, item.start);
      main.end = Math.max(main.end, item.end);
    }
  }
  return shareMixtureAmount(main, items);
}
