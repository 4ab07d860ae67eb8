import { MAX_NAME_LENGTH } from '../../platform/common/language';
import { normalizeText, truncateText } from '../../platform/common/text';

/** Splits `text` into case-folded words; apostrophes join, so "Kellogg's" equals "kelloggs". */
export function splitProductWords(text: string): string[] {
  return (
    normalizeText(text)
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{M}]+|\d+/gu) ?? []
  );
}

function convertUpperCaseToTitleCase(text: string): string {
  if (text !== text.toUpperCase()) return text;
  return text.toLowerCase().replace(/(^|[\s(/&.«"-])\p{L}/gu, (start) => start.toUpperCase());
}

function containsWords(text: string, part: string): boolean {
  const words = splitProductWords(text);
  return splitProductWords(part).every((word) => words.includes(word));
}

/** USDA names repeat the variety after a comma, as in "SALTED PRETZELS, SALTED". */
function removeRepeatedSuffix(name: string): string {
  const commaIndex = name.lastIndexOf(', ');
  const prefix = name.slice(0, commaIndex);
  return commaIndex > 0 && containsWords(prefix, name.slice(commaIndex)) ? prefix.trim() : name;
}

const PACKAGE_SIZE_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\d.,])(?:\d+ ?[xх×] ?)?(?:\d+(?:[.,]\d+)?|\.\d+)[ -]?(?:fl(?:uid)?\.? ?)?(?:g|gr|grams?|kg|ml|cl|l|lit(?:er|re)s?|oz|z|ounces?|lbs?|pounds?|ct|count|pk|pack|г|гр|кг|мл|л|шт)(?![\p{L}\d]| (?:of )?(?:protein|белка))\.?`,
  'giu',
);

/** Removes sizes such as "12 fl oz" and "6x330ml", which distinguish packages but not products. */
export function removePackageSize(name: string): string {
  const remainder = /\d/.test(name) ? name.replace(PACKAGE_SIZE_PATTERN, '') : name;
  if (remainder === name || !/\p{L}/u.test(remainder)) return name;
  return remainder
    .replace(/\([\s,/]*\)|\s+each$/gi, '')
    .replace(/\s+/g, ' ')
    .replace(/(?: ?,)+/g, ',')
    .replace(/^[\s,/-]+|[\s,/-]+$/g, '');
}

/** Formats a dataset's `name` for display and appends `brand` unless the name contains it. */
export function formatProductName(name: string, brand: string | null): string {
  const title = convertUpperCaseToTitleCase(removeRepeatedSuffix(name));
  if (!brand || containsWords(name, brand)) return truncateText(title, MAX_NAME_LENGTH);
  return truncateText(`${title} (${convertUpperCaseToTitleCase(brand)})`, MAX_NAME_LENGTH);
}
