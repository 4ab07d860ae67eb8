import { readLineStructure } from '../../food/parsing/ingredients/lineStructure';
import { getUnitKind, isExactUnit } from '../../food/parsing/measureUnits';
import { scanTokens } from '../../food/parsing/text/tokens';
import { classifyToken } from '../../food/parsing/vocabulary/wordClasses';
import type { Language } from '../../platform/common/language';
import { roundTo } from '../../platform/common/numbers';
import { formatQuantity } from './formatQuantity';
import type { RecipeIngredient } from './recipe';
import { scaleTextAmounts } from './scaleText';
import { findStepAmounts } from './stepAmounts';
import { findTextAmounts, type TextAmount } from './textAmounts';

/** Introduces a second count of the same ingredient: "(about 2 lemons)", "+ 1 yolk". */
const COUNT_PREFIX =
  /(?:[(+~]|\([^)]*,|[ (](?:about|from|or|and|plus|minus|less|of|или|и|около|примерно)) ?$/i;

const APPROXIMATE_COUNT = /\((?:about|около|примерно) [\d–-]{1,5}\)$/i;
const LEADING_ARTICLE = /^an? (?!few|little|bit|good|generous|couple|handful)/i;

/** A package that is named by its size: "400 g tin chickpeas". */
const SIZED_PACKAGE = /^[\d.]+[ -]?(?:g|ml|oz|ounce)\.? (?:can|tin|jar|pack(?:age|et)?|bag|box)\b/i;

/** Finds the numbers that grow with the recipe. The "14 oz" of "1 (14 oz) can" does not. */
function findLineAmounts(line: string): TextAmount[] {
  const { measure } = readLineStructure(scanTokens(line).map(classifyToken));
  const mainAmount = findTextAmounts(line).find(
    ({ start, values }) =>
      measure && start >= measure.start && values[0] === (measure.quantity ?? 1),
  );
  if (!measure || !mainAmount) return [];
  const furtherAmounts = findStepAmounts(line).filter(({ start, end, unit, isNumeral }) => {
    if (start <= mainAmount.start || !isNumeral || /^ each/.test(line.slice(end))) return false;
    if (isExactUnit(unit)) return !measure.equivalent?.isPerUnit;
    if (getUnitKind(unit) !== 'count') return true;
    return (
      COUNT_PREFIX.test(line.slice(0, start)) &&
      (unit !== null || line[end] === ' ' || APPROXIMATE_COUNT.test(line.slice(0, end + 1)))
    );
  });
  return [mainAmount, ...furtherAmounts];
}

function scaleLine(ingredient: RecipeIngredient, factor: number, language: Language): string {
  const { unit, grams } = ingredient;
  const line = grams && !unit ? ingredient.line.replace(LEADING_ARTICLE, '1 ') : ingredient.line;
  const factorText = formatQuantity(factor, null, language).text;
  if (SIZED_PACKAGE.test(line)) return `${factorText} × ${line}`;
  const amounts = findLineAmounts(line);
  // An amount without a number, as in "handful of basil".
  return amounts.length === 0 && grams
    ? `${line} × ${factorText}`
    : scaleTextAmounts(line, amounts, factor, { language, isObject: false });
}

/** Multiplies the amount by `factor`, in the text of the line too. */
export function scaleIngredient(
  ingredient: RecipeIngredient,
  factor: number,
  language: Language,
): RecipeIngredient {
  if (factor === 1) return ingredient;
  const { quantity, grams, eaten } = ingredient;
  return {
    ...ingredient,
    line: scaleLine(ingredient, factor, language),
    quantity: quantity && quantity * factor,
    grams: grams && roundTo(grams * factor, 2),
    ...(eaten?.grams && { eaten: { ...eaten, grams: Math.round(eaten.grams * factor) } }),
  };
}
