import { NUTRIENT_KEYS, type NutrientKey } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { convertGramsToNutrientUnit, type Nutrients } from '@tarelka/core/food/nutrition/nutrients';
import { buildRecord } from '@tarelka/core/platform/common/collections';
import { z } from 'zod';
import { getLanguage } from '../../../i18n';
import { formattersByLanguage } from '../../../i18n/formatters';
import {
  createNumberFieldSchema,
  createOptionalNumberFieldSchema,
} from '../../platform/common/formSchemas';

const MAX_NUTRIENT_GRAMS = 3000;

export type NutrientTexts = Record<NutrientKey, string>;

/** Energy is required; an empty field is an unknown nutrient. `buildNutrients` converts the output. */
export const nutrientsFormSchema = z.object({
  ...buildRecord(NUTRIENT_KEYS, (key) =>
    createOptionalNumberFieldSchema({
      min: 0,
      max: convertGramsToNutrientUnit(key, MAX_NUTRIENT_GRAMS),
    }),
  ),
  kcal: createNumberFieldSchema({ min: 0, max: 20_000 }),
});

export function formatNutrientTexts(nutrients?: Nutrients): NutrientTexts {
  return buildRecord(NUTRIENT_KEYS, (key) =>
    formattersByLanguage[getLanguage()].formatInputNumber(nutrients?.[key]),
  );
}
