import {
  EMPTY_RECIPE,
  isCompleteRecipe,
  type ExtractedRecipe,
} from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import { hasLeadingQuantity } from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { parseYield } from '@tarelka/core/cooking/recipeImport/recipeFacts';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { isJsonObject, type JsonObject } from './embeddedJson';
import { convertMarkupToLines } from './parsePage';

const MAX_NESTING_DEPTH = 8;
const INGREDIENTS_KEY = /ingredient/i;
const STEPS_KEY = /instruction|direction|steps|method|preparation(?!_?time)/i;
const CHILDREN_KEY = /^(items|list|content|children|blocks)$/i;
const QUANTITY_KEY = /(amount|quantity|qty)$/i;
const UNIT_KEY = /unit(?!.*(id|type|inflection)$)|^measure(ment)?$/i;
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

function findAmount(object: JsonObject, keyPattern: RegExp): string {
  const amount = listValues(object, keyPattern).find((value) => value && typeof value !== 'object');
  return typeof amount === 'number' ? String(roundTo(amount, 2)) : String(amount ?? '');
}

function formatIngredient(ingredient: JsonObject): string {
  const text = findText(ingredient, TEXT_KEYS);
  const name = findText(ingredient, NAME_KEYS);
  if (hasLeadingQuantity(text)) return text;
  if (hasLeadingQuantity(name) || !(name || text)) return name;
  return [
    findAmount(ingredient, QUANTITY_KEY),
    findText(ingredient, [UNIT_KEY]),
    name || text,
  ].join(' ');
}

/** Flattens groups of entries, which nest under `groupKey` or a generic list key. */
function listEntries(
  value: unknown,
  groupKey: RegExp,
  formatEntry: (entry: JsonObject) => string,
  depth = 0,
): string[] {
  if (typeof value === 'string') return convertMarkupToLines(value);
  if (depth > MAX_NESTING_DEPTH || typeof value !== 'object' || value === null) return [];
  const children = isJsonObject(value)
    ? [...listValues(value, groupKey), ...listValues(value, CHILDREN_KEY)].filter(Array.isArray)
    : (value as unknown[]);
  const entries = children.flatMap((child) => listEntries(child, groupKey, formatEntry, depth + 1));
  return entries.length === 0 && isJsonObject(value)
    ? convertMarkupToLines(formatEntry(value))
    : entries;
}

function findLongestList(
  object: JsonObject,
  keyPattern: RegExp,
  formatEntry: (entry: JsonObject) => string,
): string[] {
  const lists = listValues(object, keyPattern)
    .map((value) => listEntries(value, keyPattern, formatEntry))
    .filter((entries) => entries.some((entry) => entry.includes(' ')));
  return lists.sort((first, second) => second.join('').length - first.join('').length)[0] ?? [];
}

/** Reads the recipes in the state that a client-rendered page embeds, by conventional key names. */
export function listApplicationStateRecipes(objects: readonly JsonObject[]): ExtractedRecipe[] {
  return objects
    .filter((object) => listValues(object, INGREDIENTS_KEY).length > 0)
    .map((object) => ({
      ...EMPTY_RECIPE,
      title: convertMarkupToLines(findText(object, [/^(recipe_?)?(title|name)$/i])).join(' '),
      ingredients: findLongestList(object, INGREDIENTS_KEY, formatIngredient).map((line) => ({
        line,
        section: null,
      })),
      steps: findLongestList(object, STEPS_KEY, (step) =>
        findText(step, TEXT_KEYS).replaceAll('**', ''),
      ),
      servings: parseYield(findAmount(object, /^(servings?|serves|yield|portions)$/i)),
    }))
    .filter(
      (recipe) =>
        isCompleteRecipe(recipe) &&
        recipe.ingredients.length > 1 &&
        recipe.ingredients.some(({ line }) => /\d/.test(line)),
    );
}
