import { useEffect } from 'react';
import { startPlanRepair } from '../../stores/planning/repairActions';
import { usePullProgress } from '../../stores/syncStore';

/** Keeps avoided and removed recipes out of the plans while the app runs. */
export function usePlanValidation(): void {
  const isHistoryComplete = usePullProgress().data?.isHistoryComplete;
  useEffect(() => (isHistoryComplete ? startPlanRepair() : undefined), [isHistoryComplete]);
}
