import type { MeasureUnit } from '../../food/parsing/measureUnits';
import { roundTo } from '../../platform/common/numbers';

export interface AmountTerm {
  value: number;
  unit: MeasureUnit | null;
}

interface Utensil {
  unit: MeasureUnit;
  teaspoons: number;
  /** The fractions that a set of these utensils measures. */
  fractions: readonly number[];
  range: readonly [number, number];
}

const MAX_RELATIVE_ERROR = 0.05;
const PINCH_TEASPOONS = 0.09;
const OUNCES_PER_POUND = 16;
const QUARTERS = [0, 1 / 4, 1 / 2, 3 / 4, 1];
const TEASPOON: Utensil = { unit: 'tsp', teaspoons: 1, fractions: QUARTERS, range: [0, 5.9] };
const TABLESPOON: Utensil = {
  unit: 'tbsp',
  teaspoons: 3,
  fractions: [0, 1 / 2, 1],
  range: [0.5, 15.5],
};
const CUP: Utensil = {
  unit: 'cup',
  teaspoons: 48,
  fractions: [...QUARTERS, 1 / 3, 2 / 3],
  range: [0.25, Infinity],
};

function roundToFraction(value: number, fractions: readonly number[]): number {
  return fractions
    .map((fraction) => Math.floor(value) + fraction)
    .reduce((nearest, candidate) =>
      Math.abs(candidate - value) < Math.abs(nearest - value) ? candidate : nearest,
    );
}

function isClose(rounded: number, exact: number): boolean {
  return Math.abs(rounded - exact) <= MAX_RELATIVE_ERROR * exact;
}

function convertTeaspoons(teaspoons: number, preferred: Utensil, cup: Utensil): AmountTerm[] {
  if (teaspoons < PINCH_TEASPOONS) return [{ value: 1, unit: 'pinch' }];
  if (teaspoons < 1)
    return [{ value: roundToFraction(teaspoons, [...CUP.fractions, 1 / 8]), unit: 'tsp' }];
  for (const { unit, fractions, range, ...utensil } of [preferred, cup, TABLESPOON, TEASPOON]) {
    const exact = teaspoons / utensil.teaspoons;
    const value = roundToFraction(exact, fractions);
    if (value >= range[0] && value <= range[1] && (unit === 'tsp' || isClose(value, exact)))
      return [{ value, unit }];
  }
  const [large, small] = teaspoons > cup.teaspoons ? [cup, TABLESPOON] : [TABLESPOON, TEASPOON];
  const stepTeaspoons = large === cup ? cup.teaspoons / 4 : large.teaspoons;
  const remainingTeaspoons = teaspoons % stepTeaspoons;
  return [
    { value: roundTo((teaspoons - remainingTeaspoons) / large.teaspoons, 2), unit: large.unit },
    {
      value: roundToFraction(remainingTeaspoons / small.teaspoons, TABLESPOON.fractions),
      unit: small.unit,
    },
  ];
}

/**
 * Expresses an amount as one or two terms that kitchen utensils measure: 0.375 cup as 6 tbsp.
 * Many spoons become `cupUnit`.
 */
export function convertToMeasurable(
  { value, unit }: AmountTerm,
  cupUnit: 'cup' | 'glass',
): AmountTerm[] {
  const cup = { ...CUP, unit: unit === 'cup' || unit === 'glass' ? unit : cupUnit };
  const utensil = [TEASPOON, TABLESPOON, cup].find((candidate) => candidate.unit === unit);
  if (utensil) return convertTeaspoons(value * utensil.teaspoons, utensil, cup);
  if (unit === 'g' || unit === 'ml')
    return [
      {
        value: value < 1 ? Number(value.toPrecision(1)) : roundTo(value, value < 10 ? 1 : 0),
        unit,
      },
    ];
  if ((unit === 'kg' || unit === 'l') && value < 1)
    return [{ value: 1000 * value, unit: unit === 'kg' ? 'g' : 'ml' }];
  if (unit === 'lb' && !isClose(roundToFraction(value, QUARTERS), value))
    return [{ value: OUNCES_PER_POUND * value, unit: 'oz' }];
  if (unit === 'pinch' || unit === 'dash' || unit === 'drop')
    return [{ value: Math.max(1, Math.round(value)), unit }];
  return [{ value, unit }];
}
