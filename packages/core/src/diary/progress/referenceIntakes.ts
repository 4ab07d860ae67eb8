import type { BodyProfile } from '../../account/profile/profile';
import { MICRONUTRIENT_KEYS, type MicronutrientKey } from '../../food/catalog/catalogTypes';
import { buildRecord } from '../../platform/common/collections';

/** The reference of a `limited` nutrient is a maximum; for the others it is an amount to reach. */
export const MICRONUTRIENT_DEFINITIONS = {
  sodiumMg: { kind: 'limited', unit: 'mg' },
  saturatedFatG: { kind: 'limited', unit: 'g' },
  calciumMg: { kind: 'mineral', unit: 'mg' },
  ironMg: { kind: 'mineral', unit: 'mg' },
  magnesiumMg: { kind: 'mineral', unit: 'mg' },
  potassiumMg: { kind: 'mineral', unit: 'mg' },
  zincMg: { kind: 'mineral', unit: 'mg' },
  vitaminAMcg: { kind: 'vitamin', unit: 'mcg' },
  vitaminCMg: { kind: 'vitamin', unit: 'mg' },
  vitaminDMcg: { kind: 'vitamin', unit: 'mcg' },
  vitaminB12Mcg: { kind: 'vitamin', unit: 'mcg' },
  folateMcg: { kind: 'vitamin', unit: 'mcg' },
} as const satisfies Record<MicronutrientKey, unknown>;

const MAX_SATURATED_FAT_ENERGY_SHARE = 0.1;
const KCAL_PER_FAT_GRAM = 9;

/** Each step is `[minimum age, female amount, male amount]`, in age order. */
type AgeSteps = readonly (readonly [number, number, number])[];

/** Daily Dietary Reference Intakes of the US National Academies, outside pregnancy and lactation. */
// prettier-ignore
const REFERENCE_INTAKES: Record<Exclude<MicronutrientKey, 'saturatedFatG'>, AgeSteps> = {
  sodiumMg: [[0, 1800, 1800], [14, 2300, 2300]],
  calciumMg: [[0, 1300, 1300], [19, 1000, 1000], [51, 1200, 1000], [71, 1200, 1200]],
  ironMg: [[0, 8, 8], [14, 15, 11], [19, 18, 8], [51, 8, 8]],
  magnesiumMg: [[0, 240, 240], [14, 360, 410], [19, 310, 400], [31, 320, 420]],
  potassiumMg: [[0, 2300, 2500], [14, 2300, 3000], [19, 2600, 3400]],
  zincMg: [[0, 8, 8], [14, 9, 11], [19, 8, 11]],
  vitaminAMcg: [[0, 600, 600], [14, 700, 900]],
  vitaminCMg: [[0, 45, 45], [14, 65, 75], [19, 75, 90]],
  vitaminDMcg: [[0, 15, 15], [71, 20, 20]],
  vitaminB12Mcg: [[0, 1.8, 1.8], [14, 2.4, 2.4]],
  folateMcg: [[0, 300, 300], [14, 400, 400]],
};

export function getReferenceIntakes(
  { sex, birthYear }: Pick<BodyProfile, 'sex' | 'birthYear'>,
  currentYear: number,
  targetKcal: number,
): Record<MicronutrientKey, number> {
  return buildRecord(MICRONUTRIENT_KEYS, (key) => {
    if (key === 'saturatedFatG')
      return Math.round((targetKcal * MAX_SATURATED_FAT_ENERGY_SHARE) / KCAL_PER_FAT_GRAM);
    const [, femaleAmount = 0, maleAmount = 0] =
      REFERENCE_INTAKES[key].filter(([minAge]) => currentYear - birthYear >= minAge).at(-1) ?? [];
    return sex === 'female' ? femaleAmount : maleAmount;
  });
}
