import { SYNC_VERSION } from '@tarelka/core/platform/sync/protocol';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** A configuration problem that is reported to the operator without a stack trace. */
export class StartupError extends Error {}

/** A comma-separated list; unset is the empty list. */
export function createListSetting(
  itemSchema: z.ZodType<string, string>,
): z.ZodType<string[], string | undefined> {
  return z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

export const applicationIdSchema = z.string().default('app.tarelka');

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

export const settingsSchema = databaseSettingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  SECRET_KEY: z.string().min(32),
  OPERATOR_NAME: z.string().optional(),
  CONTACT_EMAIL: z.email().optional(),
  APPLICATION_ID: applicationIdSchema,
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'expected 10 capital letters or digits')
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSetting(
    z
      .string()
      .toUpperCase()
      .regex(/^[A-F\d]{2}(:[A-F\d]{2}){31}$/, 'expected a SHA-256 fingerprint with colons'),
  ),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: z.coerce.number().int().min(1).max(65_535).optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(8),
  STATEMENT_TIMEOUT_MS: z.coerce.number().int().min(0).max(3_600_000).default(15_000),
  JOB_CONCURRENCY: z.coerce.number().int().min(0).default(2),
  MIN_CLIENT_VERSION: z.coerce.number().int().min(1).max(SYNC_VERSION).default(1),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Validates `environment`, treating empty values as unset; the error names each invalid key. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(['Invalid settings (see .env.example):', ...lines].join('\n'));
}
