import { CodedError } from '@tarelka/core/platform/api/errors';
import type { ProgressReporter } from '@tarelka/core/userData/import/progress';
import { useEffect, useRef, useState } from 'react';

/** How long a task may compute before it lets the screen draw and handle touches. */
const TIME_SLICE_MS = 20;

interface ProgressTask {
  /** 0-100 */
  percent: number;
  /** Returns the reporter of a new task. It rejects with code `cancelled` after `cancelTask`. */
  startTask: () => ProgressReporter;
  cancelTask: () => void;
}

/** Shows the progress of one long task at a time. Unmounting cancels the task. */
export function useProgressTask(): ProgressTask {
  const [percent, setPercent] = useState(0);
  const activeReporter = useRef<ProgressReporter | null>(null);

  function cancelTask(): void {
    activeReporter.current = null;
  }
  useEffect(() => cancelTask, []);

  function startTask(): ProgressReporter {
    let sliceStartMs = performance.now();
    const reportProgress: ProgressReporter = async (fraction) => {
      if (activeReporter.current !== reportProgress)
        throw new CodedError('cancelled', 'task was cancelled');
      if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
      setPercent((previous) => Math.max(previous, Math.floor(fraction * 100)));
      await new Promise((resolve) => setTimeout(resolve));
      sliceStartMs = performance.now();
    };
    activeReporter.current = reportProgress;
    setPercent(0);
    return reportProgress;
  }

  return { percent, startTask, cancelTask };
}
