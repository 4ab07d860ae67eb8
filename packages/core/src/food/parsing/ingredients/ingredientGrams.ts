import { roundTo } from '../../../platform/common/numbers';
import { getAmountGrams } from '../../foods/amount';
import type { Food } from '../../foods/food';
import { getAisle } from '../foodTraits';
import type { Measure } from '../measures/readMeasure';
import { resolveAmount } from '../measures/resolveAmount';
import { MEASURE_UNITS, type MeasureUnit, type UnitDefinition } from '../measureUnits';
import { findStatedSize, type Word } from '../vocabulary/wordClasses';
import type { LineStructure } from './lineStructure';

const MAX_INGREDIENT_GRAMS = 100_000;
/** From this value, a number without a unit is grams: "500 rhubarb". */
const MIN_BARE_GRAMS = 100;
/** The share of a can's net weight that remains after draining. */
const DRAINED_SHARE = 0.6;
const NEGLIGIBLE_AMOUNT =
  /^(taste|garnish|garnishing|optional|needed|desired|dusting|greasing|sprinkling|drizzling|brushing|spray|вкусу|желанию|украшения|смазывания|посыпки|кончике)$/;

function hasWord(words: readonly Word[], pattern: RegExp): boolean {
  return words.some(({ text }) => pattern.test(text));
}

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
  food: Food | null,
): number | null {
  if (!food) return getStatedGrams(measure);
  const { quantity, unit, equivalent } = measure;
  if (!unit && !equivalent && (quantity ?? 0) >= MIN_BARE_GRAMS) return quantity;
  const size =
    measure.size ?? (unit === null || unit === 'piece' ? findStatedSize(nameWords) : null);
  return getAmountGrams(resolveAmount(food, { ...measure, size }).amount);
}

/** True when the line gives a can's net weight, but its liquid is not used. */
function isDrainedCan(measure: Measure, lineWords: readonly Word[]): boolean {
  const isPackedInWater =
    hasWord(lineWords, /^(beans|chickpeas|lentils)$/) &&
    !hasWord(lineWords, /^(baked|refried|undrained|sauce|liquid)$/);
  return (
    getStatedGrams(measure) !== null &&
    hasWord(lineWords, /^(can|tin)s?$/) &&
    (isPackedInWater || hasWord(lineWords, /^drained$/))
  );
}

/** Returns the ingredient's mass: 0 when it is negligible, null when it is unknown. */
export function computeIngredientGrams(
  { measure, addend, nameWords }: LineStructure,
  lineWords: readonly Word[],
  food: Food | null,
): number | null {
  if (!measure) {
    const isSeasoning = food !== null && (getAisle(food) === 'spices' || food.per100g.kcal === 0);
    return isSeasoning || hasWord(lineWords, NEGLIGIBLE_AMOUNT) ? 0 : null;
  }
  const grams = computeMeasureGrams(measure, nameWords, food);
  if (grams === null) return null;
  const usedGrams = isDrainedCan(measure, lineWords) ? grams * DRAINED_SHARE : grams;
  const addendGrams = addend ? (computeMeasureGrams(addend, nameWords, food) ?? 0) : 0;
  // An equivalent after a sum, as in "1 cup plus 2 tbsp (140 g)", states the total.
  const totalGrams =
    addend?.equivalent && !measure.equivalent ? addendGrams : usedGrams + addendGrams;
  return totalGrams > MAX_INGREDIENT_GRAMS ? null : roundTo(totalGrams, totalGrams < 100 ? 1 : 0);
}
