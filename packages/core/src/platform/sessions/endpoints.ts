import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../api/endpoint';

export const signOutEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'Revoke the current session, or every other session of the account',
  access: 'user',
  body: z.object({ sessions: z.enum(['current', 'others']) }),
  response: emptyResponseSchema,
});
