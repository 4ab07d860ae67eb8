import { useEffect } from 'react';
import { startPurchaseRecovery } from '../../../stores/account/billing/billingStore';
import { useSessionStore } from '../../../stores/platform/sessions/sessionStore';

export function usePurchaseRecovery(): void {
  const session = useSessionStore((state) => state.session);
  useEffect(() => (session ? startPurchaseRecovery(session) : undefined), [session]);
}
