import { isCatalogFood } from '../../food/parsing/foodTraits';
import { parseIngredientLine } from '../../food/parsing/parseIngredientLine';
import type { ParserOptions } from '../../food/parsing/parserTypes';
import { capitalizeText } from '../../platform/common/text';
import { listNameStems, listStems } from '../household/foodNameIndex';

export const MAX_LINE_FOOD_COUNT = 6;

/** A conjunction outside parentheses, before an amount or a Russian name with one. */
const AMOUNT_SEPARATOR =
  /(?:,? (?:and|plus|и|&|\+) |[,;] )(?=[\d¼-¾⅐-⅞]|[а-яё ]{3,30}[—–-] ?\d)(?![^(]{0,200}\))/i;
const NAME_SEPARATOR = /,? (?:and|и|&|\+) |, /i;
/** The amounts after these words describe a substitute or a preparation, not further ingredients. */
const QUALIFYING_CLAUSE = / (or|from|with|или|из) [^(]{0,80}\d/i;
/** Each captures an amount, and the list of names to each of which it applies. */
const SHARED_AMOUNT_PATTERNS = [
  /^([\d¼-¾⅐-⅞][^a-z]{0,6}[a-z]{1,12}\.?) each:?(?: of)? (.+)$/i,
  /^по ([\d¼-¾⅐-⅞][^а-я]{0,6}(?:(?:ч|ст)\.? ?л\.?|[а-я]{1,8}\.?)) (.+)$/i,
];
const TRAILING_SHARED_AMOUNT =
  /^(.+?)[ :—–-]{1,3}(?:по (?=\d))?((?:по (?!вкусу|желанию)|(?<=по )\d).*)$/i;
const COLOR_COUNT = /^\S+ (red|green|yellow|orange|white)$/i;
const NOTE =
  /\([^()]*\)|[ ,:—–-]+(?:(?:to|for|as) [a-z]+|optional|по (?:вкусу|желанию)|для [а-я]+).*/gi;

/** Repeats an amount that the line gives once for each of several foods; empty for other lines. */
function distributeAmount(head: string): string[] {
  const [, amount, names] =
    SHARED_AMOUNT_PATTERNS.map((pattern) => pattern.exec(head)).find(Boolean) ?? [];
  if (names) return names.split(NAME_SEPARATOR).map((name) => `${amount} ${name}`);
  const [, leadingNames, trailingAmount] = TRAILING_SHARED_AMOUNT.exec(head) ?? [];
  return leadingNames?.split(NAME_SEPARATOR).map((name) => `${name} — ${trailingAmount}`) ?? [];
}

/** Splits `line` before each further amount. In "1 red and 1 green pepper", both parts get the noun. */
function splitAtAmounts(line: string): string[] {
  if (QUALIFYING_CLAUSE.test(line)) return [];
  const texts = line.split(AMOUNT_SEPARATOR);
  const noun = /^\S+ \S+ (\D+)$/.exec(texts.at(-1) ?? '')?.[1];
  return texts.map((text) => (noun && COLOR_COUNT.test(text) ? `${text} ${noun}` : text));
}

/** True when a conjunction of `line` belongs to the name of its food: "sweet and sour sauce". */
function hasCompoundName(line: string, options: ParserOptions): boolean {
  const { food } = parseIngredientLine(line, options);
  const text = listStems(line.replace('&', 'and')).join(' ');
  return (food && isCatalogFood(food) ? listNameStems(food) : []).some(
    (stems) => (stems.includes('and') || stems.includes('и')) && text.includes(stems.join(' ')),
  );
}

/** True when each of `texts` names a food of its own, and has an amount exactly if `isMeasured`. */
function isEnumeration(texts: string[], isMeasured: boolean, options: ParserOptions): boolean {
  if (texts.length < 2 || texts.length > MAX_LINE_FOOD_COUNT) return false;
  const foodIds = texts
    .map((text) => parseIngredientLine(text, options))
    .flatMap(({ food, quantity, unit }) =>
      food && Boolean(quantity ?? unit) === isMeasured ? food.id : [],
    );
  return new Set(foodIds).size === texts.length;
}

/**
 * Splits a line that lists several foods into one text per food: "1 carrot and 1 leek", "1 tsp each
 * cumin and paprika", "salt and pepper". Any other line is its only part.
 */
export function splitLineFoods(line: string, options: ParserOptions): string[] {
  const head = line.replace(NOTE, '').trim();
  const texts =
    [distributeAmount(head), splitAtAmounts(line)].find((parts) =>
      isEnumeration(parts, true, options),
    ) ??
    // A comma may also start a note: "salt and pepper, freshly ground".
    [head, head.replace(/,.*/, '')]
      .map((text) => text.split(NAME_SEPARATOR))
      .find((parts) => isEnumeration(parts, false, options));
  if (!texts || hasCompoundName(line, options)) return [line];
  const isCapitalized = /^[A-ZА-ЯЁ]/.test(line);
  return texts.map((text) => (isCapitalized ? capitalizeText(text.trim()) : text.trim()));
}
