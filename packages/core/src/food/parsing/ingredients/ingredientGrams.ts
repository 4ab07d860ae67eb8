import { roundTo } from '../../../platform/common/numbers';
import type { IngredientRule } from '../../catalog/vocabularyTypes';
import { getAmountGrams } from '../../foods/amount';
import type { Food } from '../../foods/food';
import { findFoodUnit, PIECE_KEYS } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import type { Measure } from '../measures/readMeasure';
import { readDimension } from '../measures/readUnit';
import { resolveAmount } from '../measures/resolveAmount';
import { getUnitKind, MEASURE_UNITS } from '../measureUnits';
import { findStatedSize } from '../vocabulary/wordClasses';
import { hasTrait, listRules } from './ingredientRules';
import { takeWordsUntil, type LineStructure } from './lineStructure';

export interface IngredientMass {
  /** 0 is negligible ("to taste") and null is unknown. */
  grams: number | null;
  /** True when a generic mass was used for the unit of the line. */
  isMassEstimated: boolean;
}

export const MAX_INGREDIENT_GRAMS = 100_000;
/** From this value, a number without a unit is grams: "500 rhubarb", "80 sugar". */
const MIN_BARE_GRAMS = { countable: 100, bulk: 30 };
/** Counted items rarely weigh more, unless the count is of their parts. */
const MAX_COUNTED_GRAMS = 2000;
/** The share of a can's net weight that remains after draining. */
const DRAINED_SHARE = 0.6;
/** A food whose usual portion has less energy, such as a herb or vinegar, needs no amount. */
const MAX_SEASONING_KCAL = 10;
/** From this count, a mass tells by its size whether it is of one piece or of all. */
const MIN_PACKED_PIECE_COUNT = 3;
const MAX_PIECE_MASS_RATIO = 1.5;

/** Returns the mass that `measure` states. `pieceGrams` is the usual mass of one item. */
function getStatedGrams(
  measure: Measure,
  rules: readonly IngredientRule[],
  pieceGrams?: number,
): number | null {
  const { unit, equivalent } = measure;
  const count = measure.quantity ?? 1;
  if (unit && getUnitKind(unit) === 'mass') return count * (MEASURE_UNITS[unit].grams ?? 0);
  if (!equivalent || getUnitKind(equivalent.unit) !== 'mass') return null;
  const grams = equivalent.quantity * (MEASURE_UNITS[equivalent.unit].grams ?? 0);
  if (unit || !pieceGrams || count < MIN_PACKED_PIECE_COUNT || hasTrait(rules, 'perPiece'))
    return equivalent.isPerUnit ? count * grams : grams;
  // "4 (1 lb) chicken breasts" states the total, and "4 salmon fillets (150 g)" one piece.
  const canBePerPiece = equivalent.isPerUnit || hasTrait(rules, 'portioned');
  return canBePerPiece && grams <= MAX_PIECE_MASS_RATIO * pieceGrams ? count * grams : grams;
}

/** Returns the mass of one item whose length the line states: "2-inch piece ginger". */
function findGramsByLength(line: LineStructure, lexicon: Lexicon): number | undefined {
  const { length } =
    line.nameWords.map(({ term }) => lexicon.getNoun(term)).findLast((noun) => noun.length) ?? {};
  const words = takeWordsUntil(line.contextWords, ({ text }) => /^(cut|into|sliced)$/.test(text));
  const inches = words.map((_, index) => readDimension(words, index)).find(Boolean)?.inches;
  return inches && length?.grams && length.grams * (inches / length.inches) ** length.exponent;
}

function computeFoodMass(line: LineStructure, food: Food, lexicon: Lexicon): IngredientMass {
  const { measure } = line;
  const { unit = null, equivalent = null } = measure ?? {};
  const quantity = measure?.quantity ?? 1;
  const rules = listRules(line, food, lexicon);
  const statedGrams =
    measure && getStatedGrams(measure, rules, findFoodUnit(food, PIECE_KEYS)?.grams);
  const share = hasTrait(rules, 'drained') && (statedGrams ?? equivalent) ? DRAINED_SHARE : 1;
  if (statedGrams !== null && !hasTrait(rules, 'fluid'))
    return { grams: statedGrams * share, isMassEstimated: false };
  const lengthGrams = getUnitKind(unit) === 'count' && findGramsByLength(line, lexicon);
  if (lengthGrams) return { grams: quantity * lengthGrams, isMassEstimated: false };
  const isBulk = hasTrait(rules, 'bulk');
  if (!unit && !equivalent && quantity >= MIN_BARE_GRAMS[isBulk ? 'bulk' : 'countable'])
    return { grams: quantity, isMassEstimated: true };

  const rule = equivalent ? undefined : rules.find(({ amount }) => amount);
  if (!measure && !rule) {
    const portionKcal = (food.per100g.kcal * getAmountGrams(food.defaultAmount)) / 100;
    const isNegligible = portionKcal < MAX_SEASONING_KCAL || hasTrait(rules, 'negligible');
    return { grams: isNegligible ? 0 : null, isMassEstimated: false };
  }
  // The size may also be a note: "1 onion (large, chopped)".
  const sizeWords = [...line.nameWords, ...(line.noteRuns[0]?.slice(0, 1) ?? [])];
  const { amount, isEstimated } = resolveAmount(food, {
    quantity: quantity * (rule?.amount?.quantity ?? 1),
    unit: rule?.amount?.unit ?? unit,
    size: measure?.size ?? ((unit ?? 'piece') === 'piece' ? findStatedSize(sizeWords) : null),
    equivalent,
  });
  const grams = getAmountGrams(amount) * share;
  const isGuess =
    hasTrait(rule ? [rule] : rules, 'estimated') ||
    (getUnitKind(unit) === 'count' && grams > MAX_COUNTED_GRAMS);
  return { grams, isMassEstimated: isEstimated || (isGuess && !equivalent) };
}

/** Computes the mass of `line`. Without `food` or `lexicon`, only a stated mass is known. */
export function computeIngredientMass(
  line: LineStructure,
  food: Food | null,
  lexicon?: Lexicon,
): IngredientMass {
  const { measure, addend } = line;
  const isNegligible =
    !measure && lexicon && hasTrait(listRules(line, food, lexicon), 'negligible');
  const computeMass = (part: Measure | null): IngredientMass =>
    food && lexicon
      ? computeFoodMass({ ...line, measure: part }, food, lexicon)
      : { grams: isNegligible ? 0 : part && getStatedGrams(part, []), isMassEstimated: false };
  const { grams, isMassEstimated } = computeMass(measure);
  const addendGrams = (addend && computeMass(addend).grams) ?? 0;
  // An equivalent after a sum, as in "1 cup plus 2 tbsp (140 g)", states the total.
  const total =
    addend?.equivalent && !measure?.equivalent ? addendGrams : (grams ?? Infinity) + addendGrams;
  const roundedGrams = roundTo(total, total < 100 ? 1 : 0);
  return {
    grams: total < 0 || total > MAX_INGREDIENT_GRAMS ? null : roundedGrams,
    isMassEstimated,
  };
}
