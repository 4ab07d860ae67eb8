import { MAX_INGREDIENT_COUNT, type Food } from '../../food/foods/food';
import { getAisle, isCountable } from '../../food/parsing/foodTraits';
import { parseIngredientLine } from '../../food/parsing/parseIngredientLine';
import type { ParserOptions } from '../../food/parsing/parserTypes';
import { findStepAmounts } from '../recipes/stepAmounts';
import type { IngredientText } from './extractedRecipe';
import { listUnmeasuredFoods } from './unmeasuredFoods';

const MAX_NAME_LENGTH = 60;
const NAME_END =
  /[,.;:!?()]|\s(?:and|or|in|into|with|to|for|on|onto|over|until|till|then|at|from|by|together|through|as|if|when|и|или|в|во|с|со|на|до|для|к|по|под|пока|затем)(?:\s|$)/i;

/** An article that may count a food: "an onion". */
const SINGLE_AMOUNT = /(?<!half |of )\ban? (?!\d)/gi;
/** Up to two words before a bracketed amount: "brown sugar (50 g)". */
const NAME_BEFORE_AMOUNT = new RegExp(
  String.raw`(?:(?<=\bthe |\band |, )(?!the |and )\p{L}+ |(?<= )\p{L}+(?:ый|ий|ую|ое|ые|ие) )?\p{L}+ \($`,
  'u',
);

const VESSEL_UNITS = ['tub', 'bowl', 'plate'];

function isCountedByPiece(food: Food): boolean {
  return food.id === 'egg' || (getAisle(food) === 'produce' && isCountable(food));
}

/** Finds the amounts of `step` in their order. */
function findProseAmounts(step: string): { start: number; end: number; isImplied: boolean }[] {
  const statedAmounts = findStepAmounts(step).map((amount) => ({ ...amount, isImplied: false }));
  const impliedAmounts = [...step.matchAll(SINGLE_AMOUNT)]
    .map(({ 0: text, index }) => ({ start: index, end: index + text.length, isImplied: true }))
    .filter(
      ({ start, end }) => !statedAmounts.some((other) => other.start <= end && start < other.end),
    );
  return [...statedAmounts, ...impliedAmounts].sort((first, second) => first.start - second.start);
}

function listAmountPhrases(step: string): { line: string; isImplied: boolean }[] {
  return findProseAmounts(step).map(({ start, end, isImplied }, index, amounts) => {
    const name = NAME_BEFORE_AMOUNT.exec(step.slice(Math.max(0, start - MAX_NAME_LENGTH), start));
    if (name && /^\.?\)/.test(step.slice(end)))
      return { line: name[0] + step.slice(start, step.indexOf(')', end) + 1), isImplied };
    const nameEnd = Math.min(end + MAX_NAME_LENGTH, amounts[index + 1]?.start ?? Infinity);
    const remainder = step.slice(end, nameEnd).split(/\d(?![\d.,]*%)/)[0] ?? '';
    const line = step.slice(start, end) + (remainder.split(NAME_END)[0] ?? '');
    return { line: line.trim(), isImplied };
  });
}

/** Lists the foods that `steps` name, those with an amount first, for a recipe that has no ingredient list. */
export function extractProseIngredients(
  steps: readonly string[],
  options: ParserOptions,
): IngredientText[] {
  const measuredLines = steps
    .flatMap(listAmountPhrases)
    .slice(0, 2 * MAX_INGREDIENT_COUNT)
    .filter(({ line, isImplied }) => {
      const { name, unit, food, confidence } = parseIngredientLine(line, options);
      // "A large pot of water" and "a smooth paste" are no amounts, and "a ladle of the sauce" is not bought.
      if (isImplied)
        return (
          confidence === 'high' &&
          !/ of (?:the|its) /.test(line) &&
          (unit ? !VESSEL_UNITS.includes(unit) : food !== null && isCountedByPiece(food))
        );
      return name !== '' && (unit !== null || (food !== null && confidence !== 'low'));
    })
    .map(({ line }) => line);
  return [...measuredLines, ...listUnmeasuredFoods(steps, measuredLines, options)].map((line) => ({
    line,
    section: null,
  }));
}
