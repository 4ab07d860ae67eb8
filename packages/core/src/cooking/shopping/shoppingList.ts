import {
  AISLES,
  type Aisle,
  type Catalog,
  type CatalogFood,
} from '../../food/catalog/catalogTypes';
import { groupBy } from '../../platform/common/collections';
import type { Language, LocalizedText } from '../../platform/common/language';
import { sumBy } from '../../platform/common/numbers';
import { normalizeText } from '../../platform/common/text';
import { findMentions, listStems } from '../household/foodNameIndex';
import {
  getCheckedQuantity,
  getOpenQuantity,
  isLineVisible,
  listLines,
  type LineOrigin,
  type ListLine,
} from './listLines';
import {
  createFoodProduct,
  findPurchasedFood,
  getProductAisle,
  getProductKey,
  isDefaultStaple,
} from './products';
import { findPurchaseUnit, roundUpAmount, type ListAmount } from './purchaseAmounts';
import type { Product, ProductSettings, ShoppingMark, ShoppingSource } from './shoppingRecords';

/** Household goods whose names mention a food, such as "hand cream" and "зубная паста". */
const NON_FOOD_PATTERN =
  /\b(hand|face|body|shaving|motor|soap|shampoo|filters|cats?|dog food)\b|зубн|корм\s|бумаг|мыло|шампун|фильтр/i;

export interface ShoppingRecords {
  sources: readonly ShoppingSource[];
  marks: readonly ShoppingMark[];
  productSettings: readonly ProductSettings[];
}

/** One row of the list: every line of one product. */
export interface ShoppingItem {
  key: string;
  product: Product;
  aisle: Aisle;
  isChecked: boolean;
  isStaple: boolean;
  /** A staple that only recipes ask for; it is listed apart from the aisles. */
  isInPantry: boolean;
  isManual: boolean;
  /** What is left to buy or, once checked, what was bought; one entry per measure. */
  amounts: ListAmount[];
  /** What was bought of an item that needs more. */
  boughtAmounts: ListAmount[];
  /** True when the item was also typed without an amount, so that `amounts` is not all to buy. */
  hasUnmeasuredExtra: boolean;
  recipeNames: LocalizedText[];
  origins: LineOrigin[];
  lines: ListLine[];
}

function sumAmounts(
  lines: readonly ListLine[],
  getQuantity: (line: ListLine) => number,
  food: CatalogFood | undefined,
): ListAmount[] {
  const positiveLines = lines.filter((line) => getQuantity(line) > 0);
  return [...groupBy(positiveLines, ({ mark }) => mark.measure)].flatMap(([measure, group]) => {
    if (measure === null) return [];
    const quantity = sumBy(group, getQuantity);
    const override = group.find(({ mark }) => mark.override)?.mark.override;
    if (override) return { measure, quantity, unit: override.unit };
    const typedUnit = group[0]?.typedUnit ?? null;
    if (group.every((line) => line.isManual && line.typedUnit?.key === typedUnit?.key))
      return { measure, quantity, unit: typedUnit };
    return roundUpAmount({
      measure,
      quantity,
      unit: measure === 'g' ? findPurchaseUnit(food, quantity) : null,
    });
  });
}

/** "Sourdough bread from the market" goes where bread is, and "oat cream" where cream is. */
function inferAisle({ name }: Product, catalog: Catalog): Aisle {
  if (NON_FOOD_PATTERN.test(name.en)) return 'other';
  const listFoods = (text: string): CatalogFood[] =>
    findMentions(listStems(text), catalog).flatMap((mention) => mention.food ?? []);
  // The head noun ends an English name.
  const headFood = listFoods(name.en.replace(/[,(а-я].*| (?:with|from|for|in|of) .*/i, '')).at(-1);
  const food = headFood ?? listFoods(name.en)[0];
  return (food && findPurchasedFood(food.id, catalog))?.aisle ?? 'other';
}

/** Derives the rows, ordered by aisle and then by their name in `language`. */
export function buildShoppingList(
  records: ShoppingRecords,
  catalog: Catalog,
  language: Language,
): ShoppingItem[] {
  const settingsByKey = new Map(
    records.productSettings.map((settings) => [getProductKey(settings.product), settings]),
  );
  const linesByKey = groupBy(listLines(records.sources, records.marks), ({ mark }) =>
    getProductKey(mark.product),
  );
  const items = [...linesByKey].flatMap(([key, allLines]) => {
    const lines = allLines.filter(isLineVisible);
    const product = (lines.find((line) => !line.isManual) ?? lines[0])?.mark.product;
    if (!product) return [];
    const food = catalog.getFood(product.foodId ?? '');
    const settings = settingsByKey.get(key);
    const isChecked = lines.every((line) => getOpenQuantity(line) === 0);
    const isStaple = settings?.isStaple ?? isDefaultStaple(key);
    const checkedAmounts = sumAmounts(lines, getCheckedQuantity, food);
    const amounts = isChecked ? checkedAmounts : sumAmounts(lines, getOpenQuantity, food);
    const origins = lines.flatMap((line) => line.origins);
    const recipeNames = new Map(origins.map(({ recipeName }) => [recipeName.en, recipeName]));
    const hasSeveralNames = lines.some(
      ({ mark, isManual }) => !isManual && mark.product.name[language] !== product.name[language],
    );
    return {
      key,
      product: food && hasSeveralNames && !product.variant ? createFoodProduct(food) : product,
      aisle:
        settings?.aisle ?? (food ? getProductAisle(product, food) : inferAisle(product, catalog)),
      isChecked,
      isStaple,
      isInPantry: isStaple && !lines.some((line) => line.isManual),
      isManual: lines.every((line) => line.isManual),
      amounts,
      boughtAmounts: isChecked ? [] : checkedAmounts,
      hasUnmeasuredExtra:
        amounts.length > 0 &&
        lines.some(
          (line) => line.isManual && line.mark.measure === null && getOpenQuantity(line) > 0,
        ),
      recipeNames: [...recipeNames.values()],
      origins,
      lines: allLines,
    };
  });
  return items
    .map((item) => ({
      item,
      aisleIndex: AISLES.indexOf(item.aisle),
      name: normalizeText(item.product.name[language]),
    }))
    .sort(
      (first, second) =>
        first.aisleIndex - second.aisleIndex || (first.name < second.name ? -1 : 1),
    )
    .map(({ item }) => item);
}
