import { z } from 'zod';
import { defineEndpoint } from '../../platform/api/endpoint';

/** Optional on each `/ai/*` task; a request that repeats a key and body is counted once. */
export const IDEMPOTENCY_HEADER = 'idempotency-key';

const aiStatusSchema = z.object({
  isModelConfigured: z.boolean(),
  /** Calls left today; null with Premium. */
  remainingCount: z.int().nullable(),
});
export type AiStatus = z.infer<typeof aiStatusSchema>;

export const getAiStatusEndpoint = defineEndpoint({
  method: 'GET',
  path: '/ai/status',
  summary: 'Read the remaining daily quota and whether a model is configured',
  access: 'user',
  response: aiStatusSchema,
});
