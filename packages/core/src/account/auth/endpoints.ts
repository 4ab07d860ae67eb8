import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../../platform/api/endpoint';
import { timeZoneSchema } from '../../platform/common/dates';
import { languageSchema } from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';
import { MAX_DEVICE_NAME_LENGTH } from '../../platform/sessions/endpoints';

export const SIGN_IN_CODE_LENGTH = 6;
/** Mailed beside the short code when a limit could lock the owner out; too long to guess. */
export const LONG_SIGN_IN_CODE_LENGTH = 16;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
const signInCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^(\\d{${SIGN_IN_CODE_LENGTH}}|\\d{${LONG_SIGN_IN_CODE_LENGTH}})$`));
export const displayNameSchema = createTextSchema(40, 0);

export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  name: z.string(),
  role: z.enum(['user', 'moderator']),
  points: z.int(),
  premiumUntil: z.iso.datetime().nullable(),
  householdId: z.uuid(),
  timeZone: z.string(),
  termsAccepted: z.boolean(),
  aiConsent: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

const accountPatchSchema = z
  .strictObject({
    name: displayNameSchema,
    timeZone: timeZoneSchema,
    termsAccepted: z.boolean(),
    aiConsent: z.boolean(),
  })
  .partial();
export type AccountPatch = z.infer<typeof accountPatchSchema>;

export const requestCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/request-code',
  summary: 'Mail a sign-in code',
  access: 'public',
  body: z.object({ email: emailSchema, language: languageSchema.default('en') }),
  response: emptyResponseSchema,
});

export const verifyCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/verify-code',
  summary: 'Exchange a sign-in code for a session token',
  access: 'public',
  body: z.object({
    email: emailSchema,
    code: signInCodeSchema,
    deviceName: createTextSchema(MAX_DEVICE_NAME_LENGTH, 0).default(''),
  }),
  response: z.object({ token: z.string(), userId: z.uuid() }),
});

export const getAccountEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me',
  summary: 'Read the account',
  access: 'user',
  response: accountSchema,
});

export const updateAccountEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Update the account',
  access: 'user',
  body: accountPatchSchema,
  response: accountSchema,
});
