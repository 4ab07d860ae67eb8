import { defineEndpoint } from '../../platform/api/endpoint';
import { createPageSchema, pageQuerySchema } from '../../platform/api/paging';
import { pointsTransactionSchema } from './history';

export const listPointsHistoryEndpoint = defineEndpoint({
  method: 'GET',
  path: '/points/history',
  summary: 'List the points ledger, newest first',
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(pointsTransactionSchema),
});
