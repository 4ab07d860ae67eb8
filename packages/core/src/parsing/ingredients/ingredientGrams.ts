import { roundTo } from '../../common/numbers';
import { getAmountGrams } from '../../foods/amount';
import { getAisle, type FoodMatch } from '../matching/matchFood';
import type { Measure } from '../measures/readMeasure';
import { resolveAmount } from '../measures/resolveAmount';
import {
  findPortionSize,
  MEASURE_UNITS,
  type MeasureUnit,
  type UnitDefinition,
} from '../measureUnits';
import type { Word } from '../vocabulary/wordClasses';
import type { LineStructure } from './lineStructure';

const MAX_INGREDIENT_GRAMS = 100_000;
const NEGLIGIBLE_AMOUNT =
  /^(taste|garnish|garnishing|optional|needed|desired|dusting|greasing|sprinkling|drizzling|brushing|spray|вкусу|желанию|украшения|смазывания|посыпки)$/;

function getUnitGrams(unit: MeasureUnit | null): number | undefined {
  const definition: UnitDefinition | null = unit && MEASURE_UNITS[unit];
  return definition?.kind === 'mass' ? definition.grams : undefined;
}

/** Returns the mass that `measure` states by itself, whatever the food. */
function getStatedGrams({ quantity, unit, equivalent }: Measure): number | null {
  const unitGrams = getUnitGrams(unit);
  if (unitGrams !== undefined) return (quantity ?? 1) * unitGrams;
  const equivalentGrams = getUnitGrams(equivalent?.unit ?? null);
  if (!equivalent || equivalentGrams === undefined) return null;
  return equivalent.quantity * equivalentGrams * (equivalent.isPerUnit ? (quantity ?? 1) : 1);
}

function computeMeasureGrams(
  measure: Measure,
  nameWords: readonly Word[],
  match: FoodMatch | null,
): number | null {
  if (!match) return getStatedGrams(measure);
  const size =
    measure.size ??
    (measure.unit && measure.unit !== 'piece'
      ? null
      : (nameWords.flatMap(({ term }) => findPortionSize(term) ?? [])[0] ?? null));
  return getAmountGrams(resolveAmount(match.food, { ...measure, size }).amount);
}

/** Returns the ingredient's mass: 0 when it is negligible, null when it is unknown. */
export function computeIngredientGrams(
  { measure, addend, nameWords }: LineStructure,
  lineWords: readonly Word[],
  match: FoodMatch | null,
): number | null {
  if (!measure) {
    const isSeasoning =
      match !== null && (getAisle(match.food) === 'spices' || match.food.per100g.kcal === 0);
    return isSeasoning || lineWords.some(({ text }) => NEGLIGIBLE_AMOUNT.test(text)) ? 0 : null;
  }
  const grams = computeMeasureGrams(measure, nameWords, match);
  if (grams === null) return null;
  const addendGrams = addend ? (computeMeasureGrams(addend, nameWords, match) ?? 0) : 0;
  // An equivalent after a sum, as in "1 cup plus 2 tbsp (140 g)", states the total.
  const totalGrams = addend?.equivalent && !measure.equivalent ? addendGrams : grams + addendGrams;
  return totalGrams > MAX_INGREDIENT_GRAMS ? null : roundTo(totalGrams, totalGrams < 100 ? 1 : 0);
}
