import { GRAM_UNIT, UNIT_KEYS, type FoodUnit, type UnitKey } from '@tarelka/core/food/foods/amount';
import { isValidEntryAmount } from '@tarelka/core/food/foods/entryContent';
import type { Food } from '@tarelka/core/food/foods/food';
import { MILLILITERS_PER_FLUID_OUNCE } from '@tarelka/core/food/nutrition/conversions';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { z } from 'zod';

/** US customary volumes, the most precise measure of density first. */
const FLUID_OUNCES_BY_UNIT: [UnitKey, number][] = [
  ['cup', 8],
  ['flOz', 1],
  ['tbsp', 1 / 2],
  ['tsp', 1 / 6],
];
const IMPLICIT_UNIT_KEYS: UnitKey[] = ['g', 'ml', 'oz', 'flOz'];
/** These vary too much between USDA rows to be inherited unless a definition names them. */
const OPT_IN_UNIT_KEYS: UnitKey[] = ['piece', 'serving', 'bar'];

/** Parses `[quantity ]unit[=size[ml]]`, such as `2 slice=28`, `glass=250ml` or `medium`. */
export const portionDefinitionSchema = z
  .string()
  .transform((text): unknown => ({
    .../^(?:(?<quantity>[\d.]+) )?(?<key>\w+)(?:=(?<size>[\d.]+)(?<sizeUnit>ml)?)?$/.exec(text)
      ?.groups,
  }))
  .pipe(
    z.object({
      quantity: z.coerce.number().positive().default(1),
      key: z.enum(UNIT_KEYS),
      size: z.coerce.number().positive().optional(),
      sizeUnit: z.enum(['g', 'ml']).default('g'),
    }),
  );
type PortionDefinition = z.infer<typeof portionDefinitionSchema>;

/** Returns grams per milliliter (bulk density for solids), or null without a volume unit. */
export function computeDensity(units: readonly FoodUnit[]): number | null {
  for (const [key, fluidOunces] of FLUID_OUNCES_BY_UNIT) {
    const unit = units.find((candidate) => candidate.key === key);
    if (unit) return roundTo(unit.grams / (fluidOunces * MILLILITERS_PER_FLUID_OUNCE), 2);
  }
  return null;
}

/** Merges `definitions`, whose first item is the default amount, over `usdaUnits`. */
export function resolvePortions(
  definitions: readonly PortionDefinition[],
  usdaUnits: readonly FoodUnit[],
): Pick<Food, 'units' | 'defaultAmount' | 'densityGPerMl'> {
  const weighedUnits = definitions.flatMap(({ key, size, sizeUnit }) =>
    size && sizeUnit === 'g' ? [{ key, grams: size }] : [],
  );
  const knownUnits = [GRAM_UNIT, ...weighedUnits, ...usdaUnits];
  const densityGPerMl = computeDensity(knownUnits);

  function resolveUnit({ key, size = 1, sizeUnit }: PortionDefinition): FoodUnit {
    if (key === 'ml' || sizeUnit === 'ml') {
      if (densityGPerMl === null) throw new Error(`portion "${key}" needs a density; add a cup`);
      return { key, grams: roundTo(size * densityGPerMl, key === 'ml' ? 2 : 0) };
    }
    const unit = knownUnits.find((candidate) => candidate.key === key);
    if (!unit) throw new Error(`portion "${key}" has no size and no USDA equivalent`);
    return unit;
  }

  const amounts = definitions.map((definition) => ({
    quantity: definition.quantity,
    unit: resolveUnit(definition),
  }));
  const [defaultAmount] = amounts;
  if (!defaultAmount || !isValidEntryAmount(defaultAmount))
    throw new Error('the first portion must be a valid diary amount (1-3000 g)');
  const inheritedUnits = usdaUnits
    .filter(
      ({ key }) =>
        !OPT_IN_UNIT_KEYS.includes(key) &&
        !definitions.some((definition) => definition.key === key),
    )
    .sort((first, second) => UNIT_KEYS.indexOf(first.key) - UNIT_KEYS.indexOf(second.key));
  const units = [...amounts.map(({ unit }) => unit), ...inheritedUnits].filter(
    ({ key }) => !IMPLICIT_UNIT_KEYS.includes(key),
  );
  return { units, defaultAmount, densityGPerMl };
}
