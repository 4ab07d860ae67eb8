import { useEffect } from 'react';
import { startBarcodeQueue } from '../../../stores/diary/scanning/barcodeQueue';
import { startProductPrefetch } from '../../../stores/diary/scanning/productPrefetch';
import { useSessionStore } from '../../../stores/platform/sessions/sessionStore';

export function useBarcodeQueue(): void {
  const session = useSessionStore((state) => state.session);
  useEffect(() => (session ? startBarcodeQueue(session) : undefined), [session]);
  useEffect(() => (session ? startProductPrefetch(session) : undefined), [session]);
}
