import { z } from 'zod';
import { defineEndpoint } from '../../platform/api/endpoint';

/** Whoever runs the server. A field is null when its setting is unset. */
const operatorSchema = z.object({
  name: z.string().nullable(),
  contactEmail: z.string().nullable(),
});
export type Operator = z.infer<typeof operatorSchema>;

export const getOperatorEndpoint = defineEndpoint({
  method: 'GET',
  path: '/legal/operator',
  summary: 'Read the name and contact address of the operator',
  access: 'public',
  response: operatorSchema,
});
