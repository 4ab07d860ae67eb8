import {
  ENERGY_UNITS,
  findLabelFault,
  LABEL_BASES,
  SERVING_UNITS,
  type LabelFault,
} from '@tarelka/core/food/foods/customFood';
import { ENTRY_RANGE_GRAMS } from '@tarelka/core/food/foods/entryContent';
import { buildNutrients } from '@tarelka/core/food/nutrition/nutrients';
import { nameSchema } from '@tarelka/core/platform/common/language';
import type { UseFormReturn } from 'react-hook-form';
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
    servingUnit: z.enum(SERVING_UNITS),
    /** The amount to log, in the unit of the serving. */
    quantity: createOptionalNumberFieldSchema(ENTRY_RANGE_GRAMS),
    energyUnit: z.enum(ENERGY_UNITS),
    isFiberSeparate: z.boolean(),
    isOffered: z.boolean(),
  })
  .transform(
    (
      {
        name,
        quantity,
        isOffered,
        basis,
        servingSize,
        servingUnit,
        energyUnit,
        isFiberSeparate,
        ...amounts
      },
      context,
    ) => {
      const values = buildNutrients((key) => amounts[key]);
      const label = { basis, servingSize, servingUnit, energyUnit, isFiberSeparate, values };
      const fault = findLabelFault(label);
      if (fault)
        context.addIssue({
          code: 'custom',
          path: [FIELD_BY_FAULT[fault]],
          message: i18n.t(`addFood:customFood.faults.${fault}`),
        });
      return { name, label, quantity, isOffered };
    },
  );

export type CustomFoodTexts = z.input<typeof customFoodFormSchema>;
export type CustomFoodForm = UseFormReturn<
  CustomFoodTexts,
  unknown,
  z.output<typeof customFoodFormSchema>
>;
