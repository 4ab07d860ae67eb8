import { CodedError } from '@tarelka/core/platform/api/errors';
import { createTimeSlicer } from '@tarelka/core/platform/common/timeSlicer';
import type { ProgressReporter } from '@tarelka/core/userData/import/progress';
import { useEffect, useRef, useState } from 'react';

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
    const yieldIfDue = createTimeSlicer();
    const reportProgress: ProgressReporter = async (fraction) => {
      if (activeReporter.current !== reportProgress)
        throw new CodedError('cancelled', 'task was cancelled');
      await yieldIfDue(() =>
        setPercent((previous) => Math.max(previous, Math.floor(fraction * 100))),
      );
    };
    activeReporter.current = reportProgress;
    setPercent(0);
    return reportProgress;
  }

  return { percent, startTask, cancelTask };
}
