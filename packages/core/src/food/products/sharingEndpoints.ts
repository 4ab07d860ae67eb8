import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema, idParamsSchema } from '../../platform/api/endpoint';
import { createPageSchema, pageQuerySchema } from '../../platform/api/paging';
import { instantSchema } from '../../platform/common/dates';
import { createTextSchema } from '../../platform/common/text';
import { foodSchema } from '../foods/food';
import { PURE_FAT_KCAL_PER_100G } from '../nutrition/nutrients';
import { getProductEndpoint } from './endpoints';
import { foodResourceSchema } from './product';

export const MAX_REPORT_NOTE_LENGTH = 500;

const productLabelSchema = foodSchema.pick({
  name: true,
  per100g: true,
  units: true,
  densityGPerMl: true,
});
export type ProductLabel = z.infer<typeof productLabelSchema>;

/** An offered label or a "Wrong figures" report. It does not name its author. */
const submissionSchema = z.object({
  id: z.uuid(),
  barcode: z.string(),
  createdAt: instantSchema,
  /** Null for a report. */
  label: productLabelSchema.nullable(),
  photoMediaId: z.uuid().nullable(),
  note: z.string(),
  /** What a scan of `barcode` gives now. */
  product: foodResourceSchema.nullable(),
});
export type ProductSubmission = z.infer<typeof submissionSchema>;

const gramsSchema = z.number().min(0).max(100).nullable();

const decisionSchema = z.discriminatedUnion('decision', [
  /** `accept` publishes an offered label, and `remove` hides the product. */
  z.object({ decision: z.enum(['accept', 'reject', 'remove']) }),
  z.object({
    decision: z.literal('correct'),
    per100g: z.object({
      kcal: z.number().min(0).max(PURE_FAT_KCAL_PER_100G),
      protein: gramsSchema,
      carbs: gramsSchema,
      fat: gramsSchema,
      sugar: gramsSchema,
      fiber: gramsSchema,
    }),
  }),
]);
export type SubmissionDecision = z.infer<typeof decisionSchema>;

export const reportProductEndpoint = defineEndpoint({
  method: 'POST',
  path: '/foods/barcode/:code/reports',
  summary: 'Report the figures of a product as wrong',
  access: 'user',
  params: getProductEndpoint.params,
  body: z.object({ note: createTextSchema(MAX_REPORT_NOTE_LENGTH, 0) }),
  response: emptyResponseSchema,
});

export const getProductStatusEndpoint = defineEndpoint({
  method: 'GET',
  path: '/admin/product-status',
  summary: 'Tell whether any product dataset is loaded',
  access: 'moderator',
  response: z.object({ hasImportedProducts: z.boolean() }),
});

export const listSubmissionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/admin/product-submissions',
  summary: 'List the offered labels and product reports that await a decision',
  access: 'moderator',
  query: pageQuerySchema,
  response: createPageSchema(submissionSchema),
});

export const decideSubmissionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/admin/product-submissions/:id/decision',
  summary: 'Decide an offered label or a product report',
  access: 'moderator',
  params: idParamsSchema,
  body: decisionSchema,
  response: emptyResponseSchema,
});
