import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { pointsTransactionSchema } from './history';

export const listPointsHistoryEndpoint = defineEndpoint({
  method: 'GET',
  path: '/points/history',
  summary: 'List the points ledger, newest first',
  access: 'user',
  query: z.object({
    cursor: z
      .string()
      .regex(/^\d{1,15}$/)
      .optional(),
  }),
  response: z.object({
    items: z.array(pointsTransactionSchema),
    nextCursor: z.string().nullable(),
  }),
});
