import { isStopWord, stemWord, tokenizeText } from '../../food/catalog/tokenizer';
import { isValidEntryAmount } from '../../food/foods/entryContent';
import type { Food } from '../../food/foods/food';
import { isMeasureUnit } from '../../food/foods/foodUnits';
import { parseIngredientLine } from '../../food/parsing/parseIngredientLine';
import { parseMeal } from '../../food/parsing/parseMeal';
import type { FoodChoice, ParserOptions } from '../../food/parsing/parserTypes';
import type { MenuItem } from '../../food/products/menuItem';
import type { Product } from '../../food/products/product';
import type { LocalizedText } from '../../platform/common/language';
import { createMenuDraft } from '../entries/menuDraft';
import { createSnapshotFood } from '../entries/recentFoods';
import type { PhraseMatch } from './mealTasks';
import { readStatedAmount } from './reviewRows';

/** A product whose name has more words that the phrase lacks is a different food. */
const MAX_EXTRA_WORD_COUNT = 2;
const MAX_CHOICE_COUNT = 3;
/** A larger number before a menu item more often counts its pieces. */
const MAX_SERVING_COUNT = 3;

/** A menu item whose chain publishes no serving size gives no `food`. */
type Candidate = { name: LocalizedText; brand: string | null } & (
  { food: Food & Pick<Product, 'warning'> } | { menuItem: MenuItem }
);

function convertMenuItem(menuItem: MenuItem): Candidate {
  const draft = createMenuDraft(menuItem, 1);
  const food = createSnapshotFood(draft);
  return { name: draft.name, brand: menuItem.restaurantName, ...(food ? { food } : { menuItem }) };
}

/** A count in a phrase means servings, so the labelled serving becomes the default amount. */
function convertProduct(product: Product): Candidate {
  const unit = product.units.find(({ key }) => key === 'serving');
  const food = unit ? { ...product, defaultAmount: { quantity: 1, unit } } : product;
  return { food, name: food.name, brand: product.brand };
}

function listStems(text: string): string[] {
  return tokenizeText(text)
    .filter((word) => !isStopWord(word))
    .map(stemWord);
}

/** Returns `text` without its amount; null when the catalog explains those words. */
export function extractProductQuery(text: string, options: ParserOptions): string | null {
  const { items } = parseMeal(text, options);
  const query = (items.length === 1 && items[0]?.phrase) || parseIngredientLine(text).name;
  const meal = parseMeal(query, options);
  const isDoubtful = meal.unrecognized.length > 0 || meal.items.some((item) => item.needsReview);
  return isDoubtful && listStems(query).length > 0 ? query : null;
}

/** Counts the words of the product's name outside `queryStems`; Infinity when it lacks one of them. */
function countExtraWords({ name, brand }: Candidate, queryStems: readonly string[]): number {
  const brandStems = listStems(brand ?? '');
  return Math.min(
    ...Object.values(name)
      .map(listStems)
      .map((nameStems) =>
        queryStems.every((stem) => nameStems.includes(stem) || brandStems.includes(stem))
          ? nameStems.filter((stem) => !queryStems.includes(stem) && !brandStems.includes(stem))
              .length
          : Infinity,
      ),
  );
}

/**
 * Picks the closest of `results` that has every word of `query`. The match is unmarked only when
 * `query` is its brand and whole name, and its amount is stated or is a labelled serving.
 */
export function matchProduct(
  { phraseIndex, text, query }: { phraseIndex: number; text: string; query: string },
  results: { products: readonly Product[]; menuItems: readonly MenuItem[] },
): PhraseMatch | null {
  const queryStems = listStems(query);
  const maxExtraCount = Math.min(MAX_EXTRA_WORD_COUNT, queryStems.length - 1);
  const [best, ...others] = [
    ...results.menuItems.map(convertMenuItem),
    ...results.products.map(convertProduct),
  ]
    .map((candidate) => ({ ...candidate, extraCount: countExtraWords(candidate, queryStems) }))
    .filter(({ extraCount }) => extraCount <= maxExtraCount)
    .filter(
      (candidate) => 'menuItem' in candidate || isValidEntryAmount(candidate.food.defaultAmount),
    )
    .sort((first, second) => first.extraCount - second.extraCount)
    .slice(0, MAX_CHOICE_COUNT);
  if (!best) return null;

  const { quantity, unit, grams } = parseIngredientLine(text);
  const isExact =
    best.extraCount === 0 && listStems(best.brand ?? '').some((stem) => queryStems.includes(stem));
  if ('menuItem' in best) {
    const isServingCount =
      (unit ?? 'serving') === 'serving' && (quantity ?? 1) <= MAX_SERVING_COUNT;
    const { name, content } = createMenuDraft(best.menuItem, isServingCount ? (quantity ?? 1) : 1);
    return {
      phraseIndex,
      name,
      nutrients: content.nutrients,
      needsReview: !isExact || !isServingCount,
    };
  }

  const createChoice = (food: Food): FoodChoice => ({
    food,
    amount: readStatedAmount(text, food) ?? food.defaultAmount,
  });
  const choice = createChoice(best.food);
  const isAmountStated = readStatedAmount(text, best.food) !== null;
  // A labelled serving may hold several pieces, so a bare count above 1 is doubtful.
  const isServingCount =
    !isMeasureUnit(choice.amount.unit) &&
    (unit ? unit === choice.amount.unit.key && isAmountStated : (quantity ?? 1) <= 1);
  return {
    ...choice,
    phraseIndex,
    isAmountStated,
    needsReview:
      !isExact ||
      Boolean(best.food.warning) ||
      !(isServingCount || (isAmountStated && grams !== null)),
    alternatives: others.flatMap((other) => ('food' in other ? createChoice(other.food) : [])),
  };
}
