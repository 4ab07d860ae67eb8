import { MAX_INGREDIENT_COUNT } from '../../food/foods/food';
import { parseIngredientLine } from '../../food/parsing/parseIngredientLine';
import type { ParserOptions } from '../../food/parsing/parserTypes';
import { findStepAmounts } from '../recipes/stepAmounts';
import type { IngredientText } from './extractedRecipe';

const MAX_NAME_LENGTH = 60;
const NAME_END =
  /[,.;:!?()]|\s(?:and|or|in|into|with|to|for|on|onto|over|until|till|then|at|from|by|together|through|as|if|when|и|или|в|во|с|со|на|до|для|к|по|под|пока|затем)(?:\s|$)/i;

function listAmountPhrases(step: string): string[] {
  return findStepAmounts(step).map(({ start, end }) => {
    const remainder = step.slice(end, end + MAX_NAME_LENGTH).split(/\d(?![\d.,]*%)/)[0] ?? '';
    return (step.slice(start, end) + (remainder.split(NAME_END)[0] ?? '')).trim();
  });
}

/** Lists the foods that `steps` name with an amount, for a recipe that has no ingredient list. */
export function extractProseIngredients(
  steps: readonly string[],
  options: ParserOptions,
): IngredientText[] {
  return steps
    .flatMap(listAmountPhrases)
    .slice(0, 2 * MAX_INGREDIENT_COUNT)
    .filter((line) => {
      const { name, unit, food, confidence } = parseIngredientLine(line, options);
      return name !== '' && (unit !== null || (food !== null && confidence !== 'low'));
    })
    .map((line) => ({ line, section: null }));
}
