import { useEffect } from 'react';
import { expirePlannedSession } from '../../../stores/health/coach/trainingStore';
import { refreshHealthData } from '../../../stores/health/metrics/connectionStore';
import { runHealthExport, startHealthExports } from '../../../stores/health/metrics/exportStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { showErrorToast } from '../../../stores/platform/common/toastStore';
import { useForegroundEffect } from '../../platform/common/useForegroundEffect';

function startRefresh(): void {
  refreshHealthData().catch(showErrorToast);
  void runHealthExport();
}

/** Imports and exports at launch, on each return to the foreground and at midnight. */
export function useHealthRefresh(): void {
  const today = useToday();
  useEffect(startRefresh, [today]);
  useEffect(() => void expirePlannedSession(today).catch(showErrorToast), [today]);
  useEffect(startHealthExports, []);
  useForegroundEffect(startRefresh);
}
