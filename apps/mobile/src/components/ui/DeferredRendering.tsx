import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';

/** For content below the fold: mounts `children` in a second render, so that the screen opens sooner. */
export function AfterFirstRender({
  children,
  fallback,
}: {
  children: ReactNode;
  fallback?: ReactNode;
}): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}

/** Updates `children` at low priority while another screen has the focus. */
export function DeferredWhileHidden({ children }: { children: ReactNode }): ReactNode {
  const deferredChildren = useDeferredValue(children);
  return useIsFocused() ? children : deferredChildren;
}
