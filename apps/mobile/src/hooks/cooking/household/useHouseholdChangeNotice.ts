import { useEffect, useRef } from 'react';
import { i18n } from '../../../i18n';
import { showToast, useToastStore } from '../../../stores/platform/common/toastStore';
import { usePullProgress } from '../../../stores/platform/sync/syncStore';

/** Tells a removed member, and a joining member's other devices, why the plan and list changed. */
export function useHouseholdChangeNotice(): void {
  const householdId = usePullProgress().data?.householdId;
  const previousId = useRef(householdId);
  useEffect(() => {
    const hasChanged = previousId.current && householdId && previousId.current !== householdId;
    // The device that made the change already shows its own confirmation.
    if (hasChanged && !useToastStore.getState().toast)
      showToast({ message: i18n.t('household:changed') });
    previousId.current = householdId;
  }, [householdId]);
}
