import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../../platform/api/endpoint';

/** Tells the connected devices of an account to erase their copy of its data. */
export const ACCOUNT_DELETED_TOPIC = 'accountDeleted';

export const deleteAccountEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/me',
  summary:
    'Delete the account; posts, comments and messages are anonymised unless deletePosts is true',
  access: 'user',
  body: z.strictObject({ deletePosts: z.boolean().optional() }).nullish(),
  response: emptyResponseSchema,
});
