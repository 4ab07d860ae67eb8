import type { LabelReading } from '@tarelka/core/food/labels/endpoints';
import { findMinimum } from './findMinimum';
import { REQUIRED_KEYS } from './resolveValues';

/** A reading within this cost of the best one is as plausible. */
const ALTERNATIVE_COST_MARGIN = 0.6;
/** Between the energies per 100 g that two columns of one label imply. */
const ENERGY_RATIO_TOLERANCE = 0.12;

type LabelField = LabelReading['doubtfulFields'][number];

export interface RatedReading {
  reading: LabelReading;
  /** Lower for a more plausible reading. */
  cost: number;
}

function computeKcalPerUnit({ amounts, basis, servingSize }: LabelReading): number {
  return (amounts.kcal ?? NaN) / (basis === 'perServing' ? (servingSize ?? NaN) : 100);
}

/** Lists the fields that decide the energy and macronutrients, and differ between two readings. */
export function listDifferences(first: LabelReading, second: LabelReading): LabelField[] {
  return [
    ...REQUIRED_KEYS.filter((key) => first.amounts[key] !== second.amounts[key]),
    ...(['basis', 'servingSize'] as const).filter(
      (key) => first[key] !== second[key] && (key === 'basis' || first.basis === 'perServing'),
    ),
  ];
}

/** An `alternative` that was read from another column disputes nothing unless its scale differs. */
function listDisputedFields(reading: LabelReading, alternative: LabelReading): LabelField[] {
  const differences = listDifferences(reading, alternative);
  if (!differences.includes('basis') || !differences.includes('kcal')) return differences;
  const ratio = computeKcalPerUnit(reading) / computeKcalPerUnit(alternative);
  return Math.abs(ratio - 1) > ENERGY_RATIO_TOLERANCE ? ['basis'] : [];
}

/** Returns the most plausible of `candidates`, with each field marked that a close alternative disputes. */
export function selectReading<Candidate extends RatedReading>(
  candidates: readonly Candidate[],
): Candidate | undefined {
  const best = findMinimum(candidates, ({ cost }) => cost);
  if (!best) return undefined;
  const disputedFields = candidates
    .filter(({ cost }) => cost < best.cost + ALTERNATIVE_COST_MARGIN)
    .flatMap(({ reading }) => listDisputedFields(best.reading, reading));
  const doubtfulFields = [...new Set([...best.reading.doubtfulFields, ...disputedFields])];
  return { ...best, reading: { ...best.reading, doubtfulFields } };
}
