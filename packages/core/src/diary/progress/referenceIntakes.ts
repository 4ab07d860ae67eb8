import type { BodyProfile } from '../../account/profile/profile';
import {
  DETAIL_NUTRIENT_KEYS,
  NUTRIENTS,
  type DetailNutrientKey,
} from '../../food/nutrition/nutrientRegistry';
import { buildRecord } from '../../platform/common/collections';

export function getReferenceIntakes(
  { sex, birthYear }: Pick<BodyProfile, 'sex' | 'birthYear'>,
  currentYear: number,
  targetKcal: number,
): Record<DetailNutrientKey, number> {
  return buildRecord(DETAIL_NUTRIENT_KEYS, (key) => {
    const { reference = [] } = NUTRIENTS[key];
    if ('gramsPerKcal' in reference) return Math.round(targetKcal * reference.gramsPerKcal);
    const [, femaleAmount = 0, maleAmount = 0] =
      reference.filter(([minAge]) => currentYear - birthYear >= minAge).at(-1) ?? [];
    return sex === 'female' ? femaleAmount : maleAmount;
  });
}
