import { useEffect } from 'react';
import { startBarcodeQueue } from '../../stores/barcode/barcodeQueue';
import { useSessionStore } from '../../stores/sessionStore';

export function useBarcodeQueue(): void {
  const session = useSessionStore((state) => state.session);
  useEffect(() => (session ? startBarcodeQueue(session) : undefined), [session]);
}
