import { ApiError } from '@tarelka/core/platform/api/errors';
import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import type { AxiosError } from 'axios';

const DEFAULT_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_BODY_LENGTH = 600;

/** The model server's own error. It is logged, and never sent to the app. */
export interface ErrorResponse {
  status: number;
  body: string;
}

export class ModelError extends ApiError {
  /** `retryDelayMs` is null when a retry cannot succeed. */
  constructor(
    code: 'ai_invalid_reply' | 'ai_unavailable',
    message: string,
    readonly retryDelayMs: number | null,
    readonly response?: ErrorResponse,
  ) {
    super(code === 'ai_invalid_reply' ? 502 : 503, code, message);
  }
}

/** Converts an Axios error, with `apiKey` removed from the body of its response. */
export function convertRequestError(error: AxiosError, apiKey?: string): ModelError {
  if (!error.response) {
    const cause = error.code === 'ERR_CANCELED' ? 'AI_TIMEOUT_MS elapsed' : error.code;
    return new ModelError('ai_unavailable', `model server sent no response (${cause})`, 0);
  }
  const { status, headers, data } = error.response;
  const retryAfterMs = Number(headers['retry-after'] ?? NaN) * SECOND_MS;
  const delayMs = retryAfterMs >= 0 ? retryAfterMs : DEFAULT_RETRY_DELAY_MS;
  const isTransient = status === 429 || (status >= 500 && status !== 501);
  const body = typeof data === 'string' ? data : JSON.stringify(data ?? '');
  return new ModelError(
    'ai_unavailable',
    `model server responded with status ${status}`,
    isTransient && delayMs <= MAX_RETRY_DELAY_MS ? delayMs : null,
    {
      status,
      body: (apiKey ? body.replaceAll(apiKey, '[AI_API_KEY]') : body).slice(0, MAX_BODY_LENGTH),
    },
  );
}
