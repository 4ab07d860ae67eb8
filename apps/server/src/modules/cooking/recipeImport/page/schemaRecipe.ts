import type { ExtractedRecipe } from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import { removeStepNumber } from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { parsePublishedNutrition } from '@tarelka/core/cooking/recipeImport/publishedNutrition';
import { parseYield } from '@tarelka/core/cooking/recipeImport/recipeFacts';
import { getSectionKind } from '@tarelka/core/cooking/recipeImport/sectionHeadings';
import { parseMinutes } from '@tarelka/core/cooking/recipes/durations';
import { convertToArray, isJsonObject, type JsonObject } from './embeddedJson';
import { convertMarkupToLines, keepLettersAndDigits } from './parsePage';

const MAX_NESTING_DEPTH = 12;
const COMPARED_TITLE_LENGTH = 20;

export function hasSchemaType(object: JsonObject, typeName: string): boolean {
  return convertToArray(object['@type']).some(
    (type) => typeof type === 'string' && type.split(/[/:]/).at(-1)?.toLowerCase() === typeName,
  );
}

/** A step's `name` is usually its number or the start of its text, but may be a real title. */
function prependStepName([text = '', ...otherTexts]: string[], name: unknown): string[] {
  const title =
    typeof name === 'string' ? removeStepNumber(convertMarkupToLines(name).join(' ')) : '';
  const titleKey = keepLettersAndDigits(title).slice(0, COMPARED_TITLE_LENGTH);
  const isRedundant =
    !/\p{L}/u.test(title) ||
    /\d$/.test(title) ||
    getSectionKind(title) !== null ||
    keepLettersAndDigits(convertMarkupToLines(text).join(''))
      .slice(0, 2 * COMPARED_TITLE_LENGTH)
      .includes(titleKey);
  return [isRedundant ? text : `${title.replace(/[.:]$/, '')}: ${text}`, ...otherTexts];
}

/** A page that renders its recipe twice has every property twice. Lines are compared by `keys`. */
function removeRepetition(lines: string[], keys: readonly string[] = lines): string[] {
  const count = Math.floor(lines.length / 2);
  return count > 1 && keys.slice(0, count).join() === keys.slice(count).join()
    ? lines.slice(0, count)
    : lines;
}

/** Removes a second copy of the list in other units. Two layers of a cake use the same units. */
export function removeConvertedList(lines: string[]): string[] {
  const hasImperialUnit = (line: string): boolean => /[\d ](?:oz|lbs?)\b/i.test(line);
  const count = lines.length / 2;
  if (lines.slice(0, count).some(hasImperialUnit) === lines.slice(count).some(hasImperialUnit))
    return lines;
  return removeRepetition(
    lines,
    lines.map((line) => line.slice(line.lastIndexOf(' ') + 1)),
  );
}

/** Flattens strings, arrays, `ItemList`, `HowToSection` and `HowToStep` values into their texts. */
function listTexts(value: unknown, depth = 0): string[] {
  if (typeof value === 'string' || typeof value === 'number') {
    return String(value).trim() ? [String(value)] : [];
  }
  if (depth > MAX_NESTING_DEPTH) return [];
  if (Array.isArray(value)) return value.flatMap((item) => listTexts(item, depth + 1));
  if (!isJsonObject(value)) return [];
  for (const key of ['itemListElement', 'item', 'text', 'description', '@value', 'name']) {
    const texts = listTexts(value[key], depth + 1);
    if (texts.length > 0) return key === 'text' ? prependStepName(texts, value.name) : texts;
  }
  return [];
}

function listSingleLines(value: unknown): string[] {
  return listTexts(value)
    .map((text) => convertMarkupToLines(text).join(' '))
    .filter(Boolean);
}

function listIngredientLines(value: unknown): string[] {
  const items = convertToArray(value).map((item) =>
    isJsonObject(item) && hasSchemaType(item, 'propertyvalue')
      ? listTexts([item.value, item.unitText, item.name]).join(' ')
      : item,
  );
  const texts = listTexts(items);
  return texts.length === 1
    ? texts.flatMap(convertMarkupToLines)
    : removeConvertedList(removeRepetition(listSingleLines(texts)));
}

function readMinutes(value: unknown): number {
  const [text = ''] = listTexts(isJsonObject(value) ? (value.maxValue ?? value) : value);
  return (/^\d+$/.test(text) ? Number(text) : parseMinutes(text)) ?? 0;
}

function readImageUrl(value: unknown): string | null {
  const [image] = convertToArray(value);
  return listTexts(isJsonObject(image) ? (image.url ?? image.contentUrl) : image)[0] ?? null;
}

function readAuthor(value: unknown): string | undefined {
  const [author] = convertToArray(value);
  return listSingleLines(isJsonObject(author) ? author.name : author).find(
    (name) => !name.startsWith('http'),
  );
}

function readNutrition(value: unknown): ExtractedRecipe['nutrition'] {
  const [nutrition] = convertToArray(value);
  if (!isJsonObject(nutrition)) return undefined;
  const readText = (key: string): string | undefined => listSingleLines(nutrition[key])[0];
  return parsePublishedNutrition({
    kcal: readText('calories'),
    protein: readText('proteinContent'),
    fat: readText('fatContent'),
    carbs: readText('carbohydrateContent'),
    basis: readText('servingSize'),
  });
}

/** Reads a schema.org `Recipe` object, from JSON-LD or converted from microdata. */
export function readSchemaRecipe(recipe: JsonObject): ExtractedRecipe {
  const properties = Object.fromEntries(
    Object.entries(recipe).map(([key, value]) => [key.toLowerCase(), value]),
  );
  return {
    title: listSingleLines(properties.name ?? properties.headline)[0] ?? '',
    ingredients: listIngredientLines(
      properties.recipeingredient ?? properties.recipeingredients ?? properties.ingredients,
    ).map((line) => ({ line, section: null })),
    steps: removeRepetition(
      listTexts(properties.recipeinstructions ?? properties.step).flatMap(convertMarkupToLines),
    ),
    servings: parseYield(listSingleLines(properties.recipeyield ?? properties.yield).join('; ')),
    minutes:
      readMinutes(properties.totaltime) ||
      readMinutes(properties.preptime) + readMinutes(properties.cooktime) ||
      null,
    categories: listSingleLines([properties.recipecategory, properties.recipecuisine]).flatMap(
      (text) => text.split(/[,;/] ?/),
    ),
    imageUrl: readImageUrl(properties.image),
    author: readAuthor(properties.author),
    nutrition: readNutrition(properties.nutrition),
  };
}
