import { useEffect } from 'react';
import { refreshHealthData } from '../../../stores/health/metrics/connectionStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { showErrorToast } from '../../../stores/platform/common/toastStore';
import { useForegroundEffect } from '../../platform/common/useForegroundEffect';

function startRefresh(): void {
  refreshHealthData().catch(showErrorToast);
}

/** Checks permissions and imports at launch, on each return to the foreground and at midnight. */
export function useHealthRefresh(): void {
  const today = useToday();
  useEffect(startRefresh, [today]);
  useForegroundEffect(startRefresh);
}
