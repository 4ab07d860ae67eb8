import { buildRecord } from '../../platform/common/collections';
import type { UnitKey } from '../foods/amount';
import { createTermLookup } from './text/terms';
import measures from './vocabulary/measures.json' with { type: 'json' };
import units from './vocabulary/units.json' with { type: 'json' };

export interface UnitDefinition {
  /** `mass` and `volume` units are exact. The others depend on the food. */
  kind: 'mass' | 'volume' | 'household' | 'container' | 'count';
  words: string;
  /** The food's own units that express this unit, in order of preference. */
  foodKeys: readonly UnitKey[];
  /** Without such a unit, one of these applies; without them, the food's default portion. */
  milliliters?: number;
  grams?: number;
}

export type MeasureUnit = keyof typeof units;
export type PortionSize = keyof typeof measures.sizes;

export const MEASURE_UNITS = units as Record<MeasureUnit, UnitDefinition>;

export const findPortionSize = createTermLookup(measures.sizes);
export const findMeasureUnit = createTermLookup(
  buildRecord(Object.keys(units) as MeasureUnit[], (unit) => units[unit].words),
);

export function getUnitKind(unit?: MeasureUnit | null): UnitDefinition['kind'] {
  return unit ? MEASURE_UNITS[unit].kind : 'count';
}

export function isExactUnit(unit?: MeasureUnit | null): boolean {
  return ['mass', 'volume'].includes(getUnitKind(unit));
}
