import { removeStepNumber } from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { getSectionKind } from '@tarelka/core/cooking/recipeImport/sectionHeadings';
import { isJsonObject, parseJson, type JsonObject } from './embeddedJson';
import { convertMarkupToLines, keepLettersAndDigits } from './parsePage';

const MAX_NESTING_DEPTH = 12;
const COMPARED_TITLE_LENGTH = 20;
const CONTENT_KEYS = ['@list', 'itemListElement', 'item', 'text', 'description', '@value', 'name'];
/** What JavaScript and PHP templates print for a value that is not a string. */
const SERIALIZED_PLACEHOLDER = /\[object Object\]|^Array$|(?:^| )(?:null|undefined)(?= |$)/g;

/** Receives the texts of `object` and the entries of the array that holds it. */
type TextTransform = (
  texts: string[],
  object: JsonObject,
  siblings: readonly unknown[],
) => string[];

/** Flattens strings, arrays, `ItemList`, `HowToSection` and `HowToStep` values into their texts. */
export function listTexts(
  root: unknown,
  transformTexts: TextTransform = (texts) => texts,
): string[] {
  function visitValue(value: unknown, siblings: readonly unknown[], depth: number): string[] {
    if (depth > MAX_NESTING_DEPTH) return [];
    if (typeof value === 'string' || typeof value === 'number') {
      const array = /^\[["{]/.test(String(value)) && parseJson(String(value));
      if (array) return visitValue(array, [], depth + 1);
      return [String(value).replace(SERIALIZED_PLACEHOLDER, '')].filter((text) => text.trim());
    }
    if (Array.isArray(value)) return value.flatMap((item) => visitValue(item, value, depth + 1));
    if (!isJsonObject(value)) return [];
    // PHP encodes a sparse array as an object.
    if (Object.keys(value).every((key) => /^\d+$/.test(key)))
      return visitValue(Object.values(value), [], depth + 1);
    for (const key of CONTENT_KEYS) {
      const texts = visitValue(value[key], [], depth + 1);
      if (texts.length > 0) return transformTexts(texts, value, siblings);
    }
    return [];
  }
  return visitValue(root, [], 0);
}

export function listSingleLines(value: unknown): string[] {
  return listTexts(value)
    .map((text) => convertMarkupToLines(text).join(' '))
    .filter(Boolean);
}

/** The `name` of a step or a section is often its number or the start of its text, but may be a title. */
function prependStepName(
  texts: string[],
  step: JsonObject,
  siblings: readonly unknown[],
): string[] {
  const sibling = siblings.find((other) => other !== step);
  const isDistinct =
    sibling !== undefined && !(isJsonObject(sibling) && sibling.name === step.name);
  if (typeof step.name !== 'string' || !isDistinct) return texts;
  const title = removeStepNumber(convertMarkupToLines(step.name).join(' '));
  const [firstLine = '', ...otherLines] = convertMarkupToLines(texts[0] ?? '');
  const isRedundant =
    !/\p{L}/u.test(title) ||
    /\d$/.test(title) ||
    getSectionKind(title) === 'steps' ||
    keepLettersAndDigits(firstLine + otherLines.join(''))
      .slice(0, step.itemListElement ? title.length : 2 * COMPARED_TITLE_LENGTH)
      .includes(keepLettersAndDigits(title).slice(0, COMPARED_TITLE_LENGTH));
  if (isRedundant) return texts;
  const text = removeStepNumber(firstLine);
  return [
    text ? `${title.replace(/[.:*]{1,3}$/, '')}: ${text}` : title,
    ...otherLines,
    ...texts.slice(1),
  ];
}

export function listStepLines(value: unknown): string[] {
  return listTexts(value, prependStepName).flatMap(convertMarkupToLines);
}
