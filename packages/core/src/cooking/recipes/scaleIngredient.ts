import { readLineStructure } from '../../food/parsing/ingredients/lineStructure';
import { readQuantity } from '../../food/parsing/measures/quantities';
import { scanTokens } from '../../food/parsing/text/tokens';
import { classifyToken } from '../../food/parsing/vocabulary/wordClasses';
import type { Language } from '../../platform/common/language';
import { roundTo } from '../../platform/common/numbers';
import { inflectCountNoun } from './countNouns';
import { formatQuantity } from './formatQuantity';
import type { RecipeIngredient } from './recipe';

interface QuantitySpan {
  start: number;
  end: number;
  /** The number, or both bounds of a range. */
  values: number[];
  unit: string | null;
}

/** Finds the numbers that grow with the recipe. The "14 oz" of "1 (14 oz) can" does not. */
function findQuantitySpans(line: string): QuantitySpan[] {
  const tokens = scanTokens(line).map(classifyToken);
  const { measure, addend } = readLineStructure(tokens);
  const amounts = [measure, addend].flatMap((amount) => {
    if (!amount) return [];
    const { equivalent, start } = amount;
    return equivalent && !equivalent.isPerUnit ? [amount, { ...equivalent, start }] : [amount];
  });
  let nextIndex = 0;
  return amounts.flatMap(({ quantity, unit, start }) => {
    for (const [index, token] of tokens.entries()) {
      const reading =
        index >= nextIndex && token.start >= start ? readQuantity(tokens, index) : null;
      if (!reading || reading.value !== quantity) continue;
      nextIndex = reading.endIndex;
      const values = reading.maxValue === null ? [quantity] : [quantity, reading.maxValue];
      return { start: token.start, end: tokens[nextIndex - 1]?.end ?? token.end, values, unit };
    }
    return [];
  });
}

function scaleLine({ line, grams }: RecipeIngredient, factor: number, language: Language): string {
  const spans = findQuantitySpans(line);
  // An amount without a number, as in "a handful of basil".
  if (spans.length === 0 && grams)
    return `${line} × ${formatQuantity(factor, null, language).text}`;
  return spans.reduceRight((text, { start, end, values, unit }) => {
    const bounds = values.map((value) => formatQuantity(value * factor, unit, language));
    // "Полстакана" has no space after its number.
    const remainder = /пол$/i.test(text.slice(start, end))
      ? text.slice(end).replace(/^[ -]?/, ' ')
      : text.slice(end);
    return (
      text.slice(0, start) +
      bounds.map((bound) => bound.text).join('–') +
      inflectCountNoun(remainder, Math.max(...bounds.map((bound) => bound.value)))
    );
  }, line);
}

/** Multiplies the amount by `factor`, in the text of the line too. */
export function scaleIngredient(
  ingredient: RecipeIngredient,
  factor: number,
  language: Language,
): RecipeIngredient {
  if (factor === 1) return ingredient;
  const { quantity, grams } = ingredient;
  return {
    ...ingredient,
    line: scaleLine(ingredient, factor, language),
    quantity: quantity && quantity * factor,
    grams: grams && roundTo(grams * factor, 2),
  };
}
