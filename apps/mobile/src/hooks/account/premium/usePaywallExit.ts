import { isPremiumActive } from '@tarelka/core/account/premium/limits';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { i18n } from '../../../i18n';
import { useAccount } from '../../../stores/account/auth/accountStore';
import { refreshEntitlements } from '../../../stores/account/billing/billingStore';
import { usePaywallStore } from '../../../stores/account/premium/paywallStore';
import { getCurrentTime } from '../../../stores/platform/common/clockStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { navigateBack } from '../../platform/common/navigation';
import { useFirstResult } from '../../platform/common/useFirstResult';

/**
 * Leaves the paywall when Premium arrives from any source, and resolves its request on unmount, so
 * that the interrupted action resumes on its own screen. Only a change counts as an upgrade: with a
 * stale cached Premium, the action would be refused again and reopen the paywall in a loop.
 */
export function usePaywallExit(): void {
  const account = useAccount();
  const initialAccount = useFirstResult(account).data;
  const premiumUntil = account.data?.premiumUntil;
  const isUpgraded =
    initialAccount !== undefined &&
    premiumUntil !== initialAccount?.premiumUntil &&
    isPremiumActive(premiumUntil, getCurrentTime());
  const isFocused = useIsFocused();
  const hasUpgraded = useRef(false);

  useEffect(() => {
    if (!isUpgraded || !isFocused || hasUpgraded.current) return;
    hasUpgraded.current = true;
    navigateBack();
    showToast({ message: i18n.t('premium:activated') });
  }, [isUpgraded, isFocused]);

  useEffect(() => {
    void refreshEntitlements();
    return () => usePaywallStore.getState().request?.close(hasUpgraded.current);
  }, []);
}
