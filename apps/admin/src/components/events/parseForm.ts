import { CodedError, formatValidationError } from '@tarelka/core/platform/api/errors';
import type { z } from 'zod';

/** Throws code `invalid_<field>` for the first invalid field, so that the message can name it. */
export function parseForm<Output>(schema: z.ZodType<Output>, values: unknown): Output {
  const { data, error } = schema.safeParse(values);
  if (error)
    throw new CodedError(
      `invalid_${String(error.issues[0]?.path[0])}`,
      formatValidationError(error),
    );
  return data;
}
