import { clampNumber, sumBy } from '../../../platform/common/numbers';
import { createGramAmount, getAmountGrams } from '../../foods/amount';
import { getAisle, isCondiment, isCountable, isDrink } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { isContentWord } from '../vocabulary/wordClasses';
import { isDistributive } from './assignMeasures';
import {
  isAdditive,
  isBreadComponent,
  isCoveredByMainMeasure,
  isImpliedPart,
  isIncluded,
  isInsideDish,
  isMainFilling,
  isPossibleKind,
  isTopping,
  isVarietyOf,
} from './componentRoles';
import { computePortionRatio, type Component, type Dish, type DraftItem } from './dish';
import { findIngredients } from './dishIngredients';
import { getAdditiveAmount, getFillingAmount } from './mealAmounts';
import { distributeMixtureAmount } from './mixtures';
import { applyOmission, removeFromDish, setIngredientAmount } from './omissions';
import { hasExplicitMeasure } from './phrase';

/** An ingredient with at least this share of a dish determines its size: "a 3-egg omelet". */
const MIN_MAIN_INGREDIENT_GRAMS_PER_100G = 45;
const MIN_REPLACING_SHARE = 0.65;
const MAX_TOPPING_FACTOR = 4;
const EXTRA_MARKER = /^(extra|double|additional|дополнительн.*|двойн.*)$/;

/** True for "a sandwich with 2 slices of bread and 30 g of ham": the parts replace the dish. */
function isItemizedDish(
  main: DraftItem,
  components: readonly Component[],
  lexicon: Lexicon,
): boolean {
  const { food, match, phrase, amount } = main;
  const inside = components.filter((part) => isInsideDish(main, part));
  const parts = inside.map(({ item }) => item);
  const measuredParts = parts.filter(({ isAmountStated }) => isAmountStated);
  if (!measuredParts[0] || isCoveredByMainMeasure(main, measuredParts[0])) return false;
  const isRecipe =
    inside[0]?.relation === 'list' ||
    (inside[0]?.relation === 'madeOf' && measuredParts[0] === parts[0]);
  const covered = new Set(parts.flatMap((part) => findIngredients(food, part.match, lexicon)));
  const isBulk =
    sumBy(measuredParts, (part) => getAmountGrams(part.amount)) >
    MIN_REPLACING_SHARE * getAmountGrams(amount);
  // "An omelet of 4 egg whites" has another main ingredient than the catalog's omelet.
  if (parts.length < 2)
    return isRecipe && isBulk && covered.size === 0 && food.ingredients.length > 0;
  // "a ham sandwich on 2 slices of rye with a slice of cheese" still needs its ham.
  const partTerms = parts.flatMap((part) => part.phrase.words.map(({ term }) => term));
  const hasEveryNamedPart = phrase.words
    .filter(isContentWord)
    .every(({ term }) => term === match.head || !lexicon.isHead(term) || partTerms.includes(term));
  if (!hasEveryNamedPart && !isDrink(food)) return false;
  if (!match.noun.isBreadDish)
    return match.noun.isAssembledDish
      ? isRecipe || measuredParts.length > 1
      : isRecipe &&
          measuredParts.length > 1 &&
          (covered.size > 1 || (isBulk && getAisle(food) === 'other'));
  // A burger's bun and cheese do not replace it, but its bun and weighed patty do.
  return (
    parts.some(
      (part) => isBreadComponent(main, part) && (isRecipe || hasExplicitMeasure(part.phrase)),
    ) &&
    measuredParts.some((part) =>
      match.noun.filling ? isMainFilling(part) : !isBreadComponent(main, part),
    )
  );
}

/** Sizes `main` by a component that makes up most of it; returns false for any other component. */
function inferAmountFromIngredient(main: DraftItem, item: DraftItem, lexicon: Lexicon): boolean {
  const gramsPer100g = sumBy(findIngredients(main.food, item.match, lexicon), ({ grams }) => grams);
  if (gramsPer100g >= MIN_MAIN_INGREDIENT_GRAMS_PER_100G && !main.match.noun.isBreadDish) {
    main.amount = createGramAmount(Math.round((getAmountGrams(item.amount) * 100) / gramsPer100g));
  } else if (lexicon.catalog.getFood(main.food.id)?.rawFoodId === item.match.food.id) {
    // "яичница из трёх яиц" counts the cooked form of the component.
    const isSameUnit = main.amount.unit.key === item.amount.unit.key;
    main.amount = isSameUnit ? { ...main.amount, quantity: item.amount.quantity } : item.amount;
  } else {
    return false;
  }
  main.isAmountStated = true;
  return true;
}

/** Applies a component with a stated amount; returns whether it remains an item of its own. */
function applyMeasuredComponent(main: DraftItem, component: Component, lexicon: Lexicon): boolean {
  const { item } = component;
  if (!isInsideDish(main, component) || isCoveredByMainMeasure(main, item)) return true;
  if (isBreadComponent(main, item) && main.food.ingredients.length === 0)
    return component.relation === 'with';
  if (inferAmountFromIngredient(main, item, lexicon)) return false;
  removeFromDish(main, item, lexicon);
  return true;
}

/** Applies a component without an amount; returns whether it remains an item of its own. */
function applyUnmeasuredComponent(
  main: DraftItem,
  component: Component,
  lexicon: Lexicon,
): boolean {
  const { item, relation } = component;
  const isExtra = item.phrase.words.some(({ text }) => EXTRA_MARKER.test(text));
  if (isImpliedPart(main, item) || isVarietyOf(main, item, lexicon)) return isExtra;
  if (isAdditive(main, item)) {
    if (relation === 'madeOf' && !main.match.noun.isBrewedDrink) return false;
    item.amount = getAdditiveAmount(item.food);
    return isExtra || findIngredients(main.food, item.match, lexicon).length === 0;
  }
  // "milk in my coffee".
  if (relation === 'medium' && !main.isAmountStated && isAdditive(item, main))
    main.amount = getAdditiveAmount(main.food);
  // A scoop of powder is mixed into a whole glass.
  if (main.food.defaultAmount.unit.key === 'scoop' && isDrink(item.food)) return true;
  if (!isInsideDish(main, component)) {
    if (item.match.noun.isGarnish) item.amount = getFillingAmount(item.food);
    // Mashed potatoes "with milk" have it in them; pancakes come with a glass of it.
    const isBulkDish = !isCountable(main.food) && !isCondiment(item.food);
    return isExtra || !isBulkDish || findIngredients(main.food, item.match, lexicon).length === 0;
  }
  item.amount = getFillingAmount(item.food);
  const isInWeight =
    isCoveredByMainMeasure(main, item) && !(relation === 'with' && isCondiment(item.food));
  return isExtra || !(isInWeight || isIncluded(main, component, lexicon));
}

/** Returns how many of `item` go with `main`, in halves: 3 toasts have 3 pats of butter. */
function computeToppingFactor(main: DraftItem, item: DraftItem): number {
  if (!hasExplicitMeasure(main.phrase)) return 1;
  if (item.isAmountStated)
    return isDistributive(item.phrase) &&
      !item.phrase.measure?.equivalent &&
      !main.phrase.measure?.unit
      ? (main.phrase.measure?.quantity ?? 1)
      : 1;
  if (!isTopping(item)) return 1;
  const minFactor = isCountable(main.food) && main.amount.quantity >= 1 ? 1 : 0.5;
  return clampNumber(Math.round(2 * computePortionRatio(main)) / 2, minFactor, MAX_TOPPING_FACTOR);
}

/** Lists the items of a dish: its main food and the components that this food does not cover. */
export function composeItems({ main, components }: Dish, lexicon: Lexicon): DraftItem[] {
  const additions = components.filter(
    ({ relation, item }) => relation !== 'without' && !item.phrase.isIngredientAmount,
  );
  if (isItemizedDish(main, additions, lexicon))
    return additions.map(({ item }) =>
      item.isAmountStated || isDrink(main.food)
        ? item
        : { ...item, amount: getFillingAmount(item.food) },
    );

  const items: DraftItem[] = [];
  for (const component of components) {
    const { relation, item } = component;
    // The article of "on a bun" does not add a second bun.
    const isMeasured =
      relation === 'medium' && isBreadComponent(main, item)
        ? hasExplicitMeasure(item.phrase)
        : item.isAmountStated;
    const applyComponent = isMeasured ? applyMeasuredComponent : applyUnmeasuredComponent;
    if (relation === 'without') applyOmission(main, item, lexicon);
    if (item.phrase.isIngredientAmount) setIngredientAmount(main, item, lexicon);
    if (additions.includes(component) && applyComponent(main, component, lexicon)) {
      const quantity = item.amount.quantity * computeToppingFactor(main, item);
      items.push({ ...item, amount: { ...item.amount, quantity } });
      main.isGuess ||= !isMeasured && isPossibleKind(main, component);
    } else {
      main.start = Math.min(main.start, item.start);
      main.end = Math.max(main.end, item.end);
    }
  }
  return distributeMixtureAmount(main, items);
}
