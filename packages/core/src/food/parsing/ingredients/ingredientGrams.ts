import { roundTo } from '../../../platform/common/numbers';
import type { Aisle } from '../../catalog/catalogTypes';
import { getAmountGrams } from '../../foods/amount';
import type { Food } from '../../foods/food';
import { getAisle, isCountable } from '../foodTraits';
import type { Measure } from '../measures/readMeasure';
import { resolveAmount } from '../measures/resolveAmount';
import { MEASURE_UNITS, type MeasureUnit, type UnitDefinition } from '../measureUnits';
import type { Word } from '../vocabulary/wordClasses';
import { estimatePackageGrams, findItemGrams } from './itemMasses';
import type { LineStructure } from './lineStructure';
import { hasWord } from './lineWords';
import { refineMeasure, type MeasuredLine } from './refineMeasure';

export interface IngredientMass {
  /** 0 is negligible ("to taste") and null is unknown. */
  grams: number | null;
  /** True when a generic mass was used for the unit of the line. */
  isMassEstimated: boolean;
}

export const MAX_INGREDIENT_GRAMS = 100_000;
/** From this value, a number without a unit is grams: "500 rhubarb", "80 sugar". */
const MIN_BARE_GRAMS = { countable: 100, bulk: 30 };
/** The share of a can's net weight that remains after draining. */
const DRAINED_SHARE = 0.6;
/** Counts another recipe, whose mass is unknown: "1 batch biscuits". */
const SUBRECIPE_UNIT = /^(batch|batches|recipe)$/;
/** Unlike cans, these come in many sizes. */
const UNSIZED_CONTAINERS: readonly (MeasureUnit | null)[] = ['package', 'bag', 'box', 'jar'];
/** Chops, fillets, rolls and tortillas vary too much for their usual mass to be certain. */
const VARIABLE_PIECE_AISLES: readonly Aisle[] = ['meat', 'seafood', 'bakery', 'frozen'];
/** A food whose usual portion has less energy, such as a herb or vinegar, needs no amount. */
const MAX_SEASONING_KCAL = 10;
const NEGLIGIBLE_AMOUNT =
  /^(taste|garnish|garnishing|optional|needed|desired|dusting|greasing|sprinkling|drizzling|brushing|spray|вкусу|желанию|украшения|смазывания|посыпки|кончике)$/;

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

function computeMeasureMass(
  structure: MeasuredLine,
  lineWords: readonly Word[],
  food: Food | null,
): IngredientMass {
  const description = food && refineMeasure(structure, lineWords, food);
  if (!description)
    return {
      grams: structure.measure && getStatedGrams(structure.measure),
      isMassEstimated: false,
    };
  const { quantity, unit, equivalent } = description;
  const isBulk = !isCountable(food) || getAisle(food) === 'baking';
  if (!unit && !equivalent && (quantity ?? 0) >= MIN_BARE_GRAMS[isBulk ? 'bulk' : 'countable'])
    return { grams: quantity, isMassEstimated: true };
  const packageGrams = equivalent ? undefined : estimatePackageGrams(food, unit);
  const unitGrams = equivalent
    ? undefined
    : (packageGrams ?? findItemGrams(structure.nameWords, unit));
  const isVariable = VARIABLE_PIECE_AISLES.includes(getAisle(food));
  if (unitGrams)
    return {
      grams: (quantity ?? 1) * unitGrams,
      isMassEstimated: isVariable || packageGrams !== undefined,
    };
  const { amount, isEstimated } = resolveAmount(food, description);
  const isCount = !equivalent && (unit === null || unit === 'piece');
  const hasKnownPiece = structure.measure !== null && isCountable(food) && !isVariable;
  return {
    grams: getAmountGrams(amount),
    isMassEstimated:
      isEstimated ||
      (isCount && !hasKnownPiece) ||
      (!equivalent &&
        (UNSIZED_CONTAINERS.includes(unit) || hasWord(lineWords.slice(0, 3), SUBRECIPE_UNIT))),
  };
}

function isSeasoning(food: Food | null): boolean {
  if (!food) return false;
  const portionKcal = (food.per100g.kcal * getAmountGrams(food.defaultAmount)) / 100;
  return getAisle(food) === 'spices' || portionKcal < MAX_SEASONING_KCAL;
}

/** True when the line gives a can's net weight, but its liquid is not used. */
function isDrainedCan(measure: Measure, lineWords: readonly Word[]): boolean {
  const isPackedInWater =
    hasWord(lineWords, /^(beans|chickpeas|lentils)$/) &&
    !hasWord(lineWords, /^(baked|refried|undrained|sauce|liquid)$/);
  return (
    getStatedGrams(measure) !== null &&
    (hasWord(lineWords, /^(can|tin)s?$/) ||
      (measure.unit === 'oz' && hasWord(lineWords, /^canned$/))) &&
    (isPackedInWater || hasWord(lineWords, /^drained$/))
  );
}

export function computeIngredientMass(
  structure: LineStructure,
  lineWords: readonly Word[],
  food: Food | null,
): IngredientMass {
  const { measure, addend } = structure;
  const { grams, isMassEstimated } = computeMeasureMass(structure, lineWords, food);
  if (grams === null) {
    const isNegligible = !measure && (isSeasoning(food) || hasWord(lineWords, NEGLIGIBLE_AMOUNT));
    return { grams: isNegligible ? 0 : null, isMassEstimated };
  }
  const usedGrams = measure && isDrainedCan(measure, lineWords) ? grams * DRAINED_SHARE : grams;
  const addendGrams =
    (addend && computeMeasureMass({ ...structure, measure: addend }, lineWords, food).grams) ?? 0;
  // An equivalent after a sum, as in "1 cup plus 2 tbsp (140 g)", states the total.
  const totalGrams =
    addend?.equivalent && !measure?.equivalent ? addendGrams : usedGrams + addendGrams;
  const roundedGrams = roundTo(totalGrams, totalGrams < 100 ? 1 : 0);
  return { grams: totalGrams > MAX_INGREDIENT_GRAMS ? null : roundedGrams, isMassEstimated };
}
