import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { useEffect, useRef, useState } from 'react';

/** The server has already retried these once. */
const MODEL_ERROR_CODES = ['ai_invalid_reply', 'ai_unavailable'];

export interface EstimateRequest {
  isPending: boolean;
  errorCode: string | null;
  /** Cancels a pending request first. `onModelError` runs when the model is what failed. */
  startRequest: (
    send: (signal: AbortSignal) => Promise<void>,
    onModelError?: (error: unknown) => void,
  ) => void;
  /** Also clears `errorCode`. */
  cancelRequest: () => void;
}

/** One cancellable request at a time. It continues across tabs and ends with the screen. */
export function useEstimateRequest(): EstimateRequest {
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const abortController = useRef<AbortController | null>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  function cancelRequest(): void {
    abortController.current?.abort();
    setIsPending(false);
    setErrorCode(null);
  }

  const startRequest: EstimateRequest['startRequest'] = (send, onModelError) => {
    cancelRequest();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setIsPending(true);
    void send(signal)
      .catch((error: unknown) => {
        if (signal.aborted) return;
        setErrorCode(getErrorCode(error));
        if (MODEL_ERROR_CODES.includes(getErrorCode(error))) onModelError?.(error);
      })
      .finally(() => {
        if (!signal.aborted) setIsPending(false);
      });
  };

  return { isPending, errorCode, startRequest, cancelRequest };
}
