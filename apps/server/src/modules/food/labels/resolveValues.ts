import { computeEnergyMismatch, computeMacroEnergy } from '@tarelka/core/food/labels/energyCheck';
import {
  KILOJOULES_PER_KCAL,
  SALT_GRAMS_PER_SODIUM_GRAM,
} from '@tarelka/core/food/nutrition/conversions';
import {
  GRAMS_PER_NUTRIENT_UNIT,
  NUTRIENTS,
  type NutrientKey,
} from '@tarelka/core/food/nutrition/nutrientRegistry';
import { convertGramsToNutrientUnit, MACRO_KEYS } from '@tarelka/core/food/nutrition/nutrients';
import { roundTo, sumBy } from '@tarelka/core/platform/common/numbers';
import { findMinimum } from './findMinimum';
import type { Term } from './labelTerms';
import type { PrintedValue, ValueSet } from './valueSets';

const MIN_CONFIDENCE = 0.75;
/** A candidate that costs this much is a guess, which the user is asked to check. */
const REPAIR_COST = 1;
const MISSING_VALUE_COST = 5;
const ENERGY_MISMATCH_COST = 3.5;
const MAX_GRAMS = 300;
const MAX_KCAL = 1900;
const MAX_SALT_GRAMS = 10;
const MAX_CANDIDATE_COUNT = 6;
const MINERAL_KEYS = ['sodium', 'cholesterol', 'calcium', 'iron', 'potassium'] as const;

export const REQUIRED_KEYS = ['kcal', ...MACRO_KEYS] as const;

/** One reading of a printed number. */
interface Candidate {
  amount: number | undefined;
  cost: number;
  source?: PrintedValue;
}

export interface ResolvedValues {
  amounts: Partial<Record<NutrientKey, number>>;
  doubtfulKeys: NutrientKey[];
  /** The printed numbers behind the macronutrients and energy. */
  sources: PrintedValue[];
  isColumn: boolean;
  cost: number;
}

const MISSING_CANDIDATE: Candidate = { amount: undefined, cost: MISSING_VALUE_COST };

/** Lists the amounts that `source` may show, given that OCR reads "g" as 9 and drops periods. */
function listMassCandidates(source: PrintedValue, { values }: ValueSet): Candidate[] {
  const { digits, unit, isUpperBound } = source.number;
  if (!unit && digits === '9') return [{ source, amount: 9, cost: REPAIR_COST }];
  const isUnitExpected = !unit && values.filter(({ number }) => number.unit === 'g').length >= 2;
  const decimalShare =
    values.filter(({ number }) => number.digits.includes('.')).length / values.length;
  const hasHundredths = values.some(({ number }) => /[1-9]\d*\.\d\d$/.test(number.digits));
  const spellings = [{ text: digits, cost: isUnitExpected ? 0.5 : 0 }];
  if (!unit && /\d9$/.test(digits))
    spellings.push({ text: digits.slice(0, -1), cost: isUnitExpected ? 0.1 : 0.7 });
  if (isUnitExpected && /\d[0-8]$/.test(digits))
    spellings.push({ text: digits.slice(0, -1), cost: REPAIR_COST });
  const candidates = spellings.flatMap(({ text, cost }) => {
    if (/^0\d+$/.test(text)) return { source, cost, amount: Number(`0.${text.slice(1)}`) };
    const candidate = { source, cost, amount: Number(text) };
    if (!/^\d{2,}$/.test(text)) return candidate;
    const repairCost = cost + REPAIR_COST + (decimalShare > 0.25 ? 0 : 0.5);
    const divisors = hasHundredths && text.length > 2 ? [100, 10] : [10];
    return [
      candidate,
      ...divisors.map((divisor) => ({ source, cost: repairCost, amount: Number(text) / divisor })),
    ];
  });
  // An amount below a bound counts as half of it.
  return candidates.map((candidate) => ({
    ...candidate,
    amount: candidate.amount / (isUpperBound ? 2 : 1),
  }));
}

function listCandidates(term: Term, valueSet: ValueSet, maxAmount = MAX_GRAMS): Candidate[] {
  const candidates = valueSet.values
    .filter((value) => value.term === term && value.number.unit !== 'mg')
    .flatMap((source, index) =>
      listMassCandidates(source, valueSet).map((candidate) => ({
        ...candidate,
        cost: candidate.cost + 0.2 * index,
      })),
    )
    .filter(({ amount = 0 }) => amount <= maxAmount);
  return [...candidates.slice(0, MAX_CANDIDATE_COUNT), MISSING_CANDIDATE];
}

function selectCandidate(term: Term, valueSet: ValueSet, maxAmount?: number): Candidate {
  return (
    findMinimum(listCandidates(term, valueSet, maxAmount), ({ cost }) => cost) ?? MISSING_CANDIDATE
  );
}

function listEnergyCandidates({ values }: ValueSet): (Candidate & { isConfirmed?: boolean })[] {
  const sources = values.filter(({ term }) => term === 'energy').slice(0, MAX_CANDIDATE_COUNT);
  const readings = sources.flatMap((source) => {
    const { digits, unit } = source.number;
    const value = Number(digits.replace(/^([1-9])\.(\d{3})$/, '$1$2'));
    const likelyUnit = unit ?? (source.name?.unit === 'kj' && sources.length === 1 ? 'kj' : 'kcal');
    return [
      { source, unit: 'kcal', amount: value, cost: likelyUnit === 'kcal' ? 0 : 0.6 },
      {
        source,
        unit: 'kj',
        amount: roundTo(value / KILOJOULES_PER_KCAL, 1),
        cost: likelyUnit === 'kj' ? 0.4 : 0.8,
      },
    ].filter((reading) => (!unit || reading.unit === unit) && reading.amount <= MAX_KCAL);
  });
  const candidates = readings.flatMap((reading) => {
    const counterparts = readings.filter(
      ({ source, unit }) => source !== reading.source && unit !== reading.unit,
    );
    const isConfirmed = counterparts.some(
      ({ amount }) => Math.abs(amount - reading.amount) <= Math.max(3, 0.03 * amount),
    );
    const isContradicted = !isConfirmed && counterparts.some(({ source }) => source.number.unit);
    const candidate = {
      ...reading,
      isConfirmed,
      cost: reading.cost + (isContradicted ? REPAIR_COST : 0),
    };
    if (isConfirmed || reading.unit === 'kj' || !Number.isInteger(reading.amount)) return candidate;
    return [
      candidate,
      { ...candidate, amount: reading.amount / 10, cost: candidate.cost + 1.5 * REPAIR_COST },
    ];
  });
  return [...candidates, MISSING_CANDIDATE];
}

function readMineral(key: (typeof MINERAL_KEYS)[number], valueSet: ValueSet): Candidate {
  const source = valueSet.values.find(({ term }) => term === key);
  const unit = source?.number.unit ?? source?.name?.unit;
  if (source && (unit === 'g' || unit === 'mg')) {
    const digits =
      unit === 'mg'
        ? source.number.digits.replace(/^([1-9])\.(\d{3})$/, '$1$2')
        : source.number.digits;
    const grams = Number(digits) * GRAMS_PER_NUTRIENT_UNIT[unit];
    if (grams < MAX_GRAMS)
      return {
        source,
        cost: grams > MAX_SALT_GRAMS ? REPAIR_COST : 0,
        amount: roundTo(grams / GRAMS_PER_NUTRIENT_UNIT[NUTRIENTS[key].unit], 2),
      };
  }
  const salt = key === 'sodium' ? selectCandidate('salt', valueSet, 100) : MISSING_CANDIDATE;
  if (salt.amount === undefined) return MISSING_CANDIDATE;
  return {
    source: salt.source,
    cost: salt.amount > MAX_SALT_GRAMS ? REPAIR_COST : salt.cost,
    amount: roundTo(convertGramsToNutrientUnit(key, salt.amount / SALT_GRAMS_PER_SODIUM_GRAM), 1),
  };
}

/** A missing figure explains any mismatch, except macronutrients that exceed the energy. */
function computeKnownMismatch(amounts: ResolvedValues['amounts']): number {
  const isComplete = REQUIRED_KEYS.every((key) => amounts[key] !== undefined);
  return isComplete || computeMacroEnergy(amounts) > (amounts.kcal ?? Infinity)
    ? computeEnergyMismatch(amounts)
    : 0;
}

/** Chooses the reading of each number under which the energy agrees best with the macronutrients. */
export function resolveValues(valueSet: ValueSet): ResolvedValues | undefined {
  const fiber = selectCandidate('fiber', valueSet, 60);
  const [proteins = [], carbohydrates = [], fats = []] = MACRO_KEYS.map((key) =>
    listCandidates(key, valueSet),
  );
  const combinations = listEnergyCandidates(valueSet).flatMap((kcal) =>
    proteins.flatMap((protein) =>
      carbohydrates.flatMap((carbs) =>
        fats.map((fat) => {
          const required = { kcal, protein, carbs, fat };
          const mismatch = computeKnownMismatch({
            kcal: kcal.amount,
            protein: protein.amount,
            carbs: carbs.amount,
            fat: fat.amount,
            fiber: fiber.amount,
          });
          // Leaving a printed number out must never be the cheaper way to pass the check.
          const isOmitted = REQUIRED_KEYS.some(
            (key) =>
              required[key] === MISSING_CANDIDATE &&
              valueSet.values.some(({ term }) => term === (key === 'kcal' ? 'energy' : key)),
          );
          const mismatchCost =
            mismatch > 1 || isOmitted
              ? ENERGY_MISMATCH_COST + Math.min(2, mismatch / 10)
              : 0.3 * mismatch;
          return {
            required,
            mismatch,
            cost: mismatchCost + sumBy(Object.values(required), ({ cost }) => cost),
          };
        }),
      ),
    ),
  );
  const best = findMinimum(combinations, ({ cost }) => cost);
  const sources = Object.values(best?.required ?? {}).flatMap(({ source }) => source ?? []);
  if (!best || new Set(sources.map(({ number }) => number)).size < Math.max(2, sources.length))
    return undefined;

  const { required, mismatch } = best;
  const details = {
    fiber,
    sugar: selectCandidate('sugar', valueSet, required.carbs.amount),
    saturatedFat: selectCandidate('saturatedFat', valueSet, required.fat.amount),
    ...Object.fromEntries(MINERAL_KEYS.map((key) => [key, readMineral(key, valueSet)])),
  };
  const entries = (
    Object.entries({ ...required, ...details }) as [NutrientKey, Candidate][]
  ).filter(([, { source }]) => source);
  const doubtfulKeys = entries
    .filter(
      ([, { cost, source }]) =>
        cost >= REPAIR_COST || (source?.number.line.confidence ?? 0) < MIN_CONFIDENCE,
    )
    .map(([key]) => key);
  const isMismatchExplained = REQUIRED_KEYS.some(
    (key) => !required[key].source || doubtfulKeys.includes(key),
  );
  if (mismatch > 1 && !isMismatchExplained)
    doubtfulKeys.push(...(required.kcal.isConfirmed ? MACRO_KEYS : REQUIRED_KEYS));
  return {
    amounts: Object.fromEntries(entries.map(([key, { amount }]) => [key, amount])),
    doubtfulKeys,
    sources,
    isColumn: valueSet.isColumn,
    cost: valueSet.cost + best.cost - 0.05 * entries.length,
  };
}
