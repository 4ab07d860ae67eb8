import { z } from 'zod';
import { defineEndpoint } from '../../platform/api/endpoint';

export const getServerDataEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/export',
  summary: 'Read the data of the account that devices do not sync, such as posts and points',
  access: 'user',
  response: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
});
