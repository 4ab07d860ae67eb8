import { useEffect } from 'react';
import { useToday } from '../../stores/clockStore';
import { refreshHealthData } from '../../stores/health/connectionStore';
import { showErrorToast } from '../../stores/toastStore';
import { useForegroundEffect } from '../useForegroundEffect';

function startRefresh(): void {
  refreshHealthData().catch(showErrorToast);
}

/** Checks permissions and imports at launch, on each return to the foreground and at midnight. */
export function useHealthRefresh(): void {
  const today = useToday();
  useEffect(startRefresh, [today]);
  useForegroundEffect(startRefresh);
}
