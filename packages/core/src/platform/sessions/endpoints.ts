import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema, idParamsSchema } from '../api/endpoint';

/** Live topic: a session of the account ended. */
export const SESSIONS_TOPIC = 'sessions';

export const SESSION_IDLE_DAY_COUNT = 90;
export const MAX_DEVICE_NAME_LENGTH = 60;

const deviceSessionSchema = z.object({
  id: z.uuid(),
  /** Empty when the client sent none. */
  deviceName: z.string(),
  /** Accurate to an hour. */
  lastUsedAt: z.iso.datetime(),
  isCurrent: z.boolean(),
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const listSessionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/auth/sessions',
  summary: 'List the signed-in devices of the account, the current one first',
  access: 'user',
  response: z.object({ items: z.array(deviceSessionSchema) }),
});

export const revokeSessionEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/auth/sessions/:id',
  summary: 'Revoke one session of the account',
  access: 'user',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const signOutEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'Revoke the current session, or every other session of the account',
  access: 'user',
  body: z.object({ sessions: z.enum(['current', 'others']) }),
  response: emptyResponseSchema,
});

/** The code of the only 401 response after which a device erases its copy of the account. */
export const ACCOUNT_DELETED_CODE = 'account_deleted';
