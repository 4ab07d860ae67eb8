import { useRef, useState } from 'react';
import { showErrorToast } from '../../../stores/platform/common/toastStore';

export interface Action<Parameters extends unknown[]> {
  run: (...parameters: Parameters) => void;
  isPending: boolean;
}

/** Runs an async handler once at a time. A failure goes to `onError`, by default a toast. */
export function useAction<Parameters extends unknown[]>(
  handler: (...parameters: Parameters) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast,
): Action<Parameters> {
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);

  async function runHandler(parameters: Parameters): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    try {
      await handler(...parameters);
    } catch (error) {
      onError(error);
    }
    isRunning.current = false;
    setIsPending(false);
  }

  return { isPending, run: (...parameters) => void runHandler(parameters) };
}
