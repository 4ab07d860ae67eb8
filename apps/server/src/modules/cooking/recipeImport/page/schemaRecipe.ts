import type { ExtractedRecipe } from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import {
  hasLeadingQuantity,
  isQuantifiedIngredient,
} from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { parsePublishedNutrition } from '@tarelka/core/cooking/recipeImport/publishedNutrition';
import { readYield } from '@tarelka/core/cooking/recipeImport/recipeFacts';
import { parseMinutes } from '@tarelka/core/cooking/recipes/durations';
import { convertToArray, isJsonObject, type JsonObject } from './embeddedJson';
import { removeRepetition } from './listRepetition';
import { convertMarkupToLines } from './parsePage';
import { listSingleLines, listStepLines, listTexts } from './schemaTexts';

const INGREDIENT_KEYS = ['recipeingredient', 'recipeingredients', 'ingredients', 'ingredient'];
const STEP_KEYS = ['recipeinstructions', 'recipeinstruction', 'instructions', 'step'];

/** Removes a vocabulary prefix, such as "schema:" or "http://schema.org/", and folds the case. */
function normalizeTerm(term: string): string {
  return term.replace(/^.*[/:]/, '').toLowerCase();
}

export function hasSchemaType(object: JsonObject, typeName: string): boolean {
  return convertToArray(object['@type']).some(
    (type) => typeof type === 'string' && normalizeTerm(type) === typeName,
  );
}

/** Joins the fields of a `PropertyValue`, a `HowToSupply` or a similar object into one line. */
function joinIngredientFields(item: unknown): unknown {
  if (!isJsonObject(item)) return item;
  const quantity = item.value ?? item.requiredQuantity ?? item.amount ?? item.quantity;
  return quantity === undefined
    ? item
    : listTexts([quantity, item.unitText ?? item.unit, item.name]).join(' ');
}

/** A line break separates ingredients only if each part is one; otherwise it wraps a line. */
function splitIngredientText(text: string): string[] {
  const lines = convertMarkupToLines(text);
  const isList = lines.every((line) => hasLeadingQuantity(line) && isQuantifiedIngredient(line));
  return isList ? lines : [lines.join(' ')];
}

function listIngredientLines(value: unknown): string[] {
  const texts = listTexts(convertToArray(value).map(joinIngredientFields));
  return removeRepetition(
    texts.flatMap(texts.length === 1 ? convertMarkupToLines : splitIngredientText),
  );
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
    Object.entries(recipe).map(([key, value]) => [normalizeTerm(key), value]),
  );
  const findProperty = (keys: readonly string[]): unknown =>
    keys.map((key) => properties[key]).find((value) => listTexts(value).length > 0);
  return {
    title: listSingleLines(properties.name ?? properties.headline)[0] ?? '',
    ingredients: listIngredientLines(findProperty(INGREDIENT_KEYS)).map((line) => ({
      line,
      section: null,
    })),
    steps: removeRepetition(listStepLines(findProperty(STEP_KEYS))),
    ...readYield(listSingleLines(properties.recipeyield ?? properties.yield).join('; ')),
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
