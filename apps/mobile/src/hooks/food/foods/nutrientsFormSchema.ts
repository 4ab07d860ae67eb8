import {
  NUTRIENT_KEYS,
  type NutrientKey,
  type Nutrients,
} from '@tarelka/core/food/nutrition/nutrients';
import { buildRecord } from '@tarelka/core/platform/common/collections';
import { z } from 'zod';
import { getLanguage } from '../../../i18n';
import { formattersByLanguage } from '../../../i18n/formatters';
import {
  createNumberFieldSchema,
  createOptionalNumberFieldSchema,
} from '../../platform/common/formSchemas';

export type NutrientTexts = Record<NutrientKey, string>;

/** Energy is required; an empty field is an unknown nutrient. */
export const nutrientsFormSchema = z.object({
  ...buildRecord(NUTRIENT_KEYS, () => createOptionalNumberFieldSchema({ min: 0, max: 3000 })),
  kcal: createNumberFieldSchema({ min: 0, max: 20_000 }),
});

export function formatNutrientTexts(nutrients?: Nutrients): NutrientTexts {
  return buildRecord(NUTRIENT_KEYS, (key) =>
    formattersByLanguage[getLanguage()].formatInputNumber(nutrients?.[key]),
  );
}
