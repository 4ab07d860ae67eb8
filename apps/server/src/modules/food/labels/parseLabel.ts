import type { LabelReading } from '@tarelka/core/food/labels/endpoints';
import { computeMacroEnergy } from '@tarelka/core/food/labels/energyCheck';
import { NUTRIENT_KEYS, type NutrientKey } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { MACRO_KEYS } from '@tarelka/core/food/nutrition/nutrients';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import type { TextLine } from '../../platform/ocr/textLine';
import { findMinimum } from './findMinimum';
import { findBasis, type SiblingColumn } from './labelBasis';
import { isTermToken, tokenizeLabel, type Token } from './labelTokens';
import { REQUIRED_KEYS, resolveValues, type ResolvedValues } from './resolveValues';
import { listValueSets } from './valueSets';

/** A column per 100 g is rounded less than one per serving. */
const PER_SERVING_COST = 1.5;
const DOUBTFUL_FIELD_COST = 0.2;
/** A reading within this cost of the best one is as plausible. */
const RIVAL_COST_MARGIN = 0.6;
const IMPOSSIBLE_MASS_COST = 3;
/** Allows for rounding, and for syrups sold by volume. */
const MAX_MACRO_GRAMS_PER_UNIT = { g: 1.1, ml: 1.45 };
const MAX_USUAL_SERVING_KCAL = 700;

export interface ParsedLabel {
  reading: LabelReading;
  /** Lower for a more plausible reading. */
  cost: number;
}

/** Lists the nutrients that the two columns state in a proportion other than `ratio`. */
function listDisagreements(
  { amounts }: ResolvedValues,
  { values, ratio }: SiblingColumn,
): NutrientKey[] {
  return NUTRIENT_KEYS.filter((key) => {
    const [amount, otherAmount] = [amounts[key], values.amounts[key]];
    if (amount === undefined || otherAmount === undefined) return false;
    const roundingError = (key === 'sodium' ? 25 : 0.55) * Math.max(1, ratio);
    return Math.abs(amount * ratio - otherAmount) > roundingError + 0.05 * otherAmount;
  });
}

function findSibling(
  values: ResolvedValues,
  candidates: readonly ResolvedValues[],
): SiblingColumn | undefined {
  const numbers = new Set(values.sources.map(({ number }) => number));
  const siblings = candidates
    .filter(
      ({ sources, isColumn }) =>
        isColumn && sources.length >= 3 && sources.every(({ number }) => !numbers.has(number)),
    )
    .map((other) => ({
      values: other,
      ratio: (other.amounts.kcal ?? 0) / (values.amounts.kcal ?? 0),
    }))
    .filter(({ ratio }) => ratio > 0 && Number.isFinite(ratio))
    .filter((sibling) => {
      const disagreements = listDisagreements(values, sibling);
      return (
        MACRO_KEYS.filter((key) => key in sibling.values.amounts && !disagreements.includes(key))
          .length >= 2
      );
    });
  return findMinimum(siblings, (sibling) => sibling.values.cost);
}

/** Juices and oils name only the macronutrient that they have; it then explains all the energy. */
function fillOmittedMacros(
  { amounts }: ResolvedValues,
  tokens: readonly Token[],
): ResolvedValues['amounts'] {
  const omittedKeys = MACRO_KEYS.filter(
    (key) => !tokens.some((token) => isTermToken(token) && token.term === key),
  );
  const isExplained = Math.abs((amounts.kcal ?? Infinity) - computeMacroEnergy(amounts)) <= 2;
  return isExplained && omittedKeys.length === 2
    ? { ...Object.fromEntries(omittedKeys.map((key) => [key, 0])), ...amounts }
    : amounts;
}

/** US labels count fiber in "Total Carbohydrate"; those that state salt or kJ do not. */
function isFiberSeparate(tokens: readonly Token[]): boolean {
  return (
    !tokens.some(({ line }) => /total ?carb/i.test(line.text)) &&
    tokens.some(
      (token) =>
        token.unit === 'kj' ||
        /[а-я]{4}/.test(token.line.text) ||
        (isTermToken(token) && token.term === 'salt'),
    )
  );
}

function createParsedLabel(
  values: ResolvedValues,
  candidates: readonly ResolvedValues[],
  tokens: readonly Token[],
): ParsedLabel {
  const sibling = findSibling(values, candidates);
  const basis = findBasis(values, sibling, tokens);
  const amounts = fillOmittedMacros(values, tokens);
  const isPerServing = basis.basis === 'perServing';
  const doubtfulFields = new Set([
    ...basis.doubtfulFields,
    ...values.doubtfulKeys,
    ...REQUIRED_KEYS.filter((key) => amounts[key] === undefined),
    ...(sibling ? listDisagreements(values, sibling) : []),
  ]);
  const basisSize = isPerServing ? (basis.servingSize ?? Infinity) : 100;
  const isMassImpossible =
    sumBy(MACRO_KEYS, (key) => amounts[key] ?? 0) >
    basisSize * MAX_MACRO_GRAMS_PER_UNIT[basis.servingUnit];
  if (isMassImpossible) doubtfulFields.add(isPerServing ? 'servingSize' : 'basis');
  if (((amounts.kcal ?? 0) * (basis.servingSize ?? 0)) / basisSize > MAX_USUAL_SERVING_KCAL)
    doubtfulFields.add('servingSize');
  return {
    reading: {
      ...basis,
      amounts,
      isFiberSeparate: isFiberSeparate(tokens),
      doubtfulFields: [...doubtfulFields],
    },
    cost:
      values.cost +
      DOUBTFUL_FIELD_COST * doubtfulFields.size +
      // Of two columns per serving and per container, the smaller is the serving.
      (isPerServing ? PER_SERVING_COST * (sibling && sibling.ratio < 1 ? 2 : 1) : 0) +
      (isMassImpossible ? IMPOSSIBLE_MASS_COST : 0),
  };
}

/** Returns the most plausible reading of a nutrition table or sentence in `lines`, if there is one. */
export function parseLabel(lines: readonly TextLine[]): ParsedLabel | undefined {
  const layout = tokenizeLabel(lines);
  const candidates = listValueSets(layout).flatMap((valueSet) => resolveValues(valueSet) ?? []);
  const labels = candidates.map((values) => createParsedLabel(values, candidates, layout.tokens));
  const best = findMinimum(labels, ({ cost }) => cost);
  if (!best) return undefined;
  const { amounts, doubtfulFields } = best.reading;
  const disputedKeys = labels
    .filter(
      ({ cost, reading }) =>
        cost < best.cost + RIVAL_COST_MARGIN && reading.amounts.kcal === amounts.kcal,
    )
    .flatMap(({ reading }) => MACRO_KEYS.filter((key) => reading.amounts[key] !== amounts[key]));
  return {
    ...best,
    reading: {
      ...best.reading,
      doubtfulFields: [...new Set([...doubtfulFields, ...disputedKeys])],
    },
  };
}
