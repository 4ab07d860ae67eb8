import { router } from 'expo-router';
import { useEffect } from 'react';
import { usePaywallStore } from '../../../stores/account/premium/paywallStore';

/** Opens the paywall route for each call of `requestPremium`. */
export function usePaywallNavigation(): void {
  const isRequested = usePaywallStore((state) => state.request !== null);
  useEffect(() => {
    if (isRequested) router.push('/paywall');
  }, [isRequested]);
}
