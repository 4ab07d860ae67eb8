import type { Catalog } from '../../food/catalog/catalogTypes';
import { stemWord, tokenizeText } from '../../food/catalog/tokenizer';
import { parseIngredientLine } from '../../food/parsing/parseIngredientLine';
import { CodedError } from '../../platform/api/errors';
import { detectTextLanguage, findCatalogProduct } from './identifyProduct';
import { createFoodProduct, createNamedProduct, findPurchasedFood } from './products';
import { findConversion, getUnitDefinition, normalizeQuantity } from './requirements';
import type { Product, SourceContent } from './shoppingRecords';

const MAX_TYPED_TEXT_LENGTH = 4000;
const CANDIDATE_COUNT = 5;

/** Word order matters only in a plain English name: "coffee filters" is not "filter coffee". */
function isSameName(text: string, name: string): boolean {
  const [textKey, nameKey] = [text, name]
    .map((phrase) => tokenizeText(phrase).map(stemWord))
    .map((stems) => (/[а-я,]/i.test(name) ? stems.sort() : stems).join(' '));
  return textKey === nameKey;
}

/** Finds the food that has `text` as a name or synonym, in any inflection and with no other word. */
function findNamedProduct(text: string, catalog: Catalog): Product | null {
  const language = detectTextLanguage(text);
  for (const food of catalog.searchFoods(text, { language, limit: CANDIDATE_COUNT })) {
    const name = [food.name[language], ...food.synonyms[language]].find((candidate) =>
      isSameName(text, candidate),
    );
    if (!name) continue;
    const product = createFoodProduct(findPurchasedFood(food.id, catalog) ?? food);
    return {
      ...product,
      name: { ...product.name, [language]: createNamedProduct(name).name[language] },
    };
  }
  return null;
}

export function createTypedProduct(name: string, catalog: Catalog): Product {
  const product = findCatalogProduct(name, catalog);
  return product?.variant ? product : (findNamedProduct(name, catalog) ?? createNamedProduct(name));
}

/** A note that continues the name, as in "корм для кота", gets no comma. */
function joinNote(text: string, name: string, note: string): string {
  return text.includes(`${name} ${note}`) ? `${name} ${note}` : `${name}, ${note}`;
}

function parseTypedItem(text: string, catalog: Catalog): SourceContent {
  const { quantity, maxQuantity, unit: typedUnit, name, note } = parseIngredientLine(text);
  const count = maxQuantity ?? quantity;
  // In "7up" and "half and half", the number is part of the name.
  if (!count || !name || findNamedProduct(text, catalog)) {
    const requirement = { product: createTypedProduct(text, catalog), measure: null, quantity: 1 };
    return { kind: 'manual', requirement, unit: null };
  }
  const product = createTypedProduct(note ? joinNote(text, name, note) : name, catalog);
  const amount = normalizeQuantity(count, getUnitDefinition(typedUnit));
  const unit = findConversion(catalog.getFood(product.foodId ?? ''), amount.measure);
  const mass = unit && ({ measure: 'g', quantity: amount.quantity * unit.grams } as const);
  return { kind: 'manual', requirement: { product, ...(mass ?? amount) }, unit };
}

/** Parses one item or several, such as "2 onions, 1,5 л молока; bread". */
export function parseTypedItems(text: string, catalog: Catalog): SourceContent[] {
  if (text.length > MAX_TYPED_TEXT_LENGTH)
    throw new CodedError(
      'shopping_text_too_long',
      `text exceeds ${MAX_TYPED_TEXT_LENGTH} characters`,
    );
  return text
    .replace(/(\d),(?=\d)|,/g, (comma, digit?: string) => (digit ? comma : '\n'))
    .split(/[;\n]/)
    .map((part) => part.replace(/^\s*[-–—*•·☐]\s*/, '').trim())
    .filter((part) => part !== '')
    .map((part) => parseTypedItem(part, catalog));
}
