import { useEffect } from 'react';
import { startPlanRepair } from '../../../stores/cooking/planning/repairActions';
import { usePullProgress } from '../../../stores/platform/sync/syncStore';
import { useHouseholdChangeNotice } from '../household/useHouseholdChangeNotice';

/** Keeps avoided and removed recipes out of the plans and explains a change of household. */
export function usePlanValidation(): void {
  useHouseholdChangeNotice();
  const isHistoryComplete = usePullProgress().data?.isHistoryComplete;
  useEffect(() => (isHistoryComplete ? startPlanRepair() : undefined), [isHistoryComplete]);
}
