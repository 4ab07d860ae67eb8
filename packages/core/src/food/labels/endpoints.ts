import { z } from 'zod';
import { defineEndpoint } from '../../platform/api/endpoint';
import { languageSchema } from '../../platform/common/language';
import { labelFormatSchema, SERVING_UNITS } from '../foods/customFood';
import { NUTRIENT_KEYS } from '../nutrition/nutrientRegistry';

const labelReadingSchema = labelFormatSchema.omit({ energyUnit: true }).extend({
  servingSize: z.number().nullable(),
  servingUnit: z.enum(SERVING_UNITS),
  /** As printed for `basis`, in the registry's units: kJ are converted to kcal, and salt to sodium. */
  amounts: z.partialRecord(z.enum(NUTRIENT_KEYS), z.number()),
  /** What the user should compare with the photo. */
  doubtfulFields: z.array(z.enum([...NUTRIENT_KEYS, 'basis', 'servingSize'])),
});
export type LabelReading = z.infer<typeof labelReadingSchema>;

export const readLabelEndpoint = defineEndpoint({
  method: 'POST',
  path: '/foods/read-label',
  summary: 'Read the nutrition figures from an uploaded photo of a label',
  access: 'user',
  body: z.object({
    mediaId: z.uuid(),
    /** The alphabet that OCR tries first. */
    language: languageSchema.default('en'),
  }),
  /** `reading` is null when the photo shows no nutrition figures. */
  response: z.object({ reading: labelReadingSchema.nullable() }),
});
