import {
  EMPTY_RECIPE,
  isCompleteRecipe,
  type ExtractedRecipe,
} from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import { hasLeadingQuantity } from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { readYield, type RecipeYield } from '@tarelka/core/cooking/recipeImport/recipeFacts';
import { isJsonObject, type JsonObject } from './embeddedJson';
import { convertMarkupToLines } from './parsePage';
import {
  formatStateIngredient,
  hasPerServingQuantities,
  type NounForms,
  type StateIngredient,
} from './stateIngredient';

const MAX_NESTING_DEPTH = 8;
const INGREDIENTS_KEY = /ingredient/i;
const STEPS_KEY = /instruction|direction|steps|method|preparation(?!_?time)/i;
const CHILDREN_KEY = /^(items|list|content|children|blocks)$/i;
const QUANTITY_KEY = /(amount|quantity|qty)$/i;
const UNIT_KEY = /unit(?!.*(id|type|inflection)$)|^measure(ment)?$/i;
const PLURAL_KEY = /^(name_?)?plural(_?name)?$/i;
const SERVINGS_KEY = /^(servings?|serves|yield|portions)$/i;
/** A larger `serving_size` is a mass, not a number of servings. */
const MAX_SERVING_SIZE_COUNT = 12;
const NAME_KEYS = [
  /^(display_?)?(name|title)(_?singular)?$/i,
  /^(ingredient|food|product|item)(_?name)?$/i,
  /^(label|rendered|value)$/i,
];
const TEXT_KEYS = [
  /^((raw|full|original|display)_?)?(text|line)$/i,
  /^(instruction|direction|step|body|description|content)s?$/i,
];

function listValues(object: JsonObject, keyPattern: RegExp): unknown[] {
  return Object.keys(object)
    .filter((key) => keyPattern.test(key))
    .map((key) => object[key]);
}

/** Returns the first non-empty string under `keyPatterns`, looking into named objects. */
function findText(object: JsonObject, keyPatterns: readonly RegExp[], depth = 0): string {
  for (const value of keyPatterns.flatMap((pattern) => listValues(object, pattern))) {
    const text = isJsonObject(value) && depth < 2 ? findText(value, NAME_KEYS, depth + 1) : value;
    if (typeof text === 'string' && text.trim()) return text;
  }
  return '';
}

function findAmount(object: JsonObject, keyPattern: RegExp): number | string {
  const amount = listValues(object, keyPattern).find((value) => value && typeof value !== 'object');
  return typeof amount === 'number' ? amount : String(amount ?? '');
}

/** Reads the noun under `keyPatterns`. An object there may add a plural or an abbreviation. */
function findNounForms(object: JsonObject, keyPatterns: readonly RegExp[]): NounForms {
  const noun =
    keyPatterns.flatMap((pattern) => listValues(object, pattern)).find(isJsonObject) ?? {};
  const abbreviation = findText(noun, [/^abbr(eviation)?$/i]);
  const singular = findText(object, keyPatterns);
  return abbreviation && abbreviation !== singular
    ? [abbreviation, '']
    : [singular, findText(noun, [PLURAL_KEY])];
}

function readIngredient(ingredient: JsonObject): StateIngredient | string {
  const text = findText(ingredient, TEXT_KEYS);
  const [name, pluralName] = findNounForms(ingredient, NAME_KEYS);
  if (hasLeadingQuantity(text)) return text;
  if (hasLeadingQuantity(name) || !(name || text)) return name;
  const isPlural = listValues(ingredient, /^(?!unit).*inflection$/i).includes('plural');
  return {
    quantity: findAmount(ingredient, QUANTITY_KEY),
    unit: findNounForms(ingredient, [UNIT_KEY]),
    prefix: findText(ingredient, [/^prefix$/i]),
    name: [(isPlural && pluralName) || name || text, pluralName],
    suffix: findText(ingredient, [/^(suffix|postfix)$/i]),
  };
}

/** Flattens groups of entries, which nest under `groupKey` or a generic list key. */
function listEntries(value: unknown, groupKey: RegExp, depth = 0): (JsonObject | string)[] {
  if (typeof value === 'string') return [value];
  if (depth > MAX_NESTING_DEPTH || typeof value !== 'object' || value === null) return [];
  const children = isJsonObject(value)
    ? [...listValues(value, groupKey), ...listValues(value, CHILDREN_KEY)].filter(Array.isArray)
    : (value as unknown[]);
  const entries = children.flatMap((child) => listEntries(child, groupKey, depth + 1));
  return entries.length === 0 &&
    isJsonObject(value) &&
    findText(value, [...TEXT_KEYS, ...NAME_KEYS])
    ? [value]
    : entries;
}

function findLongestList<List extends { lines: string[] }>(
  lists: readonly List[],
): List | undefined {
  return lists
    .filter(({ lines }) => lines.some((line) => line.includes(' ')))
    .sort((first, second) => second.lines.join('').length - first.lines.join('').length)[0];
}

function readIngredientList(
  value: unknown,
  servings: number,
): { lines: string[]; isScaled: boolean } {
  const entries = listEntries(value, INGREDIENTS_KEY).map((entry) =>
    typeof entry === 'string' ? entry : readIngredient(entry),
  );
  const isScaled = hasPerServingQuantities(
    entries.filter((entry) => typeof entry !== 'string'),
    servings,
  );
  const lines = entries
    .map((entry) =>
      typeof entry === 'string' ? entry : formatStateIngredient(entry, isScaled ? servings : 1),
    )
    .flatMap(convertMarkupToLines);
  return { lines, isScaled };
}

function readStepList(value: unknown): { lines: string[] } {
  const lines = listEntries(value, STEPS_KEY)
    .map((step) =>
      typeof step === 'string' ? step : findText(step, TEXT_KEYS).replaceAll('**', ''),
    )
    .flatMap(convertMarkupToLines);
  return { lines };
}

function readServings(object: JsonObject): RecipeYield {
  const size = Number(findAmount(object, /^serving_?size$/i));
  const isCount = Number.isInteger(size) && size > 1 && size <= MAX_SERVING_SIZE_COUNT;
  const recipeYield = readYield(String(findAmount(object, SERVINGS_KEY)));
  return recipeYield.servings === null && isCount ? { servings: size } : recipeYield;
}

function readStateRecipe(object: JsonObject): ExtractedRecipe {
  const { servings, hasServingsRange } = readServings(object);
  const ingredientList = findLongestList(
    listValues(object, INGREDIENTS_KEY).map((value) => readIngredientList(value, servings ?? 1)),
  );
  return {
    ...EMPTY_RECIPE,
    title: convertMarkupToLines(findText(object, [/^(recipe_?)?(title|name)$/i])).join(' '),
    ingredients: ingredientList?.lines.map((line) => ({ line, section: null })) ?? [],
    hasScaledAmounts: ingredientList?.isScaled,
    steps: findLongestList(listValues(object, STEPS_KEY).map(readStepList))?.lines ?? [],
    servings,
    hasServingsRange,
  };
}

/** Reads the recipes in the state that a client-rendered page embeds, by conventional key names. */
export function listApplicationStateRecipes(objects: readonly JsonObject[]): ExtractedRecipe[] {
  return objects
    .filter((object) => listValues(object, INGREDIENTS_KEY).length > 0)
    .map(readStateRecipe)
    .filter(
      (recipe) =>
        isCompleteRecipe(recipe) &&
        recipe.ingredients.length > 1 &&
        recipe.ingredients.some(({ line }) => /\d/.test(line)),
    );
}
