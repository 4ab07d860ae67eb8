import type { ErrorResponse } from './modelErrors';

export const REASONING_EFFORTS = ['none', 'minimal', 'low', 'medium', 'high'] as const;
export type ReasoningEffort = (typeof REASONING_EFFORTS)[number];

/** The request parameters on which chat-completions servers differ. */
export interface RequestDialect {
  tokenLimitName: 'max_tokens' | 'max_completion_tokens';
  /** Undefined omits `reasoning_effort`. */
  reasoningEffort: ReasoningEffort | undefined;
}

/**
 * Returns `dialect` without the parameter that `response` refuses, or null if it refuses none.
 * No change is ever reversed, so repeated calls terminate.
 */
export function adaptDialect(
  dialect: RequestDialect,
  { status, body }: ErrorResponse,
): RequestDialect | null {
  if (status !== 400 && status !== 422) return null;
  if (dialect.tokenLimitName === 'max_tokens' && body.includes('max_completion_tokens'))
    return { ...dialect, tokenLimitName: 'max_completion_tokens' };
  if (dialect.reasoningEffort && /reasoning|think/i.test(body)) {
    // A model that cannot stop reasoning still accepts `low`.
    const isBelowLow = dialect.reasoningEffort === 'none' || dialect.reasoningEffort === 'minimal';
    return { ...dialect, reasoningEffort: isBelowLow ? 'low' : undefined };
  }
  return null;
}
