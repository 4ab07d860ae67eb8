import { useEffect } from 'react';
import { startBarcodeQueue } from '../../../stores/diary/scanning/barcodeQueue';
import { useSessionStore } from '../../../stores/platform/sessions/sessionStore';

export function useBarcodeQueue(): void {
  const session = useSessionStore((state) => state.session);
  useEffect(() => (session ? startBarcodeQueue(session) : undefined), [session]);
}
