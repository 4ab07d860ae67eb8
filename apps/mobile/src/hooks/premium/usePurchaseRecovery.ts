import { useEffect } from 'react';
import { startPurchaseRecovery } from '../../stores/premium/billingStore';
import { useSessionStore } from '../../stores/sessionStore';

export function usePurchaseRecovery(): void {
  const session = useSessionStore((state) => state.session);
  useEffect(() => (session ? startPurchaseRecovery(session) : undefined), [session]);
}
