import type { Catalog, CatalogFood, Variety } from '../../food/catalog/catalogTypes';
import { parseIngredientLine } from '../../food/parsing/parseIngredientLine';
import type { Language } from '../../platform/common/language';
import { normalizeText } from '../../platform/common/text';
import { findMentions, includesAll, listNameStems, listStems } from '../household/foodNameIndex';
import type { RecipeIngredient } from '../recipes/recipe';
import {
  createFoodProduct,
  createNamedProduct,
  findPurchasedFood,
  getProductAisle,
} from './products';
import { listProductStems, PRODUCT_QUALIFIERS, trimProductName } from './productWords';
import type { Product } from './shoppingRecords';

const CAPITALIZED_PATTERN = new RegExp(String.raw`^\p{Lu}`, 'u');
/** The length of a piece, as in «имбирь 3 см». */
const LENGTH_PATTERN = /^[\d.,–-]+ ?(?:см|cm) | [\d.,–-]+ ?(?:см|cm)\.?$/i;
const ZEST_AND_JUICE_PATTERN =
  /^.{0,20}?(?:zest|rind|juice|цедра|сок) (?:and|&|и) (?:zest|rind|juice|цедра|сок) (?:of |from )?/i;

export function detectTextLanguage(text: string): Language {
  return /[а-яё]/i.test(text) ? 'ru' : 'en';
}

/** Lists the purchased form of `food`, then the forms that share its names. */
function listFoodForms(food: CatalogFood, catalog: Catalog): [CatalogFood, ...CatalogFood[]] {
  const purchasedFood = findPurchasedFood(food.id, catalog) ?? food;
  const cookedFood = catalog.getFood(purchasedFood.cookedFoodId ?? '');
  return [purchasedFood, food, ...(cookedFood ? [cookedFood] : [])];
}

function listFormStems(food: CatalogFood | undefined, catalog: Catalog): string[] {
  return food ? listFoodForms(food, catalog).flatMap(listNameStems).flat() : [];
}

function removeQualifiers(text: string): string {
  return PRODUCT_QUALIFIERS.reduce((rest, { pattern }) => rest.replace(pattern, ' '), text);
}

/** Finds the food whose names account for every product word of `text`, preferring `likelyFood`. */
function findWordedFood(
  text: string,
  catalog: Catalog,
  likelyFood?: CatalogFood,
): CatalogFood | undefined {
  const productStems = listProductStems(text);
  const stems = productStems.length > 0 ? productStems : listStems(text);
  const likelyStems = listFormStems(likelyFood, catalog);
  if (stems.every((stem) => likelyStems.includes(stem))) return likelyFood;
  for (const candidate of [listStems(text), listStems(trimProductName(text.trim()))]) {
    const [mention] = findMentions(candidate, catalog);
    if (mention?.food && mention.stems.length === candidate.length) return mention.food;
  }
  return undefined;
}

/** Keeps the recipe's word, such as "scallions", in the catalog's spelling and case. */
function applySynonym(product: Product, name: string, forms: readonly CatalogFood[]): Product {
  const language = detectTextLanguage(name);
  const stems = listProductStems(name);
  const primaryStems = listStems(product.name[language]);
  if (stems.every((stem) => primaryStems.includes(stem))) return product;
  const getWordKey = (text: string): string => listProductStems(text).sort().join(' ');
  const wordKey = getWordKey(name);
  const synonym = forms
    .flatMap(({ synonyms }) => synonyms[language])
    .find((candidate) => getWordKey(candidate) === wordKey);
  // A Russian name after an amount is in the genitive, so only its catalog form can be shown.
  const russianName = synonym ?? (CAPITALIZED_PATTERN.test(name) ? name : undefined);
  const shownName = language === 'en' ? trimProductName(name) : russianName;
  if (!shownName) return product;
  return {
    ...product,
    name: { ...product.name, [language]: createNamedProduct(shownName).name[language] },
  };
}

/** Finds the food of a variety that the catalog names in one language only. */
function findVarietyFood(text: string, catalog: Catalog): CatalogFood | undefined {
  const stems = listProductStems(text);
  const variety = catalog
    .getTaxonomy()
    .varieties.find(({ phrases }) =>
      phrases.some((phrase) => phrase.length === stems.length && includesAll(stems, phrase)),
    );
  return (
    variety &&
    (findWordedFood(variety.name.en, catalog) ?? findWordedFood(variety.name.ru, catalog))
  );
}

/** Finds the variety of `food` with the longest name in `text`. */
function findVariety(text: string, food: CatalogFood, catalog: Catalog): Variety | undefined {
  // A dish's name may contain a variety of its ingredient: "macaroni and cheese".
  if (food.kind === 'dish') return undefined;
  const stems = listStems(text);
  const primaryStems = listStems(`${food.name.en} ${food.name.ru}`);
  if (includesAll(primaryStems, listProductStems(text))) return undefined;
  return catalog
    .getTaxonomy()
    .varieties.flatMap((variety) =>
      variety.phrases
        .filter((phrase) => includesAll(stems, phrase) && !includesAll(primaryStems, phrase))
        .map(({ length }) => ({ variety, length })),
    )
    .sort((first, second) => second.length - first.length)[0]?.variety;
}

/** Returns the catalog food that `name` means, with its variant; null when a word is unaccounted for. */
export function findCatalogProduct(
  name: string,
  catalog: Catalog,
  likelyFood?: CatalogFood,
): Product | null {
  const text = normalizeText(name);
  const food =
    findWordedFood(text, catalog, likelyFood) ??
    findWordedFood(removeQualifiers(text), catalog, likelyFood) ??
    findVarietyFood(text, catalog);
  if (!food) return null;
  const forms = listFoodForms(food, catalog);
  const [purchasedFood] = forms;
  const variety = findVariety(text, purchasedFood, catalog);
  const { en, ru } = (variety ?? purchasedFood).name;
  const primaryNames = normalizeText(`${en} ${ru}`);
  const qualifierKeys = PRODUCT_QUALIFIERS.filter(
    ({ pattern, isDistinctive }) =>
      pattern.test(text) && !pattern.test(primaryNames) && (isDistinctive?.(purchasedFood) ?? true),
  ).map(({ key }) => key);
  const cannedFood =
    !variety &&
    qualifierKeys.join() === 'canned' &&
    findWordedFood(`canned ${en.replace(/,.*/, '')}`, catalog);
  if (cannedFood && cannedFood.aisle === 'canned') return createFoodProduct(cannedFood);
  if (!variety && qualifierKeys.length === 0)
    return applySynonym(createFoodProduct(purchasedFood), name, forms);
  return {
    foodId: purchasedFood.id,
    name: (qualifierKeys.length === 0 && variety
      ? variety
      : createNamedProduct(trimProductName(name))
    ).name,
    variant: variety ? [...qualifierKeys, variety.id] : qualifierKeys,
  };
}

function isCannedProduct(product: Product | null, catalog: Catalog): boolean {
  const food = catalog.getFood(product?.foodId ?? '');
  return Boolean(product && food && getProductAisle(product, food) === 'canned');
}

/** Reads the name of `line` with the notes that are qualifiers, as in "soy sauce (gluten-free)". */
function readProductName(line: string): { name: string; isCanned: boolean } {
  const { name, note, unit } = parseIngredientLine(line);
  const qualifierNotes = (note?.split(', ') ?? []).filter((part) =>
    /^\s+$/.test(removeQualifiers(normalizeText(part))),
  );
  return {
    name: [
      (name || line).replace(ZEST_AND_JUICE_PATTERN, '').replace(LENGTH_PATTERN, ''),
      ...qualifierNotes,
    ].join(', '),
    isCanned: unit === 'can',
  };
}

/**
 * Returns what to buy for an ingredient. The words of its line decide; its nutrient food only
 * resolves an ambiguous word such as "pepper".
 */
export function identifyProduct(
  { line, food, eaten }: RecipeIngredient,
  catalog: Catalog,
): Product {
  if (eaten?.reason === 'notFood')
    return createNamedProduct(trimProductName(readProductName(line).name));
  const catalogFood = catalog.getFood(food?.id ?? '');
  const likelyFood = catalogFood?.kind === 'reference' ? undefined : catalogFood;
  if (food && !likelyFood && Object.values(food.name).some((name) => line.includes(name)))
    return { foodId: food.id, name: food.name };

  const { name, isCanned } = readProductName(line);
  const [firstAlternative = name] = likelyFood ? name.split(/ (?:or|или) /i) : [];
  const cannedName =
    detectTextLanguage(name) === 'en'
      ? `canned ${firstAlternative}`
      : `${firstAlternative}, консервы`;
  const cannedProduct = isCanned ? findCatalogProduct(cannedName, catalog, likelyFood) : null;
  const product = findCatalogProduct(firstAlternative, catalog, likelyFood);
  if (
    cannedProduct &&
    isCannedProduct(cannedProduct, catalog) &&
    !isCannedProduct(product, catalog)
  )
    return cannedProduct;
  const namedProduct = createNamedProduct(trimProductName(name));
  if (!product || firstAlternative === name) return product ?? namedProduct;
  // In "chicken or vegetable stock", the first alternative is only half of a name.
  return product.foodId === findPurchasedFood(likelyFood?.id ?? '', catalog)?.id
    ? { ...product, name: namedProduct.name }
    : namedProduct;
}
