import { isStopWord, stemWord, tokenizeText } from '../../food/catalog/tokenizer';
import { getAmountGrams } from '../../food/foods/amount';
import { isValidEntryAmount } from '../../food/foods/entryContent';
import type { Food } from '../../food/foods/food';
import { isMeasureUnit } from '../../food/foods/foodUnits';
import { computeNutrients, scaleNutrients } from '../../food/nutrition/nutrients';
import { parseIngredientLine } from '../../food/parsing/parseIngredientLine';
import { parseMeal } from '../../food/parsing/parseMeal';
import type { FoodChoice, ParserOptions } from '../../food/parsing/parserTypes';
import { LABEL_DENSITY_G_PER_ML } from '../../food/products/labelAmount';
import type { MenuItem } from '../../food/products/menuItem';
import type { Product } from '../../food/products/product';
import { formatProductName } from '../../food/products/productName';
import { createUntranslatedText } from '../../platform/common/language';
import type { PhraseMatch } from './mealTasks';
import { readStatedAmount } from './reviewRows';

/** A product whose name has more words that the phrase lacks is a different food. */
const MAX_EXTRA_WORD_COUNT = 2;
const MAX_CHOICE_COUNT = 3;
const PER_100G_DECIMAL_COUNT = 4;

interface Candidate {
  food: Food;
  brand: string | null;
  /** False when the serving of `food` has only a nominal mass. */
  hasMass: boolean;
}

function convertMenuItem({
  id,
  name,
  restaurantName,
  servingSize,
  isLiquid,
  perServing,
}: MenuItem): Candidate {
  const unit = { key: 'serving', grams: servingSize ?? 100 } as const;
  return {
    brand: restaurantName,
    hasMass: servingSize !== null,
    food: {
      id,
      name: createUntranslatedText(formatProductName(name, restaurantName)),
      source: 'db',
      per100g: scaleNutrients(perServing, 100 / unit.grams, PER_100G_DECIMAL_COUNT),
      units: [unit],
      defaultAmount: { quantity: 1, unit },
      densityGPerMl: isLiquid ? LABEL_DENSITY_G_PER_ML : null,
      ingredients: [],
    },
  };
}

/** A count in a phrase means servings, so the labelled serving becomes the default amount. */
function convertProduct(product: Product): Candidate {
  const unit = product.units.find(({ key }) => key === 'serving');
  const food = unit ? { ...product, defaultAmount: { quantity: 1, unit } } : product;
  return { food, brand: product.brand, hasMass: true };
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
function countExtraWords(
  { food: { name }, brand }: Candidate,
  queryStems: readonly string[],
): number {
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
    .filter(
      ({ food, extraCount }) =>
        extraCount <= maxExtraCount && isValidEntryAmount(food.defaultAmount),
    )
    .sort((first, second) => first.extraCount - second.extraCount)
    .slice(0, MAX_CHOICE_COUNT);
  if (!best) return null;

  const createChoice = ({ food }: Candidate): FoodChoice => ({
    food,
    amount: readStatedAmount(text, food) ?? food.defaultAmount,
  });
  const { food, amount } = createChoice(best);
  const { quantity, grams } = parseIngredientLine(text);
  const isAmountStated = readStatedAmount(text, food) !== null;
  const isServingCount = !isMeasureUnit(amount.unit) && (isAmountStated || quantity === null);
  const isBrandNamed = listStems(best.brand ?? '').some((stem) => queryStems.includes(stem));
  const needsReview =
    best.extraCount > 0 ||
    !isBrandNamed ||
    !(isServingCount || (isAmountStated && grams && best.hasMass));
  if (!best.hasMass) {
    const nominalGrams = getAmountGrams(isServingCount ? amount : food.defaultAmount);
    return {
      phraseIndex,
      name: food.name,
      nutrients: computeNutrients(food.per100g, nominalGrams),
      needsReview,
    };
  }
  const alternatives = others.filter(({ hasMass }) => hasMass).map(createChoice);
  return { phraseIndex, food, amount, isAmountStated, needsReview, alternatives };
}
