import { z } from 'zod';

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    parameters: z.record(z.string(), z.string()).optional(),
  }),
});

/** A failure with a snake_case `code` that the app translates; `message` is for developers. */
export class CodedError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** Values for the placeholders of the translated message. */
    readonly parameters?: Record<string, string>,
  ) {
    super(message);
  }
}

/** An HTTP failure. On the client, `status` 0 means that no response arrived. */
export class ApiError extends CodedError {
  constructor(
    readonly status: number,
    code: string,
    message: string,
    parameters?: Record<string, string>,
  ) {
    super(code, message, parameters);
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof CodedError ? error.code : 'unexpected';
}

export function formatValidationError(error: z.ZodError): string {
  return error.issues
    .slice(0, 3)
    .map((issue) => `${issue.path.join('.')}: ${issue.message}`)
    .join('; ');
}
