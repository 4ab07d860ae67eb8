import {
  NUTRIENT_KEYS,
  NUTRIENTS,
  type NutrientKey,
} from '@tarelka/core/food/nutrition/nutrientRegistry';
import type { Nutrients } from '@tarelka/core/food/nutrition/nutrients';

interface NutrientAmount<Name> {
  name: Name;
  value: number;
  unit: (typeof NUTRIENTS)[NutrientKey]['unit'];
}

/** Lists the positive amounts of the nutrients that a health store has in `namesByKey`. */
export function listNutrientAmounts<Name extends string>(
  nutrients: Nutrients,
  namesByKey: Partial<Record<NutrientKey, Name>>,
): NutrientAmount<Name>[] {
  return NUTRIENT_KEYS.flatMap((key) => {
    const [name, value] = [namesByKey[key], nutrients[key]];
    return name && value ? [{ name, value, unit: NUTRIENTS[key].unit }] : [];
  });
}
