import {
  KILOJOULES_PER_KCAL,
  SALT_GRAMS_PER_SODIUM_GRAM,
} from '@tarelka/core/food/nutrition/conversions';
import { GRAMS_PER_NUTRIENT_UNIT, NUTRIENTS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { convertGramsToNutrientUnit } from '@tarelka/core/food/nutrition/nutrients';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { findMinimum } from './findMinimum';
import type { Term } from './labelTerms';
import type { PrintedValue, ValueSet } from './valueSets';

/** A candidate that costs this much is a guess, which the user is asked to check. */
export const REPAIR_COST = 1;
export const MISSING_VALUE_COST = 6;
const MAX_GRAMS = 300;
const MAX_KCAL = 1900;
const MAX_SALT_GRAMS = 10;
const MAX_CANDIDATE_COUNT = 6;
export const MINERAL_KEYS = ['sodium', 'cholesterol', 'calcium', 'iron', 'potassium'] as const;

/** One reading of a printed number. */
export interface Candidate {
  amount: number | undefined;
  cost: number;
  source?: PrintedValue;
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
  if (!unit && /\d9$/.test(digits)) {
    const isEveryUnitMisread =
      values.filter(({ number }) => number.digits.endsWith('9')).length > values.length / 2;
    const misreadingCost = isEveryUnitMisread ? 0.7 : 1.7 * REPAIR_COST;
    spellings.push({ text: digits.slice(0, -1), cost: isUnitExpected ? 0.1 : misreadingCost });
  }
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

export function listCandidates(term: Term, valueSet: ValueSet, maxAmount = MAX_GRAMS): Candidate[] {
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

export function selectCandidate(term: Term, valueSet: ValueSet, maxAmount?: number): Candidate {
  return (
    findMinimum(listCandidates(term, valueSet, maxAmount), ({ cost }) => cost) ?? MISSING_CANDIDATE
  );
}

function removeThousandsSeparator(digits: string): string {
  return digits.replace(/^([1-9])\.(\d{3})$/, '$1$2');
}

export function listEnergyCandidates({
  values,
}: ValueSet): (Candidate & { isConfirmed?: boolean })[] {
  const sources = values.filter(({ term }) => term === 'energy').slice(0, MAX_CANDIDATE_COUNT);
  const readings = sources.flatMap((source) => {
    const { digits, unit } = source.number;
    const value = Number(removeThousandsSeparator(digits));
    const likelyUnit = unit ?? (source.name?.unit === 'kj' && sources.length === 1 ? 'kj' : 'kcal');
    const statedUnit =
      unit ?? (sources.length === 1 && source.name?.unit === 'kcal' ? 'kcal' : null);
    return [
      { source, unit: 'kcal', amount: value, cost: likelyUnit === 'kcal' ? 0 : 0.6 },
      {
        source,
        unit: 'kj',
        amount: roundTo(value / KILOJOULES_PER_KCAL, 1),
        cost: likelyUnit === 'kj' ? 0.4 : 0.8,
      },
    ].filter(
      (reading) => (!statedUnit || reading.unit === statedUnit) && reading.amount <= MAX_KCAL,
    );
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

export function readMineral(key: (typeof MINERAL_KEYS)[number], valueSet: ValueSet): Candidate {
  const source = valueSet.values.find(({ term }) => term === key);
  const unit = source?.number.unit ?? source?.name?.unit;
  if (source && (unit === 'g' || unit === 'mg')) {
    const digits =
      unit === 'mg' ? removeThousandsSeparator(source.number.digits) : source.number.digits;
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
