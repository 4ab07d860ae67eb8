import { LINK_PATH_PREFIX } from '@tarelka/core/platform/api/links';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { usePreferencesStore } from '../../../stores/platform/common/preferencesStore';

/** Stores the path of an incoming link, so that it survives a restart during sign-in. */
export function useRememberedLink(): void {
  const pathname = usePathname();
  useEffect(() => {
    if (pathname.startsWith(LINK_PATH_PREFIX))
      usePreferencesStore.setState({ pendingPath: pathname });
  }, [pathname]);
}

/** Opens the link stored by `useRememberedLink`, unless a link is already open. */
export function usePendingLink(): void {
  const pathname = usePathname();
  useEffect(() => {
    const { pendingPath } = usePreferencesStore.getState();
    if (!pendingPath) return;
    usePreferencesStore.setState({ pendingPath: null });
    if (!pathname.startsWith(LINK_PATH_PREFIX)) router.push(pendingPath);
  }, [pathname]);
}
