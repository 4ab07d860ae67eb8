import {
  ENERGY_UNITS,
  findLabelFault,
  LABEL_BASES,
  type LabelFault,
} from '@tarelka/core/food/foods/customFood';
import { ENTRY_RANGE_GRAMS } from '@tarelka/core/food/foods/entryContent';
import { buildNutrients } from '@tarelka/core/food/nutrition/nutrients';
import { nameSchema } from '@tarelka/core/platform/common/language';
import { z } from 'zod';
import { i18n } from '../../../i18n';
import {
  createOptionalNumberFieldSchema,
  createTextFieldSchema,
} from '../../platform/common/formSchemas';
import { nutrientsFormSchema } from './nutrientsFormSchema';

const FIELD_BY_FAULT: Record<LabelFault, string> = {
  servingMissing: 'servingSize',
  energyTooHigh: 'kcal',
  macrosTooHigh: 'carbs',
  sugarOverCarbs: 'sugar',
};

export const customFoodFormSchema = nutrientsFormSchema
  .extend({
    name: createTextFieldSchema(nameSchema),
    basis: z.enum(LABEL_BASES),
    servingSize: createOptionalNumberFieldSchema(ENTRY_RANGE_GRAMS),
    energyUnit: z.enum(ENERGY_UNITS),
    isFiberSeparate: z.boolean(),
  })
  .transform(({ name, basis, servingSize, energyUnit, isFiberSeparate, ...amounts }, context) => {
    const values = buildNutrients((key) => amounts[key]);
    const label = { basis, servingSize, energyUnit, isFiberSeparate, values };
    const fault = findLabelFault(label);
    if (fault)
      context.addIssue({
        code: 'custom',
        path: [FIELD_BY_FAULT[fault]],
        message: i18n.t(`addFood:customFood.faults.${fault}`),
      });
    return { name, label };
  });
