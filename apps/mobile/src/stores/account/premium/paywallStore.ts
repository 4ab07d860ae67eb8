import { isPremiumActive, type LimitName } from '@tarelka/core/account/premium/limits';
import { create } from 'zustand';
import { getCurrentTime, useClockStore } from '../../platform/common/clockStore';
import { readAccount, useAccount } from '../auth/accountStore';

interface PaywallRequest {
  limit: LimitName;
  close: (isUpgraded: boolean) => void;
}

export const usePaywallStore = create<{ request: PaywallRequest | null }>(() => ({
  request: null,
}));

/** Opens the paywall for `limit`. Resolves when it closes: true if the user now has Premium. */
export function requestPremium(limit: LimitName): Promise<boolean> {
  usePaywallStore.getState().request?.close(false);
  return new Promise((resolve) => {
    const close = (isUpgraded: boolean): void => {
      usePaywallStore.setState({ request: null });
      resolve(isUpgraded);
    };
    usePaywallStore.setState({ request: { limit, close } });
  });
}

/** Works offline, from the cached account. */
export async function readIsPremium(): Promise<boolean> {
  return isPremiumActive((await readAccount())?.premiumUntil, getCurrentTime());
}

export function useIsPremium(): boolean {
  const premiumUntil = useAccount().data?.premiumUntil;
  return useClockStore((state) => isPremiumActive(premiumUntil, state.minuteTimeMs));
}
