import { computeMacroEnergy } from '@tarelka/core/food/labels/energyCheck';
import { NUTRIENT_KEYS, type NutrientKey } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { MACRO_KEYS } from '@tarelka/core/food/nutrition/nutrients';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import type { TextLine } from '../../platform/ocr/textLine';
import { findMinimum } from './findMinimum';
import { canHoldMacros, findBasis, type SiblingColumn } from './labelBasis';
import { isTermToken, tokenizeLabel, type Token } from './labelTokens';
import { REQUIRED_KEYS, resolveValues, type ResolvedValues } from './resolveValues';
import { selectReading, type RatedReading } from './selectReading';
import { listValueSets } from './valueSets';

/** A column per 100 g is rounded less than one per serving. */
const PER_SERVING_COST = 1.5;
const DOUBTFUL_FIELD_COST = 0.2;
const MISSING_SERVING_COST = 0.1;
const IMPOSSIBLE_MASS_COST = 3;
const MAX_UNEXPLAINED_KCAL = 3;
const MAX_USUAL_SERVING_KCAL = 700;

interface ParsedLabel extends RatedReading {
  /** The text of the lines that state the energy, the macronutrients and the serving. */
  sourceTexts: string[];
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

/**
 * Completes the figures from the energy balance. A label may omit the macronutrients that the food
 * lacks, and glare may hide any one figure.
 */
function fillMissingAmounts({ amounts }: ResolvedValues): ResolvedValues['amounts'] {
  const [missingKey, ...otherMissingKeys] = REQUIRED_KEYS.filter((key) => !(key in amounts));
  const { kcal = NaN } = amounts;
  const macroKcal = computeMacroEnergy(amounts);
  if (Math.abs(kcal - macroKcal) <= Math.max(MAX_UNEXPLAINED_KCAL, 0.01 * kcal))
    return { protein: 0, carbs: 0, fat: 0, ...amounts };
  if (!missingKey || otherMissingKeys.length > 0 || macroKcal > kcal) return amounts;
  if (missingKey === 'kcal') return { ...amounts, kcal: Math.round(macroKcal) };
  const grams = (kcal - macroKcal) / computeMacroEnergy({ [missingKey]: 1 });
  const hasDecimals = MACRO_KEYS.some((key) => !Number.isInteger(amounts[key] ?? 0));
  return { ...amounts, [missingKey]: roundTo(grams, Number(hasDecimals)) };
}

/** Juices and oils name one macronutrient. Any other omission may be a row that OCR missed. */
function listMissingKeys(values: ResolvedValues, tokens: readonly Token[]): NutrientKey[] {
  const namedKeys = MACRO_KEYS.filter((key) =>
    tokens.some((token) => isTermToken(token) && token.term === key),
  );
  const amounts = namedKeys.length === 1 ? fillMissingAmounts(values) : values.amounts;
  return REQUIRED_KEYS.filter((key) => amounts[key] === undefined);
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
  const { cost: basisCost, servingText, ...basis } = findBasis(values, sibling, tokens);
  const amounts = fillMissingAmounts(values);
  const isPerServing = basis.basis === 'perServing';
  const doubtfulFields = new Set([
    ...basis.doubtfulFields,
    ...values.doubtfulKeys,
    ...listMissingKeys(values, tokens),
    ...(sibling ? listDisagreements(values, sibling) : []),
  ]);
  const basisSize = isPerServing ? (basis.servingSize ?? Infinity) : 100;
  const isMassImpossible = !canHoldMacros(basisSize, basis.servingUnit, values);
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
    sourceTexts: [
      ...values.sources.map(({ number }) => number.line.text),
      servingText ?? [],
    ].flat(),
    cost:
      values.cost +
      basisCost +
      DOUBTFUL_FIELD_COST * doubtfulFields.size +
      (basis.servingSize ? 0 : MISSING_SERVING_COST) +
      // Of two columns per serving and per container, the smaller is the serving.
      (isPerServing ? PER_SERVING_COST * (sibling && sibling.ratio < 1 ? 2 : 1) : 0) +
      (isMassImpossible ? IMPOSSIBLE_MASS_COST : 0),
  };
}

/** Returns the most plausible reading of a nutrition table or sentence in `lines`, if there is one. */
export function parseLabel(lines: readonly TextLine[]): ParsedLabel | undefined {
  const layout = tokenizeLabel(lines);
  const candidates = listValueSets(layout).flatMap((valueSet) => resolveValues(valueSet) ?? []);
  return selectReading(
    candidates.map((values) => createParsedLabel(values, candidates, layout.tokens)),
  );
}
